// Our own CSV of a person's ratings, which the app writes and the history import reads.
import { toCsv } from '../csv.js';
import { LABEL_FIELDS, labelOf } from './privateWine.js';

export const RATING_COLUMNS = [
  ...LABEL_FIELDS,
  'stars',
  'note',
  'ratedAt',
  'visitDate',
  'visitWinery',
  'visitWineryId',
  'wineId',
];

const toRow = ({ wineId, wine, stars, note, createdAt, visit }) => ({
  ...labelOf(wine),
  stars,
  note,
  ratedAt: createdAt,
  visitDate: visit?.date,
  visitWinery: visit?.wineryName,
  visitWineryId: visit?.wineryId,
  wineId,
});

// Without this mark, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

export const ratingsToCsv = (ratings) => BYTE_ORDER_MARK + toCsv(RATING_COLUMNS, ratings.map(toRow));
