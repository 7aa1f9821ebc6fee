import { saveChapterPlay } from '../db/chapterPlays';
import { saveProgress } from '../db/progress';
import type { PlayerState, PlayerStore } from '../stores/player';
import type { Deck } from './deck';
import { placeOf } from './narration/timedChapter';
import type { PlayerParts } from './player';
import { problemFrom } from './problems';

const SAVE_EVERY_MS = 5_000;
/** A chapter left for the next within one skip of its end has been heard. */
const AS_GOOD_AS_HEARD_MS = 15_000;

export interface ProgressKeeper {
  /** Counts clock time with sound, and saves when enough has gone by. */
  addListening(clockMs: number): void;
  save(): void;
}

type Parts = Pick<PlayerParts, 'db' | 'clock' | 'rules' | 'reportError'> & {
  store: PlayerStore;
  deck: Deck;
};

function completedChapter(state: PlayerState, before: PlayerState): boolean {
  return (
    state.book?.id === before.book?.id &&
    state.place.chapterIndex === before.place.chapterIndex + 1 &&
    before.chapterLengthMs - before.chapterPositionMs <= AS_GOOD_AS_HEARD_MS
  );
}

export function createProgressKeeper(parts: Parts, onDiskFull: () => void): ProgressKeeper {
  const { db, clock, rules, reportError, store, deck } = parts;
  let unsavedListeningMs = 0;

  async function seeThrough(writes: Promise<void>[]): Promise<void> {
    try {
      await Promise.all(writes);
      store.setState((state) => ({ progressRevision: state.progressRevision + 1 }));
    } catch (error) {
      if (problemFrom(error, reportError) === 'diskFull') onDiskFull();
    }
  }

  function save(): void {
    const spot = deck.reading()?.spot();
    if (!spot) return;
    const { chapter, segment, offsetMs } = spot;
    const finished = store.getState().status.kind === 'finished';
    const listenedMs = unsavedListeningMs;
    const updatedAt = clock.now();
    unsavedListeningMs = 0;

    const place = { bookId: chapter.bookId, ...placeOf(spot), offsetMs };
    const writes = [saveProgress(db, { ...place, listenedMs, finished, updatedAt })];
    if (listenedMs > 0 || finished) {
      const heard = finished ? 1 : chapter.positionOf(segment, offsetMs) / chapter.lengthMs();
      writes.push(saveChapterPlay(db, chapter.id, heard, updatedAt));
    }
    void seeThrough([...writes, rules.saveUsage()]);
  }

  store.subscribe((state, before) => {
    if (!completedChapter(state, before)) return;
    const { id } = before.chapters[before.place.chapterIndex];
    void seeThrough([saveChapterPlay(db, id, 1, clock.now())]);
  });

  return {
    addListening(clockMs) {
      unsavedListeningMs += clockMs;
      if (unsavedListeningMs >= SAVE_EVERY_MS) save();
    },
    save,
  };
}
