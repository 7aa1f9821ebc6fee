import type { PlayerStore } from '../stores/player';
import type { Place } from '../types/book';
import { placeOf, type Spot } from './narration/timedChapter';

/** Jumps with less listening than this between them are one search for a place. */
const SETTLED_AFTER_MS = 10_000;
const FORGOTTEN_AFTER_MS = 120_000;

type Origin = Place & { offsetMs: number };

/** Remembers where the listener was before a jump, in case it was a stray one. */
export interface WayBack {
  noteJump(from: Spot, to: Spot): void;
  addListening(clockMs: number): void;
  origin(): Origin | null;
  forget(): void;
}

export function createWayBack(store: PlayerStore): WayBack {
  let origin: Origin | null = null;
  let listenedSinceMs = 0;

  function keep(newOrigin: Origin | null): void {
    origin = newOrigin;
    store.setState({ wayBack: origin });
  }

  return {
    noteJump(from, to) {
      const { chapter, segment, offsetMs } = from;
      const isBookStart = chapter.index === 0 && chapter.positionOf(segment, offsetMs) === 0;
      if (isBookStart || segment.id === to.segment.id) return;
      if (!origin || listenedSinceMs >= SETTLED_AFTER_MS) {
        keep({ ...placeOf(from), offsetMs });
      }
      listenedSinceMs = 0;
    },
    addListening(clockMs) {
      listenedSinceMs += clockMs;
      if (origin && listenedSinceMs >= FORGOTTEN_AFTER_MS) keep(null);
    },
    origin: () => origin,
    forget: () => keep(null),
  };
}
