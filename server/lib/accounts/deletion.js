import { releaseBookings } from '../bookings/account.js';
import { sendRefunds } from '../bookings/refunds.js';
import { forgetFormerCustomers } from '../payments/cards.js';
import { forgetRater } from '../ratings/ratings.js';
import { forgetCodesFor } from './codes.js';

/**
 * The schema does the erasing: personal rows go with the user's, and money records lose their link to it.
 * What is then asked of the processor is written down first, so timed work finishes it if this cannot.
 */
export async function deleteAccount(context, user) {
  const refunds = await context.db.transaction().execute(async (tx) => {
    const owed = await releaseBookings(context, tx, user.id);
    await forgetRater(tx, user.id);
    await forgetCodesFor(tx, context.secret, user.email);
    await tx.deleteFrom('users').where('id', '=', user.id).execute();
    return owed;
  });
  await Promise.all([sendRefunds(context, refunds), forgetFormerCustomers(context)]);
}
