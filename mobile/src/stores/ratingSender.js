// Sends the rating queue, one edit at a time. Sending one twice is safe, since it carries the time it was made.
import { isRefusedForGood, isUnsent } from '#core/wine/edits.js';
import { api } from '../api';
import { queryClient, refreshQueries } from './queries';
import { dequeue, enqueue, isQueued, useRatingQueue } from './ratingQueue';
import { useSession } from './session';

export const SAVED_RATINGS = ['ratings'];

const SHAPED_BY_RATINGS = ['ratings', 'wine', 'recommendations', 'taste-suggestions'];
const FAULT_IN_ONE_REQUEST = 500;

const isSignedInAs = (userId) => useSession.getState().user?.id === userId;

const deliver = ({ wineId, stars, note, editedAt }) =>
  stars === null
    ? api.delete(`/ratings/${encodeURIComponent(wineId)}`, undefined, { params: { editedAt } })
    : api.post('/ratings', { wineId, stars, note, editedAt });

/** Takes in the rating that stands on the server, which a later edit from another phone may have set. */
async function settle(edit, standing) {
  // A list that was asked for before this edit arrived would undo it on screen.
  await queryClient.cancelQueries({ queryKey: SAVED_RATINGS });
  if (isSignedInAs(edit.userId))
    queryClient.setQueryData(SAVED_RATINGS, (saved = []) =>
      [standing, ...saved.filter(({ wineId }) => wineId !== edit.wineId)].filter(Boolean),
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
      await settle(edit, (await deliver(edit)).rating);
      delivered = true;
    } catch (error) {
      if (isRefusedForGood(error.status)) {
        if (isQueued(edit)) await enqueue({ ...edit, refusal: error.message });
        continue;
      }
      stalled = true;
      if (error.status !== FAULT_IN_ONE_REQUEST) break;
    }
  }
  useRatingQueue.setState({ stalled });
  if (delivered) refreshQueries(...SHAPED_BY_RATINGS);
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
