// Each kind of catalog record, and how it lies in a row. Its fields and their defaults come from its schema.
import { z } from 'zod';
import { defaultsOf, offeringEdit, providerFields, typeOf, wineEdit } from '#core/schemas/catalog.js';

/** `derived` are the fields that the server fills in. */
function recordKind(table, edited, derived) {
  const schema = z.object({ id: z.string(), ...edited.shape, ...derived, active: z.boolean().default(true) });
  const defaults = defaultsOf(schema);
  const fields = Object.keys(defaults);
  const fieldsOfType = (...types) => fields.filter((field) => types.includes(typeOf(schema.shape[field])));
  const [json, flags] = [fieldsOfType('array', 'object'), fieldsOfType('boolean')];
  const encode = (field, value) => {
    if (json.includes(field)) return JSON.stringify(value);
    return flags.includes(field) ? Number(value) : value;
  };
  return {
    table,
    fields,
    defaults,
    toRow: (record) =>
      Object.fromEntries(fields.map((field) => [field, encode(field, record[field] ?? defaults[field])])),
    fromRow(row) {
      const record = { ...row };
      for (const field of json) record[field] = JSON.parse(row[field]);
      for (const field of flags) record[field] = row[field] === 1;
      return record;
    },
  };
}

export const PROVIDERS = recordKind('providers', providerFields, { appellation: z.string().nullable() });
export const WINES = recordKind('wines', wineEdit, { estimated: z.array(z.string()).default([]) });
export const OFFERINGS = recordKind('offerings', offeringEdit);

export const readCatalogVersion = async (db) =>
  (await db.selectFrom('catalogVersion').select('version').executeTakeFirstOrThrow()).version;

const selectRecords = (db, { table, fields }) => db.selectFrom(table).select([...fields, 'revision']);

/** Every record of a kind, or those whose last change came `after` one version of the catalog and by `until`. */
export async function readRecords(db, kind, after = 0, until) {
  const rows = await selectRecords(db, kind)
    .where('changedIn', '>', after)
    .$if(until !== undefined, (query) => query.where('changedIn', '<=', until))
    .execute();
  return rows.map(kind.fromRow);
}

export async function readOfferingsOf(db, providerId) {
  const rows = await selectRecords(db, OFFERINGS)
    .where('providerId', '=', providerId)
    .orderBy('id')
    .execute();
  return rows.map(OFFERINGS.fromRow);
}

export async function readRecord(db, kind, id) {
  const row = await selectRecords(db, kind).where('id', '=', id).executeTakeFirst();
  return row && kind.fromRow(row);
}
