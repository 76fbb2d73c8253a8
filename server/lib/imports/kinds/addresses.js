// A county's address points, in the columns of OpenAddresses.
import { z } from 'zod';
import { providerFields } from '#core/schemas/catalog.js';
import { keyOfPoint, keyOfRow, saveAddressPoints } from '../../geocode/addressPoints.js';
import { oneLine } from '../cells.js';
import { checkPosition, positionColumns } from '../position.js';
import { refuse } from '../refusal.js';

// "1451-C" and "12 1/2" stand at their number; "1,200" must not pass for 1.
const houseNumber = (cell) =>
  Number(/^\d{1,6}(?!\d|[.,\s]\d{3}|[.,]\d*[1-9])/.exec(cell)?.[0] ?? refuse('is not a house number'));

async function prepare(tx) {
  const points = await tx.selectFrom('addressPoints').selectAll().execute();
  return {
    stored: new Map(points.map((point) => [keyOfRow(point), point])),
    toRecord(point) {
      checkPosition(point);
      return point;
    },
  };
}

export default {
  maxRows: 500_000,
  columns: {
    ...positionColumns({ required: true }),
    number: { required: true, aliases: ['house number', 'street number'], read: houseNumber, rule: z.int() },
    street: {
      required: true,
      aliases: ['street name', 'road'],
      read: oneLine,
      rule: providerFields.shape.addressLine,
    },
    town: { aliases: ['city'], read: oneLine, rule: providerFields.shape.town },
  },
  prepare,
  keyOf: keyOfPoint,
  isSame: (stored, { lat, lng }) => stored.lat === lat && stored.lng === lng,
  // The flats of one building repeat its address.
  merge: (first) => first,
  outsideCatalog: true,
  async save(tx, points) {
    await saveAddressPoints(tx, points);
  },
};
