// A token only names a session row, so ending the row ends the token at once, on every server.
import jwt from 'jsonwebtoken';
import { DAY, HOUR, toIso } from '#core/valley/time.js';
import { isStorageFull } from '../../db/outage.js';
import { newId } from '../ids.js';
import { deviceTokenOf, revokeDeviceTokens } from './devices.js';

const IDLE_LIFE = 30 * DAY;
const TOUCH_EVERY = HOUR;
const ALGORITHM = 'HS256';

export async function openSession({ db, now, secret }, user) {
  const id = newId();
  await db
    .insertInto('sessions')
    .values({ id, userId: user.id, lastSeenAt: toIso(now()) })
    .execute();
  const token = jwt.sign({ sid: id }, secret, { algorithm: ALGORITHM, noTimestamp: true });
  return { token, user, deviceToken: await deviceTokenOf({ db, secret }, user.email, id) };
}

function sessionIdOf(token, secret) {
  try {
    return jwt.verify(token, secret, { algorithms: [ALGORITHM] }).sid;
  } catch {
    return '';
  }
}

/** The live session that a token names, with its user as the database has them now, or null. */
export async function resumeSession({ db, now, secret }, token) {
  const sessionId = sessionIdOf(token, secret);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.lastSeenAt')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!row) return null;

  const { lastSeenAt, ...user } = row;
  const idle = now() - Date.parse(lastSeenAt);
  if (idle > IDLE_LIFE) return null;
  // It is negative after a clock that was ahead.
  if (Math.abs(idle) > TOUCH_EVERY) {
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: toIso(now()) })
      .where('id', '=', sessionId)
      .execute()
      .catch((error) => {
        // A full disk must not stop people from reading.
        if (!isStorageFull(error)) throw error;
      });
  }
  return { sessionId, user };
}

/** Records the sessions of an account that is about to be deleted. */
export const markSessionsDeleted = (tx, userId) =>
  tx
    .insertInto('deletedSessions')
    .columns(['id'])
    .expression(tx.selectFrom('sessions').select('id').where('userId', '=', userId))
    .execute();

export async function wasAccountDeleted({ db, secret }, token) {
  const deleted = db.selectFrom('deletedSessions').select('id').where('id', '=', sessionIdOf(token, secret));
  return Boolean(await deleted.executeTakeFirst());
}

export const endSession = (db, sessionId) => db.deleteFrom('sessions').where('id', '=', sessionId).execute();

/** Ends every session, and everything that could begin one without a new code or a passkey. */
export async function signEveryoneOut(db) {
  for (const table of ['sessions', 'tickets', 'signInCodes']) await db.deleteFrom(table).execute();
  await revokeDeviceTokens(db);
}

export const forgetIdleSessions = ({ db, now }) =>
  db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<', toIso(now() - IDLE_LIFE))
    .execute();
