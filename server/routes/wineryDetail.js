import { idParams } from '#core/schemas/common.js';
import { offering, provider, wine } from '../responses/catalog.js';
import { found } from '../lib/errors.js';

export default [
  {
    method: 'get',
    path: '/wineries/:id',
    summary: 'A winery, with the wines that it pours and what it offers',
    access: 'anyone',
    params: idParams,
    response: { winery: provider, wines: wine.array(), offerings: offering.array() },
    handle({ catalog: { current: catalog } }, { params: { id } }) {
      const provider = catalog.providerById.get(id);
      return {
        winery: found(provider?.type === 'winery' ? provider : undefined, 'winery'),
        wines: catalog.winesOf(id),
        offerings: catalog.offeringsOf(id),
      };
    },
  },
];
