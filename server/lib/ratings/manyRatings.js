// Stores a history of ratings at once, and takes it back.
import { isPrivateWineId, labelOf } from '#core/wine/privateWine.js';
import { insertAll } from '../../db/queries.js';
import { markChanged, nextVersion } from './changes.js';
import { checkRoomFor } from './privateWines.js';
import { eraseRatings } from './ratings.js';
import { cappedTime, replacing, unratedRow, visitColumn } from './rows.js';

async function storedRows(tx, userId) {
  const rowsOf = (table) => tx.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  const rows = [...(await rowsOf('ratings')), ...(await rowsOf('privateWines'))];
  return new Map(rows.map((row) => [row.wineId, row]));
}

const writeAll = (tx, table, rows) =>
  insertAll(tx, table, rows, (insert) => insert.onConflict(replacing(rows[0])));

/**
 * Takes [{ wineId, stars, note?, createdAt?, visit?, wine? }], each wine once, where `wine` is a private wine's label.
 * A wine that already has stars is left alone. Gives the ids of the wines that it rated.
 */
export async function addRatings(tx, userId, ratings, { importId, now }) {
  const version = await nextVersion(tx);
  const stored = await storedRows(tx, userId);
  const rows = ratings
    .filter(({ wineId }) => !stored.get(wineId)?.stars)
    .map(({ wineId, stars, note = '', visit, wine, ...rating }) => {
      const before = stored.get(wineId);
      const createdAt = cappedTime(rating.createdAt, now);
      // Dated when it was first given, so that an edit still waiting on some device wins over it.
      const editedAt = before?.editedAt > createdAt ? before.editedAt : createdAt;
      return {
        ...unratedRow(userId, wineId, createdAt),
        ...(isPrivateWineId(wineId) && labelOf(before?.name ? before : wine)),
        ...{ stars, note, importId, visit: visitColumn(visit) },
        ...{ editedAt, starsEditedAt: editedAt, noteEditedAt: editedAt },
      };
    });
  const own = rows.filter(({ wineId }) => isPrivateWineId(wineId));
  const listed = rows.filter(({ wineId }) => !isPrivateWineId(wineId));
  await checkRoomFor(tx, userId, own.filter(({ wineId }) => !stored.has(wineId)).length);
  await writeAll(tx, 'privateWines', own);
  await writeAll(tx, 'ratings', listed);
  await markChanged(
    tx,
    version,
    listed.map(({ wineId }) => wineId),
  );
  return rows.map(({ wineId }) => wineId);
}

/** Deletes what an import made, except what has since been edited in the app. Gives how many. */
export const removeImportedRatings = (tx, userId, importId) =>
  eraseRatings(tx, userId, (all) => all.where('importId', '=', importId));
