// The upcoming bookings that a provider's or an offering's record no longer agrees with.
import { withProviderClosures } from '#core/booking/capacity.js';
import { dateOfSlot } from '#core/booking/schedule.js';
import { byId } from '#core/collections.js';
import { toIso } from '#core/valley/time.js';
import { countOutdatedBookings, updateOutdatedBookings } from '../bookings/details.js';
import { lockOffering } from '../bookings/rows.js';
import { readAtRevision } from './editing.js';
import { PROVIDERS, readOfferingsOf, readRecord } from './records.js';

const scopeOf = async (db, kind, record) =>
  kind === PROVIDERS
    ? { provider: record, offerings: await readOfferingsOf(db, record.id) }
    : { provider: await readRecord(db, PROVIDERS, record.providerId), offerings: [record] };

async function countOnClosedDates({ db, now }, offerings, provider) {
  const closing = byId(
    offerings.map((own) => withProviderClosures(own, provider)).filter((own) => own.closedDates.length),
  );
  if (!closing.size) return 0;
  const held = await db
    .selectFrom('heldSeats')
    .innerJoin('slots', 'slots.id', 'heldSeats.slotId')
    .select(['bookingId', 'offeringId', 'start'])
    .where('offeringId', 'in', [...closing.keys()])
    .where('start', '>', toIso(now()))
    .execute();
  const closed = held.filter((slot) => closing.get(slot.offeringId).closedDates.includes(dateOfSlot(slot)));
  return new Set(closed.map(({ bookingId }) => bookingId)).size;
}

export async function countAffected(context, kind, record) {
  const { offerings, provider } = await scopeOf(context.db, kind, record);
  return {
    outdatedBookings: await countOutdatedBookings(context, context.db, offerings, provider),
    bookingsOnClosedDates: await countOnClosedDates(context, offerings, provider),
  };
}

/** Gives the record's details to bookings that were made under others, and mails their travelers. */
export const updateAffected = (context, kind, id, revision) =>
  context.db.transaction().execute(async (tx) => {
    const { offerings, provider } = await scopeOf(tx, kind, await readAtRevision(tx, kind, id, revision));
    // Of two editors who ask at once, the second then finds nothing left to mail.
    for (const offering of offerings) await lockOffering(tx, offering.id);
    return { updatedBookings: await updateOutdatedBookings(context, tx, offerings, provider) };
  });
