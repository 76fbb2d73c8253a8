// The orders that results come in. Wineries are sorted before they are filtered, so a filter costs no sort.
import { memoize } from '../collections.js';
import { compareText, fold } from '../text.js';
import { distanceKm } from '../valley/distance.js';

export const SORTS = ['match', 'distance', 'price', 'name'];

const LAST = Number.MAX_SAFE_INTEGER;

const RANKS = {
  match: (winery, { scoreFor }) => -(scoreFor(winery) ?? -LAST),
  distance: () => 0,
  price: (winery) => winery.priceTier ?? LAST,
};

const nameOf = memoize((winery) => fold(winery.name));

/** Ties go to the nearer winery, and an unknown score or price comes last. */
export function sortWineries(wineries, sort, facts) {
  if (sort === 'name') return [...wineries].sort((a, b) => compareText(nameOf(a), nameOf(b)));
  return wineries
    .map((winery) => ({ winery, rank: RANKS[sort](winery, facts), km: distanceKm(facts.origin, winery) }))
    .sort((a, b) => a.rank - b.rank || a.km - b.km)
    .map(({ winery }) => winery);
}

export const nearestFirst = (wineries, origin) => sortWineries(wineries, 'distance', { origin });

/** By the price of each winery's tasting. Those with none keep their order, last. */
export const sortByPrice = (wineries, priceFor) =>
  wineries
    .map((winery) => ({ winery, price: priceFor(winery) ?? LAST }))
    .sort((a, b) => a.price - b.price)
    .map(({ winery }) => winery);
