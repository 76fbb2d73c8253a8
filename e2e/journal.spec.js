import { readFile } from 'node:fs/promises';
import { DAY, toIso } from '../core/valley/time.js';
import { newId } from '../server/lib/ids.js';
import { addRatings } from '../server/lib/ratings/manyRatings.js';
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { anOffering, aWine, aWinery } from '../server/test/support/factories.js';
import { TEST_NOW } from '../server/test/support/server.js';
import { button } from './support/button.js';
import { expect, expectAccessible, moveTo, openAs, screenOf, test } from './support/fixtures.js';

const PALATE = { sweetness: 1, body: 5, acidity: 3, tannin: 4, oak: 4, styles: ['red'] };
const GRAPES = ['Riesling', 'Chardonnay', 'Gamay', 'Merlot', 'Syrah'];
const FIVE_POURS = {
  providers: [aWinery({ id: 'five', name: 'Five Oaks', website: 'https://five.example.com' })],
  wines: GRAPES.map((grape) =>
    aWine({ id: grape, wineryId: 'five', producer: 'Five Oaks', name: grape, varietal: grape }),
  ),
  offerings: [anOffering({ id: 'five-pours', providerId: 'five', wineIds: GRAPES })],
};

const starsOf = (within, wine) => within.getByRole('radiogroup', { name: wine }).getByRole('radio');
const ratingsOf = async (account) => (await account.get('/ratings')).body.ratings;
const goBack = (page) => button(screenOf(page), 'Back').click();

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}

test('five wines take five taps on Home with no signal, and make a trip to look back on', async ({
  page,
  context,
  server,
}) => {
  await server.addToCatalog(FIVE_POURS);
  const [me, editor] = [await aPayer(server), await server.signIn({ role: 'editor' })];
  await me.put('/taste-profile', PALATE);
  await me.book(slotAt('five-pours', '2027-06-11', '10:00'));
  await me.book(slotAt('fogline-tasting', '2027-06-11', '16:00'));
  await editor.post('/console/wines/Syrah/archive', { revision: 1 });
  server.clock.set('2027-06-11T09:45:00-07:00');
  await openAs(page, me);
  const screen = screenOf(page);
  const table = screen.getByRole('group', { name: 'At the table' });
  await expect(table).toContainText(/Five Oaks.*0 of 5 rated.*Next: Fog Hollow Vineyards4:00/);
  await expect(table.getByRole('link')).toHaveText(GRAPES.map(() => /match|try|stretch/i));

  await context.setOffline(true);
  await expect(screen.getByText('Offline', { exact: true })).toBeVisible();
  const { height } = await table.boundingBox();
  for (const [index, grape] of GRAPES.entries()) await starsOf(table, grape).nth(index).click();
  await expect(table).toContainText('All rated');
  expect((await table.boundingBox()).height).toBe(height);
  await page.getByRole('tab', { name: 'Trip' }).click();
  await expect(table).toContainText('All rated');
  await context.setOffline(false);
  await expect
    .poll(async () => (await ratingsOf(me)).map(({ visit }) => visit.wineryId))
    .toEqual(Array(5).fill('five'));

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await moveTo(page, '/ratings');
  const recap = screen.getByRole('group', { name: 'Your trip, June 11' });
  await expect(recap).toContainText(/1 winery · 5 wines rated.*Five Oaks.*Syrah 2021.*Merlot 2021/);
  await expect(button(recap, 'Website of Five Oaks')).toBeVisible();
  await expectAccessible(page);
  await button(recap, 'Share this trip').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Five Oaks\nSyrah 2021 · 5 stars\nMerlot 2021 · 4 stars\nhttps://five.example.com');
  await screen.getByRole('button', { name: /^Syrah.*No longer listed/ }).click();
  await expect(screen.getByText('Why this match')).toBeVisible();
});

