// Runs the real command line in a child process, on a scratch data folder and database.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { apiClient } from './client.js';
import { scratchDatabase } from './database.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** An empty installation, of this checkout unless `command` names another. `remove` ends its servers and deletes it. */
export async function scratchInstallation(settings = {}, command = CLI) {
  const dataDir = mkdtempSync(join(tmpdir(), 'wine-cli-'));
  const database = await scratchDatabase();
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url ?? '',
    ...settings,
  };
  const servers = [];

  const run = (args, more) =>
    new Promise((resolve) => {
      execFile(
        process.execPath,
        [command, ...args],
        { cwd: dataDir, env: { ...env, ...more } },
        (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });

  function serve(args = ['--demo'], more = {}) {
    const child = spawn(process.execPath, [command, 'serve', ...args], {
      cwd: dataDir,
      env: { ...env, ...more },
    });
    const exited = once(child, 'close');
    const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
    const server = { pid: child.pid, output: '', exited, stop };
    servers.push(server);
    return new Promise((resolve, reject) => {
      const listen = (text) => {
        server.output += text;
        server.url ??= server.output.match(/running at (\S+)\n/)?.[1];
        if (server.url) resolve(server);
      };
      child.stdout.on('data', listen);
      child.stderr.on('data', listen);
      exited.then(() => reject(new Error(`The server ended early:\n${server.output}`)));
    });
  }

  async function remove() {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.drop();
    rmSync(dataDir, { recursive: true, force: true });
  }

  return { dataDir, databaseUrl: database.url, env, run, serve, remove };
}

/** An installation that is removed when the node:test context `t` ends. */
export async function installationFor(t, settings, command) {
  const installation = await scratchInstallation(settings, command);
  t.after(installation.remove);
  return installation;
}

/** Signs in to a running demo as its user would, reading the code from the outbox. Gives an API client. */
export async function signInThrough({ dataDir }, { url }, email) {
  await apiClient(url).post('/auth/code/request', { email, birthDate: '1990-01-01' });
  const outbox = join(dataDir, 'outbox');
  const codeIn = (file) =>
    file.endsWith('.eml') && readFileSync(join(outbox, file), 'utf8').match(/^Subject: (\d{6})/m)?.[1];
  const code = codeIn(readdirSync(outbox).sort().findLast(codeIn));
  const { body } = await apiClient(url).post('/auth/code/verify', { email, code });
  return { ...apiClient(url, body.token), ...body };
}
