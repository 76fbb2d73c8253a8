// A database of its own for each test server: in memory, or on PostgreSQL when TEST_DATABASE_URL is set.
import pg from 'pg';
import { newId } from '../../lib/ids.js';

const adminUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(adminUrl);

async function administer(statement) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** `url` is undefined on SQLite. */
export async function scratchDatabase() {
  if (!onPostgres) return { url: undefined, drop: async () => {} };
  const name = `test_${newId()}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
