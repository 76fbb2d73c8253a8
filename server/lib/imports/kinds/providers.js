// Wineries are providers, so both imports read the same columns. Only `type` differs.
import { isDeepStrictEqual } from 'node:util';
import { withScheme } from '#core/catalog/typed.js';
import { AMENITIES, PROVIDER_TYPES, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { byId } from '#core/collections.js';
import { providerFields } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { fold } from '#core/text.js';
import { nearestTown, TOWNS } from '#core/valley/towns.js';
import { PROVIDERS, readRecords } from '../../catalog/records.js';
import { saveProviders } from '../../catalog/write.js';
import { bookingNotes } from '../bookingNotes.js';
import { tidyCapitals } from '../capitals.js';
import { asWritten, choice, choiceFinder, dates, identifier, listOf, priceTier, yesOrNo } from '../cells.js';
import { nameKey } from '../names.js';
import { checkPosition, positionColumns } from '../position.js';
import { quoted, refuse } from '../refusal.js';
import { isAnotherProvider, isSameSite, providerIdentifier } from '../sites.js';
import { counted, listed } from '../summary.js';

const rules = providerFields.shape;

const townKey = (name) => fold(name).replace(/^saint /, 'st ');
const TOWN_NAMES = new Map(TOWNS.map(({ name }) => [townKey(name), name]));
const readTown = (cell) => TOWN_NAMES.get(townKey(cell)) ?? tidyCapitals(cell);

const readAmenity = choice(AMENITIES, {
  dogs: 'dog friendly',
  'pet friendly': 'dog friendly',
  'kid friendly': 'family friendly',
  accessible: 'wheelchair accessible',
  wheelchair: 'wheelchair accessible',
  picnic: 'picnic area',
  view: 'views',
  caves: 'cave',
  garden: 'gardens',
});

const TYPE_NAMES = Object.fromEntries(
  Object.entries({
    winery: ['wineries', 'vineyard', 'tasting room'],
    lodging: ['hotel', 'hotels', 'inn', 'motel', 'resort', 'b&b', 'bed and breakfast', 'accommodation'],
    dining: ['restaurant', 'restaurants', 'cafe', 'bistro'],
    transport: ['transportation', 'driver', 'drivers', 'car service', 'limo', 'limousine', 'shuttle'],
    balloon: ['balloons', 'ballooning', 'hot air balloon', 'hot air balloons', 'balloon rides'],
  }).flatMap(([type, names]) => names.map((name) => [name, type])),
);
const findType = choiceFinder(PROVIDER_TYPES, TYPE_NAMES);

// A type cannot be changed later, so a hotel must not slip in as a winery. Other words, such as "Estate", are harmless.
const onlyWinery = (cell) =>
  ['winery', 'other', undefined].includes(findType(cell))
    ? 'winery'
    : refuse('is not a winery; use "import providers" for this file');

// An editor's choice of town outlasts a small correction of the pin.
function townAt(position, before) {
  const nearest = nearestTown(position)?.name ?? null;
  const hasStayed = before?.lat != null && (nearestTown(before)?.name ?? null) === nearest;
  return hasStayed ? before.town : nearest;
}

async function prepare(tx, rows) {
  const providers = await readRecords(tx, PROVIDERS);
  const stored = byId(providers);
  const identify = providerIdentifier(providers, rows);

  function toRecord(values) {
    const { id: givenId, type = 'winery', address, lat, lng, ...fields } = values;
    const hasPosition = lat != null || lng != null;
    if (hasPosition) checkPosition(values);
    const recordId = givenId ?? identify(values);
    const before = stored.get(recordId);
    if (before && before.type !== type)
      refuse(`belongs to ${quoted(before.name)}, whose type is ${before.type} and cannot be changed`, 'id');
    if (before && givenId && isAnotherProvider(before, values))
      refuse(`belongs to ${quoted(before.name)}, which is somewhere else`, 'id');

    const record = { ...(before ?? PROVIDERS.defaults), ...fields, type, id: recordId };
    if (before && !givenId) record.name = before.name;
    if (address !== undefined) record.addressLine = address;
    // Empty position cells never take away a pin that an editor has confirmed.
    if (hasPosition) Object.assign(record, { lat, lng });
    const keepsTown = fields.town || (fields.town === undefined && before?.lat === null && before.town);
    if (record.lat !== null && !keepsTown) record.town = townAt(record, before);
    return record;
  }
  return { stored, toRecord };
}

async function notes(changed, stored, context) {
  const storedNames = new Set([...stored.values()].map(({ name }) => nameKey(name)));
  const namesakes = changed.filter(({ id, name }) => !stored.has(id) && storedNames.has(nameKey(name)));
  const unpinned = changed.filter(({ lat }) => lat === null);
  const elsewhere = unpinned.filter(({ town }) => town && !TOWN_NAMES.has(townKey(town)));
  const towns = [...new Set(elsewhere.map(({ town }) => quoted(town)))];
  return [
    unpinned.length &&
      `${counted(unpinned.length, 'row')} without a position: hidden until an editor confirms a pin in the console.`,
    elsewhere.length && `${elsewhere.length} of them in a town that is not in Napa Valley: ${listed(towns)}.`,
    namesakes.length &&
      `${counted(namesakes.length, 'row')} added beside a provider of the same name, having another id, type or address: ${listed(namesakes.map(({ name }) => quoted(name)))}.`,
    ...(await bookingNotes(context, PROVIDERS, changed)),
  ].filter(Boolean);
}

export const wineries = {
  maxRows: 20_000,
  columns: {
    id: { aliases: ['winery id', 'provider id'], read: identifier, rule: id },
    name: {
      required: true,
      aliases: [
        'winery name',
        'winery',
        'provider name',
        'provider',
        'operating name',
        'business name',
        'place name',
        'dba',
        'company',
        'title',
      ],
      read: tidyCapitals,
      rule: rules.name,
    },
    type: { read: onlyWinery, rule: rules.type },
    address: {
      aliases: ['address line', 'street address', 'street', 'address 1', 'address line 1', 'addr'],
      read: tidyCapitals,
      rule: rules.addressLine,
    },
    town: { aliases: ['city', 'locality'], read: readTown, rule: rules.town },
    ...positionColumns(),
    description: { aliases: ['about'], read: asWritten, rule: rules.description },
    phone: { aliases: ['phone number', 'telephone'], read: asWritten, rule: rules.phone },
    email: { aliases: ['email address', 'contact email'], read: asWritten, rule: rules.email },
    website: { aliases: ['url', 'homepage', 'web', 'website url'], read: withScheme, rule: rules.website },
    closedDates: {
      aliases: ['closed on', 'dates closed', 'blackout dates'],
      read: dates,
      rule: rules.closedDates,
    },
    amenities: { aliases: ['amenity', 'features'], read: listOf(readAmenity), rule: rules.amenities },
    priceTier: {
      aliases: ['tier', 'price range', 'price level', 'price'],
      read: priceTier,
      rule: rules.priceTier,
    },
    tastingTypes: {
      aliases: ['tasting type'],
      read: listOf(choice(TASTING_TYPES)),
      rule: rules.tastingTypes,
    },
    isPartner: { aliases: ['partner'], read: yesOrNo, rule: rules.isPartner },
  },
  cellsOfGeometry(geometry) {
    if (!geometry) return {};
    const isPoint = geometry.type === 'Point' && Array.isArray(geometry.coordinates);
    const [lng, lat] = isPoint ? geometry.coordinates : [geometry.type, geometry.type];
    return { lat, lng };
  },
  prepare,
  // Two rows that differ only in how they spell one name and address.
  merge: (first, later) =>
    isSameSite(first, later) &&
    isDeepStrictEqual(first, { ...later, name: first.name, addressLine: first.addressLine })
      ? first
      : undefined,
  notes,
  save: saveProviders,
};

export const providers = {
  ...wineries,
  columns: {
    ...wineries.columns,
    type: {
      required: true,
      aliases: ['provider type', 'category', 'kind', 'business type'],
      read: choice(PROVIDER_TYPES, TYPE_NAMES),
      rule: rules.type,
    },
  },
};
