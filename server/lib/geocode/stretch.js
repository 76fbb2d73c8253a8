// A stretch is a length of road whose house numbers run one way. Its marks tie numbers to distances along it.
import CheapRuler from 'cheap-ruler';
import { sum } from '#core/collections.js';
import { distanceKm, VALLEY_CENTER } from '#core/valley/distance.js';
import { points } from '#core/valley/points.js';
import { ROAD_BY_NAME } from '#core/valley/roads.js';
import { TOWNS } from '#core/valley/towns.js';
import { parseStreet } from './address.js';

// Out here a building stands behind its vines.
const USUAL_SETBACK_KM = 0.2;

const ruler = new CheapRuler(VALLEY_CENTER.lat);
const toPair = ({ lat, lng }) => [lng, lat];

/** How far along a stretch a position lies, and how far to the right of it (negative for the left). */
export function project({ line }, position) {
  const { point, index } = ruler.pointOnLine(line, toPair(position));
  const turn = ruler.bearing(point, toPair(position)) - ruler.bearing(line[index], line[index + 1]);
  return {
    km: ruler.lineDistance([...line.slice(0, index + 1), point]),
    asideKm: ruler.distance(point, toPair(position)) * Math.sin((turn * Math.PI) / 180),
  };
}

/** The position at a distance along a stretch, and optionally to the right of it. */
export function positionAt({ line }, km, asideKm = 0) {
  const bearing = ruler.bearing(ruler.along(line, km - 0.05), ruler.along(line, km + 0.05));
  const [lng, lat] = ruler.destination(ruler.along(line, km), asideKm, bearing + 90);
  return { lat, lng };
}

/** The nearest of the towns that a stretch's mail goes to. */
export const townOn = ({ towns }, position) =>
  TOWNS.filter(({ name }) => towns.includes(name)).sort(
    (a, b) => distanceKm(position, a) - distanceKm(position, b),
  )[0].name;

/**
 * How far to the right of the road a number's building is likely to stand. Odd and even numbers face each
 * other, and the marks vote on which way round; a split vote leaves it on the road.
 */
export function setbackOf(marks, number) {
  const votes = marks.map((mark) => Math.sign(mark.asideKm) * ((mark.number - number) % 2 ? -1 : 1));
  return (USUAL_SETBACK_KM * sum(votes)) / votes.length;
}

/** Reads one field off the marks at a value of another. Past the ends, the overall rate carries on. */
export function interpolate(marks, known, value, wanted) {
  const sorted = marks.toSorted((a, b) => a[known] - b[known]);
  const below = sorted.findLast((mark) => mark[known] <= value);
  const above = sorted.find((mark) => mark[known] > value);
  const [from, to] = below && above ? [below, above] : [sorted[0], sorted.at(-1)];
  const start = below ?? above;
  return start[wanted] + ((value - start[known]) * (to[wanted] - from[wanted])) / (to[known] - from[known]);
}

/** `anchors` is "number@lat,lng …", `along` names the roads that it follows, and `also` its other names. */
export function stretchOf(name, { towns, anchors, along = [name], also = [] }) {
  const line = along.flatMap((road) => ROAD_BY_NAME.get(road).path).map(toPair);
  const marks = anchors
    .trim()
    .split(/\s+/)
    .map((anchor) => {
      const [number, text] = anchor.split('@');
      const [position] = points(text);
      return { number: Number(number), ...position, ...project({ line }, position) };
    });
  const { street, side } = parseStreet(name);
  const streets = [street, ...also.map((other) => parseStreet(other).street)];
  return { name, streets, side, towns, line, lengthKm: ruler.lineDistance(line), marks };
}

/** Stretches for roads that keep one name and one run of numbers, from a table of their anchors. */
export const stretchesIn = (towns, table) =>
  Object.entries(table).map(([name, anchors]) => stretchOf(name, { towns, anchors }));
