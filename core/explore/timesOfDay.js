import { memoize } from '../collections.js';
import { valleyTime } from '../valley/time.js';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'];

const AFTERNOON = '12:00';
const EVENING = '16:00';

/** The part of the day in which an HH:mm time falls. */
export const timeOfDayOf = (time) =>
  time < AFTERNOON ? 'morning' : time < EVENING ? 'afternoon' : 'evening';

/** The valley's HH:mm at an ISO instant. The whole valley shares a few dozen starts a day. */
export const timeOfStart = memoize((start) => valleyTime(Date.parse(start)));

/** Whether an HH:mm time is in any of the chosen parts of the day, or none is chosen. */
export const isInTimesOfDay = (time, timesOfDay) =>
  !timesOfDay?.length || timesOfDay.includes(timeOfDayOf(time));
