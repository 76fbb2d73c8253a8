// Finds the catalog's words in recognized text, which splits words, spaces out letters, runs words
// together, loses their ends around the curve of the bottle, and confuses characters that look alike.
import { distance } from 'fastest-levenshtein';
import { groupBy } from '../collections.js';
import { isYear, joinSpacedLetters, wordsOf } from './wordIndex.js';

export const MIN_WORD_LENGTH = 3;

const MAX_WORD_LENGTH = 20;
const MIN_PART_LENGTH = 4;
const MIN_MISREAD_LENGTH = 5;
const MIN_SHARE = 0.5;
// Pieces can join into a word by chance, so a joined word is trusted a little less.
const JOINED_TRUST = 0.9;
const AS_LETTER = { 0: 'o', 1: 'i', l: 'i', 5: 's', 8: 'b' };
const AS_DIGIT = { o: '0', i: '1', s: '5', b: '8' };

/** One spelling for all that look alike, so that "R1DGE", "RlDGE" and "RIDGE" are the same. */
export const shapeOf = (word) => word.replace(/[01l58]/g, (character) => AS_LETTER[character]);

// One wrong character in a word of five leaves its first two or its last three as they were.
const headOf = (shape) => shape.slice(0, 2);
const tailOf = (shape) => shape.slice(-3);

/** Makes terms, each with a `shape`, ready to be found. */
export const buildLexicon = (terms) => ({
  byShape: new Map(terms.map((term) => [term.shape, term])),
  byHead: groupBy(terms, (term) => headOf(term.shape)),
  byTail: groupBy(terms, (term) => tailOf(term.shape)),
});

/** Every stretch of neighboring pieces that is long enough, and short enough, to be one word. */
function runsOf(pieces) {
  const shapes = pieces.map(shapeOf);
  const runs = [];
  for (let first = 0; first < shapes.length; first += 1) {
    let shape = '';
    for (let last = first; last < shapes.length; last += 1) {
      shape += shapes[last];
      if (last > first && shape.length > MAX_WORD_LENGTH) break;
      if (shape.length >= MIN_WORD_LENGTH) runs.push({ shape, first, last });
    }
  }
  return runs;
}

/** How nearly a run is a word, from 0 to 1. */
function likeness({ shape, first, last }, word) {
  const [short, long] = shape.length < word.length ? [shape, word] : [word, shape];
  if (short.length < MIN_PART_LENGTH) return 0;
  const isMisread =
    word.length >= MIN_MISREAD_LENGTH && long.length - short.length <= 1 && distance(short, long) === 1;
  if (isMisread) return 1 - 1 / long.length;
  const share = short.length / long.length;
  const isPart = (short === shape || first === last) && (long.startsWith(short) || long.endsWith(short));
  return isPart && share >= MIN_SHARE ? share : 0;
}

function yearOf({ shape, first }, pieces) {
  if (shape.length !== 4 || !/^[12li]/.test(pieces[first])) return [];
  const digits = shape.replace(/[oisb]/g, (letter) => AS_DIGIT[letter]);
  return isYear(digits) ? [Number(digits)] : [];
}

/** Gives { trust, years }: how surely each term was read, from 0 to 1, and every year on the label. */
export function readLabel({ byShape, byHead, byTail }, text) {
  const pieces = wordsOf(text.replace(/(\p{L}{3})(\d{4})/gu, '$1 $2'));
  const runs = runsOf(pieces);
  const trust = new Map();
  const note = (term, { first, last }, fit) =>
    trust.set(term, Math.max(trust.get(term) ?? 0, first === last ? fit : fit * JOINED_TRUST));

  // Longest first: once letters spell "zinfandel", they do not also spell "fan".
  const spent = pieces.map(() => false);
  const exact = runs
    .filter(({ shape }) => byShape.has(shape))
    .sort((a, b) => b.shape.length - a.shape.length);
  for (const run of exact) {
    if (run.first < run.last && !spent.slice(run.first, run.last + 1).includes(false)) continue;
    note(byShape.get(run.shape), run, 1);
    spent.fill(true, run.first, run.last + 1);
  }

  // Only what spells no known word may be a misreading: "ridge" is never "bridge".
  for (const run of runs) {
    if (spent.slice(run.first, run.last + 1).includes(true)) continue;
    for (const terms of [byHead.get(headOf(run.shape)), byTail.get(tailOf(run.shape))]) {
      for (const term of terms ?? []) {
        const fit = term.isNumber ? 0 : likeness(run, term.shape);
        if (fit) note(term, run, fit);
      }
    }
  }
  return { trust, years: runs.flatMap((run) => yearOf(run, pieces)) };
}

/** Recognized text without its specks and line breaks, to show or to correct by hand. */
export const legibleText = (text) =>
  joinSpacedLetters(text)
    .split(/[^\p{L}\p{M}\p{N}'’]+/u)
    .filter((word) => word.length >= MIN_WORD_LENGTH)
    .join(' ');
