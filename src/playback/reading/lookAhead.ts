import type { PlayerStore } from '../../stores/player';
import type { PlayerParts } from '../player';
import type { CpuBudget } from '../rendering/cpuBudget';
import type { Paces } from '../rendering/paces';
import type { Lineup } from './lineup';

const SEGMENTS_AHEAD = 3;
const HORIZON_MS = 60_000;
/** For a voice that cannot keep up once the phone is locked. */
const HEAVY_VOICE_HORIZON_MS = 30 * 60_000;

const HEAD_START_AT_HALF_LOAD_MS = 1_200;
const LONGEST_HEAD_START_MS = 3_000;
/** A part's length is an estimate, and one that falls short costs a second render. */
const HEAD_START_MARGIN = 1.2;
/** A render's length and its time are both estimates. */
const SAFETY_FACTOR = 2;

/** How much to render, and how urgently. */
export interface LookAhead {
  /** How long what is ready will last at the current speed. */
  readyClockMs(): number;
  wantsMore(): boolean;
  /** Enough has been ready to start without running dry. At 1x a first clause nearly always is. */
  hasHeadStart(): boolean;
  /** How much audio the next render should give, so that the sound waits for no other. */
  neededAudioMs(): number;
  /** How much audio to render in one go, without keeping the listener waiting. */
  affordableAudioMs(): number;
}

export type LookAheadParts = Pick<PlayerParts, 'settings'> & {
  store: PlayerStore;
  paces: Paces;
  budget: CpuBudget;
};

export function createLookAhead(
  { settings, store, paces, budget }: LookAheadParts,
  lineup: Lineup,
  voiceId: string | null,
): LookAhead {
  let hadHeadStart = false;

  const speed = (): number => settings.getState().speed;
  const cost = (): number | null => (voiceId ? paces.costOf(voiceId) : null);
  const readyClockMs = (): number => lineup.readyMs() / speed();

  function horizonMs(): number {
    if (store.getState().status.kind !== 'playing') return 0;
    return voiceId && budget.isTooHeavy(voiceId, speed()) ? HEAVY_VOICE_HORIZON_MS : HORIZON_MS;
  }

  /** The more of the clock that rendering takes, the more slowly it wins back lost ground. */
  function headStartMs(): number {
    const load = Math.min(1, (cost() ?? 0) * speed());
    return Math.min(LONGEST_HEAD_START_MS, (HEAD_START_AT_HALF_LOAD_MS * load) / (1 - load));
  }

  const lackingAudioMs = (): number => (headStartMs() - readyClockMs()) * speed();

  function hasHeadStart(): boolean {
    hadHeadStart ||= lineup.current() !== null && readyClockMs() >= headStartMs();
    return hadHeadStart;
  }

  return {
    readyClockMs,
    wantsMore() {
      if (readyClockMs() < horizonMs()) return true;
      const segmentsAhead = lineup.upcoming().filter((cue) => cue.endsSegment).length - 1;
      return segmentsAhead < SEGMENTS_AHEAD;
    },
    hasHeadStart,
    neededAudioMs() {
      // The longest wait is not made longer still.
      if (hasHeadStart() || headStartMs() === LONGEST_HEAD_START_MS) return 0;
      return lackingAudioMs() * HEAD_START_MARGIN;
    },
    affordableAudioMs() {
      const knownCost = cost();
      if (voiceId === null || knownCost === null) return 0;
      // Where gaps are certain, they are better between sentences than inside them.
      if (paces.isOutpaced(voiceId, speed())) return Infinity;
      if (!hasHeadStart()) return lackingAudioMs();
      return lineup.current() ? readyClockMs() / (knownCost * SAFETY_FACTOR) : 0;
    },
  };
}
