import { averageStars } from '#core/recommend/figures.js';
import { idParams } from '#core/schemas/common.js';
import { createMatcher } from '#core/taste/matcher.js';
import { scoredWine } from '../responses/taste.js';
import { found } from '../lib/errors.js';
import { readTaster } from '../lib/recommendations/taster.js';

export default [
  {
    method: 'get',
    path: '/wines/:id',
    summary: "A wine with the crowd's average, and its score for a caller who has a taste profile",
    access: 'optional',
    params: idParams,
    response: { wine: scoredWine },
    async handle({ db, catalog: { current }, crowd }, { user, params }) {
      const wine = found(current.wineById.get(params.id), 'wine');
      const taster = await readTaster(db, user);
      const tally = crowd.current.tallies.get(wine.id) ?? [0, 0];
      const match = createMatcher(current, taster).wineMatch(wine);
      return { wine: { ...wine, ...match, averageStars: averageStars(tally), ratingCount: tally[0] } };
    },
  },
];
