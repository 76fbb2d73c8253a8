// Puts the browser's label reader beside the web app, so that scanning asks no other host for anything.
// Of the twelve builds of the engine only one is needed: every browser that runs the app has WebAssembly SIMD.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT } from './run.js';

const COPIED = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js/dist/worker.min.js.LICENSE.txt',
  'tesseract.js-core/LICENSE',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];
// Kept only compressed, at a third of its size; the server sends it with its Content-Encoding.
const ENGINE = 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js';

export async function copyLabelReader(webFolder) {
  const { resolve } = createRequire(join(ROOT, 'mobile', 'index.js'));
  const folder = join(webFolder, 'label-reader');
  await mkdir(folder, { recursive: true });
  await Promise.all(COPIED.map((file) => copyFile(resolve(file), join(folder, basename(file)))));
  await writeFile(join(folder, `${basename(ENGINE)}.gz`), gzipSync(await readFile(resolve(ENGINE))));
}
