import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { ROOT } from '../run.js';

export const MOBILE = join(ROOT, 'mobile');
export const requireInApp = createRequire(join(MOBILE, 'index.js'));
export const execute = promisify(execFile);

/** Runs Expo's command line with no network and no `.env`, and rejects if it fails. */
export const expo = (args, env, cwd = MOBILE) =>
  execute(process.execPath, [requireInApp.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...env },
  });

/** A folder that is removed when the file's tests end. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'phone-build-'));
  after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
