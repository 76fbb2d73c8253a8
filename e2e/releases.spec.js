// What version 1 of the app left in a device's storage, less its token and cache. Never change the file.
import { readFileSync } from 'node:fs';
import { HOUR } from '../core/valley/time.js';
import { expect, openAs, screenOf, test } from './support/fixtures.js';

const STORED = JSON.parse(readFileSync(new URL('../fixtures/v1/device.json', import.meta.url)));

test('the app opens the rating queue that version 1 stored, and sends it', async ({ page, server }) => {
  const user = JSON.parse(STORED['personal:account']);
  await server.db.insertInto('users').values(user).execute();
  const me = await server.signIn(user);
  await me.post('/ratings', { wineId: 'ridge-cab', stars: 4 });
  server.clock.advance(HOUR);

  await page.goto('/api/health');
  await page.evaluate((entries) => Object.assign(localStorage, entries), STORED);
  await openAs(page, me, '/ratings');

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
