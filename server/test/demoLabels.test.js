import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCatalog } from '#core/catalog/catalog.js';
import { searchLabel } from '#core/search/label.js';
import { generateValley } from '../demo/generate.js';

const catalog = buildCatalog(generateValley());

const LAYOUTS = {
  plain: ({ producer, name, vintage }) => [producer.toUpperCase(), name, vintage, 'Napa Valley'],
  full: ({ producer, name, vintage, style }, { appellation, town }) => [
    producer.toUpperCase(),
    'Established 1978',
    `${vintage} ${name}`,
    `${appellation ?? ''} · Napa Valley`,
    ['red', 'white'].includes(style) ? `Estate bottled ${style} wine` : 'Estate grown',
    `Produced and bottled by ${producer}, ${town}, California`,
    'ALC. 14.5% BY VOL. 750 mL Contains sulfites',
  ],
};

const labelOf = (wine, layout) => LAYOUTS[layout](wine, catalog.providerById.get(wine.wineryId)).join('\n');

// No label can tell a "Cabernet" from Rutherford from the same producer's "Rutherford Cabernet".
function couldBe(wine, listed, label) {
  const [before, after] = listed.name.split(wine.name.replace('Napa Valley ', ''));
  return listed.producer === wine.producer && after === '' && label.includes(before.trim());
}

for (const layout of Object.keys(LAYOUTS)) {
  test(`every demo wine's ${layout} label finds it first, and nearly always surely`, () => {
    const results = catalog.wines.map((wine) => ({ wine, ...searchLabel(catalog, labelOf(wine, layout)) }));
    const missed = results.filter(({ wine, wines, missingYear }) => wines[0] !== wine || missingYear);
    assert.deepEqual(
      missed.map(({ wine, wines }) => [labelOf(wine, layout), wines[0]?.producer, wines[0]?.name]),
      [],
    );
    assert.ok(results.filter(({ sure }) => sure).length >= 0.98 * results.length);
  });

  test(`the ${layout} label of a wine that is not listed is never a sure match`, () => {
    // One in ten producers goes altogether, and of the rest, one in ten wines.
    const gone = new Set(catalog.wineries.filter((_, index) => index % 10 === 0).map(({ id }) => id));
    const isGone = (wine, index) => gone.has(wine.wineryId) || index % 10 === 0;
    const rest = { wines: catalog.wines.filter((wine, index) => !isGone(wine, index)) };
    const wrong = catalog.wines.filter(isGone).filter((wine) => {
      const { wines, sure, missingYear } = searchLabel(rest, labelOf(wine, layout));
      return (sure || missingYear) && !couldBe(wine, wines[0], labelOf(wine, layout));
    });
    assert.deepEqual(
      wrong.map((wine) => labelOf(wine, layout)),
      [],
    );
  });
}
