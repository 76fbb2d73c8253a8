// Imports text as a file into a running test server's database.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '../../lib/imports/importFile.js';
import { KINDS } from '../../lib/imports/kinds/index.js';
import { describeProblems, summarize } from '../../lib/imports/summary.js';
import { serverFor } from './server.js';

export async function importerFor(t, options) {
  const server = await serverFor(t, options);
  const file = join(server.dataDir, 'import');

  /** Gives the counts, the problems and summary as printed, and the catalog that travelers then see. */
  async function load(kind, content, settings) {
    writeFileSync(file, content);
    const report = await importFile(server.db, KINDS[kind], file, { now: server.clock.now(), ...settings });
    await server.context.catalog.refresh();
    return {
      ...report.counts,
      problems: describeProblems(report),
      summary: summarize(kind, report).join('\n'),
      catalog: server.context.catalog.current,
    };
  }
  return { server, load, rowsOf: (table) => server.db.selectFrom(table).selectAll().execute() };
}

export const EMPTY = { catalog: {} };
export const lines = (...rows) => rows.join('\n');
export const featureFile = (...features) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([properties, type, coordinates]) => ({
      type: 'Feature',
      properties,
      geometry: { type, coordinates },
    })),
  });
