import { addIndex, key, outlives, ownedByUser, required, startingAt } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('threads')
    .addColumn('id', 'text', key)
    .addColumn('travellerId', 'text', (column) => ownedByUser(column).unique())
    .addColumn('conciergeId', 'text', outlives('users.id'))
    .addColumn('lastMessageAt', 'text')
    .addColumn('messageCount', 'integer', startingAt(0))
    .addColumn('readByTraveller', 'integer', startingAt(0))
    .addColumn('readByStaff', 'integer', startingAt(0))
    .execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('threadId', 'text', (column) => column.notNull().references('threads.id').onDelete('cascade'))
    .addColumn('position', 'integer', required)
    .addColumn('senderId', 'text', outlives('users.id'))
    .addColumn('body', 'text', required)
    .addColumn('proposalOfferingId', 'text')
    .addColumn('proposalSlotId', 'text')
    .addColumn('proposalPartySize', 'integer')
    .addColumn('proposalNights', 'integer')
    .addColumn('proposalAmount', 'integer')
    .addColumn('proposalTitle', 'text')
    .addColumn('proposalState', 'text')
    .addColumn('sentAt', 'text', required)
    .execute();
  await addIndex(db, 'messages', 'threadId', 'position');
}
