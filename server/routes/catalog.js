import { packCatalog } from '#core/catalog/pack.js';
import { memoize } from '#core/collections.js';
import { packedTable } from '../responses/catalog.js';
import { count, flag } from '../responses/common.js';
import { cachedJson } from '../lib/json.js';

const packedResponse = memoize((catalog) => cachedJson(packCatalog(catalog)));

export default [
  {
    method: 'get',
    path: '/catalog',
    summary: "The app's compact copy of the public catalog, revalidated by ETag",
    access: 'anyone',
    response: {
      format: count,
      fictional: flag,
      providers: packedTable,
      wines: packedTable,
      offerings: packedTable,
    },
    handle: ({ catalog }, { req, res }) => packedResponse(catalog.current)(req, res),
  },
];
