import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core/valley/time.js';
import { apiClient } from './support/client.js';
import { serverFor } from './support/server.js';

const email = 'guest@example.com';
const request = (server, fields) =>
  server.guest.post('/auth/code/request', { email, birthDate: '1990-05-04', ...fields });
const verify = (server, code = server.codeFor(email)) =>
  server.guest.post('/auth/code/verify', { email, code });
const wrongCode = (server) => (server.codeFor(email) === '000000' ? '000001' : '000000');
const rowsOf = (server, table) => server.db.selectFrom(table).selectAll().execute();

test('a mailed code creates the account, and works once', async (t) => {
  const server = await serverFor(t);
  const asked = await request(server, { email: '  Guest@Example.COM ' });
  assert.deepEqual(asked.body, { sent: true });
  assert.deepEqual(await rowsOf(server, 'users'), []);

  const outbox = join(server.dataDir, 'outbox');
  const code = readFileSync(join(outbox, readdirSync(outbox)[0]), 'utf8').match(/^Subject: (\d{6})/m)[1];
  assert.ok(!Object.values((await rowsOf(server, 'signInCodes'))[0]).includes(code));

  const { body } = await verify(server, code);
  assert.equal((await apiClient(server.url, body.token).get('/me')).body.user.email, email);
  assert.equal((await verify(server, code)).body.error.code, 'wrong_code');
});

test('an account keeps its first birth date', async (t) => {
  const server = await serverFor(t);
  await request(server);
  await verify(server);
  await request(server, { birthDate: '1970-01-01' });
  assert.equal((await verify(server)).body.user.birthDate, '1990-05-04');
});

for (const [birthDate, now, status] of [
  ['2006-06-11', '2027-06-11T06:59:00Z', 403],
  ['2006-06-11', '2027-06-11T07:00:00Z', 200],
  ['2007-03-01', '2028-02-29T20:00:00Z', 403],
  ['2008-02-29', '2029-02-28T20:00:00Z', 403],
  ['2008-02-29', '2029-03-01T20:00:00Z', 200],
  ['9990-01-01', '2027-06-11T07:00:00Z', 403],
]) {
  test(`born ${birthDate} and asking at ${now} gets ${status}`, async (t) => {
    const server = await serverFor(t, { now });
    assert.equal((await request(server, { birthDate })).status, status);
    assert.equal((await rowsOf(server, 'signInCodes')).length, status === 200 ? 1 : 0);
    assert.equal(Boolean(server.codeFor(email)), status === 200);
  });
}

test('a code lives ten minutes', async (t) => {
  const server = await serverFor(t);
  await request(server);
  server.clock.advance(10 * MINUTE + 1);
  assert.equal((await verify(server)).status, 401);
});

test('a code allows five tries, even at once', async (t) => {
  const server = await serverFor(t);
  await request(server);
  await Promise.all(Array.from({ length: 12 }, () => verify(server, wrongCode(server))));
  assert.equal((await rowsOf(server, 'signInCodes'))[0].tries, 5);
  assert.equal((await verify(server)).status, 401);
});

test('an address gets five codes an hour, even at once', async (t) => {
  const server = await serverFor(t);
  const replies = await Promise.all(Array.from({ length: 9 }, () => request(server)));
  assert.equal(replies.filter(({ status }) => status === 200).length, 5);
  server.clock.advance(HOUR);
  assert.equal((await request(server)).status, 200);
});

test('an address gets twenty wrong tries a day', async (t) => {
  const server = await serverFor(t);
  for (let miss = 0; miss < 20; miss += 1) {
    if (miss % 5 === 0) await request(server);
    await verify(server, wrongCode(server));
  }
  await request(server);
  assert.equal((await verify(server)).body.error.code, 'too_many_tries');
  server.clock.advance(DAY);
  await request(server);
  assert.equal((await verify(server)).status, 200);
});

test('a session lasts thirty idle days, and sign-out ends it at once', async (t) => {
  const server = await serverFor(t);
  const [active, idle] = [await server.signIn(), await server.signIn()];
  server.clock.advance(29 * DAY);
  await active.get('/me');
  server.clock.advance(2 * DAY);
  assert.equal((await idle.get('/me')).status, 401);
  assert.equal((await active.get('/me')).status, 200);
  await active.post('/auth/sign-out');
  assert.equal((await active.get('/me')).status, 401);
});

test('a display name can be set, and a role cannot', async (t) => {
  const traveller = await (await serverFor(t)).signIn();
  const { user } = (await traveller.patch('/me', { displayName: ' Sam ', role: 'editor' })).body;
  assert.deepEqual([user.displayName, user.role], ['Sam', 'traveller']);
});
