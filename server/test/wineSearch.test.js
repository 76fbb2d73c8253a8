import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWine } from './support/factories.js';
import { serverFor } from './support/server.js';

const search = (server, query) => server.guest.get(`/wines?${new URLSearchParams(query)}`);
const idsOf = ({ body }) => body.wines.map((wine) => wine.id);

test('a guest finds wines by typed text and by label, new ones included', async (t) => {
  const server = await serverFor(t);
  assert.deepEqual(idsOf(await search(server, { q: 'fog chard' })), ['fogline-chardonnay']);
  assert.equal(idsOf(await search(server, { label: 'RIDGE\nCabernet\n2019' }))[0], 'ridge-cab');
  assert.equal(idsOf(await search(server, { q: 'fog', limit: 2 })).length, 2);
  assert.deepEqual(idsOf(await search(server, { q: '' })), []);

  await server.addToCatalog({ wines: [aWine({ id: 'new', producer: 'Manzanita' })] });
  assert.deepEqual(idsOf(await search(server, { q: 'manza' })), ['new']);
  assert.deepEqual(idsOf(await search(server, { label: 'MANZANITA' })), ['new']);
});

test('over-long, missing and doubled input is refused by name', async (t) => {
  const server = await serverFor(t);
  for (const [query, field] of [
    [{ q: 'a'.repeat(201) }, 'q'],
    [{ label: 'a'.repeat(2001) }, 'label'],
    [{}, 'q'],
    [{ q: 'fog', label: 'fog' }, 'q'],
  ]) {
    const { status, body } = await search(server, query);
    assert.deepEqual([status, body.error.code, body.error.field], [400, 'invalid_input', field]);
  }
});

test('travelers and editors search by the same word rules', async (t) => {
  const server = await serverFor(t);
  const wine = aWine({ id: 'fizz', producer: 'St. Clair & Sons', style: 'sparkling' });
  await server.addToCatalog({ wines: [wine] });
  const editor = await server.signIn({ role: 'editor' });
  for (const q of ['saint clair and sons', 'stclair', 'clair champagne', 'st cliar']) {
    assert.deepEqual(idsOf(await search(server, { q })), ['fizz'], q);
    const { body } = await editor.get(`/console/wines?${new URLSearchParams({ q })}`);
    assert.deepEqual(
      body.rows.map((row) => row.id),
      ['fizz'],
      q,
    );
  }
});
