import { tookPlace } from '../booking/states.js';
import { compareText } from '../text.js';
import { DAY } from '../valley/time.js';
import { bookedWines, currentTasting } from './table.js';

/** After this long, the wines are not remembered well enough to rate. */
export const ASKS_FOR = 14 * DAY;

/** The latest finished tasting that has an unrated wine and has not been asked about. Today's last has its own card. */
export function tastingToRate(bookings, { catalog, ratings, answeredIds, now }) {
  const current = currentTasting(bookings, now);
  const isUnrated = (wine) => !ratings.some((rating) => rating.wineId === wine.id);
  return bookings
    .filter((booking) => tookPlace(booking, now) && now - Date.parse(booking.end) <= ASKS_FOR)
    .filter((booking) => booking !== current && !booking.ratePromptedAt && !answeredIds.includes(booking.id))
    .filter((booking) => bookedWines(catalog, booking).some(isUnrated))
    .sort((a, b) => compareText(b.end, a.end))[0];
}
