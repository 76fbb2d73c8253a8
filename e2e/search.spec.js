import { fileURLToPath } from 'node:url';
import { aWine } from '../server/test/support/factories.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const READING = { timeout: 30_000 };

async function scan(page, label) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Scan a label' }).click();
  await (await chooser).setFiles(fileURLToPath(new URL(`labels/${label}.jpg`, import.meta.url)));
}

test('acceptance check 7: a photographed label finds its wine, with or without the server', async ({
  page,
  context,
  server,
}) => {
  await server.addToCatalog({ wines: [aWine({ producer: 'Ridge', name: 'Cabernet', vintage: 2021 })] });
  const account = await server.signIn();
  const screen = screenOf(page);
  const best = screen.getByRole('group', { name: 'Best match' }).getByRole('button');
  await openAs(page, account, '/search');
  await expect(screen.getByRole('button', { name: 'Take a photo' })).toBeVisible();
  await expectAccessible(page);

  await scan(page, 'ridge');
  await expect(best).toHaveText([/Cabernet 2019Ridge/], READING);
  await expect(screen.getByText(/RIDGE Cabernet 2019/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await scan(page, 'unlisted');
  await expect(screen.getByText('No match; try typing')).toBeVisible(READING);
  await expect(screen.getByRole('textbox')).toHaveValue(/MOONRAKER Perry/);

  await scan(page, 'ridge');
  await best.click(READING);
  await screen.getByRole('radio', { name: /^4 stars/ }).click();
  await page.goBack();
  await expect(best.getByRole('img', { name: /^4 / })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await account.get('/ratings')).body.ratings)
    .toMatchObject([{ wineId: 'ridge-cab', stars: 4 }]);
});

test('a label reader that cannot load says so, and typing still works', async ({ page, context }) => {
  const screen = screenOf(page);
  await context.route('**/eng.traineddata.gz', (route) => route.abort());
  await page.goto('/search');
  await scan(page, 'ridge');
  await expect(screen.getByText('The label could not be read')).toBeVisible(READING);

  await screen.getByRole('textbox').pressSequentially('qauil rose');
  await expect(screen.getByRole('status')).toHaveText('1 wine');
  await expectAccessible(page);
  await screen.getByRole('button', { name: /Rosé of Grenache/ }).click();
  await expect(page).toHaveURL('/wines/quail-rose');
});
