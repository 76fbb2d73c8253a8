// Matches for several palates at once. A group is only as happy as its least happy taster.
import { oncePer } from '../collections.js';
import { bandOf } from './bands.js';
import { POINTS_PER_SCORE } from './score.js';

export const MOST_COMPANIONS = 7;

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
  const next = others.find(({ wine }) => wine.name !== pour.wine.name);
  const stepDown = Math.min(next ? pointsOf(pour) - pointsOf(next) : Infinity, POINTS_PER_SCORE);
  return { pour, score: (pointsOf(pour) - stepDown * NEXT_WINE_WEIGHT) / POINTS_PER_SCORE };
}

function verdictOf(visits) {
  if (visits.includes(null)) return null;
  const { score, pour } = visits.reduce((least, visit) => (visit.score < least.score ? visit : least));
  return { score, band: bandOf(score), pours: visits.map((visit) => visit.pour), leastHappy: pour };
}

/**
 * `tasters` is one or more { id, name, matcher }. A match is { score, band, pours, leastHappy }, where `pours` holds
 * each taster's { id, name, wine, score, band } and `leastHappy` is one of them; null if any taster has no score.
 */
export function createGroupMatcher(catalog, tasters) {
  const sipOf = (pour) => pour && { pour, score: pour.score };
  return {
    wineMatch: oncePer((wine) => verdictOf(tasters.map((taster) => sipOf(pourOf(taster, wine))))),
    wineryMatch: oncePer(({ id }) =>
      verdictOf(tasters.map((taster) => visitOf(taster, catalog.winesOf(id)))),
    ),
  };
}
