import { idParams } from '#core/schemas/common.js';
import { text } from '../responses/common.js';
import { listSavedWineries, saveWinery, unsaveWinery } from '../lib/accounts/savedWineries.js';

export default [
  {
    method: 'get',
    path: '/saved-wineries',
    summary: 'The wineries that I have saved, earliest first',
    access: 'user',
    response: { wineryIds: text.array() },
    handle: async ({ db }, { user }) => ({ wineryIds: await listSavedWineries(db, user.id) }),
  },
  {
    method: 'put',
    path: '/saved-wineries/:id',
    summary: 'Save a winery',
    access: 'user',
    params: idParams,
    handle: (context, { user, params }) => saveWinery(context, user.id, params.id),
  },
  {
    method: 'delete',
    path: '/saved-wineries/:id',
    summary: 'Remove a winery from those that I have saved',
    access: 'user',
    params: idParams,
    handle: ({ db }, { user, params }) => unsaveWinery(db, user.id, params.id),
  },
];
