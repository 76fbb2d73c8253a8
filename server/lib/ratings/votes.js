// Everyone's stars, from accounts and from imports alike, and the batches in which accounts' stars are counted.
import { sql } from 'kysely';
import { currentVotes, isBatchDue, tallyOf } from '#core/recommend/counting.js';
import { insertAll, takeOffered } from '../../db/queries.js';
import { markChanged, nextVersion } from './changes.js';

/** Each wine's ratings by its id, in the form that counting.js reads. One statement, so that its parts agree. */
async function readRatings(db, wineIds) {
  const ids = sql.join(wineIds);
  const { rows } = await sql`
    select 'account' as kind, c."wineId", c."userId" as rater, r.stars, c.stars as counted
    from "countedRatings" c left join ratings r on r."wineId" = c."wineId" and r."userId" = c."userId"
    where c."wineId" in (${ids})
    union all
    select 'account', r."wineId", r."userId", r.stars, null from ratings r
    where r."wineId" in (${ids}) and r.stars is not null
      and not exists (select 1 from "countedRatings" c where c."wineId" = r."wineId" and c."userId" = r."userId")
    union all
    select 'imported', "wineId", 'import:' || rater, stars, null from "importedRatings" where "wineId" in (${ids})
    union all
    select 'tally', "wineId", null, stars, raters from "countedTallies" where "wineId" in (${ids})`.execute(
    db,
  );

  const byWine = new Map(wineIds.map((id) => [id, { accounts: [], imported: [], tally: [0, 0] }]));
  for (const row of rows) {
    const ratings = byWine.get(row.wineId);
    if (row.kind === 'tally') ratings.tally = [row.counted, row.stars];
    else (row.kind === 'account' ? ratings.accounts : ratings.imported).push(row);
  }
  return byWine;
}

async function countBatch(tx, wineId, { accounts }) {
  const changed = accounts.filter(({ stars, counted }) => stars !== counted);
  for (const { rater } of changed.filter(({ stars }) => stars === null))
    await tx.deleteFrom('countedRatings').where('wineId', '=', wineId).where('userId', '=', rater).execute();
  await insertAll(
    tx,
    'countedRatings',
    currentVotes(changed).map(({ rater, stars }) => ({ wineId, userId: rater, stars })),
    (insert) =>
      insert.onConflict((conflict) =>
        conflict.columns(['wineId', 'userId']).doUpdateSet(takeOffered(['stars'])),
      ),
  );
  const [raters, stars] = tallyOf(currentVotes(accounts));
  await tx
    .insertInto('countedTallies')
    .values({ wineId, raters, stars })
    .onConflict((conflict) => conflict.column('wineId').doUpdateSet({ raters, stars }))
    .execute();
}

const dueAmong = (byWine) => [...byWine.keys()].filter((wineId) => isBatchDue(byWine.get(wineId)));

/** Some wines' ratings by id, after counting every batch that is due among them. */
export async function countAndRead(db, wineIds) {
  const byWine = await readRatings(db, wineIds);
  const due = dueAmong(byWine);
  if (!due.length) return byWine;
  await db.transaction().execute(async (tx) => {
    // The version holds back raters and other servers, either of which may have acted since the read above.
    const version = await nextVersion(tx);
    const latest = await readRatings(tx, due);
    const stillDue = dueAmong(latest);
    for (const wineId of stillDue) await countBatch(tx, wineId, latest.get(wineId));
    await markChanged(tx, version, stillDue);
  });
  return new Map([...byWine, ...(await readRatings(db, due))]);
}
