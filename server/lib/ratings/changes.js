// Which wines' ratings have changed, so that each server rereads only those.
import { insertAll, takeOffered } from '../../db/queries.js';

/** Writers take turns on this one row, so versions become visible in order and a reader skips none. */
export async function nextVersion(tx) {
  const { version } = await tx
    .updateTable('ratingsVersion')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

export const markChanged = (tx, version, wineIds) =>
  insertAll(
    tx,
    'ratingChanges',
    [...new Set(wineIds)].map((wineId) => ({ wineId, version })),
    (insert) =>
      insert.onConflict((conflict) => conflict.column('wineId').doUpdateSet(takeOffered(['version']))),
  );

export const changesSince = (db, version) =>
  db.selectFrom('ratingChanges').selectAll().where('version', '>', version).execute();
