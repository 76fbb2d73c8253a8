// Everyone's stars, from accounts and from imports alike.
import { sql } from 'kysely';

const votesOn = (db, wineIds) =>
  db
    .selectFrom('ratings')
    .select(['wineId', sql`'account:' || "userId"`.as('rater'), 'stars'])
    .where('wineId', 'in', wineIds)
    .where('stars', 'is not', null)
    .unionAll(
      db
        .selectFrom('importedRatings')
        .select(['wineId', sql`'import:' || rater`.as('rater'), 'stars'])
        .where('wineId', 'in', wineIds),
    );

/** The { wineId, rater, stars } rows for some wines. */
export const readVotes = (db, wineIds) => votesOn(db, wineIds).execute();

/** [raters, total stars] as the database has them now. */
export async function tallyOf(db, wineId) {
  const { raters, stars } = await db
    .selectFrom(votesOn(db, [wineId]).as('votes'))
    .select(({ fn }) => [fn.countAll().as('raters'), fn.sum('stars').as('stars')])
    .executeTakeFirstOrThrow();
  return [raters, stars ?? 0];
}
