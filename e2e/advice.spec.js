import { anOffering, aWine } from '../server/test/support/factories.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const CRISP = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 1, styles: ['white'] };

const button = (scope, name) => scope.getByRole('button', { name });
const shelfOf = (screen, name) => screen.getByRole('group', { name, exact: true });
const firstOn = (screen, shelf) => shelfOf(screen, shelf).getByRole('button').first();

async function personWith(server, profile) {
  const person = await server.signIn();
  await person.put('/taste-profile', profile);
  return person;
}

test('an avoided grape leaves Home at once, and its wines read "Not for you"', async ({ page, server }) => {
  const screen = screenOf(page);
  await openAs(page, await personWith(server, BOLD));
  await expect(firstOn(screen, 'Wines')).toContainText('Cabernet');
  await firstOn(screen, 'Wines').click();
  await expect(shelfOf(screen, 'Why this match')).toContainText('No wine ranks higher for you');
  await button(screen, 'Back').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(screen, /My palate/).click();
  await button(screen, /You avoid/).click();
  await page.getByRole('checkbox', { name: 'Cabernet Sauvignon' }).click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(button(screen, /You avoid/)).toContainText('Cabernet Sauvignon');
  await button(screen, 'Back').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shelfOf(screen, 'Wines')).toContainText('Merlot');
  await expect(shelfOf(screen, 'Wines')).not.toContainText('Cabernet');
  await button(shelfOf(screen, 'Wineries'), /Larkspur/).click();
  await expect(button(shelfOf(screen, 'Wines poured'), /Cabernet/).first()).toContainText(
    'Not for youYou avoid Cabernet Sauvignon',
  );
});

test('a red lover and a white lover get the tasting that pours both', async ({ page, server }) => {
  await server.addToCatalog({
    wines: [
      aWine({ id: 'syrah', wineryId: 'bare', name: 'Hill Syrah', varietal: 'Syrah' }),
      aWine({ id: 'white', wineryId: 'bare', name: 'Creek Albariño', varietal: 'Albariño', style: 'white' }),
    ],
    offerings: [
      anOffering({ providerId: 'bare', title: 'Reds Only', price: 1000, wineIds: ['syrah'] }),
      anOffering({ providerId: 'bare', title: 'Hill and Creek', wineIds: ['syrah', 'white'] }),
    ],
  });
  const person = await personWith(server, BOLD);
  const screen = screenOf(page);
  await openAs(page, person);
  await expect(firstOn(screen, 'Wineries')).toContainText('Larkspur');

  await screen.getByRole('radio', { name: 'Us' }).click();
  await button(screen, 'Add a companion').click();
  await button(screen, 'Start').click();
  await expect(screen.getByRole('alert')).toContainText('Type a name');
  await screen.getByRole('textbox', { name: 'Name' }).fill('Samira');
  await expectAccessible(page);
  await button(screen, 'Start').click();
  const { styles, ...levels } = CRISP;
  for (const [attribute, level] of Object.entries(levels)) {
    await screen.getByRole('slider', { name: attribute }).fill(String(level));
    await button(screen, 'Next').click();
  }
  await screen.getByRole('checkbox', { name: styles[0] }).click();
  await button(screen, 'Save my palate').click();
  await expect(screen.getByRole('group', { name: 'Samira' })).toContainText('zesty whites');
  await expectAccessible(page);
  await button(screen, 'Choose for us').click();

  await expect(firstOn(screen, 'Tastings to share')).toContainText(
    /Hill and Creek.*You: Top matchSyrahSamira: Top matchAlbariño/,
  );
  await button(screen, /The best tasting for your party/).click();
  await expect(button(screen, /Best tasting for your party/)).toContainText('Hill and Creek');
  await expect(button(screen, /^Reds Only/)).toContainText('Samira: A stretchNo whites to suggest');
  const pours = screen.getByRole('group', { name: 'What each of you would drink' });
  await expect(button(pours, /Samira/)).toContainText('Creek Albariño');
  await button(pours, /Samira/).click();
  await expect(screen.getByRole('group', { name: 'For your group' })).toContainText(
    'You: A stretchSamira: Top match',
  );
  await expectAccessible(page);
  await button(screen, 'Back').click();
  await button(screen, 'Back').click();

  const me = screen.getByRole('radio', { name: 'Me' });
  const { x } = await me.boundingBox();
  await me.click();
  await expect(firstOn(screen, 'Wineries')).toContainText('Larkspur');
  expect(await me.boundingBox()).toMatchObject({ x });
});
