import type { Clock } from '../../src/types/system';

export interface MovableClock extends Clock {
  /** As the phone's owner can: the date jumps, either way, and no time passes. */
  moveBy(ms: number): void;
}

export function createMovableClock(clock: Clock): MovableClock {
  let movedMs = 0;
  return {
    now: () => clock.now() + movedMs,
    monotonicMs: clock.monotonicMs,
    moveBy(ms) {
      movedMs += ms;
    },
  };
}
