// Which palate would have given these ratings? There are only 5^5 palates, so every one is weighed, by Bayes' rule.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { byAttribute, LEVELS } from './palate.js';

const STARS = [1, 2, 3, 4, 5];
const GAPS = Array.from({ length: ATTRIBUTES.length * (LEVELS.length - 1) + 1 }, (_, gap) => gap);

// A level's weight before any rating, by its distance from what the person said. One step weighs less than two,
// because a single step is hard to tell from noise and hardly worth a question.
const TRUST = [1, 0.12, 0.4, 0.1, 0.06];
// A profile that is right in every answer counts this many times over, so that noise alone seldom moves it.
const BENEFIT_OF_DOUBT = 9;

// People use stars differently. Each kind of rater has the stars that they feel for a perfect fit,
// the stars that they take off per step of mean gap, and how much they waver.
const RATERS = [5, 5.5, 6.2].flatMap((best) =>
  [1, 1.4, 2].flatMap((slope) => [0.25, 0.5].map((waver) => ({ best, slope, waver }))),
);
// The share of ratings that have nothing to do with the five attributes: a corked bottle, a lovely view.
const WHIM = 0.02;

function chanceOfStars({ best, slope, waver }, stars, gap) {
  const felt = best - (slope * gap) / ATTRIBUTES.length;
  const above = (mark) => 1 / (1 + Math.exp((mark - felt) / waver));
  const chance = (stars === 1 ? 1 : above(stars - 0.5)) - (stars === 5 ? 0 : above(stars + 0.5));
  return (1 - WHIM) * chance + WHIM / STARS.length;
}

// For each kind of rater, a table with a row for each number of stars and a column for each total gap.
const CHANCES = RATERS.map((rater) =>
  Float64Array.from(STARS.flatMap((stars) => GAPS.map((gap) => chanceOfStars(rater, stars, gap)))),
);
const rowOf = ({ stars }) => (stars - 1) * GAPS.length;

/** The chance of all the ratings, each given as its cell in the tables, summed over the kinds of rater. */
function likelihood(cells) {
  let total = 0;
  for (const table of CHANCES) {
    let chance = 1;
    for (let index = 0; index < cells.length; index += 1) chance *= table[cells[index]];
    total += chance;
  }
  return total;
}

/** A style's own slider is taken as given. Where a wine's level is unknown, it is taken to be one step off. */
function gapOf(profile, wine, attribute, level) {
  const wanted = profile.byStyle?.[wine.style]?.[attribute] ?? level;
  return wine[attribute] === null ? 1 : Math.abs(wanted - wine[attribute]);
}

/**
 * For each attribute, the chance that each level (1 to 5, in order) is the person's true one, given
 * what they said and up to a hundred { wine, stars }; the product of more chances could round to zero.
 */
export function inferLevels(profile, rated) {
  const choices = ATTRIBUTES.map((attribute) =>
    LEVELS.map((level) => ({
      gaps: Uint8Array.from(rated, ({ wine }) => gapOf(profile, wine, attribute, level)),
      distance: Math.abs(level - (profile[attribute] ?? level)),
      weight: 0,
    })),
  );
  const cellsByDepth = ATTRIBUTES.map(() => new Uint8Array(rated.length));

  // Fixes one attribute at a time, and gives the weight of all the palates that begin this way.
  function weigh(depth, cells, prior) {
    if (depth === ATTRIBUTES.length) return likelihood(cells) * (prior === 1 ? BENEFIT_OF_DOUBT : prior);
    const wider = cellsByDepth[depth];
    let total = 0;
    for (const choice of choices[depth]) {
      for (let index = 0; index < cells.length; index += 1) wider[index] = cells[index] + choice.gaps[index];
      const weight = weigh(depth + 1, wider, prior * TRUST[choice.distance]);
      choice.weight += weight;
      total += weight;
    }
    return total;
  }

  const total = weigh(0, Uint8Array.from(rated, rowOf), 1);
  return byAttribute((attribute, index) => choices[index].map(({ weight }) => weight / total));
}
