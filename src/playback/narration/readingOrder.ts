import type { Segment, SegmentEnding } from '../../types/book';
import type { Narration } from './narration';
import { type Passage, type Spot, startOf } from './timedChapter';

const ENDINGS_INSIDE_A_PARAGRAPH: SegmentEnding[] = ['clause', 'sentence', 'line'];

/** A very long sentence is stored as several segments. */
export function endsSentence(segment: Segment): boolean {
  return segment.ending !== 'clause';
}

export async function chapterStart(narration: Narration, chapterIndex: number): Promise<Spot> {
  return (await narration.chapterAt(chapterIndex)).spotAt(0);
}

/** Passes over skipped text, except that a skipped paragraph, once begun, is read to its end. */
export async function segmentAfter(
  narration: Narration,
  { chapter, segment }: Passage,
): Promise<Spot | null> {
  const readsOn = segment.skipped && ENDINGS_INSIDE_A_PARAGRAPH.includes(segment.ending);
  for (let index = segment.index + 1; index < chapter.segments.length; index++) {
    const next = chapter.segments[index];
    if (readsOn || !next.skipped) return startOf({ chapter, segment: next });
  }
  const isLastChapter = chapter.index === narration.chapters.length - 1;
  return isLastChapter ? null : chapterStart(narration, chapter.index + 1);
}

export function sentenceStart({ chapter, segment }: Passage): Spot {
  let { index } = segment;
  while (index > 0 && !endsSentence(chapter.segments[index - 1])) index--;
  return startOf({ chapter, segment: chapter.segments[index] });
}

export async function sentenceAfter(narration: Narration, passage: Passage): Promise<Spot | null> {
  const next = await segmentAfter(narration, passage);
  return next && !endsSentence(passage.segment) ? sentenceAfter(narration, next) : next;
}

/** From the book's first sentence, that sentence. */
export async function sentenceBefore(narration: Narration, passage: Passage): Promise<Spot> {
  return sentenceStart(await spotAway(narration, sentenceStart(passage), -1));
}

/** Across sentences and chapters, stopping at either end of the book. */
export async function spotAway(
  narration: Narration,
  from: Spot,
  distanceMs: number,
): Promise<Spot> {
  let { chapter } = from;
  let positionMs = chapter.positionOf(from.segment, from.offsetMs) + distanceMs;
  while (positionMs < 0 && chapter.index > 0) {
    chapter = await narration.chapterAt(chapter.index - 1);
    positionMs += chapter.lengthMs();
  }
  while (positionMs >= chapter.lengthMs() && chapter.index < narration.chapters.length - 1) {
    positionMs -= chapter.lengthMs();
    chapter = await narration.chapterAt(chapter.index + 1);
  }
  return chapter.spotAt(positionMs);
}
