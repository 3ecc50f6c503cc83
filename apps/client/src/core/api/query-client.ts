import { DAY_MS } from '@club/domain/time/plain-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, codeOf } from './api-error';

// Timers hold at most 24.8 days.
export const KEEP_MS = 24 * DAY_MS;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: KEEP_MS,
      retry: (failures, error) => failures < 1 && codeOf(error) === 'no_reply',
    },
    // Left to its default, a write made offline would wait, and book a court long after the tap.
    mutations: { networkMode: 'always' },
  },
  // What the club has refused to show must not come back when a later try merely gets no answer.
  queryCache: new QueryCache({
    onError(error, query) {
      if (error instanceof ApiError && [403, 404].includes(error.status)) query.setState({ data: undefined });
    },
  }),
  // Even a refused write, such as a slot just taken, shows that what is on screen is out of date.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});

export const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'club-cache', throttleTime: 250 });

/** Refetches every query whose path starts with one of these. */
export function refetchPaths(prefixes: string[]): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => prefixes.some((prefix) => String(queryKey[1]).startsWith(prefix)),
  });
}
