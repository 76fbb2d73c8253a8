import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, HOUR, inValley, toIso, valleyDate, valleyInstant, valleyTime, weekdayOf } from './time.js';

test('ten in the morning follows the change of clocks', () => {
  assert.equal(toIso(valleyInstant('2027-03-13', '10:00')), '2027-03-13T18:00:00.000Z');
  assert.equal(toIso(valleyInstant('2027-03-14', '10:00')), '2027-03-14T17:00:00.000Z');
});

test('weekdays run from Monday as 1 to Sunday as 7', () => {
  assert.deepEqual(['2027-06-07', '2027-06-13'].map(weekdayOf), [1, 7]);
});

test('a valley date and time survive the trip through an instant', () => {
  const hours = fc.integer({ min: 3, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:30`);
  const property = fc.property(fc.nat(3000), hours, (days, time) => {
    const date = addDays('2026-01-01', days);
    const instant = valleyInstant(date, time);
    assert.deepEqual([valleyDate(instant), valleyTime(instant)], [date, time]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("every hour of a year has the time zone's own date", () => {
  for (let hour = 0; hour < 366 * 24; hour += 1) {
    const instant = Date.parse('2027-01-01') + hour * HOUR;
    assert.equal(valleyDate(instant), inValley(instant).toISODate());
  }
});
