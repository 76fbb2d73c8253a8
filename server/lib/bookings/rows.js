// Row locks and leases, written so that SQLite and PostgreSQL treat them alike.
// Locks are taken in one order, so that none can deadlock: the user, the offering, bookings by id, slots by id.
import { toIso } from '#core/valley/time.js';

const CLAIMED_PER_RUN = 20;

// Writing a column to itself locks the row until the transaction ends, and reads its current values.
const lock = (tx, table, id, column) =>
  tx
    .updateTable(table)
    .set((eb) => ({ [column]: eb.ref(column) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const lockUser = (tx, id) => lock(tx, 'users', id, 'createdAt');
export const lockOffering = (tx, id) => lock(tx, 'offerings', id, 'revision');
const lockBooking = (tx, id) => lock(tx, 'bookings', id, 'createdBy');

/** Those of the bookings that still exist. */
export async function lockBookings(tx, ids) {
  const bookings = [];
  for (const id of ids.toSorted()) bookings.push(await lockBooking(tx, id));
  return bookings.filter(Boolean);
}

/** Runs `change` in a transaction on a booking that nobody else can change meanwhile; undefined if none. */
export const withBooking = (db, id, change) =>
  db.transaction().execute(async (tx) => change(tx, await lockBooking(tx, id)));

/** Until when a charge or refund that is begun now is left to whoever began it. */
export const leaseEnd = ({ now, processor }) => toIso(now() + processor.leaseMs);

/** Takes rows whose `dueAt` has come by moving it on, so that of several servers only one gets each. */
export async function claimDue(context, table, key, until = leaseEnd(context)) {
  const isDue = (eb) => eb('dueAt', '<=', toIso(context.now()));
  const due = await context.db
    .selectFrom(table)
    .select(key)
    .where(isDue)
    .orderBy('dueAt')
    .limit(CLAIMED_PER_RUN)
    .execute();
  const claims = due.map((row) =>
    context.db
      .updateTable(table)
      .set({ dueAt: until })
      .where(key, '=', row[key])
      .where(isDue)
      .returningAll()
      .execute(),
  );
  return (await Promise.all(claims)).flat();
}
