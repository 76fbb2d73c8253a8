import { codeEntry, codeRequest } from '#core/schemas/account.js';
import { session } from '../responses/account.js';
import { flag } from '../responses/common.js';
import { requestCode, verifyCode } from '../lib/accounts/codes.js';
import { endSession } from '../lib/accounts/sessions.js';

export default [
  {
    method: 'post',
    path: '/auth/code/request',
    summary: 'Email a sign-in code to an adult',
    access: 'anyone',
    body: codeRequest,
    response: { sent: flag },
    async handle(context, { body }) {
      await requestCode(context, body);
      return { sent: true };
    },
  },
  {
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Trade a code for a session, creating the account if it is new',
    access: 'anyone',
    body: codeEntry,
    response: session,
    handle: (context, { body }) => verifyCode(context, body),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    async handle({ db }, { sessionId }) {
      await endSession(db, sessionId);
    },
  },
];
