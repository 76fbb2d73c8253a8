// Cancellations by staff.
import { isCalledOff } from '#core/booking/states.js';
import { cancelOnTerms } from './endings.js';
import { findSlot } from './quote.js';
import { readBooking } from './read.js';
import { sendRefunds } from './refunds.js';
import { lockOffering } from './rows.js';
import { storeSlots } from './seats.js';

/** Closes a slot, as for bad weather, and cancels and refunds all its bookings, or does nothing. Safe to repeat. */
export async function cancelSlot(context, slotId, { note = '' } = {}) {
  const { offering, slot } = await findSlot(context.db, slotId);
  const terms = { cancelledBy: 'staff', staffNote: note };
  const { ids, refunds } = await context.db.transaction().execute(async (tx) => {
    // Holds new bookings back until the slot is closed.
    await lockOffering(tx, offering.id);
    const held = await tx.selectFrom('heldSeats').select('bookingId').where('slotId', '=', slotId).execute();
    const ids = held.map(({ bookingId }) => bookingId);
    const refunds = await cancelOnTerms(context, tx, ids, (booking) =>
      isCalledOff(booking) ? null : { ...terms, refund: booking.amount },
    );
    await storeSlots(tx, [slot]);
    await tx.updateTable('slots').set({ closed: 1 }).where('id', '=', slotId).execute();
    return { ids, refunds };
  });
  await sendRefunds(context, refunds);
  return (await Promise.all(ids.map((id) => readBooking(context, id)))).filter(Boolean);
}
