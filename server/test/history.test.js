import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_HISTORY_ROWS, wholeStars } from '#core/wine/history.js';
import { ratingsToCsv } from '#core/wine/ratingsCsv.js';
import { readHistory } from '../lib/history/readHistory.js';
import { aWine } from './support/factories.js';
import { uploadHistory, vivinoCsv } from './support/history.js';
import { serverFor } from './support/server.js';

const LISTED = {
  producer: 'Heron Cellars',
  name: 'Estate Merlot',
  vintage: 2019,
  varietal: 'Merlot',
  style: 'red',
};
const AMERICAN = { Country: 'United States' };
const FILE = vivinoCsv([
  ['Heron', 'ESTATE MERLOT', 2019, '4.6', AMERICAN],
  [
    'Cascina Alta',
    'Barolo',
    2016,
    '3.5',
    { 'Your review': 'Tar, "roses"\nand tea', 'Personal Note': 'At Ann’s' },
  ],
  ['Cascina Alta', 'Barbaresco', 2017, ''],
  ['', '', '', '', { 'Average rating': '' }],
  [
    'Maison Claire',
    'Brut Champagne',
    'N.V.',
    '2.0',
    { 'Wine type': 'Sparkling', 'Scan date': '2024-01-01 10:00:00' },
  ],
  ['Maison Claire', 'Brut Champagne', '', '4.5', { 'Wine type': 'Sparkling' }],
  ['Quinta Velha', 'Tinto', 2020, '92'],
]);

async function importer(t) {
  const server = await serverFor(t);
  await server.addToCatalog({ wines: [aWine({ id: 'heron', ...LISTED })] });
  async function newcomer() {
    const me = await server.signIn();
    return {
      ...me,
      upload: (content, options) => uploadHistory(server.url, me, content, options),
      ratings: async () => (await me.get('/ratings')).body.ratings,
    };
  }
  return { server, newcomer, me: await newcomer() };
}

const countsOf = ({ body }) => [
  body.listed,
  body.private,
  body.skipped.map(({ line, code }) => [line, code]),
];
const read = (rows, options) => readHistory(Buffer.from(vivinoCsv(rows, options)));

test('a dry run tells what the import then does, and every row is accounted for', async (t) => {
  const { me } = await importer(t);
  const preview = await me.upload(FILE, { dryRun: true });
  const skipped = [
    [5, 'not_rated'],
    [6, 'not_rated'],
    [7, 'repeated'],
    [9, 'unreadable'],
  ];
  assert.deepEqual(countsOf(preview), [1, 2, skipped]);
  assert.equal(preview.body.skipped.at(-1).why, 'the rating "92" is not from 1 to 5');
  assert.deepEqual(await me.ratings(), []);

  assert.deepEqual({ ...(await me.upload(FILE)).body, importId: null }, preview.body);
  const ratings = await me.ratings();
  assert.deepEqual(
    ratings.map(({ wine, stars, note }) => [wine.varietal, wine.vintage, wine.private, stars, note]).sort(),
    [
      ['Merlot', 2019, false, 5, ''],
      ['Nebbiolo', 2016, true, 3, 'Tar, "roses"\nand tea\n\nAt Ann’s'],
      ['Sparkling Blend', null, true, 4, ''],
    ],
  );
  assert.ok(ratings.every(({ createdAt }) => createdAt === '2026-05-04T19:00:00.000Z'));
});

test('importing again adds nothing, even at the same moment or once the catalog lists the wine', async (t) => {
  const { server, me } = await importer(t);
  const both = await Promise.all([me.upload(FILE), me.upload(FILE)]);
  assert.deepEqual(both.map(({ body }) => body.ratings.length).sort(), [0, 3]);
  const ratings = await me.ratings();
  assert.equal(ratings.length, 3);
  await server.addToCatalog({
    wines: [aWine({ ...LISTED, producer: 'Cascina Alta', name: 'Barolo', vintage: 2016 })],
  });
  const { body } = await me.upload(FILE);
  assert.deepEqual([body.listed, body.private, body.importId], [0, 0, null]);
  assert.deepEqual(await me.ratings(), ratings);
});

test('a repeat after a lost reply gives the same answer, which can be undone', async (t) => {
  const { me } = await importer(t);
  const options = { headers: { 'idempotency-key': 'one-file' } };
  const first = await me.upload(FILE, options);
  assert.deepEqual(await me.upload(FILE, options), first);
  assert.deepEqual((await me.delete(`/rating-imports/${first.body.importId}`)).body, { removed: 3 });
});

test('a rating made in the app outlives an import and its undoing, and nobody else can undo', async (t) => {
  const { me, newcomer } = await importer(t);
  await me.post('/ratings', { wineId: 'heron', stars: 2 });
  const { body } = await me.upload(FILE);
  assert.equal(body.skipped[0].code, 'already_rated');
  await me.post('/ratings', { wineId: body.ratings[0].wineId, stars: 1 });
  const undo = async (person) => (await person.delete(`/rating-imports/${body.importId}`)).status;
  assert.deepEqual([await undo(await newcomer()), await undo(me), await undo(me)], [404, 200, 404]);
  assert.deepEqual((await me.ratings()).map(({ stars }) => stars).sort(), [1, 2]);
});

