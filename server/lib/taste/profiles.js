import { toIso } from '#core/valley/time.js';
import { prepared } from '../../db/queries.js';

const profileRows = prepared((db, userId) =>
  db.selectFrom('tasteProfiles').selectAll().where('userId', '=', userId),
);

/** A person's taste profile, or null before they have saved one. */
export async function readProfile(db, userId) {
  const [row] = await profileRows(db, userId);
  return row ? { ...row, styles: JSON.parse(row.styles), byStyle: JSON.parse(row.byStyle) } : null;
}

export async function saveProfile({ db, now }, userId, profile) {
  const row = {
    ...profile,
    styles: JSON.stringify([...new Set(profile.styles)]),
    byStyle: JSON.stringify(profile.byStyle),
    updatedAt: toIso(now()),
  };
  await db
    .insertInto('tasteProfiles')
    .values({ ...row, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  return readProfile(db, userId);
}
