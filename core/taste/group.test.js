import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog } from '../catalog/catalog.js';
import { createMatches } from './matches.js';
import { byAttribute } from './palate.js';
import { completeWine, findVarietal, VARIETALS } from './varietals.js';

const loverOf = (name, ratings = []) => {
  const { typical, style } = findVarietal(name);
  return { name, profile: { ...typical, styles: [style] }, ratings };
};

/** `cellars` gives each winery's varietals by its id. Gives the match of each winery's one tasting. */
function matchesOf(cellars, people) {
  const catalog = buildCatalog({
    providers: Object.keys(cellars).map((id) => ({ id, type: 'winery' })),
    wines: Object.entries(cellars).flatMap(([wineryId, names]) =>
      names.map((name, index) =>
        completeWine({
          id: `${wineryId}-${index}`,
          wineryId,
          producer: wineryId,
          name,
          varietal: name,
          style: findVarietal(name).style,
        }),
      ),
    ),
    offerings: Object.keys(cellars).map((id) => ({ id, providerId: id, wineIds: [] })),
  });
  const { forTasting } = createMatches(catalog, people);
  return Object.fromEntries(catalog.offerings.map((offering) => [offering.id, forTasting(offering)]));
}

const COUPLE = [loverOf('Cabernet Sauvignon'), loverOf('Sauvignon Blanc')];
const drinksOf = ({ tasters }) => tasters.map(({ pours }) => pours[0].wine.name);

test('a red lover and a white lover get the winery that pours both', () => {
  const { both, reds, whites, compromise, empty } = matchesOf(
    {
      both: ['Cabernet Sauvignon', 'Sauvignon Blanc'],
      reds: ['Cabernet Sauvignon', 'Petit Verdot', 'Syrah'],
      whites: ['Sauvignon Blanc', 'Albariño'],
      compromise: ['Merlot', 'Pinot Noir', 'Chardonnay'],
      empty: [],
    },
    COUPLE,
  );
  assert.equal(both.score, 5.25);
  assert.deepEqual(drinksOf(both), ['Cabernet Sauvignon', 'Sauvignon Blanc']);
  for (const other of [reds, whites, compromise]) assert.ok(other.score < both.score - 1);
  assert.deepEqual(
    reds.tasters.map(({ inStyle }) => inStyle),
    [true, false],
  );
  assert.equal(empty, null);
});

test('a second good wine lifts a winery, and a second vintage does not', () => {
  const { one, vintages, two } = matchesOf(
    {
      one: ['Cabernet Sauvignon'],
      vintages: ['Cabernet Sauvignon', 'Cabernet Sauvignon'],
      two: ['Cabernet Sauvignon', 'Petit Verdot'],
    },
    [loverOf('Cabernet Sauvignon')],
  );
  assert.deepEqual([one.score, vintages.score, two.score], [5.25, 5.25, 5.5]);
});

test('nobody is poured a wine that they disliked while there is another', () => {
  const { estate } = matchesOf({ estate: ['Cabernet Sauvignon', 'Pinot Noir'] }, [
    loverOf('Cabernet Sauvignon', [{ wineId: 'estate-0', stars: 1 }]),
  ]);
  assert.deepEqual(drinksOf(estate), ['Pinot Noir']);
});

test('another wine never lowers a winery, and another taster never raises it', () => {
  const varietal = fc.constantFrom(...VARIETALS.map(({ name }) => name));
  const person = fc
    .record(byAttribute(() => fc.integer({ min: 1, max: 5 })))
    .map((levels) => ({ profile: { ...levels, styles: ['red'] } }));
  const some = (item) => fc.array(item, { minLength: 1, maxLength: 7 });
  const property = fc.property(
    some(varietal),
    varietal,
    some(person),
    person,
    (names, extra, people, joiner) => {
      const { before, after } = matchesOf({ before: names, after: [...names, extra] }, people);
      assert.ok(after.score >= before.score);
      assert.ok(matchesOf({ before: names }, [...people, joiner]).before.score <= before.score);
    },
  );
  fc.assert(property, { seed: 3 });
});
