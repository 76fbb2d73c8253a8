// What a guest does before signing in, and what becomes of it.
import { button } from './support/button.js';
import { expect, expectAccessible, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const NEWCOMER = { email: 'newcomer@example.com', name: 'Sam' };

const profileOf = async (person) => (await person.get('/taste-profile')).body.profile;

/** Answers the open quiz's question on body, and leaves every other slider alone. */
async function answerBody(screen, level, finish = 'See my matches') {
  await button(screen, 'Next').click();
  await screen.getByRole('slider', { name: 'Body' }).fill(String(level));
  for (let question = 2; question <= 5; question += 1) await button(screen, 'Next').click();
  await button(screen, finish).click();
}

async function signInFromProfile(page, server, details) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(screenOf(page), 'Sign in').click();
  await signInByCode(page, server, details);
}

test('a guest couple’s palates are made with no signal, and move into a new account', async ({
  page,
  context,
  server,
}) => {
  const screen = screenOf(page);
  await page.goto('/quiz');
  await expect(screen.getByRole('group', { name: 'Best match so far' })).toContainText('No match yet');
  await context.setOffline(true);
  await answerBody(screen, 5);
  await expect(screen.getByText(/(Top|Good) match/).first()).toBeVisible();

  await screen.getByRole('radio', { name: 'Us' }).click();
  await button(screen, 'Add a companion').click();
  await screen.getByRole('textbox', { name: 'Name' }).fill('Samira');
  await button(screen, 'Start').click();
  await answerBody(screen, 2, 'Save my palate');
  await button(screen, 'Choose for us').click();
  await expect(screen.getByText('With Samira')).toBeVisible();

  await context.setOffline(false);
  await signInFromProfile(page, server, NEWCOMER);
  await expect(screen.getByText('With Samira')).toBeVisible();
  const me = await server.signIn({ email: NEWCOMER.email });
  await expect.poll(() => profileOf(me)).toMatchObject({ sweetness: null, body: 5, oak: null });
  await expect
    .poll(async () => (await me.get('/companions')).body.companions)
    .toMatchObject([{ name: 'Samira', profile: { body: 2, tannin: null } }]);
});

test('an account’s palate is replaced by a guest’s only when its owner says so', async ({ page, server }) => {
  const me = await server.signIn();
  await me.put('/taste-profile', BOLD);
  const screen = screenOf(page);
  await page.goto('/quiz');
  await answerBody(screen, 2);
  await signInFromProfile(page, server, { email: me.user.email });
  await expect(screen.getByRole('heading', { name: 'Which palate is yours?' })).toBeVisible();
  await expectAccessible(page);
  await button(screen, 'Decide later').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(screen, /My palate/).click();
  await expect(button(screen, /^Body/)).toContainText('Very full');
  expect(await profileOf(me)).toMatchObject(BOLD);
  await button(screen, 'Use this one instead').click();
  await expect(button(screen, /^Body/)).toContainText('Light');
  await expect(screen.getByText('Which palate is yours?')).toBeHidden();
  expect(await profileOf(me)).toMatchObject({ body: 2, tannin: null, styles: [] });
});

test('signing in from the quiz leads to the quiz once for a newcomer, and not at all for a member', async ({
  page,
  server,
  newDevice,
}) => {
  await page.goto('/quiz');
  await button(screenOf(page), /Sign in/).click();
  await signInByCode(page, server, NEWCOMER);
  await answerBody(screenOf(page), 5);
  await expect(screenOf(page).getByText('Matched to your palate')).toBeVisible();

  const other = await newDevice();
  await other.goto('/quiz');
  await button(screenOf(other), /Sign in/).click();
  await signInByCode(other, server, { email: NEWCOMER.email });
  await expect(screenOf(other).getByText('Matched to your palate')).toBeVisible();
});

test('a guest’s stars are saved after sign-in, name and quiz', async ({ page, server }) => {
  const screen = screenOf(page);
  const stars = (count) => screen.getByRole('radio', { name: `${count} stars` });
  await page.goto('/wines/quail-zin');
  await stars(2).click();
  await button(screen, 'Close').click();
  await stars(4).click();
  await signInByCode(page, server, NEWCOMER);
  await answerBody(screen, 4);
  await expect(stars(4)).toBeChecked();
  const me = await server.signIn({ email: NEWCOMER.email });
  await expect
    .poll(async () => (await me.get('/ratings')).body.ratings)
    .toMatchObject([{ wineId: 'quail-zin', stars: 4 }]);
});

test('a guest’s stars replace an earlier rating once, and Undo brings that one back', async ({
  page,
  server,
}) => {
  const me = await server.signIn();
  await me.post('/ratings', { wineId: 'quail-zin', stars: 2, note: 'Too jammy' });
  const stars = (count) => screenOf(page).getByRole('radio', { name: `${count} stars` });
  await page.goto('/wines/quail-zin');
  await stars(5).click();
  await signInByCode(page, server, { email: me.user.email });
  await expect(stars(5)).toBeChecked();
  await button(page, 'Undo').click();
  await button(screenOf(page), /Quail Gate Winery/)
    .first()
    .click();
  await expect(page).not.toHaveURL(/quail-zin/);
  await page.goBack();
  await expect(stars(2)).toBeChecked();
  await expect(screenOf(page).getByText('Too jammy')).toBeVisible();
});

test('in the guide, Back takes back one answer, and Close leaves', async ({ page }) => {
  const screen = screenOf(page);
  await page.goto('/');
  await button(screen, /Help me choose/).click();
  for (const name of ['Steak and grill', /Firm tannin/, /Adventurous/]) await button(screen, name).click();
  await expect(screen.getByText(/Lesser-known reds for steak ran short/)).toBeVisible();
  await button(screen, 'Back').click();
  await expect(screen.getByText('Question 3 of 3')).toBeVisible();
  await page.goBack();
  await expect(screen.getByText('Question 2 of 3')).toBeVisible();
  await expect(button(screen, 'Steak and grill: change')).toBeVisible();
  await expect(page).toHaveURL(/help-me-choose/);
  await button(screen, 'Close').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
