import { aWine } from '../server/test/support/factories.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const CRISP = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 1, styles: ['white'] };

const button = (scope, name) => scope.getByRole('button', { name });
const profileOf = async (person) => (await person.get('/taste-profile')).body.profile;
const firstOn = (screen, shelf) =>
  screen.getByRole('group', { name: shelf, exact: true }).getByRole('button').first();

async function personWith(server, profile) {
  const person = await server.signIn();
  await person.put('/taste-profile', profile);
  return person;
}

async function loveCrispWhites(server, person, ...numbers) {
  const wines = numbers.map((at) =>
    aWine({ id: `crisp-${at}`, name: `Steel Tank ${at}`, varietal: 'Albariño', style: 'white' }),
  );
  await server.addToCatalog({ wines });
  for (const { id } of wines) await person.post('/ratings', { wineId: id, stars: 5 });
}

/** Finds a wine from Home, gives it stars, and goes back. */
async function rateInApp(page, name, stars) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox', { name: 'Search wines' }).fill(name);
  await button(screenOf(page), name).first().click();
  await screenOf(page)
    .getByRole('radio', { name: new RegExp(`^${stars} star`) })
    .click();
  await button(screenOf(page), 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

test('the quiz works by keyboard and touch, previews a match, and resumes after a restart', async ({
  page,
  context,
  server,
}) => {
  const person = await server.signIn();
  const screen = screenOf(page);
  const preview = screen.getByRole('group', { name: 'Best match so far' });
  await openAs(page, person, '/quiz');

  await expect(preview).toContainText('No match yet');
  await screen.getByRole('slider', { name: 'Sweetness' }).press('Home');
  await expect(screen.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Bone dry, 1 of 5');
  await expectAccessible(page);
  await button(screen, 'Next').press('Enter');

  await screen.getByText('Very full', { exact: true }).click();
  await expect(preview).toContainText('Cabernet');
  await screen.getByText('Light', { exact: true }).click();
  await expect(preview).not.toContainText('Cabernet');
  await button(screen, 'Next').click();
  await screen.getByRole('slider', { name: 'Acidity' }).press('End');
  await expect(preview).toContainText('Morning Sauvignon Blanc');
  await button(screen, 'Next').click();
  await button(screen, 'Not sure').click();
  await button(screen, 'Back').click();
  await expect(screen.getByRole('slider', { name: 'Tannin' })).toHaveAttribute('aria-valuetext', 'Not sure');

  await button(screen, 'Skip').click();
  await expect(screen.getByText('Not personalized yet')).toBeVisible();
  expect(await profileOf(person)).toBeNull();
  await page.reload();
  await button(screen, 'Resume the quiz').click();
  await expect(screen.getByText('Question 4 of 6')).toBeVisible();
  await button(screen, 'Next').click();
  await screen.getByText('Unoaked', { exact: true }).click();
  await button(screen, 'Next').click();
  await screen.getByRole('checkbox', { name: 'White' }).press('Space');
  await expect(screen.getByText('Bone-dry, light-bodied, zesty whites with no oak.')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(button(screen, 'See my matches')).toBeDisabled();
  await context.setOffline(false);
  await button(screen, 'See my matches').click();
  await expect(firstOn(screen, 'Wines')).toContainText('Morning Sauvignon Blanc');
  expect(await profileOf(person)).toMatchObject({ ...CRISP, tannin: null });
});

test('the palate page edits one value, gives whites their own sliders, and Home follows', async ({
  page,
  server,
}) => {
  const person = await personWith(server, { ...BOLD, styles: ['red', 'white'] });
  await person.post('/ratings', { wineId: 'quail-zin', stars: 4 });
  const screen = screenOf(page);
  await openAs(page, person, '/palate');

  await expect(
    screen.getByText('Bone-dry, very full-bodied, fresh reds and whites with grippy tannin and toasty oak.'),
  ).toBeVisible();
  await expect(screen.getByRole('img', { name: /Chart of your palate.*Tannin: Grippy/ })).toBeVisible();
  await expect(firstOn(screen, 'Grapes that fit you')).toContainText('Cabernet Sauvignon');
  await expect(button(screen, /^Tannin/)).toContainText('Your ratings: Gentle');
  await expectAccessible(page);

  await button(screen, /^Tannin/).click();
  const dialog = page.getByRole('dialog');
  await page.setViewportSize({ width: 340, height: 640 });
  await expect(button(dialog, 'Save')).toBeInViewport({ ratio: 1 });
  await dialog.getByRole('slider').fill('2');
  await expectAccessible(page);
  await button(dialog, 'Save').click();
  await expect(firstOn(screen, 'Grapes that fit you')).toContainText('Chardonnay');

  await button(screen, /^White/).click();
  await screen.getByRole('radio', { name: 'Sauvignon Blanc' }).click();
  await expect(screen.getByRole('slider', { name: 'Acidity' })).toHaveValue('5');
  await expectAccessible(page);
  await button(screen, 'Save').click();
  await expect(button(screen, /^White/)).toContainText('zesty whites');
  await expect(screen.getByText('Bone-dry, very full-bodied, fresh reds with silky tannin')).toBeVisible();
  await screen.getByRole('radio', { name: 'White' }).click();
  await expect(screen.getByRole('img', { name: /Chart of your palate.*Acidity: Zesty/ })).toBeVisible();
  await button(screen, 'Back').click();
  await expect(firstOn(screen, 'Wines')).toContainText('Morning Sauvignon Blanc');
  expect(await profileOf(person)).toMatchObject({
    tannin: 2,
    body: 5,
    byStyle: { white: { body: 2, oak: 1 } },
  });
});

test('a suggestion can be accepted, undone and dismissed, and returns only with new evidence', async ({
  page,
  server,
}) => {
  const person = await personWith(server, { ...CRISP, oak: 5 });
  await loveCrispWhites(server, person, 1, 2, 3, 4);
  const screen = screenOf(page);
  const card = screen.getByRole('group', { name: 'From your ratings' });
  await openAs(page, person);

  await expect(card).toContainText('You loved 4 wines with no oak. Change oak to “Unoaked”?');
  await button(card, 'Show 2 more').click();
  await button(card, /Steel Tank 1.*Unoaked/).click();
  await expect(page).toHaveURL(/wines\/crisp-1/);
  await button(screen, 'Back').click();
  await expectAccessible(page);
  await button(card, 'Change to “Unoaked”').click();
  await expect(screen.getByText('Oak is now “Unoaked”')).toBeVisible();
  expect((await profileOf(person)).oak).toBe(1);
  await button(screen, 'Undo').click();
  await expect(screen.getByText('Oak is now')).toBeHidden();
  await expect(card).toBeHidden();
  expect((await profileOf(person)).oak).toBe(5);

  await loveCrispWhites(server, person, 5, 6);
  await rateInApp(page, 'Steel Tank 6', 4);
  await expect(card).toContainText('You loved 6 wines');
  await button(card, 'No thanks').click();
  await expect(card).toBeHidden();
  expect((await profileOf(person)).oak).toBe(5);
});

test('a suggestion goes when its wines are no longer loved', async ({ page, server }) => {
  const person = await personWith(server, { ...CRISP, oak: 5 });
  await loveCrispWhites(server, person, 1, 2, 3, 4, 5);
  const card = screenOf(page).getByRole('group', { name: 'From your ratings' });
  await openAs(page, person);
  await expect(card).toContainText('You loved 5 wines');
  await rateInApp(page, 'Steel Tank 1', 3);
  await expect(card).toContainText('You loved 4 wines');
  for (const number of [2, 3, 4]) await rateInApp(page, `Steel Tank ${number}`, 1);
  await expect(card).toBeHidden();
});

test('a double tap moves one question on, and a resumed retake keeps a later change or starts over', async ({
  page,
  server,
}) => {
  const person = await personWith(server, { ...CRISP, oak: 5 });
  await loveCrispWhites(server, person, 1, 2, 3, 4);
  const screen = screenOf(page);
  await openAs(page, person, '/palate');
  await button(screen, 'Retake the quiz').click();
  await screen.getByRole('slider').fill('2');
  await button(screen, 'Next').dblclick();
  await button(screen, 'Next').hover();
  await expect(screen.getByText('Question 2 of 6')).toBeVisible();
  await button(screen, 'Skip').click();

  await button(screen, 'Change to “Unoaked”').click();
  await expect(button(screen, /^Oak/)).toContainText('Unoaked');
  await button(screen, 'Resume the quiz').click();
  for (let question = 2; question <= 5; question += 1) await button(screen, 'Next').click();
  await button(screen, 'See my matches').click();
  await button(screen, 'Retake the quiz').click();
  expect(await profileOf(person)).toMatchObject({ sweetness: 2, oak: 1 });

  await screen.getByRole('slider').fill('5');
  await button(screen, 'Next').click();
  await button(screen, 'Skip').click();
  await button(screen, 'Resume the quiz').click();
  await button(screen, 'Start over').click();
  await expect(screen.getByRole('slider', { name: 'Sweetness' })).toHaveValue('2');
});

test('someone who skipped the quiz is offered a whole palate', async ({ page, server }) => {
  const person = await server.signIn();
  await loveCrispWhites(server, person, 1, 2, 3);
  const screen = screenOf(page);
  await openAs(page, person);

  await expect(screen.getByText('You loved 3 wines. Is this your palate?')).toBeVisible();
  await button(screen, 'Use this palate').click();
  await expect(screen.getByText('Matched to your palate')).toBeVisible();
  expect(await profileOf(person)).toMatchObject(CRISP);
});
