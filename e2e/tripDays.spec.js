// Trip as its days pass, and as the catalog changes beneath it.
import { MINUTE } from '#core/valley/time.js';
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const rowsOn = (page, name) => screenOf(page).getByRole('group', { name, exact: true }).getByRole('button');

const refuseOnce = (page, path) =>
  page.route(
    (url) => url.pathname.endsWith(path),
    (route) => route.fulfill({ status: 409, json: { error: { code: 'refused', message: 'Not this way.' } } }),
    { times: 1 },
  );

test('a stay is on each of its days, and what was paid holds as they pass', async ({ page, server }) => {
  const traveller = await aPayer(server);
  const stay = (await traveller.book(slotAt('inn-room', '2027-06-15', '15:00'), { nights: 3 })).body.booking;
  await traveller.book(slotAt('fogline-tasting', '2027-06-15', '11:00'));
  const { booking } = (await traveller.book(slotAt('larkspur-tasting', '2028-01-08', '10:00'))).body;
  const costs = screenOf(page).getByText('$1,030 paid for this trip · $170 for later trips');

  await openAs(page, traveller, '/trip');
  await expect(rowsOn(page, 'Tuesday, June 15')).toContainText([
    /11:00 AM.*Fog Hollow Vineyards.*Garden Tasting/,
    /Check in at 3:00 PM.*Millrace Inn.*Garden Room · 3 nights/,
  ]);
  await expect(rowsOn(page, 'Wednesday, June 16')).toContainText([/Night 2 of 3.*Millrace Inn/]);
  await expect(rowsOn(page, 'Thursday, June 17')).toContainText([/Night 3 of 3.*Millrace Inn/]);
  await expect(rowsOn(page, 'Friday, June 18')).toContainText([/Check out by 11:00 AM.*Millrace Inn/]);
  await expect(costs).toBeVisible();
  await expectAccessible(page);
  await rowsOn(page, 'Saturday, January 8, 2028').click();
  await expect(screenOf(page).getByText('Sat, Jan 8, 2028, 10:00 AM')).toBeVisible();
  await expect(screenOf(page).getByText(booking.reference)).toBeVisible();

  server.clock.set('2027-06-17T09:00:00-07:00');
  await server.runJobs();
  await page.goto('/trip');
  await expect(rowsOn(page, 'Today')).toContainText(['Night 3 of 3']);
  await expect(rowsOn(page, 'Tuesday, June 15')).toHaveCount(0);
  await expect(costs).toBeVisible();

  await rowsOn(page, 'Today').click();
  const concierge = await server.signIn({ role: 'concierge' });
  expect((await concierge.post(`/desk/bookings/${stay.id}/cancel`, {})).status).toBe(200);
  await expect(screenOf(page).getByText('$320 of $960 was refunded to your card.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(screenOf(page).getByText('$710 paid for this trip')).toBeVisible();
});

test('a correction reads back pounds as typed, converts them, and can be canceled', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  const { booking } = (await traveller.book(slotAt('aloft-sunrise', '2027-06-12', '06:30'), { partySize: 1 }))
    .body;
  const weight = page.getByLabel(/^Weight in/);
  const switchTo = (name) => page.getByRole('radio', { name }).click();
  await openAs(page, traveller, `/flights/${booking.id}`);
  await page.getByLabel('Name of passenger 1').fill('Jo');
  await weight.fill('20');
  await page.getByRole('checkbox').click();
  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toHaveText('From 44 to 397 lb.');
  await weight.fill('141');
  await refuseOnce(page, '/checkin');
  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText('Not this way.');
  await weight.fill('140');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Check in').click();

  await button(page, 'Correct the details').click();
  await expect(weight).toHaveValue('140');
  await switchTo('kg');
  await expect(weight).toHaveValue('64');
  await switchTo('lb');
  await expect(weight).toHaveValue('140');
  await weight.fill('200');
  await button(page, 'Cancel').click();
  await expect(screenOf(page).getByText('Jo: 140 lb (64 kg)')).toBeVisible();

  await button(page, 'Correct the details').click();
  await switchTo('kg');
  await expect(weight).toHaveValue('64');
  await weight.fill('70');
  await button(page, 'Save').click();
  await button(page, 'Correct the details').click();
  await expect(page.getByLabel('Weight in kg')).toHaveValue('70');
  const [{ checkIn }] = (await traveller.get('/bookings')).body.bookings;
  expect(checkIn.passengers).toEqual([{ name: 'Jo', weightKg: 70 }]);
});

test('an archived winery’s tasting is still rated, and a plan’s error goes with its cause', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(slotAt('fogline-tasting', '2027-06-11', '16:00'));
  server.clock.set('2027-06-12T08:00:00-07:00');
  await server.runJobs();
  const editor = await server.signIn({ role: 'editor' });
  expect((await editor.post('/console/providers/fogline/archive', { revision: 1 })).status).toBe(200);

  await openAs(page, traveller, '/trip');
  await button(page, 'Rate the wines').click();
  await expect(screenOf(page).getByText('Garden Tasting · Fog Hollow Vineyards')).toBeVisible();
  await screenOf(page)
    .getByRole('radio', { name: /^4 stars/ })
    .first()
    .click();
  await expect.poll(async () => (await traveller.get('/ratings')).body.ratings).toMatchObject([{ stars: 4 }]);
  await button(page, 'Done').click();

  await button(page, 'Add a plan').click();
  await page.getByLabel('What').fill('Picnic');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a time');
  await page.getByLabel('Time', { exact: true }).fill('230');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await refuseOnce(page, '/itinerary');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not this way.');
  await page.getByLabel('What').fill('Lunch');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a payment with no answer is in Trip, and turns into its booking by itself', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  const { processor } = server.context;
  const { confirmPayment, cancelPayment } = processor;
  const timeOut = () => Promise.reject(new Error('timed out'));
  processor.confirmPayment = (...order) => confirmPayment(...order).then(timeOut);
  processor.cancelPayment = timeOut;
  await traveller.book(slotAt('larkspur-tasting', '2027-06-15', '10:00'));
  await openAs(page, traveller, '/trip');
  const notice = screenOf(page).getByRole('status').filter({ hasText: '$170' });
  await expect(notice).toContainText('Bench Tasting');

  processor.cancelPayment = cancelPayment;
  server.clock.advance(5 * MINUTE);
  await server.runJobs();
  await expect(rowsOn(page, 'Tuesday, June 15')).toContainText([/Confirmed.*Larkspur Bench Cellars/]);
  await expect(notice).toHaveCount(0);
});
