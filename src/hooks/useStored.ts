import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCondition, usePlayer } from './useStores';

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
export function useStoredRevision(): number | null {
  const isFocused = useIsFocused();
  const isSeen = useCondition('foreground') && isFocused;
  return usePlayer((state) => (isSeen ? state.progressRevision + state.cacheRevision : null));
}
