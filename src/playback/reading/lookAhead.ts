import type { PlayerStore } from '../../stores/player';
import type { PlayerParts } from '../player';
import type { CpuBudget } from '../rendering/cpuBudget';
import type { Paces } from '../rendering/paces';
import type { Lineup } from './lineup';

const SEGMENTS_AHEAD = 3;
const HORIZON_MS = 60_000;
/** For a voice that cannot keep up once the phone is locked. */
const HEAVY_VOICE_HORIZON_MS = 30 * 60_000;

/** For a voice that only just keeps up. One that needs a tenth of the clock needs a tenth of it. */
const FULL_HEAD_START_MS = 2_000;
/** A render's length and its time are both estimates. */
const SAFETY_FACTOR = 1.5;

/** How much to render, and how urgently. Its times are on the clock, at the current speed. */
export interface LookAhead {
  readyClockMs(): number;
  wantsMore(): boolean;
  /** What is ready will outlast the next part's render. At 1x a first clause nearly always does. */
  hasHeadStart(): boolean;
  /** How much audio can be rendered before what is ready runs out. */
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
  const speed = (): number => settings.getState().speed;
  const cost = (): number | null => (voiceId ? paces.costOf(voiceId) : null);
  /** The share of the clock that rendering takes. From 1 up, the voice cannot keep up. */
  const load = (): number => (cost() ?? 0) * speed();
  const readyClockMs = (): number => lineup.readyMs() / speed();

  function horizonMs(): number {
    if (store.getState().status.kind !== 'playing') return 0;
    return voiceId && budget.isTooHeavy(voiceId, speed()) ? HEAVY_VOICE_HORIZON_MS : HORIZON_MS;
  }

  return {
    readyClockMs,
    wantsMore() {
      if (readyClockMs() < horizonMs()) return true;
      const segmentsAhead = lineup.upcoming().filter((cue) => cue.endsSegment).length - 1;
      return segmentsAhead < SEGMENTS_AHEAD;
    },
    hasHeadStart: () => load() >= 1 || readyClockMs() >= FULL_HEAD_START_MS * load(),
    affordableAudioMs() {
      // Where gaps are certain, they are better between sentences than inside them.
      if (load() >= 1) return Infinity;
      const knownCost = cost();
      if (knownCost === null || lineup.current() === null) return 0;
      return readyClockMs() / (knownCost * SAFETY_FACTOR);
    },
  };
}
