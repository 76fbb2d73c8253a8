// Copies a whole installation between two migrated databases, of either kind.
import { sql } from 'kysely';
import { isPostgres, openSqlite } from './connect.js';
import { migrate } from './migrate.js';

// Small enough that a batch of photos fits in memory.
const BATCH_ROWS = 200;

/** Every table, each after those that it points to: the order in which the migrations create them. */
export async function tableNames() {
  const blank = openSqlite(':memory:');
  await migrate(blank);
  const { rows } = await sql`select name from sqlite_master where type = 'table' order by rowid`.execute(
    blank,
  );
  await blank.destroy();
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite|kysely)_/.test(name));
}

async function copyTable(source, target, table) {
  let copied = 0;
  const batch = [];
  const flush = () => batch.length && target.insertInto(table).values(batch.splice(0)).execute();
  for await (const row of source.selectFrom(table).selectAll().stream(BATCH_ROWS)) {
    copied += 1;
    if (batch.push(row) === BATCH_ROWS) await flush();
  }
  await flush();
  return copied;
}

/** Replaces all of `target` with one consistent view of `source`, or changes nothing. Gives the number of rows. */
export async function copyDatabase(source, target) {
  const tables = await tableNames();
  return source.connection().execute(async (reader) => {
    // A reading transaction, which holds no writer up.
    await sql
      .raw(isPostgres(source) ? 'begin isolation level repeatable read read only' : 'begin')
      .execute(reader);
    try {
      return await target.transaction().execute(async (writer) => {
        for (const table of tables.toReversed()) await writer.deleteFrom(table).execute();
        let rows = 0;
        for (const table of tables) rows += await copyTable(reader, writer, table);
        return rows;
      });
    } finally {
      await sql`rollback`.execute(reader);
    }
  });
}
