import { readOutlines } from '../lib/explore/outlines.js';
import { cachedJson } from '../lib/json.js';

// Importing appellations rebuilds the catalog, so an answer lasts as long as the catalog does.
const answers = new WeakMap();

export default [
  {
    method: 'get',
    path: '/appellations',
    summary: 'Simplified appellation outlines for the map, revalidated by ETag',
    access: 'anyone',
    async handle({ db, catalog: { current } }, { req, res }) {
      if (!answers.has(current)) answers.set(current, cachedJson({ appellations: await readOutlines(db) }));
      await answers.get(current)(req, res);
    },
  },
];
