import { z } from 'zod';
import { MAX_WAIT_MS, versions } from '#core/schemas/changes.js';

export default [
  {
    // Not a GET, because a browser makes a second tab's GET of one address wait for the first.
    method: 'post',
    path: '/changes',
    summary: `The versions of my data, as soon as they differ from those known, or after ${MAX_WAIT_MS / 1000} seconds`,
    access: 'optional',
    body: z.object({ known: versions.optional() }),
    response: { versions },
    handle: async ({ changes }, { user, sessionId, body, res }) => ({
      versions: await changes.after(body.known, { user, sessionId }, res),
    }),
  },
];
