import { startingAt } from '../columns.js';

export async function up(db) {
  await db.schema
    .alterTable('tasteProfiles')
    .addColumn('avoidedVarietals', 'text', startingAt('[]'))
    .execute();
}
