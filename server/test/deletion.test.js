import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openSqlite } from '../db/connect.js';
import { tableNames } from '../db/copy.js';
import { migrate } from '../db/migrate.js';
import { aPayer, payments, slotAt } from './support/bookings.js';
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
  await leaver.put('/taste-profile', { sweetness: 1, body: 2, acidity: 3, tannin: 4, oak: 5, styles: [] });
  await leaver.post('/ratings', { wineId: 'ridge-cab', stars: 5, note: notes });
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
  assert.ok((await tablesWithTraces()).length >= 7);
  assert.equal((await leaver.delete('/me')).status, 204);
  assert.deepEqual(await tablesWithTraces(), []);
  assert.deepEqual(await payments(server, 'refunded'), [17000]);
  assert.equal((await leaver.get('/me')).status, 401);
});
