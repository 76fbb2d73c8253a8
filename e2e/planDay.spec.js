import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { DAY } from '#core/valley/time.js';
import { seedDemo } from '../server/demo/seed.js';
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { button } from './support/button.js';
import { bookedPlaces, DAY_VALLEY, NAMES, openDay, placesOf, stopCard, TOMORROW } from './support/day.js';
import { expect, expectAccessible, moveTo, openAs, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

test.use({ timezoneId: 'America/Los_Angeles', serverOptions: { catalog: DAY_VALLEY } });

const expectPlaces = (page, places) => expect.poll(() => placesOf(page)).toEqual(places);
const dialog = (page) => page.getByRole('dialog');

/** The page itself counts the taps, so that a test cannot leave one out. */
async function tapCounter(page) {
  await page.addInitScript(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => (globalThis.taps += 1), true);
  });
  return () => page.evaluate(() => globalThis.taps);
}

test.describe('in the demo', () => {
  test.use({ serverOptions: { seed: seedDemo } });

  test('a couple with different tastes books a day with lunch, and a guest gets an answer, in few taps', async ({
    page,
    server,
    newDevice,
  }) => {
    const me = await aPayer(server);
    await me.put('/taste-profile', { sweetness: 1, body: 5, acidity: 3, tannin: 4, oak: 4, styles: ['red'] });
    const profile = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 1, styles: ['white'] };
    await me.post('/companions', { name: 'Sam', profile });
    const taps = await tapCounter(page);
    await openAs(page, me);
    await expect(screenOf(page).getByText('Your best winery match')).toBeInViewport();
    await page.getByRole('radio', { name: 'Us' }).click();
    await button(page, /^Plan a day/).click();
    await expect(screenOf(page).getByText(/^Sam: (Top|Good) match$/)).toHaveCount(3);
    await expect(screenOf(page).getByText(/^You: (Top|Good) match$/)).toHaveCount(3);
    const places = await placesOf(page);
    for (const [index, place] of places.entries())
      await expect(page.getByRole('img', { name: `Stop ${index + 1}: ${place}` })).toBeVisible();
    await button(page, 'Book the day').click();
    await button(page, /^Pay \$/).click();
    await expect(screenOf(page).getByText('Your day is booked', { exact: true })).toBeVisible();
    expect(await taps()).toBe(4);
    const { bookings } = (await me.get('/bookings')).body;
    expect(bookings.map(({ providerName }) => providerName)).toEqual(places);
    expect(bookings.filter(({ providerType }) => providerType === 'dining')).toHaveLength(1);

    const guest = await newDevice();
    const guestTaps = await tapCounter(guest);
    await guest.goto('/');
    await expect(screenOf(guest).getByText('Highest-rated winery')).toBeInViewport();
    await button(guest, /^Plan a day/).click();
    await expect(button(guest, 'Book the day')).toBeEnabled();
    expect(await guestTaps()).toBe(1);
  });
});

test('a stop is swapped, locked, dropped and added from the map, and the day outlasts a restart and sign-in', async ({
  page,
  server,
}) => {
  const [first, lunch, second, third] = await openDay(page);
  await button(page, `Swap: ${first}`).click();
  const alternative = dialog(page)
    .getByRole('button', { name: /driving$/ })
    .last();
  const words = await alternative.textContent();
  const swapped = NAMES.find((name) => words.includes(name));
  await alternative.click();
  await expectPlaces(page, [swapped, lunch, second, third]);
  await expect(page.getByRole('radio', { name: /^Your day/ })).toBeChecked();

  await button(page, `Drop: ${second}`).click();
  await expectPlaces(page, [swapped, lunch, third]);
  await button(page, 'Undo').click();
  await expectPlaces(page, [swapped, lunch, second, third]);

  // New wishes plan the day again around what is locked.
  await button(page, `Lock: ${swapped}`).click();
  await button(page, /2 guests · from Yountville/).click();
  await button(dialog(page), 'Decrease: Tastings').click();
  await dialog(page).getByRole('radio', { name: 'A free hour' }).click();
  await button(page, 'Show days').click();
  await expectPlaces(page, [swapped, 'Lunch on your own', expect.any(String)]);
  await button(page, /^Find a table/).click();
  await button(dialog(page), /Fig Cafe/).click();
  await expectPlaces(page, [swapped, lunch, expect.any(String)]);

  const before = await placesOf(page);
  const added = NAMES.findLast((name) => !before.includes(name));
  await button(page, 'Add from the map').click();
  await page.getByRole('textbox').fill(added);
  await page.getByRole('group', { name: /^Map/ }).getByRole('button', { name: added }).click();
  await button(page, `Add to day: ${added}`).click();
  await expect(button(page, `Unlock: ${added}`)).toBeVisible();
  const day = await placesOf(page);
  expect(day.filter((place) => place !== added)).toEqual(before);

  // With no gap left, another takes the place of the one stop that is not locked.
  const unlocked = before.at(-1);
  const another = NAMES.findLast((name) => !day.includes(name));
  await moveTo(page, `/day?add=${another}`);
  await expect(page.getByText(`Added ${another} in place of ${unlocked}`)).toBeVisible();
  await button(page, 'Undo').click();

  await page.reload();
  await expectPlaces(page, day);
  await button(page, 'Plan the next day').click();
  await expect(screenOf(page).getByText(/^Sunday, June 13/)).toBeVisible();
  await expect(stopCard(page, 'Lunch on your own')).toBeVisible();
  expect((await placesOf(page)).filter((place) => day.includes(place))).toEqual([]);

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Book the day').click();
  await button(page, 'Sign in to book').click();
  const me = await server.signIn({ email: 'pat@example.com' });
  await signInByCode(page, server, { email: 'pat@example.com' });
  await button(page, 'Add a demo card').click();
  await page.getByRole('checkbox', { name: 'Add this driver' }).click();
  await expectAccessible(page);
  await button(page, 'Pay $760').click();
  await expect(screenOf(page).getByText('Your day is booked', { exact: true })).toBeVisible();
  expect(await bookedPlaces(me)).toEqual(['Valley Cars', ...day]);

  await button(page, 'See my trip').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/"slotId|Fig Cafe/);
});

