// The demo valley from end to end: a traveler in New York plans three days, and a concierge works the morning of the flight.
import { scheduledSlots } from '#core/booking/schedule.js';
import { sum } from '#core/collections.js';
import { valleyTime } from '#core/valley/time.js';
import { seedDemo } from '../server/demo/seed.js';
import { payments } from '../server/test/support/bookings.js';
import { DESKTOP } from './support/browser.js';
import { button } from './support/button.js';
import { rowOf } from './support/explore.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

test.use({ timezoneId: 'America/New_York', serverOptions: { seed: seedDemo } });

const [FRIDAY, SATURDAY, SUNDAY] = ['2027-06-18', '2027-06-19', '2027-06-20'];
const NAME = 'Jo <i>Lee</i>';
const DOG = 'We bring a <b>beagle</b> & {{his}} bowl';
const FOG = '<img src=x> Fog on the valley floor';
const TASTINGS = [
  { date: FRIDAY, time: '11:00', chip: '11:00 AM PT', instantBook: true },
  { date: FRIDAY, time: '14:00', chip: '2:00 PM PT', instantBook: true },
  { date: SATURDAY, time: '11:00', chip: '11:00 AM PT', instantBook: false },
  { date: SATURDAY, time: '14:00', chip: '2:00 PM PT', instantBook: true },
  { date: SUNDAY, time: '14:00', chip: '2:00 PM PT', instantBook: false },
];

const group = (page, name) => screenOf(page).getByRole('group', { name, exact: true });
const text = (page, words) => screenOf(page).getByText(words);
const day = (page, date) => page.getByRole('radio', { name: `June ${Number(date.slice(8))}` });
const dollars = (cents) => `$${(cents / 100).toLocaleString('en-US')}`;

/** A tasting for four at a different dog-friendly winery, for each of TASTINGS. */
function chooseTastings({ offerings, providerById }) {
  const visited = new Set();
  return TASTINGS.map((wish) => {
    const fits = (slot) => valleyTime(Date.parse(slot.start)) === wish.time && slot.capacity >= 4;
    const offering = offerings.find(
      (one) =>
        !visited.has(one.providerId) &&
        providerById.get(one.providerId).amenities.includes('dog friendly') &&
        one.instantBook === wish.instantBook &&
        one.maxParty >= 4 &&
        one.durationMin <= 120 &&
        scheduledSlots(one, wish.date).some(fits),
    );
    visited.add(offering.providerId);
    return {
      ...wish,
      ...offering,
      total: offering.price * 4,
      winery: providerById.get(offering.providerId).name,
    };
  });
}

async function openService(page, kind, title) {
  await button(page, kind).click();
  await screenOf(page).getByRole('button', { name: title }).click();
  await button(page, 'Book').click();
}

async function finish(page, action) {
  await button(page, action).click();
  await button(page, 'See my trip').click();
}

async function planThreeDays(page, tastings) {
  await openService(page, 'Stay', /^Loft Suite/);
  await button(page, 'Increase: Party size').click({ clickCount: 2 });
  await button(page, 'Increase: Nights').click();
  await day(page, FRIDAY).click();
  await expect(text(page, 'Sun, Jun 20, 11:00 AM PT')).toBeVisible();
  await expect(text(page, 'Full refund if canceled by Tue, Jun 15, 3:00 PM PT.')).toBeInViewport();
  await page.getByLabel('Notes for your host').fill(DOG);
  await button(page, 'Add a demo card').click();
  await finish(page, 'Pay $918');

  // From here on the party and the card are never entered again, and the date only when it changes.
  let date = FRIDAY;
  for (const tasting of tastings) {
    await button(page, 'Tasting').click();
    await page.getByRole('radio', { name: 'List', exact: true }).click();
    await page.getByRole('textbox', { name: 'Search by winery or town' }).fill(tasting.winery);
    await rowOf(page, tasting.winery).first().click();
    await button(page, `Book ${tasting.title}`).click();
    await expect(day(page, date)).toBeChecked();
    if (date !== tasting.date) await day(page, (date = tasting.date)).click();
    await page.getByRole('radio', { name: tasting.chip, exact: true }).click();
    await button(page, 'Use my last note').click();
    await finish(page, `${tasting.instantBook ? 'Pay' : 'Send request ·'} ${dollars(tasting.total)}`);
  }

  await openService(page, 'Balloon', /^Golden Hour Flight/);
  await day(page, SATURDAY).click();
  await expect(text(page, 'Sat, Jun 19, 5:15 PM PT')).toBeVisible();
  await finish(page, 'Pay $1,300');

  await openService(page, 'Table', /^Hearth Dinner/);
  await page.getByRole('radio', { name: '7:00 PM PT, overlaps another plan' }).click();
  await expect(text(page, '6:00 PM PT · Golden Hour Flight at Morning Thermal Balloons')).toBeVisible();
  await expectAccessible(page);
  await day(page, FRIDAY).click();
  await page.getByRole('radio', { name: '7:00 PM PT', exact: true }).click();
  await finish(page, 'Pay $312');
}

