import { addIndex } from '../columns.js';

export async function up(db) {
  // JSON that names what an entry changed. Older entries have none, and are described from their path.
  await db.schema.alterTable('staffLog').addColumn('change', 'text').execute();
  await addIndex(db, 'messages', 'senderId', 'sentAt');
}
