import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { AppContext } from '../../commands/AppContext';

function createQueryClient({ crashReporter }: AppContext): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.recordError(error) }),
    // All data is local: it needs no network, fails the same way on a retry, and changes only
    // through our own writes.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/** Returns a client whose queries are all invalidated by every write. */
export function useAppQueryClient(context: AppContext): QueryClient {
  const [queryClient] = useState(() => createQueryClient(context));

  useEffect(() => {
    function invalidateQueries(): void {
      // A read in flight can predate the write, and its result would clear the invalidation.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    }
    context.changeListeners.add(invalidateQueries);
    return () => {
      context.changeListeners.delete(invalidateQueries);
    };
  }, [context, queryClient]);

  return queryClient;
}
