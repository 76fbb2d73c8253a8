// Each browser test gets a real server of its own, and fails on a console error or a request to another host.
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startTestServer } from '../../server/test/support/server.js';

// The browser logs every refused or unanswered API call, and tests provoke those on purpose.
const EXPECTED_NOISE = /^Failed to load resource/;
const LOCAL = /^(http:\/\/(localhost|127\.0\.0\.1)[:/]|data:|blob:)/;

function watch(context, faults) {
  context.on('weberror', (failure) => faults.push(failure.error().stack));
  context.on(
    'request',
    (request) => LOCAL.test(request.url()) || faults.push(`Left the machine: ${request.url()}`),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) faults.push(message.text());
  });
}

export const test = base.extend({
  /** Options for `startTestServer`. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async context({ context }, provide) {
    const faults = [];
    watch(context, faults);
    await provide(context);
    expect(faults).toEqual([]);
  },

  /** Opens a page on a second device. */
  async newDevice({ browser, baseURL }, provide) {
    const faults = [];
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Opens `path` already signed in as an account from `server.signIn()`, on a device that has `kept` more. */
export async function openAs(page, { token, user }, path = '/', kept = {}) {
  await page.goto('/api/health');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [['session-token', token], ['personal:account', JSON.stringify(user)], ...Object.entries(kept)],
  );
  await page.goto(path);
}

/** Goes to `path` through the browser's history, which the app answers without loading again. */
export const moveTo = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Lets the next write to an API path reach the server, and drops its reply. */
export const loseNextReply = (page, path) =>
  page.route(`**/api${path}`, async function drop(route) {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
    return page.unroute(`**/api${path}`, drop);
  });

/** The screen in view. Those beneath it stay in the page, so text is looked for here. */
export const screenOf = (page) => page.getByRole('main');

/** What axe-core finds serious or critical. `options` are those of `axe.run`. */
export async function axeFaults(page, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (chosen) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], ...chosen });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  }, options);
}

export async function expectAccessible(page) {
  expect(await axeFaults(page)).toEqual([]);
}

export { expect };
