import { isDeepStrictEqual } from 'node:util';
import { withScheme } from '#core/catalog/typed.js';
import { AMENITIES, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { byId } from '#core/collections.js';
import { providerFields } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { fold } from '#core/text.js';
import { nearestTown, TOWNS } from '#core/valley/towns.js';
import { PROVIDERS, readRecords } from '../../catalog/records.js';
import { saveProviders } from '../../catalog/write.js';
import { tidyCapitals } from '../capitals.js';
import { asWritten, choice, dates, listOf, priceTier, yesOrNo } from '../cells.js';
import { nameKey } from '../names.js';
import { checkPosition, positionColumns } from '../position.js';
import { quoted, refuse } from '../refusal.js';
import { isAnotherWinery, isSameSite, wineryIdentifier } from '../sites.js';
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

async function prepare(tx, rows) {
  const providers = await readRecords(tx, PROVIDERS);
  const stored = byId(providers);
  const identify = wineryIdentifier(providers, rows);

  function toRecord(values) {
    const { id: givenId, address, lat, lng, ...fields } = values;
    const hasPosition = lat != null || lng != null;
    if (hasPosition) checkPosition(values);
    const recordId = givenId ?? identify(values);
    const before = stored.get(recordId);
    if (before && before.type !== 'winery')
      refuse(`belongs to ${quoted(before.name)}, which is not a winery`, 'id');
    if (before && givenId && isAnotherWinery(before, values))
      refuse(`belongs to ${quoted(before.name)}, which is somewhere else`, 'id');

    const record = { ...(before ?? PROVIDERS.defaults), ...fields, id: recordId };
    if (before && !givenId) record.name = before.name;
    if (address !== undefined) record.addressLine = address;
    // Empty position cells never take away a pin that an editor has confirmed.
    if (hasPosition) Object.assign(record, { lat, lng });
    const hasMoved = record.lat !== before?.lat || record.lng !== before?.lng;
    if (record.lat !== null && !fields.town)
      record.town = hasMoved ? (nearestTown(record)?.name ?? null) : before.town;
    return record;
  }
  return { stored, toRecord };
}

function notes(wineries, stored) {
  const storedNames = new Set([...stored.values()].map(({ name }) => nameKey(name)));
  const namesakes = wineries.filter(
    (winery) => !stored.has(winery.id) && storedNames.has(nameKey(winery.name)),
  );
  const unpinned = wineries.filter(({ lat }) => lat === null);
  const elsewhere = unpinned.filter(({ town }) => town && !TOWN_NAMES.has(townKey(town)));
  const towns = [...new Set(elsewhere.map(({ town }) => quoted(town)))];
  return [
    unpinned.length &&
      `${counted(unpinned.length, 'row')} without a position: hidden until an editor confirms a pin in the console.`,
    elsewhere.length && `${elsewhere.length} of them in a town that is not in Napa Valley: ${listed(towns)}.`,
    namesakes.length &&
      `${counted(namesakes.length, 'row')} added beside a winery of the same name, having another id or address: ${listed(namesakes.map(({ name }) => quoted(name)))}.`,
  ].filter(Boolean);
}

export default {
  maxRows: 20_000,
  columns: {
    id: { aliases: ['winery id'], read: asWritten, rule: id },
    name: {
      required: true,
      aliases: [
        'winery name',
        'winery',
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
    address: {
      aliases: ['address line', 'street address', 'street', 'address 1', 'address line 1', 'addr'],
      read: tidyCapitals,
      rule: rules.addressLine,
    },
    town: { aliases: ['city', 'locality'], read: readTown, rule: rules.town },
    ...positionColumns(),
    description: { aliases: ['about'], read: asWritten, rule: rules.description },
    phone: { aliases: ['phone number', 'telephone'], read: asWritten, rule: rules.phone },
    email: { aliases: ['email address'], read: asWritten, rule: rules.email },
    website: { aliases: ['url', 'homepage'], read: withScheme, rule: rules.website },
    closedDates: { aliases: ['closed on'], read: dates, rule: rules.closedDates },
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
