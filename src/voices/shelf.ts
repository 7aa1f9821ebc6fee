import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { publishedVoiceSchema } from '../api/contract';
import { isBackendFailure } from '../api/errors';
import { deleteWithFiles } from '../db/deleteWithFiles';
import { deleteHeldVoice, listHeldVoices, saveHeldVoice } from '../db/voices';
import { readStored } from '../stores/readStored';
import type { DownloadFailure, VoicesState, VoicesStore } from '../stores/voices';
import type { FileStore } from '../types/files';
import type { Sql } from '../types/sqlite';
import type { Condition, KeyValueStore, ReportError } from '../types/system';
import type { InstalledVoice, PublishedVoice, VoiceProfile } from '../types/voice';
import { DiskFullError, RefusedError, stopIfCancelled } from '../utils/errors';
import { describeShelf, type ShelfContents } from './describeShelf';
import { findProfile } from './findProfile';
import {
  DamagedDownloadError,
  fetchVoiceFiles,
  locateFiles,
  measureArrivals,
  removeFilesUnless,
} from './voiceFiles';

const PUBLISHED_KEY = 'publishedVoices';
const NOT_FOUND = 404;

type PlanRefusal = 'locked' | 'voiceLimit';
type DownloadOutcome = 'ready' | 'cancelled' | PlanRefusal | DownloadFailure;

export interface VoiceShelf {
  store: VoicesStore;
  /** Asks the backend what it offers, and carries on with downloads that were cut off. */
  catchUp(): Promise<void>;
  /** Also mends a voice whose files are missing or corrupt. */
  download(voiceId: string): Promise<DownloadOutcome>;
  /** Also cancels a download. Files go with the last voice that uses them. */
  remove(voiceId: string): Promise<void>;
  /** Null if the voice is not ready, or one of its files has gone. */
  locate(voiceId: string): Promise<InstalledVoice | null>;
}

interface ShelfParts {
  db: Sql;
  files: FileStore;
  storage: KeyValueStore;
  api: Api;
  online: Condition;
  reportError: ReportError;
  /** `others` are the voices that are ready or on their way. */
  refusalToAdd(voice: VoiceProfile, others: VoiceProfile[]): PlanRefusal | null;
}

