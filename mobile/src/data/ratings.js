// My ratings: what the server holds, with the device's queue laid over it. An edit counts at once, signal or not.
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { memoize } from '#core/collections.js';
import { editTime, isUnsent, withQueue } from '#core/wine/edits.js';
import { privateWineId } from '#core/wine/privateWine.js';
import { onReconnect, useConnection } from '../stores/connection';
import { ratingNow } from '../stores/ratingClock';
import { enqueue, openQueue, useRatingQueue } from '../stores/ratingQueue';
import { useSession, useUser } from '../stores/session';
import { useCatalog } from './catalog';
import { sendRatings } from './ratingSender';
import { getSavedRatings, NO_RATINGS, useSavedRatings, useSavedRatingsCopy } from './savedRatings';

export { refreshRatings } from './ratingSender';
export { useSavedRatings };

const RETRY_EVERY_MS = 10_000;
const OF_A_GUEST = { ...NO_RATINGS, privateWines: [] };

// Every caller gets the same arrays, so that whatever is derived from them is derived once.
const overlayOn = memoize((saved) =>
  memoize((edits) => memoize((catalog) => withQueue(saved, edits, catalog))),
);

function useOverlay() {
  const saved = useSavedRatings().data;
  const edits = useRatingQueue((queue) => queue.edits);
  const catalog = useCatalog();
  return useUser() ? overlayOn(saved ?? NO_RATINGS)(edits)(catalog) : OF_A_GUEST;
}

/** My ratings, last edited first: [{ wineId, wine, stars, note, visit, createdAt, editedAt, unsent? }]. */
export const useMyRatings = () => useOverlay().ratings;

export const usePrivateWines = () => useOverlay().privateWines;

/** Those of my private wines that have no stars. */
export const useUnratedWines = () => useOverlay().unrated;

const randomDigit = () => Math.floor(Math.random() * 16).toString(16);
export const newPrivateWineId = () => privateWineId(Array.from({ length: 24 }, randomDigit).join(''));

export const useUnsentRatingCount = () => useRatingQueue(({ edits }) => edits.filter(isUnsent).length);

/** Edits that the server turned down for good, each with its `refusal` in words. */
export const useRefusedRatings = () =>
  useRatingQueue(useShallow(({ edits }) => edits.filter((edit) => edit.refusal)));

/** Queues an edit, as core/wine/edits.js describes it. Resolves to whether the device could keep it. */
export async function saveRating(wineId, changes) {
  const known = [...(getSavedRatings() ?? NO_RATINGS).ratings, ...useRatingQueue.getState().edits];
  const replaced = known.findLast((rating) => rating.wineId === wineId);
  const editedAt = editTime(ratingNow(), replaced);
  // Later edits that are merged into this one must not move the rating's first date.
  const first = changes.stars && !replaced?.stars && { createdAt: editedAt };
  const kept = await enqueue({ wineId, ...first, ...changes, editedAt });
  sendRatings();
  return kept;
}

// Offline, it is reconnecting that sends them.
const retryRatings = () => focusManager.isFocused() && !useConnection.getState().offline && sendRatings();

export function useRatingSync() {
  const token = useSession((session) => session.token);
  useSavedRatingsCopy();
  useEffect(() => {
    if (!token) return undefined;
    sendRatings();
    const stopListening = onReconnect(sendRatings);
    const timer = setInterval(retryRatings, RETRY_EVERY_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, [token]);
}

// In the same tick as the session changes, so that one account's edits are never shown to another or sent as theirs.
useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && openQueue(user?.id ?? null));
