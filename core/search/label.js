// Ranks wines by the words read from a label, then lets its year choose among those that fit best.
import { oncePer, sum } from '../collections.js';
import { buildLexicon, readLabel, shapeOf, SHORTEST_WORD } from './labelWords.js';
import { bestPlaces, invert, rarity, shelve, wordsOf } from './wordIndex.js';

export const LABEL_RESULTS = 8;

// Scraps of words support a match, but cannot make one alone.
const LEAST_TRUST = 0.7;
const RUNNER_UP_SHARE = 0.5;
const PRODUCER_SHARE = 0.6;

const NO_MATCH = { wines: [], sure: false, missingYear: null };

export const labelIndex = oncePer((catalog) => {
  const shelf = shelve(catalog);
  const printed = shelf.map(({ wine, words }) =>
    words.filter((word) => word.length >= SHORTEST_WORD && Number(word) !== wine.vintage),
  );
  const terms = new Map();
  for (const [word, places] of invert(printed)) {
    const shape = shapeOf(word);
    const merged = terms.has(shape) ? [...new Set([...terms.get(shape).places, ...places])] : places;
    terms.set(shape, {
      shape,
      places: merged,
      weight: rarity(merged.length, shelf.length),
      isNumber: /^\d+$/.test(word),
    });
  }
  const fullWeights = new Float64Array(shelf.length);
  for (const { places, weight } of terms.values()) for (const place of places) fullWeights[place] += weight;
  return { shelf, fullWeights, lexicon: buildLexicon([...terms.values()]) };
});

/** Gives the places that have a well-read word, and for every place the weight of its words that were read. */
function weighWines({ shelf }, trust) {
  const read = new Float64Array(shelf.length);
  const isFound = new Uint8Array(shelf.length);
  const found = [];
  for (const [{ places, weight, isNumber }, certainty] of trust) {
    const standsAlone = certainty >= LEAST_TRUST && !isNumber;
    for (const place of places) {
      read[place] += weight * certainty;
      if (!standsAlone || isFound[place]) continue;
      isFound[place] = 1;
      found.push(place);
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
function oneOfEach(places, shelf, isOfYear) {
  const chosen = new Map();
  for (const place of places) {
    const { family } = shelf[place];
    if (!chosen.has(family) || isOfYear(place)) chosen.set(family, place);
  }
  return [...chosen.values()];
}

/**
 * Gives { wines, sure, missingYear }. `sure` says that the first wine's producer was read and that no other
 * wine fits as well. `missingYear` is the label's year when none of the best-fitting wines has it.
 */
export function searchLabel(catalog, text, limit = LABEL_RESULTS) {
  const index = labelIndex(catalog);
  const { shelf, fullWeights, lexicon } = index;
  const { trust, years } = readLabel(lexicon, text);
  const { found, read } = weighWines(index, trust);
  if (!found.length) return NO_MATCH;

  // A wine whose every word was read beats one that also has words which the label lacks.
  const scoreOf = (place) => read[place] * (1 + read[place] / fullWeights[place]);
  const isOfYear = (place) => years.includes(shelf[place].wine.vintage);
  const [first] = bestPlaces(found, scoreOf, 1);
  const leastScore = scoreOf(first) * RUNNER_UP_SHARE;
  const close = found.filter((place) => scoreOf(place) >= leastScore);
  const fitBest = close.filter((place) => read[place] === read[first]);
  const ofYear = fitBest.filter(isOfYear);
  const leaders = bestPlaces(ofYear.length ? ofYear : fitBest, scoreOf, limit);
  const others = close.filter((place) => read[place] !== read[first]);
  const runnersUp = bestPlaces(oneOfEach(others, shelf, isOfYear), scoreOf, limit);

  const { wine, family } = shelf[leaders[0]];
  return {
    wines: [...leaders, ...runnersUp].slice(0, limit).map((place) => shelf[place].wine),
    sure: leaders.every((place) => shelf[place].family === family) && wasProducerRead(index, trust, wine),
    missingYear: years.length && !ofYear.length ? Math.max(...years) : null,
  };
}