test('a walk-in keeps a private wine with no signal, and takes it away in both exports', async ({
  page,
  context,
  server,
}) => {
  const me = await server.signIn();
  await me.put('/taste-profile', PALATE);
  await openAs(page, me, '/wineries/fogline');
  const screen = screenOf(page);
  await expect(button(screen, 'How the score adds up')).toBeVisible();
  await context.setOffline(true);
  await screen.getByRole('button', { name: /^Tasting here now/ }).click();
  await starsOf(screen, 'Chardonnay').nth(1).click();
  await button(screen, 'Add a wine that is not listed').click();
  await expect(screen.getByLabel('Producer')).toHaveValue('Fog Hollow Vineyards');
  await screen.getByLabel('Vintage').fill('19');
  await button(screen, 'Keep this wine').click();
  await expect(screen.getByRole('alert')).toContainText([/Enter its name/, /Enter a year/]);
  await screen.getByLabel('Wine name').fill('=Barrel 7');
  await screen.getByLabel('Vintage').fill('2024');
  await screen.getByLabel('Grape', { exact: true }).fill('petite');
  await button(screen, 'Petite Sirah').click();
  await expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
  await button(screen, 'Keep this wine').click();
  await starsOf(screen, 'Barrel 7').nth(4).click();
  await screen.getByRole('link', { name: /Barrel 7/ }).click();
  await expect(screen.getByText('Estimated from a typical Petite Sirah', { exact: true })).toBeVisible();
  await context.setOffline(false);
  const kept = [
    { stars: 5, visit: { wineryId: 'fogline' }, wine: { vintage: 2024, style: 'red', private: true } },
  ];
  const own = async () => (await ratingsOf(me)).filter(({ wine }) => wine.private);
  await expect.poll(own).toMatchObject(kept);

  await button(screen, 'Remove wine').click();
  await expect.poll(own).toEqual([]);
  await button(page, 'Undo').click();
  await expect.poll(own).toMatchObject(kept);

  await moveTo(page, '/profile');
  const stored = JSON.parse(await download(page, screen.getByRole('button', { name: /^Export my data/ })));
  expect(stored.privateWines).toMatchObject([{ name: '=Barrel 7' }]);
  await screen.getByRole('button', { name: /^My ratings/ }).click();
  await button(screen, 'Import and export').click();
  const csv = await download(page, page.getByRole('button', { name: /^Export ratings/ }));
  expect(csv).toContain(`Fog Hollow Vineyards,"'=Barrel 7",2024,Petite Sirah,red,5,`);
  expect(csv.split('\n')).toHaveLength(3);
});

test('a journal of 2,000 keeps its place and its dates, opens offline, and leaves with its owner', async ({
  page,
  context,
  server,
}) => {
  const me = await server.signIn();
  const now = Date.parse(TEST_NOW);
  const history = Array.from({ length: 2000 }, (_, age) => ({
    wineId: `private-${newId()}`,
    wine: { producer: 'Domaine Perdu', name: `Lot ${age}`, vintage: 2015, varietal: 'Gamay', style: 'red' },
    stars: 3,
    note: 'Long enough to fill a device. '.repeat(age % 17),
    createdAt: toIso(now - age * DAY),
  }));
  await server.db.transaction().execute((tx) => addRatings(tx, me.user.id, history, { importId: 'i', now }));
  await openAs(page, me, '/ratings');
  const screen = screenOf(page);
  const lot = (number) => screen.getByRole('button', { name: new RegExp(`^Lot ${number} `) });
  await lot(0).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(lot(30)).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [0] });
  const { y } = await lot(30).boundingBox();
  const expectInPlace = () =>
    expect.poll(async () => Math.abs((await lot(30).boundingBox()).y - y)).toBeLessThan(2);

  await lot(30).click();
  await goBack(page);
  await expectInPlace();
  await lot(30).click();
  await screen.getByRole('radio', { name: '5 stars' }).click();
  await button(screen, 'Delete rating').click();
  await expect.poll(async () => (await ratingsOf(me)).length).toBe(1999);
  await goBack(page);
  await button(page, 'Undo').click();
  await expect(lot(30)).toContainText('May 12, 2027');
  await expect(lot(31)).toBeInViewport();
  await expect
    .poll(async () => (await ratingsOf(me)).find(({ wineId }) => wineId === history[30].wineId))
    .toMatchObject({ stars: 5, createdAt: history[30].createdAt });

  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(20_000);
  await context.route('**/api/**', (route) => route.abort());
  await page.goto('/profile');
  await expect(screen.getByRole('button', { name: /^My ratings/ })).toContainText(/2,?000/);
  await button(screen, 'Sign out').click();
  const copy = () =>
    page.evaluate(async () => {
      const settled = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      return settled(
        (await settled(indexedDB.open('keyval-store')))
          .transaction('keyval')
          .objectStore('keyval')
          .get('ratings'),
      );
    });
  await expect.poll(copy).toBeNull();
});
