import { sql } from 'kysely';
import { addIndex, key, pointsTo, required, startingAt } from '../columns.js';

const editable = (table) =>
  table.addColumn('active', 'integer', startingAt(1)).addColumn('revision', 'integer', startingAt(1));

export async function up(db) {
  await db.schema.createTable('catalogVersion').addColumn('version', 'integer', required).execute();
  await db.insertInto('catalogVersion').values({ version: 0 }).execute();

  await db.schema
    .createTable('providers')
    .addColumn('id', 'text', key)
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('addressLine', 'text', required)
    .addColumn('town', 'text')
    .addColumn('appellation', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('phone', 'text')
    .addColumn('photos', 'text', required)
    .addColumn('amenities', 'text', required)
    .addColumn('priceTier', 'integer')
    .addColumn('tastingTypes', 'text', required)
    .addColumn('isPartner', 'integer', required)
    .$call(editable)
    .execute();

  await db.schema
    .createTable('wines')
    .addColumn('id', 'text', key)
    .addColumn('wineryId', 'text', (column) => column.references('providers.id'))
    .addColumn('producer', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('vintage', 'integer')
    .addColumn('varietal', 'text', required)
    .addColumn('style', 'text', required)
    .addColumn('sweetness', 'integer')
    .addColumn('body', 'integer')
    .addColumn('acidity', 'integer')
    .addColumn('tannin', 'integer')
    .addColumn('oak', 'integer')
    .addColumn('estimated', 'text', required)
    .addColumn('tastingNotes', 'text', required)
    .$call(editable)
    .execute();

  await db.schema
    .createTable('offerings')
    .addColumn('id', 'text', key)
    .addColumn('providerId', 'text', pointsTo('providers.id'))
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('price', 'integer', required)
    .addColumn('priceUnit', 'text', required)
    .addColumn('tastingType', 'text')
    .addColumn('maxParty', 'integer', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('exclusive', 'integer', required)
    .addColumn('instantBook', 'integer', required)
    .addColumn('cancelHours', 'integer', required)
    .addColumn('wineIds', 'text', required)
    .addColumn('slotTemplates', 'text', required)
    .addColumn('balloon', 'text', required)
    .$call(editable)
    .execute();

  await db.schema
    .createTable('appellations')
    .addColumn('name', 'text', key)
    .addColumn('geometry', 'text', required)
    .execute();

  await db.schema
    .createTable('slots')
    .addColumn('id', 'text', key)
    .addColumn('offeringId', 'text', pointsTo('offerings.id'))
    .addColumn('start', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('booked', 'integer', startingAt(0))
    .addColumn('closed', 'integer', startingAt(0))
    .addCheckConstraint('slots_never_oversold', sql`booked between 0 and capacity`)
    .execute();
  await addIndex(db, 'slots', 'start');
  await addIndex(db, 'slots', 'offeringId', 'start');
}
