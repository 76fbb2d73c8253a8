import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aPayer, slotAt } from './support/bookings.js';
import { startTestServer } from './support/server.js';

test('pounds are read back as typed, and must agree with the kilograms that count', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const traveller = await aPayer(server);
  const { booking } = (await traveller.book(slotAt('aloft-sunrise', '2027-06-12', '06:30'))).body;
  const checkIn = (passengers) =>
    traveller.post(`/balloon/${booking.id}/checkin`, { passengers, safetyAcknowledged: true });
  const party = [
    { name: 'Jo', weightKg: 64, weightLb: 140 },
    { name: 'Sam', weightKg: 80 },
  ];
  assert.equal((await checkIn(party)).status, 200);

  const refused = await checkIn([{ name: 'Jo', weightKg: 140, weightLb: 140 }, party[1]]);
  assert.equal(refused.status, 400);
  assert.match(refused.body.error.message, /weightLb/);
  assert.deepEqual((await traveller.get('/bookings')).body.bookings[0].checkIn.passengers, party);
});
