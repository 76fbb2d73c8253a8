import which from 'which';

// The headless shell comes first: a whole browser draws its own toolbar for every test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath)
  throw new Error('Browser tests need Chromium or Chrome: put it on PATH, or set CHROMIUM_PATH.');

export const LAUNCH_OPTIONS = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 720 };
export const DESKTOP = { width: 1280, height: 800 };

/** Waits until a change has been measured, rendered, and laid out again by whatever measures itself. */
export const painted = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });

/** Changes the browser's own font size setting, which is 16 at a scale of 1. */
export async function setFontScale(page, scale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
  await painted(page);
}
