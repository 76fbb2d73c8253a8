// Everything stored about one person. A test fails when the schema has a personal table that is not named here.
import { toIso } from '#core/valley/time.js';
import { listRatings } from '../ratings/ratings.js';
import { digest } from './devices.js';

// Whoever held one of these could sign in or pay as the person.
const SECRETS = [
  'hash',
  'codeHash',
  'codeChallenge',
  'emailHash',
  'device',
  'authenticationUrl',
  'idempotencyKey',
];
const JSON_COLUMNS = [
  ...['styles', 'byStyle', 'avoidedVarietals', 'wineIds', 'profile', 'visit', 'labelEditedAt'],
  ...['details', 'passengers', 'facts', 'change'],
];

const idsOf = (eb, table, column, { id }) => eb.selectFrom(table).select('id').where(column, '=', id);

const owned = (eb, person) => eb('userId', '=', person.id);
const ofBookings = (eb, person) => eb('bookingId', 'in', idsOf(eb, 'bookings', 'userId', person));
const ofAddress = (eb, person) => eb('emailHash', '=', person.emailHash);

/** Each table that holds something personal, and which of its rows are this person's. */
export const PERSONAL_ROWS = {
  users: (eb, { id }) => eb('id', '=', id),
  tasteProfiles: owned,
  tasteDismissals: owned,
  // The rest of its rows are given as `listRatings` has them.
  ratings: (eb, person) => owned(eb, person).and('stars', 'is', null),
  privateWines: owned,
  countedRatings: owned,
  savedWineries: owned,
  companions: owned,
  personalPlans: owned,
  bookings: owned,
  heldSeats: ofBookings,
  balloonCheckIns: owned,
  charges: (eb, person) => owned(eb, person).or(ofBookings(eb, person)),
  refunds: ofBookings,
  notices: ofBookings,
  paymentMethods: owned,
  processorCustomers: owned,
  // A thread that a concierge only answers is the traveler's.
  threads: (eb, { id }) => eb('travellerId', '=', id),
  messages: (eb, person) =>
    eb('senderId', '=', person.id).or('threadId', 'in', idsOf(eb, 'threads', 'travellerId', person)),
  staffLog: owned,
  sessions: owned,
  passkeys: owned,
  tickets: owned,
  signInAddresses: ofAddress,
  signInCodes: ofAddress,
  signInMisses: ofAddress,
};

const readable = (row) =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !SECRETS.includes(column))
      .map(([column, value]) => [column, JSON_COLUMNS.includes(column) ? JSON.parse(value) : value]),
  );

export async function exportAccount({ db, now, secret }, user) {
  const person = { id: user.id, emailHash: digest(secret, user.email) };
  const stored = {};
  for (const [table, isTheirs] of Object.entries(PERSONAL_ROWS)) {
    const rows = db.selectFrom(table).where((eb) => isTheirs(eb, person));
    stored[table] = (await rows.selectAll().execute()).map(readable);
  }
  const { users, ratings: deletedRatings, ...rest } = stored;
  return {
    exportedAt: toIso(now()),
    user: users[0],
    ratings: await listRatings(db, user.id),
    deletedRatings,
    ...rest,
  };
}
