import { markerOf, rowNames } from './support/explore.js';
import { expect, screenOf, test } from './support/fixtures.js';

const sectionOf = (page) => screenOf(page).getByRole('group', { name: 'Open today nearby' });
const cardsOf = (page) => sectionOf(page).getByRole('button', { name: /\d:\d\d [AP]M/ });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function placeDevice(context, latitude, longitude) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude });
}

test('without a location, distances are from the valley center, or from a chosen town', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(
    sectionOf(page).getByText('Location is off, so distances are from the valley center.'),
  ).toBeVisible();
  await expect(cardsOf(page)).toHaveText([/Larkspur.*10:00 AM/, /Quail Gate/, /Fog Hollow.*11:00 AM/]);

  await press(page, 'Change');
  await page.getByRole('radio', { name: 'Calistoga' }).click();
  await expect(cardsOf(page)).toHaveText([/Quail Gate/, /Larkspur/]);
  await press(page, 'See all that are open today');
  await expect.poll(() => rowNames(page)).toEqual(['Quail Gate Winery', 'Larkspur Bench Cellars']);
});

test('the position is explained before it is asked for, and never leaves the device', async ({
  page,
  context,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url()));
  await page.goto('/explore');
  await press(page, 'Show where I am');
  await expect(page.getByText('Your position shows which wineries are near you.')).toBeVisible();
  await placeDevice(context, 38.25111, -122.34222);
  await press(page, 'Use my location');
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(markerOf(page, /Fog Hollow/)).toBeInViewport();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(cardsOf(page)).toHaveText([/Fog Hollow.*0\.6 mi/, /Larkspur/]);
  expect(sent.filter((url) => url.includes('38.25'))).toEqual([]);
});

test('a device far away is told so, and one remembered tap browses from the center', async ({
  page,
  context,
  server,
}) => {
  await placeDevice(context, 40.7, -74);
  await page.goto('/');
  await expect(sectionOf(page).getByText('No winery is within 16 mi of you.')).toBeVisible();
  await press(page, 'Browse from the valley center');
  await expect(cardsOf(page)).toHaveCount(3);

  server.clock.set('2027-06-12T03:00:00Z');
  await page.reload();
  await expect(sectionOf(page).getByText('Nothing nearby has a time left today.')).toBeVisible();
  await expect(sectionOf(page).getByText('No winery is within')).toBeHidden();
  await press(page, 'See tomorrow');
  await expect(page.getByRole('button', { name: 'Remove filter: Tomorrow' })).toBeVisible();
});

test('on a fresh install, "Use my location" on Home measures from the device', async ({ page, context }) => {
  await page.goto('/');
  await press(page, 'Set location');
  await placeDevice(context, 38.25111, -122.34222);
  await press(page, 'Use my location');
  await expect(cardsOf(page)).toHaveText([/Fog Hollow.*0\.6 mi/, /Larkspur/]);
  await expect(sectionOf(page).getByText('nearest to you first')).toBeVisible();
});

test('a place chosen from home gives way on arrival, and one chosen in the valley stays', async ({
  page,
  context,
}) => {
  const aMinutePasses = () => page.clock.fastForward('01:01');
  await page.clock.install();
  await page.goto('/');
  await press(page, 'Set location');
  await placeDevice(context, 40.7, -74);
  await press(page, 'Use my location');
  await press(page, 'Browse from the valley center');
  await expect(sectionOf(page).getByText('Distances are from the valley center.')).toBeVisible();

  await placeDevice(context, 38.579, -122.58);
  await aMinutePasses();
  await expect(sectionOf(page).getByText('nearest to you first')).toBeVisible();
  await expect(cardsOf(page)).toHaveText([/Quail Gate/, /Larkspur/]);

  await press(page, 'See all that are open today');
  await press(page, 'From you');
  await page.getByRole('radio', { name: 'Napa', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await aMinutePasses();
  await expect(sectionOf(page).getByText('Distances are from Napa.')).toBeVisible();
  await press(page, 'Change');
  await press(page, 'Use my location');
  await expect(sectionOf(page).getByText('nearest to you first')).toBeVisible();
});
