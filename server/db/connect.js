// One Kysely handle over SQLite or PostgreSQL. The schema keeps to what both treat alike:
// instants are ISO 8601 text, flags are 0 or 1, and lists are JSON text.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresAdapter, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import Cursor from 'pg-cursor';
import { ImmediateDriver, NonBlockingDriver } from './sqliteDriver.js';

export const SQLITE_FILE = 'wine-tasting-booking.sqlite';

const SQLITE_BUSY_MS = 10_000;

// SQLite can roll a schema change back, so a migration that is cut off leaves nothing behind.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// When two processes switch a new file at once, SQLite fails one of them without making it wait.
function switchToWal(sqlite) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    sqlite.exec('begin immediate; commit');
    switchToWal(sqlite);
  }
}

function sqliteDialect(file, timeoutMs) {
  const sqlite = new Sqlite(file, { timeout: timeoutMs ?? SQLITE_BUSY_MS });
  switchToWal(sqlite);
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  if (timeoutMs) sqlite.pragma('busy_timeout = 0');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => sqlite.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => sqlite.close() };
  const config = { database, isInTransaction: () => sqlite.inTransaction };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => (timeoutMs ? new NonBlockingDriver(config, timeoutMs) : new ImmediateDriver(config)),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const openSqlite = (file, timeoutMs) => new Kysely({ dialect: sqliteDialect(file, timeoutMs) });

/** A server gives `databaseTimeoutMs`. A command does not, and its statements take as long as they need. */
export function connect({ databaseUrl, dataDir, databaseTimeoutMs, inMemory = false }) {
  if (databaseUrl) {
    // Loaded here, so that an installation on SQLite starts without the driver.
    const pool = async () => (await import('./pool.js')).postgresPool(databaseUrl, databaseTimeoutMs);
    return new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
  }
  if (inMemory) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, SQLITE_FILE), databaseTimeoutMs);
}
