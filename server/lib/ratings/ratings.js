// One rating per person and wine. Each edit carries its time, and an older one never replaces a newer.
import { toIso } from '#core/valley/time.js';
import { prepared, takeOffered } from '../../db/queries.js';
import { readRecord, WINES } from '../catalog/records.js';
import { found } from '../errors.js';
import { newId } from '../ids.js';

export const listRatings = prepared((db, userId) =>
  db
    .selectFrom('ratings')
    .selectAll()
    .where('userId', '=', userId)
    .where('stars', 'is not', null)
    .orderBy('editedAt', 'desc'),
);

/** Applies an edit (null stars delete), and gives the rating that stands afterwards, or null. */
export async function editRating({ db, now }, userId, { wineId, stars, note, editedAt }) {
  found(await readRecord(db, WINES, wineId), 'wine');
  const at = toIso(Math.min(editedAt ? Date.parse(editedAt) : Infinity, now()));
  await db
    .insertInto('ratings')
    .values({ id: newId(), userId, wineId, stars, note, createdAt: at, editedAt: at })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'wineId'])
        .doUpdateSet(takeOffered(['stars', 'note', 'editedAt']))
        .where('ratings.editedAt', '<=', at),
    )
    .execute();
  const standing = await db
    .selectFrom('ratings')
    .selectAll()
    .where('userId', '=', userId)
    .where('wineId', '=', wineId)
    .executeTakeFirstOrThrow();
  return standing.stars === null ? null : standing;
}
