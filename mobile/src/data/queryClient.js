// The cache of server data.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useSession, useUser } from '../stores/session';

const MIN_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 40_000;

/** A query's `meta` when it is the same for everyone, and so outlasts signing in and out. */
export const PUBLIC = { public: true };
export const PERSONAL_QUERIES = { predicate: (query) => !query.meta?.public };

// Whether the API is reachable is learned by asking it, so requests are never held back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 10_000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** A query for the signed-in person that is also stored on the device, so that it is readable after an offline start. */
export const useStoredQuery = (queryKey, queryFn, options) =>
  useQuery({ queryKey, queryFn, enabled: Boolean(useUser()), meta: { kept: true }, ...options });

export const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'personal:queries',
  throttleTime: 200,
});

const PERSIST_OPTIONS = {
  persister,
  maxAge: Infinity,
  dehydrateOptions: {
    // Not only successes: a refresh that fails offline must not evict what was fetched before.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.kept) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

// What was stored is shown at once, but however recent it is, another device may have changed it.
const markStale = () => void queryClient.invalidateQueries({ ...PERSONAL_QUERIES, refetchType: 'none' });

export const DataProvider = ({ children }) => (
  <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS} onSuccess={markStale}>
    {children}
  </PersistQueryClientProvider>
);

/** How long to wait before trying again what has been failing since a time: the longer it has, the less often. */
export const retryDelaySince = (since) =>
  Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, (Date.now() - since) / 5));

export const refresh = (...keys) =>
  Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
export const refreshAll = () => queryClient.invalidateQueries();

/** Runs `send`, and puts `update(cached, response)` in the cache, unless the account has changed meanwhile. */
export async function sendAndCache(queryKey, send, update) {
  const { token } = useSession.getState();
  const response = await send();
  // A read that began before the write must not land after it.
  await queryClient.cancelQueries({ queryKey });
  if (token === useSession.getState().token)
    queryClient.setQueryData(queryKey, (cached) => update(cached, response));
  return response;
}
