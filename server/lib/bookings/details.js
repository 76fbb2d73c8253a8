// A booking keeps the place, wines and flight details that it was made under, until an editor updates it.
import { isDeepStrictEqual } from 'node:util';
import { ACTIVE_STATUSES, STATUS } from '#core/booking/states.js';
import { byId } from '#core/collections.js';
import { toIso } from '#core/valley/time.js';
import { oweChangeNotice } from './notices.js';
import { lockBookings } from './rows.js';
import { archivedAmong } from './wines.js';

const UPCOMING = [STATUS.ATTEMPT, ...ACTIVE_STATUSES];

// An archived wine is no longer poured, but stays with a booking that already has it.
const presentDetails = (offering, provider, archived, bookedIds = []) => ({
  providerId: provider.id,
  providerType: provider.type,
  providerName: provider.name,
  addressLine: provider.addressLine,
  town: provider.town,
  lat: provider.lat,
  lng: provider.lng,
  phone: provider.phone,
  wineIds: offering.wineIds.filter((id) => !archived.has(id) || bookedIds.includes(id)),
  balloon: offering.balloon,
});

/** The columns in which a new booking keeps its details. */
export const detailsOf = async (db, offering, provider) => ({
  details: JSON.stringify(presentDetails(offering, provider, await archivedAmong(db, offering.wineIds))),
});

// The order of the wines is no change.
const flattened = ({ balloon, wineIds, ...place }) => ({ ...place, ...balloon, wineIds: wineIds.toSorted() });

/** The names of the details in which a booking's row differs from `present`. */
function differences(booking, present) {
  const [before, after] = [JSON.parse(booking.details), present].map(flattened);
  return Object.keys({ ...before, ...after }).filter((name) => !isDeepStrictEqual(before[name], after[name]));
}

/** What gives the details that a booking should now have, and the upcoming bookings that differ from those. */
async function findOutdated({ now }, db, offerings, provider) {
  if (offerings.length === 0) return { outdated: [] };
  const offeringById = byId(offerings);
  const archived = await archivedAmong(
    db,
    offerings.flatMap(({ wineIds }) => wineIds),
  );
  const presentFor = ({ offeringId, details }) =>
    presentDetails(offeringById.get(offeringId), provider, archived, JSON.parse(details).wineIds);
  const bookings = await db
    .selectFrom('bookings')
    .select(['id', 'offeringId', 'details'])
    .where('offeringId', 'in', [...offeringById.keys()])
    .where('status', 'in', UPCOMING)
    .where('end', '>', toIso(now()))
    .execute();
  const outdated = bookings.filter((booking) => differences(booking, presentFor(booking)).length);
  return { presentFor, outdated };
}

/** How many upcoming bookings of a provider's `offerings` were made under other details than these. */
export const countOutdatedBookings = async (context, db, offerings, provider) =>
  (await findOutdated(context, db, offerings, provider)).outdated.length;

/** Gives those bookings these details, and owes their travelers the news. Gives how many there were. */
export async function updateOutdatedBookings(context, tx, offerings, provider) {
  const { presentFor, outdated } = await findOutdated(context, tx, offerings, provider);
  let updated = 0;
  for (const booking of await lockBookings(
    tx,
    outdated.map(({ id }) => id),
  )) {
    const details = presentFor(booking);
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
