import { ownedByUser, required, startingAt } from '../columns.js';

export async function up(db) {
  for (const column of ['visit', 'importId'])
    await db.schema.alterTable('ratings').addColumn(column, 'text').execute();

  // Only its owner can rate a private wine, so the rating lies in the wine's row, out of the crowd's reach.
  // A removed wine keeps its row, emptied, so that an older edit from another phone cannot revive it.
  await db.schema
    .createTable('privateWines')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('wineId', 'text', required)
    .addColumn('producer', 'text')
    .addColumn('name', 'text')
    .addColumn('vintage', 'integer')
    .addColumn('varietal', 'text')
    .addColumn('style', 'text')
    .addColumn('labelEditedAt', 'text', startingAt('{}'))
    .addColumn('id', 'text', required)
    .addColumn('stars', 'integer')
    .addColumn('note', 'text', required)
    .addColumn('visit', 'text')
    .addColumn('importId', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('editedAt', 'text', required)
    .addColumn('starsEditedAt', 'text', required)
    .addColumn('noteEditedAt', 'text', required)
    .addPrimaryKeyConstraint('privateWines_key', ['userId', 'wineId'])
    .execute();
}
