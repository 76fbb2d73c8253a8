// What the server has learned from everyone's ratings, stored on the device so that ranking works with no signal.
import { useQuery } from '@tanstack/react-query';
import { memoize } from '#core/collections.js';
import { NO_TALLIES } from '#core/recommend/figures.js';
import { largeStorage } from '../lib/largeStorage';
import { useUser } from '../stores/session';
import { api, path } from './http';
import { PUBLIC, queryClient, useStoredQuery } from './queryClient';

const TALLIES_KEY = ['crowd'];
export const LEARNED_KEY = ['recommendations'];
export const WINE_FIGURES_KEY = ['wine'];

const FILE = 'crowd';
const NOTHING_LEARNED = { affinity: [], alsoLoved: [] };

const asMap = memoize((pairs) => new Map(pairs));

async function downloadTallies() {
  const { tallies } = await api.get('/crowd', undefined, { token: null });
  // A copy that cannot be stored costs only the order of ties at the next offline start.
  largeStorage.write(FILE, tallies).catch(() => {});
  return tallies;
}

/** `tallies` maps a wine's id to [raters, total stars]. It is empty until `settled`, and if it cannot be had. */
export function useTallies() {
  const fresh = useQuery({ queryKey: TALLIES_KEY, queryFn: downloadTallies, meta: PUBLIC });
  const stored = useQuery({
    queryKey: ['stored-crowd'],
    queryFn: async () => (await largeStorage.read(FILE)) ?? null,
    meta: PUBLIC,
    staleTime: 'static',
  });
  const pairs = fresh.data ?? stored.data;
  return { tallies: pairs ? asMap(pairs) : NO_TALLIES, settled: Boolean(pairs) || fresh.isFetched };
}

/** My own tie-break values and second row. */
export function useLearnedForMe() {
  const user = useUser();
  const { data, isFetched } = useStoredQuery(LEARNED_KEY, () => api.get('/crowd/mine'));
  const { affinity, alsoLoved } = (user && data) ?? NOTHING_LEARNED;
  return { affinity: asMap(affinity), alsoLoved, settled: !user || isFetched };
}

/** A query of a wine's `averageStars` and `ratingCount`. */
export const useWineFigures = (wineId) =>
  useQuery({
    queryKey: [...WINE_FIGURES_KEY, wineId],
    queryFn: async () => (await api.get(path`/wines/${wineId}`)).wine,
  });

export function refreshStaleCrowd() {
  for (const queryKey of [TALLIES_KEY, LEARNED_KEY])
    queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
}
