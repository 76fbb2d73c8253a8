// Stored values that are damaged, and lists that cannot be loaded.
import { button } from './support/button.js';
import { expect, openAs, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

const NAMES = ['account', 'queries', 'companions', 'shortlist', 'origin', 'quiz-drafts', 'palate'].map(
  (name) => `personal:${name}`,
);
const WRONG_SHAPE = JSON.stringify({
  version: 1,
  state: { ids: 5, companions: [{}], drafts: { me: 1 }, choice: [] },
});

for (const [damage, value] of Object.entries({
  'cut short': '{"state":{"i',
  'of the wrong shape': WRONG_SHAPE,
}))
  test(`values that are ${damage} block neither signing in nor the other queued ratings`, async ({
    page,
    server,
  }) => {
    const me = await server.signIn();
    const { id: userId, email } = me.user;
    const editedAt = '2027-06-11T14:00:00.000Z';
    await page.goto('/api/health');
    await page.evaluate((entries) => Object.assign(localStorage, entries), {
      ...Object.fromEntries(
        [...NAMES, 'device-tokens', `account:${userId}:rating:0`].map((key) => [key, value]),
      ),
      [`account:${userId}:rating:${editedAt}:ridge-cab`]: JSON.stringify({
        userId,
        wineId: 'ridge-cab',
        stars: 5,
        editedAt,
      }),
    });
    await page.goto('/sign-in');
    await signInByCode(page, server, { email });
    await expect(button(screenOf(page), 'Take the taste quiz')).toBeVisible();
    await expect.poll(async () => (await me.get('/ratings')).body.ratings).toMatchObject([{ stars: 5 }]);
  });

test('Profile does not say that there are no ratings when they could not be loaded', async ({
  page,
  server,
}) => {
  const error = { code: 'database_unavailable', message: 'Down.' };
  await page.route('**/api/ratings', (route) => route.fulfill({ status: 503, json: { error } }));
  await openAs(page, await server.signIn(), '/profile');
  await expect(screenOf(page).getByRole('button', { name: /^My ratings/ })).toContainText(
    'could not be loaded',
  );
});
