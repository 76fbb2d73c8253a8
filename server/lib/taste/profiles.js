import { editedProfile } from '#core/taste/edits.js';
import { BLANK_PROFILE } from '#core/taste/palate.js';
import { findVarietal } from '#core/taste/varietals.js';
import { toIso } from '#core/valley/time.js';

const fromRow = (row) => ({
  ...row,
  styles: JSON.parse(row.styles),
  byStyle: JSON.parse(row.byStyle),
  avoidedVarietals: JSON.parse(row.avoidedVarietals),
});

const toRow = ({ styles, byStyle, avoidedVarietals, ...fields }) => ({
  ...fields,
  avoidedVarietals: JSON.stringify([
    ...new Set(avoidedVarietals.map((name) => findVarietal(name)?.name ?? name)),
  ]),
  styles: JSON.stringify([...new Set(styles)]),
  byStyle: JSON.stringify(byStyle),
});

/** A person's taste profile, or null before they have saved one. */
export async function readProfile(db, userId) {
  const row = await db
    .selectFrom('tasteProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? fromRow(row) : null;
}

const changeProfile = ({ db, now }, userId, change) =>
  db.transaction().execute(async (tx) => {
    const updatedAt = toIso(now());
    // Writing the row locks it, so an edit from another device waits for this one.
    const stored = await tx
      .insertInto('tasteProfiles')
      .values({ ...toRow(BLANK_PROFILE), userId, updatedAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ updatedAt }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const row = { ...stored, ...toRow(change(fromRow(stored))) };
    await tx.updateTable('tasteProfiles').set(row).where('userId', '=', userId).execute();
    return fromRow(row);
  });

/** Replaces a profile. The grapes to avoid are no answer of the quiz, so they stay unless they are given. */
export const saveProfile = (context, userId, profile) =>
  changeProfile(context, userId, ({ avoidedVarietals }) =>
    editedProfile({ ...BLANK_PROFILE, avoidedVarietals }, profile),
  );

export const editProfile = (context, userId, changes) =>
  changeProfile(context, userId, (stored) => editedProfile(stored, changes));
