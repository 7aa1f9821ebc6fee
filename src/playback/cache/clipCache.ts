import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid/non-secure';
import {
  type Chunk,
  deleteChunk,
  findChunk,
  listNarratedFiles,
  listUnfinishedChunks,
  markChunkReady,
  saveChunk,
} from '../../db/chunks';
import { deleteRecordings, listRecordings, type Recording } from '../../db/recordings';
import { encodeWav } from '../../speech/encodeWav';
import type { Speech } from '../../speech/speaker';
import { noteCacheChanged, type PlayerStore } from '../../stores/player';
import type { Chapter, Segment } from '../../types/book';
import type { Passage } from '../narration/timedChapter';
import type { PlayerParts } from '../player';
import { CLIPS_FOLDER, folderNameOf, withExtension } from './clipPaths';

const DEFAULT_LIMIT_BYTES = 2_000_000_000;

/** One render of a segment. It is discarded if its book or its words change meanwhile. */
export interface Take {
  passage: Passage;
  voiceId: string;
  discarded: boolean;
}

/** One clip for each segment and voice, reused at any speed. */
export interface ClipCache {
  limitBytes: number;
  /** A clip whose file has been purged or cut short is not found. */
  find(segment: Segment, voiceId: string): Promise<Chunk | null>;
  /** The chapter's narrated segments that are ready and not purged, without a call for each. */
  findNarratedIds(chapter: Chapter, voiceId: string): Promise<Set<string>>;
  /** Null if the take has been discarded by its turn. */
  store(take: Take, speech: Speech): Promise<Chunk | null>;
  /** Evicts until that much more fits. False if only chapters in use are left, and it does not. */
  makeRoom(bytes: number): Promise<boolean>;
  remove(isUnwanted: (recording: Recording) => boolean): Promise<void>;
  /** Forgets what the system has purged, and removes what a crash left behind. */
  reconcile(): Promise<void>;
  /** No clip is stored or removed while `work` runs. */
  betweenChanges(work: () => Promise<void>): Promise<void>;
}

interface CacheUsers {
  isChapterInUse(chapterId: string): boolean;
  onStored(chunk: Chunk): void;
}

type Parts = Pick<PlayerParts, 'db' | 'files' | 'clock' | 'cacheLimitBytes'> & {
  store: PlayerStore;
};

export function totalBytes(recordings: Recording[]): number {
  return recordings.reduce((total, { bytes }) => total + bytes, 0);
}

export function createClipCache(parts: Parts, users: CacheUsers): ClipCache {
  const { db, files, clock, store, cacheLimitBytes: limitBytes = DEFAULT_LIMIT_BYTES } = parts;
  const changes = new Mutex();
  // Never below the truth, so the real total is only read when the limit may have been reached.
  let atMostBytes = Infinity;

  async function removeRecordings(recordings: Recording[]): Promise<void> {
    if (recordings.length === 0) return;
    for (const recording of recordings) {
      await files.remove(`${CLIPS_FOLDER}/${folderNameOf(recording)}`);
    }
    await deleteRecordings(db, recordings);
  }

  async function removeUnfinished(): Promise<void> {
    for (const { id, filePath } of await listUnfinishedChunks(db)) {
      await files.remove(filePath);
      await deleteChunk(db, id);
    }
  }

  async function makeRoom(bytes: number): Promise<boolean> {
    const fits = (): boolean => atMostBytes + bytes <= limitBytes;
    if (fits()) return true;

    const recordings = await listRecordings(db);
    atMostBytes = totalBytes(recordings);
    for (const recording of recordings) {
      if (fits()) break;
      if (users.isChapterInUse(recording.chapterId)) continue;
      await removeRecordings([recording]);
      atMostBytes -= recording.bytes;
    }
    return fits();
  }

  async function storeClip({ passage, voiceId }: Take, speech: Speech): Promise<Chunk> {
    const { chapter, segment } = passage;
    const wav = encodeWav(speech);
    const id = nanoid();
    const folder = folderNameOf({ bookId: chapter.bookId, chapterIndex: chapter.index, voiceId });
    const chunk: Chunk = {
      id,
      segmentId: segment.id,
      chapterId: chapter.id,
      voiceId,
      state: 'ready',
      narrated: !segment.skipped,
      filePath: `${CLIPS_FOLDER}/${folder}/${id}.wav`,
      format: 'wav',
      bytes: wav.length,
      durationMs: speech.durationMs,
      leadInMs: 0,
      createdAt: clock.now(),
      wordTimings: speech.wordTimings,
    };

    await makeRoom(chunk.bytes);
    const replaced = await findChunk(db, segment.id, voiceId);
    if (replaced) {
      await files.remove(withExtension(replaced.filePath, 'wav'));
      await files.remove(withExtension(replaced.filePath, 'm4a'));
    }
    await saveChunk(db, { ...chunk, state: 'rendering' });
    atMostBytes += chunk.bytes;
    try {
      await files.write(chunk.filePath, wav);
      await markChunkReady(db, id);
    } catch (error) {
      await removeUnfinished();
      throw error;
    }
    users.onStored(chunk);
    noteCacheChanged(store);
    return chunk;
  }

  async function remove(isUnwanted: (recording: Recording) => boolean): Promise<void> {
    await removeRecordings((await listRecordings(db)).filter(isUnwanted));
    noteCacheChanged(store);
  }

  async function reconcile(): Promise<void> {
    await removeUnfinished();
    const recordings = await listRecordings(db);
    const claimed = new Set(recordings.map(folderNameOf));
    const onDisk = new Set(await files.list(CLIPS_FOLDER));
    for (const name of onDisk) {
      if (!claimed.has(name)) await files.remove(`${CLIPS_FOLDER}/${name}`);
    }
    await removeRecordings(recordings.filter((recording) => !onDisk.has(folderNameOf(recording))));
    atMostBytes = totalBytes(recordings);
    noteCacheChanged(store);
  }

  return {
    limitBytes,
    async find(segment, voiceId) {
      const chunk = await findChunk(db, segment.id, voiceId);
      return chunk && (await files.size(chunk.filePath)) === chunk.bytes ? chunk : null;
    },
    async findNarratedIds({ id, bookId, index: chapterIndex }, voiceId) {
      const folder = `${CLIPS_FOLDER}/${folderNameOf({ bookId, chapterIndex, voiceId })}`;
      const chunks = await listNarratedFiles(db, id, voiceId);
      const onDisk = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));
      const present = chunks.filter(({ filePath }) => onDisk.has(filePath));
      return new Set(present.map(({ segmentId }) => segmentId));
    },
    store: (take, speech) =>
      changes.runExclusive(async () => (take.discarded ? null : storeClip(take, speech))),
    makeRoom: (bytes) => changes.runExclusive(() => makeRoom(bytes)),
    remove: (isUnwanted) => changes.runExclusive(() => remove(isUnwanted)),
    reconcile: () => changes.runExclusive(reconcile),
    betweenChanges: (work) => changes.runExclusive(work),
  };
}
