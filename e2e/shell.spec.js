import { expect, expectAccessible, screenOf, test } from './support/fixtures.js';

test('a guest is invited to sign in where an account is needed', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Trip' }).click();
  await expect(screenOf(page).getByText('Your trip, day by day')).toBeVisible();
  await expect(page).toHaveURL('/trip');
  await expectAccessible(page);
});

test('a link that leads nowhere says so', async ({ page }) => {
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('the Offline banner comes and goes with the API', async ({ page, context }) => {
  await page.goto('/trip');
  await expect(screenOf(page)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
