import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from './support/server.js';

const OAKY = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 5, styles: [] };

test('private wines count as evidence for a suggestion, and for dismissing it', async (t) => {
  const me = await (await serverFor(t)).signIn();
  await me.put('/taste-profile', OAKY);
  const wineIds = ['a', 'b', 'c', 'd'].map((digit) => `private-${digit.repeat(24)}`);
  for (const wineId of wineIds) {
    await me.put(`/private-wines/${wineId}`, {
      producer: 'Far Away',
      name: wineId,
      varietal: 'Albariño',
      style: 'white',
    });
    await me.post('/ratings', { wineId, stars: 5 });
  }
  const suggestions = async () => (await me.get('/taste-profile/suggestions')).body.suggestions;

  const [{ attribute, to, wineIds: evidence }] = await suggestions();
  assert.deepEqual([attribute, to, evidence.sort()], ['oak', 1, wineIds]);
  await me.post('/taste-profile/dismissals', { attributes: ['oak'] });
  assert.deepEqual(await suggestions(), []);
});
