import { accountEdit } from '#core/schemas/account.js';
import { updateUser } from '../lib/accounts/users.js';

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
];
