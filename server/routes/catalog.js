import { packedTable } from '../responses/catalog.js';
import { count, flag } from '../responses/common.js';
import { packedResponse } from '../lib/catalog/packed.js';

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
