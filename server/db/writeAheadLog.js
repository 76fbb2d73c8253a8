import { sql } from 'kysely';
import { isPostgres } from './connect.js';

/**
 * Empties SQLite's write-ahead log, which holds old copies of deleted rows. It does not wait: while another
 * process is reading, as during a backup, it gives false.
 */
export async function emptyWriteAheadLog(db) {
  if (isPostgres(db)) return true;
  return db.connection().execute(async (connection) => {
    const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(connection)).rows[0];
    const { timeout } = await pragma('busy_timeout');
    await pragma('busy_timeout = 0');
    const { busy } = await pragma('wal_checkpoint(truncate)').finally(() =>
      pragma(`busy_timeout = ${timeout}`),
    );
    return !busy;
  });
}
