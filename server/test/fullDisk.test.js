import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { HOUR } from '#core/valley/time.js';
import { tableNames } from '../db/copy.js';
import { watchStorage } from '../lib/storage.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { CHECKOUT_SLOT, checkout } from './support/checkout.js';
import { CLI, installationFor } from './support/cli.js';
import { apiClient } from './support/client.js';
import { onPostgres } from './support/database.js';
import { eventually } from './support/fleet.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

const QUIET = { LOG_LEVEL: 'silent' };
const NEEDS_SHELL = { skip: process.platform === 'win32' };
const FULL = [503, 'storage_full'];

const failureOf = ({ status, body }) => [status, body.error?.code];

/** Makes every write fail as on a full disk, and gives the function that makes room. */
async function fill(db) {
  const run = (text) => sql.raw(text).execute(db);
  if (onPostgres) {
    await run(`create function no_room() returns trigger language plpgsql
      as $$ begin raise 'could not extend file' using errcode = 'disk_full'; end $$`);
    for (const table of await tableNames())
      await run(
        `create trigger no_room before insert or update on "${table}" for each row execute function no_room()`,
      );
    return () => run('drop function no_room cascade');
  }
  // SQLite's own limit stops only growth, so each write is made to need more pages.
  await run('create table ballast (bytes blob)');
  for (const table of await tableNames())
    for (const write of ['insert', 'update'])
      await run(
        `create trigger "${write}_${table}" before ${write} on "${table}" begin insert into ballast values (zeroblob(99999)); end`,
      );
  await run('pragma max_page_count = 1');
  return () => run('pragma max_page_count = 1000000');
}

/** The real command in a process that can write no file past `blocks` of 512 bytes. */
function cramped(t, { dataDir, env }, args, { blocks = 128, output = '' } = {}) {
  const script = `ulimit -S -f ${blocks}; exec "$0" "$@" ${output}`;
  const child = spawn('/bin/sh', ['-c', script, process.execPath, CLI, ...args], { cwd: dataDir, env });
  t.after(() => child.kill('SIGKILL'));
  const running = { child, stderr: '', exited: once(child, 'close') };
  child.stderr.on('data', (text) => (running.stderr += text));
  return running;
}

test('a full disk is named by writes and by /health, reads go on, and room cures it', async (t) => {
  const server = await serverFor(t, { env: QUIET });
  const me = await aPayer(server);
  const slotId = slotAt('larkspur-tasting', '2027-06-20', '10:00');
  const kept = (await me.book(slotId)).body.booking;
  const writes = [
    () => me.book(slotId, {}, { 'idempotency-key': 'one' }),
    () => me.post(`/bookings/${kept.id}/cancel`),
    () => me.post('/ratings', { wineId: 'quail-zin', stars: 4 }),
    () => me.patch('/me', { displayName: 'Renamed' }),
  ];
  const makeRoom = await fill(server.db);
  server.clock.advance(2 * HOUR);

  for (const write of writes) assert.deepEqual(failureOf(await write()), FULL);
  assert.deepEqual(failureOf(await server.guest.get('/health')), FULL);
  assert.deepEqual((await me.get(`/bookings/${kept.id}`)).body.booking, kept);
  assert.deepEqual([await seatsBooked(server, slotId), await payments(server)], [2, [kept.amount]]);

  await makeRoom();
  assert.equal((await server.guest.get('/health')).status, 200);
  for (const write of writes) assert.ok((await write()).status < 300);
  assert.deepEqual([await seatsBooked(server, slotId), await payments(server)], [2, [kept.amount]]);
});

test('a payment that the disk had no room to record becomes its booking afterwards', async (t) => {
  const { stripe, server, payer, book, state } = await checkout(t, QUIET);
  let makeRoom;
  stripe.before = async (call) => void (call.endsWith('/confirm') && (makeRoom = await fill(server.db)));
  assert.deepEqual(failureOf(await book()), [409, 'payment_pending']);
  await makeRoom();
  server.clock.advance(HOUR);
  await server.runJobs();
  const [{ slotId, status }] = (await payer.get('/bookings')).body.bookings;
  assert.deepEqual([slotId, status, await state()], [CHECKOUT_SLOT, 'confirmed', [['succeeded'], 2]]);
});

test("SQLite's low disk is tried before any write has failed", { skip: onPostgres }, async (t) => {
  const { db, dataDir } = await serverFor(t);
  const storage = watchStorage({ db, config: { dataDir } });
  t.mock.method(fs, 'statfs', async () => ({ bavail: 0, bsize: 4096 }));
  await storage.insistOnRoom();
  await fill(db);
  await assert.rejects(storage.insistOnRoom(), { code: 'SQLITE_FULL' });
});

test(
  'a backup or a restore without room fails in one sentence, and leaves no file',
  NEEDS_SHELL,
  async (t) => {
    const installation = await installationFor(t);
    await (await installation.serve()).stop();
    const files = () => readdirSync(installation.dataDir).filter((name) => name.startsWith('backup'));
    // The first has no room for the tables, and the second none for their rows.
    for (const blocks of [128, 1024]) {
      const backup = cramped(t, installation, ['backup', 'backup.sqlite'], { blocks });
      assert.deepEqual([await backup.exited, files()], [[1, null], []]);
      assert.match(
        backup.stderr,
        /^The disk has no room for backup\.sqlite \(\w+\), so no backup was made\.\n$/,
      );
    }
    await installation.run(['backup', 'backup.sqlite']);
    assert.deepEqual(files(), ['backup.sqlite']);

    const [fresh, file] = [await installationFor(t), join(installation.dataDir, 'backup.sqlite')];
    const restore = cramped(t, fresh, ['restore', file]);
    assert.deepEqual(await restore.exited, [1, null]);
    assert.match(restore.stderr, /^The [^\n]* is full[^\n]*\n$/);
    assert.match((await fresh.run(['restore', file])).stdout, /^Restored/);
  },
);

test('a server whose log has no room either stays up', NEEDS_SHELL, async (t) => {
  const installation = await installationFor(t, PRODUCTION_SETTINGS);
  const first = await installation.serve([]);
  await first.stop();
  installation.env.PORT = new URL(first.url).port;
  writeFileSync(join(installation.dataDir, 'log'), Buffer.alloc(2 ** 20));
  const { child, exited } = cramped(t, installation, ['serve'], { blocks: 1024, output: '>> log' });
  const guest = apiClient(first.url);
  await eventually(() => guest.get('/health'));

  // No mail server answers, so each of these is logged, until SQLite's own files reach the limit too.
  const ask = (count) =>
    guest.post('/auth/code/request', { email: `${count}@example.com`, birthDate: '1990-01-01' });
  const codes = new Set();
  for (let count = 0; count < (onPostgres ? 3 : 60); count += 1)
    codes.add((await ask(count)).body.error.code);
  assert.deepEqual([...codes], onPostgres ? ['mail_unavailable'] : ['mail_unavailable', 'storage_full']);
  assert.equal((await guest.get('/health')).status, onPostgres ? 200 : 503);
  child.kill();
  assert.deepEqual(await exited, [0, null]);
});
