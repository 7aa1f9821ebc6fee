import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PlayerState } from '../stores/player';
import { useIsOnScreen } from './useIsOnScreen';
import { useServices } from './useServices';

// Preparing ahead stores several clips a second, too often to redraw a list for each.
const LOOK_EVERY_MS = 1000;

const revisionOf = (state: PlayerState): number => state.progressRevision + state.cacheRevision;

/** What is on the phone needs no connection, and is cheap enough to read again. */
export const ON_THE_PHONE = {
  networkMode: 'always',
  gcTime: 0,
  placeholderData: keepPreviousData,
  throwOnError: true,
} as const;

/** Reads from the phone's storage, again whenever `key` changes. */
export function useStored<Value>(
  key: unknown[],
  read: () => Promise<Value>,
): UseQueryResult<Value> {
  return useQuery({ queryKey: key, queryFn: read, ...ON_THE_PHONE });
}

/** A key that changes with saved progress and audio, and stands still while the screen is hidden. */
export function useStoredRevision(): number {
  const { player } = useServices();
  const isSeen = useIsOnScreen();
  const [revision, setRevision] = useState(() => revisionOf(player.store.getState()));

  useEffect(() => {
    if (!isSeen) return;
    const look = (): void => setRevision(revisionOf(player.store.getState()));
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isSeen, player]);

  return revision;
}