async function checkIn(page) {
  await screenOf(page)
    .getByRole('button', { name: /Golden Hour Flight.*Check-in is open/ })
    .click();
  await expect(page.getByLabel('Name of passenger 1')).toHaveValue(NAME);
  for (const [at, pounds] of [154, 132, 198, 176].entries()) {
    const passenger = group(page, `Passenger ${at + 1}`);
    if (at) await passenger.getByLabel(/^Name/).fill(`Friend ${at}`);
    await passenger.getByLabel('Weight in lb').fill(String(pounds));
  }
  await page.getByRole('checkbox', { name: /I have read the safety sheet/ }).click();
  await button(page, 'Check in').click();
  await expect(text(page, `${NAME}: 154 lb (70 kg)`)).toBeVisible();
}

test('four people and a dog plan three days from New York, and fog grounds their balloon', async ({
  page,
  server,
  newDevice,
}) => {
  test.slow();
  const tastings = chooseTastings(server.context.catalog.current);
  const [wanted, refused] = tastings.filter(({ instantBook }) => !instantBook);
  const paid = [91800, 130000, 31200, ...tastings.filter((one) => one.instantBook).map(({ total }) => total)];
  const traveller = await server.signIn({ displayName: NAME });
  await openAs(page, traveller, '/trip');
  await planThreeDays(page, tastings);

  await expect(group(page, 'Friday, June 18').getByRole('button')).toContainText([
    tastings[0].winery,
    tastings[1].winery,
    'Loft Suite',
    'Hearth Dinner',
  ]);
  await expect(group(page, 'Saturday, June 19').getByRole('button')).toContainText([
    /Pending/,
    tastings[3].winery,
    'Meet at 5:15 PM PT',
    'Night 2 of 2',
  ]);
  await expect(text(page, /Overlaps/)).toHaveCount(0);
  await expect(text(page, `${dollars(sum(paid))} paid for this trip`)).toContainText(
    `${dollars(wanted.total + refused.total)} to pay once confirmed`,
  );
  const { bookings } = (await traveller.get('/bookings')).body;
  expect(bookings.map(({ partySize }) => partySize)).toEqual(Array(8).fill(4));
  expect(bookings.filter(({ notes }) => notes === DOG)).toHaveLength(6);
  expect((await payments(server)).sort()).toEqual([...paid].sort());

  await button(page, 'Concierge').click();
  await page.getByRole('textbox', { name: 'Message' }).fill(`${DOG}. Lunch on Sunday?`);
  await page.keyboard.press('Enter');

  const desk = await newDevice({ viewport: DESKTOP, timezoneId: 'America/Los_Angeles' });
  await openAs(desk, await server.signIn({ role: 'concierge' }), '/desk');
  const request = ({ winery }) =>
    group(desk, 'Pending requests').getByRole('group').filter({ hasText: winery });
  await expect(request(wanted)).toContainText(NAME);
  await expect(request(wanted)).toContainText(`4 guests · ${dollars(wanted.total)}“${DOG}”`);
  await button(request(wanted), `Confirm and charge ${dollars(wanted.total)}`).click();
  await group(desk, 'Inbox')
    .getByRole('button', { name: `${NAME} ${DOG}` })
    .click();
  await button(request(refused), 'Decline').click();
  await desk.getByLabel('Reason (optional)').fill('Closed for a wedding');
  await button(desk, 'Decline request').click();
  await expect(group(desk, 'Sunday, June 20')).toContainText('Declined');

  await button(desk, 'Propose a booking').click();
  await desk.getByLabel('Offering or provider').fill('helena patio lunch');
  await desk.getByRole('button', { name: /La Cuadrilla/ }).click();
  await day(desk, SUNDAY).click();
  await desk.getByRole('radio', { name: '1:00 PM' }).click();
  await button(desk, 'Propose for $128').click();
  await expect(text(page, 'Sun, Jun 20, 1:00 PM PT')).toBeVisible();
  await button(page, 'Accept and pay $128').click();
  await button(page, 'See the booking').click();
  await expect(text(page, 'Confirmed')).toBeVisible();

  server.clock.set('2027-06-19T15:00:00Z');
  await page.goto('/trip');
  await checkIn(page);

  const { processor } = server.context;
  const { refundPayment } = processor;
  processor.refundPayment = async () => ({ status: 'failed', reason: 'expired_or_canceled_card' });
  await desk.goto('/desk');
  await desk.getByRole('button', { name: /Morning Thermal Balloons/ }).click();
  const flight = screenOf(desk).getByRole('group', { name: /^Golden Hour Flight/ });
  await expect(flight).toContainText(`Checked in${NAME}: 154 lb (70 kg)`);
  await button(flight, 'Cancel slot').click();
  await desk.getByLabel('Reason (optional)').fill(FOG);
  await button(desk, 'Cancel and refund $1,300').click();
  await expect(group(desk, 'Refunds that need attention')).toContainText(
    `$1,300 to ${NAME} failedThe processor said: expired or canceled card.`,
  );
  await expectAccessible(desk);

  await page.goto('/trip');
  await screenOf(page)
    .getByRole('button', { name: /Canceled.*Golden Hour Flight/ })
    .click();
  await expect(text(page, FOG)).toContainText('Your refund of $1,300 has not gone through yet.');
  processor.refundPayment = refundPayment;
  server.clock.set('2027-06-19T16:00:00Z');
  await server.runJobs();
  await page.reload();
  await expect(text(page, FOG)).toContainText('$1,300 was refunded to your card.');
  await expect(group(desk, 'Refunds that need attention')).toBeHidden();
  expect(await payments(server, 'refunded')).toEqual([130000]);
  expect(sum(await payments(server))).toBe(sum(paid) - 130000 + wanted.total + 12800);
});
