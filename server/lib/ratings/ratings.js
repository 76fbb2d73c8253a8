// One rating per person and wine. Each edit carries its time, and an older one never replaces a newer.
import { toIso } from '#core/valley/time.js';
import { prepared, takeOffered } from '../../db/queries.js';
import { readRecord, WINES } from '../catalog/records.js';
import { found } from '../errors.js';
import { newId } from '../ids.js';
import { markChanged, nextVersion } from './changes.js';

export const listRatings = prepared((db, userId) =>
  db
    .selectFrom('ratings')
    .selectAll()
    .where('userId', '=', userId)
    .where('stars', 'is not', null)
    .orderBy('editedAt', 'desc'),
);

/** Only what scoring reads of a person's ratings. */
export const listStars = prepared((db, userId) =>
  db
    .selectFrom('ratings')
    .select(['wineId', 'stars'])
    .where('userId', '=', userId)
    .where('stars', 'is not', null),
);

/** Applies an edit (null stars delete), and gives the rating that stands afterwards, or null. */
export async function editRating({ db, now }, userId, { wineId, stars, note, editedAt }) {
  found(await readRecord(db, WINES, wineId), 'wine');
  const at = toIso(Math.min(editedAt ? Date.parse(editedAt) : Infinity, now()));
  const standing = await db.transaction().execute(async (tx) => {
    await markChanged(tx, await nextVersion(tx), [wineId]);
    await tx
      .insertInto('ratings')
      .values({ id: newId(), userId, wineId, stars, note, createdAt: at, editedAt: at })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'wineId'])
          .doUpdateSet(takeOffered(['stars', 'note', 'editedAt']))
          .where('ratings.editedAt', '<=', at),
      )
      .execute();
    return tx
      .selectFrom('ratings')
      .selectAll()
      .where('userId', '=', userId)
      .where('wineId', '=', wineId)
      .executeTakeFirstOrThrow();
  });
  return standing.stars === null ? null : standing;
}

/** Erases a person's ratings, and has every server unlearn them. */
export async function forgetRater(tx, userId) {
  // The version comes first: it holds back any rating that this person is sending at the same moment.
  const version = await nextVersion(tx);
  const erased = await tx.deleteFrom('ratings').where('userId', '=', userId).returning('wineId').execute();
  await markChanged(
    tx,
    version,
    erased.map(({ wineId }) => wineId),
  );
}
