// Finds the catalog's words in recognized text, which splits words, spaces out letters, runs words
// together, loses their ends around the curve of the bottle, and confuses characters that look alike.
import { distance } from 'fastest-levenshtein';
import { groupBy, memoize } from '../collections.js';
import { COMPANY_WORDS, PLACES, SMALL_PRINT } from './labelPhrases.js';
import { isYear } from './ranking.js';
import { joinSpacedLetters, spellingsOf, wordsOf } from './words.js';

export const MIN_WORD_LENGTH = 3;

const MAX_WORD_LENGTH = 20;
const MAX_PHRASE_LENGTH = 32;
const MIN_PART_LENGTH = 4;
const MIN_MISREAD_LENGTH = 5;
const MIN_SHARE = 0.5;
// Pieces can join into a word by chance, so a joined word is trusted a little less.
const JOINED_TRUST = 0.9;
const AS_LETTER = { 0: 'o', 1: 'i', l: 'i', 5: 's', 8: 'b' };
const AS_DIGIT = { o: '0', i: '1', s: '5', b: '8' };

/** One spelling for all that look alike, so that "R1DGE", "RlDGE" and "RIDGE" are the same. */
export const shapeOf = (word) => word.replace(/[01l58]/g, (character) => AS_LETTER[character]);

const phraseShapeOf = (words) => shapeOf(words.join(''));
const PLACE_SHAPES = new Set(PLACES.map(phraseShapeOf));
const COMMON_PHRASES = new Set([...PLACE_SHAPES, ...SMALL_PRINT.map(phraseShapeOf)]);

/** The shapes of a producer's name on a label. "Hall Wines" may be just "Hall", but "Napa Cellars" is not "Napa". */
export const producerShapesOf = memoize((producer) =>
  spellingsOf(producer)
    .flatMap((words) => [words, words.filter((word) => !COMPANY_WORDS.has(word))])
    .map(phraseShapeOf)
    .filter((shape) => !COMMON_PHRASES.has(shape)),
);

// One wrong character in a word of five leaves its first two or its last three as they were.
const headOf = (shape) => shape.slice(0, 2);
const tailOf = (shape) => shape.slice(-3);

/** Makes terms, each with a `shape`, and the names of producers ready to be found. */
export function buildLexicon(terms, producers) {
  const byShape = new Map(terms.map((term) => [term.shape, term]));
  const termsByProducer = new Map();
  for (const producer of producers) {
    const words = wordsOf(producer).filter((word) => !COMPANY_WORDS.has(word));
    const own = words.flatMap((word) => byShape.get(shapeOf(word)) ?? []);
    for (const shape of producerShapesOf(producer))
      termsByProducer.set(shape, own.concat(termsByProducer.get(shape) ?? []));
  }
  return {
    byShape,
    termsByProducer,
    byHead: groupBy(terms, (term) => headOf(term.shape)),
    byTail: groupBy(terms, (term) => tailOf(term.shape)),
  };
}

/** Every stretch of neighboring pieces that is long enough, and short enough, to be a word or a phrase. */
function runsOf(pieces) {
  const runs = [];
  for (let first = 0; first < pieces.length; first += 1) {
    let shape = '';
    for (let last = first; last < pieces.length; last += 1) {
      shape += pieces[last].shape;
      if (last > first && shape.length > MAX_PHRASE_LENGTH) break;
      if (shape.length >= MIN_WORD_LENGTH) runs.push({ shape, pieces: pieces.slice(first, last + 1) });
    }
  }
  return runs;
}

const isMisreading = (shape, word) =>
  word.length >= MIN_MISREAD_LENGTH &&
  Math.abs(shape.length - word.length) <= 1 &&
  distance(shape, word) === 1;

