// The threads as the desk lists them: those that wait for a reply, and then the rest, each latest first.
import { byId } from '#core/collections.js';
import { countRows, limited } from '../../db/queries.js';
import { threads, withUnread } from './threads.js';

const ANSWERED_WITHOUT_LIMIT = 200;

const written = (query, awaitsReply) =>
  query.where('awaitsReply', '=', awaitsReply).where('lastMessageAt', 'is not', null);

const latest = (db, awaitsReply, limit) =>
  limited(written(threads(db), awaitsReply), limit)
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('position', '=', 'messageCount'),
    )
    .select(['awaitsReply', 'body', 'proposalTitle'])
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id')
    .execute();

/** The first `limit` threads, or without one, all that wait and 200 more. */
export async function listInbox({ db }, limit) {
  const waiting = await latest(db, 1, limit);
  const answered = await latest(db, 0, limit === undefined ? ANSWERED_WITHOUT_LIMIT : limit - waiting.length);
  // A thread that was answered between the two queries is in both.
  return [...byId([...waiting, ...answered]).values()].map(({ body, proposalTitle, ...thread }) => ({
    ...withUnread(thread, 'readByStaff'),
    lastWords: body || proposalTitle,
    awaitsReply: thread.awaitsReply === 1,
  }));
}

export async function countInbox({ db }) {
  const awaitingReply = await countRows(written(db.selectFrom('threads'), 1));
  return { threads: awaitingReply + (await countRows(written(db.selectFrom('threads'), 0))), awaitingReply };
}
