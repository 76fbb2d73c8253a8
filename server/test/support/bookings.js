import { slotIdOf } from '#core/booking/schedule.js';
import { toIso, valleyInstant } from '#core/valley/time.js';

export const slotAt = (offeringId, date, time) => slotIdOf(offeringId, toIso(valleyInstant(date, time)));

/** A new account with a demo card, and `book(slotId, fields?, headers?)` that pays with it. */
export async function aPayer(server, demoCard = 'approved') {
  const account = await server.signIn();
  const paymentMethodId = (await account.post('/payment-methods', { demoCard })).body.paymentMethod.id;
  const book = (slotId, fields, headers) =>
    account.post('/bookings', { slotId, partySize: 2, paymentMethodId, ...fields }, headers);
  return { ...account, paymentMethodId, book };
}

export const seatsBooked = async ({ db }, slotId) =>
  (await db.selectFrom('slots').select('booked').where('id', '=', slotId).executeTakeFirst())?.booked ?? 0;

/** What the demo processor holds in one state, as amounts in cents. */
export const payments = async ({ db }, status = 'paid') =>
  (await db.selectFrom('demoPayments').select('amount').where('status', '=', status).execute()).map(
    ({ amount }) => amount,
  );
