// Reads a column of dates as an app exports them, or as a spreadsheet has saved them again.
import { DateTime } from 'luxon';
import { toIso } from '#core/valley/time.js';

const DATE_AND_TIME = /^(.*?)(?:,? (\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)? ?([ap]m)?(?: ?(?:utc|z))?)?$/i;
const NUMBERS = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;
const WORDED = ['MMMM d yyyy', 'MMM d yyyy', 'd MMMM yyyy', 'd MMM yyyy', 'd MMM yy'];
const MONTHS = 12;
// A day with no time is put at an hour of UTC that is the same day in the valley.
const MIDDAY = { hour: 20 };

const numbersIn = (cell) => NUMBERS.exec(DATE_AND_TIME.exec(cell)[1])?.slice(1).map(Number);

/** Whether 01/02/2024 has its day first, as the column's other dates show; null if they do not. */
function hasDayFirst(cells) {
  const dates = cells.map(numbersIn).filter((numbers) => numbers?.[0] <= 31);
  const [first, second] = [0, 1].map((place) => dates.some((numbers) => numbers[place] > MONTHS));
  return first === second ? null : first;
}

function dayOf(text, dayFirst) {
  const [first, second, third] = numbersIn(text) ?? [];
  if (first > 31) return { year: first, month: second, day: third };
  if (first === undefined) {
    const words = text.replace(/[-,\s]+/g, ' ');
    const dates = WORDED.map((format) => DateTime.fromFormat(words, format, { locale: 'en-US' }));
    return dates.find(({ isValid }) => isValid)?.toObject();
  }
  if (dayFirst === null && first !== second) return undefined;
  const [day, month] = dayFirst ? [first, second] : [second, first];
  return { year: third < 100 ? 2000 + third : third, month, day };
}

function dateTimeOf(cell, dayFirst) {
  if (/^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[-+][\d:]+)?$/.test(cell))
    return DateTime.fromISO(cell.replace(' ', 'T'), { zone: 'utc' });
  const [, text, hours, minute, second = 0, half] = DATE_AND_TIME.exec(cell);
  const day = dayOf(text, dayFirst);
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const time = hours ? { hour, minute: Number(minute), second: Number(second) } : MIDDAY;
  return day && DateTime.fromObject({ ...day, ...time }, { zone: 'utc' });
}

/** Gives a function from one of these one-line `cells` to its instant, or to null if that is not clear. */
export function dateReader(cells) {
  const dayFirst = hasDayFirst(cells);
  return (cell) => {
    const date = dateTimeOf(cell, dayFirst);
    return date?.isValid && date.year >= 1900 ? toIso(date.toMillis()) : null;
  };
}
