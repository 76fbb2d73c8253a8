import { MINUTE } from '../core/valley/time.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const FLIGHT = '/offerings/fogline-tasting/rate';
const RATINGS_API = '**/api/ratings{,/*}';

const star = (page, wine, stars) =>
  screenOf(page)
    .getByRole('radiogroup', { name: wine })
    .getByRole('radio')
    .nth(stars - 1);

const starsOnServer = (account) => async () =>
  Object.fromEntries(
    (await account.get('/ratings')).body.ratings.map(({ wineId, stars }) => [wineId, stars]),
  );

test('ratings made with no signal survive a restart, and the later edit wins across two phones', async ({
  page,
  server,
}) => {
  const me = await server.signIn();
  await openAs(page, me, FLIGHT);
  await expect(screenOf(page).getByText('0 of 3 rated')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await star(page, 'Sauvignon Blanc', 5).click();
  await star(page, 'Chardonnay', 2).click();
  await star(page, 'Pinot Noir', 4).click();
  await expect(screenOf(page).getByText('All rated')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/ratings');
  const rows = screenOf(page).getByRole('button', { name: /Fog Hollow/ });
  await expect(screenOf(page).getByText('Waiting to be sent')).toHaveCount(3);
  await screenOf(page).getByRole('radio', { name: 'Lowest' }).click();
  await expect(rows).toHaveText([/Chardonnay/, /Pinot Noir/, /Sauvignon Blanc/]);
  await screenOf(page).getByLabel('Search my ratings').fill('carneros pin');
  await expect(rows).toHaveText([/Pinot Noir/]);
  await expectAccessible(page);

  server.clock.advance(30 * MINUTE);
  await me.post('/ratings', { wineId: 'fogline-pinot', stars: 1, note: 'Corked' });
  await page.unroute('**/api/**');
  await expect(rows).toHaveText([/Corked/]);
  await expect
    .poll(starsOnServer(me))
    .toEqual({ 'fogline-sauvignon': 5, 'fogline-chardonnay': 2, 'fogline-pinot': 1 });
});

test('a lost reply makes one rating, and a refused or failing entry blocks nothing', async ({
  page,
  context,
  server,
}) => {
  const me = await server.signIn();
  await openAs(page, me, FLIGHT);
  await expect(screenOf(page).getByText('0 of 3 rated')).toBeVisible();
  await context.setOffline(true);
  await star(page, 'Sauvignon Blanc', 1).click();
  await star(page, 'Chardonnay', 2).click();
  await star(page, 'Pinot Noir', 3).click();

  const failing = (status, code, message) => (route) =>
    route.fulfill({ status, json: { error: { code, message } } });
  let pinotsSent = 0;
  const answers = {
    'fogline-sauvignon': failing(404, 'not_found', 'That wine was not found.'),
    'fogline-chardonnay': failing(500, 'internal', 'Broken'),
    async 'fogline-pinot'(route) {
      const response = await route.fetch();
      await ((pinotsSent += 1) === 1 ? route.abort() : route.fulfill({ response }));
    },
  };
  await page.route(
    RATINGS_API,
    (route) => answers[route.request().postDataJSON()?.wineId]?.(route) ?? route.continue(),
  );
  await context.setOffline(false);
  await page.evaluate(() => [1, 2].forEach(() => window.dispatchEvent(new Event('online'))));

  await expect(screenOf(page).getByText('That wine was not found. You entered 1 star.')).toBeVisible();
  await expect(screenOf(page).getByText('Waiting to be sent')).toHaveCount(1);
  expect(pinotsSent).toBe(2);
  expect((await me.get('/ratings')).body.ratings).toMatchObject([{ wineId: 'fogline-pinot', stars: 3 }]);

  await page.unroute(RATINGS_API);
  await page.reload();
  await screenOf(page).getByRole('button', { name: 'Try again' }).click();
  await expect
    .poll(starsOnServer(me))
    .toEqual({ 'fogline-sauvignon': 1, 'fogline-chardonnay': 2, 'fogline-pinot': 3 });
  await expect(screenOf(page).getByText('Not saved')).toBeHidden();
});

test('the queue outlives its session, waits for its own account, and warns before a sign-out', async ({
  page,
  server,
}) => {
  const email = 'me@example.com';
  const [me, other] = [await server.signIn({ email }), await server.signIn()];
  await openAs(page, me, FLIGHT);
  await expect(screenOf(page).getByText('0 of 3 rated')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await star(page, 'Pinot Noir', 5).click();

  await page.goto('/profile');
  await screenOf(page).getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText(/rating/);
  await page.keyboard.press('Escape');
  await me.post('/auth/sign-out');
  await page.unroute('**/api/**');
  await expect(screenOf(page).getByRole('button', { name: 'Sign in' })).toBeVisible();

  await openAs(page, other, FLIGHT);
  await star(page, 'Chardonnay', 3).click();
  await expect.poll(starsOnServer(other)).toEqual({ 'fogline-chardonnay': 3 });
  await expect(screenOf(page).getByText('1 of 3 rated')).toBeVisible();

  const meAgain = await server.signIn({ email });
  await openAs(page, meAgain, FLIGHT);
  await expect.poll(starsOnServer(meAgain)).toEqual({ 'fogline-pinot': 5 });
});
