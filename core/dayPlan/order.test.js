import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCatalog } from '../catalog/catalog.js';
import { afterFailure, driverFor, driverOfferings, nextLine, settleLine, totalsOf } from './order.js';

const line = (state, stop, fields) => ({ state, stop: { kind: 'tasting', slotId: 'a', ...stop }, ...fields });
const at = (time) => `2027-06-12T${time}:00.000Z`;

test('only an answer about the booking itself ends the doubt over a line', () => {
  const after = (state, code, details) => afterFailure(line(state), { code, details }).state;
  assert.equal(after('waiting', 'unreachable'), 'sent');
  assert.equal(after('waiting', 'rate_limited'), 'waiting');
  assert.equal(after('sent', 'rate_limited'), 'sent');
  assert.equal(after('unsettled', 'signed_out'), 'sent');
  assert.equal(after('sent', 'payment_refused'), 'waiting');
  assert.equal(after('sent', 'payment_pending', { paymentId: 'p' }), 'unsettled');
  assert.equal(after('sent', 'slot_started'), 'lost');
  assert.equal(after('waiting', 'invalid_input', { field: 'partySize' }), 'lost');
  assert.equal(after('waiting', 'invalid_input', { field: 'paymentMethodId' }), 'waiting');
});

test("the account's bookings and payments settle a line, and their silence does not", () => {
  const settled = (before, account) => settleLine(before, { bookings: [], payments: [], ...account });
  const sent = line('sent');
  const booking = { id: 'b', slotId: 'a', status: 'confirmed' };
  assert.equal(settled(sent), sent);
  assert.equal(settled(sent, { bookings: [{ ...booking, status: 'cancelled' }] }), sent);
  assert.equal(settled(line('waiting'), { bookings: [booking] }).bookingId, 'b');

  const unsettled = line('unsettled', {}, { paymentId: 'p' });
  assert.equal(settled(unsettled, { payments: [{ id: 'p', bookingId: null, failure: null }] }), unsettled);
  assert.equal(settled(unsettled, { payments: [{ id: 'p', bookingId: 'b' }] }).state, 'booked');
  assert.equal(
    settled(unsettled, { payments: [{ id: 'p', failure: { code: 'refused' } }] }).state,
    'waiting',
  );
});

test('a driver is not booked for a day with no stop', () => {
  const driver = line('waiting', { kind: 'driver' });
  assert.equal(nextLine([line('lost'), driver]), undefined);
  assert.equal(nextLine([line('lost'), line('booked'), driver]), driver);
});

test('a request is totaled apart from what is charged at once', () => {
  const stops = [100, 20, 3].map((amount) => ({ amount, isRequest: amount === 20 }));
  assert.deepEqual(totalsOf(stops), { now: 103, later: 20, total: 123 });
});

test('the driver on offer sets out in time, has room, and lasts the day if any does', () => {
  const ride = (id, durationMin, price) => ({
    id,
    durationMin,
    price,
    providerId: 'cars',
    providerType: 'transport',
    priceUnit: 'party',
    maxParty: 4,
    cancelHours: 24,
  });
  const offerings = [ride('transfer', 100, 1), ride('short', 300, 2), ride('long', 540, 3)];
  const catalog = buildCatalog({ providers: [{ id: 'cars' }], wines: [], offerings });
  assert.deepEqual(driverOfferings(catalog, 2), offerings.slice(1));
  assert.deepEqual(driverOfferings(catalog, 5), []);

  const slot = (offeringId, time, booked = 0) => ({ offeringId, start: at(time), capacity: 4, booked });
  const plan = { leaveAt: at('09:30'), timeline: [{ end: at('17:00') }] };
  const chosen = (...slots) => driverFor(catalog, slots, plan, 2)?.offeringId;
  assert.equal(chosen(slot('short', '09:00'), slot('long', '09:00')), 'long');
  assert.equal(chosen(slot('short', '09:00'), slot('long', '09:00', 3), slot('long', '10:00')), 'short');
  assert.equal(chosen(slot('long', '10:00')), undefined);
});
