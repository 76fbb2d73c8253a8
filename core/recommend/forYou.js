// "For you": the one ranking that both the server and the app run.
import { NO_AFFINITY } from './affinity.js';
import { bestFirst, firstOf, LEFT_OUT } from './bestFirst.js';
import { NO_TALLIES } from './figures.js';
import { keyByMatches, keyByPalate, keyByRating } from './keys.js';
import { layoutOf } from './layout.js';
import { varied } from './variety.js';

export const ROW_LENGTH = 10;
const PER_PRODUCER = 2;

/**
 * The wines not yet rated, and the wineries, that best suit a `matcher`'s person, or else the `group` whose
 * { forWine, forWinery } is given. Ties go to the higher `affinity`, then to the crowd's `tallies`, then by id.
 */
export function forYou(catalog, { matcher, group, tallies = NO_TALLIES, affinity = NO_AFFINITY }) {
  const { wines, wineries, placeOf, wineKeys, wineryKeys } = layoutOf(catalog);
  if (group) keyByMatches(catalog, tallies, group);
  else if (matcher.personalized) keyByPalate(catalog, tallies, matcher, affinity);
  else keyByRating(catalog, tallies, matcher.profile?.styles ?? []);

  for (const wineId of matcher.starsByWine.keys())
    if (placeOf.has(wineId)) wineKeys[placeOf.get(wineId)] = LEFT_OUT;

  const wineAt = (place) => wines[place];
  const winePlaces = varied(bestFirst(wineKeys), wineAt, { count: ROW_LENGTH, perProducer: PER_PRODUCER });
  return {
    wines: winePlaces.map(wineAt),
    wineries: firstOf(bestFirst(wineryKeys), ROW_LENGTH).map((place) => wineries[place]),
  };
}
