// My ratings: what the server holds, with the device's queue laid over it. An edit counts at once, signal or not.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { oncePer } from '#core/collections.js';
import { editTime, isUnsent, standingRatings } from '#core/wine/edits.js';
import { api } from '../api';
import { serverNow } from '../lib/clock';
import { onReconnect } from './connection';
import { KEPT, queryClient } from './queries';
import { enqueue, openQueue, useRatingQueue } from './ratingQueue';
import { SAVED_RATINGS, sendRatings } from './ratingSender';
import { useSession, useUser } from './session';

const RETRY_EVERY_MS = 10_000;
const NONE = [];

// Every caller gets the same array, so that whatever is derived from it is derived once.
const overlayOn = oncePer((saved) => oncePer((edits) => standingRatings(saved, edits)));

/** The query for the server's side alone, which says whether the list is loading or has failed. */
export const useSavedRatings = () =>
  useQuery({
    queryKey: SAVED_RATINGS,
    queryFn: async () => (await api.get('/ratings')).ratings,
    enabled: Boolean(useUser()),
    meta: KEPT,
  });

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

/** Rates a wine, or with null stars deletes its rating. Resolves to whether the device could keep the edit. */
export async function saveRating({ wineId, stars, note = '' }) {
  const known = [...(queryClient.getQueryData(SAVED_RATINGS) ?? NONE), ...useRatingQueue.getState().edits];
  const replaced = known.findLast((rating) => rating.wineId === wineId);
  const kept = await enqueue({ wineId, stars, note, editedAt: editTime(serverNow(), replaced) });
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
