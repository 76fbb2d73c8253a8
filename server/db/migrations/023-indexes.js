// What keeps the desk, the timed work and the deletion of an account from reading a whole year of rows.
import { sql } from 'kysely';
import { addIndex, startingAt } from '../columns.js';

const INDEXES = [
  ['threads', 'awaitsReply', 'lastMessageAt'],
  ['threads', 'conciergeId'],
  ['bookings', 'status', 'expiresAt'],
  ['bookings', 'offeringId', 'end'],
  ['refunds', 'status', 'createdAt'],
  ['offerings', 'providerId'],
  ['sessions', 'lastSeenAt'],
  ['staffLog', 'userId'],
  ['notices', 'bookingId'],
  ['photos', 'createdAt', 'id'],
];

export async function up(db) {
  // Whether the thread's last message is the traveler's.
  await db.schema.alterTable('threads').addColumn('awaitsReply', 'integer', startingAt(0)).execute();
  await sql`
    update threads set "awaitsReply" = 1
    where exists (
      select 1 from messages
      where "threadId" = threads.id and position = "messageCount" and "senderId" = "travellerId"
    )`.execute(db);
  for (const index of INDEXES) await addIndex(db, ...index);
}
