import { useDeferredValue, useMemo } from 'react';
import { partyOf } from '#core/trip/planning.js';
import { useParty } from '../../data/companions';
import { useMatches } from '../../data/matches';
import { useSavedWineryIds } from '../../data/savedWineries';
import { useItinerary } from '../../data/trip';
import { serverNow } from '../../lib/clock';
import { useOrigin } from '../../stores/origin';

/** The party to assume until one is chosen: the trip's, and never fewer than the palates being matched. */
function useUsualParty() {
  const companions = useParty();
  return Math.max(partyOf(useItinerary().data ?? [], serverNow()), companions.length + 1);
}

/** What filtering, sorting and picking offers need to know, apart from a day's openings. */
export function useFilterFacts(catalog) {
  const matches = useMatches();
  const { position } = useOrigin();
  const savedIds = useSavedWineryIds();
  const usualParty = useUsualParty();
  return useMemo(
    () => ({
      catalog,
      matches,
      origin: position,
      savedIds,
      usualParty,
      scoreFor: (winery) => matches.forWinery(winery)?.score ?? null,
      bandFor: (winery) => matches.forWinery(winery)?.band ?? null,
    }),
    [catalog, position, savedIds, usualParty, matches],
  );
}

/** The same for something that is often out of sight. It follows a change after whatever is in sight has. */
export function useDeferredFilterFacts(catalog) {
  const facts = useFilterFacts(catalog);
  const deferred = useDeferredValue(facts);
  return deferred.catalog === catalog ? deferred : facts;
}
