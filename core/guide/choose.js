// Turns the guide's answers into three wines. It needs only the catalog, so it works for a guest and with no signal.
import { groupBy, memoize, sum } from '../collections.js';
import { seededRandom } from '../random.js';
import { tasteOf } from '../taste/matcher.js';
import { DISLIKED_STARS, fitOfLevels, LIKED_STARS, POINTS_PER_SCORE } from '../taste/score.js';
import { tastingsPouring } from '../wine/tastings.js';
import { bottlingOf } from '../wine/vintages.js';
import { HOUSEHOLD_NAMES, PAIRINGS, WEIGHTS } from './rules.js';

const PICKS = 3;
const MIN_SOUND_PAIRING = 4.2;
// What a wine counts for where its attributes, or the palate, are unknown.
const UNKNOWN_FIT = 3.5;
// Smaller than any real difference. Without it every tie would go to the same few wineries.
const TIE_BREAK = 1e-4;

const REPEATABLE = {
  bottling: bottlingOf,
  producer: (wine) => wine.producer,
  varietal: (wine) => wine.varietal,
  style: (wine) => wine.style,
};

const winesByStyle = memoize((catalog) => groupBy(catalog.wines, (wine) => wine.style));

/** The styles that go with a food or an occasion and that the catalog has, the best first. */
export const stylesFor = (catalog, purpose) =>
  PAIRINGS[purpose].map(({ style }) => style).filter((style) => winesByStyle(catalog).has(style));

function historyOf(catalog, ratings) {
  const rated = ratings.filter(({ wineId }) => catalog.wineById.has(wineId));
  const varietalsOf = (some) => new Set(some.map(({ wineId }) => catalog.wineById.get(wineId).varietal));
  return {
    starsByWine: new Map(rated.map(({ wineId, stars }) => [wineId, stars])),
    tried: varietalsOf(rated),
    liked: varietalsOf(rated.filter(({ stars }) => stars >= LIKED_STARS)),
  };
}

/** What makes a wine familiar or adventurous to this person, or null if it is not. */
function moodReason(wine, mood, { starsByWine, tried, liked }) {
  const household = HOUSEHOLD_NAMES.includes(wine.varietal);
  if (mood === 'adventurous') return household || tried.has(wine.varietal) ? null : 'lesserKnown';
  if (starsByWine.get(wine.id) >= LIKED_STARS) return 'loved';
  if (liked.has(wine.varietal)) return 'likedGrape';
  return household ? 'wellKnown' : null;
}

function takeVaried(candidates) {
  const taken = [];
  const repeats = ({ wine }) =>
    taken.flatMap((pick) =>
      Object.entries(REPEATABLE).map(([what, of]) =>
        of(pick.wine) === of(wine) ? WEIGHTS.repeated[what] : 0,
      ),
    );
  while (taken.length < PICKS) {
    const left = candidates
      .filter((candidate) => !taken.includes(candidate))
      .map((candidate) => ({ candidate, worth: candidate.worth + sum(repeats(candidate)) }));
    if (!left.length) break;
    taken.push(left.reduce((best, next) => (next.worth > best.worth ? next : best)).candidate);
  }
  return taken;
}

/**
 * Up to three of { wine, pairing, mood, tasting }, best first, and whether there are `more`. `pairing` is 'classic',
 * 'sound' or 'nearest'; `mood` is the reason that the wine fits the mood asked for, or null. A null `style` leaves
 * it open. A disliked wine is never offered, nor one in `passed`, nor any rated wine to the adventurous.
 */
export function chooseWines(
  catalog,
  { purpose, style, mood },
  { ratings = [], scoreOf = () => null, passed = [] } = {},
) {
  const history = historyOf(catalog, ratings);
  const random = seededRandom(`${purpose} ${style} ${mood}`);
  const isOffered = (wine) => {
    const stars = history.starsByWine.get(wine.id);
    return !passed.includes(wine.id) && (!stars || (mood === 'familiar' && stars > DISLIKED_STARS));
  };

  function weigh(wine, kind, rank) {
    const points = fitOfLevels(kind.levels, tasteOf(wine).levels);
    const fit = points === null ? UNKNOWN_FIT : points / POINTS_PER_SCORE;
    const sound = fit >= MIN_SOUND_PAIRING;
    const classic = sound && kind.classics.includes(wine.varietal);
    const reason = moodReason(wine, mood, history);
    const [tasting = null] = tastingsPouring(catalog, wine);
    const worth = sum([
      WEIGHTS.askedStyle * Number(wine.style === style),
      WEIGHTS.soundPairing * Number(sound),
      WEIGHTS.pairing * fit,
      WEIGHTS.palate[mood] * (scoreOf(wine) ?? UNKNOWN_FIT),
      WEIGHTS.mood * Number(reason !== null),
      WEIGHTS.poured * Number(tasting !== null),
      WEIGHTS.classic * Number(classic),
      WEIGHTS.rankInList * rank,
      TIE_BREAK * random.next(),
    ]);
    const pairing = (classic && 'classic') || (sound ? 'sound' : 'nearest');
    return { wine, pairing, mood: reason, tasting, worth };
  }

  const candidates = PAIRINGS[purpose].flatMap((kind, rank) =>
    (winesByStyle(catalog).get(kind.style) ?? []).filter(isOffered).map((wine) => weigh(wine, kind, rank)),
  );
  return { picks: takeVaried(candidates), more: candidates.length > PICKS };
}
