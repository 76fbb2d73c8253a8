import { likedWines } from '#core/taste/palate.js';
import { suggestChanges } from '#core/taste/suggestions.js';
import { insertAll, takeOffered } from '../../db/queries.js';
import { listRatings } from '../ratings/ratings.js';
import { readProfile } from './profiles.js';

export async function readSuggestions(context, userId) {
  const [profile, rated, dismissals] = await Promise.all([
    readProfile(context.db, userId),
    listRatings(context.db, userId),
    context.db.selectFrom('tasteDismissals').selectAll().where('userId', '=', userId).execute(),
  ]);
  const dismissed = Object.fromEntries(
    dismissals.map(({ attribute, wineIds }) => [attribute, JSON.parse(wineIds)]),
  );
  return suggestChanges({ profile, rated, dismissed });
}

/** Notes the wines that were liked at the time, so that only later ones count as new evidence. */
export async function dismissSuggestions(context, userId, attributes) {
  const wineIds = JSON.stringify(likedWines(await listRatings(context.db, userId)).map(({ id }) => id));
  const rows = [...new Set(attributes)].map((attribute) => ({ userId, attribute, wineIds }));
  await insertAll(context.db, 'tasteDismissals', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['userId', 'attribute']).doUpdateSet(takeOffered(['wineIds'])),
    ),
  );
}
