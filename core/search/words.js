// The word rules that every search box shares. What is typed matches as a prefix, joined or split, under
// another name for the same thing, and failing all those, with a typo.
import { distance } from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { memoize } from '../collections.js';
import { findVarietal } from '../taste/varietals.js';
import { fold } from '../text.js';

export const MAX_TYPED_WORDS = 12;

const MAX_JOINED_WORDS = 4;
const MIN_TYPO_LENGTH = 4;
const MIN_DOUBLE_TYPO_LENGTH = 8;
const TYPO_FIT = 0.5;

const ABBREVIATIONS = [
  ['st', 'saint'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
];
const OTHER_SPELLING = new Map(ABBREVIATIONS.flatMap((pair) => [pair, [pair[1], pair[0]]]));

/** What people call each style. */
export const STYLE_SYNONYMS = new Map([
  ['sparkling', ['champagne', 'bubbly', 'bubbles', 'fizz', 'prosecco', 'cava']],
  ['rosé', ['pink', 'blush', 'rosado', 'rosato']],
  ['dessert', ['sweet']],
]);

export const wordsOf = (text) => fold(text).split(' ').filter(Boolean);

export const joinSpacedLetters = (text) =>
  text.replace(/(?<!\S)\S( \S(?!\S)){2,}/g, (letters) => letters.replaceAll(' ', ''));

/** The words of a name, once for each way to spell it: "St. Clair & Son" is also "Saint Clair and Son". */
export function spellingsOf(name) {
  const words = wordsOf(name.replace(/[&+]/g, ' and '));
  const spellings = [words];
  if (words.some((word) => OTHER_SPELLING.has(word)))
    spellings.push(words.map((word) => OTHER_SPELLING.get(word) ?? word));
  return words.includes('and')
    ? spellings.flatMap((spelling) => [spelling, spelling.filter((word) => word !== 'and')])
    : spellings;
}

function synonymsOf(text) {
  const varietal = findVarietal(text);
  return varietal ? [varietal.name, ...varietal.aliases] : (STYLE_SYNONYMS.get(text) ?? []);
}

/**
 * Each word of a text and of its synonyms, alone and run together with the words after it, as [term, minTyped].
 * Words run together add nothing until more than the first has been typed.
 */
const termsOf = memoize((text) =>
  [text, ...synonymsOf(text)].flatMap(spellingsOf).flatMap((words) =>
    words.flatMap((word, at) => [
      [word, 1],
      [words.slice(at, at + MAX_JOINED_WORDS).join(''), word.length + 1],
    ]),
  ),
);

/** A tree of the terms in each record's list of texts. */
export function indexWords(textLists) {
  const terms = new Map();
  // Thousands of records share a town or a grape, so each text is taken apart once.
  for (const [text, indexes] of invert(textLists)) {
    for (const [term, minTyped] of termsOf(text)) {
      if (!terms.has(term)) terms.set(term, { minTyped, lists: new Set() });
      const entry = terms.get(term);
      entry.minTyped = Math.min(entry.minTyped, minTyped);
      entry.lists.add(indexes);
    }
  }
  return SearchableMap.from(terms);
}

const indexesOf = memoize(({ lists }) => [].concat(...lists));

/** From each record's keys to each key's records, by their indexes. Blank keys are left out. */
export function invert(keyLists) {
  const byKey = new Map();
  keyLists.forEach((keys, index) => {
    for (const key of keys) {
      const indexes = byKey.get(key);
      if (key && !indexes) byKey.set(key, [index]);
      else if (key && indexes[indexes.length - 1] !== index) indexes.push(index);
    }
  });
  return byKey;
}

const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );

const termsAt = (tree, prefix, length = prefix.length) =>
  [...tree.atPrefix(prefix)]
    .filter(([, { minTyped }]) => length >= minTyped)
    .map(([term, entry]) => ({ term, entry, fit: length / term.length }));

function typosOf(tree, typed) {
  const edits = typed.length >= MIN_DOUBLE_TYPO_LENGTH ? 2 : 1;
  const whole = [...tree.fuzzyGet(typed, edits).values()].map(([entry, apart]) => ({
    entry,
    fit: 1 / apart,
  }));
  const swapped = swapsOf(typed).flatMap((swap) => termsAt(tree, swap));
  const unfinished = termsAt(tree, typed.slice(0, 2), typed.length).filter(
    ({ term }) => distance(typed, term.slice(0, typed.length)) === 1,
  );
  return [...whole, ...swapped, ...unfinished].map(({ entry, fit }) => ({ entry, fit: fit * TYPO_FIT }));
}

/** A grape's name is kept as one word, so that Cabernet Sauvignon and Chenin Blanc are not "sauvignon blanc". */
function typedWordsOf(text) {
  const words = [];
  for (const word of wordsOf(joinSpacedLetters(text)).slice(0, MAX_TYPED_WORDS)) {
    // A last "and" may be the start of "Anderson".
    if (words.at(-1) === 'and') words.pop();
    words.push(words.length && findVarietal(`${words.at(-1)} ${word}`) ? words.pop() + word : word);
  }
  return words;
}

/**
 * Gives { word, matches } for each typed word. A match is { indexes, fit }: some records, and how well their term
 * fits the word, up to 1. The best fit comes first.
 */
export function matchWords(tree, text) {
  return typedWordsOf(text).map((word, at, words) => {
    // "jack" finds PlumpJack after "plump".
    const prefixes = words.slice(0, at + 1).map((_, first) => words.slice(first, at + 1).join(''));
    const begun = prefixes.flatMap((prefix) => termsAt(tree, prefix));
    const mayBeTypo = !begun.length && word.length >= MIN_TYPO_LENGTH && !/\d/.test(word);
    const terms = (mayBeTypo ? typosOf(tree, word) : begun).sort((a, b) => b.fit - a.fit);
    return { word, matches: terms.map(({ entry, fit }) => ({ indexes: indexesOf(entry), fit })) };
  });
}
