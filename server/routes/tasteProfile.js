import { tasteProfile } from '#core/schemas/taste.js';
import { readProfile, saveProfile } from '../lib/taste/profiles.js';

export default [
  {
    method: 'get',
    path: '/taste-profile',
    summary: 'My taste profile, or null',
    access: 'user',
    handle: async ({ db }, { user }) => ({ profile: await readProfile(db, user.id) }),
  },
  {
    method: 'put',
    path: '/taste-profile',
    summary: 'Replace my taste profile',
    access: 'user',
    body: tasteProfile,
    handle: async (context, { user, body }) => ({ profile: await saveProfile(context, user.id, body) }),
  },
];
