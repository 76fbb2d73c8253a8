import { z } from 'zod';
import { idParams, queryFlag } from '#core/schemas/common.js';
import { wineLabel } from '#core/schemas/rating.js';
import { MAX_HISTORY_MB, MAX_HISTORY_ROWS, SKIP_CODES, WARNING_CODES } from '#core/wine/history.js';
import { count, text } from '../responses/common.js';
import { found } from '../lib/errors.js';
import { importHistory } from '../lib/history/importHistory.js';
import { removeImportedRatings } from '../lib/ratings/manyRatings.js';
import { uploadReader } from '../middleware/upload.js';

const uploadedBytes = uploadReader('file', MAX_HISTORY_MB);

const remarks = (codes) => z.array(z.object({ line: count, title: text, code: z.enum(codes), why: text }));

export default [
  {
    method: 'post',
    path: '/ratings/import',
    summary: `Add my ratings from Vivino's CSV or ours, of at most ${MAX_HISTORY_MB} MB and ${MAX_HISTORY_ROWS} rows. A wine that I have rated is left alone`,
    access: 'user',
    creates: true,
    status: 200,
    upload: 'file',
    query: z.object({ dryRun: queryFlag.optional() }),
    response: {
      importId: text.nullable().describe('What undoes this import; null when nothing was written'),
      listed: count,
      private: count,
      ratings: z.array(z.object({ line: count, wineId: text, stars: count, wine: wineLabel })),
      skipped: remarks(SKIP_CODES),
      warnings: remarks(WARNING_CODES),
    },
    handle: async (context, { user, query, recordId, req, res }) =>
      importHistory(context, user.id, await uploadedBytes(req, res), { importId: recordId, ...query }),
  },
  {
    method: 'delete',
    path: '/rating-imports/:id',
    summary: 'Undo an import. Ratings and wines that I have edited since are kept',
    access: 'user',
    params: idParams,
    response: { removed: count },
    async handle({ db }, { user, params }) {
      const removed = await db.transaction().execute((tx) => removeImportedRatings(tx, user.id, params.id));
      return { removed: found(removed, 'import') };
    },
  },
];
