// The real server on a scratch database and a free port, with a clock that the test sets.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readServerConfig } from '../../config.js';
import { SQLITE_FILE } from '../../db/connect.js';
import { startServer } from '../../index.js';
import { openSession } from '../../lib/accounts/sessions.js';
import { ensureUser } from '../../lib/accounts/users.js';
import { copyIntoEmpty, withBackup } from '../../lib/backups.js';
import { newId } from '../../lib/ids.js';
import { JOBS } from '../../scheduler.js';
import { withDatabase } from '../../withDatabase.js';
import { apiClient } from './client.js';
import { scratchDatabase } from './database.js';
import { saveCatalog } from './factories.js';
import { SMALL_VALLEY } from './smallValley.js';

/** Friday 11 June 2027, 08:00 in the valley. */
export const TEST_NOW = '2027-06-11T15:00:00.000Z';

const CODE_IN_SUBJECT = /: (\d{6}) /;

function settableClock(start) {
  const clock = {
    now: Date.now,
    set(instant) {
      const frozen = new Date(instant).getTime();
      clock.now = () => frozen;
    },
    advance: (ms) => clock.set(clock.now() + ms),
  };
  if (start) clock.set(start);
  return clock;
}

const startFrom = (file, settings) =>
  settings.DATABASE_URL
    ? withDatabase((db) => withBackup(file, (backup) => copyIntoEmpty(backup, db)), settings)
    : copyFileSync(file, join(settings.DATA_DIR, SQLITE_FILE));

/**
 * `catalog` is { providers, wines, offerings }, or `seed` fills the database itself, or it starts as a copy of
 * the SQLite `databaseFile`. `now: null` follows the real clock. `env` adds settings, and `demo: false` runs
 * production mode. Timed work runs only through `runJobs`.
 */
export async function startTestServer({
  catalog = SMALL_VALLEY,
  seed = ({ db }) => saveCatalog(db, catalog),
  databaseFile,
  now = TEST_NOW,
  env,
  demo = true,
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'wine-test-'));
  const database = await scratchDatabase();
  const settings = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    DATABASE_TIMEOUT_MS: '60000',
    LOG_LEVEL: 'error',
    RATE_LIMIT: 'off',
  };
  if (databaseFile) await startFrom(databaseFile, settings);
  const clock = settableClock(now);
  const announced = [];
  const { url, context, stop } = await startServer(
    { ...readServerConfig({ ...settings, ...env }, { demo }), inMemory: !databaseFile },
    {
      seed: databaseFile ? undefined : seed,
      announce: (line) => announced.push(line),
      now: () => clock.now(),
      timedWork: false,
    },
  );

  return {
    url,
    context,
    db: context.db,
    clock,
    dataDir,
    announced,
    guest: apiClient(url),
    /** The code in the latest sign-in mail to an address. */
    codeFor: (email) =>
      announced
        .findLast((line) => line.startsWith(`Mail to ${email}:`) && CODE_IN_SUBJECT.test(line))
        ?.match(CODE_IN_SUBJECT)[1],
    /** An API client for a new or existing account, with its `user` and `token`. */
    async signIn({ email = `${newId()}@example.com`, displayName = 'Traveler', ...fields } = {}) {
      const user = await ensureUser(context, { email, displayName, birthDate: '1990-01-01', ...fields });
      const { token } = await openSession(context, user);
      return { ...apiClient(url, token), user, token };
    },
    async addToCatalog(records) {
      await saveCatalog(context.db, records);
      await context.catalog.refresh();
    },
    async runJobs() {
      for (const job of JOBS) await job.run(context);
    },
    async stop() {
      await stop();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** A server that stops when the node:test context `t` ends. */
export async function serverFor(t, options) {
  const server = await startTestServer(options);
  t.after(() => server.stop());
  return server;
}
