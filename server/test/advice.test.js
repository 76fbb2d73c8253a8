// Bands, dislikes and tastings as the API gives them, on the demo's catalog.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCatalog } from '#core/catalog/catalog.js';
import { wineRowMatches, wineryRowMatches } from '#core/recommend/cards.js';
import { forUs, forYou } from '#core/recommend/forYou.js';
import { suits } from '#core/taste/bands.js';
import { createMatcher } from '#core/taste/matcher.js';
import { createMatches } from '#core/taste/matches.js';
import { byAttribute } from '#core/taste/palate.js';
import { privateWineId } from '#core/wine/privateWine.js';
import { generateValley } from '../demo/generate.js';
import { anOffering, aWine, aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

const palate = (levels, ...styles) => ({ ...byAttribute((_, index) => levels[index]), styles });
const BOLD = palate([1, 5, 3, 5, 4], 'red');
const BUTTERY = palate([2, 4, 2, 1, 5], 'white');

const demo = buildCatalog(generateValley());
const several = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('on the demo, very different palates each get about twenty Top wineries, and varied reasons', () => {
  const cabernets = demo.wines.filter(({ varietal }) => varietal === 'Cabernet Sauvignon').slice(0, 4);
  const people = [
    { profile: BOLD },
    { profile: BOLD, ratings: cabernets.map(({ id }) => ({ wineId: id, stars: 5 })) },
    { profile: BUTTERY },
    { profile: palate([3, 3, 3, 3, 3]) },
  ];
  for (const person of people) {
    const matcher = createMatcher(demo, person);
    const { length: top } = demo.wineries.filter((winery) => matcher.wineryMatch(winery)?.band === 'top');
    assert.ok(top >= 15 && top <= 25, `${top} Top wineries`);
    const { wines, wineries } = forYou(demo, { matcher });
    for (const row of [
      wineRowMatches(wines, matcher),
      wineryRowMatches(demo, wineries, createMatches(demo, [person])),
    ])
      assert.ok(new Set(row.map(({ reason }) => JSON.stringify(reason))).size >= 9);
  }
});

test('on the demo, a companion who chose only white is poured white at each of the top ten', () => {
  const matches = createMatches(demo, [{ profile: BOLD }, { profile: palate([1, 4, 3, 3, 3], 'white') }]);
  const { wineries } = forUs(demo, { matches, matcher: createMatcher(demo, { profile: BOLD }) });
  assert.equal(wineries.length, 10);
  for (const { offering, tasters } of wineries.map(matches.forWinery)) {
    assert.deepEqual(
      tasters.map(({ pours }) => pours[0].wine.style),
      ['red', 'white'],
    );
    assert.ok(tasters.every(({ pours }) => offering.wineIds.includes(pours[0].wine.id)));
  }
});

const chardonnay = (id, fields) =>
  aWine({ id, wineryId: 'estate', varietal: 'Chardonnay', style: 'white', ...fields });
const CATALOG = {
  providers: [aWinery({ id: 'estate' })],
  wines: [
    ...several(4, (index) => chardonnay(`fizz-${index}`, { style: 'sparkling' })),
    ...several(11, (index) => chardonnay(`oaky-${index}`, { oak: 5 })),
    chardonnay('steel', { oak: 1 }),
    aWine({ id: 'cab', wineryId: 'estate' }),
  ],
  offerings: [
    anOffering({ id: 'whites', providerId: 'estate', wineIds: ['oaky-0', 'steel'] }),
    anOffering({ id: 'reds', providerId: 'estate', wineIds: ['cab'] }),
  ],
};

async function tasterWith(t, profile) {
  const server = await serverFor(t, { catalog: CATALOG });
  const person = await server.signIn();
  await person.put('/taste-profile', profile);
  return {
    server,
    person,
    wine: async (id) => (await person.get(`/wines/${id}`)).body.wine,
    recommended: async () => (await person.get('/recommendations')).body.wines.map(({ id }) => id),
  };
}

test('ten disliked oaky Chardonnays outweigh four loved Blanc de Blancs, and the score stays the formula’s', async (t) => {
  const { person, wine, recommended } = await tasterWith(t, BUTTERY);
  const { score } = await wine('oaky-10');
  for (const { id } of CATALOG.wines.slice(0, 14))
    await person.post('/ratings', { wineId: id, stars: id.startsWith('fizz') ? 5 : 1 });

  const next = await wine('oaky-10');
  assert.deepEqual(
    [next.score, next.band, next.warning, next.reason.values],
    [score + 1, 'stretch', 'caution', { count: 10 }],
  );
  assert.equal((await wine('oaky-0')).warning, 'disliked');
  const steel = await wine('steel');
  assert.ok(suits(steel) && steel.reason.key !== 'match:reason.varietal');
  assert.deepEqual(await recommended(), ['steel', 'cab']);
});

test('private wines count for the varietal bonus and for cautions, even with nothing known of them', async (t) => {
  const { person, wine } = await tasterWith(t, BUTTERY);
  const { score } = await wine('steel');
  const rate = async (digit, stars, label) => {
    const wineId = privateWineId(String(digit).repeat(24));
    const unknown = { vintage: null, varietal: null, style: null };
    await person.put(`/private-wines/${wineId}`, {
      producer: 'Home',
      name: `Lot ${digit}`,
      ...unknown,
      ...label,
    });
    assert.ok((await person.post('/ratings', { wineId, stars })).status < 300);
  };
  await rate(0, 5, {});
  await rate(1, 5, { varietal: 'chard', style: 'sparkling' });
  for (const digit of [2, 3, 4]) await rate(digit, 2, { varietal: 'Chardonnay', style: 'white' });
  assert.ok(Math.abs((await wine('steel')).score - score - 0.3) < 1e-9);
  assert.equal((await wine('oaky-0')).warning, 'caution');
});

test('grapes to avoid go by their listed names, outlast a new quiz, and rule their wines out', async (t) => {
  const { person, wine, recommended } = await tasterWith(t, BUTTERY);
  const avoid = (avoidedVarietals) => person.patch('/taste-profile', { avoidedVarietals });
  const { profile } = (await avoid(['chard', 'CHARDONNAY', 'Zzz'])).body;
  assert.deepEqual(profile.avoidedVarietals, ['Chardonnay', 'Zzz']);
  await person.put('/taste-profile', BUTTERY);
  assert.equal((await wine('steel')).warning, 'avoided');
  assert.deepEqual(await recommended(), ['cab']);

  for (const bad of ['Merlot', [''], [7], null, several(101, String)]) {
    const { status, body } = await avoid(bad);
    assert.deepEqual([status, body.error.field.split('.')[0]], [400, 'avoidedVarietals']);
  }
  await avoid([]);
  assert.equal((await wine('steel')).warning, null);
});

test('a winery and each tasting have a score and a band, for a caller with a profile alone', async (t) => {
  const { server, person } = await tasterWith(t, BOLD);
  const { winery, offerings } = (await person.get('/wineries/estate')).body;
  const byId = Object.fromEntries(offerings.map(({ id, score, band, pours }) => [id, [score, band, pours]]));
  assert.deepEqual(byId.reds, [5.25, 'top', ['cab']]);
  assert.ok(byId.whites[0] < 4 && !suits({ band: byId.whites[1] }));
  assert.ok(winery.score > 3 && winery.band);

  const plain = (await (await server.signIn()).get('/wineries/estate')).body;
  assert.ok([plain.winery, ...plain.offerings].every((each) => !('score' in each || 'band' in each)));
});
