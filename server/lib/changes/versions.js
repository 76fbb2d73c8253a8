// A version is a short text that changes when a part of someone's data does. It is worked out from the rows
// themselves, so no write has to announce itself, and every server on one database agrees on it.
import { hash } from 'node:crypto';
import { groupBy } from '#core/collections.js';

const countAll = (eb) => eb.fn.countAll().as('count');
const NO_ROWS = [];

const digest = (rows) =>
  hash('sha1', JSON.stringify(rows.map((row) => JSON.stringify(row)).sort()), 'base64url').slice(0, 12);

const sessionsOf = (db, sessionIds) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as owner', 'role', 'displayName'])
    .where('sessions.id', 'in', sessionIds);

const bookingsOf = (db, userIds) =>
  db
    .selectFrom('bookings')
    .leftJoin('refunds', 'refunds.bookingId', 'bookings.id')
    .select(['userId as owner', 'bookings.status', 'refunds.status as refund', countAll])
    .select((eb) => eb.fn.sum('detailsRevision').as('revisions'))
    .where('userId', 'in', userIds)
    .groupBy(['userId', 'bookings.status', 'refunds.status']);

const chargesOf = (db, userIds) =>
  db
    .selectFrom('charges')
    .select(['userId as owner', 'status', countAll])
    .select((eb) => [eb.fn.count('authenticationUrl').as('atBank'), eb.fn.count('refusal').as('refused')])
    .where('userId', 'in', userIds)
    .groupBy(['userId', 'status']);

const threadsOf = (db, userIds) =>
  db
    .selectFrom('threads')
    .select(['travellerId as owner', 'messageCount', 'readByTraveller'])
    .select((eb) =>
      eb
        .selectFrom('messages')
        .select(countAll)
        .whereRef('threadId', '=', 'threads.id')
        .where('proposalState', '=', 'open')
        .as('openProposals'),
    )
    .where('travellerId', 'in', userIds)
    .where('messageCount', '>', 0);

async function byOwner(query) {
  const groups = groupBy(await query.execute(), ({ owner }) => owner);
  return (owner) => groups.get(owner) ?? NO_ROWS;
}

/** Each caller's versions, in their order, from four queries in all. A caller is { user, sessionId }, or a guest. */
export async function readVersions({ db, catalog }, callers) {
  const shared = { catalog: catalog.version };
  const signedIn = callers.filter(({ user }) => user);
  if (!signedIn.length) return callers.map(() => shared);

  const userIds = signedIn.map(({ user }) => user.id);
  const sessionIds = signedIn.map(({ sessionId }) => sessionId);
  const sessions = await byOwner(sessionsOf(db, sessionIds));
  const bookings = await byOwner(bookingsOf(db, userIds));
  const charges = await byOwner(chargesOf(db, userIds));
  const threads = await byOwner(threadsOf(db, userIds));

  return callers.map(({ user, sessionId }) => {
    if (!user) return shared;
    const [{ messageCount = 0, readByTraveller = 0, openProposals = 0 } = {}] = threads(user.id);
    return {
      ...shared,
      account: digest(sessions(sessionId)),
      trip: digest(bookings(user.id)),
      payments: digest(charges(user.id)),
      thread: `${messageCount}.${readByTraveller}`,
      messages: `${messageCount}.${openProposals}`,
    };
  });
}
