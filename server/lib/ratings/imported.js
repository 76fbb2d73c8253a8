import { insertAll, takeOffered } from '../../db/queries.js';
import { markChanged, nextVersion } from './changes.js';

/** Stores { rater, wineId, stars } rows from people who have no account, each pair at most once. */
export async function saveImportedRatings(tx, ratings) {
  await insertAll(tx, 'importedRatings', ratings, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['wineId', 'rater']).doUpdateSet(takeOffered(['stars'])),
    ),
  );
  // Last, so that a long import holds nobody's own rating back.
  await markChanged(
    tx,
    await nextVersion(tx),
    ratings.map(({ wineId }) => wineId),
  );
}
