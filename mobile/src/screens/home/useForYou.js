import { useMemo } from 'react';
import { unpackAffinity } from '#core/recommend/affinity.js';
import { forYou } from '#core/recommend/forYou.js';
import { standingAlsoLoved } from '#core/recommend/rows.js';
import { useCatalogQuery } from '../../stores/catalog';
import { useLearnedForMe, useTallies } from '../../stores/crowd';
import { useMatches } from '../../stores/matches';
import { useTasteProfile } from '../../stores/palate';
import { useSavedRatings } from '../../stores/ratings';
import { useUser } from '../../stores/session';

/** "For you", ranked on the device so that a rating counts at once. Shaped like a query, for `Loaded`. */
export function useForYou() {
  const user = useUser();
  const catalogQuery = useCatalogQuery();
  const profileQuery = useTasteProfile();
  const savedRatings = useSavedRatings();
  const matches = useMatches();
  const { tallies, settled: talliesSettled } = useTallies();
  const { learned, settled: learnedSettled } = useLearnedForMe();

  const catalog = catalogQuery.data;
  // The crowd's part may fail, but is waited for once, so that the cards do not reshuffle under a thumb.
  const knowsMe = !user || (profileQuery.data !== undefined && savedRatings.isFetched);
  const ready = Boolean(catalog) && knowsMe && talliesSettled && learnedSettled;

  const data = useMemo(() => {
    if (!ready) return undefined;
    const matcher = matches.mine;
    const group = matches.isGroup ? matches : undefined;
    return {
      ...forYou(catalog, { matcher, group, tallies, affinity: unpackAffinity(catalog, learned.affinity) }),
      // The second row follows one person's ratings, so a group has none.
      alsoLoved: group ? [] : standingAlsoLoved(catalog, learned.alsoLoved, matcher.starsByWine),
      matches,
      tallies,
    };
  }, [ready, catalog, matches, tallies, learned]);

  const { error, refetch } = catalog ? profileQuery : catalogQuery;
  return { data, error, refetch };
}
