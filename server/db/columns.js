// Column shapes that migrations share.
export const key = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const startingAt = (value) => (column) => column.notNull().defaultTo(value);
export const pointsTo = (target) => (column) => column.notNull().references(target);

/** A row that is personal: deleting the account deletes it. */
export const ownedByUser = (column) => column.notNull().references('users.id').onDelete('cascade');

/** A row that stays, unlinked, when what it points to is deleted. */
export const outlives = (target) => (column) => column.references(target).onDelete('set null');

export const addIndex = (db, table, ...columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
