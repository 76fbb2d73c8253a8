import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { execute, expo, requireInApp, scratchFolder } from './expo.js';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const CPU = `${process.platform}-${process.arch}`;
const BINARY = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[CPU];
const skip = !BINARY && `React Native ships no hermesc for ${CPU}, so nothing is compiled here`;

const folder = scratchFolder();
const compiler = createRequire(requireInApp.resolve('react-native')).resolve('hermes-compiler/package.json');

async function compile(source) {
  const output = `${source}.hbc`;
  // A release is optimized too, which takes five times as long.
  const flags = ['-emit-binary', '-O0', '-w', '-out', output];
  await execute(join(dirname(compiler), 'hermesc', BINARY), [...flags, source]);
  return readFileSync(output);
}

const exportRelease = (platforms, API_URL) =>
  expo(
    [
      'export',
      ...platforms.flatMap((name) => ['--platform', name]),
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      join(folder, 'dist'),
    ],
    { API_URL },
  );

test('a release is refused without an https API_URL', async () => {
  const refusal = { stderr: /A release build needs API_URL/ };
  await Promise.all([
    assert.rejects(exportRelease(['ios'], undefined), refusal),
    assert.rejects(exportRelease(['android'], 'http://127.0.0.1:4000'), refusal),
  ]);
});

test('both release bundles are exported', { concurrency: true }, async (t) => {
  await exportRelease(PLATFORMS, 'https://trips.example');
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'dist', 'metadata.json')));
  assert.deepEqual(Object.keys(fileMetadata).sort(), [...PLATFORMS].sort());

  await Promise.all(
    PLATFORMS.map((platform) =>
      t.test(`Hermes compiles the one for ${platform}`, { skip }, async () => {
        const bytecode = await compile(join(folder, 'dist', fileMetadata[platform].bundle));
        assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC);
      }),
    ),
  );
});

test('the compiler fails on what Hermes cannot run', { skip }, async () => {
  const source = join(folder, 'meta.js');
  writeFileSync(source, 'print(import.meta.url);');
  await assert.rejects(compile(source), { stderr: /import\.meta/ });
});
