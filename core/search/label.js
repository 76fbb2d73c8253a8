// Ranks wines by the words read from a label, then lets its year choose among those that fit best.
import { memoize } from '../collections.js';
import { isLabelOf, isNameALine, producerRuns, wasNameRead } from './labelCheck.js';
import { COMPANY_WORDS } from './labelPhrases.js';
import { buildLexicon, MIN_WORD_LENGTH, readLabel, shapeOf } from './labelWords.js';
import { bestIndexes, rarity, searchEntries } from './ranking.js';
import { invert } from './words.js';

export const LABEL_RESULTS = 8;

// Partly read words add to a match, but cannot make one alone.
const MIN_TRUST = 0.7;
const RUNNER_UP_SHARE = 0.5;
// Places and small print are on every label, so they only tell apart wines that are otherwise level.
const COMMON_SHARE = 0.1;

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
      isCompanyWord: COMPANY_WORDS.has(word),
    });
  }
  const fullWeights = new Float64Array(entries.length);
  for (const { indexes, weight } of terms.values()) for (const index of indexes) fullWeights[index] += weight;
  const producers = new Set(entries.map(({ wine }) => wine.producer));
  return { entries, fullWeights, lexicon: buildLexicon([...terms.values()], producers) };
});

/** The best reading of each term, of which one outside a place or small print beats any inside. */
function bestReadings(readings) {
  const ranked = readings
    .map(({ term, trust, pieces }) => ({ term, trust, isCommon: pieces.every((piece) => piece.isCommon) }))
    .sort((a, b) => b.isCommon - a.isCommon || a.trust - b.trust);
  return new Map(ranked.map((reading) => [reading.term, reading])).values();
}

/**
 * Gives the wines that have a well-read word, and for every wine the weight of its words that were read: in
 * `common` those of places and small print, and in `read` the rest.
 */
function weighWines(wineCount, readings) {
  const [read, common] = [new Float64Array(wineCount), new Float64Array(wineCount)];
  const isFound = new Uint8Array(wineCount);
  const found = [];
  for (const { term, trust, isCommon } of bestReadings(readings)) {
    const standsAlone = trust >= MIN_TRUST && !isCommon && !term.isNumber && !term.isCompanyWord;
    const weights = isCommon ? common : read;
    for (const index of term.indexes) {
      weights[index] += term.weight * trust;
      if (!standsAlone || isFound[index]) continue;
      isFound[index] = 1;
      found.push(index);
    }
  }
  return { found, read, common };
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

/** Those that pass the test, or all if none does. */
function prefer(indexes, test) {
  const passing = indexes.filter(test);
  return passing.length ? passing : indexes;
}

/**
 * Gives { wines, sure, missingYear }. `sure` says that the label has the first wine's producer and name, and that
 * it fits no other wine as well. `missingYear` is the label's year when a sure match is not listed in it.
 */
export function searchLabel(catalog, text, limit = LABEL_RESULTS) {
  const { entries, fullWeights, lexicon } = labelIndex(catalog);
  const label = readLabel(lexicon, text);
  const { found, read, common } = weighWines(entries.length, label.readings);
  if (!found.length) return NO_MATCH;

  // A wine whose every word was read beats one that also has words which the label lacks.
  const scoreOf = (index) =>
    read[index] * (1 + (read[index] + common[index]) / fullWeights[index]) + common[index] * COMMON_SHARE;
  const wineAt = (index) => entries[index].wine;
  const isOfYear = (index) => label.years.includes(wineAt(index).vintage);
  const [first] = bestIndexes(found, scoreOf, 1);
  const minScore = scoreOf(first) * RUNNER_UP_SHARE;
  const close = found.filter((index) => scoreOf(index) >= minScore);
  const level = close.filter((index) => read[index] === read[first]);
  const named = prefer(level, (index) => wasNameRead(label, wineAt(index)));
  const rivals = bestIndexes(prefer(named, isOfYear), scoreOf, LABEL_RESULTS);
  const [best] = prefer(rivals, (index) => isNameALine(label, wineAt(index)));

  const isBest = (index) => entries[index].bottling === entries[best].bottling;
  const vintages = bestIndexes(prefer(named.filter(isBest), isOfYear), scoreOf, limit);
  const others = close.filter((index) => !isBest(index));
  const runnersUp = bestIndexes(oneOfEach(others, entries, isOfYear), scoreOf, limit);
  const sure = rivals.every(isBest) && isLabelOf(label, wineAt(best));
  return {
    wines: [...vintages, ...runnersUp].slice(0, limit).map(wineAt),
    sure,
    missingYear: sure && label.years.length && !isOfYear(best) ? Math.max(...label.years) : null,
  };
}

/** The listed producer whose name a label has, if any. */
export function producerOn(catalog, text) {
  const label = readLabel(labelIndex(catalog).lexicon, text);
  return searchLabel(catalog, text).wines.find(({ producer }) => producerRuns(label, producer).length)
    ?.producer;
}
