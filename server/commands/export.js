import { InvalidArgumentError } from 'commander';
import { isoDate } from '#core/schemas/common.js';
import { exportBookings } from '../lib/bookings/export.js';
import { OperatorError } from '../lib/errors.js';
import { withExistingDatabase } from '../withDatabase.js';

function parseDate(text) {
  const { data, error } = isoDate.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0].message}.`);
  return data;
}

async function printBookings({ from, to }) {
  if (to < from) throw new OperatorError(`--to (${to}) is before --from (${from}).`);
  // The last day of year 9999 ends in year 10000 in UTC, which does not sort as text.
  const lastDay = to > '9999-12-30' ? '9999-12-30' : to;
  console.log(await withExistingDatabase((db) => exportBookings(db, { from, to: lastDay })));
}

export default (program) =>
  program
    .command('export')
    .description('print records as CSV')
    .command('bookings')
    .description('print each booking with its provider, and what was paid and refunded')
    .requiredOption('--from <date>', 'the first day on which a booking starts, as YYYY-MM-DD', parseDate)
    .requiredOption('--to <date>', 'the last such day', parseDate)
    .action(printBookings);
