// One rating per person and wine. Each comes with its wine, whether that is listed, archived or private.
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { compareText } from '#core/text.js';
import { isPrivateWineId, LABEL_FIELDS, privateWine } from '#core/wine/privateWine.js';
import { readRecord, WINES } from '../catalog/records.js';
import { ApiError, found } from '../errors.js';
import { markChanged, nextVersion } from './changes.js';
import { cappedTime, readRow, unratedRow, withPastTimes, withRatingEdit, writeRow } from './rows.js';

const RATING_FIELDS = [
  'id',
  'userId',
  'wineId',
  'stars',
  'note',
  'visit',
  'importId',
  'createdAt',
  'editedAt',
];
const WINE_COLUMNS = ['wineryId', ...LABEL_FIELDS, ...ATTRIBUTES, 'estimated'];

const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

const catalogWine = (row) => ({
  id: row.wineId,
  ...pick(row, WINE_COLUMNS),
  estimated: JSON.parse(row.estimated),
  private: false,
});

/** Wines of the catalog, archived or not, as a rating carries them. */
export async function readWines(db, ids) {
  if (!ids.length) return [];
  const wines = db.selectFrom('wines').select(['id as wineId', ...WINE_COLUMNS]);
  return (await wines.where('id', 'in', ids).execute()).map(catalogWine);
}

/** These `fields` of a person's ratings, each with its wine: of all, or of the one for `wineId`. */
async function readRatings(db, userId, fields, wineId) {
  const rated = (table) =>
    db
      .selectFrom(table)
      .select(fields.map((field) => `${table}.${field}`))
      .where('userId', '=', userId)
      .where('stars', 'is not', null)
      .$if(Boolean(wineId), (query) => query.where('wineId', '=', wineId));
  const [listed, own] = await Promise.all([
    rated('ratings').innerJoin('wines', 'wines.id', 'wineId').select(WINE_COLUMNS).execute(),
    rated('privateWines').select(LABEL_FIELDS).execute(),
  ]);
  return [
    ...listed.map((row) => ({ ...pick(row, fields), wine: catalogWine(row) })),
    ...own.map((row) => ({ ...pick(row, fields), wine: privateWine(row.wineId, row) })),
  ];
}

const withVisit = (rating) => ({ ...rating, visit: JSON.parse(rating.visit) });

export const listRatings = async (db, userId) =>
  (await readRatings(db, userId, RATING_FIELDS))
    .map(withVisit)
    .sort((a, b) => compareText(b.editedAt, a.editedAt) || compareText(a.wineId, b.wineId));

export const readRating = async (db, userId, wineId) =>
  (await readRatings(db, userId, RATING_FIELDS, wineId)).map(withVisit)[0] ?? null;

/** Only what scoring reads of a person's ratings: [{ wineId, stars, wine }]. */
export const listStars = (db, userId) => readRatings(db, userId, ['wineId', 'stars']);

/** Changes the stars, the note or both; null stars delete. Gives the rating as it is afterwards, or null. */
export async function editRating({ db, now }, userId, { wineId, editedAt, ...edit }) {
  const isPrivate = isPrivateWineId(wineId);
  if (!isPrivate) found(await readRecord(db, WINES, wineId), 'wine');
  return db.transaction().execute(async (tx) => {
    // This also makes other edits wait, so the row cannot change between the read and the write.
    const version = await nextVersion(tx);
    const present = now();
    const time = cappedTime(editedAt, present);
    const stored = await readRow(tx, userId, wineId);
    if (isPrivate && !stored?.name && edit.stars === null) return null;
    if (isPrivate) found(stored?.name, 'wine');
    else await markChanged(tx, version, [wineId]);
    const row = withRatingEdit(
      withPastTimes(stored ?? unratedRow(userId, wineId, time), present),
      edit,
      time,
    );
    if (row.stars === null && edit.stars === undefined && edit.note && row.noteEditedAt === time)
      throw new ApiError(409, 'not_rated', 'A note needs stars, and this wine has none.');
    await writeRow(tx, row);
    return readRating(tx, userId, wineId);
  });
}

/** Deletes the ratings that `narrow` leaves of a person's, and has every server unlearn them. Gives how many. */
export async function eraseRatings(tx, userId, narrow = (all) => all) {
  // The version comes first: it holds back any rating that this person is sending at the same moment.
  const version = await nextVersion(tx);
  const erase = (table) =>
    narrow(tx.deleteFrom(table).where('userId', '=', userId))
      .returning('wineId')
      .execute();
  const [listed, own] = [await erase('ratings'), await erase('privateWines')];
  await markChanged(
    tx,
    version,
    listed.map(({ wineId }) => wineId),
  );
  return listed.length + own.length;
}
