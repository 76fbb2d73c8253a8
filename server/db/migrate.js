import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { loadFolder } from '../loadFolder.js';

const provider = {
  getMigrations: async () => Object.fromEntries(await loadFolder(new URL('migrations/', import.meta.url))),
};

async function isUpToDate(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return false;
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const known = Object.keys(await provider.getMigrations());
  return isDeepStrictEqual(new Set(applied.map(({ name }) => name)), new Set(known));
}

export async function migrate(db) {
  // The migrator takes the write lock even when it has nothing to do.
  if (await isUpToDate(db)) return;
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
