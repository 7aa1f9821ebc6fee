import { listHeardFractions } from '../db/chapterPlays';
import { listCachedNarration } from '../db/chunks';
import { findProgress, readFractionsByBook } from '../db/progress';
import { type NarrationParts, openNarration } from './narration/narration';
import type { BookOverview } from './player';

/** Reads totals only, so a long book costs little more than a short one. */
export async function readOverview(parts: NarrationParts, bookId: string): Promise<BookOverview> {
  const { db } = parts;
  const narration = await openNarration(parts, bookId);
  const [progress, fractions, heardFractions, cached] = await Promise.all([
    findProgress(db, bookId),
    readFractionsByBook(db, bookId),
    listHeardFractions(db, bookId),
    listCachedNarration(db, bookId, narration.voiceId),
  ]);

  const chapters = narration.chapters.map((chapter) => {
    const { segmentCount, durationMs } = cached[chapter.index];
    const cachedFraction = segmentCount / chapter.narratedCount;
    return {
      lengthMs: durationMs + narration.estimatedLengthMs(chapter) * (1 - cachedFraction),
      heardFraction: heardFractions[chapter.index],
      cachedFraction,
    };
  });
  const fraction = fractions[bookId] ?? 0;
  const lengthMs = chapters.reduce((total, chapter) => total + chapter.lengthMs, 0);

  return {
    voiceId: narration.voiceId,
    place: progress && { chapterIndex: progress.chapterIndex, segmentIndex: progress.segmentIndex },
    fraction,
    leftMs: lengthMs * (1 - fraction),
    chapters,
  };
}
