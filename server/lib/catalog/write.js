// Every change to the catalog goes through here, inside `editCatalog`.
import { dateOfSlot } from '#core/booking/schedule.js';
import { byId, chunks, groupBy } from '#core/collections.js';
import { toIso } from '#core/valley/time.js';
import { nearestTown } from '#core/valley/towns.js';
import { insertAll, takeOffered } from '../../db/queries.js';
import { readSlots } from '../slots/slots.js';
import { appellationFinder, readAppellations } from './appellations.js';
import { OFFERINGS, PROVIDERS, readCatalogVersion, readRecords, WINES } from './records.js';

const IDS_PER_QUERY = 500;

/** Moves the version first: that tells every server to rebuild, and makes concurrent editors take turns. */
export const editCatalog = (db, edit) =>
  db.transaction().execute(async (tx) => {
    await tx
      .updateTable('catalogVersion')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .execute();
    return edit(tx);
  });

/** Writes records as they are given. Only the savers below know what else a change of content entails. */
export async function upsert(tx, kind, records) {
  const changedIn = await readCatalogVersion(tx);
  const rows = records.map((record) => Object.assign(kind.toRow(record), { changedIn }));
  await insertAll(tx, kind.table, rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        // Setting `id`, even to itself, would have SQLite search every table that points to it, for each row.
        ...takeOffered([...kind.fields.filter((field) => field !== 'id'), 'changedIn']),
        revision: (eb) => eb(`${kind.table}.revision`, '+', 1),
      }),
    ),
  );
}

export async function saveProviders(tx, providers) {
  const appellationAt = appellationFinder(await readAppellations(tx));
  const locate = (provider) =>
    provider.lat == null
      ? { ...provider, appellation: null }
      : {
          ...provider,
          town: provider.town ?? nearestTown(provider)?.name,
          appellation: appellationAt(provider),
        };
  await upsert(tx, PROVIDERS, providers.map(locate));
}

export const saveWines = (tx, wines) => upsert(tx, WINES, wines);

/** Gives the slots after `now` whose bookings no longer fit their template. Those bookings stand. */
export async function saveOfferings(tx, offerings, { now = 0 } = {}) {
  await upsert(tx, OFFERINGS, offerings);

  const saved = byId(offerings);
  const overbooked = [];
  for (const ids of chunks([...saved.keys()], IDS_PER_QUERY)) {
    const booked = await tx
      .selectFrom('slots')
      .select(['offeringId', 'start'])
      .where('offeringId', 'in', ids)
      .where('start', '>', toIso(now))
      .where('booked', '>', 0)
      .orderBy('start')
      .execute();
    for (const [id, own] of groupBy(booked, ({ offeringId }) => offeringId)) {
      const offering = { ...OFFERINGS.defaults, ...saved.get(id) };
      const slots = await readSlots(tx, offering, [...new Set(own.map(dateOfSlot))]);
      const coming = slots.filter((slot) => slot.booked && slot.start > toIso(now));
      for (const [{ booked, capacity }, [{ id, start }]] of groupBy(coming, ({ pool }) => pool))
        if (booked > capacity) overbooked.push({ id, start, booked, capacity });
    }
  }
  return overbooked;
}

export async function saveAppellations(tx, appellations) {
  const rows = appellations.map(({ name, geometry }) => ({ name, geometry: JSON.stringify(geometry) }));
  await insertAll(tx, 'appellations', rows, (insert) =>
    insert.onConflict((conflict) => conflict.column('name').doUpdateSet(takeOffered(['geometry']))),
  );
  await saveProviders(tx, await readRecords(tx, PROVIDERS));
}
