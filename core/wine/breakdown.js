// A wine's score as a sum that a person can check.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { POINTS_PER_SCORE, wantedLevel } from '../taste/score.js';

const PERFECT_FIT = 500;
const BONUSES = ['style', 'varietal', 'dislike'];

const inHundredths = (points) => Math.round((points * 100) / POINTS_PER_SCORE);

/** Each attribute as the wine has it and as the profile, if any, wants it. `gap` is null unless both are known. */
export const compareLevels = (wine, profile) =>
  ATTRIBUTES.map((attribute) => {
    const level = wine[attribute];
    const wanted = profile ? wantedLevel(profile, wine.style, attribute) : null;
    const gap = level === null || wanted === null ? null : Math.abs(wanted - level);
    return { attribute, level, wanted, gap, estimated: wine.estimated.includes(attribute) };
  });

/**
 * The matcher's terms as lines of { term, hundredths }, and their total. Only the mean gap is ever rounded,
 * so the lines add up to the total, and the total is the score to two decimals.
 */
export function breakdownOf(terms) {
  const lines = [
    { term: 'start', hundredths: PERFECT_FIT },
    { term: 'gap', hundredths: inHundredths(terms.fit) - PERFECT_FIT },
    ...BONUSES.filter((term) => terms[term]).map((term) => ({ term, hundredths: inHundredths(terms[term]) })),
  ];
  return { lines, total: sum(lines.map((line) => line.hundredths)) };
}
