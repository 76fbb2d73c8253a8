// What the console would tell an editor about upcoming bookings, for each record that an import changes.
import { sum } from '#core/collections.js';
import { toIso } from '#core/valley/time.js';
import { countAffected } from '../catalog/bookingsAffected.js';
import { PROVIDERS } from '../catalog/records.js';
import { quoted } from './refusal.js';
import { counted, listed } from './summary.js';

const WORDING = {
  bookingsOnClosedDates: 'on a closed date, kept until a concierge cancels',
  outdatedBookings: 'made under other details, kept until an editor chooses "Update and email"',
};

async function idsWithBookings(db, kind, now) {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('offerings', 'offerings.id', 'bookings.offeringId')
    .select(`offerings.${kind === PROVIDERS ? 'providerId' : 'id'} as id`)
    .distinct()
    .where('bookings.end', '>', toIso(now))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** `records` are providers or offerings as they are about to be saved. */
export async function bookingNotes({ db, now }, kind, records) {
  const booked = await idsWithBookings(db, kind, now);
  const counts = [];
  for (const record of records.filter(({ id }) => booked.has(id)))
    counts.push({ record, ...(await countAffected({ db, now: () => now }, kind, record)) });

  return Object.entries(WORDING).flatMap(([field, words]) => {
    const affected = counts.filter((count) => count[field]);
    const total = sum(affected.map((count) => count[field]));
    const names = affected.map(({ record }) => quoted(record.name ?? record.title));
    return total ? [`${counted(total, 'booking')} ${words}: ${listed(names)}.`] : [];
  });
}
