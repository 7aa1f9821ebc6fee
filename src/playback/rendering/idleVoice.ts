import type { PlayerStore } from '../../stores/player';
import type { Deck } from '../deck';
import type { PlayerParts } from '../player';
import { inBackground } from '../problems';
import type { Studio } from './studio';

type Parts = Pick<PlayerParts, 'foreground' | 'reportError'> & {
  store: PlayerStore;
  deck: Deck;
  studio: Studio;
};

/**
 * A model holds up to hundreds of megabytes, and the system kills the largest idle apps first. On
 * resuming, the audio that is already lined up covers the time it takes to load again.
 */
export function releaseVoiceWhenIdle(parts: Parts): void {
  const { foreground, reportError, store, deck, studio } = parts;
  let wasIdle = true;

  function isIdle(): boolean {
    const { book, status, preparation } = store.getState();
    if (status.kind === 'playing' || deck.reading()?.feeder.isBusy()) return false;
    return !foreground.holds() || (book === null && preparation?.status.kind !== 'working');
  }

  const release = (): void => inBackground(studio.releaseVoice(isIdle), reportError);

  function releaseOnFallingIdle(): void {
    if (isIdle() && !wasIdle) release();
    wasIdle = isIdle();
  }

  deck.subscribe(releaseOnFallingIdle);
  store.subscribe(releaseOnFallingIdle);
  foreground.subscribe(release);
}
