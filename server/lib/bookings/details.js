// A booking keeps the place, wines and flight details that it was made under, until an editor updates it.
import { isDeepStrictEqual } from 'node:util';
import { toIso } from '#core/valley/time.js';
import { oweChangeNotice } from './notices.js';
import { lockBookings } from './rows.js';

const UPCOMING = ['attempt', 'requested', 'confirming', 'confirmed'];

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

const comparable = (details) => ({ ...details, wineIds: details.wineIds.toSorted() });

/** Upcoming bookings of the offerings whose kept details differ from these records', each with its `details` to be. */
async function findOutdated({ now }, db, offerings, provider) {
  if (offerings.length === 0) return [];
  const present = new Map(offerings.map((offering) => [offering.id, presentDetails(offering, provider)]));
  const bookings = await db
    .selectFrom('bookings')
    .select(['id', 'offeringId', 'details'])
    .where('offeringId', 'in', [...present.keys()])
    .where('status', 'in', UPCOMING)
    .where('end', '>', toIso(now()))
    .execute();
  return bookings
    .filter(
      ({ offeringId, details }) =>
        !isDeepStrictEqual(comparable(JSON.parse(details)), comparable(present.get(offeringId))),
    )
    .map(({ id, offeringId }) => ({ id, details: present.get(offeringId) }));
}

/** How many upcoming bookings of a provider's `offerings` were made under other details than these. */
export const countOutdatedBookings = async (context, db, offerings, provider) =>
  (await findOutdated(context, db, offerings, provider)).length;

/** Gives those bookings these details, and owes their travellers the news. Gives how many there were. */
export async function updateOutdatedBookings(context, tx, offerings, provider) {
  const outdated = await findOutdated(context, tx, offerings, provider);
  const detailsById = new Map(outdated.map(({ id, details }) => [id, details]));
  const locked = await lockBookings(tx, [...detailsById.keys()]);
  const bookings = locked.filter(({ status }) => UPCOMING.includes(status));
  for (const booking of bookings) {
    await tx
      .updateTable('bookings')
      .set({
        details: JSON.stringify(detailsById.get(booking.id)),
        detailsRevision: booking.detailsRevision + 1,
      })
      .where('id', '=', booking.id)
      .execute();
    await oweChangeNotice(context, tx, booking);
  }
  return bookings.length;
}