test('a row joins a listed wine only beyond doubt', async (t) => {
  const { me } = await importer(t);
  const { body } = await me.upload(
    vivinoCsv([
      ['Heron Cellars', 'Estate Merlot', 2018, '4'],
      ['Heron Cellars', 'Estate Merlot', '', '4'],
      ['Heron Cellars', 'Estate Merlot Reserve', 2019, '4'],
      ['Heron Cellars', 'Estate Merlot', 2019, '4', { 'Wine type': 'Rosé Wine' }],
      ['Heron', 'Estate Merlot', 2019, '4', { Country: 'Chile' }],
    ]),
  );
  assert.deepEqual([body.listed, body.private], [0, 5]);
  const strangersId = await me.upload('producer,name,stars,wineId\nOther Hill,Syrah,5,heron');
  assert.deepEqual(countsOf(strangersId), [0, 1, []]);
});

test('my own export changes nothing for me, and gives a new account the same ratings', async (t) => {
  const { me, newcomer } = await importer(t);
  await me.upload(FILE);
  const visit = { wineryId: 'quail', wineryName: 'Quail Gate', date: '2027-06-10' };
  await me.post('/ratings', { wineId: 'quail-zin', stars: 4, note: '=1+1', visit });
  const kept = `private-${'a'.repeat(24)}`;
  await me.put(`/private-wines/${kept}`, { producer: '-', name: 'Merlot' });
  await me.post('/ratings', { wineId: kept, stars: 3, note: 'none' });
  const before = await me.ratings();

  await me.upload(ratingsToCsv(before));
  assert.deepEqual(await me.ratings(), before);
  const other = await newcomer();
  await other.upload(ratingsToCsv(before));
  const essentials = (ratings) => ratings.map(({ id, userId, importId, editedAt, ...rating }) => rating);
  assert.deepEqual(essentials(await other.ratings()), essentials(before));
});

test('a wrong file is refused with its cause, and changes nothing', async (t) => {
  const { me } = await importer(t);
  const tooLong = `producer,name,stars\n${'A,B,4\n'.repeat(MAX_HISTORY_ROWS + 1)}`;
  for (const [content, status, cause] of [
    ['', 400, /empty/],
    ['PK\x03\x04zipped', 400, /ZIP/],
    ['{"ratings": []}', 400, /JSON/],
    [Buffer.from([0xff, 0xd8, 0xff]), 400, /not UTF-8/],
    ['Winery,Wine name,Average rating\nA,B,4.2', 400, /no "Your rating"/],
    ['Winery,Wine name,Your rating,Your rating\nA,B,4,2', 400, /Two columns/],
    ['producer,name,stars\nA,B,4\nA,"C"D,4', 400, /Line 3 .* quotation/],
    [tooLong, 400, /10,000 rows/],
    ['x'.repeat(5_000_001), 413, /5 MB/],
  ]) {
    const refusal = await me.upload(content);
    assert.equal(refusal.status, status);
    assert.match(refusal.body.error.message, cause);
  }
  assert.deepEqual(await me.ratings(), []);
});

test('a half goes toward three stars', () => {
  const tenths = [0.5, 1.4, 1.5, 2.4, 2.5, 3, 3.5, 3.6, 4.5, 4.6, 5];
  assert.deepEqual(tenths.map(wholeStars), [1, 1, 2, 2, 3, 3, 3, 4, 4, 5, 5]);
});

test('each spelling of no vintage, semicolons and decimal commas are read', () => {
  const rows = ['NV', 'N.V.', 'U.V.', '1001', '1.001', ''].map((vintage) => ['A', 'B', vintage, '3,6']);
  assert.deepEqual(
    read(rows, { delimiter: ';' }).ratings.map(({ wine, stars }) => [wine.vintage, stars]),
    rows.map(() => [null, 4]),
  );
});

test('a date is read as its column shows, and one that could be either is reported', () => {
  const datesOf = (...dates) =>
    read(dates.map((date) => ['A', 'B', '', '4', { 'Scan date': date }])).ratings.map(
      ({ createdAt, warnings }) => createdAt?.slice(0, 16) ?? warnings[0].code,
    );
  assert.deepEqual(datesOf('1/2/2024 7:05 PM', '3/14/24'), ['2024-01-02T19:05', '2024-03-14T20:00']);
  assert.deepEqual(datesOf('01.02.2024 07:05', '14.03.2024'), ['2024-02-01T07:05', '2024-03-14T20:00']);
  assert.deepEqual(datesOf('1/2/2024', 'soon', '2024-02-30'), Array(3).fill('date_unclear'));
  const [serial] = readHistory(Buffer.from('producer,name,stars,visitDate\nA,B,4,46187')).ratings;
  assert.equal(serial.warnings[0].code, 'visit_unclear');
});

test('a long note is shortened and reported, and any other comes back from our export as it was', () => {
  const [long] = read([['A', 'B', '', '4', { 'Your review': '🍷'.repeat(300) }]]).ratings;
  assert.deepEqual([long.note, long.warnings[0].code], [`${'🍷'.repeat(249)}…`, 'note_shortened']);

  const notes = fc
    .string({ unit: fc.constantFrom(...' ,;"\'\n\t=-aé'), maxLength: 12 })
    .map((note) => note.trim());
  const property = fc.property(fc.array(notes, { minLength: 1 }), (written) => {
    const csv = ratingsToCsv(written.map((note) => ({ wineId: 'heron', wine: LISTED, stars: 4, note })));
    assert.deepEqual(
      readHistory(Buffer.from(csv)).ratings.map(({ note }) => note),
      written,
    );
  });
  fc.assert(property, { seed: 16, numRuns: 300 });
});
