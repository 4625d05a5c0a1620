import { MutationCache, QueryClient } from '@tanstack/react-query';
import { queryPersister } from '@/offline/queryPersister';

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always' lets a request fail at once without a network, instead of pausing unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 10_000,
      persister: queryPersister.persisterFn,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // One payment changes a loan, its client, three lists, the dashboard and every report, so
    // any mutation marks all queries stale. Only those on mounted screens are fetched again.
    onSettled: () => refreshQueries(),
  }),
});

/** Background queries keep their own schedule, and nobody waits for them. */
export function refetchScreenQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: query => !query.meta?.isBackground });
}

export function refreshQueries(): void {
  void refetchScreenQueries();
}
