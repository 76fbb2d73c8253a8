import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

export async function readAppellations(db) {
  const rows = await db.selectFrom('appellations').selectAll().execute();
  return rows.map(({ name, geometry }) => ({ name, geometry: JSON.parse(geometry) }));
}

/** A function that names the smallest appellation around a position, or gives null. */
export function appellationFinder(appellations) {
  const smallestFirst = appellations.toSorted((a, b) => area(a.geometry) - area(b.geometry));
  return ({ lat, lng }) =>
    smallestFirst.find(({ geometry }) => booleanPointInPolygon([lng, lat], geometry))?.name ?? null;
}
