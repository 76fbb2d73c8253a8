import { oncePer } from '#core/collections.js';
import { wineriesQuery } from '#core/schemas/explore.js';
import { winerySummary } from '../answers/catalog.js';
import { findWineries } from '../lib/explore/wineries.js';
import { listOf, pieceOf, sendJson } from '../lib/json.js';

const summaryOf = oncePer(({ id, name, lat, lng, town, appellation, priceTier, tastingTypes, amenities }) =>
  pieceOf([{ id, name, lat, lng, town, appellation, priceTier, tastingTypes, amenities }]),
);

export default [
  {
    method: 'get',
    path: '/wineries',
    summary: 'Every winery that passes the filters: nearest first from a position, otherwise by name',
    access: 'anyone',
    query: wineriesQuery,
    answer: { wineries: winerySummary.array() },
    async handle(context, { query, res }) {
      sendJson(res, listOf('wineries', (await findWineries(context, query)).map(summaryOf)));
    },
  },
];
