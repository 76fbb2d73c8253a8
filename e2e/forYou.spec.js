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
  await card(/Creekside Merlot/).click();
  await screenOf(page)
    .getByRole('radio', { name: /^1 star/ })
    .click();
  await expect.poll(async () => (await taster.get('/ratings')).body.ratings.length).toBe(1);
  await page.goto('/');
  await expect(card(/Old Vine Zinfandel/)).toBeVisible();
  await expect(card(/Creekside Merlot/)).toBeHidden();
});
