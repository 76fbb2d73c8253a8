// The rules of the rating queue. An edit is { wineId, stars, note, editedAt }, and null stars delete.
import { compareText } from '../text.js';
import { toIso } from '../valley/time.js';

// Answers that say "not now", where every other 4xx says "never".
const PASSING_STATUSES = [401, 408, 429];

/** When an edit is made: now, or just after the rating that it changes if the device's clock is behind that. */
export const editTime = (now, replaced) =>
  toIso(replaced ? Math.max(now, Date.parse(replaced.editedAt) + 1) : now);

/** Of edits in the order they were made, the last for each wine. */
export const lastPerWine = (edits) => [...new Map(edits.map((edit) => [edit.wineId, edit])).values()];

export const isUnsent = (edit) => !edit.refusal;

export const isRefusedForGood = (status) =>
  status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

/** The ratings that the server will hold once it has the queue, latest first. Those still on their way are `unsent`. */
export function standingRatings(saved, edits) {
  const byWine = new Map(saved.map((rating) => [rating.wineId, rating]));
  for (const { wineId, stars, note, editedAt } of edits.filter(isUnsent)) {
    if (byWine.get(wineId)?.editedAt > editedAt) continue;
    byWine.set(wineId, { wineId, stars, note, editedAt, unsent: true });
  }
  return [...byWine.values()]
    .filter((rating) => rating.stars !== null)
    .sort((a, b) => compareText(b.editedAt, a.editedAt));
}
