import { compareText } from '../text.js';
import { DAY } from '../valley/time.js';

// Any later, and the wines are no longer remembered well enough to rate.
const ASKS_FOR = 14 * DAY;

/** A booking that took place. One still 'confirmed' past its end is a copy kept from before the signal went. */
const tookPlace = ({ status, end }, now) =>
  status === 'completed' || (status === 'confirmed' && Date.parse(end) <= now);

/** The latest finished tasting that has an unrated wine and has not been asked about, if any. */
export function tastingToRate(bookings, { ratings, answeredIds, now }) {
  const isUnrated = (wineId) => !ratings.some((rating) => rating.wineId === wineId);
  return bookings
    .filter((booking) => tookPlace(booking, now) && now - Date.parse(booking.end) <= ASKS_FOR)
    .filter((booking) => !booking.ratePromptedAt && !answeredIds.includes(booking.id))
    .filter((booking) => booking.wineIds.some(isUnrated))
    .sort((a, b) => compareText(b.end, a.end))[0];
}
