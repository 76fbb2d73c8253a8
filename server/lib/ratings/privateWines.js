// A person's own wines. Each field of the label keeps the time of its last edit, as a rating's stars and note do.
import { labelOf, privateWine } from '#core/wine/privateWine.js';
import { ApiError, found } from '../errors.js';
import { nextVersion } from './changes.js';
import { readRating } from './ratings.js';
import { cappedTime, NEVER, readRow, unratedRow, withPastTimes, withRatingEdit, writeRow } from './rows.js';

export const MAX_PRIVATE_WINES = 10_000;

const BLANK_LABEL = labelOf({});

const rowsOf = (db, userId) => db.selectFrom('privateWines').where('userId', '=', userId);

export async function checkRoomFor(tx, userId, added) {
  const { held } = await rowsOf(tx, userId)
    .where('name', 'is not', null)
    .select(({ fn }) => fn.countAll().as('held'))
    .executeTakeFirstOrThrow();
  if (added && held + added > MAX_PRIVATE_WINES)
    throw new ApiError(409, 'too_many_wines', `An account holds at most ${MAX_PRIVATE_WINES} private wines.`);
}

/** The private wines that have no stars, latest first. The others come with their ratings. */
export async function listUnratedWines(db, userId) {
  const unrated = rowsOf(db, userId).selectAll().where('stars', 'is', null).where('name', 'is not', null);
  return (await unrated.orderBy('createdAt', 'desc').execute()).map((row) => privateWine(row.wineId, row));
}

function withLabelEdit(stored, label, time) {
  const times = JSON.parse(stored.labelEditedAt);
  const row = { ...stored, importId: null };
  for (const [field, value] of Object.entries(label))
    if (time >= (times[field] ?? NEVER)) [row[field], times[field]] = [value, time];
  return { ...row, labelEditedAt: JSON.stringify(times) };
}

function withPastLabelTimes(row, now) {
  const times = JSON.parse(row.labelEditedAt);
  return { ...row, labelEditedAt: JSON.stringify(withPastTimes(times, now, Object.keys(times))) };
}

function changeWine({ db, now }, { userId, wineId, editedAt }, change) {
  return db.transaction().execute(async (tx) => {
    // Makes other edits wait, as in `editRating`.
    await nextVersion(tx);
    const present = now();
    const time = cappedTime(editedAt, present);
    const blank = { ...unratedRow(userId, wineId, time), ...BLANK_LABEL, labelEditedAt: '{}' };
    const stored = (await readRow(tx, userId, wineId)) ?? blank;
    const row = change(withPastLabelTimes(withPastTimes(stored, present), present), time);
    if (row.name && !stored.name) await checkRoomFor(tx, userId, 1);
    await writeRow(tx, row);
    return { wine: row.name ? privateWine(wineId, row) : null, rating: await readRating(tx, userId, wineId) };
  });
}

/** Adds a wine, or changes the fields given. Gives { wine, rating } as they are afterwards; either may be null. */
export const savePrivateWine = (context, userId, wineId, { editedAt, ...label }) =>
  changeWine(context, { userId, wineId, editedAt }, (stored, time) => {
    if (!stored.name) found(label.producer && label.name, 'wine');
    return withLabelEdit(stored, label, time);
  });

/** Removes a wine and its rating, unless either was edited later. */
export const removePrivateWine = (context, userId, wineId, { editedAt }) =>
  changeWine(context, { userId, wineId, editedAt }, (stored, time) => {
    const edits = [stored.editedAt, ...Object.values(JSON.parse(stored.labelEditedAt))];
    if (edits.some((edited) => edited > time)) return stored;
    return withRatingEdit(withLabelEdit(stored, BLANK_LABEL, time), { stars: null, note: '' }, time);
  });
