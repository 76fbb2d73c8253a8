// Booking a day when something goes wrong part-way. Each test ends with what was charged.
import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { addStripeCard } from '../server/test/support/fakeStripe.js';
import { button } from './support/button.js';
import { bookedPlaces, DAY_VALLEY, reviewDay, TOMORROW } from './support/day.js';
import { expect, expectAccessible, screenOf, test as base } from './support/fixtures.js';
import { testWithStripe } from './support/stripe.js';

const test = base.extend({ serverOptions: { catalog: DAY_VALLEY } });
test.use({ timezoneId: 'America/Los_Angeles' });

const shows = (page, words) => expect(screenOf(page).getByText(words)).toBeVisible();
const showsAllBooked = (page) => shows(page, /^Your day is booked$/);
const charges = async (server) => (await payments(server)).sort((a, b) => a - b);
const WHOLE_DAY = [6000, 10000, 10000, 10000];

/** Hands the nth booking that the page sends to `handle`. */
function onBooking(page, nth, handle) {
  let count = 0;
  return page.route('**/api/bookings', (route) =>
    route.request().method() === 'POST' && (count += 1) === nth ? handle(route) : route.fallback(),
  );
}

const changeOffering = (server, id, changes) =>
  server.addToCatalog({
    offerings: [{ ...DAY_VALLEY.offerings.find((other) => other.id === id), ...changes }],
  });

test('a lost seat and a new price are reported, each with something to accept', async ({ page, server }) => {
  const { me, places } = await reviewDay(page, server);
  const [first, lunch] = places;
  await expect(button(page, 'Pay $360')).toBeEnabled();
  await (await aPayer(server)).book(slotAt(first, TOMORROW, '10:30'));
  await changeOffering(server, 'lunch', { price: 3500 });
  await button(page, 'Pay $360').dblclick();

  await shows(page, 'Part of your day is booked');
  await expect(page.getByRole('group', { name: first, exact: true })).toContainText('not charged');
  expect(await bookedPlaces(me)).toEqual(places.slice(2));
  await expectAccessible(page);
  await button(page.getByRole('group', { name: `${lunch} has a new price` }), 'Pay $70').click();
  await shows(page, 'In your trip: 3 of 4 bookings.');
  await button(page.getByRole('group', { name: `In place of ${first}` }), 'Pay $100').click();
  await showsAllBooked(page);
  await shows(page, '$370');
  expect(await bookedPlaces(me)).toEqual([expect.not.stringMatching(first), ...places.slice(1)]);
  // One is the other traveler's.
  expect(await charges(server)).toEqual([7000, 10000, 10000, 10000, 10000]);
});

test('a refused card stops the rest, and another card books only what is left', async ({ page, server }) => {
  const me = await aPayer(server);
  const { paymentMethod: bad } = (await me.post('/payment-methods', { demoCard: 'declined' })).body;
  const { places } = await reviewDay(page, server, me);
  const cards = page.getByRole('radio', { name: /^Card ending/ });
  await cards.filter({ hasNotText: bad.last4 }).click();
  await onBooking(page, 2, (route) =>
    route.fallback({ postData: { ...route.request().postDataJSON(), paymentMethodId: bad.id } }),
  );
  await button(page, 'Pay $360').click();
  await expect(page.getByRole('alert')).toContainText('Fig Cafe: Your card was declined');
  await shows(page, 'In your trip: 1 of 4 bookings.');
  expect(await charges(server)).toEqual([10000]);

  await page.goto('/');
  await button(page, 'Finish booking').click();
  await button(page, 'Pay $260').click();
  await showsAllBooked(page);
  expect(await bookedPlaces(me)).toEqual(places);
  expect(await charges(server)).toEqual(WHOLE_DAY);
});

