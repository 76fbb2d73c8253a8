// Builds the web app into web/, unless it is already built from these sources.
// With --quick it skips compression, which is the slow part of a rebuild.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { copyLabelReader } from './copy-label-reader.js';
import { ROOT, run } from './run.js';
import { subsetIcons } from './subset-icons.js';

const SOURCES = ['core', 'scripts', 'mobile/src', 'mobile/assets', 'mobile/public'];
const WEB = join(ROOT, 'web');
const BUILDING = join(ROOT, 'web.building');
const STAMP = 'build.txt';
const COMPRESSIBLE = /\.(js|css|html)$/;
const quick = process.argv.includes('--quick');

const filesIn = (folder, recursive = true) =>
  readdirSync(folder, { recursive })
    .map((file) => join(folder, file))
    .filter((file) => statSync(file).isFile())
    .sort();

const sources = [
  ...SOURCES.flatMap((folder) => filesIn(join(ROOT, folder))),
  ...filesIn(join(ROOT, 'mobile'), false),
].filter((file) => !file.endsWith('.test.js'));

function fingerprint() {
  const hash = createHash('sha256')
    .update(String(quick))
    .update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const file of sources) hash.update(readFileSync(file));
  return hash.digest('hex');
}

async function compress(file) {
  const bytes = readFileSync(file);
  const [brotli, zipped] = await Promise.all([
    promisify(brotliCompress)(bytes),
    promisify(gzip)(bytes, { level: 9 }),
  ]);
  writeFileSync(`${file}.br`, brotli);
  writeFileSync(`${file}.gz`, zipped);
}

// Otherwise the fonts are asked for only once the app has run, and the first screen waits for them.
function preloadFonts() {
  const links = filesIn(BUILDING)
    .filter((file) => file.endsWith('.woff2'))
    .map((file) => relative(BUILDING, file).replaceAll(sep, '/'))
    .map((path) => `<link rel="preload" href="/${path}" as="font" crossorigin>`);
  const page = join(BUILDING, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

const wanted = fingerprint();

if (!existsSync(join(WEB, STAMP)) || readFileSync(join(WEB, STAMP), 'utf8') !== wanted) {
  console.error('Building the web app…');
  const expo = createRequire(join(ROOT, 'mobile', 'index.js')).resolve('expo/bin/cli');
  const ICON_SUBSET = await subsetIcons(sources.filter((file) => file.endsWith('.js')));
  // Its report goes to stderr, so that `npm pack` prints only the package's name.
  run(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', BUILDING], {
    cwd: join(ROOT, 'mobile'),
    stdio: ['ignore', process.stderr, 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production', ICON_SUBSET },
  });
  preloadFonts();
  if (!quick)
    await Promise.all(
      filesIn(BUILDING)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(compress),
    );
  await copyLabelReader(BUILDING);
  writeFileSync(join(BUILDING, STAMP), wanted);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(BUILDING, WEB);
}
