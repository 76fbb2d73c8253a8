import { z } from 'zod';
import { requiredText } from '#core/schemas/common.js';
import { text } from '../responses/common.js';
import { geocode } from '../lib/geocode/geocode.js';

export default [
  {
    method: 'get',
    path: '/geocode',
    summary: 'Where a Napa County street address may be, best first; no candidates if it is unknown',
    access: 'editor',
    query: z.object({ address: requiredText(300) }),
    response: {
      candidates: z.array(
        z.object({
          label: text,
          lat: z.number(),
          lng: z.number(),
          precision: z.enum(['exact', 'estimated']),
        }),
      ),
    },
    handle: async ({ db }, { query }) => ({ candidates: await geocode(db, query.address) }),
  },
];
