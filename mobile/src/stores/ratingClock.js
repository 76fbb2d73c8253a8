// The server keeps the later of two edits. It also knows the times of deletions and labels, which the device does not,
// so an edit is never dated before the last exchange of ratings, even if the device's clock has been set back since.
import { z } from 'zod';
import { lastServerTime, serverNow } from '../lib/clock';
import { personalStore } from './device';

// The server's time is that at which it began to answer.
const ANSWER_MS = 1000;

const useRatingClock = personalStore('ratingClock', { syncedAt: z.number().catch(0) });

export const noteRatingsSynced = () => useRatingClock.setState({ syncedAt: lastServerTime() });

export const ratingNow = () => Math.max(serverNow(), useRatingClock.getState().syncedAt + ANSWER_MS);
