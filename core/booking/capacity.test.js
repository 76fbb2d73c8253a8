import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EVERY_DAY } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { hasSeats, slotsOfDay } from './capacity.js';
import { scheduledSlots, seatsLeft } from './schedule.js';

const DATE = '2027-06-12';
const CAPACITY = 3;
const TIMES = ['06:30', '06:45', '10:00', '10:30', '11:00', '15:00', '18:00'];

const offeringAt = (times, fields) => ({
  id: 'visit',
  closedDates: [],
  slotTemplates: [{ days: EVERY_DAY, times, capacity: CAPACITY }],
  ...fields,
});

const storedAll = (offering, fields) => {
  const slots = scheduledSlots(offering, DATE);
  return slots.map((slot) => ({ ...slot, dayStarts: slots.map(({ start }) => start), ...fields }));
};

const seatsOnSale = (offering, stored) =>
  slotsOfDay(offering, DATE, stored)
    .filter(({ scheduled }) => scheduled)
    .map((slot) => (hasSeats(slot) ? seatsLeft(slot) : 0));

const timesOf = (count) => fc.subarray(TIMES, { minLength: count, maxLength: count });
const moves = fc.integer({ min: 1, max: 4 }).chain((count) => fc.tuple(timesOf(count), timesOf(count)));

test('however the times of a full or closed day are moved, nothing is on sale', () => {
  fc.assert(
    fc.property(moves, fc.constantFrom({ booked: CAPACITY }, { closed: 1 }), ([before, after], state) => {
      assert.equal(sum(seatsOnSale(offeringAt(after), storedAll(offeringAt(before), state))), 0);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a time that is only dropped or only added leaves the others alone', () => {
  const [ten, eleven] = storedAll(offeringAt(['10:00', '11:00']), { booked: CAPACITY });
  assert.deepEqual(seatsOnSale(offeringAt(['10:00']), [eleven]), [CAPACITY]);
  assert.deepEqual(seatsOnSale(offeringAt(['10:00', '10:30', '11:00']), [ten, eleven]), [0, CAPACITY, 0]);
});

test('a night has the same rooms left at every check-in time', () => {
  const stay = (times) => offeringAt(times, { priceUnit: 'night' });
  fc.assert(
    fc.property(timesOf(2), fc.subarray(TIMES, { minLength: 1 }), (before, after) => {
      const left = seatsOnSale(stay(after), storedAll(stay(before), { booked: 1 }));
      assert.deepEqual([...new Set(left)], [CAPACITY - 2]);
    }),
    { seed: 1 },
  );
});
