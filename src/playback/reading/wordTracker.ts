import type { WordTiming } from '../../types/speech';
import type { Clock } from '../../types/system';
import { placeOf } from '../narration/timedChapter';
import type { ShownWord } from '../player';
import { endOf, type Lineup, type PlacedCue } from './lineup';

/** A report can arrive late but never early, so the one that runs furthest ahead is the truest. */
const REPORTS_COMPARED = 3;
/** Without a report for this long, the sound has probably stopped. */
const LONGEST_GUESS_MS = 1_000;
/** A word can be shorter than a frame at 3x. It is shown this late rather than never. */
const SHORT_WORD_GRACE_MS = 60;

/** Follows the sound between the output's reports. It never steps back. */
export interface WordTracker {
  /** The lineup's playhead has just been reported. `rate` is 0 while there is no sound. */
  sync(rate: number): void;
  /** Carries on from the present estimate at another rate. */
  changeRate(rate: number): void;
  /** `limitMs` is where the queued audio ends. Null until some audio is ready. */
  wordAt(syncOffsetMs: number, limitMs: number): ShownWord | null;
}

interface Found {
  cue: PlacedCue;
  timing: WordTiming;
}

export function createWordTracker(lineup: Lineup, clock: Clock): WordTracker {
  let reports: { playheadMs: number; atMs: number }[] = [];
  let rate = 0;
  let furthestMs = 0;
  let shown: (Found & { word: ShownWord }) | null = null;

  function estimateMs(): number {
    const nowMs = clock.monotonicMs();
    let estimate = lineup.playheadMs();
    for (const { playheadMs, atMs } of reports) {
      estimate = Math.max(estimate, playheadMs + Math.min(nowMs - atMs, LONGEST_GUESS_MS) * rate);
    }
    return estimate;
  }

  function find(timeMs: number): Found | null {
    const isUnfinished = (cue: PlacedCue): boolean => timeMs < endOf(cue);
    const cue = lineup.recentlyHeard().find(isUnfinished) ?? lineup.upcoming().find(isUnfinished);
    if (!cue) return null;
    const timing = cue.wordTimings.findLast(({ startMs }) => cue.beginsAtMs + startMs <= timeMs);
    return { cue, timing: timing ?? cue.wordTimings[0] };
  }

  function withGrace(timeMs: number): number {
    if (!shown) return timeMs;
    const nextWordMs = shown.cue.beginsAtMs + shown.timing.endMs + 1;
    return timeMs > nextWordMs && timeMs < nextWordMs + SHORT_WORD_GRACE_MS ? nextWordMs : timeMs;
  }

  return {
    sync(newRate) {
      const report = { playheadMs: lineup.playheadMs(), atMs: clock.monotonicMs() };
      // Sound is a little late out of each clip's start, so reports up to there would run ahead.
      const cue = lineup.current();
      const cueStartMs = cue && newRate === rate ? cue.beginsAtMs + cue.startMs : Infinity;
      const comparable = reports.filter(({ playheadMs }) => playheadMs > cueStartMs);
      reports = [...comparable, report].slice(-REPORTS_COMPARED);
      rate = newRate;
    },
    changeRate(newRate) {
      reports = [{ playheadMs: estimateMs(), atMs: clock.monotonicMs() }];
      rate = newRate;
    },
    wordAt(syncOffsetMs, limitMs) {
      furthestMs = Math.max(furthestMs, Math.min(estimateMs(), limitMs));
      const found = find(withGrace(Math.min(furthestMs + syncOffsetMs, limitMs - 1)));
      if (found && found.timing !== shown?.timing) {
        const { w: text, charOffset } = found.timing;
        shown = { ...found, word: { ...placeOf(found.cue.passage), text, charOffset } };
      }
      return shown?.word ?? null;
    },
  };
}
