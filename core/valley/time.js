// The valley's calendar. Instants are epoch milliseconds, dates are YYYY-MM-DD and times are HH:mm;
// every date and time is Pacific, wherever the device or the server stands.
import { DateTime } from 'luxon';

export const VALLEY_ZONE = 'America/Los_Angeles';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const MOST_REMEMBERED = 20_000;

// A zone conversion costs tens of microseconds, and every availability query repeats the same few.
function remembering(convert) {
  const known = new Map();
  return (key) => {
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, convert(key));
    }
    return known.get(key);
  };
}

export const inValley = (instant) => DateTime.fromMillis(instant, { zone: VALLEY_ZONE });
export const toIso = (instant) => new Date(instant).toISOString();

const dateOfHour = remembering((hour) => inValley(hour * HOUR).toISODate());
const instantOf = remembering((local) => DateTime.fromISO(local, { zone: VALLEY_ZONE }).toMillis());

export const valleyDate = (instant) => dateOfHour(Math.floor(instant / HOUR));
export const valleyTime = (instant) => inValley(instant).toFormat('HH:mm');
export const valleyInstant = (date, time = '00:00') => instantOf(`${date}T${time}`);

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const datesFrom = (date, count) => Array.from({ length: count }, (_, day) => addDays(date, day));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
