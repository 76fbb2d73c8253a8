import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { SMALL_VALLEY } from '../server/test/support/smallValley.js';
import { button } from './support/button.js';
import { expect, openAs, test } from './support/fixtures.js';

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

test('a request confirmed ten days out promises its refund', async ({ page, server }) => {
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
