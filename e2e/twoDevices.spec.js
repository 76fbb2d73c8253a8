// One account on two devices, and replies that are lost on the way back.
import { button } from './support/button.js';
import { expect, loseNextReply, moveTo, openAs, screenOf, test } from './support/fixtures.js';
import { signInByCode } from './support/signIn.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const EMAIL = 'traveler@example.com';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const personalStore = (state) => JSON.stringify({ version: 1, state });

/** The account's API client, and a screen on each of two devices, both open at `path`. */
async function onTwoDevices({ server, page, newDevice }, path, prepare) {
  const me = await server.signIn({ email: EMAIL });
  await me.put('/taste-profile', BOLD);
  const target = (await prepare?.(me)) ?? '';
  const other = await newDevice();
  await openAs(page, me, path + target);
  await openAs(other, await server.signIn({ email: EMAIL }), path + target);
  return { me, other, first: screenOf(page), second: screenOf(other) };
}

test('a star on one device keeps the note from the other, and a note keeps the stars', async ({
  server,
  page,
  newDevice,
}) => {
  const { me, first, second } = await onTwoDevices(
    { server, page, newDevice },
    '/wines/ridge-cab',
    async (api) => {
      await api.post('/ratings', { wineId: 'ridge-cab', stars: 3 });
    },
  );
  await expect(second.getByText('You found it fine')).toBeVisible();
  async function writeNote(opener, note) {
    await button(first, opener).click();
    await page.getByRole('textbox', { name: 'Your note' }).fill(note);
    await button(page, 'Save note').click();
    await expect.poll(async () => (await me.get('/ratings')).body.ratings[0].note).toBe(note);
  }

  await writeNote('Add a note', 'Cassis');
  await second.getByRole('radio', { name: /^5 stars/ }).click();
  await expect(second.getByText('Cassis', { exact: true })).toBeVisible();
  await writeNote('Edit note', 'Cassis and cedar');
  await expect(first.getByText('You loved it')).toBeVisible();
});

test("saving one style's sliders keeps another's", async ({ server, page, newDevice }) => {
  const { first, second } = await onTwoDevices({ server, page, newDevice }, '/palate');
  await button(first, 'Retake the quiz').waitFor();
  await button(second, 'Retake the quiz').waitFor();
  for (const [screen, style] of [
    [first, /^White/],
    [second, /^Sparkling/],
  ]) {
    await screen.getByRole('button', { name: style }).click();
    await screen.getByRole('slider', { name: 'Body' }).fill('2');
    await button(screen, 'Save').click();
    await expect(screen.getByRole('button', { name: style })).toContainText('light-bodied');
  }
  await expect(second.getByRole('button', { name: /^White/ })).toContainText('light-bodied');
});

test("editing a plan's note keeps its new time", async ({ server, page, newDevice }) => {
  const { me, first, second } = await onTwoDevices({ server, page, newDevice }, '/trip', async (api) => {
    await api.post('/itinerary', { date: '2027-06-12', start: '12:00', title: 'Picnic' });
  });
  for (const screen of [first, second]) await screen.getByRole('button', { name: /Picnic/ }).click();
  await first.getByRole('textbox', { name: 'Time' }).fill('1:30');
  await button(first, 'Save').click();
  await expect(first.getByText(/1:30.PM/)).toBeVisible();
  await second.getByRole('textbox', { name: /^Notes/ }).fill('Bring a blanket');
  await button(second, 'Save').click();
  await expect(second.getByText(/1:30.PM/)).toBeVisible();
  expect((await me.get('/itinerary')).body.items).toMatchObject([
    { start: '13:30', notes: 'Bring a blanket' },
  ]);
});

test('saving again after a lost reply makes one plan and one message', async ({ server, page }) => {
  const me = await server.signIn();
  const screen = screenOf(page);
  await openAs(page, me, '/plan');
  await screen.getByRole('textbox').first().fill('Picnic');
  await screen.getByRole('textbox', { name: 'Time' }).fill('12:00');
  await loseNextReply(page, '/itinerary');
  await button(screen, 'Save').click();
  await expect(screen.getByText('We could not reach the server')).toBeVisible();
  await button(screen, 'Save').click();
  await expect(button(screen, 'Save')).toBeHidden();
  expect((await me.get('/itinerary')).body.items).toHaveLength(1);

  await moveTo(page, '/concierge');
  await screen.getByRole('textbox', { name: 'Message' }).fill('Two for dinner');
  await loseNextReply(page, '/threads/*/messages');
  await button(screen, 'Send').click();
  await expect(screen.getByText('We could not reach the server')).toBeVisible();
  await button(screen, 'Send').click();
  await expect(screen.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  const { thread } = (await me.post('/threads')).body;
  expect((await me.get(`/threads/${thread.id}/messages`)).body.messages).toHaveLength(1);
});

test("a guest's saved winery, and what version 1 kept on the device, reach the account and outlast signing out", async ({
  server,
  page,
  newDevice,
}) => {
  const me = await server.signIn({ email: EMAIL });
  await openAs(page, await server.signIn({ email: EMAIL }), '/companions', {
    'personal:shortlist': personalStore({ ids: ['fogline', 'since-removed'] }),
    'personal:companions': personalStore({
      companions: [{ id: '1', name: 'Samira', coming: true, profile: BOLD }],
      together: true,
      lastId: 1,
    }),
  });
  await expect.poll(() => stored(page)).toMatch(/shortlist":"\{\\"state\\":\{\\"ids\\":\[\]/);
  await expect.poll(() => stored(page)).toContain('\\"companions\\":[]');
  await expect(screenOf(page).getByRole('group', { name: 'Samira' })).toHaveCount(1);
  await moveTo(page, '/profile');
  await button(screenOf(page), 'Sign out').click();
  await expect.poll(() => stored(page)).not.toContain('Samira');

  const other = await newDevice();
  const screen = screenOf(other);
  await other.goto('/wineries/larkspur');
  await button(screen, 'Save this winery').click();
  await moveTo(other, '/profile');
  await button(screen, 'Sign in').click();
  await signInByCode(other, server, { email: EMAIL });
  await button(screen, 'Companions').click();
  await expect(screen.getByRole('group', { name: 'Samira' })).toBeVisible();
  await moveTo(other, '/explore?view=list&saved=true');
  await expect(screen.getByRole('checkbox', { name: /^Save /, checked: true })).toHaveCount(2);
  await screen.getByRole('checkbox', { name: /^Save Fog/ }).click();
  await expect.poll(async () => (await me.get('/saved-wineries')).body.wineryIds).toEqual(['larkspur']);
});

test('deletion empties both devices, even when its reply is lost', async ({ server, page, newDevice }) => {
  const { other, first, second } = await onTwoDevices(
    { server, page, newDevice },
    '/profile',
    async (api) => {
      await api.post('/companions', { name: 'Samira', profile: BOLD });
    },
  );
  const PERSONAL = new RegExp(`${EMAIL}|1990-01-01|Samira|account`);
  for (const device of [page, other]) await expect.poll(() => stored(device)).toContain(EMAIL);
  await second.getByRole('button', { name: /^My palate/ }).click();
  await expect.poll(() => stored(other)).toContain('Samira');

  await first.getByRole('button', { name: 'Delete account' }).click();
  await button(first, 'Delete account').click();
  await loseNextReply(page, '/me');
  await button(page, 'Delete for good').click();
  await expect.poll(() => stored(page)).not.toMatch(PERSONAL);

  await moveTo(other, '/passkeys');
  await expect(second.getByText('Sign in to continue')).toBeVisible();
  await expect.poll(() => stored(other)).not.toMatch(PERSONAL);
});
