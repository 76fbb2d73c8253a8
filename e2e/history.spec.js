import { vivinoCsv } from '../server/test/support/history.js';
import { expect, expectAccessible, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

const WHITE = { 'Wine type': 'White Wine', Region: 'Sancerre', Country: 'France' };
const HISTORY = vivinoCsv([
  ...[2013, 2015, 2016, 2019].map((vintage) => ['Cascina Alta', 'Barolo', vintage, '4.4']),
  ...[2020, 2021, 2022].map((vintage) => ['Domaine Clair', 'Les Silex', vintage, '4.0', WHITE]),
  ['Cascina Alta', 'Barbaresco', 2017, ''],
]);

async function choose(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'full_wine_list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('from the quiz, a guest signs in, previews a history, imports it, undoes that, and takes its palate', async ({
  page,
  server,
}) => {
  const screen = screenOf(page);
  const press = (name) => screen.getByRole('button', { name }).click();
  const email = 'collector@example.com';
  await page.goto('/quiz');
  await press('Import ratings');
  await signInByCode(page, server, { email, name: 'Sam' });
  await expect(screen.getByText('Bring your wine history')).toBeVisible();
  const me = await server.signIn({ email });
  const ratingCount = async () => (await me.get('/ratings')).body.ratings.length;

  await choose(page, 'name,price\nBread,3');
  await expect(screen.getByRole('alert')).toContainText('no "Winery"');
  await choose(page, HISTORY);
  await expect(screen.getByText('1 with no rating of yours')).toBeVisible();
  await press(/^Show 3 more/);
  await expect(screen.getByText('Domaine Clair · Sauvignon Blanc')).toHaveCount(3);
  await expectAccessible(page);
  expect(await ratingCount()).toBe(0);

  await press('Import 7 ratings');
  await press('Undo import');
  await expect(page.getByText('7 ratings removed')).toBeVisible();
  expect(await ratingCount()).toBe(0);

  await choose(page, HISTORY);
  await press('Import 7 ratings');
  await expect(screen.getByText('7 ratings imported')).toBeVisible();
  await expect(screen.getByRole('group', { name: 'The wines behind it' })).toContainText(
    /4 reds.*Nebbiolo.*3 whites/,
  );
  await expectAccessible(page);
  await press('Use this palate');
  await expect(page.getByText('Your palate is saved')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  expect((await me.get('/taste-profile')).body.profile).toMatchObject({
    tannin: 5,
    styles: ['red', 'white'],
    byStyle: { white: { acidity: 5, tannin: 1 } },
  });
});
