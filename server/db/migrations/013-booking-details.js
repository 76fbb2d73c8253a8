import { newReference } from '../reference.js';
import { startingAt } from '../columns.js';

// Version 1 showed a booking with its offering's present details, so those are what it goes on showing.
async function fillBookings(db) {
  const offerings = await db
    .selectFrom('offerings')
    .innerJoin('providers', 'providers.id', 'offerings.providerId')
    .select(['offerings.id', 'providerId', 'type as providerType', 'name as providerName'])
    .select(['addressLine', 'town', 'lat', 'lng', 'phone', 'wineIds', 'balloon'])
    .execute();
  const detailsByOffering = new Map(
    offerings.map(({ id, wineIds, balloon, ...place }) => [
      id,
      JSON.stringify({ ...place, wineIds: JSON.parse(wineIds), balloon: JSON.parse(balloon) }),
    ]),
  );
  for (const { id, offeringId } of await db.selectFrom('bookings').select(['id', 'offeringId']).execute()) {
    await db
      .updateTable('bookings')
      .set({ details: detailsByOffering.get(offeringId), reference: await newReference(db) })
      .where('id', '=', id)
      .execute();
  }
}

export async function up(db) {
  await db.schema.alterTable('bookings').addColumn('reference', 'text').execute();
  await db.schema.createIndex('bookings_reference').on('bookings').column('reference').unique().execute();
  await db.schema.alterTable('bookings').addColumn('details', 'text').execute();
  // A calendar takes an entry in place of an earlier one only if it has a higher number.
  await db.schema.alterTable('bookings').addColumn('detailsRevision', 'integer', startingAt(0)).execute();
  await fillBookings(db);

  await db.schema.alterTable('notices').renameColumn('status', 'kind').execute();
  await db.schema.alterTable('notices').addColumn('recipient', 'text', startingAt('traveller')).execute();
  // What the mail needs that its booking no longer shows, as JSON. Never anything personal.
  await db.schema.alterTable('notices').addColumn('facts', 'text', startingAt('{}')).execute();
}
