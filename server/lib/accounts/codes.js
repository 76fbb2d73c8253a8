// Sign-in by emailed code. Limits are counted in the database for each address and device, so they hold across servers.
import { randomInt } from 'node:crypto';
import { DRINKING_AGE, hasReachedDrinkingAge } from '#core/age.js';
import { DAY, HOUR, MINUTE, toIso } from '#core/valley/time.js';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';
import { deviceOf, digest, isSameDigest } from './devices.js';
import { openSession } from './sessions.js';
import { ensureUser } from './users.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const MISSES_PER_DAY = 20;

const askerOf = async ({ db, secret }, request) => ({
  emailHash: digest(secret, request.email),
  device: await deviceOf({ db, secret }, request),
});

const rowsOf = (tx, table, asker) =>
  tx
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(asker));

export async function requestCode({ db, now, secret, mailer }, request) {
  const { email, birthDate } = request;
  if (!hasReachedDrinkingAge(birthDate, now())) {
    throw new ApiError(403, 'under_age', `You must be ${DRINKING_AGE} or older to sign in.`);
  }
  const asker = await askerOf({ db, secret }, request);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [id, sentAt] = [newId(), toIso(now())];

  await db.transaction().execute(async (tx) => {
    // Writing the address's row makes other requests for it wait.
    await tx
      .insertInto('signInAddresses')
      .values({ emailHash: asker.emailHash, lastAskedAt: sentAt })
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ lastAskedAt: sentAt }))
      .execute();
    const sent = await rowsOf(tx, 'signInCodes', asker)
      .where('sentAt', '>', toIso(now() - HOUR))
      .execute();
    if (sent.length >= CODES_PER_HOUR) {
      throw new ApiError(
        429,
        'too_many_codes',
        'Too many codes were sent to this address. Try again in an hour.',
      );
    }
    await tx
      .insertInto('signInCodes')
      .values({ id, ...asker, codeHash: digest(secret, email, code), birthDate, sentAt })
      .execute();
  });

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Wine Tasting Booking code`,
      text: `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    // An outage must not use up the traveler's codes for the hour.
    await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw error;
  }
}

/** Gives the birth date that came with the code, if it is right. A wrong one costs each live code a try. */
const tryCode = ({ db, now, secret }, entry) =>
  db.transaction().execute(async (tx) => {
    const asker = await askerOf({ db: tx, secret }, entry);
    const { emailHash } = asker;
    // An update that changes nothing locks the row, on both databases.
    await tx.updateTable('signInAddresses').set({ emailHash }).where('emailHash', '=', emailHash).execute();
    const misses = await rowsOf(tx, 'signInMisses', asker)
      .where('missedAt', '>', toIso(now() - DAY))
      .execute();
    if (misses.length >= MISSES_PER_DAY) {
      throw new ApiError(429, 'too_many_tries', 'Too many wrong codes for this address. Try again tomorrow.');
    }
    const live = await rowsOf(tx, 'signInCodes', asker)
      .where('codeHash', 'is not', null)
      .where('tries', '<', TRIES_PER_CODE)
      .where('sentAt', '>=', toIso(now() - CODE_MINUTES * MINUTE))
      .execute();
    if (!live.length) return null;

    const typed = digest(secret, entry.email, entry.code);
    const right = live.find(({ codeHash }) => isSameDigest(codeHash, typed));
    const codes = tx.updateTable('signInCodes').where('emailHash', '=', emailHash);
    if (right) {
      await codes.set({ codeHash: null, birthDate: null }).execute();
      return right.birthDate;
    }
    const ids = live.map(({ id }) => id);
    await codes
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('id', 'in', ids)
      .execute();
    await tx
      .insertInto('signInMisses')
      .values({ ...asker, missedAt: toIso(now()) })
      .execute();
    return null;
  });

export async function verifyCode(context, entry) {
  const birthDate = await tryCode(context, entry);
  if (!birthDate) throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
  return openSession(context, await ensureUser(context, { email: entry.email, birthDate }));
}

/** Erases an address's codes and wrong tries, which lifts its limits. Says whether it had any. */
export async function forgetCodesFor(db, secret, email) {
  const erasing = db.deleteFrom('signInAddresses').where('emailHash', '=', digest(secret, email));
  return (await erasing.executeTakeFirst()).numDeletedRows > 0;
}

export async function forgetOldCodes({ db, now }) {
  const longAgo = toIso(now() - DAY - CODE_MINUTES * MINUTE);
  await db.deleteFrom('signInAddresses').where('lastAskedAt', '<', longAgo).execute();
  await db.deleteFrom('signInCodes').where('sentAt', '<', longAgo).execute();
  await db.deleteFrom('signInMisses').where('missedAt', '<', longAgo).execute();
}
