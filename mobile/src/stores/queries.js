// Server data. A query with `meta: KEPT` is also kept on the device, and is readable after an offline start.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

export const KEPT = { kept: true };

// Whether the API is reachable is learned by asking it, so requests are never held back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 10_000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const keptQueries = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'personal:queries',
    throttleTime: 200,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // Not only successes: a refresh that fails offline must not evict what was fetched before.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.kept) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export const refreshQueries = (...names) =>
  Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));

/** What was kept is shown at once, but however recent it is, another device may have changed it. */
export const refreshRestored = () => void queryClient.invalidateQueries({ refetchType: 'none' });
