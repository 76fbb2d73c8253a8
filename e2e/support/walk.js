import { expect, moveTo, screenOf } from './fixtures.js';
import { pathOf } from './stops.js';

/** The dialog, if one is open; else the screen. */
export async function topOf(page) {
  const dialog = page.getByRole('dialog');
  return (await dialog.count()) ? dialog.last() : screenOf(page);
}

/** Makes the stops in turn, and awaits `check(name)` on each state that they reach. */
export async function walk(page, stops, ids, check) {
  async function tap(name) {
    const top = await topOf(page);
    const named = (role) => top.getByRole(role, { name, exact: true });
    await named('button').or(named('radio')).or(named('tab')).first().click();
  }

  async function enter(fields = {}) {
    for (const [name, text] of Object.entries(fields))
      await screenOf(page).getByRole('textbox', { name, exact: true }).fill(text);
  }

  async function reached(name) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await check(name);
  }

  for (const stop of stops) {
    const { offline = false, typed, edited, first, shows, taps = [] } = stop;
    const path = pathOf(stop, ids);
    await page.context().setOffline(offline);
    await moveTo(page, path);
    await enter(typed);
    if (first) await tap(first);
    await expect(screenOf(page).getByText(shows).filter({ visible: true }).first(), path).toBeVisible();
    await reached(path);
    await enter(edited);
    for (const name of taps) {
      await tap(name);
      await reached(`${path} after ${name}`);
    }
    if (await page.getByRole('dialog').count()) await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}
