// A booking's item is derived from the booking each time, and has its id, so the two can never disagree.
import { byStart, itemOfBooking, itemOfPlan } from '#core/trip/itinerary.js';
import { toIso } from '#core/valley/time.js';
import { listBookings, readOwnBooking } from '../bookings/read.js';
import { ApiError, found, invalidInput } from '../errors.js';

export const MAX_PLANS = 500;

const plansOf = (db, userId) =>
  db.selectFrom('personalPlans').selectAll().where('userId', '=', userId).execute();

/** A person's bookings and personal plans, earliest first. */
export async function listItinerary(context, userId) {
  const [bookings, plans] = await Promise.all([listBookings(context, userId), plansOf(context.db, userId)]);
  return [...bookings.map(itemOfBooking), ...plans.map(itemOfPlan)].sort(byStart);
}

export async function addPlan({ db }, userId, fields) {
  if ((await plansOf(db, userId)).filter(({ id }) => id !== fields.id).length >= MAX_PLANS) {
    throw new ApiError(
      409,
      'too_many_plans',
      `An itinerary holds ${MAX_PLANS} personal plans. Remove an old one first.`,
    );
  }
  const plan = { userId, ...fields };
  await db
    .insertInto('personalPlans')
    .values(plan)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(plan))
    .execute();
  return itemOfPlan(plan);
}

async function changeBookingNotes({ db }, booking, { notes, ...fixed }) {
  const [field] = Object.keys(fixed);
  if (field) throw invalidInput(field, 'is set by the booking; only its notes can be changed');
  await db.updateTable('bookings').set({ itineraryNotes: notes }).where('id', '=', booking.id).execute();
  return itemOfBooking({ ...booking, itineraryNotes: notes });
}

export async function changeItem(context, userId, id, change) {
  const booking = await readOwnBooking(context, userId, id);
  if (booking) return changeBookingNotes(context, booking, change);
  const plan = await context.db
    .updateTable('personalPlans')
    .set(change)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  return itemOfPlan(found(plan, 'item'));
}

export async function removePlan(context, userId, id) {
  if (await readOwnBooking(context, userId, id))
    throw new ApiError(409, 'is_booking', 'This item is a booking. Cancel the booking instead.');
  const removed = await context.db
    .deleteFrom('personalPlans')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  found(removed, 'item');
}

export async function noteRatePrompt(context, userId, id) {
  found(await readOwnBooking(context, userId, id), 'booking');
  await context.db
    .updateTable('bookings')
    .set({ ratePromptedAt: toIso(context.now()) })
    .where('id', '=', id)
    .execute();
}
