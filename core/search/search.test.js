import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { searchLabel } from './label.js';
import { legibleText } from './labelWords.js';
import { searchTyped } from './typed.js';
import { bestIndexes } from './ranking.js';

const ROWS = [
  ['ridge-18', 'Ridge', 'Cabernet', 2018],
  ['ridge-19', 'Ridge', 'Cabernet', 2019],
  ['ridge-21', 'Ridge', 'Cabernet', 2021],
  ['ridge-zin', 'Ridge', 'Zinfandel', 2020, 'Zinfandel'],
  ['bridge', 'Bridge', 'Cabernet', 2017],
  ['stag', 'Stag’s Hollow', 'Napa Valley Cabernet Sauvignon', 2019],
  ['zd', 'ZD', 'Napa Valley Chardonnay', 2022, 'Chardonnay', 'white'],
  ['pink', 'Toyon', 'Napa Valley Rosé', 2023, 'Grenache', 'rosé'],
  ['spice', 'Toyon', 'Napa Valley Gewürztraminer', 2022, 'Gewürztraminer', 'white'],
  ['syrah', 'Larkspur', 'Hillside', null, 'Syrah'],
];
const catalog = {
  wines: ROWS.map(([id, producer, name, vintage, varietal = 'Cabernet Sauvignon', style = 'red']) => ({
    id,
    producer,
    name,
    vintage,
    varietal,
    style,
  })),
};
const idsOf = ({ wines }) => wines.map((wine) => wine.id);
const typed = (text) => idsOf(searchTyped(catalog, text));
const scanned = (text) => idsOf(searchLabel(catalog, text));
const SEEDED = { seed: 6, numRuns: 200 };

describe('typed search', () => {
  for (const [text, expected] of [
    ['rose', ['pink']],
    ['ros\u00e9', ['pink']],
    ['rose\u0301', ['pink']],
    ['gewurztraminer', ['spice']],
    ['stags', ['stag']],
    ["STAG'S", ['stag']],
    ['zd', ['zd']],
    ['rid zin', ['ridge-zin']],
    ['rigde zinfendal', ['ridge-zin']],
    ['gewurt', ['spice']],
    ['shiraz', ['syrah']],
    ['R I D G E zin', ['ridge-zin']],
    ['ridge cab', ['ridge-21', 'ridge-19', 'ridge-18']],
    ['2019 ridge', ['ridge-19']],
    ['ridge cab 201', ['ridge-19', 'ridge-18']],
    ['2023', ['pink']],
    ['qqqq', []],
    [' .* ', []],
  ])
    test(`"${text}"`, () => assert.deepEqual(typed(text), expected));

  test('a year that the wine lacks gives its other vintages, and says so', () => {
    const found = searchTyped(catalog, 'ridge cab 2017');
    assert.deepEqual([idsOf(found), found.missingYear], [['ridge-21', 'ridge-19', 'ridge-18'], 2017]);
  });

  test('a word that no wine has is passed over, and the answer says so', () => {
    const found = searchTyped(catalog, 'larkspur magnum');
    assert.deepEqual([idsOf(found), found.partial], [['syrah'], true]);
    assert.equal(searchTyped(catalog, 'larkspur').partial, false);
  });

  test('a wine is found at every keystroke of its name', () => {
    for (const { id, producer, name, vintage } of catalog.wines) {
      const full = `${producer} ${name} ${vintage ?? ''}`;
      for (let end = 1; end <= full.length; end += 1) assert.ok(typed(full.slice(0, end)).includes(id), full);
    }
  });
});

describe('label search', () => {
  for (const [kind, text, expected] of [
    ['clean words', 'RIDGE\nCabernet\n2019', 'ridge-19'],
    ['look-alike characters', 'R1DGE CA8ERNET 2O19', 'ridge-19'],
    ['spaced letters', 'R I D G E\nZ I N F A N DE L', 'ridge-zin'],
    ['a spaced year', 'RIDGE CABERNET 2 0 1 8', 'ridge-18'],
    ['a split word', 'LARK\nSPUR', 'syrah'],
    ['words run together', 'RIDGE CABERNET2018', 'ridge-18'],
    ['one wrong character', 'LARKSPOR', 'syrah'],
    ['a word cut off by the bottle’s curve', 'TOYON WURZTRAMINER', 'spice'],
    ['a rare word among common ones', 'NAPA VALLEY LARKSPUR', 'syrah'],
    ['a known word that resembles a rarer one', 'RIDGE CABERNET', 'ridge-21'],
  ])
    test(kind, () => assert.equal(scanned(text)[0], expected));

  test('a founding year does not hide the vintage', () => {
    const found = searchLabel(catalog, 'RIDGE ESTABLISHED 1879 CABERNET 2019');
    assert.deepEqual(
      idsOf(found).filter((id) => /ridge-\d/.test(id)),
      ['ridge-19'],
    );
    assert.deepEqual([found.sure, found.missingYear], [true, null]);
  });

  test('a year that only a worse match has chooses nothing', () => {
    for (const year of [1879, 2017]) {
      const found = searchLabel(catalog, `RIDGE CABERNET ${year}`);
      assert.deepEqual(idsOf(found).slice(0, 3), ['ridge-21', 'ridge-19', 'ridge-18']);
      assert.equal(found.missingYear, year);
    }
  });

  test('a year alone, short words and unknown words match nothing', () => {
    for (const text of ['2019', 'ZD', '', 'GOVERNMENT WARNING 750 ML']) assert.deepEqual(scanned(text), []);
  });

  test('a match is not sure unless its producer was read', () => {
    const found = searchLabel(catalog, 'UNHEARD-OF CELLARS ZINFANDEL 2020');
    assert.deepEqual([idsOf(found), found.sure], [['ridge-zin'], false]);
  });

  test('breaking a label anywhere does not change its wine', () => {
    const breaks = fc.array(fc.constantFrom('', '', ' ', '\n'), { minLength: 21, maxLength: 21 });
    const broken = (gaps) => [...'RIDGE CABERNET 2018'].map((letter, index) => letter + gaps[index]).join('');
    fc.assert(
      fc.property(breaks, (gaps) => scanned(broken(gaps))[0] === 'ridge-18'),
      SEEDED,
    );
  });

  test('what was read is shown without its specks', () => {
    assert.equal(legibleText('— x\nR I D G E\n“Stag’s” | 2019 =a'), 'RIDGE Stag’s 2019');
  });
});

test('no text gives a wine twice, or fails', () => {
  const scraps = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...ROWS.flat().map(String), '__proto__'),
  );
  const isDistinct = (ids) => new Set(ids).size === ids.length;
  fc.assert(
    fc.property(fc.array(scraps), (parts) =>
      [typed, scanned].every((search) => isDistinct(search(parts.join(' ')))),
    ),
    SEEDED,
  );
});

test('the best few are the head of a full sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), fc.integer({ min: 1, max: 8 }), (scores, limit) => {
      const places = [...scores.keys()];
      const sorted = places.toSorted((a, b) => scores[b] - scores[a]);
      assert.deepEqual(
        bestIndexes(places.toReversed(), (place) => scores[place], limit),
        sorted.slice(0, limit),
      );
    }),
    SEEDED,
  );
});
