import { addIndex, key, pointsTo, required } from '../columns.js';

// Mail that a traveller is owed about a booking's new status. A row goes once its mail is sent.
export async function up(db) {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', key)
    .addColumn('bookingId', 'text', pointsTo('bookings.id'))
    .addColumn('status', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'notices', 'dueAt');
}
