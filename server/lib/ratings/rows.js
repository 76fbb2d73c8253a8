// How a rating lies in a row: in `ratings` for a wine of the catalog, and in `privateWines` for one of the rater's own.
import { toIso } from '#core/valley/time.js';
import { isPrivateWineId } from '#core/wine/privateWine.js';
import { takeOffered } from '../../db/queries.js';
import { newId } from '../ids.js';

export const NEVER = '';

export const tableOf = (wineId) => (isPrivateWineId(wineId) ? 'privateWines' : 'ratings');

/** When an edit counts as made: never later than now, so that a fast clock cannot lock a rating. */
export const cappedTime = (time, now) => toIso(Math.min(time ? Date.parse(time) : Infinity, now));

/**
 * A stored time that lies ahead shows that the server's clock has gone back by at least that much. Any edit of that
 * span may be the later one, so the time counts as that far behind instead.
 */
const pastTime = (time, now) =>
  Date.parse(time) > now ? toIso(Math.max(0, 2 * now - Date.parse(time))) : time;

export const withPastTimes = (record, now, fields = ['editedAt', 'starsEditedAt', 'noteEditedAt']) => ({
  ...record,
  ...Object.fromEntries(fields.map((field) => [field, pastTime(record[field], now)])),
});

export const unratedRow = (userId, wineId, time) => ({
  id: newId(),
  userId,
  wineId,
  stars: null,
  note: '',
  visit: null,
  importId: null,
  createdAt: time,
  editedAt: NEVER,
  starsEditedAt: NEVER,
  noteEditedAt: NEVER,
});

export const readRow = (db, userId, wineId) =>
  db
    .selectFrom(tableOf(wineId))
    .selectAll()
    .where('userId', '=', userId)
    .where('wineId', '=', wineId)
    .executeTakeFirst();

/** Makes an insert of rows like this one replace any that is there. */
export const replacing = (row) => (conflict) =>
  conflict.columns(['userId', 'wineId']).doUpdateSet(takeOffered(Object.keys(row)));

export const writeRow = (tx, row) =>
  tx.insertInto(tableOf(row.wineId)).values(row).onConflict(replacing(row)).execute();

export const visitColumn = (visit) => (visit ? JSON.stringify(visit) : null);

/** The stars and the note each keep the time of their last edit, and an older edit never replaces a newer. */
export function withRatingEdit(stored, { stars, note, visit, createdAt }, time) {
  if (stars === null && time < stored.editedAt) return stored;
  const row = { ...stored, importId: null, editedAt: time > stored.editedAt ? time : stored.editedAt };
  if (stars !== undefined && time >= row.starsEditedAt) {
    Object.assign(row, { stars, starsEditedAt: time });
    if (visit !== undefined) row.visit = visitColumn(visit);
    if (stored.stars === null) row.createdAt = cappedTime(createdAt, Date.parse(time));
  }
  if (note !== undefined && time >= row.noteEditedAt) Object.assign(row, { note, noteEditedAt: time });
  return row.stars === null ? { ...row, note: '', visit: null } : row;
}
