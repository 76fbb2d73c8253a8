// What lets one person use several devices: sign-in limits for each, and edits that do not undo each other.
import { sql } from 'kysely';
import { addIndex, key, ownedByUser, pointsTo, required, startingAt } from '../columns.js';

const UNKNOWN_DEVICE = '';

const ofAddress = (column) => column.notNull().references('signInAddresses.emailHash').onDelete('cascade');
const isoTimesIn = (json) => JSON.parse(json).map((time) => new Date(time).toISOString());

async function splitSignInCodes(db) {
  const addresses = await db.selectFrom('signInCodes').selectAll().execute();
  await db.schema.dropTable('signInCodes').execute();

  // One row per address, locked while its limits are checked.
  await db.schema
    .createTable('signInAddresses')
    .addColumn('emailHash', 'text', key)
    .addColumn('lastAskedAt', 'text', required)
    .execute();
  // A code that was used keeps its row, with no hash, because it still counts toward the hour's limit.
  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', key)
    .addColumn('emailHash', 'text', ofAddress)
    .addColumn('device', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('birthDate', 'text')
    .addColumn('sentAt', 'text', required)
    .addColumn('tries', 'integer', startingAt(0))
    .execute();
  await addIndex(db, 'signInCodes', 'emailHash');
  await db.schema
    .createTable('signInMisses')
    .addColumn('emailHash', 'text', ofAddress)
    .addColumn('device', 'text', required)
    .addColumn('missedAt', 'text', required)
    .execute();
  await addIndex(db, 'signInMisses', 'emailHash');

  for (const { emailHash, codeHash, birthDate, sentAt, tries, recentSends, recentMisses } of addresses) {
    const add = (table, row) =>
      db
        .insertInto(table)
        .values({ emailHash, device: UNKNOWN_DEVICE, ...row })
        .execute();
    await db.insertInto('signInAddresses').values({ emailHash, lastAskedAt: sentAt }).execute();
    for (const [index, time] of isoTimesIn(recentSends).entries()) {
      const latest = time === sentAt && { codeHash, birthDate, tries };
      await add('signInCodes', { id: `${emailHash}-${index}`, sentAt: time, ...latest });
    }
    for (const missedAt of isoTimesIn(recentMisses)) await add('signInMisses', { missedAt });
  }
}

export async function up(db) {
  await splitSignInCodes(db);

  // The sessions of deleted accounts, so that each device learns to erase its copy. They name no person.
  await db.schema
    .createTable('deletedSessions')
    .addColumn('id', 'text', key)
    .addColumn('logErased', 'integer', startingAt(0))
    .execute();
  await addIndex(db, 'deletedSessions', 'logErased');

  for (const column of ['starsEditedAt', 'noteEditedAt']) {
    await db.schema.alterTable('ratings').addColumn(column, 'text', startingAt('')).execute();
    await db.updateTable('ratings').set(column, sql.ref('editedAt')).execute();
  }

  await db.schema
    .createTable('savedWineries')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('wineryId', 'text', pointsTo('providers.id'))
    .addColumn('savedAt', 'text', required)
    .addPrimaryKeyConstraint('savedWineries_key', ['userId', 'wineryId'])
    .execute();

  await db.schema
    .createTable('companions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('name', 'text', required)
    .addColumn('profile', 'text', required)
    .addColumn('coming', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'companions', 'userId');
}
