// A person's ratings by the visits at which they were given, and those visits by trip.
import { groupBy } from '../collections.js';
import { isLiked } from '../taste/history.js';
import { compareText } from '../text.js';
import { MAX_GAP_DAYS } from '../trip/costs.js';
import { ASKS_FOR } from '../trip/ratePrompt.js';
import { ARRIVAL_MARGIN, isBookedTasting, visitOfBooking } from '../trip/table.js';
import { addDays } from '../valley/time.js';

const MAX_FAVORITES = 3;

export const visitKey = ({ date, wineryId }) => `${date} ${wineryId}`;

/** Gives a rating's visit: its own, or else the latest booked tasting that had just poured its wine, or null. */
export function visitFinder(bookings) {
  const pours = bookings
    .filter(isBookedTasting)
    .sort((a, b) => compareText(b.start, a.start))
    .flatMap((booking) => booking.wineIds.map((wineId) => ({ wineId, booking })));
  const poursByWine = groupBy(pours, ({ wineId }) => wineId);
  return ({ wineId, visit, createdAt }) => {
    if (visit) return visit;
    const pour = poursByWine.get(wineId)?.find(({ booking: { start, end } }) => {
      const given = Date.parse(createdAt);
      return given >= Date.parse(start) - ARRIVAL_MARGIN && given <= Date.parse(end) + ASKS_FOR;
    });
    return pour ? visitOfBooking(pour.booking) : null;
  };
}

/** Takes entries { rating, visit }, latest first. Gives trips { from, until, visits: [{ visit, entries }] }, likewise. */
export function tripsOf(entries) {
  const trips = [];
  for (const given of groupBy(entries, ({ visit }) => visitKey(visit)).values()) {
    const { visit } = given[0];
    if (!trips.length || addDays(visit.date, MAX_GAP_DAYS) < trips.at(-1).from)
      trips.push({ until: visit.date, visits: [] });
    trips.at(-1).from = visit.date;
    trips.at(-1).visits.push({ visit, entries: given });
  }
  return trips;
}

/** A trip's counts, and its `favorites`: each winery where something was liked, with its best few, best first. */
export function recapOf({ visits }) {
  const entries = visits.flatMap((visit) => visit.entries);
  const liked = entries
    .filter(({ rating }) => isLiked(rating))
    .sort((a, b) => b.rating.stars - a.rating.stars);
  return {
    wineryCount: new Set(visits.map(({ visit }) => visit.wineryId)).size,
    wineCount: entries.length,
    favorites: [...groupBy(liked, ({ visit }) => visit.wineryId).values()].map((best) => ({
      wineryId: best[0].visit.wineryId,
      wineryName: best[0].visit.wineryName,
      ratings: best.slice(0, MAX_FAVORITES).map(({ rating }) => rating),
    })),
  };
}
