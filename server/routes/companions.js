import { idParams } from '#core/schemas/common.js';
import { companionEdit, newCompanion } from '#core/schemas/taste.js';
import { companion } from '../responses/taste.js';
import { addCompanion, editCompanion, listCompanions, removeCompanion } from '../lib/taste/companions.js';

export default [
  {
    method: 'get',
    path: '/companions',
    summary: 'The palates of the people that I travel with',
    access: 'user',
    response: { companions: companion.array() },
    handle: async ({ db }, { user }) => ({ companions: await listCompanions(db, user.id) }),
  },
  {
    method: 'post',
    path: '/companions',
    summary: 'Add a companion',
    access: 'user',
    creates: true,
    body: newCompanion,
    response: { companion },
    handle: async (context, { user, body, recordId }) => ({
      companion: await addCompanion(context, user.id, { id: recordId, ...body }),
    }),
  },
  {
    method: 'patch',
    path: '/companions/:id',
    summary: 'Change some fields of a companion, or of their profile',
    access: 'user',
    params: idParams,
    body: companionEdit,
    response: { companion },
    handle: async (context, { user, params, body }) => ({
      companion: await editCompanion(context, user.id, params.id, body),
    }),
  },
  {
    method: 'delete',
    path: '/companions/:id',
    summary: 'Remove a companion',
    access: 'user',
    params: idParams,
    handle: ({ db }, { user, params }) => removeCompanion(db, user.id, params.id),
  },
];
