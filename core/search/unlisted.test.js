import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { guessWine } from './guess.js';
import { searchLabel } from './label.js';
import { searchTyped } from './typed.js';

const catalog = {
  wines: [
    ['spatlese', 'Weingut Keller', 'Riesling Spätlese', 2019, 'Riesling', 'white'],
    ['plain', 'Toyon Cellars', 'Riesling', 2021, 'Riesling', 'white'],
    ['cab', 'Toyon Cellars', 'Cabernet Sauvignon', 2019],
    ['gris', 'Ironbark Pass Vineyards', 'Napa Valley Pinot Gris', 2023, 'Pinot Gris', 'white'],
    ['chard', 'Ironbark Pass Vineyards', 'Chardonnay', 2023, 'Chardonnay', 'white'],
    ['hill', 'Rutherford Hill', 'Merlot', 2020, 'Merlot'],
    ['napa', 'Napa Cellars', 'Merlot', 2020, 'Merlot'],
    ['opus', 'Opus One', 'Overture', null, 'Red Blend'],
    ['clair', 'St. Clair & Sons', 'Brut', null, 'Pinot Noir', 'sparkling'],
  ].map(([id, producer, name, vintage, varietal = 'Cabernet Sauvignon', style = 'red']) => ({
    id,
    producer,
    name,
    vintage,
    varietal,
    style,
  })),
};
const scan = (lines) => searchLabel(catalog, lines.replaceAll(' / ', '\n'));

describe('a sure match', () => {
  for (const [lines, id] of [
    ['IRONBARK PASS VINEYARDS / Chardonnay / 2023 / Napa Valley', 'chard'],
    ['IRONBARK PAS5 / Chardonay / 2023 / Oakville', 'chard'],
    ['WEINGUT KELLER / Riesling / Spätlese / 2019', 'spatlese'],
    ['RUTHERFORD HILL / Merlot / Napa Valley', 'hill'],
    ['NAPA CELLARS / Merlot / Rutherford', 'napa'],
    ['OPUSONE / Overture', 'opus'],
    ['SAINT CLAIR AND SONS / Brut', 'clair'],
  ])
    test(lines, () => assert.deepEqual([scan(lines).wines[0].id, scan(lines).sure], [id, true]));
});

describe('neither a sure match nor another vintage', () => {
  for (const lines of [
    'WEINGUT KELLER / Riesling Auslese / 2019',
    'WEINGUT KELLER / Riesling / 2018',
    'TOYON CELLARS / Riesling / Auslese / 2020',
    'TOYON CELLARS / Reserve / Cabernet Sauvignon / 2018',
    'TOYON CELLARS / Cabernet Franc / 2019',
    'TOYON CELLARS / Oakville Cabernet Sauvignon / 2019',
    'MOONRAKER CELLARS / Merlot / 2022 / Napa Valley',
    'MOONRAKER HILL / Merlot / 2022 / Rutherford',
    'IRONBARK CREEK VINEYARDS / Chardonnay / 2022',
    'LITTLE TOYON / Riesling / 2022',
  ])
    test(lines, () => {
      const { wines, sure, missingYear } = scan(lines);
      assert.deepEqual([wines.length > 0, sure, missingYear], [true, false, null]);
    });

  test('places and small print alone match nothing', () => {
    assert.deepEqual(scan('MOONRAKER VINEYARDS / Napa Valley / Rutherford / Red Wine').wines, []);
  });

  test('a typed year that several producers lack, or a stranger’s', () => {
    for (const text of ['merlot 2022', 'moonraker chardonnay 2022']) {
      const { partial, missingYear } = searchTyped(catalog, text);
      assert.deepEqual([partial, missingYear], [true, null], text);
    }
  });
});

test('typed search takes the shared word rules', () => {
  for (const [text, id] of [
    ['opusone', 'opus'],
    ['pinotnoir', 'clair'],
    ['champagne', 'clair'],
    ['saint clair and sons', 'clair'],
    ['iron bark chard', 'chard'],
  ]) {
    const { wines, partial } = searchTyped(catalog, text);
    assert.deepEqual([wines.map((wine) => wine.id), partial], [[id], false], text);
  }
});

describe('the draft of an unlisted wine', () => {
  for (const [lines, expected] of [
    ['WEINGUT KELLER / Riesling Auslese / 2019', 'Weingut Keller|Riesling Auslese|2019|Riesling|white'],
    [
      'MOONRAKER / CELLARS / Est. 1978 / Hidden Bench / PINOT NOIR / Los Carneros / 2021 / Alc. 14.5% by vol. 750 mL',
      'Moonraker Cellars|Hidden Bench Pinot Noir|2021|Pinot Noir|red',
    ],
    [
      '2020 / Cabernet Sauvignon / Napa Valley / SMITH & HOOK',
      'Smith & Hook|Cabernet Sauvignon|2020|Cabernet Sauvignon|red',
    ],
    ['T O Y O N / Rosé of Grenache / Since 1999', 'Toyon Cellars|Rosé of Grenache||Grenache|rosé'],
    ['OPUSONE / Prelude / Red Wine', 'Opus One|Prelude|||red'],
    ['moonraker reserve shiraz 2018', 'Moonraker|Reserve Shiraz|2018|Syrah|red'],
    ['moonraker winery night sky', 'Moonraker Winery|Night Sky|||'],
    ['moonraker brut rose 2099', 'Moonraker|Brut Rose|||sparkling'],
    ['moonraker cab', 'Moonraker|Cab||Cabernet Sauvignon|red'],
    ['— x', '||||'],
  ])
    test(lines, () => {
      assert.equal(
        Object.values(guessWine(catalog, lines.replaceAll(' / ', '\n'), 2027)).join('|'),
        expected,
      );
    });

  test('any text gives a draft whose fields are filled or absent', () => {
    const scraps = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '&', 'Toyon', 'of', 'rosé', '2019'),
    );
    fc.assert(
      fc.property(fc.array(scraps), (parts) =>
        Object.values(guessWine(catalog, parts.join(' '), 2027)).every(
          (value) => value || value === undefined,
        ),
      ),
      { seed: 16, numRuns: 200 },
    );
  });
});
