// What can be said about one palate: its blank form, what its ratings show, and the wines that fit it.
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { groupBy, memoize, sum } from '../collections.js';
import { bandsAmong, WINE_SCALE } from './bands.js';
import {
  fitPoints,
  isEmptyProfile,
  LIKED_STARS,
  POINTS_PER_SCORE,
  stylePoints,
  wantedLevel,
} from './score.js';

export const LEVELS = [1, 2, 3, 4, 5];
export const MIDDLE_LEVEL = 3;

const MAX_FAVORITES = 4;

export const byAttribute = (valueOf) =>
  Object.fromEntries(ATTRIBUTES.map((attribute, index) => [attribute, valueOf(attribute, index)]));

export const BLANK_PROFILE = { ...byAttribute(() => null), styles: [], byStyle: {}, avoidedVarietals: [] };

export const hasOwnSliders = (profile, style) => !isEmptyProfile(profile.byStyle?.[style]);

/** The profile that scores one style of wine. */
export const profileFor = (profile, style) => ({
  ...byAttribute((attribute) => wantedLevel(profile, style, attribute)),
  styles: [style],
});

/**
 * A palate as the plain profiles that tell it: the usual answers, for the preferred styles that follow them, and
 * each style with its own sliders. Preferred styles come first.
 */
export function facetsOf(profile) {
  const own = WINE_STYLES.filter((style) => hasOwnSliders(profile, style));
  const isPreferred = (style) => profile.styles.includes(style);
  const usual = WINE_STYLES.filter((style) => isPreferred(style) && !own.includes(style));
  const tellsUsual = usual.length > 0 || !own.some(isPreferred);
  return [
    ...(tellsUsual ? [{ ...byAttribute((attribute) => profile[attribute]), styles: usual }] : []),
    ...own.sort((a, b) => isPreferred(b) - isPreferred(a)).map((style) => profileFor(profile, style)),
  ];
}

/** Those of `wines` that one style's own sliders score or, when `style` is null, that the usual answers do. */
export const scoredBy = (profile, style, wines) =>
  wines.filter((wine) => (style ? wine.style === style : !hasOwnSliders(profile, wine.style)));

const standInFor = memoize(
  ({ wineId, wine }) => wine && { ...byAttribute(() => null), estimated: [], ...wine, id: wineId },
);

/** Ratings as { wine, stars }. A rating's own `wine` stands in for a private or archived one. */
export const ratedWinesOf = (catalog, ratings) =>
  ratings
    .map((rating) => ({
      wine: catalog.wineById.get(rating.wineId) ?? standInFor(rating),
      stars: rating.stars,
    }))
    .filter(({ wine }) => wine);

export const likedWines = (rated) =>
  rated.filter(({ stars }) => stars >= LIKED_STARS).map(({ wine }) => wine);

/** The mean level of each attribute among these wines; null where none of them has it. */
export const meanLevels = (wines) =>
  byAttribute((attribute) => {
    const levels = wines.map((wine) => wine[attribute]).filter((level) => level !== null);
    return levels.length ? sum(levels) / levels.length : null;
  });

export function typicalLevels(wines) {
  const means = meanLevels(wines);
  return byAttribute((attribute) => means[attribute] && Math.round(means[attribute]));
}

/** The commonest varietals among these wines, each as { varietal, levels }. */
export const favoritesOf = (wines) =>
  [...groupBy(wines, (wine) => wine.varietal)]
    .filter(([varietal]) => varietal)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_FAVORITES)
    .map(([varietal, its]) => ({ varietal, levels: typicalLevels(its) }));

// By the profile alone: a preview should move with the answers, and not with past ratings.
function fitsOf(profile, wines) {
  return wines.flatMap((wine) => {
    const fit = fitPoints(profile, wine);
    return fit === null || profile.avoidedVarietals?.includes(wine.varietal)
      ? []
      : { wine, points: fit + stylePoints(profile, wine) };
  });
}

const bestOf = (fits) => fits.reduce((best, fit) => (fit.points > best.points ? fit : best));

/** A function from points to their { score, band } among these fits. */
function matchesAmong(fits) {
  const bandOf = bandsAmong(
    fits.map(({ points }) => points / POINTS_PER_SCORE),
    WINE_SCALE,
  );
  return (points) => ({ score: points / POINTS_PER_SCORE, band: bandOf(points / POINTS_PER_SCORE) });
}

/** The wine that fits a profile best, as { wine, match }; null when none has a score. */
export function bestFit(profile, wines) {
  const fits = fitsOf(profile, wines);
  if (!fits.length) return null;
  const { wine, points } = bestOf(fits);
  return { wine, match: matchesAmong(fits)(points) };
}

/** Varietals by the mean fit of their wines, best first, each as { wine, match } with its best wine. */
export function bestVarietals(profile, wines) {
  const all = fitsOf(profile, wines);
  const matchOf = matchesAmong(all);
  const kinds = groupBy(all, ({ wine }) => `${wine.style} ${wine.varietal}`);
  return [...kinds.values()]
    .map((fits) => ({
      wine: bestOf(fits).wine,
      match: matchOf(sum(fits.map((fit) => fit.points)) / fits.length),
    }))
    .sort((a, b) => b.match.score - a.match.score);
}
