import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailServer } from './support/mailServer.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

test('sign-in mail goes through SMTP; an outage is reported, costs no codes, and passes by itself', async (t) => {
  const down = await mailServer();
  await down.stop();
  const env = { ...PRODUCTION_SETTINGS, SMTP_URL: down.url, LOG_LEVEL: 'silent' };
  const { guest } = await serverFor(t, { demo: false, env });
  const email = 'guest@example.com';
  const request = (address = email) =>
    guest.post('/auth/code/request', { email: address, birthDate: '1990-01-01' });

  for (let attempt = 0; attempt < 6; attempt += 1) {
    const { status, body } = await request();
    assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
  }

  const smtp = await mailServer(down.port);
  t.after(smtp.stop);
  assert.equal((await request(`${email}\r\nBcc: other@example.com`)).status, 400);
  assert.equal((await request()).status, 200);
  assert.deepEqual(
    smtp.received.map(({ to }) => to),
    [[email]],
  );
  const code = smtp.lastCode();
  assert.equal((await guest.post('/auth/code/verify', { email, code })).body.user.email, email);
});

test('markup and line breaks stay text in mail, and add no header or recipient', async (t) => {
  const smtp = await mailServer();
  t.after(smtp.stop);
  const { guest, context } = await serverFor(t, {
    demo: false,
    env: { ...PRODUCTION_SETTINGS, SMTP_URL: smtp.url },
  });
  for (const email of [
    '<b>a</b>@example.com',
    'a@example.com,b@example.com',
    'A <a@example.com>',
    'a@example.com\nb',
  ]) {
    assert.equal((await guest.post('/auth/code/request', { email, birthDate: '1990-01-01' })).status, 400);
  }

  const words = '<b>Hello</b>\r\nBcc: other@example.com\r\n.\r\nQUIT';
  await context.mailer.send({ to: 'guest@example.com', subject: words, text: words });
  const [{ to, message }, ...others] = smtp.received;
  const [headers, body] = message.split('\r\n\r\n');
  assert.deepEqual([to, others, body.trim()], [['guest@example.com'], [], words]);
  assert.match(headers, /^Content-Type: text\/plain/m);
  assert.doesNotMatch(headers, /^Bcc/m);
});
