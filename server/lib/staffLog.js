// Who among the staff changed what, and when. An entry outlives its author's account, without the name.
import { toIso } from '#core/valley/time.js';
import { newId } from './ids.js';

const PAGE_SIZE = 50;

export const logStaffWrite = ({ db, now }, { userId, method, path }) =>
  db
    .insertInto('staffLog')
    .values({ id: newId(), at: toIso(now()), userId, method: method.toUpperCase(), path })
    .execute();

/** One page of the log, newest first. */
export async function readStaffLog(db, page) {
  const entries = await db
    .selectFrom('staffLog')
    .leftJoin('users', 'users.id', 'staffLog.userId')
    .select(['staffLog.id', 'at', 'method', 'path', 'displayName', 'email'])
    .orderBy('at', 'desc')
    .orderBy('staffLog.id')
    .limit(PAGE_SIZE + 1)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  return { entries: entries.slice(0, PAGE_SIZE), hasMore: entries.length > PAGE_SIZE };
}
