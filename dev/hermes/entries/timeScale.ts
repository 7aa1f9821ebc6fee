import { publishedVoiceSchema } from '../../../src/api/contract';
import { type NarrationParts, openNarration } from '../../../src/playback/narration/narration';
import { readOverview } from '../../../src/playback/overview';
import type { Sql } from '../../../src/types/sqlite';
import { describeShelf } from '../../../src/voices/describeShelf';
import { EPIC, SAGA } from '../../bench/scale/sizes';

/** The VM's clock counts whole milliseconds, and runs on while other programs have the CPU. */
const BATCH_MS = 20;
const BATCH_COUNT = 5;

export interface RecordedPhone {
  /** What SQLite answered, as JSON, by `questionOf` each query. */
  answers: Record<string, string>;
  publishedVoices: string;
}

export const questionOf = (query: string, params: unknown): string => `${query} ${params}`;

/** The logic whose work grows with a book or a list. */
export async function prepareCases(
  all: Sql['all'],
  publishedVoices: string,
): Promise<Record<string, () => unknown>> {
  const parts = { db: { all }, paces: { stretchOf: (_voiceId) => 1 } } as NarrationParts;
  const chapter = await (await openNarration(parts, SAGA)).chapterAt(0);
  const published = publishedVoiceSchema.array().parse(JSON.parse(publishedVoices));
  const [first] = chapter.segments;

  return {
    'long book: overview': () => readOverview(parts, EPIC),
    'long chapter: open': async () =>
      (await (await openNarration(parts, SAGA)).chapterAt(0)).lengthMs(),
    'long chapter: a tick': () => chapter.positionOf(first, 0) / chapter.lengthMs(),
    'long chapter: a tick after a render': () => {
      chapter.measure(first.id, chapter.durationOf(first) + 1);
      return chapter.positionOf(first, 0) / chapter.lengthMs();
    },
    'long chapter: scrub': () => chapter.spotAt(chapter.lengthMs() / 2),
    'voice list: read at launch': () =>
      publishedVoiceSchema.array().parse(JSON.parse(publishedVoices)),
    'voice list: describe': () =>
      describeShelf({
        published,
        held: [],
        fractions: new Map(),
        failures: new Map(),
        arrivedBytes: new Map(),
      }),
  };
}

async function quickestMs(work: () => unknown): Promise<number> {
  let quickest = Infinity;
  for (let batch = 0; batch < BATCH_COUNT; batch++) {
    const startMs = performance.now();
    let rounds = 0;
    for (; performance.now() - startMs < BATCH_MS; rounds++) await work();
    quickest = Math.min(quickest, (performance.now() - startMs) / rounds);
  }
  return quickest;
}

/** The milliseconds of JavaScript in each case. */
export async function main(phone: RecordedPhone): Promise<Record<string, number>> {
  const replay: Sql['all'] = async (query, params) =>
    JSON.parse(phone.answers[questionOf(query, params)]);
  const times: Record<string, number> = {};
  for (const [name, work] of Object.entries(await prepareCases(replay, phone.publishedVoices))) {
    times[name] = await quickestMs(work);
  }
  return times;
}
