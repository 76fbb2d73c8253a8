import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { spreadOut } from './placement.js';

const GAP = 26;
const isClear = (point, others) => others.every(({ x, y }) => Math.hypot(point.x - x, point.y - y) >= GAP);

test("a route's numbers never cover each other, and only those that would are moved", () => {
  const points = fc.array(fc.record({ x: fc.nat(80), y: fc.nat(80) }), { maxLength: 8 });
  fc.assert(
    fc.property(points, (before) => {
      const after = spreadOut(before, GAP);
      after.forEach((point, at) => {
        const earlier = after.slice(0, at);
        assert.ok(isClear(point, earlier));
        assert.equal(point === before[at], isClear(before[at], earlier));
      });
    }),
    { seed: 1 },
  );
});
