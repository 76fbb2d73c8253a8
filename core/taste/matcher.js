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

export { tasteOf };

const indexesIn = memoize(({ wines }) => new Map(wines.map((wine, index) => [wine, index])));

/** `ratings` are { wineId, stars, wine? }, where `wine` stands in for one that the catalog lacks. */
export function createMatcher(catalog, { profile, ratings = [] }) {
  const personalized = !isEmptyProfile(profile);
  const history = historyOf(catalog, { profile, ratings });
  const { starsByWine, warningOf } = history;
  const indexes = indexesIn(catalog);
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

  function scoreWine(wine) {
    const terms = termsOf(wine);
    if (!terms) return null;
    const points = terms.fit + terms.style + terms.varietal + terms.dislike;
    return { wine, points, score: points / POINTS_PER_SCORE, warning: warningOf(wine) };
  }

  const scoredCatalog = lazy(() => catalog.wines.map(scoreWine));
  const scoredWine = (wine) => scoredCatalog()[indexes.get(wine)] ?? scoreWine(wine);

  // What cannot be praised counts as last, and so leaves its place to something that can.
  const listedScores = lazy(() =>
    scoredCatalog()
      .filter(Boolean)
      .map(({ score, warning }) => (warning ? 0 : score)),
  );
  const wineBands = lazy(() => bandsAmong(listedScores(), WINE_SCALE));

  /** Any wine's { wine, points, score, warning, band }, without the cost of a reason; null when it has no score. */
  const bandedWine = memoize((wine) => {
    if (!scoredWine(wine)) return null;
    const { points, score, warning } = scoredWine(wine);
    const lowest = starsByWine.get(wine.id) >= LIKED_STARS ? 'good' : 'stretch';
    const band = warning ? 'stretch' : betterBand(wineBands()(score), lowest);
    return { wine, points, score, warning, band };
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

  function wineryScore({ id }) {
    const scored = catalog.winesOf(id).map(scoredWine).filter(Boolean);
    return scored.length
      ? sum(scored.map(({ points }) => points)) / (scored.length * POINTS_PER_SCORE)
      : null;
  }

  /** Whether most of a winery's wines are not for this person, or draw a caution. */
  function isUnwelcome({ id }) {
    const wines = catalog.winesOf(id);
    return wines.filter(warningOf).length > wines.length / 2;
  }

  const scoredWinery = memoize((winery) => {
    const score = wineryScore(winery);
    if (score === null) return null;
    const wines = catalog.winesOf(winery.id);
    const suited = wines.map(bandedWine).filter(suits).length;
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
    wineScore: (wine) => scoredWine(wine)?.score ?? null,
    wineryScore,
    bandedWine,
    placeOf,
    reasonsFor,
    wineMatch,
    wineryMatch,
  };
}
