import { z } from 'zod';
import { text } from '../responses/common.js';
import { readOutlines } from '../lib/explore/outlines.js';
import { cachedJson } from '../lib/json.js';

const positions = z.array(z.tuple([z.number(), z.number()]).describe('[lng, lat]'));

// Importing appellations rebuilds the catalog, so an answer lasts as long as the catalog does.
const responses = new WeakMap();

export default [
  {
    method: 'get',
    path: '/appellations',
    summary: 'Simplified appellation outlines for the map, revalidated by ETag',
    access: 'anyone',
    response: {
      appellations: z.array(z.object({ name: text, rings: z.array(positions), nameSpots: positions })),
    },
    async handle({ db, catalog: { current } }, { req, res }) {
      if (!responses.has(current))
        responses.set(current, cachedJson({ appellations: await readOutlines(db) }));
      await responses.get(current)(req, res);
    },
  },
];
