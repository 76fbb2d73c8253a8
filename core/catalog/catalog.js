// The public catalog, indexed. The server and the app build the same object and never change it,
// so anything derived from it can be kept with `memoize`.
import { byId, groupBy } from '../collections.js';

const NONE = Object.freeze([]);

export function buildCatalog({ fictional = false, providers, wines, offerings }) {
  const winesByWinery = groupBy(wines, (wine) => wine.wineryId);
  const offeringsByProvider = groupBy(offerings, (offering) => offering.providerId);
  return {
    fictional,
    providers,
    wineries: providers.filter((provider) => provider.type === 'winery'),
    wines,
    offerings,
    providerById: byId(providers),
    wineById: byId(wines),
    offeringById: byId(offerings),
    winesOf: (wineryId) => winesByWinery.get(wineryId) ?? NONE,
    offeringsOf: (providerId) => offeringsByProvider.get(providerId) ?? NONE,
  };
}

/** The types that a winery lists, and those of its offerings. */
export const tastingTypesOf = (catalog, { id, tastingTypes }) =>
  [...new Set([...tastingTypes, ...catalog.offeringsOf(id).map(({ tastingType }) => tastingType)])].filter(
    Boolean,
  );

export const wineTitle = ({ name, vintage }) => (vintage ? `${name} ${vintage}` : name);

/** A wine as it was entered, with no value where one was estimated from its varietal. */
export const withoutEstimates = (wine) => ({
  ...wine,
  ...Object.fromEntries(wine.estimated.map((attribute) => [attribute, null])),
});
