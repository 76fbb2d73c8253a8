// One import: read the rows and work out what each changes, holding no lock, and only then write.
//
// A kind (see kinds/) has `columns`, `maxRows`, `save(tx, records)` for each batch, and `prepare(db, rows)`, which
// only reads, and gives the `stored` records by key and `toRecord(values)`. It may add `keyOf(record)`,
// `isSame(stored, record)`, `merge(first, later)` for two rows with one key, `notes(changed, stored, { db, now })`,
// `groupOf(record)` for records that are best written together, and `outsideCatalog`.
import { isDeepStrictEqual } from 'node:util';
import { readCatalogVersion } from '../catalog/records.js';
import { OperatorError } from '../errors.js';
import { saveInBatches } from './batches.js';
import { Refusal, refuse } from './refusal.js';
import { readRows } from './rows.js';
import { readText } from './text.js';

function gatherRecords({ keyOf = ({ id }) => id, merge }, { unit, rows, problems, passedOver }, toRecord) {
  const gathered = new Map();
  for (const row of rows) {
    try {
      row.record = toRecord(row.values);
      const key = keyOf(row.record);
      const first = gathered.get(key);
      if (!first) gathered.set(key, row);
      else if (isDeepStrictEqual(first.record, row.record))
        passedOver.push({ at: row.at, why: 'repeating an earlier row' });
      else {
        first.record =
          merge?.(first.record, row.record) ??
          refuse(`gives other values for the record on ${unit} ${first.at}`);
        passedOver.push({ at: row.at, why: 'merged with an earlier row' });
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ at: row.at, field: error.field, cause: error.cause });
    }
  }
  return gathered;
}

async function plan(db, kind, file, now) {
  const { stored, toRecord } = await kind.prepare(db, file.rows);
  const { isSame = isDeepStrictEqual } = kind;
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const changed = [];
  for (const [key, { record }] of gatherRecords(kind, file, toRecord)) {
    const before = stored.get(key);
    const outcome = before ? (isSame(before, record) ? 'unchanged' : 'updated') : 'added';
    counts[outcome] += 1;
    if (outcome !== 'unchanged') changed.push(record);
  }
  return { counts, changed, notes: (await kind.notes?.(changed, stored, { db, now })) ?? [] };
}

function withIdPrefix(kind, prefix) {
  if (!prefix) return kind;
  const prefixed = Object.entries(kind.columns).filter(([, column]) => column.prefixed);
  if (!prefixed.length) throw new OperatorError('--id-prefix is for wines and ratings.');
  const columns = prefixed.map(([name, column]) => [
    name,
    { ...column, read: (cell) => prefix + column.read(cell) },
  ]);
  return { ...kind, columns: { ...kind.columns, ...Object.fromEntries(columns) } };
}

/** `columns` maps a column's name to the header that holds it. Gives the report that `summarize` words. */
export async function importFile(
  db,
  kind,
  path,
  { dryRun = false, skipBadRows = false, columns = {}, idPrefix, now = Date.now() } = {},
) {
  const file = readRows(await readText(path), withIdPrefix(kind, idPrefix), columns);
  const { rows, ...report } = file;
  const version = await readCatalogVersion(db);
  const { counts, changed, notes } = await plan(db, kind, file, now);
  const refused = file.problems.length > 0 && !skipBadRows;
  if (!dryRun && !refused) notes.push(...(await saveInBatches(db, kind, changed, { version, now })));
  return { ...report, counts, refused, dryRun, notes };
}
