import type { OutputClip } from '../../types/audio';
import { splitWords } from '../../utils/words';
import type { Narration } from '../narration/narration';
import { characterAt, type Passage, placeOf, type Spot } from '../narration/timedChapter';
import type { PlayerParts, ShownWord } from '../player';
import { inBackground } from '../problems';
import { createFeeder, type Feeder, type FeederParts } from './feeder';
import { createLineup, type Cue, endOf, type PlacedCue } from './lineup';
import { createLookAhead, type LookAheadParts } from './lookAhead';
import { createWordTracker } from './wordTracker';

/** Enough to play on through seconds of busy JS, and few enough for the native queue. */
const CLIPS_QUEUED = 24;
const PREPARING_BELOW_MS = 10_000;

/**
 * One unbroken pass through a book, from one spot and in one voice. A seek or a change of voice
 * ends it and starts another, so audio that arrives late has nowhere to go.
 */
export interface Reading {
  narration: Narration;
  feeder: Feeder;
  /** Where the listener is. */
  spot(): Spot;
  /** What the output should hold: the audio that is ready, up to the first planned stop. */
  queue(stopsBetween: (cue: Cue, next: Passage) => boolean): OutputClip[];
  findCue(cueId: string): Cue | null;
  /** The passages whose audio is lined up, or is about to be. */
  passagesInUse(): Passage[];
  isSounding(): boolean;
  isOutOfAudio(): boolean;
  isPreparing(): boolean;
  shownWord(syncOffsetMs: number): ShownWord | null;

  follow(cueId: string, positionMs: number, sounding: boolean): void;
  finishCue(cueId: string): void;
  /** Until `resume`, keeps the listener at that spot, with nothing queued and nothing rendered. */
  holdAt(spot: Spot): void;
  /** Finds or renders more audio, if more is wanted. */
  topUp(): void;
  noteSpeedChange(): void;
  pause(): void;
  resume(): void;
  end(): void;
}

export type ReadingParts = FeederParts & LookAheadParts & Pick<PlayerParts, 'clock'>;

function printedWordAt(spot: Spot): ShownWord | null {
  const character = characterAt(spot);
  const word = splitWords(spot.segment.text).findLast(({ offset }) => offset <= character);
  return word ? { ...placeOf(spot), text: word.text, charOffset: word.offset } : null;
}

export function createReading(
  parts: ReadingParts,
  narration: Narration,
  start: Spot,
  onChange: () => void,
): Reading {
  const { files, clock, settings, reportError } = parts;
  const lineup = createLineup((cue) => {
    if (cue.scratchPath) inBackground(files.remove(cue.scratchPath), reportError);
  });
  const lookAhead = createLookAhead(parts, lineup, narration.voiceId);
  const feeder = createFeeder(parts, { narration, start, lookAhead, onCue: lineup.add, onChange });
  const words = createWordTracker(lineup, clock);
  const firstWord = printedWordAt(start);
  let hasBegun = false;
  let sounding = false;
  let queueEndMs = 0;
  let held: Spot | null = null;

  const rate = (): number => (sounding ? settings.getState().speed : 0);

  function spotIn(cue: PlacedCue | undefined): Spot {
    if (!cue) return start;
    return { ...cue.passage, offsetMs: cue.segmentOffsetMs + lineup.playheadMs() - cue.beginsAtMs };
  }

  function spot(): Spot {
    if (held) return held;
    const cue = lineup.current();
    return cue ? spotIn(cue) : (feeder.frontier() ?? spotIn(lineup.recentlyHeard().at(-1)));
  }

  return {
    narration,
    feeder,
    spot,
    queue(stopsBetween) {
      hasBegun ||= lineup.current() !== null && (lookAhead.hasHeadStart() || !feeder.isBusy());
      const ready = hasBegun && !held ? lineup.upcoming().slice(0, CLIPS_QUEUED) : [];
      const stopIndex = ready.findIndex(
        (next, index) => index > 0 && stopsBetween(ready[index - 1], next.passage),
      );
      const cues = stopIndex < 0 ? ready : ready.slice(0, stopIndex);
      queueEndMs = cues.length > 0 ? endOf(cues[cues.length - 1]) : lineup.playheadMs();
      return cues.map(({ id, uri, startMs, leadInMs }) => ({
        id,
        uri,
        startMs: startMs > 0 ? startMs + leadInMs : 0,
      }));
    },
    findCue: (cueId) => lineup.upcoming().find(({ id }) => id === cueId) ?? null,
    passagesInUse() {
      const frontier = feeder.frontier();
      const linedUp = lineup.upcoming().map((cue) => cue.passage);
      return frontier ? [...linedUp, frontier] : linedUp;
    },
    isSounding: () => sounding,
    isOutOfAudio: () => lineup.current() === null,
    isPreparing: () =>
      feeder.isRendering() &&
      feeder.frontier()?.chapter.id === spot().chapter.id &&
      lookAhead.readyClockMs() < PREPARING_BELOW_MS,
    shownWord: (syncOffsetMs) =>
      (hasBegun ? words.wordAt(syncOffsetMs, queueEndMs) : null) ?? firstWord,

    follow(cueId, positionMs, isSounding) {
      sounding = isSounding;
      lineup.moveTo(cueId, positionMs);
      words.sync(rate());
    },
    finishCue(cueId) {
      sounding = false;
      lineup.movePast(cueId);
      words.sync(rate());
    },
    holdAt(spotToHold) {
      held = spotToHold;
    },
    topUp() {
      if (!held) feeder.wake();
    },
    noteSpeedChange: () => words.changeRate(rate()),
    pause() {
      sounding = false;
      words.changeRate(rate());
    },
    resume() {
      held = null;
      feeder.forgetProblem();
    },
    end() {
      held = spot();
      sounding = false;
      feeder.stop();
      lineup.dropAll();
    },
  };
}
