// Which provider a row without an id means. One name may have several sites, so the address counts too.
import { groupBy } from '#core/collections.js';
import { fold } from '#core/text.js';
import { distanceKm } from '#core/valley/distance.js';
import { areAlike, idFrom, nameKey } from './names.js';
import { quoted, refuse } from './refusal.js';

const SAME_GROUNDS_KM = 1;
const UNTELLING_WORDS = /\b(n|s|e|w|north|south|east|west|st|saint|mt|mount|state|hwy|highway)\b/g;

// Spellings of an address agree on its number and first telling word: "2867 N St. Helena Hwy" is "2867 helena".
const siteOf = (address = '') => fold(address).replace(UNTELLING_WORDS, '').trim().split(/ +/, 2).join(' ');

// A winery and its restaurant may share both name and address.
const identityOf = ({ type, name }) => `${type ?? 'winery'}\n${nameKey(name)}`;

export const isSameSite = (a, b) =>
  identityOf(a) === identityOf(b) && siteOf(a.addressLine) === siteOf(b.addressLine);

const isNear = (a, b) => a.lat != null && b.lat != null && distanceKm(a, b) <= SAME_GROUNDS_KM;

/** A provider may change its name or move. A row that does both has only its id in common with it. */
export function isAnotherProvider(provider, values) {
  const sites = [provider.addressLine, values.address].map(siteOf);
  const hasAddresses = sites.every(Boolean);
  const hasPositions = provider.lat != null && values.lat != null;
  const isThere = (hasAddresses && sites[0] === sites[1]) || isNear(provider, values);
  return (hasAddresses || hasPositions) && !isThere && !areAlike(provider.name, values.name);
}

/** A function that gives the id for a row's values: a stored provider's, or a new one. */
export function providerIdentifier(providers, rows) {
  const storedByName = groupBy(providers, identityOf);
  const sitesInFile = new Map();
  for (const { values } of rows) {
    const key = identityOf(values);
    sitesInFile.set(key, (sitesInFile.get(key) ?? new Set()).add(siteOf(values.address)));
  }

  return (values) => {
    const key = identityOf(values);
    const site = siteOf(values.address);
    const namesakes = storedByName.get(key) ?? [];
    const atSite = namesakes.find(({ addressLine }) => siteOf(addressLine) === site);
    if (atSite) return atSite.id;

    const possible =
      sitesInFile.get(key).size > 1
        ? []
        : namesakes.filter((provider) => !site || !provider.addressLine || isNear(provider, values));
    if (possible.length > 1)
      refuse(`${quoted(values.name)} has several sites; give the row an id or an address`, 'name');
    return possible[0]?.id ?? idFrom(key, site);
  };
}
