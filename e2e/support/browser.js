import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath)
  throw new Error('Browser tests need Chromium or Chrome: put it on PATH, or set CHROMIUM_PATH.');

export const LAUNCH_OPTIONS = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };
