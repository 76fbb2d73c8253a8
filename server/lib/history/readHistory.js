// Reads Vivino's download, or our own CSV, into ratings. Every row that holds anything is a rating or is skipped.
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { unescapeCell } from '#core/csv.js';
import { MAX_NOTE_LENGTH, visit, wineLabel } from '#core/schemas/rating.js';
import { grapeOf } from '#core/taste/grapeOf.js';
import { fold } from '#core/text.js';
import { MAX_HISTORY_ROWS, wholeStars } from '#core/wine/history.js';
import { OperatorError } from '../errors.js';
import { count, oneLine, vintage } from '../imports/cells.js';
import { readCsv } from '../imports/csv.js';
import { checkHeaders, locateColumns } from '../imports/headers.js';
import { quoted, Refusal, refuse } from '../imports/refusal.js';
import { decodeText } from '../imports/text.js';
import { dateReader } from './dates.js';

// Ours under their own names, and Vivino's as aliases. "Average rating" is other people's, and is never read.
const COLUMNS = {
  producer: { aliases: ['winery'] },
  name: { aliases: ['wine name'] },
  stars: { aliases: ['your rating'] },
  note: { aliases: ['your review'] },
  style: { aliases: ['wine type'] },
  ratedAt: { aliases: ['scan date'] },
  regionalStyle: { aliases: ['regional wine style'] },
  ...Object.fromEntries(
    'vintage varietal region country personalNote visitDate visitWinery visitWineryId wineId'
      .split(' ')
      .map((name) => [name, {}]),
  ),
};
const NEEDED = { name: 'Wine name', producer: 'Winery', stars: 'Your rating' };

const STYLES = new Map([...WINE_STYLES.map((style) => [fold(style), style]), ['fortified', 'dessert']]);
const NO_VALUE = /^(|n\/a|#n\/a|na|null|none|nan|[-–—])$/i;
const UNKNOWN_PRODUCER = 'Unknown producer';
const MAX_DATE_LENGTH = 40;

function readTable(bytes) {
  if (bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04')))
    throw new OperatorError(
      'This is a ZIP file or a workbook. Unzip it, or save it as CSV, and choose the CSV file.',
    );
  const text = decodeText(bytes);
  if (!text.trim()) throw new OperatorError('The file is empty.');
  if (/^\s*[{[]\s*["{]/.test(text)) throw new OperatorError('This is a JSON file. Choose a CSV file.');

  const countKnown = (cells) => locateColumns(cells, COLUMNS, {}).size;
  const table = readCsv(text, { countKnown, maxRows: MAX_HISTORY_ROWS });
  const positions = locateColumns(table.headers, COLUMNS, {});
  const missing = Object.keys(NEEDED).find((field) => !positions.has(field));
  if (missing)
    throw new OperatorError(
      `The file has no "${NEEDED[missing]}" or "${missing}" column. Choose Vivino's full_wine_list.csv, or ratings exported from this app.`,
    );
  checkHeaders(table.headers, positions, COLUMNS, {});
  if (table.cutShort || table.rows.length > MAX_HISTORY_ROWS)
    throw new OperatorError(`The file has over ${MAX_HISTORY_ROWS.toLocaleString('en-US')} rows. Split it.`);
  return { ...table, positions };
}

const tidy = (cell = '') => unescapeCell(cell.replace(/[\u200B\uFEFF]/g, '').trim()).normalize();

/** Null for a cell with no value. A refusal names the column and the cell. */
function readCell(field, cell, read) {
  try {
    return NO_VALUE.test(cell) ? null : read(cell);
  } catch (error) {
    if (error instanceof Refusal) refuse(`the ${field} ${quoted(cell)} ${error.cause}`);
    throw error;
  }
}

function readStars(cell) {
  const stars = count(cell);
  if (stars < 0 || stars > 5) refuse('is not from 1 to 5');
  return stars && wholeStars(stars);
}

function readLabel(cells) {
  const style = STYLES.get(fold(cells.style).replace(/ wine$/, '')) ?? null;
  const { success, data, error } = wineLabel.safeParse({
    producer: oneLine(cells.producer) || UNKNOWN_PRODUCER,
    name: oneLine(cells.name),
    vintage: readCell('vintage', cells.vintage, vintage),
    // In our own file, a grape that its owner left out stays out.
    varietal: oneLine(cells.varietal) || (cells.wineId ? null : grapeOf({ ...cells, style })),
    style,
  });
  return success ? data : refuse(`the ${error.issues[0].path[0]} ${error.issues[0].message}`);
}

function readRating(cells, stars, readDate) {
  const wholeNote = [cells.note, cells.personalNote].filter(Boolean).join('\n\n');
  const isLong = wholeNote.length > MAX_NOTE_LENGTH;
  const createdAt = readDate(cells.ratedAt) ?? undefined;
  const date = readDate(cells.visitDate)?.slice(0, 10);
  const place = { wineryId: cells.visitWineryId, wineryName: cells.visitWinery };
  const visited = visit.safeParse({ ...place, date }).data;
  return {
    wine: readLabel(cells),
    givenId: cells.wineId,
    country: cells.country,
    stars,
    note: isLong ? `${wholeNote.slice(0, MAX_NOTE_LENGTH - 1).replace(/\p{Cs}$/u, '')}…` : wholeNote,
    createdAt,
    visit: visited,
    warnings: [
      isLong && { code: 'note_shortened', why: `the note was cut to ${MAX_NOTE_LENGTH} characters` },
      !createdAt &&
        !NO_VALUE.test(cells.ratedAt) && {
          code: 'date_unclear',
          why: `the date ${quoted(cells.ratedAt)} is not clear, so today's is used; write it as YYYY-MM-DD`,
        },
      !visited &&
        (cells.visitDate || cells.visitWinery) && {
          code: 'visit_unclear',
          why: 'the visit lacks a clear date, winery or winery id, and is left out',
        },
    ].filter(Boolean),
  };
}

/** Gives { ratings, skipped }, each entry with its `line` and `title`. A wrong file is an OperatorError. */
export function readHistory(bytes) {
  const { rows, passedOver, positions } = readTable(bytes);
  const named = rows.map((row) =>
    Object.fromEntries(Object.keys(COLUMNS).map((field) => [field, tidy(row.cells[positions.get(field)])])),
  );
  const asDate = (cell) => oneLine(cell.slice(0, MAX_DATE_LENGTH));
  const readClearDate = dateReader(
    named.flatMap(({ ratedAt, visitDate }) => [ratedAt, visitDate].map(asDate)),
  );
  const readDate = (cell) => (cell ? readClearDate(asDate(cell)) : null);

  const ratings = [];
  const skipped = passedOver.map(({ at, why }) => ({ line: at, title: '', code: 'not_rated', why }));
  rows.forEach(({ at: line, fault }, index) => {
    const cells = named[index];
    const title = oneLine(`${cells.producer} ${cells.name} ${cells.vintage}`).trim();
    try {
      if (fault) refuse(`the row ${fault}`);
      const stars = readCell('rating', cells.stars, readStars);
      if (stars) ratings.push({ line, title, ...readRating(cells, stars, readDate) });
      else skipped.push({ line, title, code: 'not_rated', why: 'the row has no rating of yours' });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push({ line, title, code: 'unreadable', why: error.cause });
    }
  });
  return { ratings, skipped };
}
