// Whether a label is a given wine's, and not only more like it than like any other wine that we list.
import { distance } from 'fastest-levenshtein';
import { memoize } from '../collections.js';
import { findVarietal, VARIETALS } from '../taste/varietals.js';
import { COMPANY_WORDS, DESIGNATIONS } from './labelPhrases.js';
import { MIN_WORD_LENGTH, producerShapesOf, shapeOf } from './labelWords.js';
import { spellingsOf, wordsOf } from './words.js';

const MIN_STRAY_LENGTH = 4;
const LETTERS_PER_MISREADING = 6;

const shapesOf = memoize((text) => wordsOf(text).map(shapeOf));
const COMPANY_SHAPES = new Set([...COMPANY_WORDS].map(shapeOf));
// A listing may have these in a wine's name though its label does not.
const OPTIONAL_SHAPES = new Set(shapesOf('napa valley california red white blend wine the and'));
const TELLING_SHAPES = new Set(
  [...DESIGNATIONS.keys(), ...VARIETALS.map(({ name }) => name)].flatMap(shapesOf),
);

/** The stretches of the label that spell the producer's whole name. Known words are never a misreading of it. */
export function producerRuns({ runs }, producer) {
  const names = producerShapesOf(producer);
  const isNear = (shape, name) => {
    const edits = name.length / LETTERS_PER_MISREADING;
    return Math.abs(shape.length - name.length) <= edits && distance(shape, name) <= edits;
  };
  const spellsName = ({ shape, pieces }) =>
    names.includes(shape) ||
    (pieces.some((piece) => !piece.isKnown) && names.some((name) => isNear(shape, name)));
  return runs.filter((run) => spellsName(run) && !run.pieces.every((piece) => piece.isCommon));
}

const requiredShapesOf = memoize((name) =>
  spellingsOf(name).map((words) =>
    words
      .filter((word) => word.length >= MIN_WORD_LENGTH && !/^\d{4}$/.test(word))
      .map(shapeOf)
      .filter((shape) => !OPTIONAL_SHAPES.has(shape)),
  ),
);

export const wasNameRead = ({ readings }, { name }) =>
  requiredShapesOf(name).some((shapes) =>
    shapes.every((shape) => readings.some(({ term }) => term.shape === shape)),
  );

/** Whether the wine's name is one of the label's lines, with nothing but a year beside it. */
export const isNameALine = ({ pieces }, { name }) => {
  const words = pieces.filter(({ word }) => !/^\d+$/.test(word));
  const lineOf = ({ line }) => words.flatMap((piece) => (piece.line === line ? piece.shape : [])).join('');
  return words.some(
    (piece) => piece.shape === shapesOf(name)[0] && lineOf(piece) === shapesOf(name).join(''),
  );
};

/** The pieces of the label that were read as any of the texts' words. */
function piecesReadAs({ pieces, readings }, texts) {
  const shapes = new Set(texts.filter(Boolean).flatMap(shapesOf));
  return [
    ...pieces.filter(({ shape }) => shapes.has(shape)),
    ...readings.filter(({ term }) => shapes.has(term.shape)).flatMap((reading) => reading.pieces),
  ];
}

/**
 * A word that the wine lacks tells against it if it is a grape or a designation, shares a line with the
 * wine's own words, or is on a line of words that other wines have.
 * Places and words such as "Estate" are all over a label, and count only on the line of the wine's name.
 */
function hasStrayWord(label, { producer, name, varietal, style }, ofProducer) {
  const ofWine = piecesReadAs(label, [
    name,
    varietal,
    style,
    ...(findVarietal(varietal ?? '')?.aliases ?? []),
  ]);
  const isPlain = ({ shape, isCommon }) => isCommon || COMPANY_SHAPES.has(shape);
  const linesOf = (pieces) => new Set(pieces.flatMap((piece) => (isPlain(piece) ? [] : piece.line)));
  const nameLines = linesOf(ofWine.filter((piece) => !ofProducer.includes(piece)));
  const producerLines = linesOf(ofProducer);
  const isStray = (piece) => {
    const { shape, line, isCommon, isPlace } = piece;
    if (isPlain(piece)) return nameLines.has(line) && (isPlace || !isCommon) && !OPTIONAL_SHAPES.has(shape);
    if (shapesOf(producer).includes(shape)) return false;
    const isKnownLine = label.pieces.every((other) => other.line !== line || other.isKnown);
    return isKnownLine || TELLING_SHAPES.has(shape) || nameLines.has(line) || producerLines.has(line);
  };
  return label.pieces
    .filter(({ word }) => word.length >= MIN_STRAY_LENGTH && !/\d/.test(word))
    .some((piece) => !ofWine.includes(piece) && !ofProducer.includes(piece) && isStray(piece));
}

/** Whether the label has the wine's producer and name, and nothing that makes it another wine. */
export function isLabelOf(label, wine) {
  const ofProducer = producerRuns(label, wine.producer).flatMap((run) => run.pieces);
  return ofProducer.length > 0 && wasNameRead(label, wine) && !hasStrayWord(label, wine, ofProducer);
}
