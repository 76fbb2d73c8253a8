// A booking keeps the place, wines and flight details that it was made under, until an editor updates it.
import { isDeepStrictEqual } from 'node:util';
import { ACTIVE_STATUSES, STATUS } from '#core/booking/states.js';
import { toIso } from '#core/valley/time.js';
import { oweChangeNotice } from './notices.js';
import { lockBookings } from './rows.js';

const UPCOMING = [STATUS.ATTEMPT, ...ACTIVE_STATUSES];

const presentDetails = (offering, provider) => ({
  providerId: provider.id,
  providerType: provider.type,
  providerName: provider.name,
  addressLine: provider.addressLine,
  town: provider.town,
  lat: provider.lat,
  lng: provider.lng,
  phone: provider.phone,
  wineIds: offering.wineIds,
  balloon: offering.balloon,
});

/** The columns in which a new booking keeps its details. */
export const detailsOf = (offering, provider) => ({
  details: JSON.stringify(presentDetails(offering, provider)),
});

// The order of the wines is no change.
const flattened = ({ balloon, wineIds, ...place }) => ({ ...place, ...balloon, wineIds: wineIds.toSorted() });

/** The names of the details in which a booking's row differs from `present`. */
function differences(booking, present) {
  const [before, after] = [JSON.parse(booking.details), present].map(flattened);
  return Object.keys({ ...before, ...after }).filter((name) => !isDeepStrictEqual(before[name], after[name]));
}

/** Each offering's details by its id, and the upcoming bookings that differ from them. */
async function findOutdated({ now }, db, offerings, provider) {
  const present = new Map(offerings.map((offering) => [offering.id, presentDetails(offering, provider)]));
  if (present.size === 0) return { present, outdated: [] };
  const bookings = await db
    .selectFrom('bookings')
    .select(['id', 'offeringId', 'details'])
    .where('offeringId', 'in', [...present.keys()])
    .where('status', 'in', UPCOMING)
    .where('end', '>', toIso(now()))
    .execute();
  const outdated = bookings.filter((booking) => differences(booking, present.get(booking.offeringId)).length);
  return { present, outdated };
}

/** How many upcoming bookings of a provider's `offerings` were made under other details than these. */
export const countOutdatedBookings = async (context, db, offerings, provider) =>
  (await findOutdated(context, db, offerings, provider)).outdated.length;

/** Gives those bookings these details, and owes their travelers the news. Gives how many there were. */
export async function updateOutdatedBookings(context, tx, offerings, provider) {
  const { present, outdated } = await findOutdated(context, tx, offerings, provider);
  let updated = 0;
  for (const booking of await lockBookings(
    tx,
    outdated.map(({ id }) => id),
  )) {
    const details = present.get(booking.offeringId);
    const changed = differences(booking, details);
    // It may have been canceled or updated before its lock was had.
    if (!UPCOMING.includes(booking.status) || changed.length === 0) continue;
    await tx
      .updateTable('bookings')
      .set({ details: JSON.stringify(details), detailsRevision: booking.detailsRevision + 1 })
      .where('id', '=', booking.id)
      .execute();
    await oweChangeNotice(context, tx, booking, changed);
    updated += 1;
  }
  return updated;
}
