import { addIndex, key, ownedByUser, pointsTo, required } from '../columns.js';

export async function up(db) {
  // A deleted rating keeps its row, with no stars, so that an older edit from another phone cannot revive it.
  await db.schema
    .createTable('ratings')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('wineId', 'text', pointsTo('wines.id'))
    .addColumn('id', 'text', required)
    .addColumn('stars', 'integer')
    .addColumn('note', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('editedAt', 'text', required)
    .addPrimaryKeyConstraint('ratings_key', ['userId', 'wineId'])
    .execute();
  await addIndex(db, 'ratings', 'wineId', 'userId', 'stars');

  await db.schema
    .createTable('importedRatings')
    .addColumn('rater', 'text', required)
    .addColumn('wineId', 'text', pointsTo('wines.id'))
    .addColumn('stars', 'integer', required)
    .addPrimaryKeyConstraint('importedRatings_key', ['wineId', 'rater'])
    .execute();

  await db.schema.createTable('ratingsVersion').addColumn('version', 'integer', required).execute();
  await db.insertInto('ratingsVersion').values({ version: 0 }).execute();

  // The version at which each wine's ratings last changed. It names no person, so it can outlive an account.
  await db.schema
    .createTable('ratingChanges')
    .addColumn('wineId', 'text', key)
    .addColumn('version', 'integer', required)
    .execute();
  await addIndex(db, 'ratingChanges', 'version');
}
