// Each traveler has one thread, which every concierge can read. Messages are numbered within it.
import { HOUR, toIso } from '#core/valley/time.js';
import { findUser } from '../accounts/users.js';
import { lockUser } from '../bookings/rows.js';
import { ApiError, found, signedOut } from '../errors.js';
import { newId } from '../ids.js';
import { proposalFields, withProposalStatus } from './proposals.js';

const PAGE = 50;
const MAX_MESSAGES_AN_HOUR = 60;
const MAX_CONCIERGE_MESSAGES_AN_HOUR = 600;

const readMarkOf = (thread, user) => (thread.travellerId === user.id ? 'readByTraveller' : 'readByStaff');
export const withUnread = (thread, mark) => ({ ...thread, unread: thread.messageCount - thread[mark] });
export const threads = (db) =>
  db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.travellerId')
    .select(['threads.id', 'travellerId', 'conciergeId', 'lastMessageAt', 'messageCount'])
    .select(['readByTraveller', 'readByStaff', 'users.displayName as travellerName']);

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

/** A traveler's thread, begun if they have never opened the chat. */
export async function threadWith(context, travellerId) {
  const { id } = await ownThread(context, found(await findUser(context.db, travellerId), 'traveller'));
  return threads(context.db).where('threads.id', '=', id).executeTakeFirst();
}

export async function threadFor({ db }, user, id) {
  const thread = await threads(db).where('threads.id', '=', id).executeTakeFirst();
  return found((user.role === 'concierge' || thread?.travellerId === user.id) && thread, 'thread');
}

/**
 * The latest page, or the one `before` a position, oldest first. Reading it marks it as read. A reader who holds some
 * leaves out all but those `after` a position, and rereads the proposals from position `proposalsFrom` on.
 */
export async function readMessages(context, user, thread, range = {}) {
  const { db } = context;
  const { before = thread.messageCount + 1, after = 0, proposalsFrom = before } = range;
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
    .where((eb) =>
      eb('position', '>', Math.max(after, last - PAGE)).or(
        eb('position', '>=', proposalsFrom).and('proposalState', 'is not', null),
      ),
    )
    .orderBy('position')
    .execute();
  return Promise.all(messages.map((message) => withProposalStatus(context, thread.travellerId, message)));
}

async function holdToLimit(tx, user, now) {
  const { sent } = await tx
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll().as('sent'))
    .where('senderId', '=', user.id)
    .where('sentAt', '>', toIso(now - HOUR))
    // Those stamped by a clock that ran ahead must not count for ever.
    .where('sentAt', '<', toIso(now + HOUR))
    .executeTakeFirst();
  const limit = user.role === 'concierge' ? MAX_CONCIERGE_MESSAGES_AN_HOUR : MAX_MESSAGES_AN_HOUR;
  if (Number(sent) >= limit) {
    throw new ApiError(429, 'too_many_messages', `You can send ${limit} messages an hour. Try again later.`);
  }
}

export async function sendMessage(context, user, thread, { id, body, ...proposal }) {
  const sentBefore = (db) => db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  const fields =
    proposal.proposalSlotId && !(await sentBefore(context.db))
      ? await proposalFields(context, user, proposal)
      : {};
  const sentAt = toIso(context.now());
  return context.db.transaction().execute(async (tx) => {
    // The lock makes messages that are sent at once see each other.
    if (!(await lockUser(tx, user.id))) throw signedOut();
    const repeated = await sentBefore(tx);
    if (repeated) return repeated;
    await holdToLimit(tx, user, context.now());
    const { messageCount: position } = await tx
      .updateTable('threads')
      .set((eb) => ({
        lastMessageAt: sentAt,
        awaitsReply: Number(thread.travellerId === user.id),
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
      id,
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
