import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/valley/time.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { anOffering } from './support/factories.js';
import { serverFor } from './support/server.js';

const SLOT = slotAt('larkspur-tasting', '2027-06-13', '10:00');
const BY_REQUEST = slotAt('larkspur-cave', '2027-06-20', '10:00');
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('200 bookings at once for 10 seats give 10 bookings and 10 charges', async (t) => {
  const server = await serverFor(t);
  await server.addToCatalog({ offerings: [anOffering({ id: 'ten', providerId: 'quail', capacity: 10 })] });
  const payer = await aPayer(server);
  const slotId = slotAt('ten', '2027-06-13', '10:00');
  const replies = await atOnce(200, () => payer.book(slotId, { partySize: 1 }));
  assert.deepEqual([countOf(replies, 201), countOf(replies, 409)], [10, 190]);
  assert.deepEqual([await seatsBooked(server, slotId), (await payments(server)).length], [10, 10]);
});

test('a triple tap on Pay or Cancel moves money and seats once', async (t) => {
  const server = await serverFor(t);
  const payer = await aPayer(server);
  const replies = await atOnce(3, () => payer.book(SLOT, {}, { 'idempotency-key': 'tap' }));
  const [id, ...others] = new Set(replies.map(({ body }) => body.booking.id));
  assert.deepEqual([others, await payments(server), await seatsBooked(server, SLOT)], [[], [17000], 2]);
  await atOnce(3, () => payer.post(`/bookings/${id}/cancel`));
  assert.deepEqual([await payments(server, 'refunded'), await seatsBooked(server, SLOT)], [[17000], 0]);
});

test('a refused card or a changed price leaves no booking and no seats', async (t) => {
  const server = await serverFor(t);
  const payer = await aPayer(server, 'declined');
  assert.equal((await payer.book(SLOT)).body.error.code, 'payment_refused');
  assert.equal((await payer.book(SLOT, { expectedAmount: 100 })).body.error.code, 'price_changed');
  assert.deepEqual([(await payer.get('/bookings')).body.bookings, await seatsBooked(server, SLOT)], [[], 0]);
});

test('over a change of clocks the deadline is elapsed hours, and refunds up to the instant', async (t) => {
  const server = await serverFor(t, { now: '2027-03-01T00:00:00Z' });
  const payer = await aPayer(server);
  const slotId = slotAt('larkspur-tasting', '2027-03-14', '10:00');
  const [first, second] = (await atOnce(2, () => payer.book(slotId))).map(({ body }) => body.booking);
  assert.equal(first.cancelDeadline, '2027-03-13T17:00:00.000Z');
  const refundOf = async ({ id }) => (await payer.post(`/bookings/${id}/cancel`)).body.booking.refundedAmount;
  server.clock.set(first.cancelDeadline);
  assert.equal(await refundOf(first), 17000);
  server.clock.advance(1);
  assert.equal(await refundOf(second), 0);
});

test('a request is charged once when confirmed, and declined after 48 hours unanswered', async (t) => {
  const server = await serverFor(t);
  const [payer, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const { booking } = (await payer.book(BY_REQUEST)).body;
  await payer.book(BY_REQUEST);
  assert.deepEqual([booking.status, await payments(server)], ['requested', []]);
  const replies = await atOnce(3, () => concierge.post(`/bookings/${booking.id}/confirm`));
  assert.deepEqual([countOf(replies, 200), countOf(replies, 409), await payments(server)], [1, 2, [30000]]);

  server.clock.advance(48 * HOUR);
  await server.runJobs();
  const statuses = (await payer.get('/bookings')).body.bookings.map(({ status }) => status);
  assert.deepEqual([statuses.sort(), await seatsBooked(server, BY_REQUEST)], [['confirmed', 'declined'], 2]);
});

test('a stay takes a room for all its nights or none, and completes by itself', async (t) => {
  const server = await serverFor(t);
  const payer = await aPayer(server);
  const night = (day) => slotAt('inn-room', `2027-06-${day}`, '15:00');
  await atOnce(2, () => payer.book(night(14)));
  assert.equal((await payer.book(night(12), { nights: 3 })).body.error.code, 'slot_full');
  assert.equal(await seatsBooked(server, night(12)), 0);
  const { booking } = (await payer.book(night(12), { nights: 2 })).body;
  assert.equal(booking.amount, 64000);
  server.clock.set(booking.end);
  await server.runJobs();
  assert.equal((await payer.get(`/bookings/${booking.id}`)).body.booking.status, 'completed');
});
