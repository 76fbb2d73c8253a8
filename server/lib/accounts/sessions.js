// A token only names a session row, so ending the row ends the token at once, on every server.
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { oncePer } from '#core/collections.js';
import { DAY, HOUR, toIso } from '#core/valley/time.js';
import { prepared } from '../../db/queries.js';
import { newId } from '../ids.js';

const IDLE_LIFE = 30 * DAY;
const TOUCH_EVERY = HOUR;
const ALGORITHM = 'HS256';

const sessionRows = prepared((db, sessionId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.lastSeenAt')
    .where('sessions.id', '=', sessionId),
);

export async function openSession({ db, now, secret }, user) {
  const id = newId();
  await db
    .insertInto('sessions')
    .values({ id, userId: user.id, lastSeenAt: toIso(now()) })
    .execute();
  return { token: jwt.sign({ sid: id }, secret, { algorithm: ALGORITHM, noTimestamp: true }), user };
}

// A signature never changes, so it is checked once. Whether the session still lives is asked every time.
const verifiedTokens = oncePer(
  (secret) =>
    new LRUCache({
      max: 10_000,
      memoMethod: (token) => jwt.verify(token, secret, { algorithms: [ALGORITHM] }).sid,
    }),
);

function sessionIdOf(token, secret) {
  try {
    return verifiedTokens(secret).memo(token);
  } catch {
    return null;
  }
}

/** The live session that a token names, with its user as the database has them now, or null. */
export async function resumeSession({ db, now, secret }, token) {
  const sessionId = sessionIdOf(token, secret);
  const [row] = sessionId ? await sessionRows(db, sessionId) : [];
  if (!row) return null;

  const { lastSeenAt, ...user } = row;
  const idle = now() - Date.parse(lastSeenAt);
  if (idle > IDLE_LIFE) return null;
  if (idle > TOUCH_EVERY) {
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: toIso(now()) })
      .where('id', '=', sessionId)
      .execute();
  }
  return { sessionId, user };
}

export const endSession = (db, sessionId) => db.deleteFrom('sessions').where('id', '=', sessionId).execute();

export const forgetIdleSessions = ({ db, now }) =>
  db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<', toIso(now() - IDLE_LIFE))
    .execute();
