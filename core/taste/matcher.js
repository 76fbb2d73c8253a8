// Scores one person's palate and ratings against a catalog, and bands each score among their others.
import { lazy, memoize, sum } from '../collections.js';
import { bandsAmong, betterBand, suits, WINE_SCALE, WINERY_SCALE, worseBand } from './bands.js';
import { historyOf, tasteOf } from './history.js';
import { wineReasons, wineryReason } from './reasons.js';
import {
  dislikePoints,
  fitOfLevels,
  isEmptyProfile,
  LIKED_STARS,
  POINTS_PER_SCORE,
  stylePoints,
  varietalPoints,
  wantedLevels,
} from './score.js';
import { tasteIndex } from './tasteIndex.js';

const hasScore = ({ score }) => score !== null;

/** `ratings` are { wineId, stars, wine? }, where `wine` stands in for one that the catalog lacks. */
export function createMatcher(catalog, { profile, ratings = [] }) {
  const personalized = !isEmptyProfile(profile);
  const history = historyOf(catalog, { profile, ratings });
  const { starsByWine, warningOf } = history;
  const { samples, sampleIndexes, indexByWine, indexesByWinery } = tasteIndex(catalog);
  const wantedFor = memoize((style) => wantedLevels(profile, style));

  /** The terms of a wine's score, in points; null when it has no score. */
  function termsOf(wine) {
    const taste = tasteOf(wine);
    const fit = personalized ? fitOfLevels(wantedFor(taste.style), taste.levels) : null;
    if (fit === null) return null;
    return {
      fit,
      style: stylePoints(profile, taste),
      varietal: varietalPoints(history.likedCountOf(wine)),
      dislike: dislikePoints(starsByWine.get(wine.id)),
    };
  }

  /** A wine's { points, score, warning, liked }. The first two are null when it has no score. */
  function scoreWine(wine) {
    const terms = termsOf(wine);
    const points = terms && terms.fit + terms.style + terms.varietal + terms.dislike;
    const liked = starsByWine.get(wine.id) >= LIKED_STARS;
    return { points, score: terms && points / POINTS_PER_SCORE, warning: warningOf(wine), liked };
  }

  const scoredCatalog = lazy(() => {
    const scoredSamples = samples.map(scoreWine);
    const scored = sampleIndexes.map((index) => scoredSamples[index]);
    for (const wine of ratings.flatMap(({ wineId }) => catalog.wineById.get(wineId) ?? []))
      scored[indexByWine.get(wine)] = scoreWine(wine);
    return scored;
  });
  const scoredWine = (wine) => scoredCatalog()[indexByWine.get(wine)] ?? scoreWine(wine);
  const scoredWinesOf = ({ id }) => indexesByWinery.get(id)?.map((index) => scoredCatalog()[index]) ?? [];

  // What cannot be praised counts as last, and so leaves its place to something that can.
  const listedScores = lazy(() =>
    scoredCatalog()
      .filter(hasScore)
      .map(({ score, warning }) => (warning ? 0 : score)),
  );
  const wineBands = lazy(() => bandsAmong(listedScores(), WINE_SCALE));

  function bandOf({ score, warning, liked }) {
    if (warning) return 'stretch';
    return liked ? betterBand(wineBands()(score), 'good') : wineBands()(score);
  }

  /** Any wine's { wine, points, score, warning, band }, without the cost of a reason; null when it has no score. */
  const bandedWine = memoize((wine) => {
    const scored = scoredWine(wine);
    const { points, score, warning } = scored;
    return hasScore(scored) ? { wine, points, score, warning, band: bandOf(scored) } : null;
  });

  /** Everything true that can be said for a wine's match, the most telling first. */
  const reasonsFor = (wine) =>
    wineReasons(bandedWine(wine), {
      history,
      wanted: wantedFor(wine.style),
      preferredStyle: stylePoints(profile, wine) > 0,
    });

  const wineMatch = memoize((wine) => {
    if (!bandedWine(wine)) return null;
    const { score, band, warning } = bandedWine(wine);
    return { score, band, warning, reason: reasonsFor(wine)[0] };
  });

  /** How many of the catalog's scored wines rank above this one. */
  function placeOf(wine) {
    const [{ score }, scores] = [scoredWine(wine), listedScores()];
    return { above: scores.filter((other) => other > score).length, total: scores.length };
  }

  function wineryScore(winery) {
    const scored = scoredWinesOf(winery).filter(hasScore);
    return scored.length
      ? sum(scored.map(({ points }) => points)) / (scored.length * POINTS_PER_SCORE)
      : null;
  }

  /** Whether most of a winery's wines are not for this person, or draw a caution. */
  function isUnwelcome(winery) {
    const wines = scoredWinesOf(winery);
    return wines.filter(({ warning }) => warning).length > wines.length / 2;
  }

  const scoredWinery = memoize((winery) => {
    const score = wineryScore(winery);
    if (score === null) return null;
    const wines = scoredWinesOf(winery);
    const suited = wines.filter((scored) => hasScore(scored) && suits({ band: bandOf(scored) })).length;
    return { score, suited, total: wines.length, praisable: suited > 0 && !isUnwelcome(winery) };
  });

  const wineryBands = lazy(() => {
    const scored = catalog.wineries.map(scoredWinery).filter(Boolean);
    return bandsAmong(
      scored.map(({ score, praisable }) => (praisable ? score : 0)),
      WINERY_SCALE,
    );
  });

  function wineryMatch(winery) {
    const scored = scoredWinery(winery);
    if (!scored) return null;
    const { score, suited, praisable } = scored;
    const best = (praisable && 'top') || (suited ? 'fair' : 'stretch');
    return { score, band: worseBand(wineryBands()(score), best), reason: wineryReason(scored) };
  }

  return {
    personalized,
    profile,
    starsByWine,
    likedCountOf: history.likedCountOf,
    warningOf,
    isUnwelcome,
    termsOf,
    wineScore: (wine) => scoredWine(wine).score,
    wineryScore,
    bandedWine,
    placeOf,
    reasonsFor,
    wineMatch,
    wineryMatch,
  };
}
