// Which palate would have given these ratings? There are only 5^5 palates, so every one is weighed, by Bayes' rule.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { byAttribute, LEVELS } from './palate.js';

const MOST_GAP = ATTRIBUTES.length * (LEVELS.length - 1);

// How likely a level is before any rating, by its distance from what the person said.
const TRUST = [1, 0.06, 0.1, 0.05, 0.03];

// People use stars differently. Each kind of rater has the stars that they feel for a perfect fit,
// the stars that they take off per step of mean gap, and how much they waver.
const RATERS = [5, 5.6, 6.4].flatMap((best) =>
  [0.9, 1.4, 2].flatMap((slope) => [0.22, 0.45].map((waver) => ({ best, slope, waver }))),
);
// The share of ratings that have nothing to do with the five attributes: a corked bottle, a lovely view.
const WHIM = 0.03;

function chanceOfStars({ best, slope, waver }, gap, stars) {
  const felt = best - (slope * gap) / ATTRIBUTES.length;
  const above = (mark) => 1 / (1 + Math.exp((mark - felt) / waver));
  const chance = (stars === 1 ? 1 : above(stars - 0.5)) - (stars === 5 ? 0 : above(stars + 0.5));
  return (1 - WHIM) * chance + WHIM / 5;
}

// By stars, then by total gap: the chance under each kind of rater.
const CHANCES = [1, 2, 3, 4, 5].map((stars) =>
  Array.from({ length: MOST_GAP + 1 }, (_, gap) => RATERS.map((rater) => chanceOfStars(rater, gap, stars))),
);

/** A wine's gap on one attribute for each level that might be wanted. A style's own slider is taken as given. */
function gapsOf(profile, wine, attribute) {
  const own = profile.byStyle?.[wine.style]?.[attribute];
  return LEVELS.map((level) => (wine[attribute] === null ? 0 : Math.abs((own ?? level) - wine[attribute])));
}

/** The chance of all the ratings, given each wine's total gap, summed over the kinds of rater. */
function likelihood(evidence, gaps, byRater) {
  byRater.fill(1);
  for (let at = 0; at < evidence.length; at += 1) {
    const chances = evidence[at].chances[Math.round(gaps[at] * evidence[at].scale)];
    for (let rater = 0; rater < chances.length; rater += 1) byRater[rater] *= chances[rater];
  }
  return sum(byRater);
}

/**
 * For each attribute, the chance that each level (1 to 5, in order) is the person's true one, given
 * what they said and up to a hundred { wine, stars }; the product of more chances could round to zero.
 */
export function inferLevels(profile, tastings) {
  const evidence = tastings.flatMap(({ wine, stars }) => {
    const known = ATTRIBUTES.filter((attribute) => wine[attribute] !== null).length;
    const gaps = ATTRIBUTES.map((attribute) => gapsOf(profile, wine, attribute));
    return known ? { gaps, scale: ATTRIBUTES.length / known, chances: CHANCES[stars - 1] } : [];
  });
  const weights = ATTRIBUTES.map(() => LEVELS.map(() => 0));
  const byRater = RATERS.map(() => 1);

  // Fixes one attribute at a time, and gives the weight of all the palates that begin this way.
  function weigh(depth, gaps, prior) {
    if (depth === ATTRIBUTES.length) return prior * likelihood(evidence, gaps, byRater);
    const said = profile[ATTRIBUTES[depth]];
    let total = 0;
    for (const level of LEVELS) {
      const wider = gaps.map((gap, at) => gap + evidence[at].gaps[depth][level - 1]);
      const weight = weigh(depth + 1, wider, prior * (said === null ? 1 : TRUST[Math.abs(level - said)]));
      weights[depth][level - 1] += weight;
      total += weight;
    }
    return total;
  }

  const total = weigh(
    0,
    evidence.map(() => 0),
    1,
  );
  return byAttribute((attribute, at) => weights[at].map((weight) => weight / total));
}
