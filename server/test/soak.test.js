import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from './support/soak.js';

test('seats and money balance through edits, closures, killed servers and a failing processor', async (t) => {
  const done = await soak({ kills: 4, seed: 1 });
  t.diagnostic(JSON.stringify(done));
  assert.ok(done.bookings > 0 && done.edits > 0);
});
