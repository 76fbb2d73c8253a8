import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { unpackCatalog } from '#core/catalog/pack.js';
import { seededRandom } from '#core/random.js';
import { forYou } from '#core/recommend/forYou.js';
import { createMatcher } from '#core/taste/matcher.js';
import { VARIETALS } from '#core/taste/varietals.js';
import { saveImportedRatings } from '../lib/ratings/imported.js';
import { aWine, aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };

const idsOf = (records) => records.map(({ id }) => id);

function catalogOf(wineCount) {
  const providers = Array.from({ length: Math.ceil(wineCount / 12) }, () => aWinery());
  const wines = Array.from({ length: wineCount }, (_, index) => {
    const { id: wineryId, name: producer } = providers[index % providers.length];
    const { name: varietal, style } = VARIETALS[index % VARIETALS.length];
    return aWine({ wineryId, producer, name: `Lot ${index}`, varietal, style });
  });
  return { providers, wines };
}

for (const wineCount of [3, 5000]) {
  test(`acceptance check 8: one star drops a wine from "For you" among ${wineCount}`, async (t) => {
    const server = await serverFor(t, { catalog: catalogOf(wineCount) });
    for (const profile of [BOLD, null]) {
      const person = await server.signIn();
      if (profile) await person.put('/taste-profile', profile);
      const before = (await person.get('/recommendations')).body;
      assert.equal(before.personalized, Boolean(profile));
      assert.equal(before.wines.length, Math.min(wineCount, 10));

      const [first, second] = idsOf(before.wines);
      await person.post('/ratings', { wineId: first, stars: 1 });
      const after = idsOf((await person.get('/recommendations')).body.wines);
      assert.equal(after.includes(first), false);
      assert.equal(after[0], second);
    }
  });
}

describe('GET /recommendations', () => {
  test('gives each wine and winery its score, band and reason, and a winery with no wines last', async (t) => {
    const person = await (await serverFor(t)).signIn();
    await person.put('/taste-profile', BOLD);
    const { wines, wineries, alsoLoved } = (await person.get('/recommendations')).body;

    assert.deepEqual(
      wines.slice(0, 3).map(({ id, score, band }) => [id, score, band]),
      [
        ['larkspur-cab', 5.5, 'top'],
        ['ridge-cab', 5.5, 'top'],
        ['larkspur-merlot', 4.7, 'good'],
      ],
    );
    assert.equal(wines[0].reason.key, 'match:reason.style');
    assert.deepEqual(idsOf(wineries), ['larkspur', 'quail', 'fogline', 'bare']);
    assert.deepEqual([wineries[0].score, wineries.at(-1).score, alsoLoved], [5.1, null, []]);
  });

  test('answers a guest, and an empty catalog', async (t) => {
    const server = await serverFor(t, { catalog: {} });
    assert.deepEqual((await server.guest.get('/recommendations')).body, {
      personalized: false,
      wines: [],
      wineries: [],
      alsoLoved: [],
    });
  });

  test('agrees with what the app ranks from the catalog and the crowd’s figures', async (t) => {
    const listed = catalogOf(200);
    const server = await serverFor(t, { catalog: listed });
    const random = seededRandom('crowd');
    const someRatings = (count) =>
      random
        .shuffled(listed.wines)
        .slice(0, count)
        .map(({ id }) => ({ wineId: id, stars: random.integer(1, 5) }));
    const crowd = Array.from({ length: 150 }, (_, index) =>
      someRatings(40).map((rating) => ({ ...rating, rater: `r${index}` })),
    );
    await server.db.transaction().execute((tx) => saveImportedRatings(tx, crowd.flat()));
    const person = await server.signIn();
    const ratings = someRatings(12);
    await person.put('/taste-profile', BOLD);
    for (const rating of ratings) await person.post('/ratings', rating);
    await server.runJobs();

    const [served, packed, { tallies }, mine] = await Promise.all(
      ['/recommendations', '/catalog', '/crowd', '/crowd/mine'].map(
        async (path) => (await person.get(path)).body,
      ),
    );
    const catalog = unpackCatalog(packed);
    const onDevice = forYou(catalog, {
      matcher: createMatcher(catalog, { profile: BOLD, ratings }),
      tallies: new Map(tallies),
      affinity: new Map(mine.affinity),
    });
    assert.deepEqual(idsOf(onDevice.wines), idsOf(served.wines));
    assert.deepEqual(idsOf(onDevice.wineries), idsOf(served.wineries));
    assert.equal(served.alsoLoved.length, 10);
    assert.deepEqual(idsOf(mine.alsoLoved.slice(0, 10)), idsOf(served.alsoLoved));
  });
});

describe('GET /wines/:id', () => {
  test('has a score only for a caller with a profile, which a dislike lowers with its winery’s', async (t) => {
    const server = await serverFor(t);
    const person = await server.signIn();
    const scoreFor = async (caller) => (await caller.get('/wines/larkspur-cab')).body.wine.score;
    assert.deepEqual([await scoreFor(server.guest), await scoreFor(person)], [undefined, undefined]);

    await person.put('/taste-profile', BOLD);
    assert.equal(await scoreFor(person), 5.5);
    await person.post('/ratings', { wineId: 'larkspur-cab', stars: 2 });
    assert.equal(await scoreFor(person), 4.5);
    assert.equal((await person.get('/recommendations')).body.wineries[0].score, 4.6);
    assert.equal((await person.get('/wines/no-such-wine')).status, 404);
  });

  test('shows an average from three raters up, and never a note', async (t) => {
    const server = await serverFor(t);
    const figures = [];
    for (const stars of [5, 4, 3]) {
      await (await server.signIn()).post('/ratings', { wineId: 'quail-zin', stars, note: 'For my eyes' });
      await server.runJobs();
      const { wine } = (await server.guest.get('/wines/quail-zin')).body;
      assert.doesNotMatch(JSON.stringify(wine), /For my eyes/);
      figures.push([wine.ratingCount, wine.averageStars]);
    }
    assert.deepEqual(figures, [
      [0, null],
      [0, null],
      [3, 4],
    ]);
  });
});
