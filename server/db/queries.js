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

/** How many rows a `selectFrom` with no columns finds. */
export const countRows = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow()).count;

/** A query's first `limit` rows, or with no limit all of them. */
export const limited = (query, limit) => (limit === undefined ? query : query.limit(limit));
