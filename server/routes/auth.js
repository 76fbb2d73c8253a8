import { codeEntry, codeRequest } from '#core/schemas/account.js';
import { session } from '../answers/account.js';
import { flag } from '../answers/common.js';
import { requestCode, verifyCode } from '../lib/accounts/codes.js';
import { endSession } from '../lib/accounts/sessions.js';

export default [
  {
    method: 'post',
    path: '/auth/code/request',
    summary: 'Email a sign-in code to an adult',
    access: 'anyone',
    body: codeRequest,
    answer: { sent: flag },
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
    answer: session,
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
