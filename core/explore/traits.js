// A winery's price tier, tasting types and amenities as the bits of one number, so that a pass tests all three.
import { AMENITIES, PRICE_TIERS, TASTING_TYPES } from '../catalog/vocabulary.js';
import { oncePer } from '../collections.js';

const TRAITS = [...PRICE_TIERS, ...TASTING_TYPES, ...AMENITIES];

const BITS = new Map(TRAITS.map((trait, at) => [trait, 1 << at]));
const bitsOf = (traits = []) => traits.reduce((bits, trait) => bits | BITS.get(trait), 0);

const ownBits = oncePer((winery) => bitsOf([winery.priceTier, ...winery.tastingTypes, ...winery.amenities]));
const bitsOfEach = oncePer((wineries) => new Int32Array(wineries.map(ownBits)));

/** The wineries with every chosen amenity, any chosen price tier and any chosen tasting type. */
export function withTraits(wineries, { priceTier, tastingType, amenity }) {
  const [tiers, types, amenities] = [priceTier, tastingType, amenity].map((traits) => bitsOf(traits));
  if (!(tiers | types | amenities)) return wineries;
  const bits = bitsOfEach(wineries);
  return wineries.filter(
    (_, at) =>
      (bits[at] & amenities) === amenities && (!tiers || bits[at] & tiers) && (!types || bits[at] & types),
  );
}
