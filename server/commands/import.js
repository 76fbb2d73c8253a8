import { Argument } from 'commander';
import { OperatorError } from '../lib/errors.js';
import { headerKey } from '../lib/imports/headers.js';
import { importFile } from '../lib/imports/importFile.js';
import { KINDS } from '../lib/imports/kinds/index.js';
import { describeProblems, summarize } from '../lib/imports/summary.js';
import { withDatabase } from '../withDatabase.js';

function namedColumn(option, kind) {
  const [, given = '', header] = /^(.+?)=(.+)$/s.exec(option) ?? [];
  const names = Object.keys(kind.columns);
  const name = names.find((known) => headerKey(known) === headerKey(given));
  if (!name)
    throw new OperatorError(`--column takes NAME=HEADER, where NAME is one of: ${names.join(', ')}.`);
  return [name, header];
}

async function runImport(kindName, file, { column = [], ...options }) {
  const kind = KINDS[kindName];
  const columns = Object.fromEntries(column.map((option) => namedColumn(option, kind)));
  const report = await withDatabase((db) => importFile(db, kind, file, { ...options, columns }));
  if (report.problems.length) console.error(describeProblems(report).join('\n'));
  const summary = summarize(kindName, report).join('\n');
  if (report.refused) throw new OperatorError(summary);
  console.log(summary);
}

const describeColumns = ([kindName, { columns }]) =>
  `  ${kindName}: ${Object.entries(columns)
    .map(([name, { required, requiredWithout }]) =>
      requiredWithout ? `${name}* (or ${requiredWithout})` : name + (required ? '*' : ''),
    )
    .join(', ')}`;

export default (program) =>
  program
    .command('import')
    .description('add or update records from a CSV or GeoJSON file')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(KINDS)))
    .argument('<file>', 'CSV in UTF-8; GeoJSON for appellations, and for wineries or providers if you like')
    .option('--dry-run', 'check the file and write nothing')
    .option('--skip-bad-rows', 'import the good rows even if some are bad')
    .option(
      '--id-prefix <text>',
      "put this before a source's wine and rater ids, to keep them apart from another's",
    )
    .option(
      '--column <name=header>',
      'say which header holds a column; may be repeated',
      (option, earlier = []) => [...earlier, option],
    )
    .addHelpText(
      'after',
      ['\nColumns (* is required):', ...Object.entries(KINDS).map(describeColumns)].join('\n'),
    )
    .action(runImport);
