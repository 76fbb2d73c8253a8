// The server's side of my ratings: { ratings, unrated, etag }. Thousands of them would overflow AsyncStorage, which
// the queue needs, so the device's copy lies in large storage.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { largeStorage } from '../lib/largeStorage';
import { noteRatingsSynced } from '../stores/ratingClock';
import { currentUser, useSession, useUser } from '../stores/session';
import { request } from './http';
import { queryClient, sendAndCache } from './queryClient';

export const RATINGS_KEY = ['myRatings'];
export const NO_RATINGS = { ratings: [], unrated: [] };

const VERSION_1_KEY = ['ratings'];
const FILE = 'ratings';
const NOT_MODIFIED = 304;

export const getSavedRatings = () => queryClient.getQueryData(RATINGS_KEY);

async function restore() {
  const userId = currentUser()?.id;
  const ratings = queryClient.getQueryData(VERSION_1_KEY);
  queryClient.removeQueries({ queryKey: VERSION_1_KEY });
  const copy = ratings ? { userId, saved: { ratings, unrated: [] } } : await largeStorage.read(FILE);
  if (!getSavedRatings() && copy?.userId === currentUser().id && Array.isArray(copy.saved.ratings))
    queryClient.setQueryData(RATINGS_KEY, copy.saved);
}

async function download() {
  // A copy that cannot be read is simply downloaded again.
  if (!getSavedRatings()) await restore().catch(() => {});
  const known = getSavedRatings();
  const { status, headers, data } = await request({
    url: '/ratings',
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  noteRatingsSynced();
  return status === NOT_MODIFIED ? known : { ...data, etag: headers.etag };
}

/** The query for the server's side alone, which says whether the list is loading or has failed. */
export const useSavedRatings = () =>
  useQuery({
    queryKey: RATINGS_KEY,
    queryFn: download,
    enabled: Boolean(useUser()),
    structuralSharing: false,
  });

/** Runs `send`, whose response is { rating, wine? }, and caches it. Says whether the list needs no new download. */
export async function sendAndKeep(wineId, send) {
  let isWhole;
  async function sendAndLook() {
    const response = await send();
    noteRatingsSynced();
    const { status, fetchStatus } = queryClient.getQueryState(RATINGS_KEY) ?? {};
    isWhole = status === 'success' && fetchStatus === 'idle';
    return response;
  }
  await sendAndCache(RATINGS_KEY, sendAndLook, ({ ratings, unrated } = NO_RATINGS, { rating, wine }) => {
    const before =
      ratings.find((other) => other.wineId === wineId)?.wine ?? unrated.find(({ id }) => id === wineId);
    const kept = wine === undefined ? before : wine;
    return {
      ratings: [rating, ...ratings.filter((other) => other.wineId !== wineId)].filter(Boolean),
      unrated: [!rating && kept?.private && kept, ...unrated.filter(({ id }) => id !== wineId)].filter(
        Boolean,
      ),
    };
  });
  return isWhole;
}

const store = (copy) => void largeStorage.write(FILE, copy).catch(() => {});

export function useSavedRatingsCopy() {
  const saved = useSavedRatings().data;
  useEffect(() => {
    const userId = currentUser()?.id;
    if (userId && saved && saved === getSavedRatings()) store({ userId, saved });
  }, [saved]);
}

useSession.subscribe(({ user }, before) => before.user && user?.id !== before.user.id && store(null));
