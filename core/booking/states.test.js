import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { canBecome, STATUS } from './states.js';

test('the table in the docs gives exactly the transitions that are allowed', () => {
  const rows = readFileSync(new URL('../../docs/booking.md', import.meta.url), 'utf8').split('\n');
  const states = Object.values(STATUS);
  for (const from of states) {
    const next = rows.find((row) => row.startsWith(`| \`${from}\``)).split('|')[3];
    assert.deepEqual(
      states.filter((to) => next.includes(`\`${to}\``)),
      states.filter((to) => canBecome(from, to)),
      from,
    );
  }
});
