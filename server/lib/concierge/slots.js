// A provider's day as the desk sees it.
import { isOnSale, isStay } from '#core/booking/terms.js';
import { groupBy } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { setSlotClosed } from '../bookings/seats.js';
import { lockSlot } from '../bookings/staffCancel.js';
import { readProviderSlots } from '../slots/slots.js';
import { bookingsHolding } from './desk.js';

/** Earliest first, each with its parties. Slots that share their seats, as a hotel's check-in times do, are one. */
export async function providerDay(context, { providerId, date }) {
  const pools = groupBy(await readProviderSlots(context.db, providerId, date), ({ pool }) => pool);
  const describe = async ([pool, members]) => {
    const { id, offering, start, closed } = members.find(({ scheduled }) => scheduled) ?? members[0];
    return {
      id,
      title: offering.title,
      start,
      isNight: isStay(offering),
      capacity: Math.max(pool.capacity, pool.booked),
      booked: pool.booked,
      closedBy: closed || null,
      saleEnded: !isOnSale(offering, start, context.now()),
      bookings: await bookingsHolding(context, pool.slotIds),
    };
  };
  const slots = await Promise.all([...pools].map(describe));
  return slots.sort((a, b) => compareText(a.start, b.start) || compareText(a.title, b.title));
}

/** Stops or resumes a slot's sale. Its bookings stand either way. */
export const closeOrReopen = ({ db }, slotId, closed) =>
  db.transaction().execute(async (tx) => setSlotClosed(tx, await lockSlot(tx, slotId), closed));
