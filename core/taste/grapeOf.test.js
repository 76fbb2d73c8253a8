import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold } from '../text.js';
import { grapeOf } from './grapeOf.js';
import { REGIONS } from './regions.js';
import { ALL_VARIETALS, findVarietal } from './varietals.js';
import { OTHER_GRAPES } from './worldVarietals.js';

// The grape, then the wine's name, style, country, region and regional style.
const CASES = [
  ['Pinot Noir', 'Les Pruliers', 'red', 'France', 'Nuits-St-Georges'],
  ['Chardonnay', 'Vieilles Vignes', 'white', 'France', '', 'Burgundy White'],
  ['Sauvignon Blanc', 'Sancerre', 'white'],
  ['Pinot Noir', 'Sancerre Rouge', 'red'],
  ['Nebbiolo', 'BAROLO Riserva', 'red', 'Italy'],
  ['Syrah', 'Old Block Shiraz', 'red', 'Australia'],
  ['Aligoté', 'Bourgogne Aligoté', 'white', 'France'],
  ['Grenache', 'Garnacha', 'red', 'Spain', 'Rioja', 'Spanish Rioja Red'],
  ['Sangiovese', 'Vino Nobile di Montepulciano', 'red', 'Italy'],
  ['Montepulciano', "Montepulciano d'Abruzzo", 'red', 'Italy'],
  ['Cabernet Franc', 'Cabernet Franc Rosé', 'rosé'],
  ['Red Blend', 'Cabernet-Merlot', 'red'],
  ['Red Blend', 'Merlot Ancellotta', 'red'],
  ['Red Blend', 'Cuvée', 'red', 'Chile', '', 'Chilean Cabernet Sauvignon Blend'],
  ['Ripasso Blend', 'Valpolicella Ripasso', 'red', 'Italy'],
  ['Chardonnay', 'Blanc de Blancs', 'sparkling', 'France', 'Champagne'],
  ['Charbono', 'Bonarda', 'red', 'Argentina'],
  [null, 'Bonarda', 'red', 'Italy'],
  [null, 'Blanc de Noirs', 'sparkling', 'France', 'Champagne'],
  [null, 'Mountain Chablis', 'white', 'United States'],
  [null, 'Mâcon Rouge', 'red', 'France', '', 'Burgundy Red'],
  [null, 'Crémant de Bourgogne', 'sparkling', 'France'],
  [null, 'Rioja Blanco', 'white', 'Spain'],
  [null, 'Riesling', 'red'],
  [null, 'Sancerre', null],
  [null, 'Yellow Cab', 'red'],
  [null, 'constructor', 'red'],
];

test('a grape comes from the name or the region, and is unknown where they do not settle it', () => {
  for (const [grape, name, style, country, region, regionalStyle] of CASES)
    assert.equal(grapeOf({ name, style, country, region, regionalStyle }), grape, name);
});

test('every region leads to a known grape, and no name means two grapes', () => {
  const grapes = Object.values(REGIONS).flatMap((regions) =>
    regions.flatMap(([byStyle]) => Object.values(byStyle)),
  );
  for (const grape of grapes.filter(Boolean))
    assert.ok(findVarietal(grape) || OTHER_GRAPES.includes(grape), grape);
  const names = [...ALL_VARIETALS.flatMap(({ name, aliases }) => [name, ...aliases]), ...OTHER_GRAPES].map(
    fold,
  );
  assert.equal(new Set(names).size, names.length);
});
