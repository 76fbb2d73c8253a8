// The only code that changes a stored slot. Slots are always taken in order, so that stays cannot deadlock.
import { dateOfSlot, scheduledSlots } from '#core/booking/schedule.js';
import { compareText } from '#core/text.js';
import { takeOffered } from '../../db/queries.js';
import { OFFERINGS, readRecord } from '../catalog/records.js';
import { ApiError } from '../errors.js';

export const slotFull = (details) =>
  new ApiError(409, 'slot_full', 'Slot full. Choose another time or date.', details);

/** Gives one offering's slots their rows. `dayStarts` later tells a time that was moved from one that was dropped. */
export async function storeSlots(tx, slots) {
  const offering = await readRecord(tx, OFFERINGS, slots[0].offeringId);
  const rows = slots.map(({ id, offeringId, start, capacity }) => {
    const day = scheduledSlots(offering, dateOfSlot({ start }));
    return { id, offeringId, start, capacity, dayStarts: JSON.stringify(day.map((slot) => slot.start)) };
  });
  await tx
    .insertInto('slots')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(takeOffered(['dayStarts']))
        .where('slots.booked', '=', 0)
        .where('slots.closed', '=', 0),
    )
    .execute();
}

/** Takes `seats` of stored slots that were read under the offering's lock, or throws, which undoes the transaction. */
export async function takeSeats(tx, bookingId, slots, seats) {
  for (const { id, capacity } of slots) {
    const { numUpdatedRows } = await tx
      .updateTable('slots')
      .set((eb) => ({ capacity, booked: eb('booked', '+', seats) }))
      .where('id', '=', id)
      .where('closed', '=', 0)
      .where('booked', '<=', capacity - seats)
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
    await tx
      .updateTable('slots')
      .set((eb) => ({ booked: eb('booked', '-', seats) }))
      .where('id', '=', slotId)
      .execute();
  }
}

/** Closes or reopens a slot that was read under the offering's lock, and the rest of its pool. Bookings stand. */
export async function setSlotClosed(tx, slot, closed) {
  // An unscheduled slot has its row already, and must keep the `dayStarts` that tie it to its pool.
  if (closed && slot.scheduled) await storeSlots(tx, [slot]);
  for (const id of slot.pool.slotIds)
    await tx
      .updateTable('slots')
      .set({ closed: Number(closed) })
      .where('id', '=', id)
      .execute();
}
