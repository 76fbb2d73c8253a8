// A booking's wines, which stay its own when they are archived.
import { byId } from '#core/collections.js';
import { readWines } from '../ratings/ratings.js';

/** Gives each booking its `wines`, so that a device can name and rate those that leave the catalog. */
export async function withWines(db, bookings) {
  const wines = byId(await readWines(db, [...new Set(bookings.flatMap(({ wineIds }) => wineIds))]));
  return bookings.map((booking) => ({
    ...booking,
    wines: booking.wineIds.flatMap((id) => wines.get(id) ?? []),
  }));
}

/** Those of the wines that are archived, as a set of ids. */
export async function archivedAmong(db, wineIds) {
  if (!wineIds.length) return new Set();
  const archived = db.selectFrom('wines').select('id').where('id', 'in', wineIds).where('active', '=', 0);
  return new Set((await archived.execute()).map(({ id }) => id));
}
