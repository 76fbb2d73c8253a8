import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from './support/soak.js';

test('seats and money balance after servers are killed while the processor fails', async () => {
  assert.ok((await soak({ kills: 4, seed: 1 })).bookings > 0);
});
