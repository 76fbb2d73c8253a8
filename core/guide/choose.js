// Turns the guide's answers into three wines. It needs only the catalog, so it works for a guest and with no signal.
import { groupBy, memoize, sum } from '../collections.js';
import { seededRandom } from '../random.js';
import { likedWines, ratedWinesOf } from '../taste/palate.js';
import { DISLIKED_STARS, fitOfLevels, levelsOf, LIKED_STARS, POINTS_PER_SCORE } from '../taste/score.js';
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

const keepsPromise = (wine, { style, promised }) =>
  wine.style === style &&
  Object.entries(promised).every(
    ([attribute, [min, max]]) => wine[attribute] >= min && wine[attribute] <= max,
  );

/** The wines that are what a kind's words say. One whose level is unknown is not. */
const winesOfKind = memoize((catalog) =>
  memoize((kind) => catalog.wines.filter((wine) => keepsPromise(wine, kind))),
);

/** The styles that go with a food or an occasion and that the catalog has a wine for, the best first. */
export const stylesFor = (catalog, purpose) =>
  PAIRINGS[purpose].filter((kind) => winesOfKind(catalog)(kind).length > 0).map(({ style }) => style);

const grapeAndStyle = ({ varietal, style }) => `${style} ${varietal}`;

function historyOf(catalog, ratings) {
  const rated = ratedWinesOf(catalog, ratings);
  const isMostlyLiked = (its) =>
    likedWines(its).length > its.filter(({ stars }) => stars <= DISLIKED_STARS).length;
  const kinds = [...groupBy(rated, ({ wine }) => grapeAndStyle(wine))];
  return {
    starsByWine: new Map(ratings.map(({ wineId, stars }) => [wineId, stars])),
    tried: new Set(rated.map(({ wine }) => wine.varietal)),
    liked: new Set(kinds.filter(([, its]) => isMostlyLiked(its)).map(([name]) => name)),
  };
}

const REASONS_THAT_MISS = ['triedGrape', 'householdGrape', 'unfamiliarGrape'];

/** Why a wine is as familiar or as adventurous as this person asked for, or why it is not. */
function moodReason(wine, mood, { starsByWine, tried, liked }) {
  const household = HOUSEHOLD_NAMES.includes(wine.varietal);
  if (mood === 'adventurous') {
    if (tried.has(wine.varietal)) return 'triedGrape';
    return household ? 'householdGrape' : 'lesserKnown';
  }
  if (starsByWine.get(wine.id) >= LIKED_STARS) return 'loved';
  if (liked.has(grapeAndStyle(wine))) return 'likedGrape';
  return household ? 'wellKnown' : 'unfamiliarGrape';
}

/** Whether picks may stay on show after the person's ratings have changed: none is ruled out, or claims a liking that is gone. */
export function stillHold(catalog, picks, { ratings, isRuledOut }) {
  const history = historyOf(catalog, ratings);
  const isTrue = ({ wine, mood }) =>
    !['loved', 'likedGrape'].includes(mood) ||
    ['loved', mood].includes(moodReason(wine, 'familiar', history));
  return picks.every((pick) => !isRuledOut(pick.wine) && isTrue(pick));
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
 * Up to three of { wine, pairing, mood, fitsMood, tasting }, best first, and whether there are `more`. `pairing` is
 * 'classic', 'sound' or 'nearest'; `mood` is the reason that the wine fits the mood asked for, or does not. A null
 * `style` leaves it open. No wine is offered that is disliked, `isRuledOut` or `passed`, nor any rated one to the adventurous.
 */
export function chooseWines(
  catalog,
  { purpose, style, mood },
  { ratings = [], scoreOf = () => null, isRuledOut = () => false, passed = [] } = {},
) {
  const history = historyOf(catalog, ratings);
  const random = seededRandom(`${purpose} ${style} ${mood}`);
  const isOffered = (wine) => {
    const stars = history.starsByWine.get(wine.id);
    return (
      !passed.includes(wine.id) &&
      !isRuledOut(wine) &&
      (!stars || (mood === 'familiar' && stars > DISLIKED_STARS))
    );
  };

  function weigh(wine, kind, rank) {
    const points = fitOfLevels(kind.levels, levelsOf(wine));
    const fit = points === null ? UNKNOWN_FIT : points / POINTS_PER_SCORE;
    const sound = fit >= MIN_SOUND_PAIRING;
    const classic = sound && kind.classics.includes(wine.varietal);
    const reason = moodReason(wine, mood, history);
    const fitsMood = !REASONS_THAT_MISS.includes(reason);
    const [tasting = null] = tastingsPouring(catalog, wine);
    const worth = sum([
      WEIGHTS.askedStyle * Number(wine.style === style),
      WEIGHTS.soundPairing * Number(sound),
      WEIGHTS.pairing * fit,
      WEIGHTS.palate[mood] * (scoreOf(wine) ?? UNKNOWN_FIT),
      WEIGHTS.mood * Number(fitsMood),
      WEIGHTS.poured * Number(tasting !== null),
      WEIGHTS.classic * Number(classic),
      WEIGHTS.rankInList * rank,
      TIE_BREAK * random.next(),
    ]);
    const pairing = (classic && 'classic') || (sound ? 'sound' : 'nearest');
    return { wine, pairing, mood: reason, fitsMood, tasting, worth };
  }

  const candidates = PAIRINGS[purpose].flatMap((kind, rank) =>
    winesOfKind(catalog)(kind)
      .filter(isOffered)
      .map((wine) => weigh(wine, kind, rank)),
  );
  return { picks: takeVaried(candidates), more: candidates.length > PICKS };
}