test('a refusal goes away when another card is chosen', async ({ page, server }) => {
  const me = await aPayer(server);
  const { paymentMethod: bad } = (await me.post('/payment-methods', { demoCard: 'declined' })).body;
  await reviewDay(page, server, me);
  const cards = page.getByRole('radio', { name: /^Card ending/ });
  await cards.filter({ hasText: bad.last4 }).click();
  await button(page, 'Pay $360').click();
  await shows(page, 'Your card was declined');
  await cards.filter({ hasNotText: bad.last4 }).click();
  await expect(screenOf(page).getByText('Your card was declined')).toBeHidden();
  await button(page, 'Pay $360').click();
  await showsAllBooked(page);
  expect(await charges(server)).toEqual(WHOLE_DAY);
});

test('a lost reply and a restart part-way never charge twice', async ({ page, server }) => {
  const { me, places } = await reviewDay(page, server);
  const keys = [];
  await onBooking(page, 2, async (route) => {
    const key = route.request().headers()['idempotency-key'];
    keys.push(key);
    expect(await page.evaluate(() => localStorage['personal:dayOrder'])).toContain(key);
    await route.fetch();
    // With the list out of reach too, only the key can tell that this one was booked.
    await page.route('**/api/bookings', (other) =>
      other.request().method() === 'GET' ? other.fulfill({ json: { bookings: [] } }) : other.fallback(),
    );
    await route.abort();
  });
  await button(page, 'Pay $360').click();
  await shows(page, 'We are checking a booking');
  expect(await bookedPlaces(me)).toEqual(places.slice(0, 2));

  // A card that is added meanwhile becomes the default, but is not the one that was confirmed.
  server.clock.advance(1000);
  await me.post('/payment-methods', { demoCard: 'declined' });
  // Starting again from the plan leads to the same order, not to new keys.
  await page.goto('/day');
  await button(page, 'Book the day').click();
  const repeat = page.waitForRequest(
    (request) => request.url().endsWith('/bookings') && request.method() === 'POST',
  );
  await button(page, 'Check and continue').click();
  expect((await repeat).headers()['idempotency-key']).toBe(keys[0]);
  await showsAllBooked(page);
  expect(await bookedPlaces(me)).toEqual(places);
  expect(await charges(server)).toEqual(WHOLE_DAY);
});

test('a request is named before paying, and is not counted as charged', async ({ page, server }) => {
  const { me } = await reviewDay(page, server);
  await changeOffering(server, 'lunch', { instantBook: false });
  await page.reload();
  await expect(page.getByRole('group', { name: 'Fig Cafe' })).toContainText('A request');
  await button(page, 'Pay $300 and request $60').click();
  await shows(page, 'Your day is held, with requests to be confirmed');
  await expect(page.getByRole('group', { name: 'Fig Cafe' })).toContainText('Pending');
  expect(await bookedPlaces(me)).toHaveLength(4);
  expect(await charges(server)).toEqual(WHOLE_DAY.slice(1));
});

const withStripe = testWithStripe({ catalog: DAY_VALLEY });

withStripe(
  "the day waits for a bank's approval, and then goes on by itself",
  async ({ page, server, stripe }) => {
    server.context.publicUrl = server.url;
    stripe.next.card = 'authenticate';
    const me = await server.signIn();
    await addStripeCard(me);
    const { places } = await reviewDay(page, server, me);
    await button(page, 'Pay $360').click();
    await shows(page, 'Your bank wants you to approve $100');
    await button(page, 'Cancel payment').click();
    await expect(page.getByRole('alert').filter({ hasText: 'not approved at your bank' })).toBeVisible();

    await button(page, 'Pay $360').click();
    await shows(page, 'Your bank wants you to approve $100');
    await page.reload();
    const opened = page.context().waitForEvent('page');
    await button(page, 'Approve at my bank').click();
    await expect((await opened).getByRole('heading', { name: 'You can close this tab' })).toBeVisible();
    server.clock.advance(3000);
    await server.runJobs();
    await shows(page, 'Your bank wants you to approve $60');
    expect(await bookedPlaces(me)).toEqual(places.slice(0, 1));
    const paid = [...stripe.intents.values()].filter(({ status }) => status === 'succeeded');
    expect(paid.map(({ amount }) => amount)).toEqual([10000]);
  },
);
