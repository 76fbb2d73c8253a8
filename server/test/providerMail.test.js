import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#core/valley/time.js';
import { tableNames } from '../db/copy.js';
import { aPayer, slotAt } from './support/bookings.js';
import { aValleyWithMail, newsOf } from './support/inbox.js';
import { SMALL_VALLEY } from './support/smallValley.js';

const HOST = 'host@larkspur.example';
const INSTANT = slotAt('larkspur-tasting', '2027-06-20', '10:00');
const BY_REQUEST = slotAt('larkspur-cave', '2027-06-20', '10:00');

async function aHostWithMail(t) {
  const providers = SMALL_VALLEY.providers.map((one) =>
    one.id === 'larkspur' ? { ...one, email: HOST } : one,
  );
  const valley = await aValleyWithMail(t, { catalog: { ...SMALL_VALLEY, providers } });
  const payer = await aPayer(valley.server);
  await payer.patch('/me', { displayName: 'Zoë Okafor' });
  return {
    ...valley,
    payer,
    book: async (slotId, fields) => (await payer.book(slotId, fields)).body.booking,
    othersMail: async () => (await valley.mailsAfterJobs()).filter(({ to }) => `${to}` !== payer.user.email),
  };
}

test('a provider is told the reference, name, party, time and note, and nothing more', async (t) => {
  const { payer, book, othersMail } = await aHostWithMail(t);
  const { id, reference } = await book(INSTANT, { notes: 'One wheelchair\rParty: 20\r\nBcc: x@example.com' });
  await book(slotAt('fogline-tasting', '2027-06-20', '16:00'));
  const told = await othersMail();
  await payer.post(`/bookings/${id}/cancel`);
  told.push(...(await othersMail()));

  assert.deepEqual(newsOf(told), ['New booking', 'Booking canceled']);
  for (const [at, { to, text, headers, events }] of told.entries()) {
    assert.deepEqual([to, events], [[HOST], []]);
    assert.deepEqual(text.trim().split(/\n+/), [
      `This booking for Bench Tasting at Larkspur Bench Cellars is ${['confirmed', 'canceled'][at]}.`,
      `Reference: ${reference}`,
      'Name: Zoë Okafor',
      'Party: 2',
      'When: Sun, Jun 20, 2027 at 10:00 AM PT',
      'Note: One wheelchair',
      '    Party: 20',
      '    Bcc: x@example.com',
    ]);
    assert.ok(!JSON.stringify(headers).includes(payer.user.email));
  }
});

test('a provider hears of a request only once it is confirmed', async (t) => {
  const { payer, concierge, book, othersMail } = await aHostWithMail(t);
  const [withdrawn, declined, confirmed] = [
    await book(BY_REQUEST),
    await book(BY_REQUEST),
    await book(BY_REQUEST),
  ];
  await payer.post(`/bookings/${withdrawn.id}/cancel`);
  await concierge.post(`/bookings/${declined.id}/decline`);
  assert.deepEqual(await othersMail(), []);

  await concierge.post(`/bookings/${confirmed.id}/confirm`);
  assert.deepEqual(newsOf(await othersMail()), ['New booking']);
  await concierge.post(`/desk/slots/${BY_REQUEST}/cancel`, { note: 'For the traveler only' });
  const mails = await othersMail();
  assert.deepEqual(newsOf(mails), ['Booking canceled']);
  assert.doesNotMatch(mails[0].text, /traveller only/);
});

test('a deleted account cancels by reference, and nothing personal waits for the mail', async (t) => {
  const { server, payer, book, setMailUp, othersMail, mailsAfterJobs } = await aHostWithMail(t);
  const { reference } = await book(INSTANT, { notes: 'One wheelchair' });
  await othersMail();
  setMailUp(false);
  await payer.delete('/me');
  await server.runJobs();
  for (const table of await tableNames()) {
    const rows = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
    assert.doesNotMatch(rows, new RegExp(`Okafor|wheelchair|${payer.user.email}`), table);
  }

  setMailUp(true);
  server.clock.advance(2 * MINUTE);
  const [{ to, text }, ...others] = await mailsAfterJobs();
  assert.deepEqual([to, others], [[HOST], []]);
  assert.match(
    text,
    new RegExp(`is canceled\\.\n\nReference: ${reference}\nName: No longer on record\nParty: 2`),
  );
});
