import { addIndex, key, outlives, ownedByUser, pointsTo, required, startingAt } from '../columns.js';

const goesWith = (target) => (column) => column.notNull().references(target).onDelete('cascade');

async function createCards(db) {
  // A row without a user is a customer that the processor has yet to be told to forget.
  await db.schema
    .createTable('processorCustomers')
    .addColumn('ref', 'text', key)
    .addColumn('userId', 'text', (column) => outlives('users.id')(column).unique())
    .execute();

  await db.schema
    .createTable('paymentMethods')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('ref', 'text', (column) => column.notNull().unique())
    .addColumn('brand', 'text', required)
    .addColumn('last4', 'text', required)
    .addColumn('expMonth', 'integer', required)
    .addColumn('expYear', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'paymentMethods', 'userId');
}

async function createBookings(db) {
  await db.schema
    .createTable('bookings')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', outlives('users.id'))
    .addColumn('idempotencyKey', 'text')
    .addColumn('offeringId', 'text', pointsTo('offerings.id'))
    .addColumn('slotId', 'text', pointsTo('slots.id'))
    .addColumn('title', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('nights', 'integer')
    .addColumn('partySize', 'integer', required)
    .addColumn('amount', 'integer', required)
    .addColumn('cancelDeadline', 'text', required)
    .addColumn('paymentMethodId', 'text', outlives('paymentMethods.id'))
    .addColumn('status', 'text', required)
    .addColumn('expiresAt', 'text')
    .addColumn('declineReason', 'text')
    .addColumn('cancelledBy', 'text')
    .addColumn('notes', 'text', startingAt(''))
    .addColumn('itineraryNotes', 'text', startingAt(''))
    .addColumn('staffNote', 'text', startingAt(''))
    .addColumn('ratePromptedAt', 'text')
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('bookings_one_per_key', ['userId', 'idempotencyKey'])
    .execute();
  await addIndex(db, 'bookings', 'status', 'end');
  await addIndex(db, 'bookings', 'paymentMethodId');

  // What each booking holds of each slot. A slot's `booked` is the sum of these.
  await db.schema
    .createTable('heldSeats')
    .addColumn('bookingId', 'text', pointsTo('bookings.id'))
    .addColumn('slotId', 'text', pointsTo('slots.id'))
    .addColumn('seats', 'integer', required)
    .addPrimaryKeyConstraint('heldSeats_key', ['bookingId', 'slotId'])
    .execute();
  await addIndex(db, 'heldSeats', 'slotId');

  await db.schema
    .createTable('balloonCheckIns')
    .addColumn('bookingId', 'text', (column) => goesWith('bookings.id')(column).primaryKey())
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('passengers', 'text', required)
    .addColumn('safetyAcknowledgedAt', 'text', required)
    .addColumn('checkedInAt', 'text', required)
    .execute();
  await addIndex(db, 'balloonCheckIns', 'userId');
}

async function createMoney(db) {
  await db.schema
    .createTable('charges')
    .addColumn('id', 'text', key)
    .addColumn('bookingId', 'text', outlives('bookings.id'))
    .addColumn('amount', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('paymentRef', 'text')
    .addColumn('refusal', 'text')
    .addColumn('dueAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'charges', 'bookingId');
  await addIndex(db, 'charges', 'dueAt');

  await db.schema
    .createTable('refunds')
    .addColumn('bookingId', 'text', (column) => key(column).references('bookings.id'))
    .addColumn('paymentRef', 'text', required)
    .addColumn('amount', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('tries', 'integer', startingAt(0))
    .addColumn('failuresSeen', 'integer', startingAt(0))
    .addColumn('lastFailure', 'text')
    .addColumn('dueAt', 'text')
    .addColumn('refundedAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'refunds', 'dueAt');

  // The demo processor's own books; empty in production.
  await db.schema
    .createTable('demoPayments')
    .addColumn('ref', 'text', key)
    .addColumn('amount', 'integer', required)
    .addColumn('approves', 'integer', required)
    .addColumn('status', 'text', required)
    .execute();
}

export async function up(db) {
  await createCards(db);
  await createBookings(db);
  await createMoney(db);
}
