import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core/valley/time.js';
import { aPayer, slotAt } from './support/bookings.js';
import { anOffering } from './support/factories.js';
import { aValleyWithMail, newsOf } from './support/inbox.js';

const INSTANT = slotAt('larkspur-tasting', '2027-06-20', '10:00');
const BY_REQUEST = slotAt('larkspur-cave', '2027-06-20', '10:00');

const request = async (payer, slotId = BY_REQUEST) => (await payer.book(slotId)).body.booking.id;

test('each way that a request can end is mailed to its traveler, once', async (t) => {
  const { server, concierge, mailsAfterJobs } = await aValleyWithMail(t);
  await server.addToCatalog({
    offerings: [anOffering({ id: 'free', providerId: 'quail', price: 0, instantBook: false })],
  });
  const confirm = (id) => concierge.post(`/bookings/${id}/confirm`);
  const endings = [
    {
      end: confirm,
      says: /^Confirmed: Cave and Library Tour, Sun, Jun 20, 2027 at 10:00 AM PT.*charged \$300\.00/ms,
    },
    { end: confirm, slotId: slotAt('free', '2027-06-20', '10:00'), says: /is confirmed\. It is free/ },
    { end: confirm, card: 'declined', says: /^Declined.*card was refused.*Nothing was charged/ms },
    {
      end: (id) => concierge.post(`/bookings/${id}/decline`, { note: 'Harvest day' }),
      says: /could not be met.*Harvest day/s,
    },
    { end: () => server.clock.advance(48 * HOUR), says: /not answered in time/ },
  ];
  for (const { end, slotId, card, says } of endings) {
    const payer = await aPayer(server, card);
    const id = await request(payer, slotId);
    await end(id);
    const [{ to, subject, text }, ...others] = await mailsAfterJobs();
    assert.deepEqual([to, others], [[payer.user.email], []]);
    assert.match(`${subject}\n${text}`, says);
    assert.ok(text.includes(`${server.url}/bookings/${id}`));
    server.clock.advance(HOUR);
    assert.deepEqual(await mailsAfterJobs(), []);
  }
});

test('a booking is confirmed once, with its reference, amount, terms, address and calendar entry', async (t) => {
  const { server, mailsAfterJobs } = await aValleyWithMail(t);
  const payer = await aPayer(server);
  const book = () => payer.book(INSTANT, {}, { 'idempotency-key': 'one' });
  const { id, reference } = (await book()).body.booking;
  await book();
  await (await aPayer(server, 'declined')).book(INSTANT);

  const [{ subject, text, events }, ...others] = await mailsAfterJobs();
  assert.deepEqual(others, []);
  assert.match(reference, /^[A-Z][A-Z\d]{3}-[A-Z\d]{4}$/);
  assert.equal(subject, `Confirmed: Bench Tasting, Sun, Jun 20, 2027 at 10:00 AM PT (${reference})`);
  assert.deepEqual(text.trim().split(/\n+/), [
    'Your booking is confirmed. Your card was charged $170.00.',
    'Bench Tasting at Larkspur Bench Cellars',
    `Reference: ${reference}`,
    'When: Sun, Jun 20, 2027 at 10:00 AM PT',
    'Party: 2',
    'Address: 1 Silverado Trail, Rutherford',
    'Wines: 2021 Bench Cabernet Sauvignon; 2021 Creekside Merlot',
    'Cancel by Sat, Jun 19, 2027 at 10:00 AM PT for a full refund. After that, it is non-refundable.',
    `${server.url}/bookings/${id}`,
  ]);
  assert.deepEqual(
    events.map(({ method, uid, dtstart, dtend, location }) => [method, uid, dtstart, dtend, location]),
    [['PUBLISH', id, '2027-06-20T17:00:00Z', '2027-06-20T18:00:00Z', '1 Silverado Trail, Rutherford']],
  );
});

