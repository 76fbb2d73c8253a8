import { aPayer, payments, seatsBooked, slotAt } from '../server/test/support/bookings.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

test.use({ timezoneId: 'Asia/Tokyo' });

const SLOT = slotAt('larkspur-tasting', '2027-06-13', '10:00');
const FORM = '/offerings/larkspur-tasting/book?date=2027-06-13';
const tenOClock = (page) => page.getByRole('radio', { name: /10:00 AM PT/ });

test('acceptance check 1: a newcomer signs in, takes the quiz and gets "For you" cards', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign in').click();
  await signInByCode(page, server, { email: 'newcomer@example.com', year: '2002', name: 'Sam' });
  for (let question = 1; question <= 5; question += 1) {
    await expect(screenOf(page).getByText(`Question ${question} of 6`)).toBeVisible();
    await screenOf(page)
      .getByRole('slider')
      .fill(String([1, 4, 4, 4, 4][question - 1]));
    await button(page, 'Next').click();
  }
  await page.getByRole('checkbox', { name: /^Red/ }).click();
  await button(page, 'See my matches').click();
  const forYou = screenOf(page).getByRole('group', { name: 'For you' }).first();
  await expect(
    forYou.getByRole('button', { name: /Creekside Merlot.*(match|Worth a try)/ }).first(),
  ).toBeVisible();
  await expectAccessible(page);
});

test('acceptance checks 4 and 5: the last two seats are paid for, and the next guest is told "Slot full"', async ({
  page,
  server,
  newDevice,
}) => {
  await (await aPayer(server)).book(SLOT);
  const late = await newDevice({ timezoneId: 'Asia/Tokyo' });
  await openAs(late, await aPayer(server), `${FORM}&partySize=1`);
  await tenOClock(late).click();
  await late.getByLabel('Notes for your host').fill('A birthday');

  await server.signIn({ email: 'guest@example.com' });
  await page.goto(FORM);
  await tenOClock(page).click();
  await button(page, 'Sign in to book').click();
  await signInByCode(page, server, { email: 'guest@example.com' });
  await button(page, 'Add a demo card').click();
  await expect(button(page, 'Pay $170')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Pay $170').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await seatsBooked(server, SLOT)).toBe(4);
  await button(page, 'See my trip').click();
  await expect(screenOf(page).getByText(/June? 13/)).toBeVisible();
  await expect(screenOf(page).getByRole('button', { name: /Bench Tasting/ })).toBeVisible();

  await button(late, 'Pay $85').click();
  await expect(late.getByRole('alert')).toContainText('Slot full');
  await expect(tenOClock(late)).toContainText('full');
  await expect(late.getByLabel('Notes for your host')).toHaveValue('A birthday');
  expect(await payments(server)).toEqual([17000, 17000]);
});

test('acceptance check 6: canceling 48 hours ahead refunds in full and frees the seats', async ({
  page,
  server,
}) => {
  server.clock.set('2027-06-11T17:00:00Z');
  const traveller = await aPayer(server);
  const { booking } = (await traveller.book(SLOT)).body;
  await openAs(page, traveller, `/bookings/${booking.id}`);
  await button(page, 'Cancel booking').click();
  await button(page, 'Cancel and refund $170').click();
  await expect(screenOf(page).getByText('Canceled', { exact: true }).first()).toBeVisible();
  await expectAccessible(page);
  expect(await payments(server, 'refunded')).toEqual([17000]);
  expect(await seatsBooked(server, SLOT)).toBe(0);
});

test('acceptance check 10: balloon check-in is shut 30 hours ahead, and works at 20', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  const { booking } = (await traveller.book(slotAt('aloft-sunrise', '2027-06-13', '06:30'), { partySize: 1 }))
    .body;
  server.clock.set('2027-06-12T07:30:00Z');
  await openAs(page, traveller, `/flights/${booking.id}`);
  await expect(page.getByText('Check-in is not open yet')).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();

  server.clock.set('2027-06-12T17:30:00Z');
  await page.reload();
  await page.getByLabel('Name of passenger 1').fill('Sam');
  await page.getByLabel('Weight in lb').fill('154');
  await page.getByRole('checkbox', { name: /I have read the safety sheet/ }).click();
  await expectAccessible(page);
  await button(page, 'Check in').click();
  await expect(screenOf(page).getByText('Sam: 154 lb (70 kg)')).toBeVisible();
});

test('acceptance check 11: after a cold start with no API, the itinerary reads and Book is disabled', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(SLOT);
  await openAs(page, traveller, '/offerings/larkspur-tasting');
  await expect(button(page, 'Book')).toBeEnabled();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('personal:queries')))
    .toMatch(/"items?".*Bench Tasting|Bench Tasting.*\["itinerary"\]/);

  await page.clock.setSystemTime(server.clock.now());
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/trip');
  await expect(screenOf(page).getByRole('button', { name: /Bench Tasting/ })).toBeVisible();
  await page.goto('/offerings/larkspur-tasting');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(button(page, 'Book')).toBeDisabled();
});

test('deleting an account first shows what is refunded and what is not', async ({ page, server }) => {
  const traveller = await aPayer(server);
  await traveller.book(SLOT);
  await traveller.book(slotAt('fogline-tasting', '2027-06-11', '16:00'));
  await openAs(page, traveller, '/delete-account');
  await expect(page.getByText('$170 refunded')).toBeVisible();
  await expect(page.getByText('$70 not refunded')).toBeVisible();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await payments(server, 'refunded')).toEqual([17000]);
});
