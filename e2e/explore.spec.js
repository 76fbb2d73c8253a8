import { anOffering, aWinery } from '../server/test/support/factories.js';
import { DESKTOP } from './support/browser.js';
import {
  cardOf,
  drag,
  listOf,
  mapOf,
  markerNames,
  markerOf,
  markersOf,
  rowNames,
  rowOf,
} from './support/explore.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const BOLD_REDS = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

function recordRequests(page) {
  const paths = [];
  // The app listens for changes whatever the traveler does.
  page.on('request', (request) => request.url().endsWith('/api/changes') || paths.push(request.url()));
  return paths;
}

test('acceptance check 3: price $ and seated leave only matching wineries, in the list and on the map', async ({
  page,
}) => {
  // The first request that the server holds open comes once the start's are done.
  const listening = page.waitForRequest((request) => request.postData()?.includes('known'));
  await page.goto('/explore');
  await expect(markersOf(page)).toHaveCount(4);
  await expect(button(page, 'Find my matches')).toBeVisible();
  await expectAccessible(page);

  await listening;
  const requests = recordRequests(page);
  await button(page, 'Filters').click();
  await tick(page, '$');
  await expect(button(page, 'Show 2 wineries')).toBeVisible();
  await tick(page, 'Seated');
  await expectAccessible(page);
  await button(page, 'Show 1 winery').click();
  await expect.poll(() => markerNames(page)).toEqual(['Fog Hollow Vineyards']);
  await drag(page, [60, 420], [20, -40]);
  await button(page, 'Zoom out').click();
  await expect(page).toHaveURL(/priceTier=1&tastingType=seated&at=/);
  expect(requests.filter((url) => !url.includes('/_expo/'))).toEqual([]);

  await choose(page, 'List');
  await expect.poll(() => rowNames(page)).toEqual(['Fog Hollow Vineyards']);
  await expectAccessible(page);

  const link = page.url();
  await rowOf(page, /Fog Hollow/).click();
  await expect(page).toHaveURL(/\/wineries\/fogline\?/);
  await page.goBack();
  await expect(page).toHaveURL(link);
  await page.reload();
  await expect.poll(() => rowNames(page)).toEqual(['Fog Hollow Vineyards']);

  await button(page, 'Filters, 2 in use').click();
  await tick(page, 'Cave');
  await page.keyboard.press('Escape');
  await expect(screenOf(page).getByText('Without $, there is 1 winery.')).toBeVisible();
  await button(page, 'Remove $').click();
  await expect.poll(() => rowNames(page)).toEqual(['Larkspur Bench Cellars']);
  await button(page, 'Remove filter: Cave').click();
  const search = page.getByRole('textbox', { name: 'Search by winery or town' });
  await search.pressSequentially('pa');
  await search.press('Home');
  await page.keyboard.type('na');
  await expect(search).toHaveValue('napa');
  await expect.poll(() => rowNames(page)).toEqual(['Fog Hollow Vineyards']);
});

test('the card opens each time, keeps its pin in view, steps to neighbors, and is two taps from the slots', async ({
  page,
  server,
}) => {
  const traveller = await server.signIn();
  await traveller.put('/taste-profile', BOLD_REDS);
  await openAs(page, traveller, '/explore');
  await expect(page.getByRole('list', { name: 'Legend' })).toBeVisible();

  await mapOf(page).click({ position: { x: 30, y: 300 } });
  await markerOf(page, 'Larkspur Bench Cellars, Top match').click();
  const larkspur = cardOf(page, 'Larkspur Bench Cellars');
  await expect(larkspur.getByText('Next available: Today, 10:00 AM')).toBeInViewport();
  await expect(larkspur.getByText('Top match')).toBeVisible();
  await expectAccessible(page);

  const { x, y } = await larkspur.boundingBox();
  await drag(page, [x + 180, y - 8], [0, 260]);
  await expect(larkspur).toBeHidden();

  await markerOf(page, /Fog Hollow/).click();
  const fog = cardOf(page, 'Fog Hollow Vineyards');
  await expect(fog.getByText('$35 per person · Garden Tasting')).toBeInViewport();
  const clearance = async () =>
    (await fog.boundingBox()).y - (await markerOf(page, /Fog Hollow/).boundingBox()).y;
  await expect.poll(clearance).toBeGreaterThan(60);

  await button(page, 'Next winery').click();
  await expect(larkspur).toBeVisible();
  await button(page, 'Next winery').click();
  await expect(markerOf(page, /Quail Gate/)).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Details').click();
  await expect(page).toHaveURL(/\/wineries\/quail\?/);
  await page.goBack();
  await expect(page.getByRole('group', { name: '3 of 4' })).toBeInViewport();
  await button(page, 'Details').press('Escape');
  await expect(cardOf(page, 'Quail Gate Winery')).toBeHidden();

  await markerOf(page, /Larkspur/).focus();
  await page.keyboard.press('Enter');
  await expect(larkspur).toBeFocused();
  await larkspur.getByRole('button', { name: 'Book' }).click();
  await expect(screenOf(page).getByRole('radio', { name: /10:00 AM/ })).toBeChecked();
});

