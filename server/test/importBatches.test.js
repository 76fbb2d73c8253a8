import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { connect } from '../db/connect.js';
import { migrate } from '../db/migrate.js';
import { countRows } from '../db/queries.js';
import { readRecord, WINES } from '../lib/catalog/records.js';
import { warmUp } from '../lib/catalog/warmUp.js';
import { RECORDS_PER_BATCH } from '../lib/imports/batches.js';
import { importFile } from '../lib/imports/importFile.js';
import { KINDS } from '../lib/imports/kinds/index.js';
import { installationFor } from './support/cli.js';
import { onPostgres } from './support/database.js';
import { importerFor, lines } from './support/imports.js';

const ROWS = RECORDS_PER_BATCH + 10;
const WINE_HEADER = 'id,producer,name,varietal,style';
const wineRow = (id, name = 'Estate') => `${id},Alder,${name},Merlot,red`;
const RATINGS = lines(
  'rater,wine,stars',
  ...Array.from({ length: ROWS }, (_, rater) => `${rater},ridge-cab,${1 + (rater % 5)}`),
);

function fileOf({ dataDir }, text) {
  const file = join(dataDir, 'rows.csv');
  writeFileSync(file, text);
  return file;
}

test('a bad row after the first batch still writes nothing', async (t) => {
  const { load, rowsOf } = await importerFor(t);
  const { problems } = await load('ratings', lines(RATINGS, 'last,no-such-wine,5'));
  assert.deepEqual([problems.length, await rowsOf('importedRatings')], [1, []]);
});

test('an import that is cut off keeps whole batches, and running it again finishes it', async (t) => {
  const { server, load, rowsOf } = await importerFor(t);
  async function save(tx, batch) {
    await KINDS.ratings.save(tx, batch);
    if (batch.length < RECORDS_PER_BATCH) throw new Error('Connection terminated');
  }
  await assert.rejects(
    importFile(server.db, { ...KINDS.ratings, save }, fileOf(server, RATINGS)),
    /stopped with 5,000 of 5,010 changes written. Run it again/,
  );
  assert.equal((await rowsOf('importedRatings')).length, RECORDS_PER_BATCH);

  const { added, unchanged } = await load('ratings', RATINGS);
  assert.deepEqual([added, unchanged], [10, RECORDS_PER_BATCH]);
  await server.runJobs();
  assert.deepEqual((await server.guest.get('/crowd')).body.tallies, [['ridge-cab', [ROWS, 3 * ROWS]]]);
});

test('a server takes in every batch, and serves the catalog before it until the new one is ready', async (t) => {
  const { server } = await importerFor(t);
  const { catalog, crowd } = server.context;
  const rows = Array.from({ length: 2 * ROWS }, (_, index) => wineRow(`new-${index}`, `Lot ${index}`));
  await importFile(server.db, KINDS.wines, fileOf(server, lines(WINE_HEADER, ...rows)));
  const found = async () => (await server.guest.get('/wines?q=alder')).body.total;

  await catalog.follow(async (next) => {
    await warmUp(next, crowd);
    assert.equal(await found(), 0);
  });
  assert.equal(await found(), rows.length);
});

test("an edit made while an import works is never undone, and another record's does not stop it", async (t) => {
  const { server, load } = await importerFor(t);
  await load('wines', lines(WINE_HEADER, wineRow('mine'), wineRow('other')));
  const renameWhileEditing = (editedId, name) => {
    async function prepare(db) {
      const prepared = await KINDS.wines.prepare(db);
      await load('wines', lines(`${WINE_HEADER},notes`, `${wineRow(editedId)},Edited`));
      return prepared;
    }
    const file = fileOf(server, lines(WINE_HEADER, wineRow('mine', name)));
    return importFile(server.db, { ...KINDS.wines, prepare }, file);
  };
  const stored = () => readRecord(server.db, WINES, 'mine');

  await renameWhileEditing('other', 'Reserve');
  assert.equal((await stored()).name, 'Reserve');
  await assert.rejects(renameWhileEditing('mine', 'Hillside'), /mine. was edited during the import/);
  assert.equal((await stored()).tastingNotes, 'Edited');
});

test("while another process holds SQLite's lock", { skip: onPostgres }, async (t) => {
  const installation = await installationFor(t);
  const [holder, server] = [connect(installation), connect({ ...installation, databaseTimeoutMs: 60_000 })];
  t.after(() => Promise.all([holder.destroy(), server.destroy()]));
  await migrate(holder);
  const facts = () => countRows(server.selectFrom('installation'));
  const write = (db, name) => db.insertInto('installation').values({ name, value: '' }).execute();
  await sql`begin immediate`.execute(holder);

  await t.test('a dry run and a refused file need none', async () => {
    const run = (row, ...options) =>
      installation.run(['import', 'wines', fileOf(installation, lines(WINE_HEADER, row)), ...options]);
    assert.match((await run(wineRow('new'), '--dry-run')).stdout, /Would import wines: 1 added/);
    assert.match((await run('new,Alder,,Merlot,red')).stderr, /Nothing was written/);
  });

  await t.test("a server's reads pass its waiting writes, which then go through", async () => {
    const before = await facts();
    const writes = [write(server, 'alone'), server.transaction().execute((tx) => write(tx, 'within'))];
    await new Promise((resolve) => setTimeout(resolve, 50));
    assert.equal(await facts(), before);
    await sql`rollback`.execute(holder);
    await Promise.all(writes);
    assert.equal(await facts(), before + 2);
  });
});
