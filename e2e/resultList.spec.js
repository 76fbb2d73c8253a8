// The explorer's list: what it finds, what its heading says, and what it does when a day cannot be searched.
import { aWinery } from '../server/test/support/factories.js';
import { listOf, markersOf, rowNames, rowOf } from './support/explore.js';
import { expect, screenOf, test } from './support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const searchBox = (page) => page.getByRole('textbox', { name: /^Search by/ });
const words = (page, text) => screenOf(page).getByText(text, { exact: true });

test('grapes, styles and other spellings find wineries, and price puts the cheapest tasting first', async ({
  page,
}) => {
  await page.goto('/explore?view=list');
  await expect(rowOf(page, /Fog Hollow.*Garden Tasting.*\$35 per person.*11:00 AM · 4:00 PM/)).toBeAttached();
  for (const [typed, name] of [
    ['pinot noir', 'Fog Hollow Vineyards'],
    ['saint helena', 'Quail Gate Winery'],
    ['foghollow', 'Fog Hollow Vineyards'],
    ['rose', 'Quail Gate Winery'],
  ]) {
    await searchBox(page).fill(typed);
    await expect.poll(() => rowNames(page)).toEqual([name]);
  }
  await press(page, 'Clear the search');
  await page.getByRole('radio', { name: 'Price' }).click();
  await expect
    .poll(async () => (await rowNames(page)).slice(0, 2))
    .toEqual(['Quail Gate Winery', 'Fog Hollow Vineyards']);
});

test('the Tab key meets every winery in order, down a long list and back up', async ({ page, server }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Estate ${10 + index}`);
  await server.addToCatalog({ providers: names.map((name) => aWinery({ name })) });
  await page.goto('/explore?view=list');
  await searchBox(page).fill('estate');
  await page.getByRole('radio', { name: 'Name' }).click();

  async function heartsMet(key, count) {
    const met = [];
    for (let presses = 0; met.length < count && presses < count * 4; presses += 1) {
      await page.keyboard.press(key, { delay: 50 });
      const label = await page.evaluate(() => document.activeElement.ariaLabel);
      if (label?.startsWith('Save ')) met.push(label.replace('Save ', ''));
    }
    return met;
  }
  await listOf(page).getByRole('checkbox', { name: 'Save Estate 10' }).focus();
  expect(await heartsMet('Tab', 39)).toEqual(names.slice(1));
  expect(await heartsMet('Shift+Tab', 39)).toEqual(names.toReversed().slice(1));
});

test('the controls fold away on scrolling and return, and the heading counts the rows', async ({
  page,
  server,
}) => {
  await server.addToCatalog({
    providers: Array.from({ length: 30 }, () => aWinery({ lat: 38.3, lng: -122.3 })),
  });
  await page.goto('/explore?view=list&at=38.48,-122.44,12');
  await expect(words(page, '34 wineries')).toBeVisible();
  await expect.poll(() => rowNames(page)).not.toEqual([]);
  const rowsAtFirst = (await rowNames(page)).length;
  await listOf(page).hover();
  await page.mouse.wheel(0, 700);
  await expect(searchBox(page)).not.toBeInViewport();
  await expect.poll(async () => (await rowNames(page)).length).toBeGreaterThan(rowsAtFirst + 1);
  await page.mouse.wheel(0, -60);
  await expect(searchBox(page)).toBeInViewport({ ratio: 1 });

  await page.mouse.wheel(0, -700);
  await page.getByRole('checkbox', { name: 'In the map’s area' }).click();
  await expect(words(page, '2 of 34 wineries')).toBeVisible();
  await expect.poll(() => rowNames(page)).toEqual(['Larkspur Bench Cellars', 'Quail Gate Winery']);
});

test('when availability fails the map offers to try again, and stays as it is while that hangs', async ({
  page,
}) => {
  const hanging = [];
  let answer = (route) => route.fulfill({ status: 503, json: { error: { code: 'database_unavailable' } } });
  await page.route('**/api/availability?*', (route) => answer(route));
  await page.goto('/explore');
  await press(page, 'Open today');
  await expect(words(page, 'Availability could not be checked.')).toBeVisible();
  await expect(markersOf(page)).toHaveCount(0);

  answer = (route) => hanging.push(route);
  await press(page, 'Try again');
  await expect(screenOf(page).getByText('Trying again…')).toBeVisible();
  await expect(markersOf(page)).toHaveCount(0);
  await expect.poll(() => hanging.length).toBe(1);
  await hanging[0].continue();
  await expect(words(page, '3 wineries · 2 guests')).toBeVisible();
  await expect(markersOf(page)).toHaveCount(3);
});

test('a day that has passed says so', async ({ page }) => {
  await page.goto('/explore?view=list&date=2027-06-05');
  await expect(screenOf(page).getByText('Sat, Jun 5 has passed.')).toBeVisible();
  await press(page, 'Search today');
  await expect(words(page, '3 wineries · 2 guests')).toBeVisible();
});
