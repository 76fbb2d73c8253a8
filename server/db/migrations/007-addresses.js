import { required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('addressPoints')
    .addColumn('street', 'text', required)
    .addColumn('side', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addPrimaryKeyConstraint('addressPoints_key', ['street', 'side', 'town', 'number'])
    .execute();
}
