import { generateValley } from '../server/demo/generate.js';
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { anOffering, aWinery } from '../server/test/support/factories.js';
import { cardOf, mapOf, markerOf, markersOf } from './support/explore.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const BOLD_REDS = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const CRISP_WHITES = { sweetness: 2, body: 2, acidity: 5, tannin: 1, oak: 1, styles: ['white'] };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const bestOf = (page) => mapOf(page).locator('button[aria-description^="One of"]');
const bestNames = (page) =>
  bestOf(page).evaluateAll((markers) => markers.map(({ ariaLabel }) => ariaLabel.split(', ')[0]).sort());

/** The labels of those markers that have a corner or their middle under something else, or off the screen. */
const hiddenAmong = (markers) =>
  markers.evaluateAll((all) =>
    all
      .filter((marker) => {
        const { x, y, width, height } = marker.getBoundingClientRect();
        const isOnTop = ([across, down]) =>
          marker.contains(document.elementFromPoint(x + across * width, y + down * height));
        return ![0.25, 0.5, 0.75]
          .flatMap((across) => [0.25, 0.75].map((down) => [across, down]))
          .every(isOnTop);
      })
      .map(({ ariaLabel }) => ariaLabel),
  );

test.describe('in the whole valley', () => {
  test.use({ serverOptions: { catalog: generateValley({ seed: 1 }) } });

  test('the best ten are named and priced at every zoom, and follow the filters and Me or Us', async ({
    page,
    server,
  }) => {
    const traveller = await server.signIn();
    await traveller.put('/taste-profile', BOLD_REDS);
    await traveller.post('/companions', { name: 'Sam', profile: CRISP_WHITES });
    await openAs(page, traveller, '/explore');
    async function tenStandOut() {
      await expect(bestOf(page).locator('..')).toHaveText(Array(10).fill(/\w{3}.*(\$\d+|Free)/));
      await expect.poll(() => hiddenAmong(bestOf(page))).toEqual([]);
      return bestNames(page);
    }
    await expect(markerOf(page, /Top match/)).toHaveCount(10);
    const mine = await tenStandOut();
    await expectAccessible(page);

    await choose(page, 'Us');
    await expect.poll(() => bestNames(page)).not.toEqual(mine);
    await tenStandOut();
    await choose(page, 'Me');
    await expect.poll(() => bestNames(page)).toEqual(mine);

    const marker = markerOf(page, mine[0]);
    const [price] = (await marker.locator('..').textContent()).match(/\$\d+/);
    await marker.click();
    await expect(cardOf(page, mine[0]).getByText(`${price} per person`)).toBeVisible();
    await expect.poll(() => hiddenAmong(marker)).toEqual([]);
    await press(page, 'Close');

    await press(page, 'Filters');
    await page.getByRole('checkbox', { name: 'Standing', exact: true }).click();
    await page.getByRole('button', { name: /^Show \d+ wineries/ }).click();
    await expect.poll(() => bestNames(page)).not.toEqual(mine);
    await tenStandOut();
    await press(page, 'Remove filter: Standing');
    for (const zoom of ['Zoom in', 'Zoom in']) {
      await press(page, zoom);
      await tenStandOut();
    }
  });

  test('with no palate some wineries still stand out, and no notice covers a marker', async ({
    page,
    context,
  }) => {
    await context.grantPermissions([]);
    await page.goto('/explore');
    await expect(screenOf(page).getByText('Location is off')).toBeVisible();
    await expect(page.getByRole('list', { name: 'Legend' })).toHaveText('Most wines listed');
    await expect(bestOf(page)).toHaveCount(10);
    await expect.poll(() => hiddenAmong(markersOf(page))).toEqual([]);
    await press(page, 'Find my matches');
    await expect(mapOf(page)).toBeHidden();
  });
});

test('every booked stop and saved winery is in sight, whatever the filters, and the legend explains them', async ({
  page,
  server,
}) => {
  const byTheInn = { lat: 38.402, lng: -122.361 };
  await server.addToCatalog({
    providers: [
      aWinery({ id: 'bistro', type: 'dining', name: 'Fennel Bistro', ...byTheInn }),
      ...['C', 'A', 'B'].map((letter) => aWinery({ name: `Room ${letter}`, ...byTheInn, priceTier: 4 })),
    ],
    offerings: [anOffering({ id: 'dinner', providerId: 'bistro', times: ['19:00'] })],
  });
  const traveller = await aPayer(server);
  await traveller.book(slotAt('dinner', '2027-06-12', '19:00'));
  await traveller.book(slotAt('aloft-sunrise', '2027-06-12', '06:30'));
  await traveller.book(slotAt('inn-room', '2027-06-12', '15:00'), { nights: 1 });
  await traveller.book(slotAt('larkspur-tasting', '2027-06-13', '10:00'));
  await traveller.put('/saved-wineries/bare');
  await openAs(page, traveller, '/explore');

  const mine = markerOf(page, /in your trip|Saved/);
  await expect(mine).toHaveCount(5);
  await expect.poll(() => hiddenAmong(mine)).toEqual([]);
  await expect(page.getByRole('list', { name: 'Legend' })).toHaveText(/Saved.*In your trip/);

  await markerOf(page, /^3 wineries/).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Room/ })).toHaveText([
    /Room A/,
    /Room B/,
    /Room C/,
  ]);
  await press(page, 'Close');

  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: '$$$$', exact: true }).click();
  await page.getByRole('button', { name: /^Show \d+ wineries/ }).click();
  await expect(mine).toHaveCount(5);
  await expect(markerOf(page, /Toyon Flat/)).toHaveAccessibleDescription('Outside your filters');
  await markerOf(page, /Fennel Bistro/).click();
  await expect(page).toHaveURL(/bookings\//);
});
