import { accountEdit } from '#core/schemas/account.js';
import { deleteAccount } from '../lib/accounts/deletion.js';
import { updateUser } from '../lib/accounts/users.js';
import { deletionPreview } from '../lib/bookings/account.js';

export default [
  {
    method: 'get',
    path: '/me',
    summary: 'My account',
    access: 'user',
    handle: (context, { user }) => ({ user }),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Set my display name',
    access: 'user',
    body: accountEdit,
    handle: async ({ db }, { user, body }) => ({ user: await updateUser(db, user.id, body) }),
  },
  {
    method: 'get',
    path: '/me/deletion',
    summary: 'What deleting my account would cancel and refund',
    access: 'user',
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
