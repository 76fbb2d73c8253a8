// Closed dates, contacts and check-out, from the console and from files, and the bookings that an edit leaves behind.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { aPayer, slotAt } from './support/bookings.js';
import { consoleFor } from './support/editor.js';
import { importerFor, lines } from './support/imports.js';

const CHRISTMAS = '2027-12-25';

for (const closing of ['providers/fogline', 'offerings/fogline-tasting']) {
  test(`a date closed on ${closing} is refused by every path, until it is reopened`, async (t) => {
    const { server, editor, edit } = await consoleFor(t);
    const [payer, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
    const slotId = slotAt('fogline-tasting', CHRISTMAS, '11:00');
    const { thread } = (await payer.post('/threads')).body;
    const propose = () =>
      concierge.post(`/threads/${thread.id}/messages`, {
        body: 'How about this?',
        proposalSlotId: slotId,
        proposalPartySize: 2,
      });
    const { message } = (await propose()).body;
    await payer.book(slotId);
    const isListed = (paths) =>
      Promise.all(
        paths.map(async (path) => JSON.stringify((await payer.get(path)).body).includes('fogline')),
      );
    const lists = ['/slots?offeringId=fogline-tasting&', '/availability?', '/wineries?'].map(
      (path) => `${path}date=${CHRISTMAS}`,
    );

    await edit(closing, { closedDates: [CHRISTMAS] });
    assert.deepEqual(await isListed(lists), [false, false, false]);
    const refusals = [
      await payer.book(slotId),
      await propose(),
      await payer.post(`/messages/${message.id}/accept`, { paymentMethodId: payer.paymentMethodId }),
    ];
    for (const { status, body } of refusals)
      assert.deepEqual([status, body.error.date, body.error.closed], [409, CHRISTMAS, true]);
    assert.equal((await editor.get(`/console/${closing}`)).body.bookingsOnClosedDates, 1);

    await edit(closing, { closedDates: [] });
    assert.deepEqual(await isListed(lists), [true, true, true]);
  });
}

test('a stay may end on a closed date, but not run over it', async (t) => {
  const { server, edit } = await consoleFor(t);
  await edit('providers/inn', { closedDates: [CHRISTMAS] });
  const { book } = await aPayer(server);
  const slotId = slotAt('inn-room', '2027-12-23', '15:00');
  assert.equal((await book(slotId, { nights: 4 })).body.error.date, CHRISTMAS);
  assert.equal((await book(slotId, { nights: 2 })).status, 201);
});

test('a provider’s email is shown to editors only', async (t) => {
  const { server, open, edit } = await consoleFor(t);
  const contacts = { email: 'visits@fogline.example', website: 'https://fogline.example.com' };
  await edit('providers/fogline', contacts);
  assert.equal((await open('providers/fogline')).email, contacts.email);
  const payer = await aPayer(server);
  await payer.book(slotAt('fogline-tasting', CHRISTMAS, '11:00'));

  const paths = ['/catalog', '/wineries', '/wineries/fogline', '/wines/fogline-pinot', '/offerings'];
  for (const path of [...paths, '/recommendations', '/bookings', '/itinerary']) {
    const { status, body } = await payer.get(path);
    assert.deepEqual([status, JSON.stringify(body).includes(contacts.email)], [200, false], path);
  }
  assert.equal((await payer.get('/wineries/fogline')).body.winery.website, contacts.website);
  for (const wrong of [{ email: 'visits' }, { website: 'javascript:void(0)' }])
    assert.equal((await edit('providers/fogline', wrong)).body.error.field, Object.keys(wrong)[0]);
});

test('a save that leaves out the fields added since version 1 keeps them', async (t) => {
  const { open, edit } = await consoleFor(t);
  await edit('offerings/inn-room', { private: true, checkOut: '10:00', closedDates: [CHRISTMAS] });
  await edit('offerings/inn-room', { private: undefined, checkOut: undefined, closedDates: undefined });
  const saved = await open('offerings/inn-room');
  assert.deepEqual([saved.private, saved.checkOut, saved.closedDates], [true, '10:00', [CHRISTMAS]]);
});

test('a hotel with its defaults charges by the night, and checks out the morning after the last', async (t) => {
  const { server, editor, edit } = await consoleFor(t);
  const slotTemplates = [{ days: EVERY_DAY, times: ['15:00'], capacity: 2 }];
  const fields = { providerId: 'inn', title: 'Attic', price: 10_000, slotTemplates };
  const { id } = (await editor.post('/console/offerings', fields)).body.record;
  const { book } = await aPayer(server);
  // The clocks go back on the second night.
  const stay = async () =>
    (await book(slotAt(id, '2027-11-05', '15:00'), { nights: 2, partySize: 1 })).body.booking;

  const { amount, end } = await stay();
  assert.deepEqual([amount, end], [20_000, '2027-11-07T19:00:00.000Z']);
  await edit(`offerings/${id}`, { checkOut: '12:30' });
  assert.equal((await stay()).end, '2027-11-07T20:30:00.000Z');
});

test('bookings keep their flight details until the editor updates them, which mails once', async (t) => {
  const { server, editor, open, edit } = await consoleFor(t);
  const payer = await aPayer(server);
  const { booking } = (await payer.book(slotAt('aloft-sunrise', CHRISTMAS, '06:30'))).body;
  await server.runJobs();
  server.announced.length = 0;
  const site = async () => (await payer.get(`/bookings/${booking.id}`)).body.booking.balloon.launchSite;
  const path = 'offerings/aloft-sunrise';
  const update = (revision) => editor.post(`/console/${path}/update-bookings`, { revision });

  const { balloon } = await open(path);
  await edit(path, { balloon: { ...balloon, launchSite: 'The orchard' } });
  assert.equal(await site(), balloon.launchSite);
  assert.equal((await editor.get('/console/providers/aloft')).body.outdatedBookings, 1);
  assert.equal((await update(1)).body.error.code, 'edited_elsewhere');

  const answers = await Promise.all([update(2), update(2)]);
  assert.deepEqual(answers.map(({ body }) => body.updatedBookings).sort(), [0, 1]);
  await server.runJobs();
  assert.equal(await site(), 'The orchard');
  assert.equal(server.announced.filter((line) => line.includes(payer.user.email)).length, 1);
});

test('files give contacts, closed dates, privacy and check-out', async (t) => {
  const { server, load } = await importerFor(t);
  const wineries = lines(
    'id,name,Email,Website,Closed dates',
    'quail,Quail Gate Winery,hello@quail.example,quail.example.com,2028-01-01;2027-12-25',
  );
  await load('wineries', wineries);
  const quail = server.context.catalog.records.providers.find(({ id }) => id === 'quail');
  assert.deepEqual([quail.email, quail.website], ['hello@quail.example', 'https://quail.example.com']);

  const header = 'id,provider,title,price,times,capacity,private,closedDates,checkOut';
  const offerings = lines(
    header,
    'nook,quail,Nook,40,10:00,4,yes,2027-07-04,',
    'attic,inn,Attic,90,3pm,1,,,10am',
  );
  const { offeringById } = (await load('offerings', offerings)).catalog;
  const [nook, attic] = ['nook', 'attic'].map((id) => offeringById.get(id));
  assert.deepEqual([nook.private, nook.closedDates], [true, ['2027-07-04', CHRISTMAS, '2028-01-01']]);
  assert.deepEqual([attic.priceUnit, attic.checkOut], ['night', '10:00']);
  assert.deepEqual(
    [(await load('wineries', wineries)).unchanged, (await load('offerings', offerings)).unchanged],
    [1, 2],
  );

  const { problems } = await load(
    'offerings',
    lines(header, 'late,quail,Late,40,2:30 pm;5:30,4,,Christmas,'),
  );
  assert.match(String(problems), /not a clear list of dates.*not a clear list of times/);
});
