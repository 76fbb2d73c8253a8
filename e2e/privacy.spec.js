import { button } from './support/button.js';
import { expect, screenOf, test } from './support/fixtures.js';

const TERMS_URL = 'http://127.0.0.1/terms?of=service';

test.use({
  serverOptions: {
    env: { OPERATOR_NAME: '<b>Trips</b> & Co', SUPPORT_EMAIL: 'help@trips.example', TERMS_URL },
  },
});

test("a guest reads the terms and the operator's details while signing in, and loses nothing typed", async ({
  page,
  context,
}) => {
  await context.route(TERMS_URL, (route) => route.fulfill({ body: 'Terms' }));
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill('sam@example.com');
  await button(page, 'Privacy and terms').click();

  await expect(page.getByRole('heading', { name: 'Who gets it' })).toBeVisible();
  await expect(page.getByText('run by <b>Trips</b> & Co')).toBeVisible();
  await expect(
    screenOf(page).getByRole('button', { name: /Contact support.*help@trips\.example/ }),
  ).toBeVisible();
  await expect(page.getByText('Our privacy policy')).toHaveCount(0);
  const [terms] = await Promise.all([
    context.waitForEvent('page'),
    page.getByText('Our terms of service').click(),
  ]);
  await expect(terms).toHaveURL(TERMS_URL);

  await button(page, 'Back').click();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('sam@example.com');
});
