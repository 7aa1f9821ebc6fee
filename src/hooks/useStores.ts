// A component renders again only when what its selector returns changes. A selector must return a
// primitive or something already in the state, never a new object.
import { useCallback, useSyncExternalStore } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';
import type { Library } from '../books/library';
import { isReadOnly } from '../plan/gates';
import type { PlanState } from '../stores/plan';
import type { PlayerState } from '../stores/player';
import type { ShelfVoice } from '../stores/voices';
import type { Book } from '../types/book';
import type { Settings } from '../types/settings';
import { useServices } from './useServices';

/**
 * For a store that keeps changing on a locked phone. Drawing there would spend the CPU that iOS
 * allows the voice, and Android would queue every update until the app came back.
 */
function useStoreInForeground<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const { foreground } = useServices().device;
  const subscribe = useCallback(
    (redraw: () => void) => {
      const redrawIfSeen = (): void => {
        if (foreground.holds()) redraw();
      };
      const subscriptions = [store.subscribe(redrawIfSeen), foreground.subscribe(redrawIfSeen)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, foreground],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(useServices().settings, select);
}

export function usePlan<Value>(select: (plan: PlanState) => Value): Value {
  return useStoreInForeground(useServices().plan.store, select);
}

export function usePlayer<Value>(select: (player: PlayerState) => Value): Value {
  return useStoreInForeground(useServices().player.store, select);
}

export function useLibrary<Value>(select: (state: ExtractState<Library['store']>) => Value): Value {
  return useStore(useServices().library.store, select);
}

/** Undefined once the book has been deleted. */
export function useBook(bookId: string | undefined): Book | undefined {
  return useLibrary(({ books }) => books.find((book) => book.id === bookId));
}

export function useIsReadOnly(bookId: string): boolean {
  const isPremium = usePlan((plan) => plan.isPremium);
  return useLibrary(({ books }) => isReadOnly({ isPremium }, books, bookId));
}

export function useVoices(): ShelfVoice[] {
  return useStore(useServices().voices.store, (state) => state.voices);
}

export function useCondition(name: 'online' | 'foreground'): boolean {
  const condition = useServices().device[name];
  return useSyncExternalStore(condition.subscribe, condition.holds);
}
