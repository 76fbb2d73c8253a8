// Cuts the icon font down to the icons that the sources name, which saves the web app some 170 KB.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './run.js';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SUBSET = join(ROOT, 'mobile', 'generated', 'Ionicons.woff2');
const fromApp = createRequire(join(ROOT, 'mobile', 'index.js'));

/** Writes the subset for the given source files, and gives its path. */
export async function subsetIcons(sources) {
  const glyphs = fromApp(`${VENDOR}/glyphmaps/Ionicons.json`);
  const quoted = sources.flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z][a-z-]*(?=['"])/g) ?? [],
  );
  // The tab bar adds "-outline" to a name by itself.
  const used = quoted
    .flatMap((name) => [name, `${name}-outline`])
    .filter((name) => Object.hasOwn(glyphs, name));
  const letters = String.fromCodePoint(...new Set(used.map((name) => glyphs[name])));

  const font = readFileSync(fromApp.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  mkdirSync(dirname(SUBSET), { recursive: true });
  writeFileSync(SUBSET, await subsetFont(font, letters, { targetFormat: 'woff2' }));
  return SUBSET;
}
