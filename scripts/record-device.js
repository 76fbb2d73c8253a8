// Records what this release's web build leaves in a device's storage, beside its database: `record-device.js v3`.
// It acts through the screens, once as a guest and once as a traveler whose signal fails.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/browser.js';
import { button } from '../e2e/support/button.js';
import { DAY_VALLEY, openDay, reviewDay } from '../e2e/support/day.js';
import { expect, moveTo, screenOf } from '../e2e/support/fixtures.js';
import { startTestServer } from '../server/test/support/server.js';
import { ROOT } from './run.js';

const server = await startTestServer({ catalog: DAY_VALLEY });
const browser = await chromium.launch(LAUNCH_OPTIONS);

async function record(file, use) {
  const page = await browser.newPage({ baseURL: server.url, viewport: PHONE });
  await use(page, screenOf(page));
  await page.goto('/api/health');
  const entries = await page.evaluate(() => Object.entries(localStorage).sort());
  const stored = Object.fromEntries(entries.filter(([key]) => /^(personal|account):/.test(key)));
  writeFileSync(join(ROOT, 'fixtures', process.argv[2], file), `${JSON.stringify(stored, null, 2)}\n`);
}

async function answerQuiz(screen, body, finish) {
  await button(screen, 'Next').click();
  await screen.getByRole('slider', { name: 'Body' }).fill(body);
  for (let question = 2; question <= 5; question += 1) await button(screen, 'Next').click();
  await button(screen, finish).click();
}

await record('guest.json', async (page, screen) => {
  await page.goto('/quiz');
  await answerQuiz(screen, '5', 'See my matches');
  await screen.getByRole('radio', { name: 'Us' }).click();
  await button(screen, 'Add a companion').click();
  await screen.getByRole('textbox', { name: 'Name' }).fill('Companion');
  await button(screen, 'Start').click();
  await answerQuiz(screen, '2', 'Save my palate');
  await button(screen, 'Choose for us').click();
  await moveTo(page, '/wineries/Hazel');
  await button(screen, 'Save this winery').click();
  await openDay(page);
  await button(screen, 'Book the day').click();
});

await record('device.json', async (page, screen) => {
  await reviewDay(page, server);
  await page.route('**/api/**', (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.abort(),
  );
  await button(page, 'Pay $360').click();
  await expect(screen.getByText('We are checking a booking')).toBeVisible();
  await moveTo(page, '/wineries/Alder');
  await screen.getByRole('button', { name: /^Tasting here now/ }).click();
  const rate = (name, stars) =>
    screen
      .getByRole('radiogroup', { name })
      .getByRole('radio')
      .nth(stars - 1)
      .click();
  await button(screen, 'Add a wine that is not listed').click();
  await screen.getByLabel('Wine name').fill('Cuvée Sept');
  await screen.getByLabel('Grape', { exact: true }).fill('petite');
  await button(screen, 'Petite Sirah').click();
  await button(screen, 'Keep this wine').click();
  await rate('Cuvée Sept', 5);
  await expect(screen.getByText('Waiting to be sent').first()).toBeVisible();
});

await browser.close();
await server.stop();
