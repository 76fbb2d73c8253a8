// "For you": the one ranking that both the server and the app run.
import { NO_AFFINITY } from './affinity.js';
import { firstOf } from './bestFirst.js';
import { NO_TALLIES } from './figures.js';
import { layoutOf } from './layout.js';
import { meritsByPalate, meritsByStyle, meritsOfGroup } from './merits.js';
import { wineriesInOrder, winesInOrder } from './order.js';
import { varied } from './variety.js';

export const ROW_LENGTH = 10;
const PER_PRODUCER = 2;

function meritsFor(catalog, matcher, group) {
  if (group) return meritsOfGroup(catalog, matcher, group);
  return matcher.personalized ? meritsByPalate(catalog, matcher) : meritsByStyle(catalog, matcher);
}

/**
 * The wines not yet rated, and the wineries, that best suit a `matcher`'s person, or else the `group` whose
 * { forWine, forWinery } is given. Ties go to the higher `affinity`, then to the crowd's `tallies`, then by id.
 */
export function forYou(catalog, { matcher, group, tallies = NO_TALLIES, affinity = NO_AFFINITY }) {
  const { wines, wineries } = layoutOf(catalog);
  const { ofKinds, ofWineries } = meritsFor(catalog, matcher, group);
  const leanings = matcher.personalized && !group ? affinity : NO_AFFINITY;

  const wineAt = (place) => wines[place];
  const unrated = winesInOrder(catalog, tallies, ofKinds, leanings, matcher.starsByWine);
  return {
    wines: varied(unrated, wineAt, { count: ROW_LENGTH, perProducer: PER_PRODUCER }).map(wineAt),
    wineries: firstOf(wineriesInOrder(catalog, tallies, ofWineries), ROW_LENGTH).map((at) => wineries[at]),
  };
}
