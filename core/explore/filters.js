// Which wineries pass the explorer's filters. A filter that is not set is undefined or an empty list.
import { dateOfSlot } from '../booking/schedule.js';
import { memoize } from '../collections.js';
import { createFinder } from '../search/finder.js';
import { BANDS } from '../taste/bands.js';
import { isWithin } from '../valley/distance.js';
import { ANY_DAY, isSet, wineryTastingTest } from './tastingFilters.js';

const finderOf = memoize((catalog) =>
  createFinder(catalog.wineries, ({ id, name, town, appellation }) => [
    name,
    town,
    appellation,
    ...catalog.winesOf(id).flatMap(({ varietal, style }) => [varietal, style]),
  ]),
);

// Each takes the filter's value and the facts, and gives a test of one winery.
const TESTS = {
  priceTier: (tiers) => (winery) => tiers.includes(winery.priceTier),
  amenity: (amenities) => (winery) => amenities.every((amenity) => winery.amenities.includes(amenity)),
  appellation: (names) => (winery) => names.includes(winery.appellation),
  saved(_, { savedIds }) {
    const saved = new Set(savedIds);
    return (winery) => saved.has(winery.id);
  },
  band(min, { bandFor }) {
    const bands = BANDS.slice(0, BANDS.indexOf(min) + 1);
    return (winery) => bands.includes(bandFor(winery));
  },
  q(text, { catalog }) {
    const found = new Set(finderOf(catalog)(text));
    return (winery) => found.has(winery);
  },
  maxKm:
    (max, { origin }) =>
    (winery) =>
      isWithin(max, origin, winery),
};

/**
 * The wineries that pass, in the order given. `facts` holds what the filters in use need: `origin`, `savedIds`,
 * `bandFor(winery)`, and those of `tastingTest`.
 */
export function filterWineries(wineries, filters, facts) {
  const tests = Object.keys(TESTS)
    .filter((name) => isSet(filters[name]))
    .map((name) => TESTS[name](filters[name], facts));
  return [...tests, wineryTastingTest(filters, facts)]
    .filter(Boolean)
    .reduce((passing, test) => passing.filter(test), wineries);
}

/** Each thing that can be dropped by itself, as { name, value }: a list gives one for each of its values. */
export const activeFilters = (filters) =>
  Object.entries(filters)
    .filter(([, value]) => isSet(value))
    .flatMap(([name, values]) => [values].flat().map((value) => ({ name, value })));

export const withoutFilter = (filters, { name, value }) => ({
  ...filters,
  [name]: Array.isArray(filters[name]) ? filters[name].filter((other) => other !== value) : undefined,
});

// One more choice in these lists widens the search, so only dropping the whole list can bring a winery back.
const ANY_OF = ['priceTier', 'tastingType', 'appellation', 'varietal', 'style', 'timeOfDay'];

/** The filter whose removal brings back most wineries, as { dropped, filters, count }, or null if none would. */
export function bestFilterToDrop(wineries, filters, facts) {
  const active = activeFilters(filters);
  const options = active.map((filter) => {
    const dropped = ANY_OF.includes(filter.name)
      ? active.filter(({ name }) => name === filter.name)
      : [filter];
    const rest = dropped.reduce(withoutFilter, filters);
    return { dropped, filters: rest, count: filterWineries(wineries, rest, facts).length };
  });
  return options.reduce((best, option) => (option.count > (best?.count ?? 0) ? option : best), null);
}

const openingsOn = (date, openings) =>
  new Map([...openings].map(([id, all]) => [id, all.filter((opening) => dateOfSlot(opening) === date)]));

/**
 * As many of the filters as one winery passes, the day and the party before the rest. `facts` also has `today`, and
 * its `openings` may span several days; without any, the day is taken on trust.
 */
export function filtersThatShow(winery, filters, facts) {
  const { sameDay, date, partySize, ...rest } = filters;
  const openings = facts.openings && openingsOn(sameDay ? facts.today : date, facts.openings);
  const shows = (some) =>
    filterWineries([winery], openings ? some : { ...some, ...ANY_DAY }, { ...facts, openings }).length > 0;
  const day = facts.catalog.offeringsOf(winery.id).length ? { sameDay, date } : {};
  return [{ partySize }, day, ...Object.entries(rest).map(([name, value]) => ({ [name]: value }))].reduce(
    (kept, next) => (shows({ ...kept, ...next }) ? { ...kept, ...next } : kept),
    {},
  );
}
