import { z } from 'zod';
import { id } from '#core/schemas/common.js';
import { noteEdit, ratingEdit, ratingRemoval } from '#core/schemas/rating.js';
import { ratedWine, rating } from '../responses/ratings.js';
import { cachedJson } from '../lib/json.js';
import { listUnratedWines } from '../lib/ratings/privateWines.js';
import { editRating, listRatings } from '../lib/ratings/ratings.js';

export default [
  {
    method: 'get',
    path: '/ratings',
    summary: 'My ratings, last edited first, and my private wines that have none, revalidated by ETag',
    access: 'user',
    response: { ratings: rating.array(), unrated: ratedWine.array() },
    async handle({ db }, { user, req, res }) {
      const mine = { ratings: await listRatings(db, user.id), unrated: await listUnratedWines(db, user.id) };
      await cachedJson(mine, 'no-store')(req, res);
    },
  },
  {
    method: 'post',
    path: '/ratings',
    summary:
      'Rate a wine, keeping its note unless one is given. Gives the rating, which a later edit may have set or deleted',
    access: 'user',
    body: ratingEdit,
    response: { rating: rating.or(z.null()) },
    handle: async (context, { user, body }) => ({ rating: await editRating(context, user.id, body) }),
  },
  {
    method: 'patch',
    path: '/ratings/:wineId',
    summary: "Change my rating's note, and not its stars",
    access: 'user',
    params: z.object({ wineId: id }),
    body: noteEdit,
    response: { rating: rating.or(z.null()) },
    handle: async (context, { user, params, body }) => ({
      rating: await editRating(context, user.id, { ...params, ...body }),
    }),
  },
  {
    method: 'delete',
    path: '/ratings/:wineId',
    summary: 'Delete my rating, unless it was edited later than this',
    access: 'user',
    params: z.object({ wineId: id }),
    query: ratingRemoval,
    body: ratingRemoval,
    response: { rating: rating.or(z.null()) },
    handle: async (context, { user, params, query, body }) => ({
      rating: await editRating(context, user.id, { ...params, ...query, ...body, stars: null, note: '' }),
    }),
  },
];
