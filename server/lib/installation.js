// Facts that belong to a database as a whole, such as whether it is a demo.
import { migrate } from '../db/migrate.js';
import { OperatorError } from './errors.js';

export async function readFact(db, name) {
  const row = await db.selectFrom('installation').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

/** Records a fact unless it is already known, and gives the stored value. */
export async function settleFact(db, name, value) {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readFact(db, name);
}

export const replaceFact = (db, name, value) =>
  db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();

/** Migrates the database for one mode, refusing the other mode's before anything is written. */
export async function claimDatabase(db, { demo }) {
  const mode = demo ? 'demo' : 'production';
  const insistOn = (recorded = mode) => {
    if (recorded === mode) return;
    throw new OperatorError(
      `This is a ${recorded} database, so the ${mode} server will not open it. Set another DATA_DIR or DATABASE_URL.`,
    );
  };
  const tables = await db.introspection.getTables();
  if (tables.some((table) => table.name === 'installation')) insistOn(await readFact(db, 'mode'));
  await migrate(db);
  insistOn(await settleFact(db, 'mode', mode));
}
