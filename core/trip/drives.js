// The drives between the stops of an itinerary, and whether there is time for them.
import { isCalledOff } from '../booking/states.js';
import { compareText } from '../text.js';
import { driveMinutes, SPARE_MINUTES } from '../valley/driving.js';
import { MINUTE } from '../valley/time.js';
import { busyFrom, hasPosition, keepsBusy } from './itinerary.js';

const isStop = (item) => keepsBusy(item) && hasPosition(item) && !isCalledOff(item);

function problemOf(minutes, gap) {
  if (gap < minutes) return 'tooFar';
  return gap < minutes + SPARE_MINUTES ? 'tight' : null;
}

/** Null if they share a building or overlap, which `overlapsOf` tells of. */
function driveBetween(from, to) {
  const gap = (Date.parse(busyFrom(to)) - Date.parse(from.endsAt)) / MINUTE;
  const minutes = gap >= 0 && driveMinutes(from, to);
  return minutes ? { from, to, minutes, gap, problem: problemOf(minutes, gap) } : null;
}

/**
 * The drive to each stop from the one that ends last before it that day, as { from, to, minutes, gap, problem }.
 * `gap` is the minutes between them, and `problem` is 'tooFar', 'tight' or null.
 */
export function drivesAmong(items) {
  const stops = items.filter(isStop).sort((a, b) => compareText(busyFrom(a), busyFrom(b)));
  return stops.flatMap((to, index) => {
    const earlier = stops.slice(0, index).filter(({ date }) => date === to.date);
    const from = earlier.sort((a, b) => compareText(a.endsAt, b.endsAt)).at(-1);
    return (from && driveBetween(from, to)) ?? [];
  });
}

/** The drives to and from `item` that there would be too little time for, were it added to `items`. */
export const hurriedDrives = (item, items) =>
  drivesAmong([...items.filter(({ date }) => date === item.date), item]).filter(
    ({ from, to, problem }) => problem && (from === item || to === item),
  );
