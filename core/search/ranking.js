// What typed search and label search share: the wines in one order, and how to pick the best of them.
import { memoize } from '../collections.js';
import { compareText } from '../text.js';
import { bottlingOf } from '../wine/vintages.js';
import { wordsOf } from './words.js';

export const isYear = (word) => /^(18|19|20)\d\d$/.test(word);

/** A word that few of the wines carry says more than one that most do. */
export const rarity = (holders, wineCount) => Math.log((wineCount + 1) / Math.min(holders, wineCount));

/**
 * Each wine with the words of its producer, name and varietal. A wine's index in this list stands for it,
 * and breaks ties: by producer, then by name, then newest first.
 */
export const searchEntries = memoize(({ wines }) => {
  const wordsIn = memoize(wordsOf);
  return wines
    .map((wine) => ({
      wine,
      words: [wine.producer, wine.name, wine.varietal].flatMap((text) => wordsIn(text ?? '')),
      bottling: bottlingOf(wine),
    }))
    .sort((a, b) => compareText(a.bottling, b.bottling) || b.wine.vintage - a.wine.vintage);
});

/** The best `limit` indexes, without sorting the rest: "cab" matches a third of the valley. */
export function bestIndexes(indexes, scoreOf, limit) {
  const best = [];
  const beats = (score, index, other) =>
    score > other.score || (score === other.score && index < other.index);
  for (const index of indexes) {
    const score = scoreOf(index);
    let at = best.length;
    while (at > 0 && beats(score, index, best[at - 1])) at -= 1;
    if (at === limit) continue;
    best.splice(at, 0, { index, score });
    if (best.length > limit) best.pop();
  }
  return best.map(({ index }) => index);
}
