// One import: read the rows, work out what each changes, then write all of it or none in one transaction.
//
// A kind (see kinds/) has `columns`, `maxRows`, `save(tx, records)`, and `prepare(tx, rows)`, which gives
// the `stored` records by key and `toRecord(values)`. It may add `keyOf(record)`, `isSame(stored, record)`,
// `merge(first, later)` for two rows with one key, `notes(changed, stored)` and `outsideCatalog`.
import { isDeepStrictEqual } from 'node:util';
import { editCatalog } from '../catalog/write.js';
import { OperatorError } from '../errors.js';
import { Refusal, refuse } from './refusal.js';
import { readRows } from './rows.js';
import { readText } from './text.js';

const ROLL_BACK = Symbol('nothing to write');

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

async function plan(tx, kind, file) {
  const { stored, toRecord } = await kind.prepare(tx, file.rows);
  const { isSame = isDeepStrictEqual } = kind;
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const changed = [];
  for (const [key, { record }] of gatherRecords(kind, file, toRecord)) {
    const before = stored.get(key);
    const outcome = before ? (isSame(before, record) ? 'unchanged' : 'updated') : 'added';
    counts[outcome] += 1;
    if (outcome !== 'unchanged') changed.push(record);
  }
  return { counts, changed, notes: kind.notes?.(changed, stored) ?? [] };
}

function withIdPrefix(kind, prefix) {
  if (!prefix) return kind;
  const prefixed = Object.entries(kind.columns).filter(([, column]) => column.prefixed);
  if (!prefixed.length) throw new OperatorError('--id-prefix is for wines and ratings.');
  const columns = prefixed.map(([name, column]) => [name, { ...column, read: (cell) => prefix + cell }]);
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
  const transact = kind.outsideCatalog
    ? (work) => db.transaction().execute(work)
    : (work) => editCatalog(db, work);

  await transact(async (tx) => {
    const { counts, changed, notes } = await plan(tx, kind, file);
    const refused = file.problems.length > 0 && !skipBadRows;
    Object.assign(report, { counts, refused, dryRun, notes });
    if (dryRun || refused || !changed.length) throw ROLL_BACK;
    report.notes.push(...((await kind.save(tx, changed, now)) ?? []));
  }).catch((error) => {
    if (error !== ROLL_BACK) throw error;
  });
  return report;
}
