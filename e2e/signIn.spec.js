import { sha256 } from '../server/lib/accounts/tickets.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, screenOf, test } from './support/fixtures.js';
import { requestCode, signInByCode } from './support/signIn.js';

const email = 'newcomer@example.com';

test('acceptance check 2: a 19-year-old is refused, and nothing is stored or sent', async ({
  page,
  server,
}) => {
  await page.goto('/sign-in');
  await requestCode(page, { email, year: '2008' });
  await expect(page.getByRole('alert')).toContainText('You must be 21 or older to sign in.');
  await expectAccessible(page);
  expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
  expect(server.codeFor(email)).toBeUndefined();
});

test('mistakes are named beside their fields, and a wrong code can be corrected', async ({
  page,
  server,
}) => {
  await server.signIn({ email });
  await page.goto('/sign-in');
  await requestCode(page, { email: 'no-at-sign', year: '90' });
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await expect(page.getByText('Enter a real date')).toBeVisible();

  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Year').fill('1990');
  await button(page, 'Email me a code').click();
  const code = page.getByLabel('Code', { exact: true });
  await code.waitFor();
  await code.fill(server.codeFor(email) === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await code.fill(server.codeFor(email));
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a pasted first code works after asking again, and a refused resend says why', async ({
  page,
  server,
}) => {
  const email = 'slow-mail@example.com';
  const code = page.getByLabel('Code', { exact: true });
  const resend = page.getByRole('button', { name: 'Send a new code' });
  await page.goto('/sign-in');
  await requestCode(page, { email });
  await expect(resend).toBeVisible();
  const first = server.codeFor(email);
  for (let more = 0; more < 4; more += 1)
    await server.guest.post('/auth/code/request', { email, birthDate: '1990-03-15' });

  await code.fill('000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await resend.click();
  await expect(page.getByText('Too many codes were sent')).toBeVisible();
  await code.fill(` ${first.slice(0, 3)} ${first.slice(3)} `);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('sign-in returns to where it began, and sign-out leaves nothing personal behind', async ({
  page,
  server,
}) => {
  await server.signIn({ email });
  await page.goto('/passkeys');
  await button(page, 'Sign in').click();
  await signInByCode(page, server, { email });
  await expect(screenOf(page).getByText('No passkeys yet')).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Change name').click();
  await page.getByLabel('Your name').fill('<b>Sam</b>');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText('<b>Sam</b>')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(screenOf(page).getByText('Make the valley yours')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/newcomer|session-token|Sam/);
});

test.describe('passkeys', () => {
  test.beforeEach(async ({ page, context }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('WebAuthn.enable');
    await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  });

  test('one is added, signs in, and stops working once removed', async ({ page, server }) => {
    async function signOutAndUsePasskey() {
      await page.goto('/profile');
      await button(page, 'Sign out').click();
      await button(page, 'Sign in').click();
      await button(page, 'Use a passkey').click();
    }
    await openAs(page, await server.signIn({ email }), '/passkeys');
    await button(page, 'Add a passkey').click();
    await expect(page.getByText('Not used yet')).toBeVisible();

    await signOutAndUsePasskey();
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(screenOf(page).getByText(email)).toBeVisible();

    await page.getByRole('button', { name: /^Passkeys/ }).click();
    await page.getByRole('button', { name: /^Remove the passkey/ }).click();
    await button(page, 'Remove').click();
    await expect(page.getByText('No passkeys yet')).toBeVisible();
    await signOutAndUsePasskey();
    await expect(page.getByText('That passkey was not accepted')).toBeVisible();
  });

  test("a phone's page hands back a single-use code that needs the PKCE verifier", async ({
    page,
    server,
  }) => {
    const codeVerifier = 'v'.repeat(50);
    async function visit(fragment = '') {
      await page.goto('/api/health');
      await page.goto(`/passkey?state=s&code_challenge=${sha256(codeVerifier)}${fragment}`);
      // No app is installed to take the link, so it is caught on its way out.
      await page.evaluate(() =>
        navigation.addEventListener('navigate', (event) => {
          if (event.destination.sameDocument) return;
          event.preventDefault();
          window.appLink = event.destination.url;
        }),
      );
      await button(page, 'Continue').click();
      const url = await (await page.waitForFunction(() => window.appLink)).jsonValue();
      expect(url).toMatch(/^winetasting:\/\/passkey-done\?.*state=s$/);

      // A phone's browser may ignore that link, so a tap gives it again.
      await expect(page.getByText('Finish in the app')).toBeVisible();
      await page.evaluate(() => delete window.appLink);
      await button(page, 'Back to the app').click();
      await expect.poll(() => page.evaluate(() => window.appLink)).toBe(url);
      return Object.fromEntries(new URL(url).searchParams);
    }
    const exchange = (code, verifier) =>
      server.guest.post('/auth/passkey/exchange', { code, codeVerifier: verifier });

    const owner = await server.signIn({ email });
    const { options } = (await owner.post('/passkeys/options')).body;
    const { response } = await visit(`#${encodeURIComponent(JSON.stringify(options))}`);
    expect((await owner.post('/passkeys', { response: JSON.parse(response) })).status).toBe(200);

    expect((await exchange((await visit()).code, 'x'.repeat(50))).status).toBe(401);
    const { code } = await visit();
    expect((await exchange(code, codeVerifier)).body.user.email).toBe(email);
    expect((await exchange(code, codeVerifier)).status).toBe(401);
  });
});
