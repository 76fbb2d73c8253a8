import { addIndex, outlives, startingAt } from '../columns.js';

async function extendCharges(db) {
  const add = (name, build) => db.schema.alterTable('charges').addColumn(name, 'text', build).execute();
  // An attempt that fails leaves no booking through which to find its traveler.
  await add('userId', outlives('users.id'));
  await addIndex(db, 'charges', 'userId');
  await db
    .updateTable('charges')
    .set((eb) => ({
      userId: eb.selectFrom('bookings').select('userId').whereRef('bookings.id', '=', 'charges.bookingId'),
    }))
    .execute();
  // Where the bank's page ends. Null when the traveler is away, and cannot be sent there.
  await add('returnUrl');
  await add('authenticationUrl');
}

export async function up(db) {
  await extendCharges(db);
  await db.schema.alterTable('demoPayments').addColumn('refunded', 'integer', startingAt(0)).execute();
  await db
    .updateTable('demoPayments')
    .set((eb) => ({ refunded: eb.ref('amount') }))
    .where('status', '=', 'refunded')
    .execute();
}
