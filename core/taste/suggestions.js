// Changes to a profile that its owner's ratings call for. Nothing here changes anything.
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { inferLevels } from './inference.js';
import { LEVELS, likedWines, typicalLevels } from './palate.js';
import { isEmptyProfile } from './score.js';

const LATEST_RATINGS = 100;
const LEAST_RATINGS = 3;
const LEAST_EVIDENCE = 2;
const LEAST_NEW_EVIDENCE = 2;
const LEAST_CERTAINTY = 0.7;
const LEAST_STYLE_SHARE = 1 / 4;

const idsOf = (wines) => wines.map(({ id }) => id);

/** The level with the least expected error: the median of its chances. */
const likeliest = (chances) => LEVELS.find((level) => sum(chances.slice(0, level)) >= 0.5);

function changeOf(profile, liked, attribute, chances) {
  const from = profile[attribute];
  const to = likeliest(chances);
  const favours = (level) => Math.abs(level - to) < (from === null ? 2 : Math.abs(level - from));
  const witnesses = liked.filter(
    (wine) => wine[attribute] !== null && profile.byStyle?.[wine.style]?.[attribute] == null,
  );
  const evidence = witnesses.filter((wine) => favours(wine[attribute]));
  const certainty = sum(LEVELS.filter(favours).map((level) => chances[level - 1]));
  const isShared = evidence.length >= LEAST_EVIDENCE && evidence.length * 2 >= witnesses.length;
  return isShared && certainty >= LEAST_CERTAINTY
    ? { attribute, from, to, wineIds: idsOf(evidence), certainty }
    : [];
}

function wholeProfile(profile, liked) {
  const levels = typicalLevels(liked);
  const isFavourite = (style) =>
    liked.filter((wine) => wine.style === style).length >= liked.length * LEAST_STYLE_SHARE;
  return {
    suggestions: ATTRIBUTES.filter((attribute) => levels[attribute] !== null).map((attribute) => ({
      attribute,
      from: null,
      to: levels[attribute],
      wineIds: idsOf(liked),
    })),
    styles: profile?.styles.length ? profile.styles : WINE_STYLES.filter(isFavourite),
  };
}

/**
 * `tastings` are { wine, stars }, latest first; `dismissed` holds, by attribute, the ids of the wines that were
 * liked when it was dismissed. Gives { suggestions }, surest first, and `styles` too when they are a whole profile.
 */
export function suggestChanges({ profile, tastings, dismissed = {} }) {
  const latest = tastings.slice(0, LATEST_RATINGS);
  const liked = likedWines(latest);
  if (latest.length < LEAST_RATINGS || liked.length < LEAST_EVIDENCE) return { suggestions: [] };

  const isWelcome = ({ attribute, wineIds }) =>
    wineIds.filter((id) => !dismissed[attribute]?.includes(id)).length >= LEAST_NEW_EVIDENCE;
  if (isEmptyProfile(profile)) {
    const whole = wholeProfile(profile, liked);
    return whole.suggestions.some(isWelcome) ? whole : { suggestions: [] };
  }

  const chances = inferLevels(profile, latest);
  const suggestions = ATTRIBUTES.flatMap((attribute) =>
    changeOf(profile, liked, attribute, chances[attribute]),
  )
    .filter(isWelcome)
    .sort((a, b) => b.certainty - a.certainty)
    .map(({ certainty, ...suggestion }) => suggestion);
  return { suggestions };
}
