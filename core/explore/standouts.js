// Which wineries the map takes out of their clusters and names.
import { memoize } from '../collections.js';
import { averageStars, pool, smoothingAmong } from '../recommend/figures.js';
import { standingOf } from '../taste/bands.js';
import { nearestFirst, sortWineries } from './order.js';

export const BEST_COUNT = 10;

const KIND_OF_BUSINESS =
  /(\s+(&|and|family|estates?|vineyards?|winery|cellars?|wines?|company|co\.?|inc\.?|llc),?)+$/i;
const MIN_NAME_LENGTH = 2;

/** "Larkspur Bench" for "Larkspur Bench Cellars". */
export const shortName = memoize((name) => {
  const short = name.replace(KIND_OF_BUSINESS, '').replace(/,$/, '');
  return short.length < MIN_NAME_LENGTH || /^the$/i.test(short) ? name : short;
});

const highestFirst = (wineries, valueOf) =>
  wineries
    .map((winery) => ({ winery, value: valueOf(winery) }))
    .filter(({ value }) => value)
    .sort((a, b) => b.value - a.value)
    .map(({ winery }) => winery);

/**
 * The wineries worth pointing out, best first, as { basis, wineries }. The basis is 'match', which leaves out a
 * stretch; with no palate it is 'rating', and in a catalog that nobody has rated, 'wines', for the longest lists.
 * Ties go to the nearer one, as in the list.
 */
export function rankWineries(catalog, { personalized, matchFor, tallies, origin }) {
  if (personalized) {
    const worthy = catalog.wineries.filter((winery) => (matchFor(winery)?.band ?? 'stretch') !== 'stretch');
    const scoreFor = (winery) => standingOf(matchFor(winery));
    return { basis: 'match', wineries: sortWineries(worthy, 'match', { scoreFor, origin }) };
  }
  const nearest = nearestFirst(catalog.wineries, origin);
  const smoothed = smoothingAmong(tallies);
  const rated = highestFirst(nearest, ({ id }) => {
    const tally = pool(catalog.winesOf(id).map((wine) => tallies.get(wine.id)));
    return averageStars(tally) && smoothed(tally);
  });
  if (rated.length) return { basis: 'rating', wineries: rated };
  return { basis: 'wines', wineries: highestFirst(nearest, ({ id }) => catalog.winesOf(id).length) };
}

/** The first `count` of some places that pass a test. */
export function firstPassing(places, count, passes) {
  const found = [];
  for (let at = 0; at < places.length && found.length < count; at += 1)
    if (passes(places[at])) found.push(places[at]);
  return found;
}
