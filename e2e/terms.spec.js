import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { SMALL_VALLEY } from '../server/test/support/smallValley.js';
import { button } from './support/button.js';
import { expect, openAs, test } from './support/fixtures.js';

/** The app hears nothing of what others change, as in the second before the news arrives. */
const withholdChanges = (page) => page.route('**/api/changes', () => {});

/** Taps a button in the frame in which it first reads `title`, as a finger already on its way down would. */
const tapOnSight = (page, title) =>
  page.waitForFunction((text) => {
    const target = [...document.querySelectorAll('button')].find(({ ariaLabel }) => ariaLabel === text);
    target?.click();
    return target;
  }, title);

/** Opens a request, and gives what confirms it behind the traveler's back. */
async function openRequest(page, server, date) {
  const [payer, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const { id } = (await payer.book(slotAt('larkspur-cave', date, '10:00'))).body.booking;
  await openAs(page, payer, `/bookings/${id}`);
  await expect(button(page, 'Cancel request')).toBeVisible();
  return () => concierge.post(`/bookings/${id}/confirm`);
}

test('a request confirmed while its question is open asks again before it forfeits', async ({
  page,
  server,
}) => {
  await withholdChanges(page);
  const confirm = await openRequest(page, server, '2027-06-12');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click({ trial: true });
  await confirm();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByRole('dialog')).toContainText('the $300 that you paid is not returned');
  await expect(page.getByRole('dialog')).toContainText('nothing is canceled yet');
  await button(page, 'Cancel with no refund').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await payments(server)).toEqual([30000]);
});

test('a tap that was meant for the old terms forfeits nothing', async ({ page, server }) => {
  const confirm = await openRequest(page, server, '2027-06-12');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click({ trial: true });
  await Promise.all([tapOnSight(page, 'Cancel with no refund'), confirm()]);
  await button(page, 'Cancel with no refund').click({ trial: true });
  expect(await server.db.selectFrom('bookings').select('status').execute()).toEqual([
    { status: 'confirmed' },
  ]);
});

test('a tap that was meant for the old price pays nothing', async ({ page, server }) => {
  const flight = SMALL_VALLEY.offerings.find(({ id }) => id === 'aloft-sunrise');
  await openAs(page, await aPayer(server), '/offerings/aloft-sunrise/book?date=2027-06-20');
  await page.getByRole('radio', { name: '6:30 AM' }).click();
  await button(page, 'Pay $590').click({ trial: true });
  await Promise.all([
    tapOnSight(page, 'Pay $800'),
    server.addToCatalog({ offerings: [{ ...flight, price: 40000 }] }),
  ]);
  await button(page, 'Pay $800').click({ trial: true });
  expect(await payments(server)).toEqual([]);
});

test('a request confirmed ten days out promises its refund', async ({ page, server }) => {
  await withholdChanges(page);
  const confirm = await openRequest(page, server, '2027-06-21');
  await confirm();
  await button(page, 'Cancel request').click();
  await button(page, 'Cancel and refund $300').click();
  await expect(page.getByText('Canceled. $300 goes back to your card.')).toBeVisible();
});

test('a closed night is named before Pay, and a refusal goes with its card', async ({ page, server }) => {
  const inn = SMALL_VALLEY.providers.find(({ id }) => id === 'inn');
  await server.addToCatalog({ providers: [{ ...inn, closedDates: ['2027-06-14'] }] });
  await openAs(page, await aPayer(server, 'declined'), '/offerings/inn-room/book?date=2027-06-13');
  await button(page, 'Increase: Nights').click();
  await expect(page.getByText('It is closed on the night of Mon, Jun 14.')).toBeVisible();
  await expect(button(page, 'No room on Mon, Jun 14')).toBeDisabled();

  await button(page, 'Decrease: Nights').click();
  await button(page, 'Pay $320').click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined');
  await button(page, 'Another card').click();
  await button(page, 'Add a demo card').click();
  await expect(page.getByRole('alert')).toBeHidden();
});
