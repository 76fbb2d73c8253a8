// The palates of the people that someone travels with.
import { MAX_COMPANIONS } from '#core/taste/group.js';
import { toIso } from '#core/valley/time.js';
import { lockUser } from '../bookings/rows.js';
import { ApiError, found, signedOut } from '../errors.js';

const fromRow = ({ id, name, profile, coming }) => ({
  id,
  name,
  profile: JSON.parse(profile),
  coming: coming === 1,
});
const toRow = ({ name, profile, coming }) => ({
  name,
  profile: JSON.stringify(profile),
  coming: Number(coming),
});

export async function listCompanions(db, userId) {
  const own = db.selectFrom('companions').selectAll().where('userId', '=', userId);
  return (await own.orderBy('createdAt').orderBy('name').execute()).map(fromRow);
}

/** Stores what `make` makes of the person's present companions, which nobody else changes meanwhile. */
const saveCompanion = ({ db, now }, userId, make) =>
  db.transaction().execute(async (tx) => {
    if (!(await lockUser(tx, userId))) throw signedOut();
    const companion = make(await listCompanions(tx, userId));
    await tx
      .insertInto('companions')
      .values({ id: companion.id, userId, createdAt: toIso(now()), ...toRow(companion) })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(toRow(companion)))
      .execute();
    return companion;
  });

export const addCompanion = (context, userId, companion) =>
  saveCompanion(context, userId, (companions) => {
    if (companions.filter(({ id }) => id !== companion.id).length >= MAX_COMPANIONS)
      throw new ApiError(409, 'too_many_companions', `You can have up to ${MAX_COMPANIONS} companions.`);
    return companion;
  });

export const editCompanion = (context, userId, id, { profile, ...changes }) =>
  saveCompanion(context, userId, (companions) => {
    const stored = found(
      companions.find((companion) => companion.id === id),
      'companion',
    );
    return { ...stored, ...changes, profile: { ...stored.profile, ...profile } };
  });

export async function removeCompanion(db, userId, id) {
  const removal = db.deleteFrom('companions').where('id', '=', id).where('userId', '=', userId);
  found(await removal.returning('id').executeTakeFirst(), 'companion');
}
