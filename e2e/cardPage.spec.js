import { HOUR } from '#core/valley/time.js';
import { addStripeCard } from '../server/test/support/fakeStripe.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf } from './support/fixtures.js';
import { testWithStripe } from './support/stripe.js';

const test = testWithStripe();
const testWithShortTimeout = testWithStripe({ env: { STRIPE_TIMEOUT_MS: '2000' } });

test("a card saved on the processor's page pays for the half-filled booking", async ({
  page,
  server,
  stripe,
}) => {
  // The port is known only once the server has started.
  server.context.publicUrl = server.url;
  await openAs(page, await server.signIn(), '/offerings/aloft-sunrise/book');
  await page.getByRole('radio', { name: '6:30 AM' }).click();
  await page.getByLabel('Notes for your host').fill('A birthday');
  stripe.next.setup = 'page';
  const tooSoon = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Add a card to continue').click();
  await expect(button(page, 'Add a card')).toBeInViewport();
  await button(page, 'Add a card').click();
  await tooSoon;
  await expect(button(page, 'Add a card to continue')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await expectAccessible(page);

  const opened = page.context().waitForEvent('page');
  await button(page, 'Open the card page').click();
  await expect((await opened).getByRole('heading', { name: 'You can close this tab' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Card ending 4242' })).toBeChecked();

  stripe.next.confirm = 'decline';
  await button(page, 'Pay $590').click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined, and nothing was charged.');
  await button(page, 'Pay $590').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  await expect(page.getByText('A birthday')).toBeVisible();
  const paid = [...stripe.intents.values()].filter(({ status }) => status === 'succeeded');
  expect(paid.map(({ amount }) => amount)).toEqual([59000]);
});

async function payForFlight(page, server) {
  server.context.publicUrl = server.url;
  const payer = await server.signIn();
  await addStripeCard(payer);
  await openAs(page, payer, '/offerings/aloft-sunrise/book?date=2027-06-20');
  await page.getByRole('radio', { name: '6:30 AM' }).click();
  await button(page, 'Pay $590').click();
}

async function letPass(server, ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

test('a bank that asks every time is answered from the form, which goes on by itself', async ({
  page,
  server,
  stripe,
}) => {
  stripe.next.card = 'authenticate';
  await payForFlight(page, server);
  await expect(page.getByText('Your bank wants you to approve $590')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel payment').click();
  await expect(page.getByRole('alert')).toContainText('not approved at your bank, and nothing was charged');

  await button(page, 'Pay $590').click();
  const opened = page.context().waitForEvent('page');
  await button(page, 'Approve at my bank').click();
  await expect((await opened).getByRole('heading', { name: 'You can close this tab' })).toBeVisible();
  await letPass(server, 3000);
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  await expect(screenOf(page).getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/)).toBeVisible();
  expect([...stripe.intents.values()].map(({ status }) => status)).toEqual(['canceled', 'succeeded']);
});

test('a refusal that takes a while is told once', async ({ page, server, stripe }) => {
  const heardOfPayment = page.waitForResponse(
    async (response) => response.url().endsWith('/api/payments') && /"checking"/.test(await response.text()),
  );
  stripe.before = async (call) => void (call.endsWith('/confirm') && (await heardOfPayment));
  stripe.next.confirm = 'decline';
  await payForFlight(page, server);
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await expect(page.getByText(/your \$590 payment/i)).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(1);
});

testWithShortTimeout(
  'a payment that the processor has not answered shows on the form and in Trip until it settles',
  async ({ page, server, stripe }) => {
    stripe.next.confirm = 'hang';
    await payForFlight(page, server);
    const notice = screenOf(page).getByText('We are checking your $590 payment');
    await expect(notice).toBeVisible();
    await button(page, 'See my trip').click();
    await expect(page.getByRole('tab', { name: 'Trip', selected: true })).toBeVisible();
    await expect(screenOf(page).getByText(/^Sunrise Flight · First Light Balloons/)).toBeVisible();
    await expect(notice).toBeVisible();
    await letPass(server, HOUR);
    await expect(notice).toBeHidden();
    await expect(
      screenOf(page)
        .getByRole('button', { name: /Sunrise Flight/ })
        .first(),
    ).toBeVisible();
  },
);
