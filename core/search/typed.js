// Search as one types. Every word may be unfinished, and a word that begins nothing is taken for a typo.
import { distance } from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { oncePer } from '../collections.js';
import { findVarietal } from '../taste/varietals.js';
import { bestPlaces, invert, isYear, joinSpacedLetters, rarity, shelve, wordsOf } from './wordIndex.js';

export const TYPED_RESULTS = 20;

const MOST_WORDS = 12;
const SHORTEST_TYPO = 4;
const SHORTEST_DOUBLE_TYPO = 8;
const TYPO_FIT = 0.5;
// Among equal matches, the wine with fewer other words is the one that was meant.
const OTHER_WORD_COST = 0.001;

export const typedIndex = oncePer((catalog) => {
  const shelf = shelve(catalog);
  const kinds = new Map();
  const kindWords = ({ varietal, style }) => {
    const key = `${style} ${varietal}`;
    if (!kinds.has(key))
      kinds.set(key, wordsOf([style, ...(findVarietal(varietal)?.aliases ?? [])].join(' ')));
    return kinds.get(key);
  };
  const wordLists = shelf.map(({ wine, words }) =>
    words.concat(kindWords(wine), wine.vintage ? String(wine.vintage) : []),
  );
  return {
    shelf,
    tree: SearchableMap.from(invert(wordLists)),
    costs: Float32Array.from(shelf, ({ words }) => words.length * OTHER_WORD_COST),
    // Working space, cleared by each search: allocating it would cost more than the search.
    votes: new Uint8Array(shelf.length),
    scores: new Float32Array(shelf.length),
    lastVoter: new Uint8Array(shelf.length),
  };
});

const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

function typosOf(tree, typed) {
  const edits = typed.length >= SHORTEST_DOUBLE_TYPO ? 2 : 1;
  const whole = [...tree.fuzzyGet(typed, edits).values()].map(([places, apart]) => ({
    places,
    fit: TYPO_FIT / apart,
  }));
  const unfinished = [
    ...swapsOf(typed).flatMap((swapped) => [...tree.atPrefix(swapped)]),
    ...[...tree.atPrefix(typed.slice(0, 2))].filter(
      ([word]) => distance(typed, word.slice(0, typed.length)) === 1,
    ),
  ];
  return whole.concat(
    unfinished.map(([word, places]) => ({ places, fit: (TYPO_FIT * typed.length) / word.length })),
  );
}

/** The catalog's words that a typed word may stand for, as { places, fit }, best fit first. */
function readingsOf(tree, typed) {
  const begun = [...tree.atPrefix(typed)].map(([word, places]) => ({
    places,
    fit: typed.length / word.length,
  }));
  const mayBeTypo = !begun.length && typed.length >= SHORTEST_TYPO && !isYear(typed);
  return (mayBeTypo ? typosOf(tree, typed) : begun).sort((a, b) => b.fit - a.fit);
}

/**
 * Gives { wines, total, partial, missingYear }: the wines that have the most of the typed words. `partial`
 * says that none has them all, and `missingYear` that none is of the typed year.
 */
export function searchTyped(catalog, text, limit = TYPED_RESULTS) {
  const { shelf, tree, costs, votes, scores, lastVoter } = typedIndex(catalog);
  const words = [...new Set(wordsOf(joinSpacedLetters(text)))].slice(0, MOST_WORDS);
  // All the numbers together count for less than one word, so "ridge 2018" is Ridge before it is 2018.
  const voteOf = (word) => (/^\d+$/.test(word) ? 1 : MOST_WORDS);
  for (const space of [votes, scores, lastVoter]) space.fill(0);

  let leaders = [];
  let mostVotes = 0;
  words.forEach((word, voter) => {
    const readings = readingsOf(tree, word);
    const holders = readings.reduce((count, { places }) => count + places.length, 0);
    const [vote, weight] = [voteOf(word), rarity(holders, shelf.length)];
    for (const { places, fit } of readings) {
      for (const place of places) {
        if (lastVoter[place] > voter) continue;
        lastVoter[place] = voter + 1;
        votes[place] += vote;
        scores[place] += weight * fit;
        if (votes[place] > mostVotes) [leaders, mostVotes] = [[], votes[place]];
        if (votes[place] === mostVotes) leaders.push(place);
      }
    }
  });

  const best = bestPlaces(leaders, (place) => scores[place] - costs[place], limit).map(
    (place) => shelf[place],
  );
  const hasYear = (year) =>
    best.some((entry) => entry.wine.vintage === Number(year) || entry.words.includes(year));
  const missingYear = best.length > 0 && words.find((word) => isYear(word) && !hasYear(word));
  return {
    wines: best.map(({ wine }) => wine),
    total: leaders.length,
    partial:
      mostVotes > 0 && Math.floor(mostVotes / MOST_WORDS) < words.filter((word) => voteOf(word) > 1).length,
    missingYear: missingYear ? Number(missingYear) : null,
  };
}
