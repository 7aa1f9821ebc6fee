import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { useServices } from '../../../hooks/useServices';
import { usePlayer } from '../../../hooks/useStores';
import type { ShownWord } from '../../../playback/player';
import type { Services } from '../../../services/services';

export type SpokenWordStore = StoreApi<ShownWord>;

/** Without the sync there is no word, only the start of the sentence being read. */
function currentWord(
  { player, settings }: Services,
  synced: boolean,
  offsetMs = settings.getState().syncOffsetMs,
): ShownWord {
  const word = synced ? player.shownWord(offsetMs) : null;
  return word ?? { ...player.store.getState().place, text: '', charOffset: 0 };
}

/** A store rather than state, so that a new word renders only what shows it. */
export function useSpokenWord(synced: boolean): SpokenWordStore {
  const services = useServices();
  const isOnScreen = useIsOnScreen();
  const needsFrames = usePlayer(({ status }) => synced && status.kind === 'playing');
  const [store] = useState(() => createStore(() => currentWord(services, synced)));

  useEffect(() => {
    if (!isOnScreen) return;

    function show(word: ShownWord): void {
      if (!shallow(word, store.getState())) store.setState(word, true);
    }

    show(currentWord(services, synced));
    if (!needsFrames) {
      // After a move in a paused book, the dial would mark a neighbour of the word that was tapped.
      const pausedAt = currentWord(services, synced, 0);
      return services.player.store.subscribe(() => {
        const here = currentWord(services, synced, 0);
        const hasMoved = !shallow(here, pausedAt);
        show(hasMoved ? here : currentWord(services, synced));
      });
    }

    let frame = requestAnimationFrame(function onFrame() {
      frame = requestAnimationFrame(onFrame);
      show(currentWord(services, synced));
    });
    return () => cancelAnimationFrame(frame);
  }, [services, store, synced, isOnScreen, needsFrames]);

  return store;
}
