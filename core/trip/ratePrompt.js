import { tookPlace } from '../booking/states.js';
import { compareText } from '../text.js';
import { DAY } from '../valley/time.js';
import { winesWithIds } from '../wine/tastings.js';

// After this long, the wines are not remembered well enough to rate.
const ASKS_FOR = 14 * DAY;

/** The latest finished tasting that has an unrated wine still listed, and has not been asked about, if any. */
export function tastingToRate(bookings, { catalog, ratings, answeredIds, now }) {
  const isUnrated = (wine) => !ratings.some((rating) => rating.wineId === wine.id);
  return bookings
    .filter((booking) => tookPlace(booking, now) && now - Date.parse(booking.end) <= ASKS_FOR)
    .filter((booking) => !booking.ratePromptedAt && !answeredIds.includes(booking.id))
    .filter((booking) => winesWithIds(catalog, booking.wineIds).some(isUnrated))
    .sort((a, b) => compareText(b.end, a.end))[0];
}
