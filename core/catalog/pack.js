// The catalog as the app downloads and keeps it: one column per field, each distinct value written once.
import { startTimesOf } from '../booking/schedule.js';
import { buildCatalog } from './catalog.js';

export const PACK_FORMAT = 1;

// The app always asks the server for availability, so of a schedule it gets only the times of day.
const SERVER_ONLY = new Set(['slotTemplates', 'revision']);

function packColumn(cells) {
  const positions = new Map();
  const values = [];
  const at = cells.map((cell) => {
    const key = cell && typeof cell === 'object' ? JSON.stringify(cell) : cell;
    if (!positions.has(key)) positions.set(key, values.push(cell) - 1);
    return positions.get(key);
  });
  return values.length > cells.length * 0.9 ? { values: cells } : { values, at };
}

function packTable(records) {
  const fields = Object.keys(records[0] ?? {}).filter((field) => !SERVER_ONLY.has(field));
  const columns = fields.map((field) => [field, packColumn(records.map((record) => record[field]))]);
  return { count: records.length, columns: Object.fromEntries(columns) };
}

function unpackTable({ count, columns }) {
  const fields = Object.entries(columns);
  return Array.from({ length: count }, (_, row) => {
    const record = {};
    for (const [field, { values, at }] of fields) record[field] = values[at ? at[row] : row];
    return record;
  });
}

export const packCatalog = (catalog) => ({
  format: PACK_FORMAT,
  fictional: catalog.fictional,
  providers: packTable(catalog.providers),
  wines: packTable(catalog.wines),
  offerings: packTable(
    catalog.offerings.map((offering) => ({ ...offering, startTimes: startTimesOf(offering) })),
  ),
});

export const unpackCatalog = (packed) =>
  buildCatalog({
    fictional: packed.fictional,
    providers: unpackTable(packed.providers),
    wines: unpackTable(packed.wines),
    offerings: unpackTable(packed.offerings),
  });
