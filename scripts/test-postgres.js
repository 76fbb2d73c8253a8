// Runs the server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or a throwaway one that it starts.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './run.js';

const testOn = (url) =>
  run(process.execPath, ['scripts/test-node.js', 'server'], {
    env: { ...process.env, TEST_DATABASE_URL: url },
  });

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function testOnThrowaway() {
  const programs = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'wine-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 && {
    uid: +output('id', '-u', 'postgres'),
    gid: +output('id', '-g', 'postgres'),
  };
  if (owner) run('chown', ['postgres', folder]);
  const postgres = (program, ...args) =>
    run(join(programs, program), ['-D', folder, ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...owner,
    });

  try {
    postgres('initdb', '--username=test', '--auth=trust', '--encoding=UTF8', '--no-sync');
    postgres('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -F -N 200`);
    try {
      testOn(`postgres://test@127.0.0.1:${port}/postgres`);
    } finally {
      postgres('pg_ctl', 'stop', '-m', 'immediate');
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

if (process.env.TEST_DATABASE_URL) testOn(process.env.TEST_DATABASE_URL);
else await testOnThrowaway();
