import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { currentVotes, isBatchDue, publicPart, tallyOf } from '#core/recommend/counting.js';
import { openCrowd } from '../lib/ratings/crowd.js';
import { saveImportedRatings } from '../lib/ratings/imported.js';
import { serverFor } from './support/server.js';

const WINES = ['quail-rose', 'fogline-pinot', 'ridge-cab'];

const rate = (person, stars) =>
  Promise.all(WINES.map((wineId) => person.post('/ratings', { wineId, stars })));

/** A server on which four people's ratings have been counted, and everything that an onlooker can read of them. */
async function watchedServer(t, firstStars = [5, 4, 4, 5]) {
  const server = await serverFor(t);
  const raters = await Promise.all(firstStars.map(() => server.signIn()));
  await Promise.all(raters.map((person, index) => rate(person, firstStars[index])));
  await server.runJobs();
  const onlooker = await server.signIn();
  await onlooker.post('/ratings', { wineId: WINES[0], stars: 5 });
  await onlooker.delete(`/ratings/${WINES[0]}`);
  const paths = ['/crowd', '/recommendations', ...WINES.map((id) => `/wines/${id}`)];

  async function look() {
    await server.runJobs();
    const seen = await Promise.all(paths.map(async (path) => (await server.guest.get(path)).body));
    // Rated and taken back between two runs of the jobs, so that the onlooker is no part of any batch.
    await onlooker.post('/ratings', { wineId: WINES[0], stars: 5 });
    seen.push((await onlooker.get('/crowd/mine')).body, (await onlooker.get('/recommendations')).body);
    await onlooker.delete(`/ratings/${WINES[0]}`);
    return seen;
  }
  return { server, raters, look };
}

const talliesOf = (crowd) => Object.fromEntries(crowd.current.tallies);

test('nothing moves when one or two people add or change a rating, here or after a restart', async (t) => {
  const { server, raters, look } = await watchedServer(t);
  const before = await look();
  assert.equal(before.at(-2).affinity.length, 2);

  await rate(await server.signIn(), 2);
  assert.deepEqual(await look(), before);
  for (const stars of [1, 3, 2]) {
    await rate(raters[0], stars);
    assert.deepEqual(await look(), before);
  }
  const restarted = await openCrowd(server.context);
  assert.deepEqual(talliesOf(restarted), talliesOf(server.context.crowd));
  assert.deepEqual(restarted.current.links.weights, server.context.crowd.current.links.weights);

  await rate(await server.signIn(), 3);
  await Promise.all([restarted.refresh(), server.runJobs()]);
  for (const crowd of [restarted, server.context.crowd])
    assert.deepEqual(talliesOf(crowd)[WINES[0]], [6, 20]);
});

test('edits that were undone do not fill a batch', async (t) => {
  const { server, raters, look } = await watchedServer(t);
  const before = await look();
  for (const stars of [1, 5]) await rate(raters[0], stars);
  await raters[1].delete(`/ratings/${WINES[1]}`);
  await server.runJobs();
  await rate(raters[1], 4);
  await rate(await server.signIn(), 2);
  assert.deepEqual(await look(), before);
});

for (const [name, withdraw] of Object.entries({
  rating: (person) => person.delete(`/ratings/${WINES[1]}`),
  account: (person) => person.delete('/me'),
})) {
  test(`a deleted ${name} looks the same whether it was a rave or a pan, and is unlearned`, async (t) => {
    const views = [];
    for (const leaver of [0, 1]) {
      const { server, raters, look } = await watchedServer(t, [5, 1, 4, 4, 5, 4]);
      await withdraw(raters[leaver]);
      views.push(await look());
      assert.deepEqual(talliesOf(await openCrowd(server.context))[WINES[1]], [6, 23]);
      assert.ok(
        !views
          .at(-1)
          .at(-2)
          .affinity.some(([id]) => id === WINES[1]),
      );

      for (const stars of [3, 4]) await rate(await server.signIn(), stars);
      await server.runJobs();
      assert.deepEqual(talliesOf(server.context.crowd)[WINES[1]], [7, leaver ? 29 : 25]);
    }
    assert.deepEqual(views[0], views[1]);
  });
}

test('an account cannot be told apart from imported ratings, which anyone may know', async (t) => {
  const server = await serverFor(t);
  const known = ['a', 'b', 'c'].map((rater) => ({ rater, wineId: WINES[0], stars: 4 }));
  await server.db.transaction().execute((tx) => saveImportedRatings(tx, known));
  await rate(await server.signIn(), 1);
  await server.runJobs();
  assert.deepEqual(talliesOf(server.context.crowd), { [WINES[0]]: [3, 12] });
});

test('over any run of edits, a shown tally changes only when three people’s stars have', () => {
  const edit = fc.tuple(fc.nat(6), fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 }));
  const property = fc.property(fc.array(edit, { maxLength: 60, size: 'max' }), (edits) => {
    const accounts = Array.from({ length: 7 }, (_, rater) => ({ rater, stars: null, counted: null }));
    const wine = { accounts, imported: [], tally: [0, 0] };
    let last = { tally: null, stars: accounts.map(() => null) };
    for (const [rater, stars] of edits) {
      accounts[rater].stars = stars;
      const isCounted = isBatchDue(wine);
      if (isCounted) {
        wine.tally = tallyOf(currentVotes(accounts));
        for (const account of accounts) account.counted = account.stars;
        assert.ok(accounts.filter((account) => account.stars !== last.stars[account.rater]).length >= 3);
        last = { tally: wine.tally, stars: accounts.map((account) => account.stars) };
      }
      const { tally } = publicPart(wine);
      if (tally) assert.deepEqual([tally, tally[0] >= 3], [last.tally, true]);
    }
  });
  fc.assert(property, { seed: 6 });
});
