import { startingAt } from '../columns.js';

export async function up(db) {
  await db.schema.alterTable('demoPayments').addColumn('refunded', 'integer', startingAt(0)).execute();
  await db
    .updateTable('demoPayments')
    .set((eb) => ({ refunded: eb.ref('amount') }))
    .where('status', '=', 'refunded')
    .execute();
}
