import { chunks, oncePer } from '#core/collections.js';

const ROWS_PER_STATEMENT = 200;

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

/** Inserts any number of rows that all have the same columns; `refine` may add an `onConflict`. */
export async function insertAll(db, table, rows, refine = (insert) => insert) {
  const columns = Object.keys(rows[0] ?? {});
  const blank = Object.fromEntries(columns.map((column) => [column, 0]));
  let statement;
  let statementRows;
  for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
    // Building a statement costs more than running it, so one is built for each size of chunk.
    if (chunk.length !== statementRows) {
      statementRows = chunk.length;
      statement = refine(db.insertInto(table).values(chunk.map(() => blank))).compile();
    }
    const parameters = [...statement.parameters];
    let at = 0;
    for (const row of chunk) for (const column of columns) parameters[at++] = row[column] ?? null;
    await db.executeQuery({ ...statement, parameters });
  }
}

/** An `onConflict` update that takes these columns from the row that was offered. */
export const takeOffered = (columns) =>
  Object.fromEntries(columns.map((column) => [column, (eb) => eb.ref(`excluded.${column}`)]));
