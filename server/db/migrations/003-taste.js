import { ownedByUser, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('tasteProfiles')
    .addColumn('userId', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('sweetness', 'integer')
    .addColumn('body', 'integer')
    .addColumn('acidity', 'integer')
    .addColumn('tannin', 'integer')
    .addColumn('oak', 'integer')
    .addColumn('styles', 'text', required)
    .addColumn('byStyle', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('tasteDismissals')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('attribute', 'text', required)
    .addColumn('wineIds', 'text', required)
    .addPrimaryKeyConstraint('tasteDismissals_key', ['userId', 'attribute'])
    .execute();
}
