import { Migrator } from 'kysely';
import { loadFolder } from '../loadFolder.js';

const provider = {
  getMigrations: async () => Object.fromEntries(await loadFolder(new URL('migrations/', import.meta.url))),
};

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
