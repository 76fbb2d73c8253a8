import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutEstimates } from '#core/catalog/catalog.js';
import { slotIdOf } from '#core/booking/schedule.js';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { consoleFor } from './support/editor.js';

const refusal = ({ status, body }) => [status, body.error.field];

test('a winery is hidden until it has a pin, and live at once with one', async (t) => {
  const { editor, edit, live } = await consoleFor(t);
  const { status, body } = await editor.post('/console/providers', {
    name: 'Heron Gate',
    addressLine: '9 Oak Ln',
  });
  const { id } = body.record;
  assert.equal(status, 201);
  assert.equal(live().providerById.has(id), false);
  const awaiting = await editor.get('/console/providers?state=awaitingPin');
  assert.deepEqual(
    awaiting.body.rows.map((row) => row.id),
    [id],
  );

  assert.deepEqual(refusal(await edit(`providers/${id}`, { lat: 38.5 })), [400, 'lat']);
  assert.deepEqual(refusal(await edit(`providers/${id}`, { lat: 38.5, lng: 122.47 })), [400, 'lng']);
  await edit(`providers/${id}`, { lat: 38.5, lng: -122.47 });
  assert.equal(live().providerById.get(id).town, 'St. Helena');
});

test('of two editors saving one revision at once, one is told and shown the other’s work', async (t) => {
  const { editor, open } = await consoleFor(t);
  const opened = await open('providers/quail');
  const answers = await Promise.all(
    ['First', 'Second'].map((name) => editor.put('/console/providers/quail', { ...opened, name })),
  );
  const [saved, told] = answers.sort((a, b) => a.status - b.status);
  assert.deepEqual([saved.status, told.status, told.body.error.code], [200, 409, 'edited_elsewhere']);
  assert.deepEqual(told.body.error.current, saved.body.record);
  assert.deepEqual(await open('providers/quail'), saved.body.record);
  assert.equal(
    (await editor.post('/console/providers/quail/archive', { revision: opened.revision })).status,
    409,
  );
});

test('archiving hides a winery and its offerings, and restoring brings them back', async (t) => {
  const { editor, edit, live } = await consoleFor(t);
  await editor.post('/console/providers/quail/archive', { revision: 1 });
  await edit('providers/quail', { description: 'Closed for the winter.' });
  assert.deepEqual([live().providerById.has('quail'), live().offeringById.has('quail-bar')], [false, false]);
  assert.equal((await editor.get('/console/providers?q=quail')).body.total, 0);
  assert.equal((await editor.get('/console/providers?q=quail&state=archived')).body.total, 1);
  assert.equal((await editor.get('/console/offerings?q=quail')).body.rows[0].state, 'hidden');

  await editor.post('/console/providers/quail/restore', { revision: 3 });
  assert.equal(live().offeringById.has('quail-bar'), true);
});

test('capacity does not drop below what is booked, and the editor is told', async (t) => {
  const { server, edit } = await consoleFor(t);
  const stored = (start, booked) => ({
    id: slotIdOf('fogline-tasting', start),
    offeringId: 'fogline-tasting',
    start,
    capacity: 8,
    booked,
    dayStarts: JSON.stringify(['18', '23'].map((hour) => `${start.slice(0, 11)}${hour}:00:00.000Z`)),
  });
  const slots = [
    stored('2027-06-10T18:00:00.000Z', 8),
    stored('2027-06-12T18:00:00.000Z', 5),
    stored('2027-06-12T23:00:00.000Z', 2),
    stored('2027-06-13T18:00:00.000Z', 1),
  ];
  await server.db.insertInto('slots').values(slots).execute();

  const { body } = await edit('offerings/fogline-tasting', {
    slotTemplates: [{ days: EVERY_DAY, times: ['11:00'], capacity: 3 }],
  });
  assert.deepEqual(
    body.overbookedSlots.map(({ booked, capacity }) => [booked, capacity]),
    [
      [5, 3],
      [2, 0],
    ],
  );
  const { slots: after } = (
    await server.guest.get('/slots?offeringId=fogline-tasting&date=2027-06-12&days=2')
  ).body;
  assert.deepEqual(
    after.map(({ capacity }) => capacity),
    [5, 2, 3],
  );
});

test('an offering must suit its provider', async (t) => {
  const { edit, live } = await consoleFor(t);
  const twice = [1, 2].map((capacity) => ({ days: [1], times: ['10:00'], capacity }));
  for (const [id, field, value] of [
    ['quail-bar', 'exclusive', true],
    ['quail-bar', 'priceUnit', 'night'],
    ['quail-bar', 'price', 49],
    ['quail-bar', 'providerId', 'fogline'],
    ['quail-bar', 'wineIds', ['no-such-wine']],
    ['quail-bar', 'slotTemplates', twice],
    ['aloft-sunrise', 'balloon', null],
  ])
    assert.deepEqual(refusal(await edit(`offerings/${id}`, { [field]: value })), [400, field]);

  await edit('providers/larkspur', { isPartner: false });
  assert.equal(live().offeringById.get('larkspur-cave').exclusive, false);
});

test('a wine’s missing attributes follow its varietal, marked as estimates', async (t) => {
  const { editor, edit } = await consoleFor(t);
  const wine = {
    producer: 'Quail Gate',
    name: 'Hillside',
    varietal: 'shiraz',
    style: 'red',
    oak: 1,
    wineryId: 'quail',
  };
  const { record } = (await editor.post('/console/wines', wine)).body;
  assert.deepEqual(
    [record.varietal, record.body, record.oak, record.estimated.includes('oak')],
    ['Syrah', 5, 1, false],
  );

  const { body } = await edit(`wines/${record.id}`, { ...withoutEstimates(record), varietal: 'Gamay' });
  assert.deepEqual([body.record.body, body.record.oak], [2, 1]);
  assert.deepEqual(refusal(await edit(`wines/${record.id}`, { wineryId: 'inn' })), [400, 'wineryId']);
});

test('search takes words in any order, case or accent', async (t) => {
  const { editor } = await consoleFor(t);
  const ids = async (path) => (await editor.get(`/console/${path}`)).body.rows.map(({ id }) => id);
  assert.deepEqual(await ids('wines?q=rose%20QUAIL'), ['quail-rose']);
  assert.deepEqual(await ids('providers?type=lodging'), ['inn']);
  assert.deepEqual(await ids('offerings?q=larkspur'), ['larkspur-tasting', 'larkspur-cave']);
  assert.deepEqual(await ids('offerings?page=2'), []);
});

test('each successful staff write is logged with who and when, and outlives the account', async (t) => {
  const { server, editor, edit } = await consoleFor(t);
  const { record } = (await editor.post('/console/providers', { name: 'Heron Gate' })).body;
  server.clock.advance(1000);
  await edit('providers/quail', { phone: '707 555 0100' });
  await edit('providers/quail', { name: '' });

  const { entries } = (await editor.get('/console/log')).body;
  assert.deepEqual(
    entries.map(({ at, displayName, method, path }) => [at, displayName, method, path]),
    [
      ['2027-06-11T15:00:01.000Z', 'Edith', 'PUT', '/console/providers/quail'],
      ['2027-06-11T15:00:00.000Z', 'Edith', 'POST', `/console/providers/${record.id}`],
    ],
  );

  await server.db.deleteFrom('users').where('id', '=', editor.user.id).execute();
  const successor = await server.signIn({ role: 'editor' });
  assert.deepEqual(
    (await successor.get('/console/log')).body.entries.map(({ email }) => email),
    [null, null],
  );
});
