// The itinerary: bookings and personal plans as one kind of item, in the valley's days.
import { isCalledOff } from '../booking/states.js';
import { compareText } from '../text.js';
import { toIso, valleyDate, valleyInstant, valleyTime } from '../valley/time.js';
import { isFlight, meetingTime } from './balloon.js';

// A room or a driver does not keep the traveler busy, so it clashes only with another of its kind.
const RUNS_ALONGSIDE = ['lodging', 'transport'];

export function itemOfBooking(booking) {
  const start = Date.parse(booking.start);
  return {
    id: booking.id,
    userId: booking.userId,
    date: valleyDate(start),
    start: valleyTime(start),
    title: booking.title,
    place: booking.providerName,
    providerId: booking.providerId,
    lat: booking.lat,
    lng: booking.lng,
    bookingId: booking.id,
    notes: booking.itineraryNotes,
    status: booking.status,
    kind: booking.nights ? 'lodging' : booking.providerType,
    partySize: booking.partySize,
    startsAt: booking.start,
    endsAt: booking.end,
    meetsAt: isFlight(booking) ? toIso(meetingTime(booking)) : null,
    checkedIn: Boolean(booking.checkIn),
  };
}

export function itemOfPlan({ id, userId, date, start, title, place, notes }) {
  const startsAt = toIso(valleyInstant(date, start));
  return {
    id,
    userId,
    date,
    start,
    title,
    place,
    providerId: null,
    lat: null,
    lng: null,
    bookingId: null,
    notes,
    status: 'personal',
    kind: 'personal',
    partySize: null,
    startsAt,
    endsAt: startsAt,
    meetsAt: null,
    checkedIn: false,
  };
}

export const byStart = (a, b) => compareText(a.startsAt, b.startsAt) || compareText(a.id, b.id);

/** Whether an item is of today or later, or still running, as a stay may be. */
export const isAhead = (item, now) => valleyDate(Date.parse(item.endsAt)) >= valleyDate(now);

export const keepsBusy = ({ kind }) => !RUNS_ALONGSIDE.includes(kind);
export const hasPosition = ({ lat }) => typeof lat === 'number';

const laneOf = (item) => (keepsBusy(item) ? 'day' : item.kind);
export const busyFrom = (item) => item.meetsAt ?? item.startsAt;
const beginsDuring = (a, b) =>
  busyFrom(a) === busyFrom(b) || (busyFrom(a) > busyFrom(b) && busyFrom(a) < b.endsAt);

/** The items that overlap `item`. One that begins as another ends does not. */
export const overlapsOf = (item, items) =>
  items.filter(
    (other) =>
      other !== item &&
      laneOf(other) === laneOf(item) &&
      !isCalledOff(item) &&
      !isCalledOff(other) &&
      (beginsDuring(item, other) || beginsDuring(other, item)),
  );
