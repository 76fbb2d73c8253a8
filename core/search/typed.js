// Search as one types. Every word may be unfinished, and one that starts no known word is treated as a typo.
// It uses only MiniSearch's word tree: its own search scores every match, which more than halves the rate of GET /wines.
import { distance } from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { memoize } from '../collections.js';
import { findVarietal } from '../taste/varietals.js';
import { fold } from '../text.js';
import {
  bestIndexes,
  invert,
  isYear,
  joinSpacedLetters,
  rarity,
  searchEntries,
  wordsOf,
} from './wordIndex.js';

export const TYPED_RESULTS = 20;

const MAX_WORDS = 12;
const MIN_TYPO_LENGTH = 4;
const MIN_DOUBLE_TYPO_LENGTH = 8;
const TYPO_FIT = 0.5;
// Among equal matches, the wine with fewer other words is the one that was meant.
const OTHER_WORD_COST = 0.001;

export const typedIndex = memoize((catalog) => {
  const entries = searchEntries(catalog);
  const aliasWords = memoize((varietal) => wordsOf(findVarietal(varietal)?.aliases.join(' ') ?? ''));
  const wordLists = entries.map(({ wine, words }) =>
    words.concat(fold(wine.style), aliasWords(wine.varietal), wine.vintage ? String(wine.vintage) : []),
  );
  return { entries, tree: SearchableMap.from(invert(wordLists)) };
});

const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );

function typosOf(tree, typed) {
  const edits = typed.length >= MIN_DOUBLE_TYPO_LENGTH ? 2 : 1;
  const whole = [...tree.fuzzyGet(typed, edits).values()].map(([indexes, apart]) => ({
    indexes,
    fit: TYPO_FIT / apart,
  }));
  const unfinished = [
    ...swapsOf(typed).flatMap((swapped) => [...tree.atPrefix(swapped)]),
    ...[...tree.atPrefix(typed.slice(0, 2))].filter(
      ([word]) => distance(typed, word.slice(0, typed.length)) === 1,
    ),
  ];
  return whole.concat(
    unfinished.map(([word, indexes]) => ({ indexes, fit: (TYPO_FIT * typed.length) / word.length })),
  );
}

/** The catalog's words that a typed word may stand for, as { indexes, fit }, best fit first. */
function readingsOf(tree, typed) {
  const begun = [...tree.atPrefix(typed)].map(([word, indexes]) => ({
    indexes,
    fit: typed.length / word.length,
  }));
  const mayBeTypo = !begun.length && typed.length >= MIN_TYPO_LENGTH && !isYear(typed);
  return (mayBeTypo ? typosOf(tree, typed) : begun).sort((a, b) => b.fit - a.fit);
}

/**
 * Gives { wines, total, partial, missingYear }: the wines that have the most of the typed words. `partial`
 * says that none has them all, and `missingYear` that none is of the typed year.
 */
export function searchTyped(catalog, text, limit = TYPED_RESULTS) {
  const { entries, tree } = typedIndex(catalog);
  const words = [...new Set(wordsOf(joinSpacedLetters(text)))].slice(0, MAX_WORDS);
  // All the numbers together count for less than one word, so "ridge 2018" is Ridge before it is 2018.
  const voteOf = (word) => (/^\d+$/.test(word) ? 1 : MAX_WORDS);
  const votes = new Uint8Array(entries.length);
  const scores = new Float32Array(entries.length);
  const lastVoter = new Uint8Array(entries.length);

  let leaders = [];
  let maxVotes = 0;
  words.forEach((word, voter) => {
    const readings = readingsOf(tree, word);
    const holders = readings.reduce((count, { indexes }) => count + indexes.length, 0);
    const [vote, weight] = [voteOf(word), rarity(holders, entries.length)];
    for (const { indexes, fit } of readings) {
      for (const index of indexes) {
        if (lastVoter[index] > voter) continue;
        lastVoter[index] = voter + 1;
        votes[index] += vote;
        scores[index] += weight * fit;
        if (votes[index] > maxVotes) [leaders, maxVotes] = [[], votes[index]];
        if (votes[index] === maxVotes) leaders.push(index);
      }
    }
  });

  const scoreOf = (index) => scores[index] - entries[index].words.length * OTHER_WORD_COST;
  const best = bestIndexes(leaders, scoreOf, limit).map((index) => entries[index]);
  const hasYear = (year) =>
    best.some((entry) => entry.wine.vintage === Number(year) || entry.words.includes(year));
  const missingYear = best.length > 0 && words.find((word) => isYear(word) && !hasYear(word));
  return {
    wines: best.map(({ wine }) => wine),
    total: leaders.length,
    partial:
      maxVotes > 0 && Math.floor(maxVotes / MAX_WORDS) < words.filter((word) => voteOf(word) > 1).length,
    missingYear: missingYear ? Number(missingYear) : null,
  };
}
