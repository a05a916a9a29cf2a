import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppContext } from '../../commands/AppContext';
import { useAppContext } from './useAppContext';

interface DatabaseQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's result until the new one arrives, as a search does. */
  keepsPreviousData?: boolean;
}

/**
 * Reads for a screen. Every write marks every query stale; a query reads again only while its
 * screen is focused, so hidden screens add nothing to the cost of a tap.
 */
export function useDatabaseQuery<Data>(
  queryKey: readonly unknown[],
  readData: (context: AppContext) => Promise<Data>,
  { enabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const context = useAppContext();
  return useQuery<Data>({
    queryKey,
    queryFn: () => readData(context),
    subscribed: useIsFocused(),
    enabled,
    // The cache drops a hidden screen's query after a while. Its last result keeps the content, and
    // the state in it, mounted until the new read arrives.
    placeholderData: (previousData, previousQuery) =>
      keepsPreviousData || previousQuery?.queryHash === hashKey(queryKey)
        ? previousData
        : undefined,
  });
}
