import { DESKTOP } from './support/browser.js';
import { expect, openAs, screenOf, test } from './support/fixtures.js';

test('acceptance check 8: one star drops a wine from "For you"', async ({ page, server }) => {
  const taster = await server.signIn();
  await taster.put('/taste-profile', {
    sweetness: 1,
    body: 4,
    acidity: 3,
    tannin: 3,
    oak: 3,
    styles: ['red'],
  });
  await openAs(page, taster);
  const card = (name) =>
    screenOf(page).getByRole('group', { name: 'For you' }).first().getByRole('button', { name });
  const scoreOfMerlot = async () => (await taster.get('/wines/larkspur-merlot')).body.wine.score;
  const before = await scoreOfMerlot();
  await card(/Creekside Merlot/).click();
  await screenOf(page)
    .getByRole('radio', { name: /^1 star/ })
    .click();
  await expect.poll(scoreOfMerlot).toBeCloseTo(before - 1, 9);
  await screenOf(page)
    .getByRole('button', { name: /score adds up/ })
    .click();
  await expect(
    screenOf(page)
      .getByText((before - 1).toFixed(2), { exact: true })
      .first(),
  ).toBeVisible();
  await screenOf(page).getByRole('button', { name: 'Back' }).click();
  await expect(card(/Old Vine Zinfandel/)).toBeVisible();
  await expect(card(/Creekside Merlot/)).toBeHidden();
});

test('on a wide screen, arrows page through a shelf', async ({ page }) => {
  await page.setViewportSize({ ...DESKTOP, height: 1200 });
  await page.goto('/');
  const shelf = screenOf(page).getByRole('group', { name: 'Wines', exact: true });
  const cards = shelf.getByRole('button', { name: /20\d\d/ });
  const arrow = (name) => shelf.getByRole('button', { name });
  await expect(arrow('Show more cards')).toBeVisible();
  await expect(cards.last()).not.toBeInViewport({ ratio: 0.9 });
  await arrow('Show more cards').click();
  await expect(cards.last()).toBeInViewport({ ratio: 0.9 });
  await expect(arrow('Show more cards')).toBeHidden();
  await arrow('Show earlier cards').click();
  await expect(arrow('Show earlier cards')).toBeHidden();
});
