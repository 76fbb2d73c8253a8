// Ranks wines by the words read from a label, then lets its year choose among those that fit best.
import { memoize, sum } from '../collections.js';
import { buildLexicon, readLabel, shapeOf, MIN_WORD_LENGTH } from './labelWords.js';
import { bestIndexes, invert, rarity, searchEntries, wordsOf } from './wordIndex.js';

export const LABEL_RESULTS = 8;

// Partly read words add to a match, but cannot make one alone.
const MIN_TRUST = 0.7;
const RUNNER_UP_SHARE = 0.5;
const PRODUCER_SHARE = 0.6;

const NO_MATCH = { wines: [], sure: false, missingYear: null };

export const labelIndex = memoize((catalog) => {
  const entries = searchEntries(catalog);
  const printed = entries.map(({ wine, words }) =>
    words.filter((word) => word.length >= MIN_WORD_LENGTH && Number(word) !== wine.vintage),
  );
  const terms = new Map();
  for (const [word, indexes] of invert(printed)) {
    const shape = shapeOf(word);
    const merged = terms.has(shape) ? [...new Set([...terms.get(shape).indexes, ...indexes])] : indexes;
    terms.set(shape, {
      shape,
      indexes: merged,
      weight: rarity(merged.length, entries.length),
      isNumber: /^\d+$/.test(word),
    });
  }
  const fullWeights = new Float64Array(entries.length);
  for (const { indexes, weight } of terms.values()) for (const index of indexes) fullWeights[index] += weight;
  return { entries, fullWeights, lexicon: buildLexicon([...terms.values()]) };
});

/** Gives the entries that have a well-read word, and for every entry the weight of its words that were read. */
function weighWines({ entries }, trust) {
  const read = new Float64Array(entries.length);
  const isFound = new Uint8Array(entries.length);
  const found = [];
  for (const [{ indexes, weight, isNumber }, certainty] of trust) {
    const standsAlone = certainty >= MIN_TRUST && !isNumber;
    for (const index of indexes) {
      read[index] += weight * certainty;
      if (!standsAlone || isFound[index]) continue;
      isFound[index] = 1;
      found.push(index);
    }
  }
  return { found, read };
}

function wasProducerRead({ lexicon }, trust, { producer }) {
  const terms = wordsOf(producer).flatMap((word) => lexicon.byShape.get(shapeOf(word)) ?? []);
  const read = sum(terms.map((term) => term.weight * (trust.get(term) ?? 0)));
  return read > PRODUCER_SHARE * sum(terms.map((term) => term.weight));
}

/** One vintage of each wine: the label's, or else the newest. */
function oneOfEach(indexes, entries, isOfYear) {
  const chosen = new Map();
  for (const index of indexes) {
    const { bottling } = entries[index];
    if (!chosen.has(bottling) || isOfYear(index)) chosen.set(bottling, index);
  }
  return [...chosen.values()];
}

/**
 * Gives { wines, sure, missingYear }. `sure` says that the first wine's producer was read and that no other
 * wine fits as well. `missingYear` is the label's year when none of the best-fitting wines has it.
 */
export function searchLabel(catalog, text, limit = LABEL_RESULTS) {
  const built = labelIndex(catalog);
  const { entries, fullWeights, lexicon } = built;
  const { trust, years } = readLabel(lexicon, text);
  const { found, read } = weighWines(built, trust);
  if (!found.length) return NO_MATCH;

  // A wine whose every word was read beats one that also has words which the label lacks.
  const scoreOf = (index) => read[index] * (1 + read[index] / fullWeights[index]);
  const isOfYear = (index) => years.includes(entries[index].wine.vintage);
  const [first] = bestIndexes(found, scoreOf, 1);
  const minScore = scoreOf(first) * RUNNER_UP_SHARE;
  const close = found.filter((index) => scoreOf(index) >= minScore);
  const fitBest = close.filter((index) => read[index] === read[first]);
  const ofYear = fitBest.filter(isOfYear);
  const leaders = bestIndexes(ofYear.length ? ofYear : fitBest, scoreOf, limit);
  const others = close.filter((index) => read[index] !== read[first]);
  const runnersUp = bestIndexes(oneOfEach(others, entries, isOfYear), scoreOf, limit);

  const { wine, bottling } = entries[leaders[0]];
  return {
    wines: [...leaders, ...runnersUp].slice(0, limit).map((index) => entries[index].wine),
    sure:
      leaders.every((index) => entries[index].bottling === bottling) && wasProducerRead(built, trust, wine),
    missingYear: years.length && !ofYear.length ? Math.max(...years) : null,
  };
}
