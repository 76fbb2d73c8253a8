// How files are read, whatever they hold.
import assert from 'node:assert/strict';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { tidyCapitals } from '../lib/imports/capitals.js';
import { readCsv } from '../lib/imports/csv.js';
import { installationFor } from './support/cli.js';
import { EMPTY, featureFile, importerFor, lines } from './support/imports.js';

const PLAIN = lines(
  'name,address,lat,lng,priceTier,isPartner',
  'Château Alder,"9 Oak Ln, Suite 2",38.5,-122.47,2,true',
);

const SAME_AS_PLAIN = {
  'a BOM and Windows line endings': `\uFEFF${PLAIN.replace('\n', '\r\n')}\r\n`,
  'a title and empty rows': `Our wineries,,\n\n${PLAIN.replace('\n', '\n,,,,,\n\n')}\n\n`,
  'semicolons and decimal commas': lines(
    'sep=;',
    'name;address;lat;lng;priceTier;isPartner',
    'Château Alder;9 Oak Ln, Suite 2;38,5;-122,47;2,0;1',
  ),
  'tabs and common headers': lines(
    'Winery Name\tStreet\tLATITUDE\tLongitude\tPrice Tier\tPartner (Y/N)',
    'CHÂTEAU ALDER\t9 OAK LN, SUITE 2\t38.5° N\t122.47° W\t$$\tYes',
  ),
  'spaces after commas': lines(
    'name, address, lat, lng, price_tier, is partner',
    'Château  Alder , "9 Oak Ln, Suite 2", 3.85E+01, −122.47, 2, x',
  ),
  'decomposed accents': PLAIN.normalize('NFD'),
  'a repeated header': `${PLAIN}\n${PLAIN}`,
  GeoJSON: featureFile([
    { Name: 'Château Alder', address: '9 Oak Ln, Suite 2', priceTier: 2, isPartner: true },
    'Point',
    [-122.47, 38.5],
  ]),
};

test('a file reads the same however it was saved', async (t) => {
  const { load, rowsOf } = await importerFor(t, EMPTY);
  await load('wineries', PLAIN);
  const [{ name, addressLine, lat, lng, priceTier, isPartner }] = await rowsOf('providers');
  assert.deepEqual(
    [name, addressLine, lat, lng, priceTier, isPartner],
    ['Château Alder', '9 Oak Ln, Suite 2', 38.5, -122.47, 2, 1],
  );

  for (const [form, content] of Object.entries(SAME_AS_PLAIN)) {
    const { unchanged, problems, summary } = await load('wineries', content);
    assert.deepEqual([form, unchanged, problems, summary.includes('not used')], [form, 1, [], false]);
  }
});

test('any cells survive being written and read, under their true line numbers', () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', 'é', ' ', ',', ';', '"', '\n', '|'), maxLength: 6 })
    .map((text) => `x${text}`);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 6 }),
      fc.constantFrom(',', ';', '\t', '|'),
      (rows, delimiter) => {
        const write = (table) => Papa.unparse([['name', 'town'], ...table], { delimiter, newline: '\n' });
        const countKnown = (cells) => cells.filter((text) => ['name', 'town'].includes(text)).length;
        const read = readCsv(write(rows), { countKnown, maxRows: 10 }).rows;
        assert.deepEqual(
          read.map(({ cells }) => cells),
          rows,
        );
        assert.equal(read.at(-1).at, write(rows.slice(0, -1)).split('\n').length + 1);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('each bad row is named by line, column and cause', async (t) => {
  const { load, rowsOf } = await importerFor(t, EMPTY);
  const file = lines(
    'Name,Latitude,Longitude,Tier,description',
    'Good,38.5,-122.4,1,"Two\nlines"',
    'Swapped,-122.4,38.5,,',
    'Unsigned,38.5,122.4,,',
    'Paris,48.8,2.3,,',
    'Half,38.5,,,',
    ',38.5,-122.4,$$$$$,',
    'Split,38,5,-122,4,1,x',
    'Bell\u0007,38.5,-122.4,,',
    'Exported on Monday',
    'Good,38.5,-122.4,3,',
  );
  assert.deepEqual((await load('wineries', file)).problems, [
    'line 4, column Latitude: -122.4, 38.5 has latitude and longitude swapped',
    'line 5, column Longitude: 122.4 has lost its minus sign',
    'line 6, column Latitude: 48.8, 2.3 is far from Napa Valley',
    'line 7, column Longitude: is missing; give both lat and lng, or neither',
    'line 8, column Name: is empty',
    'line 8, column Tier: "$$$$$" must be a whole number from 1 to 4',
    'line 9: has 7 cells, but the header has 5; put quotation marks around a cell that holds the separator',
    'line 10, column Name: "Bell\\u0007" holds a control character',
    'line 11: has one cell, but the header has 5',
    'line 12: gives other values for the record on line 2',
  ]);
  assert.deepEqual(await rowsOf('providers'), []);
  assert.match((await load('wineries', file, { skipBadRows: true })).summary, /1 added.*9 bad rows skipped/);
});

test('a file that cannot be read is refused with the cause', async (t) => {
  const { load } = await importerFor(t, EMPTY);
  for (const [content, cause] of [
    [Buffer.from('name\nAlder\nChâteau', 'latin1'), /Line 3 is not UTF-8/],
    [Buffer.from(PLAIN, 'utf16le'), /Line 1 is not UTF-8/],
    [' \n', /is empty/],
    ['name,town\nAlder,Napa\n"Open,Napa\nNext,Napa', /Line 3 has a stray quotation mark/],
    ['label,town\nAlder,Napa', /No column gives "name".*"label", "town"/],
    ['name,Name\nA,B', /Two columns are headed/],
    ['{ "features": [', /not valid JSON/],
    [`name\n${'Alder\n'.repeat(20_001)}`, /limit of 20,000 rows/],
  ])
    await assert.rejects(load('wineries', content), cause);
  assert.equal((await load('wineries', `name\n${'Alder\n'.repeat(20_000)}`)).added, 1);
});

test('capitals are tidied, keeping initials', () => {
  for (const tidy of [
    'ZD Wines',
    "O'Hara's Leap II",
    'McKee-Sky Cellars LLC',
    'Clos du Val',
    'St. Helena Hwy N',
    'Vineyard 7 and 8',
    '2456 N 3rd Ave',
    'Del Rio at the Mill',
    'B.R. Oak & Co',
  ])
    assert.equal(tidyCapitals(tidy.toUpperCase()), tidy);
  assert.equal(tidyCapitals('HdV  by deLuca'), 'HdV by deLuca');
});

test('the command writes nothing on a dry run or a bad row, and takes a named column', async (t) => {
  const { dataDir, run } = await installationFor(t);
  writeFileSync(
    join(dataDir, 'w.csv'),
    lines('Label,lat,lng,Owner', 'Alder,38.5,-122.4,Ann', 'Birch,0,0,Bo'),
  );
  const load = (...options) => run(['import', 'wineries', 'w.csv', '--column', 'name=Label', ...options]);

  const refused = await load();
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /line 3, column lat: 0, 0 is far from Napa Valley\nNothing was written/);
  assert.match((await load('--dry-run', '--skip-bad-rows')).stdout, /nothing written.* 1 added/);
  const taken = await load('--skip-bad-rows');
  assert.equal(taken.code, 0);
  assert.match(taken.stdout, /Imported wineries: 1 added.*\nColumns not used: "Owner"/);

  truncateSync(join(dataDir, 'w.csv'), 50_000_001);
  assert.match((await load()).stderr, /over the limit of 50 MB/);
});
