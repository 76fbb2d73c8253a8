import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toIso } from '../valley/time.js';
import { editTime, isRefusedForGood, mergePerWine, currentRatings, withQueue } from './edits.js';
import { privateWine, privateWineId } from './privateWine.js';

const edit = (wineId, stars, at, fields) => ({ wineId, stars, note: '', editedAt: toIso(at), ...fields });
const starsOf = (ratings) => Object.fromEntries(ratings.map(({ wineId, stars }) => [wineId, stars]));

test('a queued edit shows at once, unless another phone edited later or the server refused it', () => {
  const saved = [
    edit('changed', 2, 10),
    edit('deleted', 3, 10),
    edit('later', 5, 30),
    edit('refused', 4, 10),
  ];
  const queued = [
    edit('changed', 4, 20),
    edit('deleted', null, 20),
    edit('later', 1, 20),
    edit('refused', 1, 20, { refusal: 'No.' }),
    edit('new', 3, 40),
  ];
  assert.deepEqual(
    currentRatings(saved, queued).map(({ wineId, stars, unsent }) => [wineId, stars, unsent]),
    [
      ['new', 3, true],
      ['later', 5, undefined],
      ['changed', 4, true],
      ['refused', 4, undefined],
    ],
  );
});

test('what I did last stands, however the clock jumps between edits', () => {
  const step = fc.record({
    wineId: fc.constantFrom('a', 'b', 'c'),
    stars: fc.option(fc.integer({ min: 1, max: 5 })),
    clock: fc.integer({ min: 0, max: 100 }),
  });
  const saved = [edit('a', 3, 50), edit('b', 3, 500)];
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const expected = starsOf(saved);
      let queue = [];
      for (const { wineId, stars, clock } of steps) {
        const replaced = [...saved, ...queue].findLast((rating) => rating.wineId === wineId);
        queue = mergePerWine([...queue, { wineId, stars, editedAt: editTime(clock, replaced) }]);
        if (stars) expected[wineId] = stars;
        else delete expected[wineId];
      }
      assert.deepEqual(starsOf(currentRatings(saved, queue)), expected);
    }),
    { seed: 4 },
  );
});

test('a queued star keeps the saved note, a queued note the saved stars, and two queued edits both count', () => {
  const saved = [edit('a', 2, 10, { note: 'Saved' })];
  const [star, note] = [{ stars: 5 }, { note: 'Queued' }].map((field, index) => ({
    wineId: 'a',
    editedAt: toIso(20 + index),
    ...field,
  }));
  const shown = (...queue) =>
    currentRatings(saved, mergePerWine(queue)).map((rating) => [rating.stars, rating.note]);
  assert.deepEqual(
    [shown(star), shown(note), shown(star, note)],
    [[[5, 'Saved']], [[2, 'Queued']], [[5, 'Queued']]],
  );
});

test('no signal, an ended session, a rate limit or a server fault is never a refusal', () => {
  assert.deepEqual(
    [undefined, 400, 401, 404, 408, 413, 429, 500, 503].filter(isRefusedForGood),
    [400, 404, 413],
  );
});

test('a private wine is made, corrected, rated and removed in the queue alone, and a rating keeps its first date', () => {
  const wineId = privateWineId('a'.repeat(24));
  const label = { producer: 'Perdu', name: 'Clos', varietal: 'Gamay' };
  const steps = [
    { label },
    { stars: 3, createdAt: toIso(1) },
    { label: { varietal: 'Syrah' } },
    { stars: 5 },
  ];
  const after = (count, ...more) => {
    const queue = [...steps.slice(0, count), ...more].map((step, at) => ({
      wineId,
      editedAt: toIso(at),
      ...step,
    }));
    return withQueue({ ratings: [], unrated: [] }, mergePerWine(queue));
  };
  assert.deepEqual(after(1).unrated, [privateWine(wineId, label)]);
  const { ratings, unrated } = after(4);
  assert.deepEqual(
    [unrated, ratings.map(({ wine, stars, createdAt }) => [wine.name, wine.body, stars, createdAt])],
    [[], [['Clos', 5, 5, toIso(1)]]],
  );
  assert.deepEqual(after(4, { label: null, stars: null }), { ratings: [], privateWines: [], unrated: [] });
});
