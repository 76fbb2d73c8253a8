// Itinerary items as iCalendar (RFC 5545). Times are in UTC, which every calendar shows at its owner's hour.
import ICAL from 'ical.js';
import { toIso } from '../valley/time.js';

const PRODUCT = '-//wine-tasting-booking//EN';

/**
 * An item's events, each { uid, summary, start, end?, isBusy }. A stay is two moments, named by the words
 * `checkIn` and `checkOut`, and a flight begins at its meeting time.
 */
export function eventsOf({ id, kind, title, place, startsAt, endsAt, meetsAt }, { checkIn, checkOut }) {
  const summary = [title, place].filter(Boolean).join(', ');
  if (kind !== 'lodging')
    return [{ uid: id, summary, start: meetsAt ?? startsAt, end: endsAt, isBusy: true }];
  return [
    { uid: `${id}-check-in`, summary: `${checkIn}: ${summary}`, start: startsAt, isBusy: false },
    { uid: `${id}-check-out`, summary: `${checkOut}: ${summary}`, start: endsAt, isBusy: false },
  ];
}

// ical.js escapes only \n, and some calendars take a bare \r as the start of a new property.
const plain = (text) => text?.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');

const utc = (instant) => instant && instant.replace(/\.\d+Z$/, 'Z');

/** A component in jCal (RFC 7265), from [name, type, value] and without the properties that have no value. */
const component = (name, properties, children = []) => [
  name,
  properties
    .filter(([, , value]) => value || value === 0)
    .map(([property, type, value]) => [property, {}, type, typeof value === 'string' ? plain(value) : value]),
  children,
];

const eventComponent = (event, { now, isCancelled, organizer }) =>
  component('vevent', [
    ['uid', 'text', event.uid],
    ['sequence', 'integer', event.sequence ?? 0],
    ['dtstamp', 'date-time', utc(toIso(now))],
    ['dtstart', 'date-time', utc(event.start)],
    ['dtend', 'date-time', event.end > event.start && utc(event.end)],
    ['summary', 'text', event.summary],
    ['location', 'text', event.location],
    ['description', 'text', event.description],
    ['organizer', 'cal-address', organizer && `mailto:${organizer}`],
    ['status', 'text', isCancelled ? 'CANCELLED' : event.isTentative ? 'TENTATIVE' : 'CONFIRMED'],
    ['transp', 'text', event.isBusy ? 'OPAQUE' : 'TRANSPARENT'],
  ]);

export const calendarMethod = (isCancelled) => (isCancelled ? 'CANCEL' : 'PUBLISH');

/**
 * The text of an .ics file. An event may add `location`, `description`, `isTentative` and a `sequence`, which must
 * rise for a calendar to replace its copy. `options` are `now`, and for mail `organizer` (an address) and `isCancelled`.
 */
export const calendarFile = (events, options) =>
  ICAL.stringify(
    component(
      'vcalendar',
      [
        ['version', 'text', '2.0'],
        ['prodid', 'text', PRODUCT],
        ['method', 'text', calendarMethod(options.isCancelled)],
      ],
      events.map((event) => eventComponent(event, options)),
    ),
  );
