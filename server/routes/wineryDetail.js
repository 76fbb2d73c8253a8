import { tastingTypesOf } from '#core/catalog/catalog.js';
import { idParams } from '#core/schemas/common.js';
import { createMatches } from '#core/taste/matches.js';
import { wine } from '../responses/catalog.js';
import { scoredOffering, scoredWinery } from '../responses/taste.js';
import { found } from '../lib/errors.js';
import { readTaster } from '../lib/recommendations/taster.js';

function withMatch(offering, match) {
  if (!match) return offering;
  const { score, band, reason, tasters } = match;
  return { ...offering, score, band, reason, pours: tasters[0].pours.map((pour) => pour.wine.id) };
}

export default [
  {
    method: 'get',
    path: '/wineries/:id',
    summary: 'A winery, its wines and its tastings, with scores for a caller who has a taste profile',
    access: 'optional',
    params: idParams,
    response: { winery: scoredWinery, wines: wine.array(), offerings: scoredOffering.array() },
    async handle({ db, catalog: { current: catalog } }, { user, params: { id } }) {
      const provider = catalog.providerById.get(id);
      const winery = found(provider?.type === 'winery' ? provider : undefined, 'winery');
      const { forWinery, forTasting } = createMatches(catalog, [await readTaster(db, user)]);
      return {
        winery: { ...winery, tastingTypes: tastingTypesOf(catalog, winery), ...forWinery(winery) },
        wines: catalog.winesOf(id),
        offerings: catalog.offeringsOf(id).map((offering) => withMatch(offering, forTasting(offering))),
      };
    },
  },
];