test('a kept day copes with a seat that has gone, and with its date passing', async ({ page, server }) => {
  const [first, ...rest] = await openDay(page);
  await button(page, `Lock: ${first}`).click();
  await (await aPayer(server)).book(slotAt(first, TOMORROW, '10:30'));
  await page.reload();
  await expect(stopCard(page, first)).toContainText('No longer available');
  await expect(button(page, 'Book the day')).toBeDisabled();
  await button(page, 'Replace it').click();
  await expectPlaces(page, [expect.not.stringMatching(first), ...rest]);
  await expect(button(page, 'Book the day')).toBeEnabled();

  server.clock.advance(3 * DAY);
  await page.reload();
  await expect(screenOf(page).getByText(/you were planning has passed/)).toBeVisible();
  await expect(screenOf(page).getByText(/^Tuesday, June 15/)).toBeVisible();

  await button(page, /2 guests · from/).click();
  await button(dialog(page), 'Increase: Party size').click();
  await button(page, 'Show days').click();
  await expect(screenOf(page).getByText(/Too little has room for this party/)).toBeVisible();
  await button(page, 'Plan for 2 guests').click();
  await expect(button(page, 'Book the day')).toBeEnabled();
});

test('a day starts from the hotel, and it and the trip are shared as text and as a calendar file', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = async () => {
    await button(page, 'Share as text').click();
    await expect(dialog(page)).toHaveCount(0);
    return page.evaluate(() => navigator.clipboard.readText());
  };
  async function events() {
    const download = page.waitForEvent('download');
    await button(page, 'Share a calendar file').click();
    const file = new ICAL.Component(ICAL.parse(await readFile(await (await download).path(), 'utf8')));
    return file
      .getAllSubcomponents('vevent')
      .map((event) =>
        ['dtstart', 'summary', 'status'].map((name) => event.getFirstPropertyValue(name)).join(' '),
      );
  }
  const me = await aPayer(server);
  await me.book(slotAt('room', '2027-06-18', '15:00'), { nights: 2 });
  await me.book(slotAt('Alder', '2027-06-18', '13:30'), { notes: 'A secret' });
  await openAs(page, me, '/trip');
  await button(page, 'Share').click();
  const trip = await copied();
  expect(trip).toContain('\n\n3:00 PM · Check in · Garden Room at Millrace Inn\n1 Silverado Trail');
  expect(trip).toContain('Sunday, June 20');
  expect(trip).not.toMatch(/secret|\$/);
  await button(page, 'Share').click();
  await dialog(page).getByRole('radio', { name: 'Fri, Jun 18' }).click();
  expect(await events()).toEqual([
    '2027-06-18T20:30:00Z Estate Tasting, Alder CONFIRMED',
    '2027-06-18T22:00:00Z Check in: Garden Room, Millrace Inn CONFIRMED',
  ]);
  await button(page, 'Share').click();
  expect(await events()).toHaveLength(3);

  await button(page, 'Plan a day').click();
  await expect(button(page, /^Sat, Jun 19 · 2 guests · from Millrace Inn/)).toBeVisible();
  await expect(stopCard(page, 'Fig Cafe')).toBeVisible();
  expect(await placesOf(page)).not.toContain('Alder');
  await button(page, 'Share this day').click();
  expect(await copied()).toContain('12:00 PM · Terrace Lunch at Fig Cafe · not booked yet');
  await button(page, 'Share this day').click();
  expect(await events()).toContain('2027-06-19T19:00:00Z Terrace Lunch, Fig Cafe TENTATIVE');
});
