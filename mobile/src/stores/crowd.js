// What the server has learned from everyone's ratings, kept on the device so that ranking works with no signal.
import { useQuery } from '@tanstack/react-query';
import { oncePer } from '#core/collections.js';
import { NO_TALLIES } from '#core/recommend/figures.js';
import { api } from '../api';
import { largeStorage } from '../lib/largeStorage';
import { KEPT } from './queries';
import { useUser } from './session';

const FILE = 'crowd';
const NOTHING_LEARNED = { affinity: [], alsoLoved: [] };

const asMap = oncePer((pairs) => new Map(pairs));

async function downloadTallies() {
  const { tallies } = await api.get('/crowd', undefined, { token: null });
  // A copy that cannot be kept costs only the order of ties at the next offline start.
  largeStorage.write(FILE, tallies).catch(() => {});
  return tallies;
}

/** `tallies` maps a wine's id to [raters, total stars]. It is empty until `settled`, and if it cannot be had. */
export function useTallies() {
  const fresh = useQuery({ queryKey: ['crowd'], queryFn: downloadTallies });
  const kept = useQuery({
    queryKey: ['kept-crowd'],
    queryFn: async () => (await largeStorage.read(FILE)) ?? null,
    staleTime: Infinity,
  });
  const pairs = fresh.data ?? kept.data;
  return { tallies: pairs ? asMap(pairs) : NO_TALLIES, settled: Boolean(pairs) || fresh.isFetched };
}

/** My own tie-break values and second row. */
export function useLearnedForMe() {
  const user = useUser();
  const { data, isFetched } = useQuery({
    queryKey: ['recommendations'],
    queryFn: () => api.get('/crowd/mine'),
    enabled: Boolean(user),
    meta: KEPT,
  });
  return { learned: (user && data) ?? NOTHING_LEARNED, settled: !user || isFetched };
}
