import { Argument } from 'commander';
import { ROLES } from '#core/catalog/vocabulary.js';
import { findUserByEmail, updateUser } from '../lib/accounts/users.js';
import { OperatorError } from '../lib/errors.js';
import { withDatabase } from '../withDatabase.js';

const grant = (email, role) =>
  withDatabase(async (db) => {
    const user = await findUserByEmail(db, email.trim().toLowerCase());
    if (!user)
      throw new OperatorError(`No account has the email ${email}. Its owner must sign in once first.`);
    await updateUser(db, user.id, { role });
    console.log(`${user.email} now has the ${role} role.`);
  });

export default (program) =>
  program
    .command('grant')
    .description("set an existing account's role")
    .argument('<email>')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action(grant);
