import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openSqlite } from '../db/connect.js';
import { migrate } from '../db/migrate.js';
import { PERSONAL_ROWS } from '../lib/accounts/export.js';
import { aPayer, slotAt } from './support/bookings.js';
import { serverFor } from './support/server.js';

test('the export names every table that points to a person, however indirectly', async () => {
  const db = openSqlite(':memory:');
  await migrate(db);
  const { rows } = await sql`
    with recursive personal(name) as (
      values ('users'), ('signInAddresses')
      union
      select t.name from sqlite_master t, pragma_foreign_key_list(t.name) k, personal
      where t.type = 'table' and k."table" = personal.name
    )
    select name from personal order by name`.execute(db);
  await db.destroy();
  assert.deepEqual(
    rows.map(({ name }) => name),
    Object.keys(PERSONAL_ROWS).sort(),
  );
});

async function aLife(server, word) {
  const me = await aPayer(server);
  const profile = { sweetness: 1, body: 2, acidity: 3, tannin: 4, oak: 5, styles: ['red'] };
  await me.put('/taste-profile', profile);
  await me.post('/ratings', { wineId: 'ridge-cab', stars: 5, note: `${word} note` });
  await me.put(`/private-wines/private-${'a'.repeat(24)}`, { producer: 'P', name: `${word} wine` });
  await me.post('/companions', { name: `${word} companion`, profile });
  await me.post('/itinerary', { date: '2027-06-12', start: '12:00', title: `${word} plan` });
  const order = { partySize: 1, notes: `${word} booking` };
  const { booking } = (await me.book(slotAt('aloft-sunrise', '2027-06-12', '06:30'), order)).body;
  const passengers = [{ name: `${word} passenger`, weightKg: 70 }];
  await me.post(`/balloon/${booking.id}/checkin`, { passengers, safetyAcknowledged: true });
  const { thread } = (await me.post('/threads')).body;
  await me.post(`/threads/${thread.id}/messages`, { body: `${word} message` });
  return { me, thread };
}

test('the export has all that I entered, and nothing of anyone else’s', async (t) => {
  const server = await serverFor(t);
  const [{ me, thread }, other] = [await aLife(server, 'mine'), await aLife(server, 'theirs')];
  const concierge = await server.signIn({ role: 'concierge' });
  await concierge.post(`/threads/${thread.id}/messages`, { body: 'mine answer' });

  const { body } = await me.get('/me/export');
  const text = JSON.stringify(body);
  assert.deepEqual(text.match(/(?<=mine )\w+/g).sort(), [
    'answer',
    'booking',
    'companion',
    'message',
    'note',
    'passenger',
    'plan',
    'wine',
  ]);
  assert.doesNotMatch(text, new RegExp(`theirs|${other.me.user.id}|${concierge.user.email}`));
  assert.doesNotMatch(text, /":"[[{]/, 'a list or object was left as text');
  assert.deepEqual(
    [body.user.email, body.tasteProfiles[0].styles, body.ratings[0].wine.id, body.charges.length],
    [me.user.email, ['red'], 'ridge-cab', 1],
  );

  const staffs = JSON.stringify((await concierge.get('/me/export')).body);
  assert.deepEqual(staffs.match(/(mine|theirs) \w+/g), ['mine answer']);
});

test('the export has nothing to sign in with', async (t) => {
  const server = await serverFor(t);
  const me = await server.signIn();
  await server.guest.post('/auth/code/request', { email: me.user.email, birthDate: '1990-01-01' });
  const { codeHash } = await server.db.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
  const { body } = await me.get('/me/export');
  assert.equal(body.signInCodes.length, 1);
  for (const secret of [codeHash, me.token]) assert.ok(!JSON.stringify(body).includes(secret));
});
