import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const button = (page, name) => screenOf(page).getByRole('button', { name, exact: true });
const box = (page, name) => screenOf(page).getByRole('textbox', { name, exact: true });
const check = (page, name) => screenOf(page).getByRole('checkbox', { name });

async function chooseProvider(page, name) {
  await box(page, 'Provider').fill(name);
  await screenOf(page)
    .getByText(new RegExp(`^${name} `))
    .click();
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText('All changes saved')).toBeVisible();
}

const offeringTitled = ({ context }, wanted) =>
  context.catalog.current.offerings.find(({ title }) => title === wanted);

test('a new offering drops the first winery’s wine, asks about an unclear time, and becomes a stay at a hotel', async ({
  page,
  server,
}) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/console/offerings/new');
  await chooseProvider(page, 'Quail');
  await check(page, /Zinfandel/).click();
  await button(page, 'Change').click();
  await chooseProvider(page, 'Larkspur');
  await box(page, 'Title').fill('Twilight');
  await box(page, 'Price in dollars').fill('90');
  await box(page, 'Capacity').fill('4');
  await check(page, 'Private').click();
  await box(page, 'Start times').fill('2:30 pm, 5:30');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText(/^Give each time its am or pm/)).toBeVisible();
  await box(page, 'Start times').fill('2:30 pm, 5:30 pm');
  await save(page);
  expect(offeringTitled(server, 'Twilight')).toMatchObject({
    wineIds: [],
    private: true,
    slotTemplates: [{ times: ['14:30', '17:30'] }],
  });

  await page.goto('/console/offerings/new');
  await chooseProvider(page, 'Millrace');
  await box(page, 'Title').fill('Attic');
  await box(page, 'Price in dollars').fill('200');
  await box(page, 'Capacity').fill('1');
  await expect(box(page, 'Check-in from')).toHaveValue('3:00 PM');
  await expect(box(page, 'Check-out by')).toHaveValue('11:00 AM');
  await save(page);
  expect(offeringTitled(server, 'Attic')).toMatchObject({ priceUnit: 'night', checkOut: '11:00' });
});

test('an editor closes a date, changes a launch site, and chooses to update who is booked', async ({
  page,
  server,
}) => {
  const payer = await aPayer(server);
  const { booking } = (await payer.book(slotAt('aloft-sunrise', '2027-06-14', '06:30'))).body;
  const site = async () => (await payer.get(`/bookings/${booking.id}`)).body.booking.balloon.launchSite;

  await openAs(page, await server.signIn({ role: 'editor' }), '/console/offerings/aloft-sunrise');
  await box(page, 'Launch site').fill('The orchard');
  await screenOf(page)
    .getByRole('radio', { name: /^Monday, June 14/ })
    .click();
  await save(page);
  await expect(screenOf(page).getByText(/^1 booking falls on a closed date/)).toBeVisible();
  await expect(screenOf(page).getByText('1 booking has the earlier details')).toBeVisible();
  await expectAccessible(page);
  expect(await site()).toBe('The field behind Millrace Inn');

  await button(page, 'Update and email').click();
  await expect(screenOf(page).getByText(/has the earlier details/)).toBeHidden();
  expect(await site()).toBe('The orchard');

  await button(page, 'Reopen Mon, Jun 14, 2027').click();
  await save(page);
  expect(offeringTitled(server, 'Sunrise Flight').closedDates).toEqual([]);
});
