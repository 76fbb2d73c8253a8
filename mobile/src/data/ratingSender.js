// Sends the rating queue, one edit at a time. Sending one twice is safe, since it carries the time it was made.
import { isRefusedForGood, isUnsent } from '#core/wine/edits.js';
import { dequeue, enqueue, isQueued, useRatingQueue } from '../stores/ratingQueue';
import { LEARNED_KEY, WINE_FIGURES_KEY } from './crowd';
import { api, path } from './http';
import { SUGGESTIONS_KEY } from './palate';
import { refresh } from './queryClient';
import { RATINGS_KEY, sendAndKeep } from './savedRatings';

const SERVER_FAULT = 500;

function sendRating({ wineId, stars, note, visit, createdAt, editedAt }) {
  if (stars === null) return api.delete(path`/ratings/${wineId}`, undefined, { params: { editedAt } });
  if (stars !== undefined) return api.post('/ratings', { wineId, stars, note, visit, createdAt, editedAt });
  return note === undefined ? {} : api.patch(path`/ratings/${wineId}`, { note, editedAt });
}

/** Gives the rating as it now is, which a later edit from another phone may have set, and any private wine sent. */
async function send(edit) {
  const { wineId, label, editedAt } = edit;
  const url = path`/private-wines/${wineId}`;
  if (label === null) return api.delete(url, undefined, { params: { editedAt } });
  const kept = label && (await api.put(url, { ...label, editedAt }));
  return { ...kept, ...(await sendRating(edit)) };
}

/** Refreshes the ratings, and all that the server works out from them. */
export const refreshRatings = () => refresh(RATINGS_KEY, WINE_FIGURES_KEY, LEARNED_KEY, SUGGESTIONS_KEY);

async function sendAll() {
  await useRatingQueue.getState().reading;
  let delivered = false;
  let isWhole = true;
  let stalled = false;
  for (const edit of useRatingQueue.getState().edits.filter(isUnsent)) {
    // Replaced since this round began, or its account has signed out.
    if (!isQueued(edit)) continue;
    try {
      if (!(await sendAndKeep(edit.wineId, () => send(edit)))) isWhole = false;
      await dequeue(edit);
      delivered = true;
    } catch (error) {
      if (isRefusedForGood(error.status)) {
        if (isQueued(edit)) await enqueue({ ...edit, refusal: error.message });
        continue;
      }
      stalled = true;
      // Any other failure would meet the next edit too.
      if (error.status !== SERVER_FAULT) break;
    }
  }
  useRatingQueue.setState({ stalled });
  if (delivered) refresh(WINE_FIGURES_KEY, LEARNED_KEY, SUGGESTIONS_KEY);
  if (!isWhole) refresh(RATINGS_KEY);
}

let lastRound = Promise.resolve();
let waitingRound = null;

/** Starts a round after the one under way. However often it is called meanwhile, only one round waits. */
export function sendRatings() {
  waitingRound ??= lastRound = lastRound.then(() => {
    waitingRound = null;
    return sendAll();
  });
  return waitingRound;
}
