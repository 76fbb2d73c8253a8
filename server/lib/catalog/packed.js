import { packCatalog } from '#core/catalog/pack.js';
import { memoize } from '#core/collections.js';
import { cachedJson } from '../json.js';

export const packed = memoize(packCatalog);

/** Sends the app's copy of a catalog. */
export const packedResponse = memoize((catalog) => cachedJson(packed(catalog)));
