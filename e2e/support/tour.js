// A trip's worth of data, for the stops in stops.js.
import { aPayer, slotAt } from '../../server/test/support/bookings.js';
import { anOffering, aWine, aWinery } from '../../server/test/support/factories.js';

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
    ...['Upstairs Cellars', 'Downstairs Cellars'].map((name) => aWinery({ name, lat: 38.6, lng: -122.6 })),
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
  const profile = { ...PALATE, body: 2 };
  const { companion } = (await traveller.post('/companions', { name: 'Maximiliana', profile })).body;
  const add = (table, row) =>
    server.db
      .insertInto(table)
      .values({ userId: traveller.user.id, ...row })
      .execute();
  await add('personalPlans', {
    id: 'picnic',
    date: '2027-06-13',
    start: '14:30',
    title: 'Picnic by the river',
    notes: '',
  });
  await add('passkeys', { id: 'key', publicKey: '', counter: 0, createdAt: traveller.user.createdAt });

  const thread = (await traveller.post('/threads')).body.thread.id;
  await traveller.post(`/threads/${thread}/messages`, { body: 'Two of us, and we love big reds.' });
  await concierge.post(`/threads/${thread}/messages`, {
    body: 'This one should suit you.',
    proposalSlotId: slotAt('long-tasting', '2027-06-14', '10:00'),
    proposalPartySize: 2,
  });
  await server.runJobs();
  return {
    accounts: { taster: traveller, traveller, concierge, editor },
    ids: { booking, flight, thread, companion: companion.id },
  };
}
