import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anOffering, aWine, aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

const idsOf = (records) => records.map(({ id }) => id);

test('a guest reads a winery with what is live in it, and nothing else by that route', async (t) => {
  const server = await serverFor(t);
  await server.addToCatalog({
    providers: [aWinery({ id: 'closed', active: false })],
    wines: [aWine({ wineryId: 'larkspur', active: false })],
    offerings: [anOffering({ providerId: 'larkspur', active: false })],
  });

  const { body } = await server.guest.get('/wineries/larkspur');
  assert.equal(body.winery.name, 'Larkspur Bench Cellars');
  assert.deepEqual(idsOf(body.wines), ['larkspur-cab', 'larkspur-merlot']);
  assert.deepEqual(idsOf(body.offerings), ['larkspur-cave', 'larkspur-tasting']);

  const { winery, ...bare } = (await server.guest.get('/wineries/bare')).body;
  assert.deepEqual([winery.priceTier, bare], [null, { wines: [], offerings: [] }]);

  for (const id of ['closed', 'inn', 'nowhere']) {
    const { status, body: answer } = await server.guest.get(`/wineries/${id}`);
    assert.deepEqual([status, answer.error.code], [404, 'not_found']);
  }
});
