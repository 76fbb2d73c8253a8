import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../run.js';

const eslint = new ESLint({ cwd: ROOT });

async function isRefused(code, filePath) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  assert.equal(fatalErrorCount, 0, code);
  return messages.some(({ ruleId }) => ruleId === 'hermes/built-ins');
}

const MISSING = [
  'wines.toSorted()',
  'wines?.toSorted()',
  'Object.groupBy(wines, styleOf)',
  'Map.groupBy(wines, styleOf)',
  'Array.fromAsync(pages)',
  'byId.values().map(nameOf)',
  'text.matchAll(WORD).toArray()',
  'mine.intersection(yours)',
  'new Intl.ListFormat()',
  'crypto.randomUUID()',
  "score.toLocaleString('en', { signDisplay: 'always' })",
];

test('lint refuses what Hermes lacks in code that a phone runs', async () => {
  for (const file of ['core/a.js', 'mobile/src/lib/a.js', 'mobile/src/lib/a.native.js'])
    for (const code of MISSING) assert.ok(await isRefused(code, file), `${file}: ${code}`);
});

test('lint allows their look-alikes, and anything in code that no phone runs', async () => {
  for (const code of [
    'Object.values(byId).map(nameOf)',
    '[...byId.values()].map(nameOf)',
    'new Intl.NumberFormat()',
    'z.union(kinds)',
  ])
    assert.ok(!(await isRefused(code, 'core/a.js')), code);
  for (const file of ['server/a.js', 'core/a.test.js', 'mobile/src/lib/a.web.js'])
    assert.ok(!(await isRefused(MISSING[0], file)), file);
});

test('no string uses a format that Hermes lacks', () => {
  const folder = join(ROOT, 'mobile/src/locales');
  const files = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.json'));
  assert.ok(files.length);
  const unsupported = /{{[^}]*,\s*(list|relativetime|[^}]*(signDisplay|notation|compactDisplay))[^}]*}}/gi;
  assert.deepEqual(
    files.flatMap((file) => readFileSync(join(folder, file), 'utf8').match(unsupported) ?? []),
    [],
  );
});
