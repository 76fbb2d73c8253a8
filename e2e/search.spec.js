import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { aWine } from '../server/test/support/factories.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const READING = { timeout: 30_000 };

const photoOf = (label) => fileURLToPath(new URL(`labels/${label}.jpg`, import.meta.url));

async function scan(page, label, file = photoOf(label)) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Scan a label' }).click();
  await (await chooser).setFiles(file);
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

test('a sideways photo is read upright, and a sibling wine is kept and found again', async ({
  page,
  server,
}) => {
  const screen = screenOf(page);
  const best = screen.getByRole('group', { name: 'Best match' });
  const own = screen.getByRole('group', { name: 'Your private wines' }).getByRole('button');
  const keep = screen.getByRole('button', { name: /^Keep this wine/ });
  // The pixels lie on their side, and only the EXIF tag says which way is up.
  const buffer = await sharp(photoOf('ridge')).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  await openAs(page, await server.signIn(), '/search');
  await scan(page, 'ridge', { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await expect(screen.getByText(/ESTABLISHED 1879 .* Cabernet .* NAPA VALLEY/)).toBeVisible(READING);

  await screen.getByRole('button', { name: 'Correct the words' }).click();
  const words = screen.getByRole('textbox', { name: 'Words on the label' });
  await words.fill('RIDGE\nCabernet\n2016');
  await expect(best).toContainText('No 2016 is listed');
  await words.fill('RIDGE\nReserve Cabernet\n2016');
  await expect(screen.getByRole('group', { name: 'Closest wines' })).toContainText('Cabernet 2019');
  await expect(screen.getByText(/Best match|other vintages/)).toHaveCount(0);
  await expectAccessible(page);

  await keep.click();
  await expect(page.getByRole('textbox', { name: 'Producer' })).toHaveValue('Ridge');
  await expect(page.getByRole('textbox', { name: 'Wine name' })).toHaveValue('Reserve Cabernet');
  await page.getByRole('button', { name: 'Keep this wine', exact: true }).click();
  await expect(page).toHaveURL(/wines\/private-/);
  await page.goBack();
  await expect(own).toHaveText([/Reserve Cabernet 2016Ridge/]);
  await expect(keep).toHaveCount(0);

  await screen.getByRole('textbox', { name: 'Search wines' }).fill('ridge resreve');
  await expect(screen.getByRole('button', { name: 'Correct the words' })).toHaveCount(0);
  await expect(own).toHaveText([/Reserve Cabernet 2016Ridge/]);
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
