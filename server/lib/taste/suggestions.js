import { likedWines, tastingsOf } from '#core/taste/palate.js';
import { suggestChanges } from '#core/taste/suggestions.js';
import { insertAll, prepared, takeOffered } from '../../db/queries.js';
import { listRatings } from '../ratings/ratings.js';
import { readProfile } from './profiles.js';

const dismissalRows = prepared((db, userId) =>
  db.selectFrom('tasteDismissals').select(['attribute', 'wineIds']).where('userId', '=', userId),
);

const readTastings = async ({ db, catalog }, userId) =>
  tastingsOf(catalog.current, await listRatings(db, userId));

export async function readSuggestions(context, userId) {
  const [profile, tastings, dismissals] = await Promise.all([
    readProfile(context.db, userId),
    readTastings(context, userId),
    dismissalRows(context.db, userId),
  ]);
  const dismissed = Object.fromEntries(
    dismissals.map(({ attribute, wineIds }) => [attribute, JSON.parse(wineIds)]),
  );
  return suggestChanges({ profile, tastings, dismissed });
}

/** Notes the wines that were liked at the time, so that only later ones count as new evidence. */
export async function dismissSuggestions(context, userId, attributes) {
  const wineIds = JSON.stringify(likedWines(await readTastings(context, userId)).map(({ id }) => id));
  const rows = [...new Set(attributes)].map((attribute) => ({ userId, attribute, wineIds }));
  await insertAll(context.db, 'tasteDismissals', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['userId', 'attribute']).doUpdateSet(takeOffered(['wineIds'])),
    ),
  );
}
