// One Kysely handle over SQLite or PostgreSQL. The schema keeps to what both treat alike:
// instants are ISO 8601 text, flags are 0 or 1, and lists are JSON text.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import Cursor from 'pg-cursor';

export const SQLITE_FILE = 'wine-tasting-booking.sqlite';

const SQLITE_BUSY_MS = 10_000;
const POSTGRES_CONNECT_MS = 10_000;

// A deferred transaction that meets another process's write fails at once instead of waiting.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// SQLite can roll a schema change back, so a migration that is cut off leaves nothing behind.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function sqliteDialect(file) {
  const sqlite = new Sqlite(file, { timeout: SQLITE_BUSY_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => sqlite.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => sqlite.close() };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: POSTGRES_CONNECT_MS });
  // A dropped connection fails the query that meets it; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool, cursor: Cursor });
}

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const openSqlite = (file) => new Kysely({ dialect: sqliteDialect(file) });

export function connect({ databaseUrl, dataDir, inMemory = false }) {
  if (databaseUrl) return new Kysely({ dialect: postgresDialect(databaseUrl) });
  if (inMemory) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, SQLITE_FILE));
}
