import { addIndex, startingAt } from '../columns.js';

// The catalog's version at which each record last changed, so that a server rereads only what is new to it.
export async function up(db) {
  for (const table of ['providers', 'wines', 'offerings']) {
    await db.schema.alterTable(table).addColumn('changedIn', 'integer', startingAt(1)).execute();
    await addIndex(db, table, 'changedIn');
  }
}
