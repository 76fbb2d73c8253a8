// What a person's ratings and avoided grapes say about a wine, whatever its score.
import { groupBy, memoize } from '../collections.js';
import { fold } from '../text.js';
import { ratedWinesOf } from './palate.js';
import { DISLIKED_STARS, levelsOf, LIKED_STARS } from './score.js';
import { findVarietal } from './varietals.js';

const NEUTRAL_STARS = 3;
const MIN_DISLIKED_ALIKE = 3;
const MIN_DISLIKED_SHARE = 3 / 4;

const grapeOf = memoize((varietal) => fold(findVarietal(varietal)?.name ?? varietal));

/** What the formula reads of a wine. Folding a name costs more than scoring it, so it is done once. */
export const tasteOf = memoize((wine) => {
  const varietal = grapeOf(wine.varietal ?? '');
  return { style: wine.style, levels: levelsOf(wine), varietal, kind: `${wine.style} ${varietal}` };
});

export const isLiked = ({ stars }) => stars >= LIKED_STARS;
export const isDisliked = ({ stars }) => stars <= DISLIKED_STARS;

const withinAStep = (levels, others) =>
  levels.every((level, at) => !level || !others[at] || Math.abs(level - others[at]) <= 1);

export function historyOf(catalog, { profile, ratings = [] }) {
  const starsByWine = new Map(ratings.map(({ wineId, stars }) => [wineId, stars]));
  const avoided = new Set(profile?.avoidedVarietals?.map(grapeOf));
  const rated = ratedWinesOf(catalog, ratings).filter(({ wine }) => tasteOf(wine).varietal);
  const likedByVarietal = groupBy(rated.filter(isLiked), ({ wine }) => tasteOf(wine).varietal);
  const ratedByKind = groupBy(rated, ({ wine }) => tasteOf(wine).kind);

  /** Ratings, as { wine, stars }, of wines of this one's grape and style. */
  const ratedOfKind = (wine) => ratedByKind.get(tasteOf(wine).kind) ?? [];
  /** Those of them that are within one step of it on every attribute. */
  const ratedAlike = (wine) =>
    ratedOfKind(wine).filter((other) => withinAStep(tasteOf(wine).levels, tasteOf(other.wine).levels));

  const doubtedKinds = new Set(
    [...ratedByKind]
      .filter(([, its]) => its.filter(isDisliked).length >= MIN_DISLIKED_ALIKE)
      .map(([kind]) => kind),
  );
  function drawsCaution(wine) {
    const alike = ratedAlike(wine);
    const disliked = alike.filter(isDisliked).length;
    return disliked >= MIN_DISLIKED_ALIKE && disliked >= alike.length * MIN_DISLIKED_SHARE;
  }

  /** 'disliked' or 'avoided', which read "Not for you"; 'caution'; or null. A wine that they liked draws no caution. */
  function warningOf(wine) {
    const stars = starsByWine.get(wine.id) ?? NEUTRAL_STARS;
    const { varietal, kind } = tasteOf(wine);
    if (stars <= DISLIKED_STARS) return 'disliked';
    if (avoided.has(varietal)) return 'avoided';
    return stars < LIKED_STARS && doubtedKinds.has(kind) && drawsCaution(wine) ? 'caution' : null;
  }

  return {
    starsByWine,
    likedCountOf: (wine) => likedByVarietal.get(tasteOf(wine).varietal)?.length ?? 0,
    ratedOfKind,
    ratedAlike,
    warningOf,
  };
}
