import { z } from 'zod';
import { memoize } from '#core/collections.js';
import { count, text } from '../responses/common.js';
import { learnedFor } from '../lib/recommendations/recommend.js';
import { readTaster } from '../lib/recommendations/taster.js';
import { cachedJson } from '../lib/json.js';

const talliesResponse = memoize((tallies) => cachedJson({ tallies: [...tallies] }));

export default [
  {
    method: 'get',
    path: '/crowd',
    summary:
      '[wine id, [raters, total stars]] for each wine with three raters or more, counted in batches of three people; revalidated by ETag',
    access: 'anyone',
    response: { tallies: z.array(z.tuple([text, z.tuple([count, count])])) },
    handle: ({ crowd }, { req, res }) => talliesResponse(crowd.current.tallies)(req, res),
  },
  {
    method: 'get',
    path: '/crowd/mine',
    summary: 'My tie-break values and second row, for the app to rank with when it has no signal',
    access: 'user',
    response: {
      affinity: z.array(z.tuple([text, count])),
      alsoLoved: z.array(z.object({ id: text, becauseOf: text })),
    },
    async handle({ db, catalog, crowd }, { user }) {
      return learnedFor(catalog.current, crowd.current, await readTaster(db, user));
    },
  },
];
