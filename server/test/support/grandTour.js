// One newcomer's whole life with the demo, and the staff's work around it. It calls every route, and can be repeated.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { seatsLeft } from '#core/booking/schedule.js';
import { addDays, HOUR, toIso, valleyDate } from '#core/valley/time.js';
import { newId } from '../../lib/ids.js';
import { softwarePasskey } from './authenticator.js';
import { signInThrough } from './cli.js';
import { apiClient } from './client.js';
import { uploadHistory, vivinoCsv } from './history.js';

const PHOTO = new Blob([readFileSync(new URL('../../../e2e/labels/ridge.jpg', import.meta.url))]);
const PALATE = { sweetness: 1, body: 4, acidity: 3, tannin: 4, oak: 3, styles: ['red'] };

/** An API client whose calls give the answer alone, and throw if refused. */
function insisting(url, token) {
  const calls = Object.entries(apiClient(url, token)).map(([method, call]) => [
    method,
    async (path, body) => {
      const reply = await call(path, body);
      if (reply.status >= 400) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
      return reply.body;
    },
  ]);
  return { ...Object.fromEntries(calls), token };
}

async function browse({ url, me }, round) {
  for (const path of ['/health', '/operator', '/catalog', '/crowd', '/appellations', '/availability?sameDay'])
    await me.get(path);
  const { wineries } = await me.get('/wineries?priceTier=3&amenity=dog friendly');
  const { winery, wines } = await me.get(`/wineries/${wineries[round].id}`);
  await me.get(`/availability/${winery.id}`);
  await me.get(`/wines?q=${encodeURIComponent(winery.name)}`);

  await me.put('/taste-profile', PALATE);
  await me.patch('/taste-profile', { oak: 4 });
  for (const { id } of wines) await me.post('/ratings', { wineId: id, stars: 5, note: 'Lovely' });
  const personal = ['/taste-profile', '/taste-profile/suggestions', '/recommendations', '/crowd/mine'];
  for (const path of [...personal, '/ratings', `/wines/${wines[0].id}`]) await me.get(path);
  await me.post('/taste-profile/dismissals', { attributes: ['oak'] });
  await me.patch(`/ratings/${wines[0].id}`, { note: 'Lovelier' });
  await me.put(`/saved-wineries/${winery.id}`);
  const day = { date: addDays(valleyDate(Date.now()), 1), partySize: 2, start: winery, lunch: true };
  const [{ stops }] = (await me.post('/day-plans', day)).plans;
  const [replace, ...locked] = stops.map(({ slotId }) => slotId);
  await me.post('/day-plans', { ...day, replace, locked });
  const { companion } = await me.post('/companions', { name: 'Companion', profile: PALATE });
  await me.patch(`/companions/${companion.id}`, { coming: false });
  for (const path of ['/saved-wineries', '/companions']) await me.get(path);
  await me.delete(`/companions/${companion.id}`);
  await me.delete(`/saved-wineries/${winery.id}`);
  await me.delete(`/ratings/${wines[0].id}`);
  const ownWine = `/private-wines/private-${newId()}`;
  await me.put(ownWine, { producer: 'Domaine Perdu', name: 'Vieilles Vignes', varietal: 'Gamay' });
  await me.get('/me/export');
  await me.delete(ownWine);
  const { body } = await uploadHistory(url, me, vivinoCsv([['Cascina Alta', 'Barolo', 2016, '4.2']]));
  await me.delete(`/rating-imports/${body.importId}`);
}

async function freeSlots(me, offerings) {
  const lists = [];
  for (const { id } of offerings) lists.push((await me.get(`/slots?offeringId=${id}`)).slots);
  return lists.flat().filter((slot) => seatsLeft(slot) > 0);
}

