import { indexWords, matchWords } from './words.js';

/**
 * Gives a function from typed text to the records that have every word of it, in their own order. Blank text
 * finds them all. `textsOf(record)` lists the texts to find it by, of which a grape or a style must be one by
 * itself to be found by its synonyms. The first search builds an index, so keep the finder while its records last.
 */
export function createFinder(records, textsOf) {
  let tree;
  return (text) => {
    if (!text.trim()) return records;
    tree ??= indexWords(records.map(textsOf));
    const words = matchWords(tree, text);
    const wordsFound = new Uint8Array(records.length);
    words.forEach(({ matches }, at) => {
      for (const { indexes } of matches)
        for (const index of indexes) if (wordsFound[index] === at) wordsFound[index] += 1;
    });
    return records.filter((_, index) => wordsFound[index] === words.length);
  };
}
