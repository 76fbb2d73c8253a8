// What each taster would be poured, and how a group fares: as well as its least happy taster.
import { isSameBottling } from '../wine/vintages.js';
import { suits, worseBand } from './bands.js';
import { POINTS_PER_SCORE } from './score.js';

export const MAX_COMPANIONS = 7;

// A tasting is more than one glass, so it loses a quarter of the step down
// from someone's best wine to their next, counting that step as one at most.
const NEXT_WINE_WEIGHT = 1 / 4;
const OFF_STYLE_PENALTY = POINTS_PER_SCORE;
const NOTHING_WELCOME_PENALTY = 2 * POINTS_PER_SCORE;

const scoreOf = (points) => Math.max(points, 0) / POINTS_PER_SCORE;
const offStyleBand = (best) => (suits(best) ? 'fair' : 'stretch');
const bestFirst = (a, b) => suits(b) - suits(a) || b.points - a.points;

/**
 * One taster among some wines, as { id, name, styles, score, band, pours, inStyle }; null if none has a score. `pours` are
 * their best wine and any others that suit them, within their chosen styles if there are any, and never one with a
 * warning. `band` is that of the best, and no better than fair outside their styles.
 */
export function visitOf({ id, name, matcher }, wines) {
  const scored = wines.map(matcher.bandedWine).filter(Boolean).sort(bestFirst);
  if (!scored.length) return null;
  const { styles } = matcher.profile;
  const welcome = scored.filter(({ warning }) => !warning);
  if (!welcome.length) {
    const score = scoreOf(scored[0].points - NOTHING_WELCOME_PENALTY);
    return { id, name, styles, score, band: 'stretch', pours: [], inStyle: false };
  }

  const chosen = styles.length ? welcome.filter(({ wine }) => styles.includes(wine.style)) : welcome;
  const inStyle = chosen.length > 0;
  const [best, ...others] = inStyle ? chosen : welcome;
  const next = others.find(({ wine }) => !isSameBottling(wine, best.wine));
  const stepDown = next
    ? Math.min(Math.max(best.points - next.points, 0), POINTS_PER_SCORE)
    : POINTS_PER_SCORE;
  return {
    id,
    name,
    styles,
    score: scoreOf(best.points - stepDown * NEXT_WINE_WEIGHT - (inStyle ? 0 : OFF_STYLE_PENALTY)),
    band: inStyle ? best.band : offStyleBand(best),
    pours: [best, ...others.filter(suits)],
    inStyle,
  };
}

/** The lowest score and the worst band among some tasters, as { score, band, tasters }; null if any is null. */
export function leastHappy(tasters) {
  if (!tasters.length || tasters.includes(null)) return null;
  return {
    score: Math.min(...tasters.map(({ score }) => score)),
    band: tasters.map(({ band }) => band).reduce(worseBand),
    tasters,
  };
}
