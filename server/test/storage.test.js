import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { installationFor, signInThrough } from './support/cli.js';
import { apiClient } from './support/client.js';
import { onPostgres } from './support/database.js';

async function inUse(t, settings) {
  const installation = await installationFor(t, settings);
  const server = await installation.serve();
  const traveller = await signInThrough(installation, server, 'guest@example.com');
  const { item } = (
    await traveller.post('/itinerary', { date: '2027-06-12', start: '12:00', title: 'Picnic' })
  ).body;
  const catalog = (await traveller.get('/catalog')).body;

  async function assertOpensWhole(copy, { isSignedOut } = {}) {
    const running = await copy.serve();
    const again = isSignedOut
      ? await signInThrough(copy, running, 'guest@example.com')
      : apiClient(running.url, traveller.token);
    assert.deepEqual((await again.get('/itinerary')).body.items, [item]);
    assert.deepEqual((await again.get('/catalog')).body, catalog);
  }
  return { installation, server, assertOpensWhole };
}

test('a backup of a running server restores whole, and overwrites nothing', async (t) => {
  const { installation, assertOpensWhole } = await inUse(t);
  const file = join(installation.dataDir, 'backup.sqlite');
  assert.match((await installation.run(['backup', file])).stdout, /^Wrote/);
  assert.match((await installation.run(['restore', file])).stderr, /already holds users/);
  const fresh = await installationFor(t);
  assert.match((await fresh.run(['restore', file])).stdout, /^Restored/);
  await assertOpensWhole(fresh, { isSignedOut: true });
});

test('a stopped SQLite installation moves to PostgreSQL', { skip: !onPostgres }, async (t) => {
  const { installation, server, assertOpensWhole } = await inUse(t, { DATABASE_URL: '' });
  const target = await installationFor(t);
  const move = () => installation.run(['move-to-postgres'], { DATABASE_URL: target.databaseUrl });
  assert.match((await move()).stderr, /Stop the server first/);
  await server.stop();
  assert.match((await move()).stdout, /^Copied/);
  await assertOpensWhole(target);
});
