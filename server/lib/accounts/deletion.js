import { releaseAccount } from '../bookings/account.js';
import { forgetRater } from '../ratings/ratings.js';
import { forgetCodesFor } from './codes.js';

/** The schema does the erasing: personal rows go with the user's, and money records lose their link to it. */
export async function deleteAccount(context, user) {
  await releaseAccount(context, user.id);
  await context.db.transaction().execute(async (tx) => {
    await forgetRater(tx, user.id);
    await forgetCodesFor(tx, context.secret, user.email);
    await tx.deleteFrom('users').where('id', '=', user.id).execute();
  });
}
