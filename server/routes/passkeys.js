import { z } from 'zod';
import { id } from '#core/schemas/common.js';
import { ceremony, passkey, session } from '../responses/account.js';
import { text } from '../responses/common.js';
import {
  addPasskey,
  enrollmentOptions,
  exchangeCode,
  listPasskeys,
  removePasskey,
  signInOptions,
  signInWithPasskey,
} from '../lib/accounts/passkeys.js';

const credentialId = z.base64url().min(1).max(1400);
// The browser's answer; the WebAuthn library checks the rest of it.
const response = z.looseObject({ id: credentialId });
const pkceValue = z.string().min(43).max(128);

export default [
  {
    method: 'post',
    path: '/auth/passkey/options',
    summary: 'Begin a passkey sign-in',
    access: 'anyone',
    response: ceremony,
    handle: async (context) => ({ options: await signInOptions(context) }),
  },
  {
    method: 'post',
    path: '/auth/passkey/verify',
    summary: 'Finish a passkey sign-in: gives a session or, with a PKCE challenge, a single-use code',
    access: 'anyone',
    body: z.object({ response, codeChallenge: pkceValue.optional() }),
    response: z.object({ ...session, code: text }).partial().shape,
    handle: (context, { body }) => signInWithPasskey(context, body),
  },
  {
    method: 'post',
    path: '/auth/passkey/exchange',
    summary: 'Trade a single-use code and its PKCE verifier for a session',
    access: 'anyone',
    body: z.object({ code: id, codeVerifier: pkceValue }),
    response: session,
    handle: (context, { body }) => exchangeCode(context, body),
  },
  {
    method: 'get',
    path: '/passkeys',
    summary: 'My passkeys',
    access: 'user',
    response: { passkeys: passkey.array() },
    handle: async ({ db }, { user }) => ({ passkeys: await listPasskeys(db, user.id) }),
  },
  {
    method: 'post',
    path: '/passkeys/options',
    summary: 'Begin adding a passkey',
    access: 'user',
    response: ceremony,
    handle: async (context, { user }) => ({ options: await enrollmentOptions(context, user) }),
  },
  {
    method: 'post',
    path: '/passkeys',
    summary: 'Finish adding a passkey',
    access: 'user',
    body: z.object({ response }),
    response: { passkey },
    handle: async (context, { user, body }) => ({ passkey: await addPasskey(context, user, body.response) }),
  },
  {
    method: 'delete',
    path: '/passkeys/:id',
    summary: 'Remove one of my passkeys',
    access: 'user',
    params: z.object({ id: credentialId }),
    handle: ({ db }, { user, params }) => removePasskey(db, user.id, params.id),
  },
];
