import { anOffering, aWine, aWinery } from '../server/test/support/factories.js';
import { expect, expectAccessible, moveTo, openAs, screenOf, test } from './support/fixtures.js';

const RED_LOVER = { sweetness: 1, body: 5, acidity: 3, tannin: 4, oak: 4, styles: ['red'] };

async function redLover(server) {
  const account = await server.signIn();
  await account.put('/taste-profile', RED_LOVER);
  return account;
}

test('a wine explains its score, and is rated, noted, deleted and brought back', async ({ page, server }) => {
  const me = await redLover(server);
  for (const stars of [4, 4, 5])
    await (await server.signIn()).post('/ratings', { wineId: 'larkspur-cab', stars });
  await server.runJobs();
  await openAs(page, me, '/wines/larkspur-cab');
  const wine = screenOf(page);
  const lines = wine.getByRole('listitem');
  const saved = async () => (await me.get('/ratings')).body.ratings.map(({ stars, note }) => [stars, note]);

  await expect(wine.getByText('4.33 ratings')).toBeVisible();
  await expect(
    wine.getByRole('img', { name: 'Tannin: Grippy, 5 of 5, estimated, you like 4' }),
  ).toBeVisible();
  await expect(wine.getByRole('group', { name: 'Where to taste it' }).getByRole('button')).toHaveText([
    /Bench Tasting/,
    /Cave and Library/,
  ]);
  await expect(wine.getByRole('group', { name: 'Similar wines' })).toContainText('Ridge');
  await wine.getByRole('button', { name: 'How the score adds up' }).click();
  await expect(lines).toHaveText([/5\.00$/, /1 step ÷ 5 attributes-0\.20$/, /reds\+0\.50$/, /5\.30$/]);

  await wine.getByRole('radio', { name: '1 star' }).click();
  await expect(lines.last()).toHaveText(/4\.30$/);
  await wine.getByRole('radio', { name: '5 stars' }).click();
  await expect(lines.last()).toHaveText(/5\.60$/);
  // One more rating is no batch, so the public figure stays.
  await expect(wine.getByText('4.33 ratings')).toBeVisible();

  await wine.getByRole('button', { name: 'Add a note' }).click();
  await page.getByLabel('Your note').fill('x'.repeat(501));
  await expect(page.getByText('A note can have 500 characters, and this has 501.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save note' })).toBeDisabled();
  await page.getByLabel('Your note').fill('Cassis & <b>cedar</b>');
  await page.keyboard.press('Escape');
  await expect(wine.getByText('Cassis & <b>cedar</b>')).toBeVisible();
  await expectAccessible(page);

  await wine.getByRole('button', { name: 'Delete rating' }).click();
  await expect.poll(saved).toEqual([]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(saved).toEqual([[5, 'Cassis & <b>cedar</b>']]);
});

