// A backup is one SQLite file, whichever database it came from, and restores into either.
import { copyFile, link, mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { DAY, toIso } from '#core/valley/time.js';
import { openSqlite } from '../db/connect.js';
import { copyDatabase } from '../db/copy.js';
import { migrate } from '../db/migrate.js';
import { isStorageFull } from '../db/outage.js';
import { signEveryoneOut } from './accounts/sessions.js';
import { OperatorError } from './errors.js';
import { newId } from './ids.js';
import { replaceFact } from './installation.js';

const OWNER_ONLY = 0o600;
const SQLITE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

async function withSqlite(file, work) {
  const db = openSqlite(file);
  return work(db).finally(() => db.destroy());
}

export async function copyIntoEmpty(source, target) {
  for (const table of ['users', 'providers', 'wines']) {
    if (await target.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new OperatorError(
        `The target database already holds ${table}, and was left as it is. Use an empty one.`,
      );
    }
  }
  return copyDatabase(source, target);
}

/** The file appears only once it is whole, and never replaces another. */
export async function writeBackup(db, file) {
  const partial = `${file}.${newId()}.partial`;
  try {
    await (await open(partial, 'wx', OWNER_ONLY)).close();
    const rows = await withSqlite(partial, async (backup) => {
      // A write-ahead log is moved into the file only on closing, which says nothing if the disk is full.
      await sql`pragma journal_mode = memory`.execute(backup);
      await migrate(backup);
      return copyDatabase(db, backup);
    });
    await link(partial, file);
    return rows;
  } catch (error) {
    if (isStorageFull(error))
      throw new OperatorError(`The disk has no room for ${file} (${error.code}), so no backup was made.`);
    if (!['open', 'link'].includes(error.syscall)) throw error;
    throw new OperatorError(
      error.code === 'EEXIST' ? `${file} already exists.` : `Cannot write ${file} (${error.code}).`,
    );
  } finally {
    for (const suffix of SQLITE_SUFFIXES) await rm(partial + suffix, { force: true });
  }
}

/** Gives `work` a copy, so that a backup from an older release is migrated and the file itself is untouched. */
export async function withBackup(file, work) {
  const folder = await mkdtemp(join(tmpdir(), 'wine-restore-'));
  const copy = join(folder, 'backup.sqlite');
  try {
    await copyFile(file, copy);
    return await withSqlite(copy, async (backup) => {
      await backup.selectFrom('installation').selectAll().execute();
      await migrate(backup);
      return work(backup);
    });
  } catch (error) {
    if (isStorageFull(error)) {
      throw new OperatorError(
        `The database's disk or ${tmpdir()} is full (${error.code}), so nothing was restored.`,
      );
    }
    if (error.syscall !== 'copyfile' && !/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) throw error;
    throw new OperatorError(`${file} is not a whole backup (${error.code}). Nothing was restored.`);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A day before the last charge on record, to allow for clocks: whatever the backup lacks came after this. */
async function lastSureInstant(backup) {
  const { last } = await backup
    .selectFrom('charges')
    .select((eb) => eb.fn.max('createdAt').as('last'))
    .where('createdAt', '<=', toIso(Date.now()))
    .executeTakeFirst();
  return toIso(last ? Date.parse(last) - DAY : 0);
}

/** A backup does not know which sessions have ended since, or which codes have been used, so none is restored. */
export const restoreBackup = (db, file) =>
  withBackup(file, async (backup) => {
    await signEveryoneOut(backup);
    await replaceFact(backup, 'auditFrom', await lastSureInstant(backup));
    return copyIntoEmpty(backup, db);
  });

/** Keeps a SQLite database to this process, so that nothing is written to it after it has been copied. */
export async function holdAlone(db) {
  try {
    for (const statement of [
      'pragma busy_timeout = 0',
      'pragma locking_mode = exclusive',
      'begin exclusive',
      'commit',
    ]) {
      await sql.raw(statement).execute(db);
    }
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      'The database is in use. Stop the server first, so that no booking is left behind.',
    );
  }
}
