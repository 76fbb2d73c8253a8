// Home's other rows, which the app draws from its own copy of the catalog.
import { LIKED_STARS } from '../taste/score.js';
import { ROW_LENGTH } from './forYou.js';
import { enjoyed } from './learn.js';

/** The server's second row, without entries that a later rating or answer has made untrue. */
export function currentAlsoLoved(catalog, entries, { starsByWine, warningOf }) {
  return entries
    .filter(({ id, becauseOf }) => !starsByWine.has(id) && enjoyed(starsByWine.get(becauseOf)))
    .map(({ id, becauseOf }) => ({
      wine: catalog.wineById.get(id),
      becauseOf: catalog.wineById.get(becauseOf),
      liked: starsByWine.get(becauseOf) >= LIKED_STARS,
    }))
    .filter(({ wine, becauseOf }) => wine && becauseOf && !warningOf(wine))
    .slice(0, ROW_LENGTH);
}

/** Liked wines as { wine, stars }: most stars first, and otherwise in the order of `ratings`. */
export const favorites = (catalog, ratings) =>
  ratings
    .filter(({ wineId, stars }) => stars >= LIKED_STARS && catalog.wineById.has(wineId))
    .sort((a, b) => b.stars - a.stars)
    .slice(0, ROW_LENGTH)
    .map(({ wineId, stars }) => ({ wine: catalog.wineById.get(wineId), stars }));

/** Exclusive offerings as { offering, provider, score }, the best matches first. */
export const exclusives = (catalog, tastingScore) =>
  catalog.offerings
    .filter((offering) => offering.exclusive)
    .map((offering) => {
      const provider = catalog.providerById.get(offering.providerId);
      return { offering, provider, score: tastingScore(offering) ?? 0 };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, ROW_LENGTH);
