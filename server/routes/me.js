import { accountEdit } from '#core/schemas/account.js';
import { user } from '../answers/account.js';
import { cents } from '../answers/common.js';
import { booking } from '../answers/trip.js';
import { deleteAccount } from '../lib/accounts/deletion.js';
import { updateUser } from '../lib/accounts/users.js';
import { deletionPreview } from '../lib/bookings/account.js';

export default [
  {
    method: 'get',
    path: '/me',
    summary: 'My account',
    access: 'user',
    answer: { user },
    handle: (context, { user }) => ({ user }),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Set my display name',
    access: 'user',
    body: accountEdit,
    answer: { user },
    handle: async ({ db }, { user, body }) => ({ user: await updateUser(db, user.id, body) }),
  },
  {
    method: 'get',
    path: '/me/deletion',
    summary: 'What deleting my account would cancel and refund',
    access: 'user',
    answer: {
      bookings: booking.extend({ refund: cents, forfeited: cents }).array(),
      refund: cents,
      forfeited: cents,
    },
    handle: (context, { user }) => deletionPreview(context, user.id),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete my account',
    access: 'user',
    handle: (context, { user }) => deleteAccount(context, user),
  },
];
