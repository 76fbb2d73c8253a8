// Itinerary items as a message and as a calendar file. Notes are private, so they are left out of both.
import i18next from 'i18next';
import { isBooked, isRequest } from '#core/booking/states.js';
import { groupBy } from '#core/collections.js';
import { dayRows } from '#core/trip/days.js';
import { longDate } from '../../components/day/wording';
import { nameOfItem } from '../../components/trip/wording';
import { serverNow } from '../../lib/clock';
import { formatTime, joinFacts } from '../../lib/format';

const t = (key, values) => i18next.t(`day:share.${key}`, values);

/** A plan's timeline as itinerary items. Those that are still to be booked are `isIdea`. */
export const itemsOfPlan = ({ timeline }, { items, wishes: { date } }) =>
  timeline.flatMap(({ kind, itemId, slotId, providerId, title, place, start, end }) =>
    itemId
      ? items.filter(({ id }) => id === itemId)
      : {
          id: slotId ?? `${kind}-${date}`,
          kind,
          date,
          providerId,
          title: title ?? i18next.t('day:stop.freeHour'),
          place,
          startsAt: start,
          endsAt: end,
          isIdea: Boolean(slotId),
        },
  );

const caveatOf = (item) => (item.isIdea && t('notBooked')) || (isRequest(item) && t('pending'));

function addressOf(item, { catalog, bookings }) {
  const booking = bookings.find(({ id }) => id === item.bookingId);
  const { balloon, addressLine, town } = booking ?? catalog?.providerById.get(item.providerId) ?? {};
  return balloon?.launchSite ?? [addressLine, town].filter(Boolean).join(', ');
}

/** The rows of `dayRows` that say when to be where. */
export const sharedRows = (items) => dayRows(items).filter(({ part }) => part !== 'night');

/** `known` is { catalog, bookings }, here and below. */
export function textOf(rows, known) {
  const lineOf = ({ item, part, at }) =>
    [
      joinFacts(
        formatTime(item.meetsAt ?? at),
        part !== 'whole' && t(part),
        nameOfItem(item),
        caveatOf(item),
      ),
      addressOf(item, known),
    ]
      .filter(Boolean)
      .join('\n');
  return [...groupBy(rows, ({ date }) => date)]
    .map(([date, ofDay]) => [longDate(date), ...ofDay.map(lineOf)].join('\n\n'))
    .join('\n\n\n');
}

/** A booking's events have the ids of those in its email, so a calendar that has both shows one. */
export async function calendarOf(rows, known) {
  const { calendarFile, eventsOf } = await import('#core/trip/calendar.js');
  const events = rows.map(({ item, part }) => ({
    ...eventsOf(item, { checkIn: t('checkIn'), checkOut: t('checkOut') })[Number(part === 'checkOut')],
    location: addressOf(item, known),
    description: caveatOf(item),
    isTentative: Boolean(item.isIdea || item.bookingId) && !isBooked(item),
    sequence: known.bookings.find(({ id }) => id === item.bookingId)?.detailsRevision,
  }));
  return calendarFile(events, { now: serverNow() });
}
