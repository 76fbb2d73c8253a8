// Sends the rating queue, one edit at a time. Sending one twice is safe, since it carries the time it was made.
import { isRefusedForGood, isUnsent } from '#core/wine/edits.js';
import { dequeue, enqueue, isQueued, useRatingQueue } from '../stores/ratingQueue';
import { LEARNED_KEY, WINE_FIGURES_KEY } from './crowd';
import { api, path } from './http';
import { SUGGESTIONS_KEY } from './palate';
import { refresh, sendAndCache } from './queryClient';

export const RATINGS_KEY = ['ratings'];

const SERVER_FAULT = 500;

function send({ wineId, stars, note, editedAt }) {
  if (stars === null) return api.delete(path`/ratings/${wineId}`, undefined, { params: { editedAt } });
  if (stars === undefined) return api.patch(path`/ratings/${wineId}`, { note, editedAt });
  return api.post('/ratings', { wineId, stars, note, editedAt });
}

async function deliver(edit) {
  // The response has the rating as it now is, which a later edit from another phone may have set.
  await sendAndCache(
    RATINGS_KEY,
    () => send(edit),
    (saved = [], { rating }) =>
      [rating, ...saved.filter(({ wineId }) => wineId !== edit.wineId)].filter(Boolean),
  );
  await dequeue(edit);
}

async function sendAll() {
  await useRatingQueue.getState().reading;
  let delivered = false;
  let stalled = false;
  for (const edit of useRatingQueue.getState().edits.filter(isUnsent)) {
    // Replaced since this round began, or its account has signed out.
    if (!isQueued(edit)) continue;
    try {
      await deliver(edit);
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
  if (delivered) refresh(RATINGS_KEY, WINE_FIGURES_KEY, LEARNED_KEY, SUGGESTIONS_KEY);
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
