import { z } from 'zod';
import { providerFields, REGION } from '#core/schemas/catalog.js';
import { readAppellations } from '../../catalog/appellations.js';
import { saveAppellations } from '../../catalog/write.js';
import { tidyCapitals } from '../capitals.js';
import { nameKey } from '../names.js';
import { refuse } from '../refusal.js';

const isClosed = (ring) => ring[0][0] === ring.at(-1)[0] && ring[0][1] === ring.at(-1)[1];
const ring = z.array(z.array(z.number()).min(2)).min(4, { abort: true }).refine(isClosed);
const polygon = z.array(ring).min(1);
const outline = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
]);

const isInRegion = ([lng, lat]) =>
  lat >= REGION.south && lat <= REGION.north && lng >= REGION.west && lng <= REGION.east;

function readOutline(cell) {
  const { data } = outline.safeParse(JSON.parse(cell));
  if (!data) refuse('is not a Polygon or MultiPolygon with closed rings');
  const corners = data.coordinates.flat(data.type === 'Polygon' ? 1 : 2);
  return corners.some(isInRegion) ? data : refuse('is far from Napa Valley; give degrees, longitude first');
}

async function prepare(tx) {
  const stored = new Map(
    (await readAppellations(tx)).map((appellation) => [nameKey(appellation.name), appellation]),
  );
  return {
    stored,
    toRecord: ({ name, geometry }) => ({ name: stored.get(nameKey(name))?.name ?? name, geometry }),
  };
}

export default {
  maxRows: 500,
  onlyGeoJson: true,
  columns: {
    name: {
      required: true,
      aliases: ['appellation', 'ava', 'ava name'],
      read: tidyCapitals,
      rule: providerFields.shape.name,
    },
    geometry: { required: true, read: readOutline, rule: z.any() },
  },
  cellsOfGeometry: (geometry) => ({ geometry }),
  prepare,
  keyOf: ({ name }) => nameKey(name),
  save: saveAppellations,
};
