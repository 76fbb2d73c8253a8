// Words an import's report for the operator.
import { groupBy } from '#core/collections.js';
import { quoted } from './refusal.js';

const MAX_LISTED = 20;

export const counted = (number, noun) =>
  `${number.toLocaleString('en-US')} ${noun}${number === 1 ? '' : 's'}`;

export const listed = (items) =>
  items.slice(0, MAX_LISTED).join(', ') +
  (items.length > MAX_LISTED ? ` and ${items.length - MAX_LISTED} more` : '');

/** One line for each problem, in the file's order. */
export function describeProblems({ problems, unit, headerOf }) {
  return problems
    .toSorted((a, b) => a.at - b.at)
    .map(
      ({ at, field, cause }) =>
        `${unit} ${at}${field ? `, column ${headerOf[field] ?? field}` : ''}: ${cause}`,
    );
}

export function summarize(kindName, { counts, problems, passedOver, unused, notes, unit, refused, dryRun }) {
  const badRows = new Set(problems.map(({ at }) => at)).size;
  const bad = counted(badRows, 'bad row');
  const tally = Object.entries(counts).map(
    ([outcome, number]) => `${number.toLocaleString('en-US')} ${outcome}`,
  );
  const good = counts.added + counts.updated + counts.unchanged;

  const outcome = refused
    ? `Nothing was written: the file has ${bad}.${good ? ` Add --skip-bad-rows to import the other ${good.toLocaleString('en-US')}.` : ''}`
    : `${dryRun ? 'Dry run, nothing written. Would import' : 'Imported'} ${kindName}: ${tally.join(', ')}${badRows ? `; ${bad} skipped` : ''}.`;
  const passed = [...groupBy(passedOver, ({ why }) => why)].map(
    ([why, rows]) => `${counted(rows.length, 'row')} ${why}: ${unit} ${listed(rows.map(({ at }) => at))}.`,
  );
  return [
    outcome,
    ...passed,
    ...(refused ? [] : notes),
    ...(unused.length ? [`Columns not used: ${unused.map(quoted).join(', ')}.`] : []),
  ];
}
