import { packCatalog } from '#core/catalog/pack.js';
import { oncePer } from '#core/collections.js';
import { packedTable } from '../answers/catalog.js';
import { count, flag } from '../answers/common.js';
import { cachedJson } from '../lib/json.js';

const packedAnswer = oncePer((catalog) => cachedJson(packCatalog(catalog)));

export default [
  {
    method: 'get',
    path: '/catalog',
    summary: "The app's compact copy of the public catalog, revalidated by ETag",
    access: 'anyone',
    answer: {
      format: count,
      fictional: flag,
      providers: packedTable,
      wines: packedTable,
      offerings: packedTable,
    },
    handle: ({ catalog }, { req, res }) => packedAnswer(catalog.current)(req, res),
  },
];
