import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { aWine } from './support/factories.js';
import { startTestServer } from './support/server.js';

const OAKY = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 5, styles: ['white'] };
const WINES = [1, 2, 3, 4, 5, 6].map((at) =>
  aWine({ id: `crisp-${at}`, varietal: 'Sauvignon Blanc', style: 'white' }),
);

let server;
before(async () => (server = await startTestServer({ catalog: { wines: WINES } })));
after(() => server.stop());

const profileOf = async (person) => (await person.get('/taste-profile')).body.profile;
const suggestionsOf = async (person) => (await person.get('/taste-profile/suggestions')).body.suggestions;

async function love(person, ...numbers) {
  for (const at of numbers) await person.post('/ratings', { wineId: `crisp-${at}`, stars: 5 });
}

async function personWith(profile) {
  const person = await server.signIn();
  assert.equal((await person.put('/taste-profile', profile)).status, 200);
  return person;
}

test('a bad answer gets a 400 that names the field, and the stored profile stays', async () => {
  const person = await personWith(OAKY);
  const stored = await profileOf(person);
  const faults = [
    ...[0, 6, -1, 2.5, '3', true, [3], {}].map((oak) => ['oak', { oak }]),
    ['styles', { styles: 'red' }],
    ['styles', { styles: null }],
    ['styles.0', { styles: ['orange'] }],
    ['byStyle', { byStyle: [] }],
    ['byStyle.orange', { byStyle: { orange: {} } }],
    ['byStyle.red.tannin', { byStyle: { red: { tannin: 9 } } }],
    ['byStyle.red.fizz', { byStyle: { red: { fizz: 1 } } }],
  ];
  const refusals = [
    ['body', () => person.put('/taste-profile', { ...OAKY, body: undefined })],
    ['tanin', () => person.patch('/taste-profile', { tanin: 3 })],
    ['attributes.0', () => person.post('/taste-profile/dismissals', { attributes: ['fizz'] })],
    ...faults.flatMap(([field, fault]) => [
      [field, () => person.put('/taste-profile', { ...OAKY, sweetness: 4, ...fault })],
      [field, () => person.patch('/taste-profile', { sweetness: 4, ...fault })],
    ]),
  ];
  for (const [field, send] of refusals) {
    const { status, body } = await send();
    assert.deepEqual([status, body.error?.code, body.error?.field], [400, 'invalid_input', field]);
    assert.ok(body.error.message.startsWith(`${field}: `));
  }
  assert.deepEqual(await profileOf(person), stored);
});

test('an edit changes only its own fields, also when two arrive at once', async () => {
  const person = await personWith({ ...OAKY, byStyle: { red: { tannin: 5 } } });
  await Promise.all([
    person.patch('/taste-profile', { oak: 2 }),
    person.patch('/taste-profile', { body: null }),
  ]);
  const { userId, updatedAt, ...profile } = await profileOf(person);
  assert.deepEqual(profile, {
    ...OAKY,
    oak: 2,
    body: null,
    byStyle: { red: { tannin: 5 } },
    avoidedVarietals: [],
  });
});

test('a style’s own sliders change its scores until a profile without them is put', async () => {
  const person = await personWith({ ...OAKY, byStyle: { white: { oak: 1 } } });
  const score = async () => (await person.get('/wines/crisp-1')).body.wine.score;
  assert.equal(await score(), 5.5);
  await person.put('/taste-profile', OAKY);
  assert.equal(await score(), 4.7);
});

test('a suggestion names its evidence, and changes nothing by itself', async () => {
  const person = await personWith(OAKY);
  assert.deepEqual(await suggestionsOf(person), []);
  await love(person, 1, 2, 3, 4);
  const [{ wineIds, ...change }, ...others] = await suggestionsOf(person);
  assert.deepEqual(change, { attribute: 'oak', from: 5, to: 1 });
  assert.deepEqual(wineIds.sort(), ['crisp-1', 'crisp-2', 'crisp-3', 'crisp-4']);
  assert.deepEqual(others, []);
  assert.equal((await profileOf(person)).oak, 5);

  await person.patch('/taste-profile', { oak: 1 });
  assert.deepEqual(await suggestionsOf(person), []);
});

test('a dismissal holds, for that person only, until two more wines agree', async () => {
  const [person, other] = [await personWith(OAKY), await personWith(OAKY)];
  await Promise.all([love(person, 1, 2, 3), love(other, 1, 2, 3)]);
  const dismiss = () => person.post('/taste-profile/dismissals', { attributes: ['oak', 'oak'] });
  assert.equal((await dismiss()).status, 204);
  assert.equal((await suggestionsOf(other)).length, 1);

  await love(person, 1, 2, 4);
  assert.deepEqual(await suggestionsOf(person), []);
  await love(person, 5);
  assert.equal((await suggestionsOf(person)).length, 1);
  await dismiss();
  assert.deepEqual(await suggestionsOf(person), []);
});

test('someone who skipped the quiz is offered a whole profile after three ratings', async () => {
  const person = await server.signIn();
  await love(person, 1, 2);
  assert.deepEqual(await suggestionsOf(person), []);
  await love(person, 3);
  const { suggestions, styles } = (await person.get('/taste-profile/suggestions')).body;
  const levels = Object.fromEntries(suggestions.map(({ attribute, to }) => [attribute, to]));
  assert.deepEqual({ ...levels, styles }, { ...OAKY, oak: 1 });
  assert.equal(await profileOf(person), null);
});
