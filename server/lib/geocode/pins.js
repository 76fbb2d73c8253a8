// What editors and imports have taught the geocoder: every provider with both an address and a position.
import { parseAddress, townKey } from './address.js';

/** Providers with such an id are invented, and so are their addresses. */
export const FICTIONAL_ID_PREFIX = 'demo-';

export async function readPins(db) {
  const providers = await db
    .selectFrom('providers')
    .select(['addressLine', 'town', 'lat', 'lng'])
    .where('lat', 'is not', null)
    .where('id', 'not like', `${FICTIONAL_ID_PREFIX}%`)
    .orderBy('id')
    .execute();
  return providers.flatMap(({ addressLine, town, lat, lng }) => {
    const address = parseAddress(addressLine);
    return address ? [{ ...address, town: address.town || townKey(town), lat, lng }] : [];
  });
}
