import { Mutex } from 'async-mutex';
import type { Chunk } from '../../db/chunks';
import { listRespellings } from '../../db/respellings';
import { type Speech, type Utterance, VoiceUnavailableError } from '../../speech/speaker';
import type { InstalledVoice } from '../../types/voice';
import type { ClipCache, Take } from '../cache/clipCache';
import type { Passage } from '../narration/timedChapter';
import { typicalTextMs } from '../narration/typicalLength';
import type { PlayerParts } from '../player';
import type { CpuBudget } from './cpuBudget';
import type { Paces } from './paces';

interface ClipOrder {
  passage: Passage;
  voiceId: string;
  /** Asked when its turn comes. */
  isWanted(): boolean;
  /** Renders the segment in its own way. Null means that there is nothing whole to cache. */
  perform?(utterance: Utterance): Promise<Speech | null>;
}

/** The only user of the speaker. It takes one order at a time, and renders no clip twice. */
export interface Studio {
  /** The segment's clip, which is rendered and cached unless it has been by its turn. */
  record(order: ClipOrder): Promise<Chunk | null>;
  /** Keeps the render now under way out of the cache. */
  discardTake(isMeant?: (audio: { bookId: string; voiceId: string }) => boolean): void;
  loadVoice(voiceId: string, isWanted: () => boolean): Promise<void>;
  releaseVoice(isIdle: () => boolean): Promise<void>;
  say(voiceId: string, text: string): Promise<Speech>;
}

type Parts = Pick<PlayerParts, 'db' | 'clock' | 'foreground' | 'speaker' | 'locateVoice'> & {
  cache: ClipCache;
  paces: Paces;
  budget: CpuBudget;
};

const renderWhole = (utterance: Utterance): Promise<Speech> =>
  utterance.render(0, utterance.words.length);

export function createStudio(parts: Parts): Studio {
  const { db, clock, foreground, speaker, cache, paces, budget } = parts;
  const turns = new Mutex();
  let latestTake: Take | null = null;
  let foregroundChanges = 0;
  foreground.subscribe(() => foregroundChanges++);

  async function installedVoice(voiceId: string): Promise<InstalledVoice> {
    const voice = await parts.locateVoice(voiceId);
    if (!voice) throw new VoiceUnavailableError('The voice is not on this phone');
    return voice;
  }

  function timed(utterance: Utterance, voice: InstalledVoice, text: string): Utterance {
    const { words } = utterance;
    return {
      words,
      openingEnd: (fromWord) => utterance.openingEnd(fromWord),
      async render(fromWord, toWord) {
        const changesBefore = foregroundChanges;
        const startMs = clock.monotonicMs();
        const speech = await utterance.render(fromWord, toWord);
        const renderMs = clock.monotonicMs() - startMs;
        budget.spend(renderMs);

        // In the background the app may have been suspended for any length of time meanwhile.
        if (foreground.holds() && foregroundChanges === changesBefore) {
          const characterCount = (words[toWord]?.offset ?? text.length) - words[fromWord].offset;
          const typicalMs = typicalTextMs(characterCount, voice.language);
          paces.learn({ voiceId: voice.id, audioMs: speech.durationMs, renderMs, typicalMs });
        }
        return speech;
      },
    };
  }

  async function record(order: ClipOrder): Promise<Chunk | null> {
    const { passage, voiceId, perform = renderWhole } = order;
    if (!order.isWanted()) return null;
    const take = { passage, voiceId, discarded: false };
    latestTake = take;

    const cached = await cache.find(passage.segment, voiceId);
    if (cached?.state === 'ready') return cached;

    const { text, kind, ending } = passage.segment;
    const voice = await installedVoice(voiceId);
    const respellings = new Map((await listRespellings(db)).map((row) => [row.wordKey, row.sayAs]));
    const startMs = clock.monotonicMs();
    const utterance = await speaker.prepare(voice, { text, kind, ending, respellings });
    budget.spend(clock.monotonicMs() - startMs);
    if (!order.isWanted()) return null;

    const speech = await perform(timed(utterance, voice, text));
    return speech && cache.store(take, speech);
  }

  return {
    record: (order) => turns.runExclusive(() => record(order)),
    discardTake(isMeant = () => true) {
      if (!latestTake) return;
      const { passage, voiceId } = latestTake;
      latestTake.discarded ||= isMeant({ bookId: passage.chapter.bookId, voiceId });
    },
    loadVoice: (voiceId, isWanted) =>
      turns.runExclusive(async () => {
        if (isWanted()) await speaker.load(await installedVoice(voiceId));
      }),
    releaseVoice: (isIdle) =>
      turns.runExclusive(async () => {
        if (isIdle()) await speaker.release();
      }),
    say: (voiceId, text) =>
      turns.runExclusive(async () => {
        const request = { text, kind: 'body', ending: 'sentence', respellings: new Map() } as const;
        return renderWhole(await speaker.prepare(await installedVoice(voiceId), request));
      }),
  };
}
