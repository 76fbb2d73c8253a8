import { wineQuery } from '#core/schemas/search.js';
import { searchLabel } from '#core/search/label.js';
import { searchTyped } from '#core/search/typed.js';
import { wine } from '../responses/catalog.js';
import { count, flag } from '../responses/common.js';

export default [
  {
    method: 'get',
    path: '/wines',
    summary: 'Find wines, best first, by typed text (q) or by the text read from a label (label)',
    access: 'anyone',
    query: wineQuery,
    response: {
      wines: wine.array(),
      missingYear: count.nullable(),
      total: count.optional(),
      partial: flag.optional(),
      sure: flag.optional(),
    },
    handle: ({ catalog }, { query: { q, label, limit } }) =>
      q === undefined ? searchLabel(catalog.current, label, limit) : searchTyped(catalog.current, q, limit),
  },
];
