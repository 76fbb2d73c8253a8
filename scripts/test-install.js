// Installs the package as an operator would, outside the checkout, and does the main job with it.
// `npm run test:install` tries both sources, and `npm run test:install -- tarball` or `-- git` one of them.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { seatsLeft } from '#core/booking/schedule.js';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/browser.js';
import { markersOf } from '../e2e/support/explore.js';
import { openAs, screenOf } from '../e2e/support/fixtures.js';
import { PACKAGE } from '../server/package.js';
import { installationFor, signInThrough } from '../server/test/support/cli.js';
import { ROOT, run } from './run.js';

const PALATE = { sweetness: 1, body: 4, acidity: 3, tannin: 4, oak: 3, styles: ['red'] };

// The files that the commands in docs/importing.md name.
const SAMPLES = {
  'wineries.geojson': JSON.stringify({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: { name: 'Sample Estate' },
        geometry: { type: 'Point', coordinates: [-122.4, 38.44] },
      },
    ],
  }),
  'providers.csv': 'name,type,lat,lng\nSample Bistro,restaurant,38.4,-122.36\n',
  'wines.csv': 'Brand,name,varietal,style\nSample Estate,Reserve,Merlot,red\n',
  'offerings.csv': 'provider,title,price,times,capacity\nSample Bistro,Lunch,40,12:00,8\n',
};

const npm = (cwd, ...args) => run(process.execPath, [process.env.npm_execpath, ...args], { cwd });

const SOURCES = {
  tarball(folder) {
    npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]);
  },
  // What is committed, which npm clones and builds.
  git: () => `git+${pathToFileURL(ROOT)}`,
};

/** Takes the quiz, filters the wineries and books at one. Gives the first recommended wine, and the booking. */
async function doMainJob(me) {
  await me.put('/taste-profile', PALATE);
  const { personalized, wines } = (await me.get('/recommendations')).body;
  assert.ok(personalized && wines[0].score > 4);

  const { wineries } = (await me.get('/wineries?priceTier=1&tastingType=seated')).body;
  assert.ok(
    wineries.every(({ priceTier, tastingTypes }) => priceTier === 1 && tastingTypes.includes('seated')),
  );
  const offering = (await me.get('/offerings')).body.offerings.find(
    ({ providerId, instantBook, price }) =>
      instantBook && price && wineries.some(({ id }) => id === providerId),
  );
  const { slots } = (await me.get(`/slots?offeringId=${offering.id}`)).body;
  const { paymentMethod } = (await me.post('/payment-methods', { demoCard: 'approved' })).body;
  const slotId = slots.findLast((slot) => seatsLeft(slot) >= 2).id;
  const { booking } = (
    await me.post('/bookings', { slotId, partySize: 2, paymentMethodId: paymentMethod.id })
  ).body;
  assert.deepEqual([booking.status, booking.amount > 0], ['confirmed', true]);
  return { wine: wines[0], booking };
}

async function assertWebAppShows(t, { url }, me, { wine, booking }) {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  t.after(() => browser.close());
  const page = await browser.newPage({ baseURL: url, viewport: PHONE });
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'response',
    (reply) => reply.status() >= 400 && !reply.url().endsWith('.ico') && faults.push(reply.url()),
  );

  const shown = (locator) => expect(locator.first()).toBeVisible({ timeout: 30_000 });
  await openAs(page, me);
  await shown(screenOf(page).getByText(wine.name));
  await page.goto(`/bookings/${booking.id}`);
  await shown(screenOf(page).getByText(booking.title));
  // The map and the label reader are files that the first screen does not need.
  await page.goto('/explore?view=map');
  await shown(markersOf(page));
  assert.equal((await page.request.get('/label-reader/worker.min.js')).status(), 200);
  assert.deepEqual(faults, []);
}

/** The commands in a page's first shell block, each as its words. */
function commandsIn(folder, page) {
  const text = readFileSync(join(folder, 'node_modules', PACKAGE.name, 'docs', page), 'utf8');
  const lines = text.match(/```sh\n(.+?)\n```/s)[1].split('\n');
  return lines.map((line) => line.replace(/#.*/, '').trim().split(/ +/));
}

// Without the settings that npm gives to this script, and with npx kept from fetching anything.
const operatorIn = (folder) => ({
  cwd: folder,
  env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', npm_config_offline: 'true' },
});

function runImportPage(folder) {
  for (const [name, text] of Object.entries(SAMPLES)) writeFileSync(join(folder, name), text);
  for (const [program, ...args] of commandsIn(folder, 'importing.md')) run(program, args, operatorIn(folder));
}

/** Starts a server that has the imported samples, signals only the process that was started, and gives how it ended. */
async function startAndTerminate(t, folder, [program, ...args]) {
  const child = spawn(program, [...args, '--demo'], {
    ...operatorIn(folder),
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let hasEnded = false;
  t.after(() => hasEnded || process.kill(-child.pid, 'SIGKILL'));
  let url;
  for await (const line of createInterface(child.stdout))
    if ((url = line.match(/running at (\S+)/)?.[1])) break;
  child.stdout.resume();
  assert.equal((await (await fetch(`${url}/api/catalog`)).json()).wines.count, 1);

  child.kill('SIGTERM');
  // The output closes only when every process that shares it has ended.
  const ending = await once(child, 'close', { signal: AbortSignal.timeout(30_000) });
  hasEnded = true;
  await assert.rejects(fetch(`${url}/api/health`));
  return ending;
}

const wanted = process.argv.slice(2);

for (const source of wanted.length ? wanted : Object.keys(SOURCES)) {
  test(`installed from ${source}, \`${PACKAGE.name} serve --demo\` does the main job`, async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'wine-install-'));
    t.after(() => rmSync(folder, { recursive: true, force: true }));
    const spec = SOURCES[source](folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefix', folder, spec);

    const installation = await installationFor(t, {}, join(folder, 'node_modules', '.bin', PACKAGE.name));
    const server = await installation.serve();
    const me = await signInThrough(installation, server, 'guest@example.com');
    await me.patch('/me', { displayName: 'Guest' });
    await assertWebAppShows(t, server, me, await doMainJob(me));
    assert.deepEqual(await server.stop(), [0, null]);

    await t.test("the import page's commands work", () => runImportPage(folder));
    await t.test('SIGTERM stops the documented start command, and npx too', async (sub) => {
      const documented = commandsIn(folder, 'production.md').find((words) => words.includes('serve'));
      assert.deepEqual(await startAndTerminate(sub, folder, documented), [0, null]);
      await startAndTerminate(sub, folder, ['npx', PACKAGE.name, 'serve']);
    });
  });
}
