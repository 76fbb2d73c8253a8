import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readStorageConfig } from './config.js';
import { connect, SQLITE_FILE } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { OperatorError } from './lib/errors.js';

/** Gives a command the database that `env` names, migrated, and closes it afterwards. */
export async function withDatabase(work, env = process.env) {
  const db = connect(readStorageConfig(env));
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

// Run from the wrong folder, a command would otherwise create an empty database and work on that.
export function withExistingDatabase(work, env = process.env) {
  const { dataDir, databaseUrl } = readStorageConfig(env);
  if (databaseUrl || existsSync(join(dataDir, SQLITE_FILE))) return withDatabase(work, env);
  throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR.`);
}
