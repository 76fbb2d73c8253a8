// What the web app downloads and keeps. Sizes are those of the full build, which compresses its files.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sum } from '#core/collections.js';
import { generateValley } from '../server/demo/generate.js';
import { saveValley } from '../server/demo/seed.js';
import { cardOf, markerOf, markersOf, rowOf } from './support/explore.js';
import { expect, screenOf, test } from './support/fixtures.js';

const MAX_FIRST_SCREEN_BYTES = 900_000;
const MAX_CATALOG_BYTES = 1_000_000;
const CODE_OR_FONT = /\.(js|css|woff2|ttf)$/;
const SCRIPTS = '/_expo/static/js/web';

// A few letters that only the code of each has.
const MARKS = {
  map: 'leaflet-container',
  sheet: 'BottomSheetInternalContext',
  desk: '/desk/parties',
  console: '/console/log',
  labelReader: 'tesseract.js-core',
};

const valleyOf = (scale) => ({
  seed: ({ db }) => saveValley(db, { ...generateValley({ scale }), ratings: [] }),
});

function marksIn({ context: { config } }, paths) {
  const code = paths.map((path) => readFileSync(join(config.webDir, path), 'latin1')).join();
  return Object.keys(MARKS).filter((name) => code.includes(MARKS[name]));
}

/** The size of the catalog in the browser's database, as JSON; 0 until it is there. */
const keptCatalogBytes = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('keyval-store'));
    const copy = await settled(database.transaction('keyval').objectStore('keyval').get('catalog'));
    return copy ? new Blob([JSON.stringify(copy)]).size : 0;
  });

const firstCard = (page) =>
  screenOf(page).getByRole('group', { name: 'For you' }).getByRole('button').first();

test.describe('at demo size', () => {
  test.use({ serverOptions: valleyOf(1) });

  test("a guest's first screen takes under 900 KB of code and fonts, and keeps under 1 MB of catalog", async ({
    page,
    server,
  }) => {
    const requests = [];
    page.on('request', (request) => CODE_OR_FONT.test(request.url()) && requests.push(request));
    const mapPainter = page.waitForEvent('worker');
    await page.clock.install();
    await page.goto('/');
    await expect(firstCard(page)).toBeVisible();
    // Whatever is fetched unasked in the first minute counts too.
    await page.clock.fastForward('01:00');
    await mapPainter;

    const sizes = await Promise.all(
      requests.map(async (request) => Number(await (await request.response()).headerValue('content-length'))),
    );
    expect(Math.min(...sizes)).toBeGreaterThan(0);
    expect(sum(sizes)).toBeLessThan(MAX_FIRST_SCREEN_BYTES);

    const built = readdirSync(join(server.context.config.webDir, SCRIPTS)).map((file) => join(SCRIPTS, file));
    const fetched = requests.map((request) => new URL(request.url()).pathname);
    const blocking = (await (await fetch(server.url)).text()).match(/(?<=<script src=")[^"]+/g);
    expect(marksIn(server, built)).toEqual(Object.keys(MARKS));
    expect(marksIn(server, fetched)).toEqual(['map']);
    expect(marksIn(server, blocking)).toEqual([]);

    await expect.poll(() => keptCatalogBytes(page)).toBeGreaterThan(0);
    const kept = await keptCatalogBytes(page);
    expect(kept).toBeLessThan(MAX_CATALOG_BYTES);
    console.log(`On the wire: ${sum(sizes)} bytes. Kept catalog: ${kept} bytes.`);
  });
});

test.describe('at ten times that', () => {
  test.use({ serverOptions: valleyOf(10) });

  test('the catalog is kept, and the Explorer and search work when the app reopens with no API', async ({
    page,
    context,
    server,
  }) => {
    const { wineries, winesOf } = server.context.catalog.current;
    const winery = wineries.at(-1);
    await page.goto('/');
    await expect(firstCard(page)).toBeVisible();
    await expect.poll(() => keptCatalogBytes(page)).toBeGreaterThan(4 * MAX_CATALOG_BYTES);

    await context.route('**/api/**', (route) => route.abort());
    await page.goto('/explore');
    await expect(screenOf(page).getByText('Offline', { exact: true })).toBeVisible();
    await expect(screenOf(page).getByText(`${wineries.length.toLocaleString('en')} wineries`)).toBeVisible();
    await expect(markersOf(page).first()).toBeVisible();
    await page.getByRole('radio', { name: 'List' }).click();
    await page.getByRole('textbox', { name: 'Search by winery or town' }).fill(winery.name);
    await expect(rowOf(page, winery.name).first()).toBeVisible();

    const [wine] = winesOf(winery.id);
    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('textbox', { name: 'Search wines' }).fill(`${wine.producer} ${wine.name}`);
    await expect(
      screenOf(page).getByRole('button', { name: wine.name }).filter({ hasText: wine.producer }).first(),
    ).toBeVisible();
  });
});

test('a sheet whose code cannot be fetched says so, and opens when it can', async ({ page, context }) => {
  await context.route('**/SlidingSheet-*', (route) => route.abort());
  await page.goto('/explore');
  await markerOf(page, /Fog Hollow/).click();
  await expect(page.getByText('That could not be opened.')).toBeVisible();
  await context.unrouteAll();
  await markerOf(page, /Fog Hollow/).click();
  await expect(cardOf(page, 'Fog Hollow Vineyards')).toBeVisible();
});

test('no request waits for the browser to look up a cookie', async ({ page }) => {
  await page.addInitScript(() => (window.cookieStore.get = () => new Promise(() => {})));
  await page.goto('/');
  await expect(firstCard(page)).toBeVisible();
});
