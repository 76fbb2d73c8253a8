import { z } from 'zod';
import { accountEdit } from '#core/schemas/account.js';
import { deviceToken, user } from '../responses/account.js';
import { cents, instant } from '../responses/common.js';
import { rating } from '../responses/ratings.js';
import { booking } from '../responses/trip.js';
import { deleteAccount } from '../lib/accounts/deletion.js';
import { deviceTokenOf } from '../lib/accounts/devices.js';
import { exportAccount, PERSONAL_ROWS } from '../lib/accounts/export.js';
import { updateUser } from '../lib/accounts/users.js';
import { deletionPreview } from '../lib/bookings/account.js';

const storedRow = z.looseObject({});
const STORED_LISTS = [...Object.keys(PERSONAL_ROWS).filter((table) => table !== 'users'), 'deletedRatings'];

export default [
  {
    method: 'get',
    path: '/me',
    summary: 'My account',
    access: 'user',
    response: { user, deviceToken },
    handle: async (context, { user, sessionId }) => ({
      user,
      deviceToken: await deviceTokenOf(context, user.email, sessionId),
    }),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Set my display name',
    access: 'user',
    body: accountEdit,
    response: { user },
    handle: async ({ db }, { user, body }) => ({ user: await updateUser(db, user.id, body) }),
  },
  {
    method: 'get',
    path: '/me/export',
    summary: 'Everything stored about me, but for what could be used to sign in or pay as me',
    access: 'user',
    response: {
      exportedAt: instant,
      user: storedRow,
      ...Object.fromEntries(STORED_LISTS.map((name) => [name, storedRow.array()])),
      ratings: rating.array(),
    },
    handle: (context, { user }) => exportAccount(context, user),
  },
  {
    method: 'get',
    path: '/me/deletion',
    summary: 'What deleting my account would cancel and refund',
    access: 'user',
    response: {
      bookings: booking.extend({ refund: cents, forfeited: cents }).array(),
      refund: cents,
      forfeited: cents,
    },
    handle: (context, { user }) => deletionPreview(context, user.id),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete my account; 409, and nothing done, if more than expectedForfeit would go unrefunded',
    access: 'user',
    body: z.object({ expectedForfeit: cents.optional() }),
    handle: (context, { user, body }) => deleteAccount(context, user, body),
  },
];
