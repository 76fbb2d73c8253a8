import { readStripeConfig } from '../config.js';
import { copyIntoEmpty, holdAlone, restoreBackup, writeBackup } from '../lib/backups.js';
import { OperatorError } from '../lib/errors.js';
import { readFact } from '../lib/installation.js';
import { auditPayments } from '../lib/payments/audit.js';
import { createProcessor } from '../lib/payments/processor.js';
import { withDatabase, withExistingDatabase } from '../withDatabase.js';

async function backup(file) {
  const rows = await withExistingDatabase((db) => writeBackup(db, file));
  console.log(`Wrote ${rows} rows to ${file}.`);
}

/** Looks from where the last restored backup ends, or at everything if there has been none. */
async function printAudit(db) {
  if ((await readFact(db, 'mode')) === 'demo') return console.log('The demo has no payments to check.');
  const processor = await createProcessor({ config: readStripeConfig(process.env) });
  const since = Date.parse(await readFact(db, 'auditFrom')) || 0;
  const findings = await auditPayments({ db, processor }, since).catch((error) => {
    if (!error.type?.startsWith('Stripe')) throw error;
    throw new OperatorError(`Stripe did not answer: ${error.message}`);
  });
  if (!findings.length) return console.log('Stripe has no payment or refund that this database lacks.');
  return console.log(['Stripe has these, and this database does not:', ...findings].join('\n'));
}

const restore = (file) =>
  withDatabase(async (db) => {
    console.log(`Restored ${await restoreBackup(db, file)} rows from ${file}. Everyone is signed out.`);
    // The restore is done, so this must not make it look like a failure.
    await printAudit(db).catch((error) =>
      console.error(`${error.message}\nPayments made since the backup were not checked. Run check-payments.`),
    );
  });

async function moveToPostgres() {
  if (!process.env.DATABASE_URL)
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const rows = await withExistingDatabase(
    async (sqlite) => {
      await holdAlone(sqlite);
      return withDatabase((postgres) => copyIntoEmpty(sqlite, postgres));
    },
    { DATA_DIR: process.env.DATA_DIR },
  );
  console.log(`Copied ${rows} rows. Keep DATABASE_URL set from now on; the SQLite file is unchanged.`);
}

export default (program) => {
  program
    .command('backup')
    .description('write the whole database, photos included, to a new file')
    .argument('<file>')
    .action(backup);
  program
    .command('restore')
    .description('load a backup into an empty database, sign everyone out, and check payments')
    .argument('<file>')
    .action(restore);
  program
    .command('check-payments')
    .description('list the payments and refunds that Stripe has and the database lacks')
    .action(() => withExistingDatabase(printAudit));
  program
    .command('move-to-postgres')
    .description('copy the SQLite database in DATA_DIR into the empty PostgreSQL database at DATABASE_URL')
    .action(moveToPostgres);
};
