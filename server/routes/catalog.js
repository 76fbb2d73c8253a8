import { z } from 'zod';
import { queryNumber } from '#core/schemas/common.js';
import { packedTable } from '../responses/catalog.js';
import { count, flag } from '../responses/common.js';
import { packedResponse } from '../lib/catalog/packed.js';

export default [
  {
    method: 'get',
    path: '/catalog',
    summary: "The app's compact copy of the public catalog, revalidated by ETag",
    access: 'anyone',
    query: z.object({
      minVersion: queryNumber(count).optional().describe('A version that POST /changes gave'),
    }),
    response: {
      format: count,
      fictional: flag,
      providers: packedTable,
      wines: packedTable,
      offerings: packedTable,
    },
    async handle({ catalog }, { query, req, res }) {
      if (query.minVersion > catalog.version) await catalog.refresh();
      return packedResponse(catalog.current)(req, res);
    },
  },
];
