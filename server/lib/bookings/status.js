// The only code that writes a booking's status.
import { canBecome } from '#core/booking/states.js';
import { oweNotices } from './notices.js';

function write(tx, before, changes) {
  if (!before) return tx.insertInto('bookings').values(changes).returningAll();
  const query = changes ? tx.updateTable('bookings').set(changes) : tx.deleteFrom('bookings');
  return query.where('id', '=', before.id).where('status', '=', before.status).returningAll();
}

/**
 * Moves a locked row to `changes.status`, owes whoever should hear of it their mail, and gives the new row.
 * With null as `before` it makes the booking, and with null as `changes` it removes an attempt.
 */
export async function changeStatus(context, tx, before, changes) {
  const [from, to] = [before?.status ?? null, changes?.status ?? null];
  if (!canBecome(from, to)) throw new Error(`A booking cannot go from ${from} to ${to}`);
  const after = await write(tx, before, changes).executeTakeFirstOrThrow();
  if (!changes) return null;
  await oweNotices(context, tx, before, after);
  return after;
}
