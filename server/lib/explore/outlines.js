// Appellations as the map draws them: a surveyed boundary has thousands of corners, and a phone needs few.
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { simplify } from '@turf/simplify';
import { sum } from '#core/collections.js';
import { readAppellations } from '../catalog/appellations.js';

const TOLERANCE_DEGREES = 0.0004;
const TRIES_ACROSS = 12;

const rounded = (degrees) => Math.round(degrees * 1e4) / 1e4;
const polygonsOf = ({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates);

function stepsAcross(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return Array.from(
    { length: TRIES_ACROSS },
    (_, index) => min + ((index + 0.5) / TRIES_ACROSS) * (max - min),
  );
}

// Places well inside the outline, most central first, so that the name can dodge a pin.
function nameSpots(geometry, corners) {
  const lats = stepsAcross(corners.map(([, lat]) => lat));
  const inside = stepsAcross(corners.map(([lng]) => lng))
    .flatMap((lng) => lats.map((lat) => [lng, lat]))
    .filter((spot) => booleanPointInPolygon(spot, geometry));
  const remoteness = ([lng, lat]) => sum(inside.map(([x, y]) => Math.hypot(x - lng, y - lat)));
  return inside
    .map((spot) => ({ spot, remote: remoteness(spot) }))
    .sort((a, b) => a.remote - b.remote)
    .slice(0, Math.ceil(inside.length / 2))
    .filter((_, index) => index % 3 === 0)
    .map(({ spot }) => spot.map(rounded));
}

/** Each { name, rings, nameSpots }, largest first, in [lng, lat] pairs. */
export async function readOutlines(db) {
  return (await readAppellations(db))
    .sort((a, b) => area(b.geometry) - area(a.geometry))
    .map(({ name, geometry }) => {
      const simple = simplify(geometry, { tolerance: TOLERANCE_DEGREES });
      const rings = polygonsOf(simple)
        .flat()
        .map((ring) => ring.map(([lng, lat]) => [rounded(lng), rounded(lat)]));
      return { name, rings, nameSpots: nameSpots(simple, rings.flat()) };
    });
}
