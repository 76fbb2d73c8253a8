import { chunks } from '#core/collections.js';

const ROWS_PER_STATEMENT = 200;

/** Inserts any number of rows that all have the same columns; `refine` may add an `onConflict`. */
export async function insertAll(db, table, rows, refine = (insert) => insert) {
  for (const chunk of chunks(rows, ROWS_PER_STATEMENT))
    await refine(db.insertInto(table).values(chunk)).execute();
}

/** An `onConflict` update that takes these columns from the row that was offered. */
export const takeOffered = (columns) =>
  Object.fromEntries(columns.map((column) => [column, (eb) => eb.ref(`excluded.${column}`)]));
