import { insertAll, takeOffered } from '../../db/queries.js';

/** Stores { rater, wineId, stars } rows from people who have no account, each pair at most once. */
export const saveImportedRatings = (tx, ratings) =>
  insertAll(tx, 'importedRatings', ratings, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['rater', 'wineId']).doUpdateSet(takeOffered(['stars'])),
    ),
  );
