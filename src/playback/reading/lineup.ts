import type { WordTiming } from '../../types/speech';
import type { Passage } from '../narration/timedChapter';

/** Heard audio stays this long, since the sync dial can show words from before the playhead. */
const KEPT_BEHIND_MS = 1_000;

/** A file to play: a segment's cached clip, or a part of a segment that could not wait. */
export interface Cue {
  id: string;
  passage: Passage;
  uri: string;
  leadInMs: number;
  durationMs: number;
  wordTimings: WordTiming[];
  /** Where listening begins in it. */
  startMs: number;
  /** Where it begins in its segment. */
  segmentOffsetMs: number;
  endsSegment: boolean;
  /** A part's file, to remove once it has been heard. */
  scratchPath: string | null;
}

export interface PlacedCue extends Cue {
  /** On the lineup's own time line, which lays its cues end to end at 1x. */
  beginsAtMs: number;
}

/** The audio that is ready to be heard, in order, and how far into it the output has reported. */
export interface Lineup {
  add(cue: Cue): void;
  /** Null while waiting for audio. */
  current(): PlacedCue | null;
  /** The current cue and all after it. */
  upcoming(): readonly PlacedCue[];
  recentlyHeard(): readonly PlacedCue[];
  playheadMs(): number;
  /** At 1x. */
  readyMs(): number;
  moveTo(cueId: string, positionMs: number): void;
  movePast(cueId: string): void;
  dropAll(): void;
}

export function endOf(cue: PlacedCue): number {
  return cue.beginsAtMs + cue.durationMs;
}

export function createLineup(onDropped: (cue: Cue) => void): Lineup {
  const heard: PlacedCue[] = [];
  const upcoming: PlacedCue[] = [];
  let playheadMs = 0;
  let endMs = 0;

  function markHeard(count: number): void {
    heard.push(...upcoming.splice(0, count));
    const outdated = heard.filter((cue) => endOf(cue) < playheadMs - KEPT_BEHIND_MS);
    heard.splice(0, outdated.length).forEach(onDropped);
  }

  return {
    add(cue) {
      if (upcoming.length === 0) playheadMs = endMs + cue.startMs;
      upcoming.push({ ...cue, beginsAtMs: endMs });
      endMs += cue.durationMs;
    },
    current: () => upcoming[0] ?? null,
    upcoming: () => upcoming,
    recentlyHeard: () => heard,
    playheadMs: () => playheadMs,
    readyMs: () => endMs - playheadMs,
    moveTo(cueId, positionMs) {
      const index = upcoming.findIndex(({ id }) => id === cueId);
      if (index < 0) return;
      const { beginsAtMs, startMs, durationMs, leadInMs } = upcoming[index];
      playheadMs = beginsAtMs + Math.max(startMs, Math.min(positionMs - leadInMs, durationMs));
      markHeard(index);
    },
    movePast(cueId) {
      const index = upcoming.findIndex(({ id }) => id === cueId);
      if (index < 0) return;
      playheadMs = endOf(upcoming[index]);
      markHeard(index + 1);
    },
    dropAll() {
      [...heard.splice(0), ...upcoming.splice(0)].forEach(onDropped);
    },
  };
}