export async function openVoiceShelf(parts: ShelfParts): Promise<VoiceShelf> {
  const { db, files, storage, api, online, reportError } = parts;
  const contents: ShelfContents = {
    published: await readStored(storage, PUBLISHED_KEY, publishedVoiceSchema.array()),
    held: await listHeldVoices(db),
    arrivedBytes: new Map(),
    fractions: new Map(),
    failures: new Map(),
  };
  const store = createStore<VoicesState>(() => ({ voices: describeShelf(contents) }));
  const underWay = new Map<string, { cancel(): void; outcome: Promise<DownloadOutcome> }>();
  // One transfer at a time, so that a file two voices share is fetched once.
  const transfers = new Mutex();

  const show = (): void => store.setState({ voices: describeShelf(contents) });

  async function rereadHeld(): Promise<void> {
    contents.held = await listHeldVoices(db);
    contents.arrivedBytes = await measureArrivals(files, contents.held);
    show();
  }

  /** Removes the files that no voice uses, or that only the one on its way out does. */
  const tidy = (leavingId?: string): Promise<void> =>
    removeFilesUnless(files, (name) =>
      contents.held.some(
        (voice) => voice.id !== leavingId && voice.files.some((file) => file.name === name),
      ),
    );

  async function askWhatIsOffered(): Promise<PublishedVoice[]> {
    contents.published = await api.voices();
    contents.failures = new Map([...contents.failures].filter(([, why]) => why !== 'offline'));
    show();
    await storage.setItem(PUBLISHED_KEY, JSON.stringify(contents.published));
    return contents.published;
  }

  function nameFailure(error: unknown): DownloadFailure {
    if (error instanceof DiskFullError) return 'diskFull';
    if (error instanceof DamagedDownloadError) return 'damaged';
    if (error instanceof RefusedError) return 'refused';
    if (!isBackendFailure(error)) reportError(error);
    return online.holds() ? 'interrupted' : 'offline';
  }

  function showProgress(voiceId: string, fraction: number): void {
    const wholePercents = Math.floor(fraction * 100) / 100;
    if (wholePercents === contents.fractions.get(voiceId)) return;
    contents.fractions.set(voiceId, wholePercents);
    show();
  }

  async function locate(voiceId: string): Promise<InstalledVoice | null> {
    const profile = findProfile(voiceId);
    const held = contents.held.find(({ id, state }) => id === voiceId && state === 'ready');
    if (!profile || !held) return null;
    const paths = await locateFiles(files, held);
    return paths && { id: voiceId, engine: profile.engine, language: profile.language, paths };
  }

  async function transfer(id: string, signal: AbortSignal): Promise<void> {
    const offer = (await askWhatIsOffered()).find((voice) => voice.id === id);
    if (!offer) throw new RefusedError(NOT_FOUND);
    // A voice that is only being checked stays ready, in case the check is cut off.
    const state = (await locate(id)) ? 'ready' : 'downloading';
    stopIfCancelled(signal);
    await saveHeldVoice(db, { id, state, files: offer.files });
    await rereadHeld();
    await transfers.runExclusive(async () => {
      stopIfCancelled(signal);
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) showProgress(id, fraction);
      };
      await fetchVoiceFiles(offer, { files, api, signal, onProgress });
      await saveHeldVoice(db, { id, state: 'ready', files: offer.files });
      await rereadHeld();
      await tidy();
    });
  }

  function endAttempt(voiceId: string): void {
    underWay.delete(voiceId);
    contents.fractions.delete(voiceId);
    show();
  }

  async function attempt(voiceId: string, signal: AbortSignal): Promise<DownloadOutcome> {
    contents.failures.delete(voiceId);
    showProgress(voiceId, 0);
    let failure: DownloadFailure | null = null;
    try {
      await transfer(voiceId, signal);
    } catch (error) {
      if (!signal.aborted) failure = nameFailure(error);
      await rereadHeld().catch(reportError);
    }
    if (signal.aborted) {
      // A last piece may have landed after `remove` tidied up.
      await tidy();
      return 'cancelled';
    }
    if (failure) contents.failures.set(voiceId, failure);
    endAttempt(voiceId);
    return failure ?? 'ready';
  }

  async function download(voiceId: string): Promise<DownloadOutcome> {
    const running = underWay.get(voiceId);
    if (running) return running.outcome;

    const profile = findProfile(voiceId);
    if (!profile) return 'refused';
    const { voices } = store.getState();
    const others = voices.filter(
      ({ id, state }) => id !== voiceId && (state === 'ready' || state === 'downloading'),
    );
    const isRepair = voices.some(({ id, state }) => id === voiceId && state === 'ready');
    const refusal = parts.refusalToAdd(profile, isRepair ? [] : others);
    if (refusal) return refusal;

    const cancellation = new AbortController();
    const outcome = attempt(voiceId, cancellation.signal);
    underWay.set(voiceId, { cancel: () => cancellation.abort(), outcome });
    return outcome;
  }

  async function remove(voiceId: string): Promise<void> {
    underWay.get(voiceId)?.cancel();
    contents.failures.delete(voiceId);
    endAttempt(voiceId);
    await deleteWithFiles({
      rows: () => deleteHeldVoice(db, voiceId).then(rereadHeld),
      files: () => tidy(voiceId),
    });
  }

  /** Half a voice is on no list, so one that the plan no longer allows would hold its space for good. */
  async function carryOnWith(voiceId: string): Promise<void> {
    const outcome = await download(voiceId);
    if (outcome === 'locked' || outcome === 'voiceLimit') await remove(voiceId);
  }

  await tidy().catch(reportError);

  return {
    store,
    download,
    async catchUp() {
      const cutOff = contents.held.filter(
        ({ id, state }) => state === 'downloading' && contents.failures.get(id) !== 'damaged',
      );
      await Promise.all([
        askWhatIsOffered().catch(nameFailure),
        ...cutOff.map((voice) => carryOnWith(voice.id)),
      ]);
    },
    remove,
    locate,
  };
}
