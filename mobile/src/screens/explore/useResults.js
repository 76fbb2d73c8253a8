// The one result set behind the list and the map.
import { useMemo } from 'react';
import { bestFilterToDrop, filterWineries, needsAvailability } from '#core/explore/filters.js';
import { sortWineries } from '#core/explore/order.js';
import { useMatches } from '../../data/matches';
import { useOrigin } from '../../stores/origin';
import { useSavedWineryIds } from '../../data/savedWineries';
import { useStops } from '../../data/trip';
import { useDayOpenings } from '../../data/availability';

export function useResults(catalog, link) {
  const matches = useMatches();
  const origin = useOrigin();
  const savedIds = useSavedWineryIds();
  const stops = useStops();
  const { personalized } = matches;

  // A shared link can ask for matches of someone who has no palate yet.
  const sort = personalized
    ? (link.sort ?? 'match')
    : link.sort && link.sort !== 'match'
      ? link.sort
      : 'distance';
  const filters = useMemo(
    () => (personalized ? link.filters : { ...link.filters, band: undefined }),
    [personalized, link.filters],
  );

  const day = useDayOpenings(catalog, filters);
  const openings = needsAvailability(filters) ? day.data : undefined;
  const waiting = needsAvailability(filters) && !openings;

  const taste = useMemo(
    () => ({
      scoreFor: (winery) => matches.forWinery(winery)?.score ?? null,
      bandFor: (winery) => matches.forWinery(winery)?.band ?? null,
    }),
    [matches],
  );
  const sorted = useMemo(
    () => sortWineries(catalog.wineries, sort, { ...taste, origin: origin.position }),
    [catalog, sort, taste, origin.position],
  );

  const failed = waiting && Boolean(day.error);
  const { results, toDrop } = useMemo(() => {
    if (failed) return { results: [] };
    const facts = { ...taste, catalog, origin: origin.position, savedIds, openings };
    // Until the day's availability arrives the other filters apply, so the map does not blink empty.
    const known = waiting ? { ...filters, sameDay: undefined, date: undefined } : filters;
    const passing = filterWineries(sorted, known, facts);
    return {
      results: passing,
      toDrop: passing.length || waiting ? null : bestFilterToDrop(sorted, known, facts),
    };
  }, [failed, taste, catalog, origin.position, savedIds, openings, waiting, filters, sorted]);

  return {
    catalog,
    matches,
    origin,
    savedIds,
    stops,
    filters,
    sort,
    results,
    toDrop,
    openings,
    bandFor: taste.bandFor,
    checking: waiting && !failed,
    failed,
    retry: () => day.refetch(),
  };
}
