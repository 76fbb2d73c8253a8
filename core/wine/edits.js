// The rules of the rating queue. An edit is { wineId, editedAt } with any of `stars` (null deletes), `note`, `visit`,
// `createdAt` and `label`: the changed fields of a private wine, or null to remove it. It may also hold the `wine`
// as it was shown, which is never sent.
import { compareText } from '../text.js';
import { toIso } from '../valley/time.js';
import { labelOf, privateWine } from './privateWine.js';

// These may succeed on a retry; every other 4xx will not.
const TEMPORARY_STATUSES = [401, 408, 429];

/** When an edit is made: now, or just after the rating that it changes if the device's clock is behind that. */
export const editTime = (now, replaced) =>
  toIso(replaced ? Math.max(now, Date.parse(replaced.editedAt) + 1) : now);

function merge({ refusal, ...earlier }, edit) {
  const label = earlier.label && edit.label && { ...earlier.label, ...edit.label };
  return { ...earlier, ...edit, ...(label && { label }) };
}

/** Of edits in the order they were made, one for each wine: the last, with any field that only an earlier one set. */
export function mergePerWine(edits) {
  const byWine = new Map();
  for (const edit of edits)
    byWine.set(edit.wineId, byWine.has(edit.wineId) ? merge(byWine.get(edit.wineId), edit) : edit);
  return [...byWine.values()];
}

export const isUnsent = (edit) => !edit.refusal;

export const isRefusedForGood = (status) =>
  status >= 400 && status < 500 && !TEMPORARY_STATUSES.includes(status);

/** The ratings that the server will hold once it has the queue, last edited first. Those on their way are `unsent`. */
export function currentRatings(saved, edits) {
  const byWine = new Map(saved.map((rating) => [rating.wineId, rating]));
  for (const { wineId, editedAt, ...edit } of edits.filter(isUnsent)) {
    const before = byWine.get(wineId);
    if (before?.editedAt > editedAt || (edit.stars === undefined && edit.note === undefined)) continue;
    const { stars = before?.stars ?? null, note = before?.note ?? '', visit = before?.visit ?? null } = edit;
    const createdAt = before?.createdAt ?? edit.createdAt ?? editedAt;
    const wine = before?.wine ?? edit.wine;
    byWine.set(wineId, { wineId, wine, stars, note, visit, createdAt, editedAt, unsent: true });
  }
  return [...byWine.values()]
    .filter((rating) => rating.stars !== null)
    .sort((a, b) => compareText(b.editedAt, a.editedAt));
}

/** Likewise the private wines, by id. */
export function currentPrivateWines(saved, edits) {
  const byId = new Map(saved.map((wine) => [wine.id, wine]));
  for (const { wineId, label, wine } of edits.filter(isUnsent)) {
    if (label === null) byId.delete(wineId);
    else if (label)
      byId.set(wineId, privateWine(wineId, { ...labelOf(byId.get(wineId) ?? wine ?? {}), ...label }));
  }
  return byId;
}

/**
 * The server's { ratings, unrated } with the queue laid over them: { ratings, privateWines, unrated }. Each rating
 * has its wine, which is the catalog's own object if it is listed.
 */
export function withQueue(saved, edits, catalog) {
  const savedWines = [
    ...saved.unrated,
    ...saved.ratings.map(({ wine }) => wine).filter((wine) => wine?.private),
  ];
  const own = currentPrivateWines(savedWines, edits);
  const ratings = currentRatings(saved.ratings, edits)
    .map((rating) => {
      const wine = own.get(rating.wineId) ?? catalog?.wineById.get(rating.wineId) ?? rating.wine;
      return wine === rating.wine ? rating : { ...rating, wine };
    })
    // Version 1 stored no wine with a rating, so one of its ratings shows once the catalog or the server names it.
    .filter(({ wine }) => wine);
  const rated = new Set(ratings.map(({ wineId }) => wineId));
  const privateWines = [...own.values()];
  return { ratings, privateWines, unrated: privateWines.filter(({ id }) => !rated.has(id)) };
}
