// Wine search as one types: the wines that have most of the typed words, the rarest and most complete words first.
import { memoize, sum } from '../collections.js';
import { bestIndexes, isYear, rarity, searchEntries } from './ranking.js';
import { indexWords, matchWords, MAX_TYPED_WORDS } from './words.js';

export const TYPED_RESULTS = 20;

// Among equal matches, the wine with fewer other words is the one that was meant.
const OTHER_WORD_COST = 0.001;

/** What a wine is found by. */
export const wineTexts = ({ producer, name, varietal, style, vintage }) => [
  producer,
  name,
  varietal,
  style,
  vintage && String(vintage),
];

export const typedIndex = memoize((catalog) => {
  const entries = searchEntries(catalog);
  return { entries, tree: indexWords(entries.map(({ wine }) => wineTexts(wine))) };
});

// All the numbers together count for less than one word, so "ridge 2018" is Ridge before it is 2018.
const votesOf = (word) => (/^\d+$/.test(word) ? 1 : MAX_TYPED_WORDS);

/** Gives the indexes of the wines with the most votes, how many that is, and every wine's score. */
function countVotes(words, wineCount) {
  const votes = new Uint8Array(wineCount);
  const scores = new Float32Array(wineCount);
  const wordsSeen = new Uint8Array(wineCount);
  let leaders = [];
  let maxVotes = 0;
  words.forEach(({ word, matches }, at) => {
    const vote = votesOf(word);
    const weight = rarity(sum(matches.map(({ indexes }) => indexes.length)), wineCount);
    for (const { indexes, fit } of matches) {
      for (const index of indexes) {
        if (wordsSeen[index] > at) continue;
        wordsSeen[index] = at + 1;
        votes[index] += vote;
        scores[index] += weight * fit;
        if (votes[index] > maxVotes) [leaders, maxVotes] = [[], votes[index]];
        if (votes[index] === maxVotes) leaders.push(index);
      }
    }
  });
  return { leaders, maxVotes, scores };
}

/**
 * Gives { wines, total, partial, missingYear }: the wines that have the most of the typed words. `missingYear`
 * says that they are one producer's, and lack only the typed year. `partial` says that they lack anything else.
 */
export function searchTyped(catalog, text, limit = TYPED_RESULTS) {
  const { entries, tree } = typedIndex(catalog);
  const words = matchWords(tree, text);
  const { leaders, maxVotes, scores } = countVotes(words, entries.length);
  const scoreOf = (index) => scores[index] - entries[index].words.length * OTHER_WORD_COST;
  const wines = bestIndexes(leaders, scoreOf, limit).map((index) => entries[index].wine);

  const missingVotes = leaders.length && sum(words.map(({ word }) => votesOf(word))) - maxVotes;
  const year = Number(words.find(({ word }) => isYear(word))?.word);
  const isOtherVintage = ({ producer, vintage }) => producer === wines[0].producer && vintage !== year;
  const lacksYear = missingVotes === 1 && year > 0 && leaders.every((at) => isOtherVintage(entries[at].wine));
  return {
    wines,
    total: leaders.length,
    partial: missingVotes > 0 && !lacksYear,
    missingYear: lacksYear ? year : null,
  };
}
