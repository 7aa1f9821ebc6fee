import type { Chapter, Place, Segment } from '../../types/book';

/** A segment in its chapter. */
export interface Passage {
  chapter: TimedChapter;
  segment: Segment;
}

/** A point in a book. `charOffset` names a word exactly, where `offsetMs` is only an estimate. */
export interface Spot extends Passage {
  offsetMs: number;
  charOffset?: number;
}

/** A chapter laid out in time, at 1x in one voice. Skipped segments take none of that time. */
export interface TimedChapter extends Chapter {
  segments: Segment[];
  /** Measured if it is cached, and otherwise estimated. */
  durationOf(segment: Segment): number;
  measure(segmentId: string, durationMs: number): void;
  lengthMs(): number;
  positionOf(segment: Segment, offsetMs: number): number;
  /** Never before the start or after the last word. */
  spotAt(positionMs: number): Spot;
  isCachedFrom(segment: Segment): boolean;
}

interface Layout {
  /** By segment index. */
  startsMs: number[];
  lengthMs: number;
  lastUncachedIndex: number;
}

export function placeOf({ chapter, segment }: Passage): Place {
  return { chapterIndex: chapter.index, segmentIndex: segment.index };
}

export function startOf({ chapter, segment }: Passage): Spot {
  return { chapter, segment, offsetMs: 0 };
}

export function spotAtCharacter({ chapter, segment }: Passage, charOffset: number): Spot {
  const offsetMs = (chapter.durationOf(segment) * charOffset) / segment.text.length;
  return { chapter, segment, offsetMs, charOffset };
}

export function characterAt({ chapter, segment, offsetMs, charOffset }: Spot): number {
  return charOffset ?? Math.round((segment.text.length * offsetMs) / chapter.durationOf(segment));
}

export function createTimedChapter(
  chapter: Chapter,
  segments: Segment[],
  measuredMs: Map<string, number>,
  estimateMs: (segment: Segment) => number,
): TimedChapter {
  // Kept until a segment is measured, since it is read on every tick.
  let layout: Layout | null = null;

  const durationOf = (segment: Segment): number =>
    measuredMs.get(segment.id) ?? estimateMs(segment);

  function currentLayout(): Layout {
    if (layout) return layout;
    layout = { startsMs: [], lengthMs: 0, lastUncachedIndex: -1 };
    for (const segment of segments) {
      layout.startsMs.push(layout.lengthMs);
      if (segment.skipped) continue;
      layout.lengthMs += durationOf(segment);
      if (!measuredMs.has(segment.id)) layout.lastUncachedIndex = segment.index;
    }
    return layout;
  }

  const timed: TimedChapter = {
    ...chapter,
    segments,
    durationOf,
    measure(segmentId, durationMs) {
      if (measuredMs.get(segmentId) === durationMs) return;
      measuredMs.set(segmentId, durationMs);
      layout = null;
    },
    lengthMs: () => currentLayout().lengthMs,
    positionOf(segment, offsetMs) {
      const startMs = currentLayout().startsMs[segment.index];
      return segment.skipped ? startMs : startMs + Math.min(offsetMs, durationOf(segment));
    },
    spotAt(positionMs) {
      const { startsMs, lengthMs } = currentLayout();
      const targetMs = Math.max(0, Math.min(positionMs, lengthMs - 1));
      const hasBegun = ({ skipped, index }: Segment): boolean =>
        !skipped && startsMs[index] <= targetMs;
      const segment = segments[segments.findLastIndex(hasBegun)];
      return { chapter: timed, segment, offsetMs: targetMs - startsMs[segment.index] };
    },
    isCachedFrom: (segment) => currentLayout().lastUncachedIndex < segment.index,
  };
  return timed;
}
