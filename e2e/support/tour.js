// Every screen and the main dialogs, with a trip's worth of data behind them.
import { aPayer, slotAt } from '../../server/test/support/bookings.js';
import { anOffering, aWine, aWinery } from '../../server/test/support/factories.js';
import { expect, moveTo, screenOf } from './fixtures.js';

const LONG = 'Château Montaña de los Robles Family Estate & Vineyards';
const PALATE = {
  sweetness: 1,
  body: 5,
  acidity: 3,
  tannin: 4,
  oak: 5,
  styles: ['red', 'white'],
  byStyle: { sparkling: { body: 2 } },
};
const COMPANION = {
  id: '1',
  name: 'Maximiliana',
  coming: true,
  profile: { ...PALATE, body: 2, byStyle: {} },
};

const WORDY = {
  providers: [
    aWinery({
      id: 'long',
      name: LONG,
      town: 'St. Helena',
      phone: '707-555-0142',
      priceTier: 4,
      isPartner: true,
      amenities: ['wheelchair accessible', 'family friendly', 'outdoor seating', 'restaurant'],
      description: 'Five generations on one hillside, with caves dug by hand and a terrace over the valley.',
    }),
  ],
  wines: [2018, 2019, 2020, 2021].map((vintage) =>
    aWine({
      id: `long-${vintage}`,
      wineryId: 'long',
      producer: LONG,
      name: 'Proprietor’s Late Harvest Gewürztraminer',
      vintage,
      varietal: 'Gewürztraminer',
      style: 'white',
      tastingNotes: 'Lychee, rose petal and candied ginger, with a long finish.',
    }),
  ),
  offerings: [
    anOffering({
      id: 'long-tasting',
      providerId: 'long',
      title: 'Winemaker’s Retrospective with Seasonal Pairings',
      description: 'Four vintages side by side, each with a dish from the garden.',
      price: 125000,
      exclusive: true,
      wineIds: ['long-2018', 'long-2021', 'larkspur-cab'],
    }),
  ],
};

/** Fills a server, and gives an account for each role with the ids that the stops need. */
export async function furnish(server) {
  await server.addToCatalog(WORDY);
  const traveller = await aPayer(server);
  const concierge = await server.signIn({ role: 'concierge' });
  const editor = await server.signIn({ role: 'editor' });
  const book = async (...slot) => (await traveller.book(slotAt(...slot))).body.booking.id;

  await traveller.put('/taste-profile', PALATE);
  const loved = ['long-2018', 'long-2019', 'long-2020', 'fogline-sauvignon'];
  for (const wineId of loved)
    await traveller.post('/ratings', { wineId, stars: 5, note: 'Lovely at lunch.' });
  for (const rater of [concierge, editor, await server.signIn()])
    for (const wineId of [...loved, 'long-2021', 'quail-zin'])
      await rater.post('/ratings', { wineId, stars: 4 });

  await book('larkspur-tasting', '2027-06-11', '10:00');
  server.clock.set('2027-06-11T19:00:00Z');
  const booking = await book('long-tasting', '2027-06-13', '14:00');
  const flight = await book('aloft-sunrise', '2027-06-12', '06:30');
  await book('larkspur-cave', '2027-06-20', '10:00');
  await traveller.post('/itinerary', { date: '2027-06-13', start: '14:30', title: 'Picnic by the river' });

  const thread = (await traveller.post('/threads')).body.thread.id;
  await traveller.post(`/threads/${thread}/messages`, { body: 'Two of us, and we love big reds.' });
  await concierge.post(`/threads/${thread}/messages`, {
    body: 'This one should suit you.',
    proposalSlotId: slotAt('long-tasting', '2027-06-14', '10:00'),
    proposalPartySize: 2,
  });
  await server.runJobs();
  return { accounts: { taster: traveller, traveller, concierge, editor }, ids: { booking, flight, thread } };
}

/** What the traveller's device holds besides the session. */
export const KEPT = {
  'personal:companions': JSON.stringify({ version: 1, state: { companions: [COMPANION], lastId: 1 } }),
};

/**
 * A stop opens `route` with `id` (a key of `furnish`'s ids, or an id) and `query`, enters what is `typed`, taps
 * the control named `first`, waits until it `shows` some words, and is checked. It is checked again after each of `taps`.
 */
