import assert from 'node:assert/strict';
import { test } from 'node:test';
import { privateWine } from '../wine/privateWine.js';
import { shownPalate } from './shownPalate.js';
import { findVarietal } from './varietals.js';

const rated = (count, varietal, stars, style = findVarietal(varietal ?? '')?.style) =>
  Array.from({ length: count }, () => ({ wine: privateWine('id', { varietal, style }), stars }));

test('a style gets its own sliders only where enough loved wines differ', () => {
  const { profile, evidence } = shownPalate([
    ...rated(6, 'Nebbiolo', 5),
    ...rated(3, 'Sauvignon Blanc', 4),
    ...rated(2, 'Port Blend', 5),
    ...rated(9, 'Gamay', 2),
  ]);
  assert.deepEqual(profile, {
    ...findVarietal('Nebbiolo').typical,
    styles: ['red', 'white'],
    byStyle: { white: findVarietal('Sauvignon Blanc').typical },
  });
  assert.deepEqual(
    evidence.map(({ style, wines }) => [style, wines.length]),
    [
      [null, 8],
      ['white', 3],
    ],
  );
});

test('a style that is mostly disliked is not preferred', () => {
  const ratings = [...rated(4, 'Merlot', 4), ...rated(3, 'Rosé Blend', 4), ...rated(4, 'Rosé Blend', 2)];
  assert.deepEqual(shownPalate(ratings).profile.styles, ['red']);
});

test('lukewarm ratings and wines of no known grape show nothing', () => {
  assert.equal(
    shownPalate([...rated(2, 'Merlot', 5), ...rated(9, 'Syrah', 3), ...rated(9, null, 5, 'red')]),
    null,
  );
});