/** How nearly a run is a word, from 0 to 1. */
function likeness({ shape, pieces }, word) {
  const [short, long] = shape.length < word.length ? [shape, word] : [word, shape];
  if (short.length < MIN_PART_LENGTH) return 0;
  if (isMisreading(shape, word)) return 1 - 1 / long.length;
  const share = short.length / long.length;
  const isPart = (short === shape || pieces.length === 1) && (long.startsWith(short) || long.endsWith(short));
  return isPart && share >= MIN_SHARE ? share : 0;
}

function yearOf({ shape, pieces }) {
  if (shape.length !== 4 || !/^[12li]/.test(pieces[0].word)) return [];
  const digits = shape.replace(/[oisb]/g, (letter) => AS_DIGIT[letter]);
  return isYear(digits) ? [Number(digits)] : [];
}

const UNMARKED = { isKnown: false, isCommon: false, isPlace: false };

const piecesOf = (text) =>
  text
    .replace(/(\p{L}{3})(\d{4})/gu, '$1 $2')
    .split('\n')
    .flatMap((words, line) =>
      wordsOf(words).map((word) => ({ word, line, shape: shapeOf(word), ...UNMARKED })),
    );

const mark = (run, flags) => run.pieces.forEach((piece) => Object.assign(piece, flags));

/**
 * Gives { pieces, runs, readings, years }. A piece is what stands between two spaces: `isKnown` says that it spells
 * something known, and `isCommon` that this is small print or, with `isPlace`, a place.
 * A reading is { term, trust, pieces }.
 */
export function readLabel({ byShape, termsByProducer, byHead, byTail }, text) {
  const pieces = piecesOf(text);
  const runs = runsOf(pieces);
  const readings = [];
  const note = (term, run, fit) =>
    readings.push({ term, pieces: run.pieces, trust: run.pieces.length === 1 ? fit : fit * JOINED_TRUST });

  // Longest first: once letters spell "zinfandel", they do not also spell "fan".
  const words = runs
    .filter(({ shape }) => byShape.has(shape))
    .sort((a, b) => b.shape.length - a.shape.length);
  for (const run of words) {
    if (run.pieces.length > 1 && run.pieces.every((piece) => piece.isKnown)) continue;
    note(byShape.get(run.shape), run, 1);
    mark(run, { isKnown: true });
  }

  // "Rutherford" is a place, except in "Rutherford Hill".
  const common = runs.filter(({ shape }) => COMMON_PHRASES.has(shape));
  const isInCommon = (run) =>
    common.some((phrase) => run.pieces.every((piece) => phrase.pieces.includes(piece)));
  for (const run of common)
    mark(run, { isKnown: true, isCommon: true, isPlace: PLACE_SHAPES.has(run.shape) });
  for (const run of runs) {
    if (!termsByProducer.has(run.shape) || isInCommon(run)) continue;
    mark(run, { ...UNMARKED, isKnown: true });
    for (const term of termsByProducer.get(run.shape)) note(term, run, 1);
  }

  // Only what spells nothing known may be a misreading: "ridge" is never "bridge".
  for (const run of runs) {
    if (run.shape.length > MAX_WORD_LENGTH || run.pieces.some((piece) => piece.isKnown)) continue;
    for (const terms of [byHead.get(headOf(run.shape)), byTail.get(tailOf(run.shape))]) {
      for (const term of terms ?? []) {
        const fit = term.isNumber ? 0 : likeness(run, term.shape);
        if (fit) note(term, run, fit);
      }
    }
  }
  return { pieces, runs, readings, years: runs.flatMap(yearOf) };
}

const wordsIn = (text) => joinSpacedLetters(text).split(/[^\p{L}\p{M}\p{N}'’&]+/u);
const isLegible = (word) => word.length >= MIN_WORD_LENGTH;

/** Recognized text on one line, without its specks. */
export const legibleText = (text) => wordsIn(text).filter(isLegible).join(' ');

/** The lines of recognized text that have a word in them, without their stray marks. */
export const legibleLines = (text) =>
  text
    .split('\n')
    .map(wordsIn)
    .filter((words) => words.some(isLegible))
    .map((words) => words.join(' ').trim());
