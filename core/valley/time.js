// The valley's calendar. Instants are epoch milliseconds, dates are YYYY-MM-DD and times are HH:mm;
// every date and time is Pacific, wherever the device or the server stands.
import { DateTime } from 'luxon';
import { memoize } from '../collections.js';

export const VALLEY_ZONE = 'America/Los_Angeles';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const HOURS_BEHIND_UTC = [8, 7];

export const inValley = (instant) => DateTime.fromMillis(instant, { zone: VALLEY_ZONE });
export const toIso = (instant) => new Date(instant).toISOString();

// A zone conversion costs tens of microseconds. Every availability query repeats the same few, and a long journal
// has thousands, of which only those in the hour that summer time moves past midnight need one.
const dateOfHour = memoize((hour) => {
  const [inWinter, inSummer] = HOURS_BEHIND_UTC.map((behind) => toIso((hour - behind) * HOUR).slice(0, 10));
  return inWinter === inSummer ? inWinter : inValley(hour * HOUR).toISODate();
});
const instantOf = memoize((local) => DateTime.fromISO(local, { zone: VALLEY_ZONE }).toMillis());

export const valleyDate = (instant) => dateOfHour(Math.floor(instant / HOUR));
export const valleyTime = (instant) => inValley(instant).toFormat('HH:mm');
export const valleyInstant = (date, time = '00:00') => instantOf(`${date}T${time}`);

const dateOfMidnight = memoize((instant) => toIso(instant).slice(0, 10));

export const addDays = (date, days) => dateOfMidnight(Date.parse(date) + days * DAY);
export const datesFrom = (date, count) => Array.from({ length: count }, (_, day) => addDays(date, day));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = memoize((date) => new Date(date).getUTCDay() || 7);
