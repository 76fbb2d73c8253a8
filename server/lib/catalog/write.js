// Every change to the catalog goes through here, inside `editCatalog`.
import { scheduledSlotAt } from '#core/booking/schedule.js';
import { byId } from '#core/collections.js';
import { nearestTown } from '#core/valley/towns.js';
import { insertAll, takeOffered } from '../../db/queries.js';
import { appellationFinder, readAppellations } from './appellations.js';
import { OFFERINGS, PROVIDERS, readRecords, WINES } from './records.js';

/** Moves the version first: that tells every server to rebuild, and makes concurrent editors take turns. */
export const editCatalog = (db, edit) =>
  db.transaction().execute(async (tx) => {
    await tx
      .updateTable('catalogVersion')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .execute();
    return edit(tx);
  });

const upsert = (tx, kind, records) =>
  insertAll(tx, kind.table, records.map(kind.toRow), (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        ...takeOffered(kind.fields),
        revision: (eb) => eb(`${kind.table}.revision`, '+', 1),
      }),
    ),
  );

export async function saveProviders(tx, providers) {
  const appellationAt = appellationFinder(await readAppellations(tx));
  const locate = (provider) =>
    provider.lat == null
      ? provider
      : {
          ...provider,
          town: provider.town ?? nearestTown(provider)?.name,
          appellation: appellationAt(provider),
        };
  await upsert(tx, PROVIDERS, providers.map(locate));
}

export const saveWines = (tx, wines) => upsert(tx, WINES, wines);

export async function saveOfferings(tx, offerings) {
  await upsert(tx, OFFERINGS, offerings);
  await resizeStoredSlots(tx, byId(offerings));
}

// A stored slot follows its template's capacity, but never drops below what is booked.
async function resizeStoredSlots(tx, offerings) {
  for (const slot of await tx.selectFrom('slots').selectAll().execute()) {
    if (!offerings.has(slot.offeringId)) continue;
    const capacity = scheduledSlotAt(offerings.get(slot.offeringId), slot.start)?.capacity ?? 0;
    if (capacity === slot.capacity) continue;
    await tx
      .updateTable('slots')
      .set((eb) => ({
        capacity: eb.case().when('booked', '>', capacity).then(eb.ref('booked')).else(capacity).end(),
      }))
      .where('id', '=', slot.id)
      .execute();
  }
}

export async function saveAppellations(tx, appellations) {
  const rows = appellations.map(({ name, geometry }) => ({ name, geometry: JSON.stringify(geometry) }));
  await insertAll(tx, 'appellations', rows, (insert) =>
    insert.onConflict((conflict) => conflict.column('name').doUpdateSet(takeOffered(['geometry']))),
  );
  await saveProviders(tx, await readRecords(tx, PROVIDERS));
}
