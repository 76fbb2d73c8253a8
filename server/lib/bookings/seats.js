// The only code that changes a slot's `booked`. Slots are always taken in order, so that stays cannot deadlock.
import { scheduledSlotAt } from '#core/booking/schedule.js';
import { compareText } from '#core/text.js';
import { OFFERINGS, readRecord } from '../catalog/records.js';
import { ApiError } from '../errors.js';

export const slotFull = () => new ApiError(409, 'slot_full', 'Slot full. Choose another time or date.');

export const storeSlots = (tx, slots) =>
  tx
    .insertInto('slots')
    .values(slots.map(({ id, offeringId, start, capacity }) => ({ id, offeringId, start, capacity })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();

/** Takes `seats` of every stored slot, or throws, which undoes the transaction. */
export async function takeSeats(tx, bookingId, slots, seats) {
  for (const { id } of slots) {
    const { numUpdatedRows } = await tx
      .updateTable('slots')
      .set((eb) => ({ booked: eb('booked', '+', seats) }))
      .where('id', '=', id)
      .where('closed', '=', 0)
      .where((eb) => eb(eb('booked', '+', seats), '<=', eb.ref('capacity')))
      .executeTakeFirst();
    if (!numUpdatedRows) throw slotFull();
  }
  await tx
    .insertInto('heldSeats')
    .values(slots.map(({ id }) => ({ bookingId, slotId: id, seats })))
    .execute();
}

export async function releaseSeats(tx, ...bookings) {
  if (!bookings.length) return;
  const held = await tx
    .deleteFrom('heldSeats')
    .where(
      'bookingId',
      'in',
      bookings.map(({ id }) => id),
    )
    .returning(['slotId', 'seats'])
    .execute();
  for (const { slotId, seats } of held.sort((a, b) => compareText(a.slotId, b.slotId))) {
    const change = (changes) => tx.updateTable('slots').set(changes).where('id', '=', slotId);
    const slot = await change((eb) => ({ booked: eb('booked', '-', seats) }))
      .returningAll()
      .executeTakeFirstOrThrow();
    // Read under the slot's lock, so that an edit which has already resized the slot is seen.
    const offering = await readRecord(tx, OFFERINGS, slot.offeringId);
    // Seats that an editor has withdrawn were kept only for those who held them.
    const capacity = Math.max(slot.booked, scheduledSlotAt(offering, slot.start)?.capacity ?? 0);
    if (capacity < slot.capacity) await change({ capacity }).execute();
  }
}
