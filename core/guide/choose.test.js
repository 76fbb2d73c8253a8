import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { findVarietal, VARIETALS } from '../taste/varietals.js';
import { catalogOf, wineOf } from '../wine/test/catalogs.js';
import { chooseWines, stylesFor } from './choose.js';
import { HOUSEHOLD_NAMES, MOODS, PAIRINGS } from './rules.js';

const wines = [1, 2, 3].flatMap((copy) => [
  ...VARIETALS.map(({ name }) => wineOf(`${name} ${copy}`, name)),
  wineOf(`Rosé ${copy}`, 'Grenache', { style: 'rosé' }),
]);
const catalog = catalogOf(wines);
const STEAK = { purpose: 'steak', style: 'red', mood: 'familiar' };

const picked = (answers, person, from = catalog) =>
  chooseWines(from, answers, person).picks.map(({ wine }) => wine);

test('every path gives a guest three sound wines of the style asked for, from three cellars', () => {
  for (const purpose of Object.keys(PAIRINGS))
    for (const style of [...stylesFor(catalog, purpose), null])
      for (const mood of MOODS) {
        const { picks } = chooseWines(catalog, { purpose, style, mood });
        const path = `${purpose} ${style} ${mood}`;
        assert.equal(new Set(picks.map(({ wine }) => wine.producer)).size, 3, path);
        for (const { wine, pairing } of picks) {
          assert.notEqual(pairing, 'nearest', path);
          assert.equal(wine.style, style ?? wine.style, path);
        }
      }
});

test('steak gets Cabernet when familiar, and three lesser-known grapes when adventurous', () => {
  assert.equal(picked(STEAK)[0].varietal, 'Cabernet Sauvignon');
  const grapes = picked({ ...STEAK, mood: 'adventurous' }).map(({ varietal }) => varietal);
  assert.equal(new Set(grapes.filter((grape) => !HOUSEHOLD_NAMES.includes(grape))).size, 3);
});

test('a grape that I liked becomes familiar, and stops being an adventure', () => {
  const ratings = [{ wineId: 'Syrah 1', stars: 5 }];
  const syrahIn = (mood) =>
    chooseWines(catalog, { ...STEAK, mood }, { ratings }).picks.find(({ wine }) => wine.varietal === 'Syrah');
  assert.match(syrahIn('familiar').mood, /loved|likedGrape/);
  assert.equal(syrahIn('adventurous'), undefined);
});

test('among equal pairings my palate decides, and so does having somewhere to taste it', () => {
  for (const id of ['Cabernet Sauvignon 1', 'Cabernet Sauvignon 2']) {
    assert.equal(picked(STEAK, { scoreOf: (wine) => (wine.id === id ? 5 : 4.8) })[0].id, id);
    const offerings = [{ id: 'flight', price: 0, wineIds: [id] }];
    assert.equal(chooseWines(catalogOf(wines, { offerings }), STEAK).picks[0].tasting.id, 'flight');
  }
});

test('a wine that I disliked or passed over is never offered, whatever it scores', () => {
  const answers = fc.record({
    purpose: fc.constantFrom(...Object.keys(PAIRINGS)),
    style: fc.constant(null),
    mood: fc.constantFrom(...MOODS),
  });
  fc.assert(
    fc.property(answers, fc.integer({ min: 1, max: 2 }), (given, stars) => {
      const [disliked, passed] = picked(given).map(({ id }) => id);
      const scoreOf = ({ id }) => ([disliked, passed].includes(id) ? 6.5 : 0);
      const again = picked(given, { ratings: [{ wineId: disliked, stars }], passed: [passed], scoreOf });
      assert.ok(again.length > 0 && again.every((wine) => scoreOf(wine) === 0));
    }),
    { seed: 4, numRuns: 50 },
  );
});

test('a thin catalog is made up from other styles, says when a pairing is poor, and may have nothing', () => {
  const thin = catalogOf([
    wineOf('gamay', 'Gamay'),
    wineOf('tart', 'Syrah', { sweetness: 2, acidity: 5, oak: 1 }),
    wineOf('chardonnay', 'Chardonnay'),
    wineOf('sweet', 'Muscat'),
  ]);
  const { picks, more } = chooseWines(thin, STEAK);
  assert.deepEqual(
    picks.map(({ wine, pairing }) => [wine.id, pairing]),
    [
      ['tart', 'nearest'],
      ['chardonnay', 'classic'],
    ],
  );
  assert.equal(more, false);
  assert.deepEqual(stylesFor(thin, 'seafood'), ['red']);
  assert.deepEqual(picked(STEAK, {}, catalogOf([])), []);
});

test('the rules name listed grapes, and each pairing has its words', () => {
  const strings = new URL('../../mobile/src/locales/en/guide.json', import.meta.url);
  const { purposes } = JSON.parse(readFileSync(strings, 'utf8'));
  for (const [purpose, kinds] of Object.entries(PAIRINGS)) {
    assert.deepEqual(Object.keys(purposes[purpose]), ['title', 'phrase', ...kinds.map(({ style }) => style)]);
    for (const name of [...HOUSEHOLD_NAMES, ...kinds.flatMap(({ classics }) => classics)])
      assert.equal(findVarietal(name).name, name);
  }
});
