import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { DESK } from './support/browser.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

test('acceptance check 9: an accepted proposal is booked and appears in the itinerary', async ({
  page,
  server,
  newDevice,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(slotAt('larkspur-cave', '2027-06-20', '10:00'));
  await openAs(page, traveller, '/concierge');
  await page.getByRole('textbox', { name: 'Message' }).fill('Somewhere with <b>whites</b>?');
  await button(page, 'Send').click();

  const desk = await newDevice({ viewport: DESK });
  await openAs(desk, await server.signIn({ role: 'concierge' }), '/desk');
  await button(desk, 'Confirm and charge $300').click();
  await expect(desk.getByText('No request is waiting.')).toBeVisible();
  await desk.getByRole('button', { name: /1 unread/ }).click();
  await expect(screenOf(desk).getByText('Somewhere with <b>whites</b>?')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Propose a booking').click();
  await desk.getByLabel('Offering or provider').fill('fog garden');
  await desk.getByRole('button', { name: /Garden Tasting/ }).click();
  await desk.getByRole('radio', { name: /4:00 PM/ }).click();
  await button(desk, 'Propose for $70').click();

  await button(page, 'Accept and pay $70').click();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.goto('/trip');
  await expect(screenOf(page).getByRole('button', { name: /Garden Tasting/ })).toBeVisible();
  expect(await payments(server)).toEqual(expect.arrayContaining([30000, 7000]));
});

test('a proposal that can no longer be booked says why on its card, and a draft outlives the chat', async ({
  page,
  server,
}) => {
  const [traveller, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const { thread } = (await traveller.post('/threads')).body;
  const proposalSlotId = slotAt('larkspur-tasting', '2027-06-20', '10:00');
  await concierge.post(`/threads/${thread.id}/messages`, { proposalSlotId, proposalPartySize: 2 });
  await openAs(page, traveller, '/concierge');
  await expect(button(page, 'Accept and pay $170')).toBeEnabled();
  await page.getByRole('textbox', { name: 'Message' }).fill('Let me ask the others');

  await (await aPayer(server)).book(proposalSlotId, { partySize: 3 });
  await page.reload();
  await expect(page.getByText('This time no longer has room for the party.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Let me ask the others');
});

test("an editor's change reaches the public catalog", async ({ page, server }) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/console');
  await screenOf(page).getByText('Quail Gate Winery').click();
  await screenOf(page).getByLabel('Name', { exact: true }).fill('Quail Run Winery');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await server.guest.get('/wineries/quail')).body.winery.name)
    .toBe('Quail Run Winery');
});
