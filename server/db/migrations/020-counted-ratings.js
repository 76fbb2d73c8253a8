import { sql } from 'kysely';
import { addIndex, key, ownedByUser, pointsTo, required } from '../columns.js';

export async function up(db) {
  // Each account's stars as the public figures last counted them.
  await db.schema
    .createTable('countedRatings')
    .addColumn('wineId', 'text', pointsTo('wines.id'))
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('stars', 'integer', required)
    .addPrimaryKeyConstraint('countedRatings_key', ['wineId', 'userId'])
    .execute();
  await addIndex(db, 'countedRatings', 'userId');

  // The sum of those rows when they were counted. It names nobody, so it stays the same when an account is deleted.
  await db.schema
    .createTable('countedTallies')
    .addColumn('wineId', 'text', key)
    .addColumn('raters', 'integer', required)
    .addColumn('stars', 'integer', required)
    .execute();

  // What was already public stays as it was, or the upgrade itself would move a figure by one person's stars.
  await sql`
    insert into "countedRatings" ("wineId", "userId", stars)
    select "wineId", "userId", stars from ratings
    where stars is not null and "wineId" in (
      select "wineId" from (
        select "wineId" from ratings where stars is not null
        union all select "wineId" from "importedRatings"
      ) as votes group by "wineId" having count(*) >= 3
    )`.execute(db);
  await sql`
    insert into "countedTallies" ("wineId", raters, stars)
    select "wineId", count(*), sum(stars) from "countedRatings" group by "wineId"`.execute(db);
}
