import { addIndex, key, outlives, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('staffLog')
    .addColumn('id', 'text', key)
    .addColumn('at', 'text', required)
    .addColumn('userId', 'text', outlives('users.id'))
    .addColumn('method', 'text', required)
    .addColumn('path', 'text', required)
    .execute();
  await addIndex(db, 'staffLog', 'at', 'id');

  // Base64 text, since the two databases have no binary type in common.
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('webp', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
}
