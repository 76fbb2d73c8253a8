// Readers that turn a cell, as people type it, into a value. The catalog's schemas then judge the value.
import { parseDollars, parseTime, parseTimes } from '#core/catalog/typed.js';
import { fold } from '#core/text.js';
import { dateReader } from '../history/dates.js';
import { refuse } from './refusal.js';

const DECIMAL = /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i;
const THOUSANDS = /^\d{1,3}[.,]\d{3}$/;
const YES = ['yes', 'y', 'true', 't', '1', 'x', '✓'];
const NO = ['no', 'n', 'false', 'f', '0'];
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const DAY_GROUPS = new Map([
  ['daily', 'mon-sun'],
  ['every day', 'mon-sun'],
  ['everyday', 'mon-sun'],
  ['all', 'mon-sun'],
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun'],
]);

export const asWritten = (cell) => cell;
export const oneLine = (cell) => cell.replace(/\s+/g, ' ');

const REFORMATTED_NUMBER = /^(\d{1,3}([., ]\d{3})+|\d([.,]\d+)?E\+\d+|[０-９]+)$/i;

/** An id, or a name in its place. Read as written, a number that a spreadsheet has restyled would add a second record. */
export const identifier = (cell) =>
  REFORMATTED_NUMBER.test(oneLine(cell))
    ? refuse('looks like an id that a spreadsheet has reformatted; save this column as text')
    : cell.replace(/^(\d+)[.,]0$/, '$1');

export const idOrName = (cell) => identifier(oneLine(cell));

const decimal = (cell) => (DECIMAL.test(cell) ? Number(cell.replace(',', '.')) : refuse('is not a number'));

export const count = (cell) =>
  THOUSANDS.test(cell) ? refuse('could be read two ways; write it with no separator') : decimal(cell);

export function degrees(cell) {
  const [, number, side] = /^(.*?)\s*°?\s*([NSEW])?$/is.exec(cell.replace(/^[−–]/, '-'));
  return /[SW]/i.test(side ?? '') ? -Math.abs(decimal(number)) : decimal(number);
}

export const dollars = (cell, table) =>
  parseDollars(/e[-+]?\d+$/i.test(cell) ? String(decimal(cell)) : cell, table) ??
  refuse('is not an amount in dollars, such as 45 or $1,250.50');

export const priceTier = (cell) => (/^\$+$/.test(cell) ? cell.length : count(cell));

// Vivino writes U.V. for an unknown vintage, and CellarTracker 1001 for none.
const NO_VINTAGE = /^([nu]\.? ?v\.?|non.?vintage|1001)$/i;

export function vintage(cell) {
  // A spreadsheet may write a year as 2,019.
  const year = cell.replace(/^([12])[.,\s](\d{3})$/, '$1$2');
  return NO_VINTAGE.test(year) ? null : count(year);
}

export function yesOrNo(cell) {
  const word = cell.toLowerCase();
  return YES.includes(word) || (NO.includes(word) ? false : refuse('is not yes or no'));
}

/** Finds one of a closed list, in any case or spacing; `others` gives further names for its entries. */
export function choiceFinder(values, others = {}) {
  const key = (name) => fold(name).replaceAll(' ', '');
  const entries = [...values.map((value) => [value, value]), ...Object.entries(others)];
  const byKey = new Map(entries.map(([name, value]) => [key(name), value]));
  return (cell) => byKey.get(key(cell));
}

export function choice(values, others) {
  const find = choiceFinder(values, others);
  return (cell) => find(cell) ?? refuse(`must be one of: ${values.join(', ')}`);
}

export const listOf =
  (readItem, separator = /[;|,\n]/) =>
  (cell) =>
    cell
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean)
      .flatMap(readItem);

/** A list whose entries may hold commas. */
export const names = listOf(oneLine, /[;|\n]/);

const DURATION = /^(?:([\d.,]+) ?h(?:ours?|rs?)?)? ?(?:(\d+) ?m(?:inutes?|ins?)?)?$/i;

export function minutes(cell) {
  const [matched, hours = '0', rest = '0'] = DURATION.exec(cell) ?? [];
  return matched ? count(hours) * 60 + count(rest) : count(cell);
}

export const time = (cell) => parseTime(cell) ?? refuse('is not a time, such as 11:00 or 11am');

export const times = (cell) =>
  parseTimes(cell) ?? refuse('is not a clear list of times, such as 10:00;14:30 or 10am;2:30pm');

const ISO_DAY = /^\d{4}-\d\d-\d\d(?=$|[T ]00:00)/;
// The comma in "Dec 25, 2027" does not end an entry.
const DATE_SEPARATOR = /[;|\n]|,(?! ?\d{4}\s*(?:[;|,\n]|$))/;

// Each date stands alone, so 1/2/2028 is never settled by a neighbor that may have been typed another way.
const date = (text) =>
  ISO_DAY.exec(text)?.[0] ??
  (/\d{4}/.test(text) && !/T\d/.test(text) ? dateReader([text])(text)?.slice(0, 10) : null) ??
  refuse('is not a clear list of dates; write each as YYYY-MM-DD, as in 2027-12-25;2028-01-01');

export const dates = listOf((text) => date(oneLine(text)), DATE_SEPARATOR);

function weekday(name) {
  const start = fold(name).replace(/s$/, '');
  const at = start.length > 1 ? WEEKDAYS.findIndex((day) => day.startsWith(start)) : -1;
  return at >= 0 ? at : refuse('is not a list of days, such as Mon-Fri;Sun');
}

export const days = listOf((item) => {
  const ends = (DAY_GROUPS.get(fold(item)) ?? item).split(/[-–]| to /i).map(weekday);
  if (ends.length > 2) refuse('has a range with more than two ends');
  const length = ((ends.at(-1) - ends[0] + 7) % 7) + 1;
  return Array.from({ length }, (_, step) => ((ends[0] + step) % 7) + 1);
});
