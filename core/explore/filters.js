// Which wineries pass the explorer's filters. A filter that is not set is undefined or an empty list.
import { memoize } from '../collections.js';
import { BANDS } from '../taste/bands.js';
import { fold } from '../text.js';
import { isWithin } from '../valley/distance.js';
import { firstOpening, fittingOfferings } from './openings.js';

// Each word follows a space, so that a prefix is found with one `includes`.
const wordsOf = memoize(({ name, town, appellation }) => ` ${fold([name, town, appellation].join(' '))}`);

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

// Each takes the filter's value, the facts and the other filters, and gives a test of one winery.
const TESTS = {
  priceTier: (tiers) => (winery) => tiers.includes(winery.priceTier),
  tastingType: (types) => (winery) => types.some((type) => winery.tastingTypes.includes(type)),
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
  q(text) {
    const prefixes = fold(text)
      .split(' ')
      .map((word) => ` ${word}`);
    return (winery) => prefixes.every((prefix) => wordsOf(winery).includes(prefix));
  },
  partySize:
    (_, { catalog }, filters) =>
    (winery) =>
      fittingOfferings(catalog.offeringsOf(winery.id), filters).length > 0,
  maxKm:
    (max, { origin }) =>
    (winery) =>
      isWithin(max, origin, winery),
};

export const needsAvailability = ({ sameDay, date }) => Boolean(sameDay || date);

/**
 * The wineries that pass, in the order given. `facts` holds what the filters in use need: `catalog`, `origin`,
 * `savedIds`, `bandFor(winery)`, and the chosen day's `openings` by winery.
 */
export function filterWineries(wineries, filters, facts) {
  const onADay = needsAvailability(filters);
  // On a chosen day, type and party size are tested on each opening, so that one offering must meet both.
  const ofWinery = onADay ? { ...filters, tastingType: undefined, partySize: undefined } : filters;
  const tests = Object.keys(TESTS)
    .filter((name) => isSet(ofWinery[name]))
    .map((name) => TESTS[name](filters[name], facts, filters));
  if (onADay) tests.push((winery) => firstOpening(facts.openings.get(winery.id), filters));
  return tests.reduce((passing, test) => passing.filter(test), wineries);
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
const ANY_OF = ['priceTier', 'tastingType', 'appellation'];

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