export const TOURS = {
  guest: [
    { route: '', shows: 'Not personalised yet' },
    { route: 'explore', shows: /\d wineries/, taps: ['List', /^Filters/] },
    { route: 'explore', query: '?winery=long', shows: 'Next free' },
    { route: 'search', shows: 'in your glass' },
    { route: 'trip', shows: 'Your trip, day by day' },
    { route: 'sign-in', shows: 'Date of birth', taps: ['Email me a code'] },
    {
      route: 'sign-in',
      typed: { Email: 'sam@example.com', Month: '03', Day: '15', Year: '1990' },
      first: 'Email me a code',
      shows: 'Check your email',
    },
    { route: 'passkey', query: '?code_challenge=c', shows: 'Continue only if' },
    { route: 'help-me-choose', shows: 'With food', taps: ['Cheese', /Any style/, /Familiar/] },
    { route: 'services', shows: 'Sunrise Flight' },
    { route: '*', id: 'nowhere', shows: 'There is nothing here' },
  ],
  taster: [
    { route: '', shows: 'From your ratings', taps: ['Us', 'Me'] },
    { route: 'search', typed: { 'Search wines': 'gewurz' }, shows: 'Late Harvest' },
    { route: 'quiz', shows: 'Question 1 of 6' },
    { route: 'palate', shows: 'Grapes that fit you', taps: [/^Tannin/, 'Cancel', /^Preferred styles/] },
    { route: 'palate/:id', id: 'white', shows: 'Start from a favourite' },
    { route: 'companions', shows: COMPANION.name, taps: [/^Remove/] },
    { route: 'companion/:id?', id: COMPANION.id, shows: 'Hand over the phone' },
    { route: 'wines/:id', id: 'long-2018', shows: 'Lovely at lunch', taps: [/score adds up/, 'Edit note'] },
    { route: 'wineries/:id', id: 'long', shows: 'Wines poured', taps: [/score adds up/] },
    { route: 'ratings', shows: 'stars on average' },
    { route: 'offerings/:id/rate', id: 'long-tasting', shows: '1 of 3 rated' },
    { route: 'wineries/:id', id: 'larkspur', offline: true, shows: 'Offline' },
  ],
  traveller: [
    { route: 'offerings/:id', id: 'long-tasting', shows: 'Four vintages' },
    { route: 'offerings/:id/book', id: 'long-tasting', shows: /2:00.PM/, taps: [/2:00.PM/, /another date/] },
    { route: 'bookings/:id/confirmation', id: 'booking', shows: 'Booking confirmed' },
    { route: 'trip', shows: 'Picnic by the river' },
    { route: 'plan', shows: 'Place (optional)' },
    { route: 'bookings', shows: 'Sunrise Flight' },
    { route: 'bookings/:id', id: 'booking', shows: 'Retrospective', taps: ['Cancel booking'] },
    { route: 'flights/:id', id: 'flight', shows: 'Check-in is open' },
    { route: 'concierge', shows: 'This one should suit you' },
    { route: 'profile', shows: 'Payment methods', taps: ['Change name'] },
    { route: 'cards', shows: 'Card ending', taps: [/^Remove the card/] },
    { route: 'cards/return', shows: 'You can close this tab' },
    { route: 'passkeys', shows: 'No passkeys yet' },
    { route: 'delete-account', shows: 'refunded' },
  ],
  concierge: [
    {
      route: 'desk',
      shows: 'Cave and Library Tour',
      taps: [/June 12/, /First Light Balloons/, 'Cancel slot'],
    },
    {
      route: 'desk/threads/:id',
      id: 'thread',
      shows: 'This one should suit you',
      taps: [/^Itinerary/, 'Propose a booking', /per person/],
    },
  ],
  editor: [
    { route: 'console', shows: 'Quail Gate Winery', taps: ['Offerings', 'Log'] },
    { route: 'console/providers/:id', id: 'long', shows: 'Pin confirmed', taps: ['Archive'] },
    { route: 'console/wines/:id', id: 'long-2018', shows: 'Tasting notes' },
    { route: 'console/offerings/:id', id: 'aloft-sunrise', shows: 'Flight details' },
  ],
};

/** The dialog, if one is open; else the screen. */
export async function topOf(page) {
  const dialog = page.getByRole('dialog');
  return (await dialog.count()) ? dialog.last() : screenOf(page);
}

/** Makes the stops in turn, and awaits `check(name)` on each state that they reach. */
export async function walk(page, stops, ids, check) {
  async function tap(name) {
    const top = await topOf(page);
    const named = (role) => top.getByRole(role, { name, exact: true });
    await named('button').or(named('radio')).or(named('tab')).first().click();
  }

  async function reached(name) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await check(name);
  }

  for (const { route, id, query = '', offline = false, typed = {}, first, shows, taps = [] } of stops) {
    const path = `/${route.replace(/:id\??|\*/, ids[id] ?? id)}${query}`;
    await page.context().setOffline(offline);
    await moveTo(page, path);
    for (const [name, text] of Object.entries(typed))
      await screenOf(page).getByRole('textbox', { name }).fill(text);
    if (first) await tap(first);
    await expect(screenOf(page).getByText(shows).filter({ visible: true }).first(), path).toBeVisible();
    await reached(path);
    for (const name of taps) {
      await tap(name);
      await reached(`${path} after ${name}`);
    }
    if (await page.getByRole('dialog').count()) await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}
