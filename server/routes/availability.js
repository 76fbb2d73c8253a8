import { z } from 'zod';
import { memoize } from '#core/collections.js';
import { openingsOf } from '#core/explore/openings.js';
import { idParams } from '#core/schemas/common.js';
import { FILTER_FIELDS } from '#core/schemas/explore.js';
import { opening } from '../responses/catalog.js';
import { found } from '../lib/errors.js';
import { comingOpenings } from '../lib/explore/availability.js';
import { freeSlots } from '../lib/slots/day.js';
import { cachedJson } from '../lib/json.js';

const responseFor = memoize((catalog) =>
  memoize((slots) => cachedJson({ openings: openingsOf(slots, catalog) })),
);

export default [
  {
    method: 'get',
    path: '/availability',
    summary: "Each winery offering's free times on a date (by default today), and the room at each",
    access: 'anyone',
    query: z.object({ sameDay: FILTER_FIELDS.sameDay, date: FILTER_FIELDS.date }).partial(),
    response: { openings: opening.array() },
    async handle(context, { query, req, res }) {
      const catalog = context.catalog.current;
      await responseFor(catalog)(await freeSlots(context, catalog, query))(req, res);
    },
  },
  {
    method: 'get',
    path: '/availability/:id',
    summary: "One winery's free times over 14 days from a date (by default today), and the room at each",
    access: 'anyone',
    params: idParams,
    query: z.object({ date: FILTER_FIELDS.date }).partial(),
    response: { openings: opening.array() },
    async handle(context, { params, query }) {
      const catalog = context.catalog.current;
      const winery = found(catalog.providerById.get(params.id), 'winery');
      return { openings: await comingOpenings(context, catalog, winery, query.date) };
    },
  },
];
