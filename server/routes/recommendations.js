import { flag } from '../responses/common.js';
import { recommendedWine, recommendedWinery } from '../responses/taste.js';
import { recommend } from '../lib/recommendations/recommend.js';
import { readTaster } from '../lib/recommendations/taster.js';

export default [
  {
    method: 'get',
    path: '/recommendations',
    summary:
      'Wines and wineries for me, and what palates like mine love; the highest-rated without a profile',
    access: 'optional',
    response: {
      personalized: flag,
      wines: recommendedWine.array(),
      wineries: recommendedWinery.array(),
      alsoLoved: recommendedWine.array(),
    },
    async handle({ db, catalog, crowd }, { user }) {
      const taster = await readTaster(db, user);
      return recommend(catalog.current, crowd.current, taster);
    },
  },
];
