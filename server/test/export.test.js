import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { writeBackup } from '../lib/backups.js';
import { aPayer, slotAt } from './support/bookings.js';
import { installationFor } from './support/cli.js';
import { anOffering, aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

const exportOf = (installation, from, to) =>
  installation.run(['export', 'bookings', '--from', from, '--to', to]);

test('the export gives what was paid and refunded for each booking of the valley’s days', async (t) => {
  const [server, installation] = await Promise.all([serverFor(t), installationFor(t)]);
  const name = '=1+1, "Estate"\nWines';
  await server.addToCatalog({
    providers: [aWinery({ id: 'odd', name })],
    offerings: [anOffering({ id: 'late', providerId: 'odd', price: 1999, times: ['00:00', '23:00'] })],
  });
  const payer = await aPayer(server);
  const book = async (...slot) => (await payer.book(slotAt(...slot), { notes: 'private' })).body.booking;
  await book('late', '2027-06-13', '00:00');
  const bookings = [
    await book('larkspur-tasting', '2027-06-11', '14:00'),
    await book('larkspur-cave', '2027-06-12', '10:00'),
    await book('fogline-tasting', '2027-06-12', '16:00'),
    await book('late', '2027-06-12', '23:00'),
  ];
  for (const { id } of [bookings[0], bookings[2]]) await payer.post(`/bookings/${id}/cancel`);
  await (await aPayer(server, 'declined')).book(slotAt('late', '2027-06-12', '23:00'));
  const backup = join(server.dataDir, 'backup.sqlite');
  await writeBackup(server.db, backup);
  await installation.run(['restore', backup]);

  const { stdout } = await exportOf(installation, '2027-06-11', '2027-06-12');
  const rows = parse(stdout, { columns: true });
  assert.deepEqual(
    rows.map(({ reference }) => reference),
    bookings.map(({ reference }) => reference),
  );
  assert.deepEqual(
    rows.map((row) => [row.provider, row.date, row.party, row.status, row.amountPaid, row.amountRefunded]),
    [
      ['Larkspur Bench Cellars', '2027-06-11', '2', 'cancelled', '170.00', '0.00'],
      ['Larkspur Bench Cellars', '2027-06-12', '2', 'requested', '0.00', '0.00'],
      ['Fog Hollow Vineyards', '2027-06-12', '2', 'cancelled', '70.00', '70.00'],
      [`'${name}`, '2027-06-12', '2', 'confirmed', '39.98', '0.00'],
    ],
  );
  assert.doesNotMatch(stdout, /private|Traveller|@/);
  const [later, none] = await Promise.all([
    exportOf(installation, '2027-06-13', '9999-12-31'),
    exportOf(installation, '2020-01-01', '2020-01-01'),
  ]);
  assert.deepEqual([parse(later.stdout).length, parse(none.stdout).length], [2, 1]);
});

test('a bad range or a missing database is named, and prints no CSV', async (t) => {
  const installation = await installationFor(t, { DATABASE_URL: '' });
  const refusals = [
    [exportOf(installation, '2027-02-30', '2027-03-01'), /--from.*must be a real date/],
    [exportOf(installation, '2027-03-02', '2027-03-01'), /is before --from/],
    [installation.run(['export', 'bookings', '--from', '2027-03-01']), /--to.*not specified/],
    [exportOf(installation, '2027-03-01', '2027-03-01'), /There is no database/],
  ];
  for (const [run, cause] of refusals) {
    const { code, stdout, stderr } = await run;
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, cause);
  }
});
