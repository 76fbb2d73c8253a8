import { aPayer, payments, slotAt } from '../server/test/support/bookings.js';
import { checkout, CHECKOUT_SLOT } from '../server/test/support/checkout.js';
import { aWinery } from '../server/test/support/factories.js';
import { DESKTOP } from './support/browser.js';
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

  const desk = await newDevice({ viewport: DESKTOP });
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

test('Cancel slot shows every stay over a night, and asks again when another is booked', async ({
  page,
  server,
}) => {
  const night = (day) => slotAt('inn-room', `2027-06-${day}`, '15:00');
  const guest = await aPayer(server);
  const { reference } = (await guest.book(night(11), { nights: 3 })).body.booking;
  server.clock.set('2027-06-12T20:00:00Z');
  await openAs(page, await server.signIn({ role: 'concierge' }), '/desk');
  await page.getByLabel('Provider, traveler or reference').fill(reference);
  await page.getByRole('button', { name: /Millrace Inn/ }).click();
  await button(page, 'Cancel slot').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText(`${reference} · 2 guests · 3 nights · 1 already slept`)).toBeVisible();
  await expectAccessible(page);

  await guest.book(night(12));
  await button(dialog, 'Cancel and refund $640').click();
  await expect(dialog.getByText(/nothing was done/)).toBeVisible();
  await button(dialog, 'Cancel and refund $960').click();
  await expect(page.getByText('0 of 2 rooms taken')).toBeVisible();
  await button(page, 'Reopen').click();
  await expect(button(page, 'Close to new bookings')).toBeVisible();
});

test('the desk is warned of an archived winery, writes first, withdraws a proposal and cancels one booking', async ({
  page,
  server,
}) => {
  const traveller = await aPayer(server);
  await traveller.book(slotAt('larkspur-cave', '2027-06-11', '14:00'));
  await server.addToCatalog({ providers: [aWinery({ id: 'larkspur', name: 'Larkspur', active: false })] });
  await openAs(page, await server.signIn({ role: 'concierge' }), '/desk');
  await button(page, 'Confirm and charge $300').click();
  await expect(button(page, 'Charge $300 anyway')).toBeVisible();
  expect(await payments(server)).toEqual([]);
  await button(page, 'Charge $300 anyway').click();
  await expect(page.getByText('No request is waiting.')).toBeVisible();

  await page.getByRole('button', { name: /Larkspur/ }).click();
  await button(page, 'Write to traveler').click();
  await button(page, 'Propose a booking').click();
  await page.getByLabel('Offering or provider').fill('fog garden');
  await page.getByRole('button', { name: /Garden Tasting/ }).click();
  await page.getByRole('radio', { name: /4:00 PM/ }).click();
  await button(page, 'Propose for $70').click();
  await button(page, 'Withdraw proposal').click();
  await expect(screenOf(page).getByText('Withdrawn', { exact: true })).toBeVisible();

  await page.goBack();
  await button(page, 'Cancel booking').click();
  await button(page, 'Cancel and refund $300').click();
  await expect(page.getByText(/^Booking .* is canceled$/)).toBeVisible();
  expect(await payments(server, 'refunded')).toEqual([30000]);
});

test('a proposal whose bank wants approval is approved from its card', async ({ newDevice }) => {
  const stops = [];
  const { server, payer, state } = await checkout(
    { after: (stop) => stops.push(stop) },
    { card: 'authenticate' },
  );
  try {
    server.context.publicUrl = server.url;
    const { thread } = (await payer.post('/threads')).body;
    const concierge = await server.signIn({ role: 'concierge' });
    await concierge.post(`/threads/${thread.id}/messages`, {
      proposalSlotId: CHECKOUT_SLOT,
      proposalPartySize: 2,
    });
    const page = await newDevice({ baseURL: server.url });
    await openAs(page, payer, '/concierge');
    await button(page, 'Accept and pay $170').click();
    const bank = page.context().waitForEvent('page');
    await page.getByRole('button', { name: /^Approve/ }).click();
    await expect((await bank).getByRole('heading', { name: 'You can close this tab' })).toBeVisible();
    server.clock.advance(5000);
    await server.runJobs();
    await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
    expect(await state()).toEqual([['succeeded'], 2]);
  } finally {
    await Promise.all(stops.map((stop) => stop()));
  }
});
