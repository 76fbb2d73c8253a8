import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openSqlite, SQLITE_FILE } from '../db/connect.js';
import { tableNames } from '../db/copy.js';
import { migrate } from '../db/migrate.js';
import { aPayer, payments, slotAt } from './support/bookings.js';
import { installationFor, signInThrough } from './support/cli.js';
import { onPostgres } from './support/database.js';
import { serverFor } from './support/server.js';

test('every column that names a person is erased or unlinked with their account', async () => {
  const db = openSqlite(':memory:');
  await migrate(db);
  const { rows } = await sql`
    select t.name || '.' || c.name as place, k.on_delete as rule
    from sqlite_master t join pragma_table_info(t.name) c
    left join pragma_foreign_key_list(t.name) k on k."from" = c.name
    where t.type = 'table'
      and (k."table" = 'users' or c.name in ('userId', 'travellerId', 'conciergeId', 'senderId'))`.execute(
    db,
  );
  await db.destroy();
  assert.ok(rows.some(({ place }) => place === 'ratings.userId'));
  assert.deepEqual(
    rows.filter(({ rule }) => rule !== 'CASCADE' && rule !== 'SET NULL'),
    [],
  );
});

test('deletion refunds, ends the session, and leaves no trace of the person in any table', async (t) => {
  const server = await serverFor(t);
  const leaver = await aPayer(server);
  const notes = 'private-words';
  const palate = { sweetness: 1, body: 2, acidity: 3, tannin: 4, oak: 5, styles: [] };
  await leaver.put('/taste-profile', palate);
  await leaver.post('/ratings', { wineId: 'ridge-cab', stars: 5, note: notes });
  await leaver.put('/saved-wineries/larkspur');
  await leaver.post('/companions', { name: notes, profile: palate });
  await leaver.post('/itinerary', { date: '2027-06-12', start: '12:00', title: notes });
  await leaver.book(slotAt('larkspur-tasting', '2027-06-20', '10:00'), { notes });

  const trace = new RegExp(`${notes}|${leaver.user.id}|${leaver.user.email}`);
  async function tablesWithTraces() {
    const tables = [];
    for (const table of await tableNames()) {
      if (trace.test(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())))
        tables.push(table);
    }
    return tables;
  }
  assert.ok((await tablesWithTraces()).length >= 9);
  assert.equal((await leaver.delete('/me')).status, 204);
  assert.deepEqual(await tablesWithTraces(), []);
  assert.deepEqual(await payments(server, 'refunded'), [17000]);
  assert.equal((await leaver.get('/me')).status, 401);
});

test('deletion does nothing if more would go unrefunded than its preview said', async (t) => {
  const server = await serverFor(t);
  const leaver = await aPayer(server);
  await leaver.book(slotAt('larkspur-tasting', '2027-06-13', '10:00'));
  const { forfeited } = (await leaver.get('/me/deletion')).body;
  server.clock.set('2027-06-13T16:00:00Z');
  assert.equal(
    (await leaver.delete('/me', { expectedForfeit: forfeited })).body.error.code,
    'refund_changed',
  );
  assert.equal((await leaver.delete('/me', { expectedForfeit: 17000 })).status, 204);
});

test('another device is told that the account is gone, and an ended session is not', async (t) => {
  const server = await serverFor(t);
  const [phone, tablet, signedOut] = await Promise.all(
    [1, 2, 3].map(() => server.signIn({ email: 'me@example.com' })),
  );
  await signedOut.post('/auth/sign-out');
  await phone.delete('/me');
  const told = async (device) => (await device.get('/me')).body.error.accountDeleted;
  assert.deepEqual([await told(phone), await told(tablet), await told(signedOut)], [true, true, false]);
});

test(
  "nothing personal stays in SQLite's files, once a backup that was reading has ended",
  { skip: onPostgres },
  async (t) => {
    const installation = await installationFor(t);
    const server = await installation.serve();
    const file = join(installation.dataDir, SQLITE_FILE);
    const isOnDisk = (words) => [file, `${file}-wal`].some((name) => readFileSync(name).includes(words));
    async function rateAndLeave(note, beforeLeaving) {
      const me = await signInThrough(installation, server, `${note}@example.com`);
      const [{ id }] = (await me.get('/wines?q=cabernet')).body.wines;
      await me.post('/ratings', { wineId: id, stars: 5, note });
      assert.ok(isOnDisk(note));
      beforeLeaving?.();
      assert.equal((await me.delete('/me')).status, 204);
    }

    await rateAndLeave('first-secret');
    assert.equal(isOnDisk('first-secret'), false);

    const reader = new Sqlite(file, { readonly: true });
    // Closing a file drops this process's locks on it, so the files are not read while the reader is open.
    await rateAndLeave('second-secret', () => reader.exec('begin; select count(*) from users'));
    reader.close();
    for (let tries = 0; tries < 100 && isOnDisk('second-secret'); tries += 1) await sleep(200);
    assert.equal(isOnDisk('second-secret'), false);
  },
);
