// What each release of the app left in a device's storage, less its token. Never change those files.
import { readFileSync } from 'node:fs';
import { HOUR } from '../core/valley/time.js';
import { button } from './support/button.js';
import { bookedPlaces, DAY_VALLEY, placesOf } from './support/day.js';
import { expect, moveTo, openAs, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

const recorded = (path) => JSON.parse(readFileSync(new URL(`../fixtures/${path}`, import.meta.url)));
const stateOf = (stored, name) => JSON.parse(stored[`personal:${name}`]).state;

async function ownerOf(stored, server) {
  const user = JSON.parse(stored['personal:account']);
  await server.db.insertInto('users').values(user).execute();
  return server.signIn(user);
}

test('the app opens the rating queue that version 1 stored, and sends it', async ({ page, server }) => {
  const stored = recorded('v1/device.json');
  const me = await ownerOf(stored, server);
  await me.post('/ratings', { wineId: 'ridge-cab', stars: 4 });
  server.clock.advance(HOUR);
  await openAs(page, me, '/ratings', stored);

  await expect
    .poll(async () => (await me.get('/ratings')).body.ratings)
    .toMatchObject([
      { wineId: 'fogline-pinot', stars: 5, note: 'Très bon 🍷', editedAt: '2027-06-11T15:01:01.127Z' },
      { wineId: 'fogline-chardonnay', stars: 2, note: '' },
    ]);
  await expect(screenOf(page).getByText('Très bon 🍷')).toBeVisible();
  await expect(screenOf(page).getByText(/That wine was not found/)).toBeVisible();
  await expect(screenOf(page).getByText('Waiting to be sent')).toHaveCount(0);
});

const inDayValley = test.extend({ serverOptions: { catalog: DAY_VALLEY } });

inDayValley(
  'version 2’s queued private wine is sent, and its half-sent day is booked',
  async ({ page, server }) => {
    const stored = recorded('v2/device.json');
    const me = await ownerOf(stored, server);
    await me.post('/payment-methods', { demoCard: 'approved' });
    server.clock.advance(HOUR);
    await openAs(page, me, '/', stored);

    await expect
      .poll(async () => (await me.get('/ratings')).body.ratings)
      .toMatchObject([
        { stars: 5, visit: { wineryId: 'Alder' }, wine: { name: 'Cuvée Sept', private: true } },
      ]);
    await button(page, 'Finish booking').click();
    await button(page, 'Check and continue').click();
    await expect(screenOf(page).getByText('Your day is booked', { exact: true })).toBeVisible();
    const { lines } = stateOf(stored, 'dayOrder').order;
    expect(await bookedPlaces(me)).toEqual(lines.map(({ stop }) => stop.place));
    const bookings = await server.db
      .selectFrom('bookings')
      .select('idempotencyKey')
      .orderBy('start')
      .execute();
    expect(bookings.map(({ idempotencyKey }) => idempotencyKey)).toEqual(
      lines.map(({ key }) => expect.stringContaining(key)),
    );
  },
);

inDayValley('what a guest kept in version 2 opens, and moves into an account', async ({ page, server }) => {
  const stored = recorded('v2/guest.json');
  await page.goto('/api/health');
  await page.evaluate((entries) => Object.assign(localStorage, entries), stored);
  await page.goto('/day');
  const [{ plan }] = stateOf(stored, 'dayDrafts').days;
  await expect.poll(() => placesOf(page)).toEqual(plan.stops.map(({ place }) => place));

  const me = await server.signIn();
  await moveTo(page, '/profile');
  await button(screenOf(page), 'Sign in').click();
  await signInByCode(page, server, { email: me.user.email });
  const read = (path) => expect.poll(async () => (await me.get(path)).body);
  await read('/taste-profile').toMatchObject({ profile: { body: 5 } });
  await read('/companions').toMatchObject({ companions: [{ name: 'Companion', profile: { body: 2 } }] });
  await read('/saved-wineries').toMatchObject({ wineryIds: ['Hazel'] });
});
