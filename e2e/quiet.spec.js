// What the app asks when nobody touches it. The page's clock is moved, and the server's waits are ended in step.
import { MAX_WAIT_MS } from '#core/schemas/changes.js';
import { MINUTE } from '#core/valley/time.js';
import { aPayer, slotAt } from '../server/test/support/bookings.js';
import { expect, moveTo, openAs, screenOf, test } from './support/fixtures.js';

const MAX_REQUESTS_A_MINUTE = 2;
const IDLE_WAITS = 7;
const STEP_MS = 5000;
const SLOT = slotAt('aloft-sunrise', '2027-06-12', '06:30');

// The first asks for the versions, and is answered at once.
const isHeld = (request) => request.url().endsWith('/api/changes') && 'known' in request.postDataJSON();

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

async function anIdleTraveler(page, server, path) {
  const [me, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  await me.book(SLOT, { partySize: 1 });
  const messages = `/threads/${(await me.post('/threads')).body.thread.id}/messages`;
  const send = async (message) => (await concierge.post(messages, message)).body.message;
  const proposal = await send({ body: 'Room for one more.', proposalSlotId: SLOT, proposalPartySize: 1 });

  const sent = [];
  const open = new Set();
  page.on('request', (request) => request.url().includes('/api/') && open.add(request) && sent.push(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => open.delete(request));
  await page.clock.install();
  await openAs(page, me, path);

  const untilListening = () => expect.poll(() => [...open].map(isHeld), { intervals: [20] }).toEqual([true]);

  const endWait = () => expect.poll(server.context.changes.endWaits, { intervals: [20] }).toBe(1);

  async function idle(waits, listening) {
    for (let wait = 0; wait < waits; wait += 1) {
      if (listening) await endWait();
      for (let ms = 0; ms < MAX_WAIT_MS; ms += STEP_MS) {
        await page.clock.fastForward(STEP_MS);
        // Otherwise an answer that takes a moment would seem to the page to take minutes.
        await expect.poll(() => [...open].every(isHeld), { intervals: [20] }).toBe(true);
      }
      if (listening) await untilListening();
    }
  }

  /** The requests of some idle minutes, as a number a minute, once what the last action began is over. */
  async function idleRate({ listening = true } = {}) {
    if (listening) await idle(2, listening);
    sent.length = 0;
    await idle(IDLE_WAITS, listening);
    return sent.length / ((IDLE_WAITS * MAX_WAIT_MS) / MINUTE);
  }
  return { concierge, send, proposal, sent, idleRate, untilListening, endWait };
}

test('an idle traveler makes at most two requests a minute, on any screen', async ({ page, server }) => {
  const { idleRate } = await anIdleTraveler(page, server, '/');
  const screens = {
    '/': 'For you',
    '/trip': 'Sunrise',
    '/explore': 'wineries',
    '/concierge': 'Room for one more.',
  };
  const rates = {};
  for (const [path, text] of Object.entries(screens)) {
    await moveTo(page, path);
    await expect(screenOf(page).getByText(text).first()).toBeVisible();
    rates[path] = await idleRate();
  }
  console.log('Idle requests a minute:', rates);
  expect(Math.max(...Object.values(rates))).toBeLessThanOrEqual(MAX_REQUESTS_A_MINUTE);
});

test('an open chat asks only for what is new, rests in the background, and catches up', async ({
  page,
  server,
}) => {
  const { concierge, send, proposal, sent, idleRate, untilListening } = await anIdleTraveler(
    page,
    server,
    '/concierge',
  );
  const shown = (text) => expect(screenOf(page).getByText(text)).toBeVisible();
  await shown('Room for one more.');
  await untilListening();
  sent.length = 0;
  await send({ body: 'Bring a coat.' });
  await shown('Bring a coat.');
  expect(sent.find((request) => request.url().includes('/messages')).url()).toContain('after=1');

  await untilListening();
  await setVisibility(page, 'hidden');
  await send({ body: 'That seat has gone.' });
  await concierge.post(`/messages/${proposal.id}/withdraw`);
  expect(await idleRate({ listening: false })).toBe(0);

  await setVisibility(page, 'visible');
  await shown('That seat has gone.');
  await shown('Withdrawn');
});

test('a long outage is probed less and less, and a cut request is not an outage', async ({
  page,
  server,
}) => {
  const { idleRate, untilListening, endWait } = await anIdleTraveler(page, server, '/trip');
  const banner = screenOf(page).getByText('Offline', { exact: true });
  await untilListening();
  await page.route('**/api/changes', (route) => route.fulfill({ status: 504 }), { times: 1 });
  const probed = page.waitForResponse('**/api/health');
  await endWait();
  await probed;
  await expect(banner).toBeHidden();

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await idleRate({ listening: false });
  expect(await idleRate({ listening: false })).toBeLessThanOrEqual(MAX_REQUESTS_A_MINUTE);
  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
});
