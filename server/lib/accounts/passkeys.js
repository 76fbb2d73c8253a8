// Adding a passkey to an account, and signing in with one.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { toIso } from '#core/valley/time.js';
import { ApiError, found } from '../errors.js';
import { newId } from '../ids.js';
import { openSession } from './sessions.js';
import { issueTicket, redeemTicket, sha256 } from './tickets.js';
import { findUser } from './users.js';

const SHOWN = ['id', 'createdAt', 'lastUsedAt'];

const siteName = ({ publicUrl }) => new URL(publicUrl).hostname;
const refusal = () => new ApiError(401, 'passkey_refused', 'That passkey was not accepted. Try again.');

// The library throws for most faults in a response, and returns `verified: false` for the rest.
async function checked(verify, context, options) {
  const expected = { expectedOrigin: context.publicUrl, expectedRPID: siteName(context) };
  const outcome = await verify({ ...expected, ...options }).catch(() => null);
  if (!outcome?.verified) throw refusal();
  return outcome;
}

export const listPasskeys = (db, userId) =>
  db.selectFrom('passkeys').select(SHOWN).where('userId', '=', userId).orderBy('createdAt').execute();

export async function enrollmentOptions(context, user) {
  const options = await generateRegistrationOptions({
    rpName: 'Wine Tasting Booking',
    rpID: siteName(context),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.displayName ?? '',
    excludeCredentials: (await listPasskeys(context.db, user.id)).map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await issueTicket(context, options.challenge, { purpose: 'enrol', userId: user.id });
  return options;
}

export async function addPasskey(context, user, response) {
  const { registrationInfo } = await checked(verifyRegistrationResponse, context, {
    response,
    expectedChallenge: async (challenge) =>
      (await redeemTicket(context, challenge, 'enrol'))?.userId === user.id,
  });
  const { id, publicKey, counter } = registrationInfo.credential;
  const passkey = await context.db
    .insertInto('passkeys')
    .values({
      id,
      counter,
      userId: user.id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      createdAt: toIso(context.now()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(SHOWN)
    .executeTakeFirst();
  if (!passkey) throw refusal();
  return passkey;
}

export async function removePasskey(db, userId, id) {
  const removal = db.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', userId);
  found(await removal.returning('id').executeTakeFirst(), 'passkey');
}

export async function signInOptions(context) {
  const options = await generateAuthenticationOptions({
    rpID: siteName(context),
    userVerification: 'required',
  });
  await issueTicket(context, options.challenge, { purpose: 'sign in' });
  return options;
}

/** Gives a session or, with a PKCE `codeChallenge`, a code that only the phone which chose it can trade for one. */
export async function signInWithPasskey(context, { response, codeChallenge }) {
  const { db, now } = context;
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', response.id)
    .executeTakeFirst();
  if (!passkey) throw refusal();

  const { authenticationInfo } = await checked(verifyAuthenticationResponse, context, {
    response,
    credential: { ...passkey, publicKey: Buffer.from(passkey.publicKey, 'base64url') },
    expectedChallenge: async (challenge) => Boolean(await redeemTicket(context, challenge, 'sign in')),
  });
  await db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: toIso(now()) })
    .where('id', '=', passkey.id)
    .execute();
  if (!codeChallenge) return openSession(context, await findUser(db, passkey.userId));

  const code = newId();
  await issueTicket(context, code, { purpose: 'hand back', userId: passkey.userId, codeChallenge });
  return { code };
}

export async function exchangeCode(context, { code, codeVerifier }) {
  const ticket = await redeemTicket(context, code, 'hand back');
  if (ticket?.codeChallenge !== sha256(codeVerifier)) throw refusal();
  return openSession(context, await findUser(context.db, ticket.userId));
}
