import { z } from 'zod';
import { id } from '#core/schemas/common.js';
import { ratingEdit, ratingRemoval } from '#core/schemas/rating.js';
import { rating } from '../answers/taste.js';
import { editRating, listRatings } from '../lib/ratings/ratings.js';

export default [
  {
    method: 'get',
    path: '/ratings',
    summary: 'My ratings, latest first',
    access: 'user',
    answer: { ratings: rating.array() },
    handle: async ({ db }, { user }) => ({ ratings: await listRatings(db, user.id) }),
  },
  {
    method: 'post',
    path: '/ratings',
    summary: 'Rate a wine; gives the rating that stands, which a later edit may have set or deleted',
    access: 'user',
    body: ratingEdit,
    answer: { rating: rating.or(z.null()) },
    handle: async (context, { user, body }) => ({ rating: await editRating(context, user.id, body) }),
  },
  {
    method: 'delete',
    path: '/ratings/:wineId',
    summary: 'Delete my rating, unless it was edited later than this',
    access: 'user',
    params: z.object({ wineId: id }),
    query: ratingRemoval,
    body: ratingRemoval,
    answer: { rating: rating.or(z.null()) },
    handle: async (context, { user, params, query, body }) => ({
      rating: await editRating(context, user.id, { ...params, ...query, ...body, stars: null, note: '' }),
    }),
  },
];
