// Book opens what was promised: one tasting, day, time and party, from wherever it was shown.
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { anOffering } from '../server/test/support/factories.js';
import { cardOf, markerOf, rowNames, rowOf } from './support/explore.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
const barOf = (page) => screenOf(page).getByRole('group', { name: 'Your choice' });
const book = (within) => within.getByRole('button', { name: 'Book', exact: true }).click();

async function expectForm(page, { title, day, time, party }) {
  const form = screenOf(page);
  await expect(form.getByRole('heading', { name: title, level: 1 })).toBeVisible();
  await expect(form.getByRole('radio', { name: day })).toBeChecked();
  await expect(form.getByRole('radio', { name: time })).toBeChecked();
  await expect(form.getByRole('group', { name: 'Party size' })).toContainText(String(party));
}

test("with a trip on Saturday, a tasting from Open today is paid for today, for the trip's party", async ({
  page,
  server,
}) => {
  await (await aPayer(server)).book(slotAt('larkspur-tasting', '2027-06-11', '10:00'), { partySize: 2 });
  const traveller = await aPayer(server);
  await traveller.book(slotAt('fogline-tasting', '2027-06-12', '11:00'), { partySize: 3 });
  await openAs(page, traveller);

  await page.getByRole('button', { name: /Larkspur.*Bench Tasting.*2:00 PM/ }).click();
  await expect(barOf(page)).toContainText(/Bench Tasting.*3 guests.*Today, 2:00 PM/);
  await press(page, 'Show on the map');
  await expect(page.getByRole('button', { name: 'Remove filter: Open today' })).toBeVisible();
  const card = cardOf(page, 'Larkspur Bench Cellars');
  await expect(card).toContainText(/Today, 2:00 PM.*Bench Tasting · 3 guests/);

  // The second tap lands on the form, where it must not pay.
  await card.getByRole('button', { name: 'Book' }).dblclick({ delay: 100 });
  await expectForm(page, { title: 'Bench Tasting', day: 'Friday, June 11', time: '2:00 PM', party: 3 });
  expect((await traveller.get('/bookings')).body.bookings).toHaveLength(1);
  await press(page, 'Pay $255');
  await expect(page).toHaveURL(/confirmation/);
  const { bookings } = (await traveller.get('/bookings')).body;
  expect(bookings.map(({ slotId }) => slotId)).toContain(slotAt('larkspur-tasting', '2027-06-11', '14:00'));
});

test("a search's tasting, day, time and party reach the form by each page, and return to the map", async ({
  page,
  server,
}) => {
  const tasting = { providerId: 'quail', price: 5500, wineIds: ['quail-rose'] };
  await server.addToCatalog({
    offerings: [
      anOffering({ ...tasting, id: 'porch', title: 'On the Porch', times: ['10:30', '15:00'] }),
      anOffering({ ...tasting, id: 'nook', title: 'The Nook', price: 2000, capacity: 2 }),
    ],
  });
  await page.goto('/explore');
  await press(page, 'Day and guests');
  await choose(page, 'Sunday, June 13');
  await press(page, 'Increase: Party size');
  await tick(page, 'Noon to 4 PM');
  await choose(page, 'Up to $60');
  await tick(page, 'Rosé');
  await tick(page, 'Grenache');
  await tick(page, 'Seated');
  await press(page, 'Show 1 winery');
  await expect(screenOf(page).getByText('1 winery · 3 guests')).toBeVisible();

  const promised = { title: 'On the Porch', day: 'Sunday, June 13', time: '3:00 PM', party: 3 };
  await choose(page, 'List');
  await rowOf(page, /Quail Gate.*On the Porch.*\$55 per person.*3:00 PM/).click();
  await expect(barOf(page)).toContainText(/On the Porch.*3 guests.*Sun, Jun 13, 3:00 PM/);
  await expectAccessible(page);
  await book(barOf(page));
  await expectForm(page, promised);
  await press(page, 'Close');

  await screenOf(page)
    .getByRole('button', { name: /On the Porch.*Seated/ })
    .click();
  await expect(page).toHaveURL(/offerings\/porch/);
  await book(barOf(page));
  await expectForm(page, promised);
  await press(page, 'Close');
  await press(page, 'Back');

  await press(page, 'Book At the Bar');
  await expectForm(page, { ...promised, title: 'At the Bar', time: '10:00 AM' });
  await press(page, 'Close');

  await press(page, 'Show on the map');
  await expect(page.getByRole('button', { name: 'Filters, 7 in use' })).toBeVisible();
  await book(cardOf(page, 'Quail Gate Winery'));
  await expectForm(page, promised);
});

test("with no day, a card offers the trip's first day, and Map drops only what would hide its winery", async ({
  page,
  server,
}) => {
  await (await aPayer(server)).book(slotAt('larkspur-tasting', '2027-07-17', '10:00'), { partySize: 1 });
  const traveller = await aPayer(server);
  await traveller.book(slotAt('quail-bar', '2027-07-17', '14:00'), { partySize: 4 });
  await openAs(page, traveller, '/explore');
  await markerOf(page, /Larkspur/).click();
  const card = cardOf(page, 'Larkspur Bench Cellars');
  await expect(card).toContainText(/Sat, Jul 17, 2:00 PM.*Bench Tasting · 4 guests/);
  await book(card);
  await expectForm(page, { title: 'Bench Tasting', day: 'Saturday, July 17', time: '2:00 PM', party: 4 });
  await press(page, 'Close');

  await press(page, 'Dog friendly');
  await page.getByRole('textbox', { name: /^Search by/ }).fill('red');
  await page.getByRole('tab', { name: 'Home' }).click();
  await screenOf(page)
    .getByRole('button', { name: /Larkspur.*Bench Tasting/ })
    .last()
    .click();
  await press(page, 'Show on the map');
  await expect(card).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Search by/ })).toHaveValue('red');
  await choose(page, 'List');
  await expect.poll(() => rowNames(page)).toContain('Larkspur Bench Cellars');
});
