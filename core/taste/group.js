// Matches for several palates at once. A group's score is the lowest of its members' scores.
import { memoize } from '../collections.js';
import { isSameBottling } from '../wine/vintages.js';
import { bandOf } from './bands.js';
import { POINTS_PER_SCORE } from './score.js';

export const MAX_COMPANIONS = 7;

// A tasting is more than one glass, so a winery loses a quarter of the step down
// from someone's best wine to their next, counting that step as one at most.
const NEXT_WINE_WEIGHT = 1 / 4;

const pointsOf = ({ score }) => Math.round(score * POINTS_PER_SCORE);

function pourOf({ id, name, matcher }, wine) {
  const score = matcher.wineScore(wine);
  return score === null ? null : { id, name, wine, score, band: bandOf(score) };
}

/** What a taster would drink among these wines, and how they would score the visit; null if none has a score. */
function visitOf(taster, wines) {
  const scored = wines.map((wine) => pourOf(taster, wine)).filter(Boolean);
  const welcome = scored.filter(({ wine }) => !taster.matcher.termsOf(wine).dislike);
  const [pour, ...others] = (welcome.length ? welcome : scored).sort((a, b) => b.score - a.score);
  if (!pour) return null;
  const next = others.find(({ wine }) => !isSameBottling(wine, pour.wine));
  const stepDown = Math.min(next ? pointsOf(pour) - pointsOf(next) : Infinity, POINTS_PER_SCORE);
  return { pour, score: (pointsOf(pour) - stepDown * NEXT_WINE_WEIGHT) / POINTS_PER_SCORE };
}

function verdictOf(visits) {
  if (visits.includes(null)) return null;
  const { score, pour } = visits.reduce((worst, visit) => (visit.score < worst.score ? visit : worst));
  return { score, band: bandOf(score), pours: visits.map((visit) => visit.pour), worstPour: pour };
}

/**
 * `tasters` is one or more { id, name, matcher }. A match is { score, band, pours, worstPour }, where `pours` holds
 * each taster's { id, name, wine, score, band } and `worstPour` is one of them; null if any taster has no score.
 */
export function createGroupMatcher(catalog, tasters) {
  const sipOf = (pour) => pour && { pour, score: pour.score };
  return {
    wineMatch: memoize((wine) => verdictOf(tasters.map((taster) => sipOf(pourOf(taster, wine))))),
    wineryMatch: memoize(({ id }) =>
      verdictOf(tasters.map((taster) => visitOf(taster, catalog.winesOf(id)))),
    ),
  };
}
