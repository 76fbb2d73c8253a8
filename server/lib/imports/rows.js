// Turns a file into rows of checked values, or says of each row why it cannot.
import { OperatorError } from '../errors.js';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';
import { checkHeaders, locateColumns } from './headers.js';
import { quoted, Refusal } from './refusal.js';

// What exports write for "no value". A required cell is always taken at its word.
const NOTHING = /^(n\/a|#n\/a|na|null|none|nan|[-–—])$/i;
const CONTROL_CHARACTER = /(?![\t\n\r\v])\p{Cc}/u;

function readTable(text, kind, named) {
  if (!text.trim()) throw new OperatorError('The file is empty.');
  const isJson = /^\s*\{/.test(text);
  if (isJson && kind.cellsOfGeometry) return readGeoJson(text, kind.cellsOfGeometry);
  if (isJson || kind.onlyGeoJson) throw new OperatorError(`This import takes ${isJson ? 'CSV' : 'GeoJSON'}.`);
  const countKnown = (cells) => locateColumns(cells, kind.columns, named).size;
  return readCsv(text, { countKnown, maxRows: kind.maxRows });
}

function readCell(raw, { read, rule, required }, table) {
  const cell = raw
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .normalize();
  if (!cell && required) return new Refusal('is empty');
  if (!cell || (!required && NOTHING.test(cell))) return rule.safeParse(undefined).data ?? null;
  if (CONTROL_CHARACTER.test(cell)) return new Refusal(`${quoted(cell)} holds a control character`);
  try {
    const { success, data, error } = rule.safeParse(read(cell, table));
    return success ? data : new Refusal(`${quoted(cell)} ${error.issues[0].message}`);
  } catch (error) {
    if (error instanceof Refusal) return new Refusal(`${quoted(cell)} ${error.cause}`);
    throw error;
  }
}

// Most columns repeat a few values, so each distinct cell is read and checked once.
function columnReader(column, table) {
  const known = new Map();
  return (raw = '') => {
    let value = known.get(raw);
    if (value === undefined) known.set(raw, (value = readCell(raw, column, table)));
    return value;
  };
}

/** Gives { unit, rows: [{ at, values }], problems: [{ at, field, cause }], passedOver, headerOf, unused }. */
export function readRows(text, kind, named) {
  const table = readTable(text, kind, named);
  const { unit, headers, passedOver } = table;
  if (table.cutShort || table.rows.length > kind.maxRows)
    throw new OperatorError(
      `The file is over the limit of ${kind.maxRows.toLocaleString('en-US')} rows. Split it.`,
    );

  const positions = locateColumns(headers, kind.columns, named);
  checkHeaders(headers, positions, kind.columns, named);
  const readers = [...positions].map(([field, position]) => ({
    field,
    position,
    read: columnReader(kind.columns[field], table),
  }));

  const rows = [];
  const problems = [];
  for (const { at, cells, fault } of table.rows) {
    const values = {};
    const problemsBefore = problems.length;
    if (fault) problems.push({ at, cause: fault });
    else
      for (const { field, position, read } of readers) {
        const value = read(cells[position]);
        if (value instanceof Refusal) problems.push({ at, field, cause: value.cause });
        else values[field] = value;
      }
    if (problems.length === problemsBefore) rows.push({ at, values });
  }

  const used = new Set(positions.values());
  return {
    unit,
    rows,
    problems,
    passedOver,
    headerOf: Object.fromEntries([...positions].map(([field, position]) => [field, headers[position]])),
    unused: [...new Set(headers.filter((header, position) => header && !used.has(position)))],
  };
}
