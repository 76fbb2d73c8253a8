import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

async function mailServer(port = 0) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    port: smtp.server.address().port,
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

test('sign-in mail goes through SMTP; an outage is reported, costs no codes, and passes by itself', async (t) => {
  const down = await mailServer();
  await down.stop();
  const env = { ...PRODUCTION_SETTINGS, SMTP_URL: `smtp://127.0.0.1:${down.port}`, LOG_LEVEL: 'silent' };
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
  const [, code] = smtp.received[0].message.match(/^Subject: (\d{6})/m);
  assert.equal((await guest.post('/auth/code/verify', { email, code })).body.user.email, email);
});
