// Small catalogs drawn from few names and levels, so that ties, vintages and shared producers are common.
import fc from 'fast-check';
import { buildCatalog } from '../../catalog/catalog.js';
import { ATTRIBUTES, WINE_STYLES } from '../../catalog/vocabulary.js';

const WINERY_IDS = Array.from({ length: 14 }, (_, index) => `winery-${index}`);

const level = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });
const levels = Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, level]));
const style = fc.constantFrom(...WINE_STYLES);
const stars = fc.integer({ min: 1, max: 5 });

export const profile = fc
  .record({
    ...levels,
    styles: fc.subarray(WINE_STYLES),
    byStyle: fc.dictionary(style, fc.record(levels, { requiredKeys: [] }), { maxKeys: 2 }),
  })
  .filter((drawn) => ATTRIBUTES.some((attribute) => drawn[attribute] !== null));

const entryAmong = (tastes) =>
  fc.record({
    wine: fc.record({
      wineryId: fc.constantFrom(null, ...WINERY_IDS),
      producer: fc.constantFrom('Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir'),
      name: fc.constantFrom('Estate', 'Reserve', 'Hillside'),
      varietal: fc.constantFrom('Merlot', 'Syrah', 'Riesling'),
    }),
    taste: fc.constantFrom(...tastes),
    myStars: fc.oneof(fc.constant(null), fc.constant(null), stars),
    tally: fc.constantFrom(null, [3, 15], [3, 6], [40, 170]),
    strength: fc.constantFrom(0, 0, 1, 500, 999_999),
  });

const entries = fc
  .array(fc.record({ ...levels, style }), { minLength: 1, maxLength: 6 })
  .chain((tastes) => fc.array(entryAmong(tastes), { maxLength: 70, size: 'max' }));

/** { catalog, taster, tallies, strengths }, the last two by wine id. */
export const situation = fc.record({ profile, entries }).map((drawn) => {
  const listed = drawn.entries.map((entry, index) => ({ ...entry, id: `wine-${index}` }));
  const pairs = (field) => listed.filter((entry) => entry[field]).map((entry) => [entry.id, entry[field]]);
  return {
    catalog: buildCatalog({
      providers: WINERY_IDS.map((id) => ({ id, type: 'winery' })),
      wines: listed.map(({ id, wine, taste }) => ({ id, ...wine, ...taste })),
      offerings: [],
    }),
    taster: {
      profile: drawn.profile,
      ratings: pairs('myStars').map(([wineId, given]) => ({ wineId, stars: given })),
    },
    tallies: new Map(pairs('tally')),
    strengths: new Map(pairs('strength')),
  };
});
