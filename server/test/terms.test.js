// Money moves only on terms that somebody saw, and an account cannot hold seats without end.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUR } from '#core/valley/time.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { serverFor } from './support/server.js';
import { SMALL_VALLEY } from './support/smallValley.js';

const AS_REQUEST = { expectedStatus: 'requested', expectedRefund: 0 };

async function aRequest(t, date) {
  const server = await serverFor(t);
  const [payer, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const slotId = slotAt('larkspur-cave', date, '10:00');
  const { id } = (await payer.book(slotId)).body.booking;
  return {
    server,
    slotId,
    confirm: async (body) => (await concierge.post(`/bookings/${id}/confirm`, body)).body,
    cancel: async (seen) => (await payer.post(`/bookings/${id}/cancel`, seen)).body,
  };
}

test('a request confirmed inside its cancellation hours is forfeited only once that was seen', async (t) => {
  const { server, slotId, confirm, cancel } = await aRequest(t, '2027-06-12');
  await confirm();
  assert.equal((await cancel(AS_REQUEST)).error.code, 'status_changed');
  assert.equal(await seatsBooked(server, slotId), 2);
  const { booking } = await cancel({ expectedStatus: 'confirmed', expectedRefund: 0 });
  assert.deepEqual([booking.status, booking.refundedAmount], ['cancelled', 0]);
});

test('a request confirmed in good time is canceled at no cost, as was seen', async (t) => {
  const { confirm, cancel } = await aRequest(t, '2027-06-21');
  await confirm();
  assert.equal((await cancel(AS_REQUEST)).booking.refundedAmount, 30000);
});

test('a refund whose deadline has just passed is not lost without a second question', async (t) => {
  const { server, confirm, cancel } = await aRequest(t, '2027-06-13');
  await confirm();
  server.clock.advance(3 * HOUR);
  assert.equal(
    (await cancel({ expectedStatus: 'confirmed', expectedRefund: 30000 })).error.code,
    'refund_changed',
  );
});

for (const [change, code, kind, id, fields] of [
  ['an archived winery', 'offering_withdrawn', 'providers', 'larkspur', { active: false }],
  ['an archived offering', 'offering_withdrawn', 'offerings', 'larkspur-cave', { active: false }],
  ['a date closed since', 'date_closed', 'providers', 'larkspur', { closedDates: ['2027-06-21'] }],
]) {
  test(`Confirm charges for ${change} only when told to do so anyway`, async (t) => {
    const { server, confirm } = await aRequest(t, '2027-06-21');
    const record = SMALL_VALLEY[kind].find((candidate) => candidate.id === id);
    await server.addToCatalog({ [kind]: [{ ...record, ...fields }] });
    assert.equal((await confirm()).error.code, code);
    assert.deepEqual(await payments(server), []);
    assert.equal((await confirm({ anyway: true })).booking.status, 'confirmed');
    assert.deepEqual(await payments(server), [30000]);
  });
}

for (const [what, offeringId, limit] of [
  ['pending requests', 'larkspur-cave', 12],
  ['upcoming free bookings', 'quail-bar', 20],
]) {
  test(`an account holds ${limit} ${what}, however many it asks for at once`, async (t) => {
    const server = await serverFor(t);
    const payer = await aPayer(server);
    const book = async (day, account = payer) =>
      (await account.book(slotAt(offeringId, addDays('2027-07-01', day), '10:00'))).body;
    const replies = await Promise.all(Array.from({ length: limit + 3 }, (_, day) => book(day)));
    assert.deepEqual(
      replies.flatMap(({ error }) => error?.code ?? []),
      Array(3).fill('too_many_holds'),
    );
    assert.ok((await book(0, await aPayer(server))).booking);
    assert.ok((await payer.book(slotAt('larkspur-tasting', '2027-07-01', '10:00'))).body.booking);
    await payer.post(`/bookings/${replies.find(({ booking }) => booking).booking.id}/cancel`);
    assert.ok((await book(0)).booking);
  });
}

test('after ten refusals, no card of that account is tried for an hour', async (t) => {
  const server = await serverFor(t);
  const payer = await aPayer(server, 'declined');
  const pay = async () =>
    (await payer.book(slotAt('larkspur-tasting', '2027-07-01', '10:00'))).body.error.code;
  for (let refusal = 0; refusal < 10; refusal += 1) assert.equal(await pay(), 'payment_refused');
  assert.equal(await pay(), 'too_many_refusals');
  assert.equal((await payments(server, 'cancelled')).length, 10);
  server.clock.advance(HOUR);
  assert.equal(await pay(), 'payment_refused');
});
