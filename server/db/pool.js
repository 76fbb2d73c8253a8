// PostgreSQL's connections, set up so that neither end waits for ever on one that has gone silent.
import pg from 'pg';

const CONNECT_MS = 10_000;

// pg gives up on the query but keeps the connection, where every later one would queue behind it.
class ClosingOnTimeout extends pg.Client {
  query(...call) {
    const outcome = super.query(...call);
    // A cursor is not a promise.
    outcome.catch?.((error) => error.message === 'Query read timeout' && this.end());
    return outcome;
  }
}

const timeLimits = (timeoutMs) => ({
  Client: ClosingOnTimeout,
  connectionTimeoutMillis: timeoutMs,
  query_timeout: timeoutMs,
  // Frees the rows that a server had locked when it vanished.
  onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = ${2 * timeoutMs}`),
});

export function postgresPool(connectionString, timeoutMs) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    ...(timeoutMs ? timeLimits(timeoutMs) : { connectionTimeoutMillis: CONNECT_MS }),
  });
  // A dropped connection fails the query that meets it; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
