import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

export async function readAppellations(db) {
  const rows = await db.selectFrom('appellations').selectAll().execute();
  return rows.map(({ name, geometry }) => ({ name, geometry: JSON.parse(geometry) }));
}

// With a `bbox`, a point that lies outside it is turned away without a walk round the outline.
function withBounds(geometry) {
  const corners = geometry.coordinates.flat(geometry.type === 'Polygon' ? 1 : 2);
  const extremes = (pick) =>
    [0, 1].map((axis) => corners.reduce((best, corner) => pick(best, corner[axis]), corners[0][axis]));
  return { ...geometry, bbox: [...extremes(Math.min), ...extremes(Math.max)] };
}

/** A function that names the smallest appellation around a position, or gives null. */
export function appellationFinder(appellations) {
  const smallestFirst = appellations
    .map(({ name, geometry }) => ({ name, outline: withBounds(geometry), size: area(geometry) }))
    .sort((a, b) => a.size - b.size);
  return ({ lat, lng }) =>
    smallestFirst.find(({ outline }) => booleanPointInPolygon([lng, lat], outline))?.name ?? null;
}
