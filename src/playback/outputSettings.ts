import type { PlayerState, PlayerStore } from '../stores/player';
import type { LockScreenCard } from '../types/audio';
import type { Deck } from './deck';
import type { PlayerParts } from './player';
import { volumeDuring } from './sleepTimer';

type Parts = Pick<PlayerParts, 'output' | 'settings' | 'files'> & {
  store: PlayerStore;
  deck: Deck;
};

/** Keeps the output's speed, volume and lock screen true to the two stores. */
export function mirrorToOutput({ output, settings, files, store, deck }: Parts): void {
  function cardFor({ book, chapters, place }: PlayerState): LockScreenCard | null {
    if (!book) return null;
    return {
      bookTitle: book.title,
      chapterTitle: chapters[place.chapterIndex].title,
      author: book.author,
      coverUri: book.coverPath && files.uri(book.coverPath),
    };
  }

  output.setSpeed(settings.getState().speed);

  settings.subscribe(({ speed }, before) => {
    if (speed !== before.speed) {
      output.setSpeed(speed);
      deck.reading()?.noteSpeedChange();
    }
    deck.refresh();
  });

  store.subscribe((state, before) => {
    const volume = volumeDuring(state.sleep);
    if (volume !== volumeDuring(before.sleep)) output.setVolume(volume);
    if (state.book !== before.book || state.place.chapterIndex !== before.place.chapterIndex) {
      output.showOnLockScreen(cardFor(state));
    }
  });
}
