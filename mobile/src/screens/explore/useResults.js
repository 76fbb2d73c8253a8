// The one result set behind the list and the map.
import { useMemo } from 'react';
import { bestFilterToDrop } from '#core/explore/filters.js';
import { sortWineries } from '#core/explore/order.js';
import { searchWineries } from '#core/explore/results.js';
import { ANY_DAY, needsAvailability } from '#core/explore/tastingFilters.js';
import { useDayOpenings } from '../../data/availability';
import { useStops } from '../../data/trip';
import { useOrigin } from '../../stores/origin';

export function useResults(known, link) {
  const { catalog, matches } = known;
  const origin = useOrigin();
  const stops = useStops();
  const { personalized } = matches;
  const { today, tasting, time } = link;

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

  const date = filters.sameDay ? today : filters.date;
  const dayHasPassed = date < today;
  const { openings, failed, retrying, retry } = useDayOpenings(dayHasPassed ? ANY_DAY : filters);
  const waiting = needsAvailability(filters) && !openings;
  const facts = useMemo(() => ({ ...known, openings }), [known, openings]);
  // Until the day's availability arrives the other filters apply, so the map does not blink empty.
  const applied = useMemo(() => (waiting ? { ...filters, ...ANY_DAY } : filters), [waiting, filters]);

  const sorted = useMemo(() => sortWineries(catalog.wineries, sort, known), [catalog, sort, known]);
  const blocked = failed || dayHasPassed;
  const found = useMemo(
    () =>
      searchWineries(
        blocked ? [] : sorted,
        { filters: applied, sort, chosen: { date, tasting, time } },
        facts,
      ),
    [blocked, sorted, applied, sort, date, tasting, time, facts],
  );
  const isEmpty = !found.results.length && !waiting;
  const toDrop = useMemo(
    () => (isEmpty ? bestFilterToDrop(sorted, applied, facts) : null),
    [isEmpty, sorted, applied, facts],
  );

  return {
    ...found,
    catalog,
    matches,
    origin,
    savedIds: known.savedIds,
    stops,
    filters,
    sort,
    toDrop,
    date,
    partySize: filters.partySize ?? known.usualParty,
    checking: waiting && !blocked,
    dayHasPassed,
    failed,
    retrying,
    retry,
  };
}
