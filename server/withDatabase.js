import { readStorageConfig } from './config.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';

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
