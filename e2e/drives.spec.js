import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { anOffering } from '../server/test/support/factories.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';

const DATE = '2027-06-19';
const TOO_FAR = 'Not enough time to get there';

test.use({ timezoneId: 'America/Los_Angeles' });

/** A traveler whose tasting in Rutherford ends at 11:00, with one on sale in Carneros fifteen minutes later. */
async function afterRutherford(server) {
  const soon = { id: 'soon', providerId: 'fogline', title: 'Porch Pour', times: ['11:15', '12:30'] };
  await server.addToCatalog({ offerings: [anOffering(soon)] });
  const me = await aPayer(server);
  await me.book(slotAt('larkspur-tasting', DATE, '10:00'));
  return me;
}

test('a stop that cannot be reached is warned of before Pay and in Trip, which shows each drive', async ({
  page,
  server,
}) => {
  const me = await afterRutherford(server);
  await me.book(slotAt('quail-bar', DATE, '14:00'));
  await openAs(page, me, `/offerings/soon/book?date=${DATE}`);
  const screen = screenOf(page);
  await page.getByRole('radio', { name: '11:15 AM, leaves too little time to drive' }).click();
  await expect(screen.getByText(TOO_FAR)).toBeVisible();
  await expect(screen.getByText(/Larkspur Bench Cellars ends at 11:00 AM, 15 min before this/)).toBeVisible();
  await button(page, 'Pay $100').click();
  await button(page, 'See my trip').click();

  await expect(
    screenOf(page).getByText(/from Larkspur Bench Cellars takes about 3\d min, with 15 min between/),
  ).toBeVisible();
  await expect(screenOf(page).getByText(/^About 4\d min by car$/)).toBeVisible();
  await expectAccessible(page);

  // The link is read, not followed.
  await page.evaluate(() => (globalThis.open = (url) => (globalThis.opened = url)));
  await screenOf(page)
    .getByRole('button', { name: /Porch Pour/ })
    .click();
  await button(page, /^Directions/).click();
  const link = new URL(await page.evaluate(() => globalThis.opened));
  expect(link.searchParams.get('destination')).toBe('1 Silverado Trail, Napa, CA');
});

test('a proposal that cannot be reached says so', async ({ page, server }) => {
  const me = await afterRutherford(server);
  const { thread } = (await me.post('/threads')).body;
  const concierge = await server.signIn({ role: 'concierge' });
  const proposal = { body: 'This one?', proposalSlotId: slotAt('soon', DATE, '11:15'), proposalPartySize: 2 };
  await concierge.post(`/threads/${thread.id}/messages`, proposal);
  await openAs(page, me, '/concierge');
  await expect(page.getByRole('group', { name: 'Porch Pour' })).toContainText(TOO_FAR);
});
