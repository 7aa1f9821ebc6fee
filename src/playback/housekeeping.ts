import type { PlayerStore } from '../stores/player';
import type { ClipCache } from './cache/clipCache';
import type { Player } from './player';
import type { Preparer } from './preparing/preparer';
import type { Studio } from './rendering/studio';
import type { Session } from './session';
import type { Turns } from './turns';

/** Removes audio, once whatever was playing it or making it has let go. */
interface Housekeeping {
  clearCache: Player['cache']['clear'];
  releaseBook: Player['release'];
}

interface Parts {
  store: PlayerStore;
  cache: ClipCache;
  studio: Studio;
  session: Session;
  preparer: Preparer;
  turns: Turns;
}

export function createHousekeeping(parts: Parts): Housekeeping {
  const { store, cache, studio, session, preparer, turns } = parts;

  const clearCache: Housekeeping['clearCache'] = async (only) => {
    function isMeant(audio: { bookId: string; voiceId: string | null }): boolean {
      if (!only) return true;
      return 'bookId' in only ? audio.bookId === only.bookId : audio.voiceId === only.voiceId;
    }

    function remove(): Promise<void> {
      studio.discardTake(isMeant);
      return cache.remove(isMeant);
    }

    const { book, voiceId, preparation } = store.getState();
    const isPreparationMeant = preparation !== null && isMeant(preparation);
    if (isPreparationMeant) preparer.halt();
    const isOpenBookMeant = book !== null && isMeant({ bookId: book.id, voiceId });
    await (isOpenBookMeant ? session.restartAfter(remove, 'whenPlayed') : remove());
    if (isPreparationMeant) await preparer.stop();
  };

  async function releaseBook(bookId: string): Promise<void> {
    session.close(bookId);
    await clearCache({ bookId });
  }

  return {
    clearCache: (only) => turns.take(() => clearCache(only)),
    releaseBook: (bookId) => turns.take(() => releaseBook(bookId)),
  };
}
