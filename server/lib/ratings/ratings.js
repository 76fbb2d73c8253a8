// One rating per person and wine. Its stars and its note each keep the time of their last edit, and an older edit
// never replaces a newer.
import { toIso } from '#core/valley/time.js';
import { readRecord, WINES } from '../catalog/records.js';
import { ApiError, found } from '../errors.js';
import { newId } from '../ids.js';
import { markChanged, nextVersion } from './changes.js';

const NEVER = '';
const UNRATED = { stars: null, note: '', editedAt: NEVER, starsEditedAt: NEVER, noteEditedAt: NEVER };

const ratingsOf = (db, userId) => db.selectFrom('ratings').where('userId', '=', userId);
const fromRow = ({ starsEditedAt, noteEditedAt, ...rating }) => rating;

export async function listRatings(db, userId) {
  const rated = ratingsOf(db, userId).selectAll().where('stars', 'is not', null);
  return (await rated.orderBy('editedAt', 'desc').execute()).map(fromRow);
}

/** Only what scoring reads of a person's ratings. */
export const listStars = (db, userId) =>
  ratingsOf(db, userId).select(['wineId', 'stars']).where('stars', 'is not', null).execute();

function withEdit(stored, { stars, note }, time) {
  if (stars === null && time < stored.editedAt) return stored;
  const row = { ...stored, editedAt: time > stored.editedAt ? time : stored.editedAt };
  if (stars !== undefined && time >= row.starsEditedAt) Object.assign(row, { stars, starsEditedAt: time });
  if (note !== undefined && time >= row.noteEditedAt) Object.assign(row, { note, noteEditedAt: time });
  if (row.stars !== null) return row;
  if (stars === undefined && row.note)
    throw new ApiError(409, 'not_rated', 'A note needs stars, and this wine has none.');
  return { ...row, note: '' };
}

/** Changes the stars, the note or both; null stars delete. Gives the rating as it is afterwards, or null. */
export async function editRating({ db, now }, userId, { wineId, editedAt, ...edit }) {
  found(await readRecord(db, WINES, wineId), 'wine');
  const time = toIso(Math.min(editedAt ? Date.parse(editedAt) : Infinity, now()));
  return db.transaction().execute(async (tx) => {
    // This also makes other edits wait, so the row cannot change between the read and the write.
    await markChanged(tx, await nextVersion(tx), [wineId]);
    const stored = await ratingsOf(tx, userId).selectAll().where('wineId', '=', wineId).executeTakeFirst();
    const row = withEdit(stored ?? { id: newId(), userId, wineId, createdAt: time, ...UNRATED }, edit, time);
    await tx
      .insertInto('ratings')
      .values(row)
      .onConflict((conflict) => conflict.columns(['userId', 'wineId']).doUpdateSet(row))
      .execute();
    return row.stars === null ? null : fromRow(row);
  });
}

/** Erases a person's ratings, and has every server unlearn them. */
export async function forgetRater(tx, userId) {
  // The version comes first: it holds back any rating that this person is sending at the same moment.
  const version = await nextVersion(tx);
  const erased = await tx.deleteFrom('ratings').where('userId', '=', userId).returning('wineId').execute();
  await markChanged(
    tx,
    version,
    erased.map(({ wineId }) => wineId),
  );
}
