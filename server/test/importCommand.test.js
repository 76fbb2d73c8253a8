// A real catalog from files alone, through the command and a running server.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DateTime } from 'luxon';
import { installationFor, signInThrough } from './support/cli.js';
import { lines } from './support/imports.js';

const [DAY, NEXT_DAY] = [10, 11].map((days) => DateTime.now().plus({ days }).toISODate());

const FILES = {
  providers: lines(
    'id,Name,Category,Latitude,Longitude,Email',
    'alder,Alder Cellars,Winery,38.5,-122.47,',
    'inn,Mill Inn,Hotel,38.4,-122.36,desk@example.com',
    'table,The Oak Table,Restaurant,38.41,-122.36,',
    'car,Valley Cars,Driver,38.3,-122.29,',
    'air,Dawn Aloft,Hot Air Balloon,38.4,-122.37,',
  ),
  wines: lines('Winery,Wine,Vintage,Grape,Type', 'alder cellars,Brut,2019,Chardonnay,White - Sparkling'),
  offerings: lines(
    'id,provider,title,price,priceUnit,times,capacity,private,wines',
    'bar,Alder Cellars,Bar,45,,10:00,8,,2019 Brut',
    'room,Mill Inn,Room,300,,15:00,2,,',
    'lunch,The Oak Table,Lunch,0,,12:00,20,,',
    'drive,Valley Cars,Day,500,party,09:00,6,yes,',
    'flight,Dawn Aloft,Sunrise,295,,06:30,8,,',
  ),
};

test('every type of provider can be booked after importing, and later imports respect the bookings', async (t) => {
  const installation = await installationFor(t, { RATE_LIMIT: 'off' });
  async function load(kind, content, ...options) {
    writeFileSync(join(installation.dataDir, 'file.csv'), content);
    const { code, stdout, stderr } = await installation.run(['import', kind, 'file.csv', ...options]);
    assert.equal(code, 0, stderr);
    return stdout;
  }
  for (const [kind, content] of Object.entries(FILES)) await load(kind, content);

  const me = await signInThrough(installation, await installation.serve(), 'ann@example.com');
  const paymentMethodId = (await me.post('/payment-methods', { demoCard: 'approved' })).body.paymentMethod.id;
  const slotsOf = async (id, date = DAY) => (await me.get(`/slots?offeringId=${id}&date=${date}`)).body.slots;
  const book = async (id, partySize) =>
    me.post('/bookings', { slotId: (await slotsOf(id)).at(-1).id, partySize, paymentMethodId });

  const amounts = {};
  for (const id of ['bar', 'room', 'lunch', 'drive', 'flight'])
    amounts[id] = (await book(id, 2)).body.booking.amount;
  assert.deepEqual(amounts, { bar: 9000, room: 30000, lunch: 0, drive: 50000, flight: 59000 });
  assert.equal((await book('drive', 1)).body.error.code, 'slot_full');
  const { wines, offerings } = (await me.get('/wineries/alder')).body;
  assert.deepEqual(
    [wines[0].producer, wines[0].style, offerings[0].wineIds],
    ['Alder Cellars', 'sparkling', [wines[0].id]],
  );

  const closing = lines('name,type,closedDates', `Mill Inn,lodging,${DAY};${NEXT_DAY}`);
  for (const options of [['--dry-run'], []])
    assert.match(await load('providers', closing, ...options), /1 booking on a closed date.*"Mill Inn"/);
  const moving = lines('provider,title,price,times,capacity,wines', 'alder,Bar,45,11:00,4,');
  assert.match(await load('offerings', moving), /1 booking made under other details.*"Bar"/);

  while ((await slotsOf('bar', NEXT_DAY))[0].capacity !== 4) await sleep(100);
  assert.equal((await book('bar', 3)).body.error.code, 'slot_full');
  assert.equal((await book('bar', 2)).body.booking.status, 'confirmed');
  assert.deepEqual(await slotsOf('room', NEXT_DAY), []);
  assert.deepEqual(
    (await me.get('/bookings')).body.bookings.map(({ status }) => status),
    Array(6).fill('confirmed'),
  );
});
