// Driving times between { lat, lng } positions, along the drawn roads. They are estimates, and err on the long side.
import { lazy, memoize } from '../collections.js';
import { buildNetwork, pathAlong } from './network.js';

/** A stop counts as reached only with this long to spare. */
export const SPARE_MINUTES = 10;

const PARKING_MINUTES = 3;
// The way from the nearest drawn road, as the crow flies: a lane at first, and beyond that a road that we do not draw.
const MAX_LANE_KM = 3;
const LANE_MINUTES_PER_KM = 3;
const UNDRAWN_MINUTES_PER_KM = 1.4;

// Built on first use, so that it costs nothing while the app starts.
const network = lazy(buildNetwork);

export const prepareRoads = () => void network();

/** How a position is reached from the roads. Whoever times many drives keeps these, for `minutesFrom`. */
export const accessOf = memoize(({ lat, lng }) => {
  const { road, km, asideKm, exits } = network().nearestRoad({ lat, lng });
  const laneKm = Math.min(asideKm, MAX_LANE_KM);
  const lastStretch = laneKm * LANE_MINUTES_PER_KM + (asideKm - laneKm) * UNDRAWN_MINUTES_PER_KM;
  return { lat, lng, road, km, exits, lastStretch };
});

const isSamePlace = (from, to) => from.lat === to.lat && from.lng === to.lng;
const minutesOnOneRoad = (from, to) =>
  from.road === to.road ? Math.abs(from.km - to.km) * from.road.minutesPerKm : Infinity;
const minutesThrough = (exit, entry) =>
  exit.minutes + network().minutesBetween(exit.junction, entry.junction) + entry.minutes;

/** `driveMinutes`, between two results of `accessOf`. */
export function minutesFrom(from, to) {
  if (isSamePlace(from, to)) return 0;
  let onRoads = minutesOnOneRoad(from, to);
  for (const exit of from.exits)
    for (const entry of to.exits) onRoads = Math.min(onRoads, minutesThrough(exit, entry));
  return Math.ceil(from.lastStretch + onRoads + to.lastStretch) + PARKING_MINUTES;
}

/** Whole minutes from door to door. */
export const driveMinutes = (from, to) => minutesFrom(accessOf(from), accessOf(to));

/** Functions that, between them, find and keep the time between every two junctions. */
export function routeSearches() {
  const { junctions, minutesBetween } = network();
  return junctions.flatMap((from) => junctions.slice(from).map((to) => () => minutesBetween(from, to)));
}

function pathOnRoads(from, to) {
  const [{ exit, entry, minutes }] = from.exits
    .flatMap((exit) => to.exits.map((entry) => ({ exit, entry, minutes: minutesThrough(exit, entry) })))
    .sort((a, b) => a.minutes - b.minutes);
  if (minutesOnOneRoad(from, to) <= minutes) return pathAlong(from.road, from.km, to.km);
  return [
    ...pathAlong(from.road, from.km, exit.km),
    ...network().pathBetween(exit.junction, entry.junction),
    ...pathAlong(to.road, entry.km, to.km),
  ];
}

/** The positions that the drive passes, from door to door, for drawing it. */
export function drivePath(from, to) {
  const between = isSamePlace(from, to) ? [] : pathOnRoads(accessOf(from), accessOf(to));
  return [from, ...between, to].map(({ lat, lng }) => ({ lat, lng }));
}
