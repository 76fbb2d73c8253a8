// Each kind of catalog record: its fields with their defaults, and how it lies in a row.
function recordKind(table, defaults, { json, flags }) {
  const fields = Object.keys(defaults);
  const encode = (field, value) => {
    if (json.includes(field)) return JSON.stringify(value);
    return flags.includes(field) ? Number(value) : value;
  };
  return {
    table,
    fields,
    defaults,
    toRow: (record) =>
      Object.fromEntries(fields.map((field) => [field, encode(field, record[field] ?? defaults[field])])),
    fromRow(row) {
      const record = { ...row };
      for (const field of json) record[field] = JSON.parse(row[field]);
      for (const field of flags) record[field] = row[field] === 1;
      return record;
    },
  };
}

export const PROVIDERS = recordKind(
  'providers',
  {
    id: null,
    type: 'winery',
    name: null,
    description: '',
    addressLine: '',
    town: null,
    appellation: null,
    lat: null,
    lng: null,
    phone: null,
    photos: [],
    amenities: [],
    priceTier: null,
    tastingTypes: [],
    isPartner: false,
    active: true,
  },
  { json: ['photos', 'amenities', 'tastingTypes'], flags: ['isPartner', 'active'] },
);

export const WINES = recordKind(
  'wines',
  {
    id: null,
    wineryId: null,
    producer: null,
    name: null,
    vintage: null,
    varietal: null,
    style: null,
    sweetness: null,
    body: null,
    acidity: null,
    tannin: null,
    oak: null,
    estimated: [],
    tastingNotes: '',
    active: true,
  },
  { json: ['estimated'], flags: ['active'] },
);

export const OFFERINGS = recordKind(
  'offerings',
  {
    id: null,
    providerId: null,
    title: null,
    description: '',
    price: null,
    priceUnit: 'person',
    tastingType: null,
    maxParty: 6,
    durationMin: 60,
    exclusive: false,
    instantBook: true,
    cancelHours: 24,
    wineIds: [],
    // Each is { days: [1 for Monday … 7], times: ['10:00'], capacity }.
    slotTemplates: [],
    // For a flight: { launchSite, meetMinutesBefore, weightGuidance, clothingGuidance, safetySheet }.
    balloon: null,
    active: true,
  },
  { json: ['wineIds', 'slotTemplates', 'balloon'], flags: ['exclusive', 'instantBook', 'active'] },
);

export const readCatalogVersion = async (db) =>
  (await db.selectFrom('catalogVersion').select('version').executeTakeFirstOrThrow()).version;

const selectRecords = (db, { table, fields }) => db.selectFrom(table).select([...fields, 'revision']);

/** Every record of a kind, or those that changed after a version of the catalog. */
export async function readRecords(db, kind, after = 0) {
  return (await selectRecords(db, kind).where('changedIn', '>', after).execute()).map(kind.fromRow);
}

export async function readRecord(db, kind, id) {
  const row = await selectRecords(db, kind).where('id', '=', id).executeTakeFirst();
  return row && kind.fromRow(row);
}
