import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { installationFor, signInThrough } from './support/cli.js';
import { apiClient } from './support/client.js';
import { PRODUCTION_SETTINGS } from './support/production.js';

test('production refuses to start, naming each missing or weak setting', async (t) => {
  const { code, stderr } = await (await installationFor(t)).run(['serve'], { SESSION_SECRET: 'short' });
  assert.equal(code, 1);
  for (const name of ['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'STRIPE_SECRET_KEY'])
    assert.match(stderr, new RegExp(`${name}: is missing`));
  assert.match(stderr, /SESSION_SECRET: must be at least 32/);
});

test('settings are also read from .env', async (t) => {
  const installation = await installationFor(t);
  writeFileSync(join(installation.dataDir, '.env'), 'REQUESTS_PER_MINUTE=lots\n');
  assert.match((await installation.run(['serve', '--demo'])).stderr, /REQUESTS_PER_MINUTE: must be a number/);
});

test('the demo keeps sessions over a clean restart, follows `grant`, and is refused by production', async (t) => {
  const installation = await installationFor(t, { SMTP_URL: 'ignored in the demo' });
  const first = await installation.serve();
  const { token } = await signInThrough(installation, first, 'guest@example.com');
  assert.deepEqual(await first.stop(), [0, null]);
  assert.ok(!first.output.includes(token));

  const guest = apiClient((await installation.serve()).url, token);
  assert.equal((await guest.get('/me')).body.user.role, 'traveller');
  assert.equal((await installation.run(['grant', ' Guest@example.com', 'editor'])).code, 0);
  assert.equal((await guest.get('/me')).body.user.role, 'editor');
  assert.match((await installation.run(['grant', 'nobody@example.com', 'editor'])).stderr, /No account has/);

  assert.match((await installation.run(['serve'], PRODUCTION_SETTINGS)).stderr, /This is a demo database/);
});

for (const signal of ['SIGTERM', 'SIGINT'])
  test(`${signal} at the moment that the server says it is running stops it cleanly`, async (t) => {
    const installation = await installationFor(t, PRODUCTION_SETTINGS);
    // The server signals itself, since a signal from here would hit that moment only by chance.
    writeFileSync(
      join(installation.dataDir, 'signal.cjs'),
      `const { log } = console; console.log = (text) => (log(text), process.kill(process.pid, '${signal}'));`,
    );
    const server = await installation.serve([], { NODE_OPTIONS: '--require ./signal.cjs' });
    assert.deepEqual(await server.exited, [0, null]);
    assert.ok(!readdirSync(installation.dataDir).some((name) => name.endsWith('-wal')));
  });

test("the demo refuses production's database, and seeds nothing into it", async (t) => {
  const installation = await installationFor(t);
  const production = await installation.serve([], PRODUCTION_SETTINGS);
  const { code, stderr } = await installation.run(['serve', '--demo']);
  assert.equal(code, 1);
  assert.match(stderr, /This is a production database/);
  assert.equal((await apiClient(production.url).get('/catalog')).body.providers.count, 0);
});
