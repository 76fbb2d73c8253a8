// My ratings: what the server holds, with the device's queue laid over it. An edit counts at once, signal or not.
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { memoize } from '#core/collections.js';
import { editTime, isUnsent, currentRatings } from '#core/wine/edits.js';
import { serverNow } from '../lib/clock';
import { onReconnect } from '../stores/connection';
import { enqueue, openQueue, useRatingQueue } from '../stores/ratingQueue';
import { useSession, useUser } from '../stores/session';
import { api } from './http';
import { queryClient, useStoredQuery } from './queryClient';
import { RATINGS_KEY, sendRatings } from './ratingSender';

const RETRY_EVERY_MS = 10_000;
const NONE = [];

// Every caller gets the same array, so that whatever is derived from it is derived once.
const overlayOn = memoize((saved) => memoize((edits) => currentRatings(saved, edits)));

/** The query for the server's side alone, which says whether the list is loading or has failed. */
export const useSavedRatings = () =>
  useStoredQuery(RATINGS_KEY, async () => (await api.get('/ratings')).ratings);

/** My ratings, latest first: [{ wineId, stars, note, editedAt, unsent? }], the same array until one changes. */
export function useMyRatings() {
  const saved = useSavedRatings().data;
  const edits = useRatingQueue((queue) => queue.edits);
  return useUser() ? overlayOn(saved ?? NONE)(edits) : NONE;
}

export const useUnsentRatingCount = () => useRatingQueue(({ edits }) => edits.filter(isUnsent).length);

/** Edits that the server turned down for good, each with its `refusal` in words. */
export const useRefusedRatings = () =>
  useRatingQueue(useShallow(({ edits }) => edits.filter((edit) => edit.refusal)));

/** Changes a wine's `stars`, its `note` or both; null stars delete. Resolves to whether the device could keep the edit. */
export async function saveRating(wineId, changes) {
  const known = [...(queryClient.getQueryData(RATINGS_KEY) ?? NONE), ...useRatingQueue.getState().edits];
  const replaced = known.findLast((rating) => rating.wineId === wineId);
  const kept = await enqueue({ wineId, ...changes, editedAt: editTime(serverNow(), replaced) });
  sendRatings();
  return kept;
}

export function useRatingSync() {
  const token = useSession((session) => session.token);
  useSavedRatings();
  useEffect(() => {
    if (!token) return undefined;
    sendRatings();
    const stopListening = onReconnect(sendRatings);
    const timer = setInterval(sendRatings, RETRY_EVERY_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, [token]);
}

// In the same tick as the session changes, so that one account's edits are never shown to another or sent as theirs.
useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && openQueue(user?.id ?? null));
