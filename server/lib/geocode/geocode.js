import { parseAddress } from './address.js';
import { readAddressPoints } from './addressPoints.js';
import { locate, streetKeysFor } from './locate.js';
import { readPins } from './pins.js';

/** Where an address may be, as `{ label, lat, lng, precision }`, best first; none if it is unknown. */
export async function geocode(db, text) {
  const address = parseAddress(text);
  if (!address) return [];
  // An editor's pin marks the door that visitors use, so it outranks a loaded point.
  return locate(address, [...(await readPins(db)), ...(await readAddressPoints(db, streetKeysFor(address)))]);
}
