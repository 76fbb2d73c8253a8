// Planning on the map from far away: for a party, on chosen days, around what is already booked.
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { anOffering, aWine, aWinery } from '../server/test/support/factories.js';
import { cardOf, mapOf, markerNames, markerOf, rowNames, rowOf } from './support/explore.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const CRISP = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 1, styles: ['white'], byStyle: {} };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test.use({ timezoneId: 'America/New_York' });

test('four with a dog plan from their hotel, and their day and party reach the booking', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(slotAt('inn-room', '2027-06-12', '15:00'), { nights: 2 });
  await openAs(page, traveller, '/explore');
  await expect(mapOf(page).getByRole('button', { name: 'Millrace Inn, in your trip' })).toBeInViewport();

  await press(page, 'Day and guests');
  await choose(page, 'Saturday, June 12');
  for (let party = 2; party < 4; party += 1) await press(page, 'Increase: Party size');
  await press(page, 'Show 3 wineries');
  await press(page, 'Dog friendly');
  await press(page, 'Next day');
  await choose(page, 'List');
  await expect.poll(() => rowNames(page)).toEqual(['Quail Gate Winery', 'Fog Hollow Vineyards']);
  await press(page, 'Set location');
  await choose(page, 'Millrace Inn');
  await expect(page.getByRole('button', { name: 'From Millrace Inn' })).toBeVisible();

  await rowOf(page, /Fog Hollow.*10 mi.*\$35 per person.*11:00 AM PT/).click();
  await screenOf(page).getByRole('button', { name: /^Book/ }).last().click();
  await expect(screenOf(page).getByRole('radio', { name: 'Sunday, June 13' })).toBeChecked();
  await expect(screenOf(page).getByRole('group', { name: 'Party size' })).toContainText('4');
  await screenOf(page)
    .getByRole('radio', { name: /^4:00 PM PT/ })
    .click();
  await screenOf(page).getByRole('button', { name: /\$140/ }).click();
  await expect(page).toHaveURL(/confirmation/);

  await page.goto('/explore?winery=fogline');
  await expect(markerOf(page, 'Fog Hollow Vineyards, in your trip')).toBeVisible();
  await expect(cardOf(page, 'Fog Hollow Vineyards')).toContainText('Booked: Sun, Jun 13, 4:00 PM PT');
  await expectAccessible(page);
});

test('the Me/Us switch changes the pins', async ({ page, server }) => {
  const traveller = await server.signIn();
  await traveller.put('/taste-profile', BOLD);
  const state = { companions: [{ id: '1', name: 'Samira', coming: true, profile: CRISP }], lastId: 1 };
  await openAs(page, traveller, '/explore', { 'personal:companions': JSON.stringify({ version: 1, state }) });
  const larkspur = markerOf(page, /^Larkspur/);
  await expect(larkspur).toHaveAccessibleName('Larkspur Bench Cellars, Top match');
  const mine = {
    names: await markerNames(page),
    drawing: await larkspur.locator('..').locator('svg').innerHTML(),
  };

  // Larkspur pours only reds, which leaves Samira nothing.
  await choose(page, 'Us');
  await expect(larkspur).toHaveAccessibleName('Larkspur Bench Cellars, A stretch');
  expect(await larkspur.locator('..').locator('svg').innerHTML()).not.toBe(mine.drawing);
  await choose(page, 'Me');
  await expect.poll(() => markerNames(page)).toEqual(mine.names);
});

test.describe('with markup in a name', () => {
  const name = '<img src=x id=planted> & <b>Sons</b>';
  const town = '<i id=planted>Town</i>';
  const providers = [
    aWinery({ id: 'marked', name, town, lat: 38.3, lng: -122.3 }),
    ...[1, 2].map(() => aWinery({ town, lat: 38.55, lng: -122.55 })),
  ];
  const catalog = {
    providers,
    wines: [aWine({ wineryId: 'marked' })],
    offerings: [anOffering({ providerId: 'marked' })],
  };
  test.use({ serverOptions: { catalog } });

  test('pins, clusters, appellations and the card show it as text', async ({ page, context }) => {
    const region = { name: '<u id=planted>Hills</u>', rings: [], nameSpots: [[-122.42, 38.42]] };
    await context.route('**/api/appellations', (route) =>
      route.fulfill({ json: { appellations: [region] } }),
    );
    await page.goto('/explore?at=38.42,-122.42,10.5');
    await expect(mapOf(page).getByText(region.name)).toBeVisible();
    await expect(markerOf(page, `2 wineries near ${town}`)).toBeAttached();
    await expect(markerOf(page, name).locator('..')).toContainText(name);
    await markerOf(page, name).click();
    await expect(cardOf(page, name).getByRole('heading')).toHaveText(name);
    await expect(page.locator('#planted')).toHaveCount(0);
  });
});
