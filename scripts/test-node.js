// Runs every *.test.js under the given folders with node:test. Node 20 cannot take a glob.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const files = process.argv.slice(2).flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file)),
);

run(process.execPath, ['--test', '--test-reporter=spec', '--test-concurrency=3', ...files]);