test('a winery puts my wines and my flight first, and cannot be booked offline', async ({
  page,
  context,
  server,
}) => {
  const reserve = { id: 'fogline-reds', providerId: 'fogline', title: 'Pinot Hour', price: 9000 };
  await server.addToCatalog({
    wines: [aWine({ id: 'guest-gamay', varietal: 'Gamay' })],
    offerings: [anOffering({ ...reserve, wineIds: ['fogline-pinot', 'guest-gamay'] })],
  });
  const me = await server.signIn();
  await me.put('/taste-profile', { sweetness: 1, body: 2, acidity: 4, tannin: 1, oak: 2, styles: ['red'] });
  await openAs(page, me, '/wineries/fogline');
  const winery = screenOf(page);

  await expect(winery.getByRole('heading', { name: '2 of 3 suit you' })).toBeVisible();
  await winery.getByRole('button', { name: 'How the score adds up' }).click();
  await expect(winery.getByRole('list', { name: 'How the score adds up' }).getByRole('listitem')).toHaveText([
    /5\.10$/,
    /4\.60$/,
    /4\.00$/,
    /3 wines4\.57$/,
  ]);
  await expect(winery.getByRole('group', { name: 'Wines poured' }).getByRole('button')).toHaveText([
    /Pinot Noir/,
    /Sauvignon Blanc/,
    /Chardonnay/,
  ]);
  await expect(winery.getByRole('group', { name: 'Tastings' }).getByRole('button').first()).toHaveText(
    /Best tasting for you.*Pinot Hour/,
  );
  await winery.getByRole('button', { name: 'Save this winery' }).click();
  await expect(winery.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
  await expectAccessible(page);

  const book = winery.getByRole('button', { name: 'Book Garden Tasting' });
  await context.setOffline(true);
  await expect(book).toBeDisabled();
  await expect(winery.getByRole('button', { name: 'Book', exact: true })).toBeDisabled();
  await context.setOffline(false);
  await book.click();
  await expect(page).toHaveURL(/offerings\/fogline-tasting\/book/);

  await page.goto('/wineries/bare');
  await expect(winery.getByText('Nothing to book here yet')).toBeVisible();
  await expect(winery.getByRole('heading')).toHaveText(['Toyon Flat Winery', 'Tastings']);
  await winery.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page).toHaveURL(/explore\?.*winery=bare/);
});

test('with no signal, a guest is guided to three wines and asked to sign in to rate one', async ({
  page,
  context,
}) => {
  await page.goto('/help-me-choose');
  const screen = screenOf(page);
  await expect(screen.getByRole('button', { name: 'Steak and grill' })).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  for (const name of ['Steak and grill', /Firm tannin/, /Familiar/])
    await screen.getByRole('button', { name }).click();
  const picks = screen.getByRole('group');
  await expect(picks).toHaveCount(3);
  await expect(picks.first()).toHaveText(
    /Cabernet Sauvignon is a classic for steak.*Taste it at Larkspur Bench Cellars/,
  );
  await expectAccessible(page);

  await screen.getByRole('button', { name: 'Steak and grill: change' }).click();
  await screen.getByRole('button', { name: 'Fish and seafood' }).click();
  await screen.getByRole('button', { name: /Any style/ }).click();
  await screen.getByRole('button', { name: /Morning Sauvignon Blanc/ }).click();
  await screen.getByRole('radio', { name: '4 stars' }).click();
  await expect(page).toHaveURL(/sign-in/);
});

test('markup in a winery, a wine and a note stays text wherever they are shown', async ({ page, server }) => {
  // Entities and the placeholders of translated strings must come through as typed too.
  const marked = (word) => `${word} <img src=planted> &amp; {{count}} $t(close)`;
  const [producer, name, note] = ['Cellar', 'Syrah', 'Note'].map(marked);
  await server.addToCatalog({
    providers: [aWinery({ id: 'marked', name: producer, description: marked('About') })],
    wines: [aWine({ id: 'marked-red', wineryId: 'marked', producer, name, tastingNotes: marked('Plum') })],
    offerings: [anOffering({ id: 'marked-flight', providerId: 'marked', wineIds: ['marked-red'] })],
  });
  const me = await redLover(server);
  await me.post('/ratings', { wineId: 'marked-red', stars: 5, note });
  await openAs(page, me);
  const screen = screenOf(page);

  const shown = {
    '/': [producer, name],
    '/wineries/marked': [producer, name, marked('About')],
    '/wines/marked-red': [producer, name, note, marked('Plum')],
    '/ratings': [producer, name, note],
    '/search': [producer, name],
    '/offerings/marked-flight/rate': [producer, name, note],
  };
  for (const [path, texts] of Object.entries(shown)) {
    await moveTo(page, path);
    await expect(page).toHaveURL(path);
    for (const text of texts) await expect(screen.getByText(text).first(), path).toBeVisible();
    await expect(page.locator('img[src=planted]')).toHaveCount(0);
  }
  await expect(screen.getByRole('radiogroup', { name: `Rate ${name} 2021`, exact: true })).toBeVisible();
});
