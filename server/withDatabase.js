import { readStorageConfig } from './config.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';

/** Gives a command the configured database, migrated, and closes it afterwards. */
export async function withDatabase(work) {
  const db = connect(readStorageConfig(process.env));
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
