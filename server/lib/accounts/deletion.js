import { emptyWriteAheadLog } from '../../db/writeAheadLog.js';
import { releaseBookings } from '../bookings/account.js';
import { sendRefunds } from '../bookings/refunds.js';
import { forgetFormerCustomers } from '../payments/cards.js';
import { eraseRatings } from '../ratings/ratings.js';
import { forgetCodesFor } from './codes.js';
import { markSessionsDeleted } from './sessions.js';

/**
 * Foreign keys do the erasing: personal rows go with the user's, and money records lose their link to it.
 * What is then asked of the processor is written down first, so timed work finishes it if this cannot.
 */
export async function deleteAccount(context, user, expected) {
  const refunds = await context.db.transaction().execute(async (tx) => {
    const owed = await releaseBookings(context, tx, user.id, expected);
    await eraseRatings(tx, user.id);
    await forgetCodesFor(tx, context.secret, user.email);
    await markSessionsDeleted(tx, user.id);
    await tx.deleteFrom('users').where('id', '=', user.id).execute();
    return owed;
  });
  await Promise.all([sendRefunds(context, refunds), forgetFormerCustomers(context)]);
  await eraseDeletedFromLog(context);
}

/** Removes deleted accounts' rows from the database's log. Timed work repeats it if a reader was in the way. */
export async function eraseDeletedFromLog({ db }) {
  const owed = await db.selectFrom('deletedSessions').select('id').where('logErased', '=', 0).execute();
  if (!owed.length || !(await emptyWriteAheadLog(db))) return;
  const ids = owed.map(({ id }) => id);
  await db.updateTable('deletedSessions').set({ logErased: 1 }).where('id', 'in', ids).execute();
}
