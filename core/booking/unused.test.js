import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, MINUTE, toIso, valleyInstant } from '../valley/time.js';
import { STATUS } from './states.js';
import { refundByStaff } from './unused.js';

test('staff refund the price of each night whose midnight is still ahead, across clock changes', () => {
  const cases = fc.record({
    date: fc.constantFrom('2027-03-12', '2027-06-11', '2027-11-05'),
    nights: fc.integer({ min: 1, max: 14 }),
    price: fc.integer({ min: 0, max: 99_999 }),
    minutes: fc.integer({ min: -3000, max: 22_000 }),
  });
  const property = fc.property(cases, ({ date, nights, price, minutes }) => {
    const start = valleyInstant(date, '15:00');
    const end = valleyInstant(addDays(date, nights), '11:00');
    const stay = {
      status: STATUS.CONFIRMED,
      start: toIso(start),
      end: toIso(end),
      nights,
      amount: price * nights,
    };
    const now = start + minutes * MINUTE;
    const midnights = Array.from({ length: nights }, (_, night) => valleyInstant(addDays(date, night + 1)));
    assert.equal(refundByStaff(stay, now), price * midnights.filter((midnight) => now < midnight).length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
