import { listStars } from '../ratings/ratings.js';
import { readProfile } from '../taste/profiles.js';

const GUEST = { profile: null, ratings: [] };

/** What scoring needs to know of the caller, who may be a guest. */
export async function readTaster(db, user) {
  if (!user) return GUEST;
  const [profile, ratings] = await Promise.all([readProfile(db, user.id), listStars(db, user.id)]);
  return { profile, ratings };
}
