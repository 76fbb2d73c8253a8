// Address points that an operator has loaded, such as the county's.
import { insertAll, takeOffered } from '../../db/queries.js';
import { parseStreet, townKey } from './address.js';

const KEY = ['street', 'side', 'town', 'number'];

/** Adds or moves `{ number, street, town, lat, lng }` points. Gives how many distinct addresses they were. */
export async function saveAddressPoints(tx, points) {
  const rows = points.map(({ number, street, town, lat, lng }) => ({
    ...parseStreet(street),
    town: townKey(town),
    number,
    lat,
    lng,
  }));
  // The flats of one building repeat its address, and one statement may not change a row twice.
  const distinct = new Map(rows.map((row) => [KEY.map((column) => row[column]).join(), row]));
  await insertAll(tx, 'addressPoints', [...distinct.values()], (insert) =>
    insert.onConflict((conflict) => conflict.columns(KEY).doUpdateSet(takeOffered(['lat', 'lng']))),
  );
  return distinct.size;
}

export const readAddressPoints = (db, streets) =>
  db.selectFrom('addressPoints').selectAll().where('street', 'in', streets).execute();
