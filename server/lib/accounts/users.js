import { toIso } from '#core/valley/time.js';
import { newId } from '../ids.js';

export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** The account for an address, created if there is none. An existing one keeps its first birth date. */
export async function ensureUser({ db, now }, { email, birthDate, role = 'traveller', displayName = null }) {
  await db
    .insertInto('users')
    .values({ id: newId(), email, birthDate, role, displayName, createdAt: toIso(now()) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return findUserByEmail(db, email);
}

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
