// Kysely's SQLite driver, made fit to share a file with other processes.
import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, SqliteDriver } from 'kysely';

/** How often a waiting write tries the lock. A long job that pauses for several of these lets it in. */
export const LOCK_POLL_MS = 4;

export class ImmediateDriver extends SqliteDriver {
  constructor({ database, isInTransaction }) {
    super({ database });
    this.isInTransaction = isInTransaction;
  }

  // A deferred transaction that meets another process's write fails at once instead of waiting.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // On a full disk SQLite has rolled back already, and a second rollback's error would hide the cause.
  async rollbackTransaction(connection) {
    if (this.isInTransaction()) await super.rollbackTransaction(connection);
  }
}

/**
 * SQLite's own wait for a lock puts the whole process to sleep. This one waits on a timer, and meanwhile lends
 * the connection to other requests, whose reads need no lock. The connection's `busy_timeout` must be 0.
 */
export class NonBlockingDriver extends ImmediateDriver {
  #timeoutMs;

  constructor(config, timeoutMs) {
    super(config);
    this.#timeoutMs = timeoutMs;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.#executeWhenFree(connection, query),
      streamQuery: (...call) => connection.streamQuery(...call),
    };
  }

  async #executeWhenFree(connection, query) {
    const deadline = performance.now() + this.#timeoutMs;
    for (;;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        const canWait = /^SQLITE_BUSY/.test(error.code) && !this.isInTransaction();
        if (!canWait || performance.now() > deadline) throw error;
      }
      await super.releaseConnection();
      await sleep(LOCK_POLL_MS);
      await super.acquireConnection();
    }
  }
}
