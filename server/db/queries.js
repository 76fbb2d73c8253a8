import { chunks, oncePer } from '#core/collections.js';

const ROWS_PER_STATEMENT = 500;

/**
 * Compiles a hot query once per database handle. `build` gets the handle and one placeholder for each
 * further parameter that it declares; the result is called with the handle and the real values.
 */
export function prepared(build) {
  const placeholders = Array.from({ length: build.length - 1 }, (_, at) => `\0${at}`);
  const compiledFor = oncePer((db) => build(db, ...placeholders).compile());
  return async (db, ...values) => {
    const compiled = compiledFor(db);
    const parameters = compiled.parameters.map((value) =>
      placeholders.includes(value) ? values[placeholders.indexOf(value)] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** Inserts any number of rows; `refine` may add an `onConflict` to each statement. */
export async function insertAll(db, table, rows, refine = (insert) => insert) {
  for (const chunk of chunks(rows, ROWS_PER_STATEMENT))
    await refine(db.insertInto(table).values(chunk)).execute();
}

/** An `onConflict` update that takes these columns from the row that was offered. */
export const takeOffered = (columns) =>
  Object.fromEntries(columns.map((column) => [column, (eb) => eb.ref(`excluded.${column}`)]));