test('a day and a party keep only wineries with room, and say so when that cannot be checked', async ({
  page,
  server,
  context,
}) => {
  await server.addToCatalog({
    offerings: [anOffering({ id: 'long-table', providerId: 'quail', maxParty: 8, times: ['12:30'] })],
  });
  await page.goto('/explore?view=list&partySize=6');
  await button(page, 'Day and guests').click();
  await choose(page, 'Saturday, June 12');
  await expect(button(page, 'Show 3 wineries')).toBeVisible();
  await button(page, 'Increase: Party size').click();
  await button(page, 'Show 1 winery').click();
  await expect(rowOf(page, /Quail Gate.*\$\d+ per person.*12:30 PM/)).toBeVisible();

  await button(page, 'Remove filter: Tomorrow').click();
  await context.setOffline(true);
  await button(page, 'Open today').click();
  await expect(screenOf(page).getByText('Availability could not be checked.')).toBeVisible();
  await button(page, 'Search any day').click();
  await expect.poll(() => rowNames(page)).toEqual(['Quail Gate Winery']);
});

test.describe('in a crowd', () => {
  const number = (at) => String(at).padStart(2, '0');
  const rooms = (count, label, lat, lng) =>
    Array.from({ length: count }, (_, index) => aWinery({ name: `${label} ${number(index)}`, lat, lng }));
  const providers = [
    ...rooms(3, 'Oxbow Room', 38.299, -122.286),
    ...rooms(43, 'Hall Room', 38.58, -122.58),
    aWinery({ name: 'Twin East', lat: 38.44, lng: -122.4, priceTier: 4 }),
    aWinery({ name: 'Twin West', lat: 38.44, lng: -122.4007, priceTier: 4 }),
  ];
  test.use({ serverOptions: { catalog: { providers } } });

  test('clusters keep their identity, zoom to their members, or list those on one spot', async ({ page }) => {
    await page.goto('/explore');
    await expect
      .poll(() => markerNames(page))
      .toEqual(['2 wineries near Oakville', '3 wineries near Napa', '43 wineries near Calistoga']);

    await markersOf(page).evaluateAll((markers) =>
      markers.forEach((marker) => (marker.dataset.seen = 'before')),
    );
    await drag(page, [60, 520], [20, 0]);
    await page.getByRole('button', { name: 'Filters' }).click();
    await tick(page, '$$');
    await button(page, 'Show 46 wineries').click();
    await expect(markersOf(page)).toHaveCount(2);
    await expect(mapOf(page).locator('[data-seen]')).toHaveCount(2);
    await button(page, 'Remove filter: $$').click();

    for (const [count, name] of [
      [3, /^Oxbow Room/],
      [43, /^Hall Room/],
    ]) {
      await markerOf(page, new RegExp(`^${count} wineries`)).click();
      await expect(page.getByRole('dialog').getByRole('button', { name })).toHaveCount(count);
      await page.keyboard.press('Escape');
    }

    await markerOf(page, /^2 wineries/).focus();
    await page.keyboard.press('Enter');
    await expect.poll(() => markerNames(page)).toEqual(['Twin East', 'Twin West']);
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveAccessibleName(/^Twin/);
  });

  test('the list keeps its place on the way back, and a new sort starts from its first row', async ({
    page,
  }) => {
    await page.goto('/explore?view=list');
    const firstRow = async () => (await rowNames(page))[0];
    await expect.poll(firstRow).toBe('Twin East');
    await rowOf(page, /Twin West/).hover();
    await page.mouse.wheel(0, 2900);
    await expect.poll(firstRow).toMatch(/^Hall Room/);
    await expect(rowOf(page, /Twin East/)).not.toBeInViewport();
    const [, , opened] = await rowNames(page);
    await rowOf(page, opened).click();
    await expect(page).toHaveURL(/wineries/);
    await page.goBack();
    await expect.poll(() => rowNames(page)).toContain(opened);

    await page.mouse.wheel(0, -60);
    await choose(page, 'Name');
    await expect.poll(firstRow).toBe('Hall Room 00');
  });
});

test('on a wide screen the list and the map stand side by side, share a choice, and keep a shortlist', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  await page.goto('/explore');
  const ground = (row) => row.evaluate((element) => getComputedStyle(element).backgroundColor);
  const plain = await ground(rowOf(page, /Quail Gate/));
  await markerOf(page, /Quail Gate/).hover();
  await expect.poll(() => ground(rowOf(page, /Quail Gate/))).not.toBe(plain);

  await rowOf(page, /Toyon Flat/).click();
  await expect(markerOf(page, /Toyon Flat/)).toHaveAttribute('aria-pressed', 'true');
  await expect(cardOf(page, 'Toyon Flat Winery').getByText('No tastings to book here yet')).toBeVisible();
  await listOf(page).getByRole('checkbox', { name: 'Save Fog Hollow Vineyards' }).click();
  await expectAccessible(page);

  await page.goto('/explore?at=38.48,-122.44,13');
  await tick(page, 'In the map’s area');
  await expect.poll(() => rowNames(page)).toEqual(['Larkspur Bench Cellars', 'Quail Gate Winery']);
  await button(page, 'Saved').click();
  await mapOf(page).locator('..').getByRole('button', { name: 'Show all' }).click();
  await expect.poll(() => rowNames(page)).toEqual(['Fog Hollow Vineyards']);
  await expect(markerOf(page, 'Fog Hollow Vineyards, Saved')).toBeInViewport();
});
