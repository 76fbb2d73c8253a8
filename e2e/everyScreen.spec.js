// Every screen, on a small phone: axe-core in light and dark, 44-point targets, and text at twice its size.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { painted, setFontScale, SMALL_PHONE } from './support/browser.js';
import { axeFaults, expect, openAs, screenOf, test } from './support/fixtures.js';
import { controlFaults, textFaults } from './support/layout.js';
import { TOURS } from './support/stops.js';
import { furnish } from './support/tour.js';
import { topOf, walk } from './support/walk.js';

const SCREENS = fileURLToPath(new URL('../mobile/src/screens', import.meta.url));
// The themes differ only in color.
const COLOR_RULES = { runOnly: ['color-contrast', 'link-in-text-block'] };

test.use({ viewport: SMALL_PHONE });

async function layoutFaults(page) {
  const top = await topOf(page);
  return [...(await top.evaluate(textFaults)), ...(await top.evaluate(controlFaults))];
}

async function faultsOf(page) {
  const light = [...(await axeFaults(page)), ...(await layoutFaults(page))];
  await page.emulateMedia({ colorScheme: 'dark' });
  await painted(page);
  const dark = await axeFaults(page, COLOR_RULES);
  await page.emulateMedia({ colorScheme: 'light' });
  await setFontScale(page, 2);
  const large = await layoutFaults(page);
  await setFontScale(page, 1);
  return Object.entries({ light, dark, large }).flatMap(([mode, faults]) =>
    [...new Set(faults)].map((fault) => `${mode}: ${fault}`),
  );
}

for (const [role, stops] of Object.entries(TOURS))
  test(`the ${role}'s screens pass axe in both themes, and hold at twice the text size`, async ({
    page,
    server,
  }) => {
    test.slow();
    const { accounts, ids } = await furnish(server);
    await (accounts[role] ? openAs(page, accounts[role]) : page.goto('/'));
    await expect(screenOf(page)).toBeVisible();
    const faults = [];
    await walk(page, stops, ids, async (name) => {
      faults.push(...(await faultsOf(page)).map((fault) => `${name}, ${fault}`));
    });
    expect(faults).toEqual([]);
  });

test('the tours leave out no route', () => {
  // Node cannot import the screens, so their paths are read from the text.
  const routes = readdirSync(SCREENS).flatMap((feature) =>
    Array.from(
      readFileSync(join(SCREENS, feature, 'routes.js'), 'utf8').matchAll(/\bpath: '(.*?)'/g),
      ([, path]) => path,
    ),
  );
  const visited = Object.values(TOURS).flatMap((stops) => stops.map(({ route }) => route));
  expect(new Set(visited)).toEqual(new Set(routes));
});

test("the app follows the browser's font size, and the checks catch planted faults", async ({ page }) => {
  await page.goto('/trip');
  const message = screenOf(page).getByText('Sign in to book tastings');
  await expect(message).toHaveCSS('font-size', '15px');
  await setFontScale(page, 2);
  await expect(message).toHaveCSS('font-size', '30px');

  await page.goto('about:blank');
  await page.setContent(`<!doctype html><main style="font: 16px/20px sans-serif">
    <div style="height: 20px; overflow: hidden">Kept<br>Cut</div>
    <div style="width: 30px; overflow-wrap: break-word">Squeezed</div>
    <div style="height: 0">Under</div><div>Over</div><div style="color: #bbb">Faint</div>
    <div style="width: 400px; height: 60px; overflow: auto"><div style="height: 300px"></div></div>
    <button style="width: 80px; height: 30px">Small</button>
    <button style="position: fixed; top: 100%; width: 80px; height: 44px">Lost</button></main>`);
  expect(await axeFaults(page)).toContainEqual(expect.stringMatching(/^color-contrast.*Faint/));
  expect(await layoutFaults(page)).toEqual([
    '“Cut” leaves its box',
    '“Cut” overlaps “Squeezed”',
    '“Squeezed” splits “Squeezed”',
    '“Under” overlaps “Over”',
    '“Small” is 80 by 30',
    '“Lost” is out of reach',
    'only 60 points are left to scroll in',
    'the page is wider than the window',
  ]);
});
