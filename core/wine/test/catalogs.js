// Small catalogs for the tests of core/wine and core/guide.
import { buildCatalog } from '../../catalog/catalog.js';
import { completeWine, findVarietal } from '../../taste/varietals.js';

export const wineOf = (id, varietal, fields) =>
  completeWine({
    id,
    wineryId: null,
    producer: `Producer ${id}`,
    name: varietal,
    vintage: 2021,
    varietal,
    style: findVarietal(varietal)?.style,
    ...fields,
  });

export const catalogOf = (wines, { providers = [], offerings = [] } = {}) =>
  buildCatalog({ providers, wines, offerings });
