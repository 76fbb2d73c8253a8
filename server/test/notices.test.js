import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core/valley/time.js';
import { createMailer } from '../lib/mail/mailer.js';
import { aPayer, slotAt } from './support/bookings.js';
import { anOffering } from './support/factories.js';
import { mailServer } from './support/mailServer.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

const INSTANT = slotAt('larkspur-tasting', '2027-06-20', '10:00');
const BY_REQUEST = slotAt('larkspur-cave', '2027-06-20', '10:00');

/** The demo's cards with production's mail. `mailsAfterJobs` gives what has arrived since it was last asked. */
async function aValleyWithMail(t) {
  const [server, smtp, down] = await Promise.all([serverFor(t), mailServer(), mailServer()]);
  await down.stop();
  t.after(smtp.stop);
  const mailThrough = (smtpUrl) => {
    const config = { smtpUrl, mailFrom: PRODUCTION_SETTINGS.MAIL_FROM };
    server.context.mailer = createMailer({ config, log: { error() {} } });
  };
  mailThrough(smtp.url);
  return {
    server,
    concierge: await server.signIn({ role: 'concierge' }),
    setMailUp: (isUp) => mailThrough(isUp ? smtp.url : down.url),
    async mailsAfterJobs() {
      await server.runJobs();
      return smtp.received
        .splice(0)
        .map(({ to, message }) => ({ to, text: message.replaceAll('=\r\n', '') }));
    },
  };
}

const request = async (payer, slotId = BY_REQUEST) => (await payer.book(slotId)).body.booking.id;

test('each way that a request can end is mailed to its traveller, once', async (t) => {
  const { server, concierge, mailsAfterJobs } = await aValleyWithMail(t);
  await server.addToCatalog({
    offerings: [anOffering({ id: 'free', providerId: 'quail', price: 0, instantBook: false })],
  });
  const confirm = (id) => concierge.post(`/bookings/${id}/confirm`);
  const endings = [
    {
      end: confirm,
      says: /^Subject: Confirmed: Cave and Library Tour, Sun, Jun 20 at 10:00 AM PT.*charged \$300\.00/ms,
    },
    { end: confirm, slotId: slotAt('free', '2027-06-20', '10:00'), says: /Your request is confirmed\.\r\n/ },
    { end: confirm, card: 'declined', says: /^Subject: Declined.*card was refused.*Nothing was charged/ms },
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
    const [{ to, text }, ...others] = await mailsAfterJobs();
    assert.deepEqual([to, others], [[payer.user.email], []]);
    assert.match(text, says);
    assert.ok(text.includes(`${server.url}/bookings/${id}`));
    server.clock.advance(HOUR);
    assert.deepEqual(await mailsAfterJobs(), []);
  }
});

test('a closed slot is mailed to each party, with the reason as plain text', async (t) => {
  const { server, concierge, mailsAfterJobs } = await aValleyWithMail(t);
  const [first, second, gone] = [await aPayer(server), await aPayer(server), await aPayer(server)];
  await gone.post(`/bookings/${await request(gone, INSTANT)}/cancel`);
  await Promise.all([first.book(INSTANT), second.book(INSTANT)]);
  assert.deepEqual(await mailsAfterJobs(), []);

  const note = '<b>Fog</b>\nBcc: other@example.com';
  await concierge.post(`/desk/slots/${INSTANT}/cancel`, { note });
  await concierge.post(`/desk/slots/${INSTANT}/cancel`, { note });
  const mails = await mailsAfterJobs();
  assert.deepEqual(mails.flatMap(({ to }) => to).sort(), [first.user.email, second.user.email].sort());
  for (const { text } of mails)
    assert.match(text, /^Content-Type: text\/plain.*\r\n\r\nWe had to cancel.*<b>Fog<\/b>/ms);
});

test('a flight is named by its meeting time', async (t) => {
  const { server, concierge, mailsAfterJobs } = await aValleyWithMail(t);
  const flight = slotAt('aloft-sunrise', '2027-06-20', '06:30');
  await request(await aPayer(server), flight);
  await concierge.post(`/desk/slots/${flight}/cancel`);
  const [{ text }] = await mailsAfterJobs();
  assert.match(text, /^Subject: Cancelled: Sunrise Flight, meeting Sun, Jun 20 at 5:45 AM PT/m);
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
  assert.deepEqual(
    (await mailsAfterJobs()).flatMap(({ to }) => to),
    [waiting.user.email],
  );
  assert.deepEqual(await server.db.selectFrom('notices').selectAll().execute(), []);
});
