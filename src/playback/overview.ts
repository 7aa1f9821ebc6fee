import { countHeardSegments } from '../db/heardSegments';
import { findProgress, readFractionsByBook } from '../db/progress';
import { readCachedNarration } from '../db/recordings';
import type { Chapter, Progress } from '../types/book';
import { type NarrationParts, openNarration } from './narration/narration';
import type { BookOverview } from './player';

/** A few skips do not keep a chapter that has been left from counting as heard. */
const AS_GOOD_AS_HEARD = 0.9;

function shareAhead({ index, segmentCount }: Chapter, progress: Progress | null): number {
  if (!progress || index > progress.chapterIndex) return 1;
  if (progress.finished || index < progress.chapterIndex) return 0;
  return 1 - progress.segmentIndex / segmentCount;
}

/** Reads totals only, and none of the book's segments. */
export async function readOverview(parts: NarrationParts, bookId: string): Promise<BookOverview> {
  const { db } = parts;
  const narration = await openNarration(parts, bookId);
  const [progress, fractions, heardCounts, cachedIn] = await Promise.all([
    findProgress(db, bookId),
    readFractionsByBook(db, bookId),
    countHeardSegments(db, bookId),
    readCachedNarration(db, bookId, narration.voiceId),
  ]);

  const chapters: BookOverview['chapters'] = [];
  let leftMs = 0;
  for (const chapter of narration.chapters) {
    const { segmentCount, durationMs } = cachedIn(chapter.id);
    const cachedFraction = segmentCount / chapter.narratedCount;
    const lengthMs = durationMs + narration.estimatedLengthMs(chapter) * (1 - cachedFraction);
    const heard = (heardCounts.get(chapter.id) ?? 0) / chapter.narratedCount;
    const isCurrent = chapter.index === progress?.chapterIndex && !progress.finished;
    const heardFraction = heard >= AS_GOOD_AS_HEARD && !isCurrent ? 1 : heard;
    chapters.push({ lengthMs, heardFraction, cachedFraction });
    leftMs += lengthMs * shareAhead(chapter, progress);
  }

  return {
    voiceId: narration.voiceId,
    place: progress && { chapterIndex: progress.chapterIndex, segmentIndex: progress.segmentIndex },
    fraction: fractions[bookId] ?? 0,
    leftMs,
    chapters,
  };
}
