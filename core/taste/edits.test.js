import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NAME_LENGTH } from '../schemas/taste.js';
import { editedProfile, isSameProfile, nameAmong } from './edits.js';
import { BLANK_PROFILE } from './palate.js';

const BOLD = { ...BLANK_PROFILE, body: 5, styles: ['red', 'white'] };

test('an edit changes only the styles that it names, and an emptied one loses its sliders', () => {
  const profile = { ...BOLD, byStyle: { white: { oak: 1 }, red: { oak: 5 } } };
  const edited = editedProfile(profile, { tannin: 4, byStyle: { red: null } });
  assert.deepEqual(edited, { ...BOLD, tannin: 4, byStyle: { white: { oak: 1 } } });
});

test('profiles differ by any answer, and not by order or by how "not sure" is stored', () => {
  assert.ok(isSameProfile(BOLD, { body: 5, styles: ['white', 'red'], userId: 'someone' }));
  const changes = [
    { oak: 1 },
    { styles: ['red'] },
    { byStyle: { red: { oak: 2 } } },
    { avoidedVarietals: ['Merlot'] },
  ];
  for (const change of changes) assert.ok(!isSameProfile(BOLD, { ...BOLD, ...change }));
});

test('a companion joins once, and beside a different namesake is numbered', () => {
  const sam = { name: 'Sam', profile: BOLD };
  const otherSam = { name: 'sam', profile: { ...BOLD, body: 1 } };
  assert.equal(nameAmong([], sam), 'Sam');
  assert.equal(nameAmong([sam], sam), null);
  assert.equal(nameAmong([otherSam], sam), 'Sam 2');
  assert.equal(nameAmong([otherSam, { ...sam, name: 'Sam 2' }], sam), null);
  const name = 'x'.repeat(MAX_NAME_LENGTH);
  assert.equal(nameAmong([{ ...otherSam, name }], { ...sam, name }).length, MAX_NAME_LENGTH);
});
