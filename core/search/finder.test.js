import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createFinder } from './finder.js';

const PLACES = {
  smith: ['Smith & Hook', 'St. Helena', 'Pinot Noir', 'red'],
  plump: ['Plump Jack', 'Oakville', 'Cabernet Sauvignon', 'Chenin Blanc'],
  opus: ['Opus One', 'Oakville', null, 'Red Blend'],
  frogs: ['FrogsLeap', 'Saint Helena', 'Sauvignon Blanc', 'Syrah'],
  veeder: ['Lane and Sons', 'Mt. Veeder', 'sparkling'],
  ridge: ['Ridge', 'Mount Eden', 'K7QF2M'],
  bridge: ['Bridge', 'Anderson Valley', 'rosé'],
};
const find = createFinder(Object.keys(PLACES), (id) => PLACES[id]);

for (const [text, expected] of [
  ['saint helena', ['smith', 'frogs']],
  ['st helena', ['smith', 'frogs']],
  ['sthelena', ['smith', 'frogs']],
  ['mount veeder', ['veeder']],
  ['mt eden', ['ridge']],
  ['smith and hook', ['smith']],
  ['smithhook', ['smith']],
  ['lane & sons', ['veeder']],
  ['plump and jack', ['plump']],
  ['ande', ['bridge']],
  ['plumpjack', ['plump']],
  ['opusone', ['opus']],
  ['frog’s leap', ['frogs']],
  ['pinotnoir', ['smith']],
  ['sauvignon blanc', ['frogs']],
  ['champagne', ['veeder']],
  ['pink', ['bridge']],
  ['shiraz', ['frogs']],
  ['oakvile', ['plump', 'opus']],
  ['pinot nior', ['smith']],
  ['ridge', ['ridge']],
  ['k7qf', ['ridge']],
  ['k7qf3m', []],
  ['opus helena', []],
  [' ', Object.keys(PLACES)],
])
  test(`"${text}"`, () => assert.deepEqual(find(text), expected));

test('a record is found at every keystroke of its name, however that is spaced', () => {
  const anyId = fc.constantFrom(...Object.keys(PLACES));
  fc.assert(
    fc.property(anyId, fc.constantFrom('', ' '), fc.nat(20), (id, space, length) =>
      find(PLACES[id][0].replace('&', 'and').replaceAll(' ', space).slice(0, length)).includes(id),
    ),
    { seed: 17, numRuns: 300 },
  );
});
