// Catalog records with plausible defaults; a test names only the fields that it is about.
import { completeWine } from '#core/taste/varietals.js';
import { editCatalog, saveOfferings, saveProviders, saveWines } from '../../lib/catalog/write.js';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

let count = 0;
const nextId = (kind) => `${kind}-${(count += 1)}`;

export const aWinery = ({ id = nextId('winery'), ...fields } = {}) => ({
  id,
  type: 'winery',
  name: `Estate ${id}`,
  addressLine: '1 Silverado Trail',
  lat: 38.44,
  lng: -122.4,
  priceTier: 2,
  tastingTypes: ['seated'],
  ...fields,
});

export const aWine = ({ id = nextId('wine'), ...fields } = {}) =>
  completeWine({
    id,
    producer: `Producer ${id}`,
    name: 'Estate Red',
    vintage: 2021,
    varietal: 'Cabernet Sauvignon',
    style: 'red',
    ...fields,
  });

export const anOffering = ({
  id = nextId('offering'),
  times = ['10:00', '14:00'],
  capacity = 8,
  ...fields
}) => ({
  id,
  title: 'Estate Tasting',
  price: 5000,
  tastingType: 'seated',
  slotTemplates: [{ days: EVERY_DAY, times, capacity }],
  ...fields,
});

export const saveCatalog = (db, { providers = [], wines = [], offerings = [] }) =>
  editCatalog(db, async (tx) => {
    await saveProviders(tx, providers);
    await saveWines(tx, wines);
    await saveOfferings(tx, offerings);
  });
