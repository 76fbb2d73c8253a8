import { wineriesQuery } from '#core/schemas/explore.js';
import { winerySummary } from '../responses/catalog.js';
import { findWineries } from '../lib/explore/wineries.js';

export default [
  {
    method: 'get',
    path: '/wineries',
    summary: 'Every winery that passes the filters: nearest first from a position, otherwise by name',
    access: 'anyone',
    query: wineriesQuery,
    response: { wineries: winerySummary.array() },
    handle: async (context, { query }) => ({ wineries: await findWineries(context, query) }),
  },
];
