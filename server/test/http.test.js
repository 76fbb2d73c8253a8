import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unpackCatalog } from '#core/catalog/pack.js';
import { aWinery } from './support/factories.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

const LIMITED = { RATE_LIMIT: 'on', REQUESTS_PER_MINUTE: '2' };

async function statusesFrom({ guest }, clients) {
  const statuses = [];
  for (const client of clients)
    statuses.push((await guest.get('/health', undefined, { 'x-forwarded-for': client })).status);
  return statuses;
}

test('a forwarded address counts only when a trusted proxy gives it', async (t) => {
  const direct = await serverFor(t, { env: LIMITED });
  assert.deepEqual(await statusesFrom(direct, ['192.0.2.1', '192.0.2.2', '192.0.2.3']), [200, 200, 429]);

  const proxied = await serverFor(t, { env: { ...LIMITED, TRUSTED_PROXIES: '127.0.0.1' } });
  const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'];
  assert.deepEqual(await statusesFrom(proxied, clients), [200, 200, 200, 429]);
});

test('production ignores RATE_LIMIT=off', async (t) => {
  const server = await serverFor(t, {
    demo: false,
    env: { ...PRODUCTION_SETTINGS, ...LIMITED, RATE_LIMIT: 'off' },
  });
  assert.deepEqual(await statusesFrom(server, ['192.0.2.1', '192.0.2.1', '192.0.2.1']), [200, 200, 429]);
});

test("a hotel's hundred guests can sign in from one address, and a flood cannot", async (t) => {
  const { guest } = await serverFor(t, { env: { RATE_LIMIT: 'on' } });
  const call = () => guest.post('/auth/code/verify', { email: 'guest@example.com', code: '123456' });
  for (let calls = 0; calls < 200; calls += 1) assert.equal((await call()).status, 401);
  const { status, headers, body } = await call();
  assert.deepEqual([status, body.error.code], [429, 'rate_limited']);
  assert.ok(headers.get('retry-after') > 0);
});

test('only listed origins, matched whole, may call across sites', async (t) => {
  const { guest } = await serverFor(t, { env: { CORS_ORIGINS: 'https://app.example.com' } });
  const allowed = async (origin) =>
    (await guest.get('/health', undefined, { origin })).headers.get('access-control-allow-origin');
  assert.equal(await allowed('https://app.example.com'), 'https://app.example.com');
  assert.equal(await allowed('https://app.example.com.example.net'), null);
});

test('an unknown address is a coded 404, under the security headers', async (t) => {
  const server = await serverFor(t);
  const { status, headers, body } = await server.guest.get('/nothing');
  assert.deepEqual([status, body.error.code], [404, 'not_found']);
  assert.match(headers.get('content-security-policy'), /^default-src 'none';/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  const page = await fetch(server.url);
  assert.match(page.headers.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval';/);
});

test("the catalog's ETag moves with an edit, and not with a rating", async (t) => {
  const server = await serverFor(t);
  const etag = (await server.guest.get('/catalog')).headers.get('etag');
  const revalidate = () => server.guest.get('/catalog', undefined, { 'if-none-match': etag });

  await (await server.signIn()).post('/ratings', { wineId: 'ridge-cab', stars: 5 });
  await server.runJobs();
  assert.equal((await revalidate()).status, 304);

  await server.addToCatalog({ providers: [aWinery({ id: 'new', name: 'New Cellars' })] });
  assert.equal(unpackCatalog((await revalidate()).body).providerById.get('new').name, 'New Cellars');
});
