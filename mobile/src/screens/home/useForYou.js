import { useDeferredValue, useMemo } from 'react';
import { forUs, forYou } from '#core/recommend/forYou.js';
import { currentAlsoLoved } from '#core/recommend/rows.js';
import { useCatalogQuery } from '../../data/catalog';
import { useLearnedForMe, useTallies } from '../../data/crowd';
import { useMatches } from '../../data/matches';
import { useTasteProfile } from '../../data/palate';
import { useSavedRatings } from '../../data/ratings';
import { useUser } from '../../stores/session';

/** "For you", ranked on the device so that a rating counts at once, with the `error` and `refetch` that `Loaded` needs. */
export function useForYou() {
  const user = useUser();
  const catalogQuery = useCatalogQuery();
  const profileQuery = useTasteProfile();
  // In step with the matches.
  const hasRatings = useDeferredValue(useSavedRatings().isFetched);
  const matches = useMatches();
  const { tallies, settled: talliesSettled } = useTallies();
  const { affinity, alsoLoved, settled: learnedSettled } = useLearnedForMe();

  const catalog = catalogQuery.data;
  // The crowd's figures are optional, but are awaited once so that the cards do not reorder after they appear.
  const knowsMe = profileQuery.data !== undefined && (!user || hasRatings);
  const ready = Boolean(catalog) && knowsMe && talliesSettled && learnedSettled;

  const data = useMemo(() => {
    if (!ready) return undefined;
    const matcher = matches.mine;
    // The second row follows one person's ratings, so a group has none.
    const rows = matches.isGroup
      ? forUs(catalog, { matches, matcher, tallies })
      : {
          ...forYou(catalog, { matcher, tallies, affinity }),
          alsoLoved: currentAlsoLoved(catalog, alsoLoved, matcher),
        };
    return { ...rows, catalog, matches, tallies };
  }, [ready, catalog, matches, tallies, affinity, alsoLoved]);

  const { error, refetch } = catalog ? profileQuery : catalogQuery;
  return { data, error, refetch };
}
