// Scores one person's palate and ratings against a catalog.
import { sum } from '../collections.js';
import { fold } from '../text.js';
import {
  dislikePoints,
  fitPoints,
  isEmptyProfile,
  LIKED_STARS,
  POINTS_PER_SCORE,
  stylePoints,
  varietalPoints,
} from './score.js';

export function createMatcher(catalog, { profile, ratings = [] }) {
  const personalized = !isEmptyProfile(profile);
  const starsByWine = new Map(ratings.map(({ wineId, stars }) => [wineId, stars]));
  const likedByVarietal = new Map();
  for (const [wineId, stars] of starsByWine) {
    const wine = catalog.wineById.get(wineId);
    if (!wine || stars < LIKED_STARS) continue;
    likedByVarietal.set(fold(wine.varietal), (likedByVarietal.get(fold(wine.varietal)) ?? 0) + 1);
  }

  /** The terms of a wine's score, in points; null when it has no score. */
  function termsOf(wine) {
    const fit = personalized ? fitPoints(profile, wine) : null;
    if (fit === null) return null;
    return {
      fit,
      style: stylePoints(profile, wine),
      varietal: varietalPoints(likedByVarietal.get(fold(wine.varietal)) ?? 0),
      dislike: dislikePoints(starsByWine.get(wine.id)),
    };
  }

  function meanScore(wines) {
    const points = wines
      .map(termsOf)
      .filter(Boolean)
      .map((terms) => sum(Object.values(terms)));
    return points.length ? sum(points) / (points.length * POINTS_PER_SCORE) : null;
  }

  return {
    personalized,
    termsOf,
    wineScore: (wine) => meanScore([wine]),
    wineryScore: (winery) => meanScore(catalog.winesOf(winery.id)),
  };
}
