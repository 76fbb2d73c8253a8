// Sign-in by emailed code. Limits are counted per address in the database, so they hold across servers.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { DRINKING_AGE, hasReachedDrinkingAge } from '#core/age.js';
import { DAY, HOUR, MINUTE, toIso } from '#core/valley/time.js';
import { ApiError } from '../errors.js';
import { openSession } from './sessions.js';
import { ensureUser } from './users.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const MISSES_PER_DAY = 20;
const SPENT = { codeHash: null, birthDate: null };

const digest = (secret, ...parts) => createHmac('sha256', secret).update(parts.join('\n')).digest('hex');
const since = (times, earliest) => JSON.parse(times).filter((time) => time > earliest);

const update = (tx, emailHash, changes) =>
  tx
    .updateTable('signInCodes')
    .set(changes)
    .where('emailHash', '=', emailHash)
    .returningAll()
    .executeTakeFirst();

// An UPDATE that changes nothing reads the row and makes others who want it wait, on both databases.
const lock = (tx, emailHash) => update(tx, emailHash, { emailHash });

export async function requestCode({ db, now, secret, mailer }, { email, birthDate }) {
  if (!hasReachedDrinkingAge(birthDate, now())) {
    throw new ApiError(403, 'under_age', `You must be ${DRINKING_AGE} or older to sign in.`);
  }
  const emailHash = digest(secret, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const requestedAt = now();
  const sentAt = toIso(requestedAt);

  const before = await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('signInCodes')
      .values({ emailHash, sentAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const row = await lock(tx, emailHash);
    const sends = since(row.recentSends, requestedAt - HOUR);
    if (sends.length >= CODES_PER_HOUR) {
      throw new ApiError(
        429,
        'too_many_codes',
        'Too many codes were sent to this address. Try again in an hour.',
      );
    }
    const recentSends = JSON.stringify([...sends, requestedAt]);
    await update(tx, emailHash, {
      codeHash: digest(secret, email, code),
      birthDate,
      sentAt,
      recentSends,
      tries: 0,
    });
    return row;
  });

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Wine Tasting Booking code`,
      text: `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    // An outage must not use up the traveller's codes for the hour.
    await update(db, emailHash, { ...SPENT, recentSends: before.recentSends });
    throw error;
  }
}

/** Spends one try, and gives the birth date that came with the code if the code is right. */
const tryCode = ({ db, now, secret }, { email, code }) =>
  db.transaction().execute(async (tx) => {
    const emailHash = digest(secret, email);
    const row = await lock(tx, emailHash);
    if (!row) return null;
    const misses = since(row.recentMisses, now() - DAY);
    if (misses.length >= MISSES_PER_DAY) {
      throw new ApiError(429, 'too_many_tries', 'Too many wrong codes for this address. Try again tomorrow.');
    }
    if (
      !row.codeHash ||
      row.tries >= TRIES_PER_CODE ||
      now() - Date.parse(row.sentAt) > CODE_MINUTES * MINUTE
    )
      return null;

    const right = timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(digest(secret, email, code)));
    await update(
      tx,
      emailHash,
      right ? SPENT : { tries: row.tries + 1, recentMisses: JSON.stringify([...misses, now()]) },
    );
    return right ? row.birthDate : null;
  });

export async function verifyCode(context, entry) {
  const birthDate = await tryCode(context, entry);
  if (!birthDate) throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
  return openSession(context, await ensureUser(context, { email: entry.email, birthDate }));
}

export const forgetCodesFor = (tx, secret, email) =>
  tx.deleteFrom('signInCodes').where('emailHash', '=', digest(secret, email)).execute();

export const forgetOldCodes = ({ db, now }) =>
  db
    .deleteFrom('signInCodes')
    .where('sentAt', '<', toIso(now() - DAY - CODE_MINUTES * MINUTE))
    .execute();
