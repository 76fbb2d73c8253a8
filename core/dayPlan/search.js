// Finds the day that is worth most, by branch and bound. It builds days stop by stop, and gives up on one as soon
// as even its best possible ending could not beat the best day so far.
import { lazy, memoize, sum } from '../collections.js';
import { minutesFrom, SPARE_MINUTES } from '../valley/driving.js';
import { areAlike, REPEAT_PENALTY, waitPenalty } from './worth.js';

// Where very many days are equally good, the search stops here with the best that it has.
const MAX_PARTIAL_DAYS = 2000;
// Sums of the same numbers in another order can differ by this much.
const ROUNDING = 1e-6;

/**
 * Where the party stands after going on to `stop`, or null if it cannot be there in time. A point in the day is
 * { stop, start, freeAt, drive, gain, access, providerId, addedSince }; the last three tell of the last stop with a
 * position, and `addedSince` is whether the planner has added anything since the last booking.
 */
function goOn({ from, until }, point, stop) {
  const drive = stop.access ? minutesFrom(point.access, stop.access) : 0;
  const ready = point.freeAt + drive + (stop.kind === 'freeHour' ? 0 : SPARE_MINUTES);
  // Two things that the traveler planned too close together are no reason to refuse the rest of the day.
  const isExcused = stop.item && !point.addedSince;
  const start = isExcused ? stop.earliest : Math.max(stop.earliest, ready);
  if (start > stop.latest) return null;
  // Before the first stop nobody waits: they leave later.
  const wait = point.stop ? Math.min(start, until) - Math.max(ready, from) : 0;
  return {
    stop,
    start,
    freeAt: Math.max(point.freeAt, start + stop.minutes),
    drive,
    gain: stop.worth - drive - waitPenalty(wait),
    access: stop.access ?? point.access,
    providerId: stop.access ? stop.providerId : point.providerId,
    addedSince: !stop.item || (!stop.access && point.addedSince),
  };
}

/**
 * What is still to do, as { tasks, mostWorth, deadline, endings }. A task is { choices, rest }: doing one of its
 * choices leaves `rest()` to do. A choice is { stop, home }, with the drive from there back to the start.
 */
function todoList({ origin, planned }, needs) {
  const choicesAmong = (stops) =>
    stops
      .map((stop) => ({ stop, home: stop.access ? minutesFrom(stop.access, origin.access) : 0 }))
      .sort((a, b) => b.stop.worth - b.home - (a.stop.worth - a.home));
  const choicesByNeed = needs.map(({ choices }) => choicesAmong(choices));
  const most = (choices, field) => Math.max(...choices.map(({ stop }) => stop[field]));

  // `key` lists how many of each need are left. The itinerary is one more need, whose only choice is its next stop.
  const todoFor = memoize((key) => {
    const counts = key.split(',').map(Number);
    const tasks = [...counts.keys()]
      .filter((need) => counts[need] > 0)
      .map((need) => ({
        count: counts[need],
        choices: choicesByNeed[need] ?? choicesAmong([planned.at(-counts[need])]),
        rest: lazy(() => todoFor(counts.map((count, at) => count - Number(at === need)).join())),
      }));
    return {
      tasks,
      mostWorth: sum(tasks.map(({ count, choices }) => count * most(choices, 'worth'))),
      deadline: Math.min(...tasks.map(({ choices }) => most(choices, 'latest'))),
      endings: new Map(),
    };
  });
  return todoFor([...needs.map(({ count }) => count), planned.length].join());
}

const isAdded = ({ item }) => !item;
const isSameProvider = (stop, other) =>
  isAdded(stop) && stop.providerId && stop.providerId === other.providerId;

/** The best day as { points, worth }, or null if there is none. It meets `needs` within an `outline` from `outlineDay`. */
export function bestDay(outline, needs) {
  const { origin } = outline;

  /** Calls `visit` with each next point that might lead to more than `floor()`, and what would be left to do. */
  function forEachNext(point, todo, floor, visit) {
    if (point.addedSince && point.freeAt > todo.deadline) return;
    for (const task of todo.tasks) {
      const rest = task.rest();
      for (const { stop, home } of task.choices) {
        // No way home by other stops is shorter than the direct one.
        const atMostAfter = rest.mostWorth - home;
        if (stop.worth + atMostAfter <= floor()) break;
        if (isAdded(stop) && (stop.latest < point.freeAt || isSameProvider(stop, point))) continue;
        if (stop.worth + (rest.endings.get(stop) ?? Infinity) <= floor()) continue;
        const next = goOn(outline, point, stop);
        if (next && next.gain + atMostAfter > floor()) visit(next, rest);
      }
    }
  }

  /** The most that the rest of a day could add, the drive home included, if repeats were allowed and cost nothing. */
  function bestEnding(point, todo) {
    if (!todo.tasks.length) return -minutesFrom(point.access, origin.access);
    if (todo.endings.has(point.stop)) return todo.endings.get(point.stop);
    let most = -Infinity;
    forEachNext(
      point,
      todo,
      () => most,
      (next, rest) => (most = Math.max(most, next.gain + bestEnding(next, rest))),
    );
    // After a stop with no position, the ending depends on what came before it too.
    if (point.stop?.access) todo.endings.set(point.stop, most);
    return most;
  }

  let best = { points: null, worth: -Infinity };
  let tried = 0;

  function extend(points, worth, todo) {
    if (!todo.tasks.length) {
      best = { points: points.slice(1), worth: worth + bestEnding(points.at(-1), todo) };
      return;
    }
    tried += 1;
    const earlier = points.slice(1).map(({ stop }) => stop);
    const branches = [];
    forEachNext(
      points.at(-1),
      todo,
      () => best.worth - worth,
      (next, rest) => {
        if (earlier.some((other) => isSameProvider(next.stop, other))) return;
        const isRepeat = earlier.some(({ grapes }) => areAlike(grapes, next.stop.grapes));
        const sofar = worth + next.gain - (isRepeat ? REPEAT_PENALTY : 0);
        branches.push({ next, rest, sofar, atMost: sofar + bestEnding(next, rest) });
      },
    );
    const promising = branches
      .filter(({ atMost }) => atMost > best.worth)
      .sort((a, b) => b.atMost - a.atMost);
    for (const { next, rest, sofar, atMost } of promising) {
      if (atMost <= best.worth + ROUNDING || tried > MAX_PARTIAL_DAYS) break;
      extend([...points, next], sofar, rest);
    }
  }

  const atOrigin = {
    stop: null,
    freeAt: origin.latest,
    access: origin.access,
    providerId: null,
    addedSince: false,
  };
  extend([atOrigin], 0, todoList(outline, needs));
  return best.points && best;
}
