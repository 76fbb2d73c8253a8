import { addIndex, key, ownedByUser, required } from '../columns.js';

// Only what travellers add themselves. The rest of an itinerary is read from their bookings.
export async function up(db) {
  await db.schema
    .createTable('personalPlans')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('date', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('place', 'text')
    .addColumn('notes', 'text', required)
    .execute();
  await addIndex(db, 'personalPlans', 'userId');
}
