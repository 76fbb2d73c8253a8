// How mail writes money, times and lists of facts.
import { isFlight, meetingTime } from '#core/trip/balloon.js';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { inValley } from '#core/valley/time.js';

const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const money = (cents) => DOLLARS.format(cents / 100);

/** An instant, as ISO text or milliseconds. Mail is read long after it is sent, so the year is always given. */
export const moment = (instant) =>
  inValley(new Date(instant).getTime()).toFormat("ccc, LLL d, y 'at' h:mm a 'PT'", { locale: 'en-US' });

export const STAY_WORDS = { checkIn: 'Check-in', checkOut: 'Check-out' };

export function subjectOf(news, booking) {
  // Whoever came at lift-off would miss the flight.
  const when = isFlight(booking) ? `meeting ${moment(meetingTime(booking))}` : moment(booking.start);
  return `${news}: ${booking.title}, ${when} (${booking.reference})`;
}

export function timeFacts(booking) {
  const { start, end } = booking;
  if (itemOfBooking(booking).kind === 'lodging')
    return { [STAY_WORDS.checkIn]: moment(start), [STAY_WORDS.checkOut]: moment(end) };
  if (isFlight(booking)) return { Meet: moment(meetingTime(booking)), 'Lift-off': moment(start) };
  return { When: moment(start) };
}

// The further lines of a value are indented, so that a note cannot pass for another fact.
const indented = (value) => String(value).replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, '\n    ');

/** A line for each of { label: value } that has a value. */
export const factLines = (facts) =>
  Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${indented(value)}`)
    .join('\n');

export const paragraphs = (...texts) => `${texts.filter(Boolean).join('\n\n')}\n`;
