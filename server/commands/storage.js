import { copyIntoEmpty, holdAlone, restoreBackup, writeBackup } from '../lib/backups.js';
import { OperatorError } from '../lib/errors.js';
import { withDatabase, withExistingDatabase } from '../withDatabase.js';

async function backup(file) {
  const rows = await withExistingDatabase((db) => writeBackup(db, file));
  console.log(`Wrote ${rows} rows to ${file}.`);
}

async function restore(file) {
  const rows = await withDatabase((db) => restoreBackup(db, file));
  console.log(`Restored ${rows} rows from ${file}.`);
}

async function moveToPostgres() {
  if (!process.env.DATABASE_URL)
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const rows = await withExistingDatabase(
    async (sqlite) => {
      await holdAlone(sqlite);
      return withDatabase((postgres) => copyIntoEmpty(sqlite, postgres));
    },
    { DATA_DIR: process.env.DATA_DIR },
  );
  console.log(`Copied ${rows} rows. Keep DATABASE_URL set from now on; the SQLite file is unchanged.`);
}

export default (program) => {
  program
    .command('backup')
    .description('write the whole database, photos included, to a new file')
    .argument('<file>')
    .action(backup);
  program
    .command('restore')
    .description('load a backup into an empty database')
    .argument('<file>')
    .action(restore);
  program
    .command('move-to-postgres')
    .description('copy the SQLite database in DATA_DIR into the empty PostgreSQL database at DATABASE_URL')
    .action(moveToPostgres);
};
