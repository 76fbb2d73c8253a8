// The rules of the rating queue. An edit is { wineId, editedAt } with the stars, the note or both; null stars delete.
import { compareText } from '../text.js';
import { toIso } from '../valley/time.js';

// These may succeed on a retry; every other 4xx will not.
const TEMPORARY_STATUSES = [401, 408, 429];

/** When an edit is made: now, or just after the rating that it changes if the device's clock is behind that. */
export const editTime = (now, replaced) =>
  toIso(replaced ? Math.max(now, Date.parse(replaced.editedAt) + 1) : now);

/** Of edits in the order they were made, one for each wine: the last, with any field that only an earlier one set. */
export function mergePerWine(edits) {
  const byWine = new Map();
  for (const edit of edits) {
    const { refusal, ...earlier } = byWine.get(edit.wineId) ?? {};
    byWine.set(edit.wineId, byWine.has(edit.wineId) ? { ...earlier, ...edit } : edit);
  }
  return [...byWine.values()];
}

export const isUnsent = (edit) => !edit.refusal;

export const isRefusedForGood = (status) =>
  status >= 400 && status < 500 && !TEMPORARY_STATUSES.includes(status);

/** The ratings that the server will hold once it has the queue, latest first. Those still on their way are `unsent`. */
export function currentRatings(saved, edits) {
  const byWine = new Map(saved.map((rating) => [rating.wineId, rating]));
  for (const { wineId, editedAt, ...edit } of edits.filter(isUnsent)) {
    const before = byWine.get(wineId);
    if (before?.editedAt > editedAt) continue;
    const { stars = before?.stars ?? null, note = before?.note ?? '' } = edit;
    byWine.set(wineId, { wineId, stars, note, editedAt, unsent: true });
  }
  return [...byWine.values()]
    .filter((rating) => rating.stars !== null)
    .sort((a, b) => compareText(b.editedAt, a.editedAt));
}
