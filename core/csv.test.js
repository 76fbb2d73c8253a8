import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { toCsv } from './csv.js';

test('any text comes back whole, and never as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n \'",;a1é') });
  const comesBack = (note) => {
    const [header, [count, cell]] = parse(toCsv(['count', 'note'], [{ note, count: 2, unused: 'x' }]));
    assert.deepEqual([header, count], [['count', 'note'], '2']);
    assert.doesNotMatch(cell, /^\s*[=+\-@]/);
    assert.equal(cell.replace(/^'(?='*\s*[=+\-@])/, ''), note);
  };
  fc.assert(fc.property(text, comesBack), { seed: 1, numRuns: 1000 });
});
