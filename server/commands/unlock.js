import { forgetCodesFor } from '../lib/accounts/codes.js';
import { OperatorError } from '../lib/errors.js';
import { readFact } from '../lib/installation.js';
import { withDatabase } from '../withDatabase.js';

const unlock = (typed) =>
  withDatabase(async (db) => {
    const email = typed.trim().toLowerCase();
    const secret = (await readFact(db, 'demoSecret')) ?? process.env.SESSION_SECRET;
    if (!secret)
      throw new OperatorError("Set SESSION_SECRET to the server's: addresses are stored hashed with it.");
    if (!(await forgetCodesFor(db, secret, email)))
      throw new OperatorError(`${email} has no sign-in limits. Check its spelling, and SESSION_SECRET.`);
    console.log(`${email} can ask for a new code.`);
  });

export default (program) =>
  program
    .command('unlock')
    .description("lift an address's limits on sign-in codes and wrong tries")
    .argument('<email>')
    .action(unlock);
