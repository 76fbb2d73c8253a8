import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { anOffering } from '../server/test/support/factories.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

test.use({ timezoneId: 'Asia/Tokyo' });

const today = (page) => screenOf(page).getByRole('group', { name: 'Today' });

test('in Tokyo on the 12th, a slot and a personal plan at 19:00 in the valley are today, 11 June', async ({
  page,
  server,
}) => {
  server.clock.set('2027-06-11T17:30:00-07:00');
  const evening = { id: 'evening', providerId: 'quail', title: 'Evening Pour', times: ['19:00'] };
  await server.addToCatalog({ offerings: [anOffering(evening)] });
  await openAs(page, await aPayer(server), '/offerings/evening/book');
  await expect(page.getByRole('radio', { name: 'Friday, June 11' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '7:00 PM PT' })).not.toBeChecked();
  await page.getByRole('radio', { name: '7:00 PM PT' }).click();
  await expect(page.getByText('Today, 7:00 PM PT')).toBeVisible();
  await expect(page.getByText('Non-refundable: it starts within 24 hours.')).toBeInViewport();
  await button(page, 'Pay $100').evaluate((pay) => [1, 2, 3].forEach(() => pay.click()));
  await button(page, 'See my trip').click();
  expect(await payments(server)).toEqual([10000]);
  await expect(today(page)).toContainText(/Friday, June 11.*7:00 PM PT.*Evening Pour/);

  const title = 'Call <b>home</b> $t(save)';
  await button(page, 'Add a plan').click();
  await page.getByLabel('What').fill(title);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a time, such as 230 for 2:30.');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Time', { exact: true }).fill('700');
  await page.getByLabel('Notes').fill('<script>alert(1)</script>');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(today(page).getByText(`Overlaps with ${title}`)).toBeVisible();

  await today(page).getByText('<script>alert(1)</script>').click();
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('7:00');
  await page.getByLabel('Time', { exact: true }).fill('930');
  await button(page, 'Save').click();
  await today(page).getByText('9:30 PM PT').click();
  await button(page, 'Remove this plan').click();
  await expect(page.getByRole('heading', { name: `Remove “${title}”?` })).toBeVisible();
  await button(page, 'Remove').click();
  await expect(today(page).getByRole('button')).toHaveText([/Evening Pour/]);
});

test('each finished tasting asks once for its wines to be rated, on whichever device', async ({
  page,
  server,
  newDevice,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(slotAt('larkspur-tasting', '2027-06-11', '10:00'));
  await traveller.book(slotAt('fogline-tasting', '2027-06-11', '16:00'));
  await traveller.book(slotAt('quail-bar', '2027-06-12', '10:00'));
  server.clock.set('2027-06-12T08:00:00-07:00');
  await server.runJobs();
  const prompt = (device) => screenOf(device).getByRole('heading', { name: /^How was/ });
  const asked = async () =>
    (await traveller.get('/bookings')).body.bookings.map(({ ratePromptedAt }) => Boolean(ratePromptedAt));

  await openAs(page, traveller, '/trip');
  await expect(prompt(page)).toHaveText('How was Fog Hollow Vineyards?');
  await button(page, 'No thanks').click();
  await expect(prompt(page)).toHaveText('How was Larkspur Bench Cellars?');
  await button(page, 'Rate the wines').click();
  await expect(page).toHaveURL(/offerings\/larkspur-tasting\/rate/);
  await expect.poll(asked).toEqual([true, true, false]);

  const other = await newDevice();
  await openAs(other, traveller, '/trip');
  await expect(screenOf(other).getByRole('button', { name: /All bookings \$240 paid/ })).toBeVisible();
  await expect(prompt(other)).toBeHidden();
});

test('a booking whose answer is lost is checked, and charged once', async ({ page, server }) => {
  await openAs(page, await aPayer(server), '/offerings/aloft-sunrise/book');
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.getByRole('radio', { name: '6:30 AM PT' }).click();
  await expect(button(page, 'Pay $590')).toBeEnabled();
  await page.route('**/api/bookings', loseAnswer);
  await button(page, 'Pay $590').click();
  await expect(page.getByRole('heading', { name: 'We are checking your booking' })).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Check again').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await payments(server)).toEqual([59000]);
});

test('a stay says which way it does not fit: the party, a later night, or the first', async ({
  page,
  server,
}) => {
  const other = await aPayer(server);
  for (const room of [1, 2]) await other.book(slotAt('inn-room', '2027-06-13', '15:00'), { partySize: room });
  await openAs(page, await aPayer(server), '/offerings/inn-room/book?date=2027-06-12&partySize=6');
  await expect(page.getByText('This room sleeps 4. For a party of 6, book more than one.')).toBeVisible();
  await button(page, 'Increase: Nights').click();
  await expect(page.getByText('The night of Sun, Jun 13 has no room left')).toBeVisible();
  await expect(button(page, 'No room on Sun, Jun 13')).toBeDisabled();

  await page.getByRole('radio', { name: 'June 13' }).click();
  await button(page, 'Next available: Mon, Jun 14').click();
  await button(page, 'Pay $640').click();
  await expect(screenOf(page).getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  await expect(screenOf(page).getByText('Wed, Jun 16, 11:00 AM PT')).toBeVisible();
});
