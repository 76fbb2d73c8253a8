import { addIndex, key, ownedByUser, required, startingAt } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('installation')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', startingAt('traveller'))
    .addColumn('displayName', 'text')
    .addColumn('birthDate', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('lastSeenAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'userId');

  // One row per address, locked while its limits are checked.
  await db.schema
    .createTable('signInCodes')
    .addColumn('emailHash', 'text', key)
    .addColumn('codeHash', 'text')
    .addColumn('birthDate', 'text')
    .addColumn('sentAt', 'text', required)
    .addColumn('recentSends', 'text', startingAt('[]'))
    .addColumn('recentMisses', 'text', startingAt('[]'))
    .addColumn('tries', 'integer', startingAt(0))
    .execute();

  await db.schema
    .createTable('passkeys')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text')
    .execute();
  await addIndex(db, 'passkeys', 'userId');

  await db.schema
    .createTable('tickets')
    .addColumn('hash', 'text', key)
    .addColumn('purpose', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('codeChallenge', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
}
