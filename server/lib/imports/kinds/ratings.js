import { id } from '#core/schemas/common.js';
import { ratingEdit } from '#core/schemas/rating.js';
import { saveImportedRatings } from '../../ratings/imported.js';
import { count, identifier } from '../cells.js';
import { quoted, refuse } from '../refusal.js';

const keyOf = ({ rater, wineId }) => `${rater}\0${wineId}`;

async function prepare(tx) {
  const wineIds = new Set((await tx.selectFrom('wines').select('id').execute()).map((wine) => wine.id));
  const ratings = await tx.selectFrom('importedRatings').select(['rater', 'wineId', 'stars']).execute();
  return {
    stored: new Map(ratings.map((rating) => [keyOf(rating), rating])),
    toRecord: ({ rater, wine, stars }) =>
      wineIds.has(wine)
        ? { rater, wineId: wine, stars }
        : refuse(`${quoted(wine)} is not the id of any wine`, 'wine'),
  };
}

export default {
  maxRows: 2_000_000,
  columns: {
    rater: {
      required: true,
      aliases: ['rater id', 'user', 'user id', 'reviewer', 'taster'],
      prefixed: true,
      read: identifier,
      rule: id,
    },
    wine: { required: true, aliases: ['wine id'], prefixed: true, read: identifier, rule: id },
    stars: { required: true, aliases: ['rating', 'score'], read: count, rule: ratingEdit.shape.stars },
  },
  prepare,
  keyOf,
  isSame: (stored, { stars }) => stored.stars === stars,
  // As in the app, a person's later rating of a wine replaces the earlier one.
  merge: (first, later) => later,
  // A server rereads all the ratings of each wine that a batch touches.
  groupOf: ({ wineId }) => wineId,
  outsideCatalog: true,
  save: saveImportedRatings,
};
