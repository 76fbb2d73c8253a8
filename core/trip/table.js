// The tasting that a traveler is at, what it pours, and where they go next.
import { isBooked, isCalledOff } from '../booking/states.js';
import { byId } from '../collections.js';
import { compareText } from '../text.js';
import { MINUTE, valleyDate } from '../valley/time.js';
import { winesPoured } from '../wine/tastings.js';

/** How long before its start a tasting counts as begun. */
export const ARRIVAL_MARGIN = 30 * MINUTE;

export const isBookedTasting = (booking) => isBooked(booking) && booking.providerType === 'winery';

export const hasBegun = (booking, now) =>
  isBooked(booking) && Date.parse(booking.start) - ARRIVAL_MARGIN <= now;

/** The tasting under way, or else today's latest that has begun, or is about to. */
export function currentTasting(bookings, now) {
  const begun = bookings
    .filter((booking) => isBookedTasting(booking) && hasBegun(booking, now))
    .filter(({ end }) => valleyDate(Date.parse(end)) >= valleyDate(now))
    .sort((a, b) => compareText(b.start, a.start));
  return begun.find(({ start, end }) => Date.parse(start) <= now && now < Date.parse(end)) ?? begun[0];
}

/** Today's next item of the itinerary, after now and after the start of `booking`, if one is given. */
export function nextStop(items, now, booking) {
  const after = Math.max(now, booking ? Date.parse(booking.start) : now);
  return items
    .filter(
      (item) => !isCalledOff(item) && item.date === valleyDate(now) && Date.parse(item.startsAt) > after,
    )
    .sort((a, b) => compareText(a.startsAt, b.startsAt))[0];
}

/** The wines that a booking was made with, archived ones included. */
export function bookedWines(catalog, { wineIds, wines = [] }) {
  const booked = byId(wines);
  return wineIds.flatMap((id) => catalog.wineById.get(id) ?? booked.get(id) ?? []);
}

/** What a booking or an offering pours, as { wines, listed }. One that lists none may pour any of its winery's. */
export function lineUpOf(catalog, tasting) {
  const wines = bookedWines(catalog, tasting);
  return wines.length ? { wines, listed: true } : winesPoured(catalog, tasting);
}

export const visitOfBooking = ({ providerId, providerName, start }) => ({
  wineryId: providerId,
  wineryName: providerName,
  date: valleyDate(Date.parse(start)),
});

export const visitToday = (winery, now) => ({
  wineryId: winery.id,
  wineryName: winery.name,
  date: valleyDate(now),
});
