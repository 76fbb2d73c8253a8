// Scores one person's palate and ratings against a catalog.
import { WINE_STYLES } from '../catalog/vocabulary.js';
import { memoize, sum } from '../collections.js';
import { fold } from '../text.js';
import { bandOf, suits } from './bands.js';
import { wineReason, wineryReason } from './reasons.js';
import {
  dislikePoints,
  fitOfLevels,
  isEmptyProfile,
  levelsOf,
  LIKED_STARS,
  POINTS_PER_SCORE,
  stylePoints,
  varietalPoints,
  wantedLevels,
} from './score.js';

/** What the formula reads of a wine. Folding a name costs more than scoring it, so it is done once. */
export const tasteOf = memoize((wine) => ({
  style: wine.style,
  levels: levelsOf(wine),
  varietal: fold(wine.varietal),
}));

export function createMatcher(catalog, { profile, ratings = [] }) {
  const personalized = !isEmptyProfile(profile);
  const wantedByStyle = new Map(
    personalized ? WINE_STYLES.map((style) => [style, wantedLevels(profile, style)]) : [],
  );
  const starsByWine = new Map(ratings.map(({ wineId, stars }) => [wineId, stars]));
  const likedByVarietal = new Map();
  const likedOf = (varietal) => likedByVarietal.get(varietal) ?? 0;
  for (const [wineId, stars] of starsByWine) {
    const wine = catalog.wineById.get(wineId);
    if (!wine || stars < LIKED_STARS) continue;
    const { varietal } = tasteOf(wine);
    likedByVarietal.set(varietal, likedOf(varietal) + 1);
  }

  /** The terms of a wine's score, in points; null when it has no score. */
  function termsOf(wine) {
    const taste = tasteOf(wine);
    const fit = personalized ? fitOfLevels(wantedByStyle.get(taste.style), taste.levels) : null;
    if (fit === null) return null;
    return {
      fit,
      style: stylePoints(profile, taste),
      varietal: varietalPoints(likedOf(taste.varietal)),
      dislike: dislikePoints(starsByWine.get(wine.id)),
    };
  }

  function pointsOf(wine) {
    const terms = termsOf(wine);
    return terms && terms.fit + terms.style + terms.varietal + terms.dislike;
  }

  function wineScore(wine) {
    const points = pointsOf(wine);
    return points === null ? null : points / POINTS_PER_SCORE;
  }

  const meanScore = (points) => (points.length ? sum(points) / (points.length * POINTS_PER_SCORE) : null);
  const scoredPoints = (wines) => wines.map(pointsOf).filter((points) => points !== null);

  function wineMatch(wine) {
    const score = wineScore(wine);
    if (score === null) return null;
    const taste = tasteOf(wine);
    const reason = wineReason({
      wine,
      score,
      wanted: wantedByStyle.get(taste.style),
      levels: taste.levels,
      preferredStyle: stylePoints(profile, taste) > 0,
      likedOfVarietal: likedOf(taste.varietal),
      stars: starsByWine.get(wine.id),
    });
    return { score, band: bandOf(score), reason };
  }

  function wineryMatch(winery) {
    const wines = catalog.winesOf(winery.id);
    const points = scoredPoints(wines);
    const score = meanScore(points);
    if (score === null) return null;
    const suited = points.filter((each) => suits(each / POINTS_PER_SCORE)).length;
    return { score, band: bandOf(score), reason: wineryReason({ suited, total: wines.length }) };
  }

  return {
    personalized,
    profile,
    starsByWine,
    likedByVarietal,
    termsOf,
    wineScore,
    wineryScore: (winery) => meanScore(scoredPoints(catalog.winesOf(winery.id))),
    wineMatch,
    wineryMatch,
  };
}
