import { z } from 'zod';
import { privateWineEdit, privateWineParams, ratingRemoval } from '#core/schemas/rating.js';
import { ratedWine, rating } from '../responses/ratings.js';
import { removePrivateWine, savePrivateWine } from '../lib/ratings/privateWines.js';

const afterwards = { wine: ratedWine.or(z.null()), rating: rating.or(z.null()) };

export default [
  {
    method: 'put',
    path: '/private-wines/:id',
    summary:
      'Keep a wine that is not listed, under an id that I choose, or change the fields given. A new one needs its producer and name',
    access: 'user',
    params: privateWineParams,
    body: privateWineEdit,
    response: afterwards,
    handle: (context, { user, params, body }) => savePrivateWine(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/private-wines/:id',
    summary: 'Remove a private wine and my rating of it, unless either was edited later than this',
    access: 'user',
    params: privateWineParams,
    query: ratingRemoval,
    response: afterwards,
    handle: (context, { user, params, query }) => removePrivateWine(context, user.id, params.id, query),
  },
];
