import type { PreparationOrder } from '../../db/preparations';
import { findProgress } from '../../db/progress';
import { readCachedNarration } from '../../db/recordings';
import type { Chapter } from '../../types/book';
import type { Sql } from '../../types/sqlite';
import type { ClipCache } from '../cache/clipCache';
import type { Narration } from '../narration/narration';
import type { PlayerParts, PreparationEstimate, PreparationScope } from '../player';
import type { Paces } from '../rendering/paces';

const NEXT_HOURS_MS = 3 * 3_600_000;
/** 16-bit samples at 24 kHz, the highest rate of any voice. */
export const WAV_BYTES_PER_MS = 48;

type ChapterRange = Pick<PreparationOrder, 'firstChapterIndex' | 'chapterCount'>;

export function chaptersIn({ chapters }: Narration, range: ChapterRange): Chapter[] {
  const first = range.firstChapterIndex;
  return [...chapters.slice(first), ...chapters.slice(0, first)].slice(0, range.chapterCount);
}

export async function chooseChapters(
  sql: Sql,
  narration: Narration,
  scope: PreparationScope,
): Promise<ChapterRange> {
  const progress = await findProgress(sql, narration.book.id);
  const firstChapterIndex = progress && !progress.finished ? progress.chapterIndex : 0;
  if (scope === 'chapter') return { firstChapterIndex, chapterCount: 1 };
  if (scope === 'book') return { firstChapterIndex, chapterCount: narration.chapters.length };

  // The current chapter may be nearly over, so the hours are counted from its end.
  let chapterCount = 1;
  let lengthMs = 0;
  for (const chapter of narration.chapters.slice(firstChapterIndex + 1)) {
    if (lengthMs >= NEXT_HOURS_MS) break;
    lengthMs += narration.estimatedLengthMs(chapter);
    chapterCount++;
  }
  return { firstChapterIndex, chapterCount };
}

type Parts = Pick<PlayerParts, 'db' | 'files' | 'encoder'> & { paces: Paces; cache: ClipCache };

export async function estimatePreparation(
  { db, files, encoder, paces, cache }: Parts,
  narration: Narration,
  scope: PreparationScope,
): Promise<PreparationEstimate> {
  const { book, voiceId } = narration;
  const chapters = chaptersIn(narration, await chooseChapters(db, narration, scope));
  const cachedIn = await readCachedNarration(db, book.id, voiceId);

  let cachedMs = 0;
  let audioMs = 0;
  for (const chapter of chapters) {
    const { segmentCount, durationMs } = cachedIn(chapter.id);
    cachedMs += durationMs;
    audioMs += narration.estimatedLengthMs(chapter) * (1 - segmentCount / chapter.narratedCount);
  }

  const cost = voiceId === null ? null : paces.costOf(voiceId);
  const bytesPerMs = encoder ? encoder.bitsPerSecond / 8_000 : WAV_BYTES_PER_MS;
  const bytes = Math.round(audioMs * bytesPerMs);
  let shortOf: PreparationEstimate['shortOf'] = null;
  if (cachedMs * bytesPerMs + bytes > cache.limitBytes) shortOf = 'cache';
  if (Math.min(bytes, cache.limitBytes) > (await files.freeBytes())) shortOf = 'disk';

  return {
    chapterCount: chapters.length,
    audioMs,
    workMs: cost === null ? null : audioMs * cost,
    bytes,
    shortOf,
  };
}
