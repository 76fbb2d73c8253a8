// Address points that an operator has loaded, such as the county's.
import { memoize } from '#core/collections.js';
import { insertAll, takeOffered } from '../../db/queries.js';
import { parseStreet, townKey } from './address.js';

const KEY = ['street', 'side', 'town', 'number'];

// A county's file repeats each street and town many times.
const streetOf = memoize(parseStreet);
const townOf = memoize(townKey);

function toRow({ number, street: name, town, lat, lng }) {
  const { street, side } = streetOf(name);
  return { street, side, town: townOf(town), number, lat, lng };
}

export const keyOfRow = ({ street, side, town, number }) => `${street},${side},${town},${number}`;
export const keyOfPoint = (point) => keyOfRow(toRow(point));

/** Adds or moves `{ number, street, town, lat, lng }` points. Gives how many distinct addresses they were. */
export async function saveAddressPoints(tx, points) {
  // The flats of one building repeat its address, and one statement may not change a row twice.
  const distinct = new Map(points.map(toRow).map((row) => [keyOfRow(row), row]));
  await insertAll(tx, 'addressPoints', [...distinct.values()], (insert) =>
    insert.onConflict((conflict) => conflict.columns(KEY).doUpdateSet(takeOffered(['lat', 'lng']))),
  );
  return distinct.size;
}

export const readAddressPoints = (db, streetKeys) =>
  db.selectFrom('addressPoints').selectAll().where('street', 'in', streetKeys).execute();
