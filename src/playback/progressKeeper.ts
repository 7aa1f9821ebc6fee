import { touchChapters } from '../db/chapterPlays';
import { markSegmentsHeard } from '../db/heardSegments';
import { saveProgress } from '../db/progress';
import type { PlayerStore } from '../stores/player';
import type { Segment } from '../types/book';
import type { Deck } from './deck';
import { placeOf } from './narration/timedChapter';
import type { PlayerParts } from './player';
import { problemFrom } from './problems';

const SAVE_EVERY_MS = 5_000;

export interface ProgressKeeper {
  /** Counts clock time with sound, and saves when enough has gone by. */
  addListening(clockMs: number): void;
  save(): void;
}

type Parts = Pick<PlayerParts, 'db' | 'clock' | 'rules' | 'reportError'> & {
  store: PlayerStore;
  deck: Deck;
};

export function createProgressKeeper(parts: Parts, onDiskFull: () => void): ProgressKeeper {
  const { db, clock, rules, reportError, store, deck } = parts;
  const unsavedHeard = new Set<Segment>();
  let unsavedListeningMs = 0;

  async function seeThrough(writes: Promise<void>[]): Promise<void> {
    try {
      await Promise.all(writes);
      store.setState((state) => ({ progressRevision: state.progressRevision + 1 }));
    } catch (error) {
      if (problemFrom(error, reportError) === 'diskFull') onDiskFull();
    }
  }

  function saveHeard(): Promise<void>[] {
    const heard = [...unsavedHeard];
    unsavedHeard.clear();
    if (heard.length === 0) return [];
    const chapterIds = heard.map(({ chapterId }) => chapterId);
    return [markSegmentsHeard(db, heard), touchChapters(db, chapterIds, clock.now())];
  }

  function save(): void {
    const spot = deck.reading()?.spot();
    if (!spot) return;
    const { chapter, offsetMs } = spot;
    const finished = store.getState().status.kind === 'finished';
    const listenedMs = unsavedListeningMs;
    const updatedAt = clock.now();
    unsavedListeningMs = 0;

    const place = { bookId: chapter.bookId, ...placeOf(spot), offsetMs };
    void seeThrough([
      saveProgress(db, { ...place, listenedMs, finished, updatedAt }),
      rules.saveUsage(),
      ...saveHeard(),
    ]);
  }

  deck.subscribe(() => {
    const reading = deck.reading();
    const segment = reading?.isSounding() ? reading.spot().segment : null;
    if (segment && !segment.skipped) unsavedHeard.add(segment);
  });

  return {
    addListening(clockMs) {
      unsavedListeningMs += clockMs;
      if (unsavedListeningMs >= SAVE_EVERY_MS) save();
    },
    save,
  };
}
