// Lays a GeoJSON file out as a table, so that its properties are read by the same rules as CSV cells.
import { z } from 'zod';
import { OperatorError } from '../errors.js';

const feature = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.looseObject({ type: z.string() }).nullish(),
});

function featuresIn(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${error.message}`);
  }
  if (document.type === 'Feature') return [document];
  if (Array.isArray(document.features)) return document.features;
  throw new OperatorError('The file is JSON, but not a GeoJSON FeatureCollection.');
}

function asCell(value) {
  if (Array.isArray(value)) return value.map(asCell).join(';');
  return typeof value === 'object' && value ? JSON.stringify(value) : String(value ?? '');
}

/** `cellsOfGeometry` gives the columns that a feature's geometry stands for. */
export function readGeoJson(text, cellsOfGeometry) {
  const records = featuresIn(text).map((item) => {
    const { data } = feature.safeParse(item);
    if (!data) return undefined;
    return { ...(data.id != null && { id: data.id }), ...data.properties, ...cellsOfGeometry(data.geometry) };
  });
  const headers = [...new Set(records.flatMap((record) => Object.keys(record ?? {})))];
  const rows = records.map((record, index) => ({
    at: index + 1,
    cells: headers.map((header) => asCell(record?.[header])),
    fault: record ? undefined : 'is not a GeoJSON feature',
  }));
  return { unit: 'feature', headers, rows, passedOver: [] };
}
