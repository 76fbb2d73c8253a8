import { BLANK_PROFILE } from '#core/taste/palate.js';
import { toIso } from '#core/valley/time.js';
import { prepared } from '../../db/queries.js';

const profileRows = prepared((db, userId) =>
  db.selectFrom('tasteProfiles').selectAll().where('userId', '=', userId),
);

const profileOf = (row) => ({ ...row, styles: JSON.parse(row.styles), byStyle: JSON.parse(row.byStyle) });

const columnsOf = ({ styles, byStyle, ...levels }) => ({
  ...levels,
  ...(styles && { styles: JSON.stringify([...new Set(styles)]) }),
  ...(byStyle && { byStyle: JSON.stringify(byStyle) }),
});

/** A person's taste profile, or null before they have saved one. */
export async function readProfile(db, userId) {
  const [row] = await profileRows(db, userId);
  return row ? profileOf(row) : null;
}

/** Writes the given fields and no others, so that edits from two devices both stand. */
export async function saveProfile({ db, now }, userId, fields) {
  const changes = { ...columnsOf(fields), updatedAt: toIso(now()) };
  const row = await db
    .insertInto('tasteProfiles')
    .values({ ...columnsOf(BLANK_PROFILE), ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
  return profileOf(row);
}
