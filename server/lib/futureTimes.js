import { toIso } from '#core/valley/time.js';
import { TICKET_LIFE } from './accounts/tickets.js';
import { TRY_EVERY } from './bookings/notices.js';
import { WATCH_EVERY } from './bookings/refunds.js';
import { MAX_CLOCK_SKEW } from './clock.js';

/** Brings back the timed work that a clock which was ahead put off, and drops the codes and tickets that it dated. */
export async function undoFutureTimes({ db, now, processor }) {
  const present = now();
  // It reads first, since this runs often and a write would take SQLite's one lock.
  async function change(table, column, longestWait, write, narrow = (all) => all) {
    const ahead = (query) => narrow(query).where(column, '>', toIso(present + longestWait + MAX_CLOCK_SKEW));
    if (await ahead(db.selectFrom(table)).select(column).limit(1).executeTakeFirst())
      await ahead(write(table, column)).execute();
  }
  const toPresent = (table, column) => db.updateTable(table).set(column, toIso(present));
  const erase = (table) => db.deleteFrom(table);

  await change('charges', 'dueAt', processor.leaseMs, toPresent);
  await change('charges', 'createdAt', 0, toPresent, (all) => all.where('dueAt', '>', ''));
  await change('refunds', 'dueAt', WATCH_EVERY, toPresent);
  await change('notices', 'dueAt', TRY_EVERY, toPresent);
  await change('tickets', 'expiresAt', TICKET_LIFE, erase);
  await change('signInCodes', 'sentAt', 0, erase);
  await change('signInMisses', 'missedAt', 0, erase);
}
