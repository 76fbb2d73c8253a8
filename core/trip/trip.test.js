import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkIn, checkInForm } from '../schemas/trip.js';
import { addDays, toIso, valleyInstant } from '../valley/time.js';
import { tripCosts } from './costs.js';
import { dayRows, isRowAhead } from './days.js';
import { itemOfBooking } from './itinerary.js';
import { tastingToRate } from './ratePrompt.js';
import { convertRow, poundsOf } from './weights.js';

const SEEDED = { seed: 13 };
const at = (moment) => valleyInstant(...moment.split(' '));
const booking = (from, to, fields) => ({
  id: from,
  providerType: 'winery',
  start: toIso(at(from)),
  end: toIso(at(to)),
  status: 'confirmed',
  amount: 10000,
  refundAmount: 0,
  paymentId: 'paid',
  ...fields,
});
const tasting = (date, fields) => booking(`${date} 10:00`, `${date} 11:30`, fields);
const submit = (row, unit) =>
  checkInForm.parse({ unit, passengers: [row], safetyAcknowledged: true }).passengers[0];

test('every weight in pounds reads back as typed, and no switch of unit changes it', () => {
  for (let pounds = 44; pounds <= 397; pounds += 1) {
    const typed = { name: 'Jo', weightKg: String(pounds) };
    const stored = submit(typed, 'lb');
    const inKg = convertRow(typed, 'lb', 'kg');
    assert.equal(poundsOf(stored), pounds);
    assert.ok(Math.abs(stored.weightKg - pounds / 2.2046226) <= 0.5);
    assert.deepEqual(submit(inKg, 'kg'), stored);
    assert.equal(convertRow(inKg, 'kg', 'lb').weightKg, typed.weightKg);
  }
});

test('a weight retyped in kg forgets its pounds, and text that is no weight stays', () => {
  assert.deepEqual(submit({ name: 'Jo', weightKg: '70', weightLb: 140 }, 'kg'), { name: 'Jo', weightKg: 70 });
  for (const weightKg of ['', 'ten']) assert.equal(convertRow({ weightKg }, 'lb', 'kg').weightKg, weightKg);
  const passengers = [{ name: 'Jo', weightKg: 64, weightLb: 200 }];
  assert.equal(checkIn.safeParse({ passengers, safetyAcknowledged: true }).success, false);
});

test('a stay is on each of its days, across a change of the clocks, unless it is called off', () => {
  const stay = booking('2027-03-13 15:00', '2027-03-16 11:00', { nights: 3 });
  const rows = dayRows([stay, tasting('2027-03-14'), tasting('2027-03-16')].map(itemOfBooking));
  assert.deepEqual(
    rows.map(({ date, part }) => `${date.slice(8)} ${part}`),
    ['13 checkIn', '14 whole', '14 night', '15 night', '16 whole', '16 checkOut'],
  );
  assert.deepEqual(
    rows.filter((row) => isRowAhead(row, at('2027-03-15 09:00'))),
    rows.slice(3),
  );
  assert.equal(dayRows([itemOfBooking({ ...stay, status: 'cancelled' })]).length, 1);
});

test('what was paid for a trip is the same on each of its days, and is gone after the last', () => {
  const gaps = fc.array(fc.integer({ min: 0, max: 7 }), { minLength: 1, maxLength: 6 });
  const holds = (days) => {
    let last = '2027-06-11';
    const bookings = days.map((gap) => tasting((last = addDays(last, gap))));
    for (let date = '2027-06-01'; date <= last; date = addDays(date, 1))
      assert.equal(tripCosts(bookings, at(`${date} 23:00`)).paid, 10000 * days.length);
    assert.equal(tripCosts(bookings, at(`${addDays(last, 1)} 00:00`)).paid, 0);
  };
  fc.assert(fc.property(gaps, holds), SEEDED);
});

test('a trip costs what was not refunded, apart from earlier and later trips', () => {
  const bookings = [
    tasting('2027-03-01'),
    tasting('2027-06-11'),
    tasting('2027-06-12', { status: 'cancelled', refundAmount: 10000 }),
    tasting('2027-06-12', { status: 'cancelled', refundAmount: 7500 }),
    tasting('2027-06-13', { status: 'requested', paymentId: null, amount: 300 }),
    tasting('2027-10-01', { amount: 4000 }),
  ];
  assert.deepEqual(tripCosts(bookings, at('2027-06-12 20:00')), {
    paid: 12500,
    paidLater: 4000,
    requested: 300,
  });
});

test('a tasting is asked about only while one of its wines can be rated', () => {
  const bookings = [tasting('2027-06-11', { status: 'completed', wineIds: ['cab'] })];
  const askedWith = (wineById) =>
    tastingToRate(bookings, {
      catalog: { wineById },
      ratings: [],
      answeredIds: [],
      now: at('2027-06-12 09:00'),
    });
  assert.equal(askedWith(new Map([['cab', { id: 'cab' }]])), bookings[0]);
  assert.equal(askedWith(new Map()), undefined);
});