test('canceling a stay withdraws its check-in and check-out, and its refund is mailed once', async (t) => {
  const { server, mailsAfterJobs } = await aValleyWithMail(t);
  const payer = await aPayer(server);
  const { id } = (await payer.book(slotAt('inn-room', '2027-06-15', '15:00'), { nights: 3 })).body.booking;
  const [confirmed] = await mailsAfterJobs();
  assert.match(
    confirmed.text,
    /Check-in: Tue, Jun 15, 2027 at 3:00 PM PT\nCheck-out: Fri, Jun 18, 2027 at 11/,
  );

  await Promise.all([1, 2, 3].map(() => payer.post(`/bookings/${id}/cancel`)));
  const mails = await mailsAfterJobs();
  assert.deepEqual(newsOf(mails), ['Canceled', 'Refunded']);
  assert.match(mails[0].text, /^You canceled your booking\. All of the \$960\.00 that you paid goes back/);
  assert.match(mails[1].text, /^We have refunded \$960\.00/);
  assert.equal(confirmed.events.length, 2);
  assert.deepEqual(
    mails[0].events.map(({ method, status, uid, sequence }) => [method, status, uid, sequence]),
    confirmed.events.map(({ uid, sequence }) => ['CANCEL', 'CANCELLED', uid, sequence + 1]),
  );
  server.clock.advance(2 * DAY);
  assert.deepEqual(await mailsAfterJobs(), []);
});

test('a cancellation that refunds nothing says why', async (t) => {
  const { server, mailsAfterJobs } = await aValleyWithMail(t);
  const payer = await aPayer(server);
  const today = (offeringId) => slotAt(offeringId, '2027-06-11', '14:00');
  for (const [slotId, terms, says, eventCount] of [
    [today('larkspur-tasting'), /is non-refundable: its/, /the \$170\.00 that you paid is not refunded/, 1],
    [today('quail-bar'), /It is free/, /canceled your booking\. Nothing was charged/, 1],
    [BY_REQUEST, /^$/, /canceled your request\. Nothing was charged/, 0],
  ]) {
    const id = await request(payer, slotId);
    assert.match((await mailsAfterJobs())[0]?.text ?? '', terms);
    await payer.post(`/bookings/${id}/cancel`);
    const [{ text, events }, ...others] = await mailsAfterJobs();
    assert.match(text, says);
    assert.deepEqual([events.length, others], [eventCount, []]);
  }
});

test('a canceled flight is mailed to each party by its meeting time, with the reason as plain text', async (t) => {
  const { server, concierge, mailsAfterJobs } = await aValleyWithMail(t);
  const flight = slotAt('aloft-sunrise', '2027-06-20', '06:30');
  const payers = [await aPayer(server), await aPayer(server)];
  await Promise.all(payers.map((payer) => payer.book(flight)));
  const [{ events }] = await mailsAfterJobs();
  assert.deepEqual(
    events.map(({ dtstart, location }) => [dtstart, location]),
    [['2027-06-20T12:45:00Z', 'The field behind Millrace Inn']],
  );

  const note = '<b>Fog</b>\nBcc: other@example.com';
  await concierge.post(`/desk/slots/${flight}/cancel`, { note });
  await concierge.post(`/desk/slots/${flight}/cancel`, { note });
  const mails = (await mailsAfterJobs()).filter(({ subject }) => !subject.startsWith('Refunded'));
  assert.deepEqual(mails.flatMap(({ to }) => to).sort(), payers.map(({ user }) => user.email).sort());
  for (const { subject, text, html } of mails) {
    assert.match(subject, /^Canceled: Sunrise Flight, meeting Sun, Jun 20, 2027 at 5:45 AM PT/);
    assert.match(text, /^We had to cancel.*All of the \$590\.00.*<b>Fog<\/b>/s);
    assert.equal(html, undefined);
  }
});

test('a mail outage delays the news, and what is no longer news is dropped', async (t) => {
  const { server, concierge, setMailUp, mailsAfterJobs } = await aValleyWithMail(t);
  const confirmedRequest = async () => {
    const payer = await aPayer(server);
    const id = await request(payer);
    assert.equal((await concierge.post(`/bookings/${id}/confirm`)).body.booking.status, 'confirmed');
    return { ...payer, id };
  };
  setMailUp(false);
  await confirmedRequest();
  server.clock.advance(3 * DAY);
  const [waiting, cancelling, leaving] = [
    await confirmedRequest(),
    await confirmedRequest(),
    await confirmedRequest(),
  ];
  assert.deepEqual(await mailsAfterJobs(), []);
  await cancelling.post(`/bookings/${cancelling.id}/cancel`);
  await leaving.delete('/me');

  setMailUp(true);
  server.clock.advance(2 * MINUTE);
  const mails = await mailsAfterJobs();
  const newsFor = ({ user }) => newsOf(mails.filter(({ to }) => to.includes(user.email)));
  assert.deepEqual(
    [newsFor(waiting), newsFor(cancelling), mails.length],
    [['Confirmed'], ['Canceled', 'Refunded'], 3],
  );
  assert.deepEqual(await server.db.selectFrom('notices').selectAll().execute(), []);
});
