// Suggests changes to a profile from its owner's ratings.
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { inferLevels } from './inference.js';
import { LEVELS, likedWines, meanLevels, typicalLevels } from './palate.js';
import { isEmptyProfile } from './score.js';

const LATEST_RATINGS = 100;
const MIN_RATINGS = 3;
const MIN_EVIDENCE = 2;
const MIN_STYLE_SHARE = 1 / 4;

const MIN_PLAIN_EVIDENCE = 3;
const NEARLY_ALL = 0.8;
// How sure the inference must be: for a level that it chose, and for one that the liked wines plainly share.
const MIN_CERTAINTY = { inferred: 0.55, plain: 0.05 };

const NOTHING = { suggestions: [] };

const idsOf = (wines) => wines.map(({ id }) => id);
const stepsBetween = (level, other) => Math.abs(level - (other ?? Infinity));

/** The level that the liked wines share, when it is far from `from` and such wines are nearly always liked. */
function plainLevel({ attribute, from, rated, liked }) {
  const shared = liked.map((wine) => wine[attribute]).sort((a, b) => a - b)[liked.length >> 1];
  const alike = rated.filter(
    ({ wine }) => stepsBetween(wine[attribute], shared) <= 1 && stepsBetween(wine[attribute], from) >= 2,
  );
  const min = Math.max(MIN_PLAIN_EVIDENCE, NEARLY_ALL * liked.length, NEARLY_ALL * alike.length);
  return likedWines(alike).length >= min ? shared : null;
}

/** The level with the least expected error, when the liked wines lie on its side of `from`. */
function inferredLevel({ attribute, from, liked, chances }) {
  const level = LEVELS.find((upTo) => sum(chances.slice(0, upTo)) >= 0.5);
  return from === null || (meanLevels(liked)[attribute] - from) * (level - from) > 0 ? level : null;
}

/** Nearest to `level` first, from both sides of it, so that the first two already span it. */
function nearestFirst(wines, attribute, level) {
  const sorted = [...wines].sort(
    (a, b) => stepsBetween(a[attribute], level) - stepsBetween(b[attribute], level),
  );
  const across = sorted.find((wine) => (wine[attribute] - level) * (sorted[0][attribute] - level) < 0);
  return across ? [...new Set([sorted[0], across, ...sorted])] : sorted;
}

function changeTo(to, minCertainty, facts) {
  const { attribute, from, liked, chances } = facts;
  if (to === null) return null;
  const supports = (level) => stepsBetween(level, to) <= (from === null ? 1 : stepsBetween(level, from));
  const evidence = liked.filter((wine) => supports(wine[attribute]));
  const certainty = sum(LEVELS.filter(supports).map((level) => chances[level - 1]));
  if (evidence.length < MIN_EVIDENCE || certainty < minCertainty) return null;

  // A level outside the range of its own evidence would read as nonsense, however likely it is.
  const levels = evidence.map((wine) => wine[attribute]);
  const within = Math.min(Math.max(to, Math.min(...levels)), Math.max(...levels));
  if (within !== to) return changeTo(within, minCertainty, facts);
  return { attribute, from, to, wineIds: idsOf(nearestFirst(evidence, attribute, to)), certainty };
}

function changeOf(profile, allRated, attribute, chances) {
  // A wine that is scored by its style's own slider says nothing about the general one.
  const rated = allRated.filter(
    ({ wine }) => wine[attribute] !== null && profile.byStyle?.[wine.style]?.[attribute] == null,
  );
  const facts = { attribute, from: profile[attribute], rated, liked: likedWines(rated), chances };
  return (
    changeTo(plainLevel(facts), MIN_CERTAINTY.plain, facts) ??
    changeTo(inferredLevel(facts), MIN_CERTAINTY.inferred, facts)
  );
}

function wholeProfile(profile, liked) {
  const levels = typicalLevels(liked);
  const isFavorite = (style) =>
    liked.filter((wine) => wine.style === style).length >= liked.length * MIN_STYLE_SHARE;
  return {
    suggestions: ATTRIBUTES.filter((attribute) => levels[attribute] !== null).map((attribute) => ({
      attribute,
      from: null,
      to: levels[attribute],
      wineIds: idsOf(liked),
    })),
    styles: profile?.styles.length ? profile.styles : WINE_STYLES.filter(isFavorite),
  };
}

/**
 * `rated` are { wine, stars }, latest first; `dismissed` holds, by attribute, the ids of the wines that were
 * liked when it was dismissed. Gives { suggestions }, surest first, and `styles` too when they are a whole profile.
 */
export function suggestChanges({ profile, rated, dismissed = {} }) {
  const latest = rated.slice(0, LATEST_RATINGS);
  const liked = likedWines(latest);
  if (latest.length < MIN_RATINGS || liked.length < MIN_EVIDENCE) return NOTHING;

  const hasNewEvidence = ({ attribute, wineIds }) =>
    wineIds.filter((id) => !dismissed[attribute]?.includes(id)).length >= MIN_EVIDENCE;
  if (isEmptyProfile(profile)) {
    const whole = wholeProfile(profile, liked);
    return whole.suggestions.some(hasNewEvidence) ? whole : NOTHING;
  }

  const chances = inferLevels(profile, latest);
  const suggestions = ATTRIBUTES.map((attribute) => changeOf(profile, latest, attribute, chances[attribute]))
    .filter((change) => change && hasNewEvidence(change))
    .sort((a, b) => b.certainty - a.certainty)
    .map(({ certainty, ...suggestion }) => suggestion);
  return { suggestions };
}
