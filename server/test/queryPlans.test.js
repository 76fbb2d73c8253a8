// Nothing gathers statistics, so SQLite plans a query the same way for ten rows as for a year's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { seedDemo } from '../demo/seed.js';
import { onPostgres } from './support/database.js';
import { grandTour } from './support/grandTour.js';
import { serverFor } from './support/server.js';

// These hold one row, the valley's few hundred, or only the last hours'.
const SMALL_TABLES = /^(\w+Version|installation|appellations|providers|tickets|signIn\w+|CONSTANT)$/;
// A page of the log is read from the top of its index.
const STOPS_EARLY = 'SCAN staffLog USING INDEX staffLog_at_id';

function scansIn(sqlite, statement) {
  const parameters = Array.from(statement.matchAll(/\?/g), () => '1');
  const steps = sqlite.prepare(`explain query plan ${statement}`).all(parameters);
  return steps
    .map(({ detail }) => detail)
    .filter((step) => step.startsWith('SCAN ') && step !== STOPS_EARLY)
    .filter((step) => !SMALL_TABLES.test(step.split(' ')[1]))
    .map((step) => `${step}: ${statement}`);
}

test('no route or timed work reads the whole of a table that grows', { skip: onPostgres }, async (t) => {
  const server = await serverFor(t, { seed: seedDemo, now: null });
  const prepare = t.mock.method(Sqlite.prototype, 'prepare');
  await (
    await grandTour(server, server)
  )();
  await server.runJobs();

  const calls = prepare.mock.calls.filter((call) => /^\s*(select|update|delete)/.test(call.arguments[0]));
  assert.ok(calls.length > 100);
  assert.deepEqual(
    calls.flatMap((call) => scansIn(call.this, call.arguments[0])),
    [],
  );
});
