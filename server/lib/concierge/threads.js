// Each traveller has one thread, which every concierge can read. Messages are numbered within it.
import { toIso } from '#core/valley/time.js';
import { found } from '../errors.js';
import { newId } from '../ids.js';
import { proposalFields, withStanding } from './proposals.js';

const PAGE = 50;
const MOST_IN_INBOX = 200;

const readMarkOf = (thread, user) => (thread.travellerId === user.id ? 'readByTraveller' : 'readByStaff');
const withUnread = (thread, mark) => ({ ...thread, unread: thread.messageCount - thread[mark] });
const threads = (db) =>
  db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.travellerId')
    .selectAll('threads')
    .select('users.displayName as travellerName');

export async function ownThread({ db }, user) {
  await db
    .insertInto('threads')
    .values({ id: newId(), travellerId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return withUnread(
    await threads(db).where('travellerId', '=', user.id).executeTakeFirstOrThrow(),
    'readByTraveller',
  );
}

export async function threadFor({ db }, user, id) {
  const thread = await threads(db).where('threads.id', '=', id).executeTakeFirst();
  return found((user.role === 'concierge' || thread?.travellerId === user.id) && thread, 'thread');
}

export async function listInbox({ db }) {
  const rows = await threads(db)
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('position', '=', 'messageCount'),
    )
    .select(['senderId', 'body', 'proposalTitle'])
    .orderBy('lastMessageAt', 'desc')
    .limit(MOST_IN_INBOX)
    .execute();
  return rows.map(({ senderId, body, proposalTitle, ...thread }) => ({
    ...withUnread(thread, 'readByStaff'),
    lastWords: body || proposalTitle,
    awaitsReply: senderId === thread.travellerId,
  }));
}

/** The latest page, or the one `before` a position, oldest first. Reading it marks it as read. */
export async function readMessages(context, user, thread, before = thread.messageCount + 1) {
  const { db } = context;
  const mark = readMarkOf(thread, user);
  const last = Math.min(before - 1, thread.messageCount);
  if (thread[mark] < last)
    await db
      .updateTable('threads')
      .set({ [mark]: last })
      .where('id', '=', thread.id)
      .execute();
  const messages = await db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where('position', '<=', last)
    .where('position', '>', last - PAGE)
    .orderBy('position')
    .execute();
  return Promise.all(messages.map((message) => withStanding(context, thread.travellerId, message)));
}

export async function sendMessage(context, user, thread, { body, ...proposal }) {
  const fields = proposal.proposalSlotId ? await proposalFields(context, user, proposal) : {};
  const sentAt = toIso(context.now());
  return context.db.transaction().execute(async (tx) => {
    const { messageCount: position } = await tx
      .updateTable('threads')
      .set((eb) => ({
        lastMessageAt: sentAt,
        messageCount: eb('messageCount', '+', 1),
        [readMarkOf(thread, user)]: eb('messageCount', '+', 1),
        ...(thread.travellerId !== user.id && {
          conciergeId: eb.fn.coalesce('conciergeId', eb.val(user.id)),
        }),
      }))
      .where('id', '=', thread.id)
      .returning('messageCount')
      .executeTakeFirstOrThrow();
    const message = {
      id: newId(),
      threadId: thread.id,
      position,
      senderId: user.id,
      body,
      sentAt,
      ...fields,
    };
    return tx.insertInto('messages').values(message).returningAll().executeTakeFirst();
  });
}