async function travel({ me, concierge }, round) {
  const { paymentMethod } = await me.post('/payment-methods', { demoCard: 'approved' });
  const payment = { paymentMethodId: paymentMethod.id };
  const book = async ({ id }) =>
    (await me.post('/bookings', { slotId: id, partySize: 1, ...payment })).booking;
  const { offerings } = await me.get('/offerings');

  const flights = offerings.filter(({ balloon, instantBook }) => balloon && instantBook);
  const [soonest, latest] = [2, 23].map((hours) => toIso(Date.now() + hours * HOUR));
  const flight = await book(
    (await freeSlots(me, flights)).find(({ start }) => start > soonest && start < latest),
  );
  const passengers = [{ name: 'Passenger', weightKg: 70 }];
  await me.post(`/balloon/${flight.id}/checkin`, { passengers, safetyAcknowledged: true });

  const byRequest = offerings.filter(({ instantBook, tastingType }) => tastingType && !instantBook);
  const slot = (await freeSlots(me, [byRequest[round]])).at(-1);
  await concierge.post(`/bookings/${(await book(slot)).id}/decline`, { note: 'Harvest day' });
  const { booking } = await concierge.post(`/bookings/${(await book(slot)).id}/confirm`);
  await me.post(`/bookings/${booking.id}/rate-prompt`);
  await me.post(`/bookings/${booking.id}/cancel`);

  const { thread } = await me.post('/threads');
  const messages = `/threads/${thread.id}/messages`;
  const propose = async () =>
    (await concierge.post(messages, { proposalSlotId: slot.id, proposalPartySize: 1 })).message;
  await me.post(messages, { body: 'Somewhere quiet, please.' });
  await me.post('/changes', {});
  await concierge.post('/desk/threads', { travellerId: thread.travellerId });
  await concierge.post(`/messages/${(await propose()).id}/withdraw`);
  await me.post(`/messages/${(await propose()).id}/decline`);
  await me.post(`/messages/${(await propose()).id}/accept`, payment);

  const date = addDays(valleyDate(Date.now()), 1);
  const { item } = await me.post('/itinerary', { date, start: '12:30', title: 'Picnic' });
  await me.patch(`/itinerary/${item.id}`, { notes: 'Bring a blanket' });
  for (const path of [messages, '/itinerary', '/bookings', `/bookings/${flight.id}`, '/payment-methods'])
    await me.get(path);
  for (const path of ['/desk', `/desk/threads/${thread.id}`, `/desk/bookings?date=${date}`])
    await concierge.get(path);
  await concierge.get(`/desk/parties?date=${date}`);
  await concierge.get(`/desk/slots?providerId=${flight.providerId}&date=${date}`);
  const slotPath = `/desk/slots/${encodeURIComponent(slot.id)}`;
  for (const action of ['close', 'reopen']) await concierge.post(`${slotPath}/${action}`);
  for (const path of [slotPath, `/desk/bookings/${flight.id}`]) {
    const { fingerprint } = await concierge.get(`${path}/cancellation`);
    await concierge.post(`${path}/cancel`, { note: 'Smoke', expectedFingerprint: fingerprint });
  }
  await me.delete(`/itinerary/${item.id}`);
  await me.get('/payments');
  await me.delete(`/payment-methods/${paymentMethod.id}`);
}

async function edit({ url, editor }) {
  const body = new FormData();
  body.set('photo', PHOTO);
  const headers = { authorization: `Bearer ${editor.token}` };
  const { photo } = await (await fetch(`${url}/api/photos`, { method: 'POST', headers, body })).json();
  await fetch(url + photo.url);

  async function maintain(kind, fields) {
    const { record } = await editor.post(`/console/${kind}`, fields);
    const path = `/console/${kind}/${record.id}`;
    await editor.put(path, { ...fields, revision: 1 });
    await editor.post(`${path}/archive`, { revision: 2 });
    await editor.post(`${path}/restore`, { revision: 3 });
    await editor.get(path);
    if (kind !== 'wines') await editor.post(`${path}/update-bookings`, { revision: 4 });
    await editor.get(`/console/${kind}?q=tour`);
    return record.id;
  }
  const [{ lat, lng }] = (await editor.get('/geocode?address=7801 St. Helena Hwy, Oakville')).candidates;
  const id = await maintain('providers', { name: 'Tour Cellars', lat, lng, photos: [photo.url] });
  const wine = { producer: 'Tour Cellars', name: 'Estate', varietal: 'Merlot', style: 'red' };
  await maintain('wines', { ...wine, wineryId: id });
  await maintain('offerings', { providerId: id, title: 'Cave tour', price: 5000 });
  await editor.get('/console/log');
}

async function keepAccount({ url, me }) {
  const passkey = softwarePasskey(url);
  const created = passkey.create((await me.post('/passkeys/options')).options);
  await me.post('/passkeys', { response: created });
  const codeVerifier = newId().repeat(3);
  const { code } = await me.post('/auth/passkey/verify', {
    response: passkey.get((await me.post('/auth/passkey/options')).options),
    codeChallenge: hash('sha256', codeVerifier, 'base64url'),
  });
  const { token } = await me.post('/auth/passkey/exchange', { code, codeVerifier });
  await insisting(url, token).post('/auth/sign-out');

  await me.patch('/me', { displayName: 'Newcomer' });
  for (const path of ['/me', '/passkeys', '/me/deletion']) await me.get(path);
  await me.delete(`/passkeys/${created.id}`);
  await fetch(`${url}/api/payment-methods/return`, { redirect: 'manual' });
  await me.delete('/me');
}

/** The demo has no card page; the Stripe tests call it. */
export const OFF_THE_TOUR = ['POST /payment-methods/setup', 'POST /payments/:id/cancel'];

/** Signs the staff in to a running demo, and gives a function that takes the tour for the nth time. */
export async function grandTour(installation, server) {
  const { url } = server;
  const signIn = async (name) =>
    insisting(url, (await signInThrough(installation, server, `${name}@example.com`)).token);
  const staff = { concierge: await signIn('concierge'), editor: await signIn('editor') };
  return async (round = 0) => {
    const party = { url, ...staff, me: await signIn(`newcomer-${round}`) };
    for (const leg of [browse, travel, edit, keepAccount]) await leg(party, round);
  };
}
