// The one rule for how much room a slot has, which listing, availability, quoting and booking all use.
// Slots that stand for the same seats form a pool: they are sold from one capacity, and closed together.
import { byId, groupBy, sum } from '../collections.js';
import { compareText } from '../text.js';
import { datesFrom } from '../valley/time.js';
import { dateOfSlot, scheduledSlots, seatsLeft } from './schedule.js';
import { isStay } from './terms.js';

/** The offering with its provider's closed dates added to its own, as `slotsOfDay` needs it. */
export const withProviderClosures = (offering, provider) => ({
  ...offering,
  closedDates: [...new Set([...offering.closedDates, ...provider.closedDates])].sort(),
});

/**
 * What became of a start that the day no longer has: one of the starts added since, or none if it was only
 * dropped. As many added as removed are paired in order; otherwise the nearest is taken.
 */
function movedStart(start, startsThen, startsNow) {
  const removed = startsThen.filter((other) => !startsNow.includes(other));
  const added = startsNow.filter((other) => !startsThen.includes(other));
  if (added.length === removed.length) return added[removed.indexOf(start)];
  const gap = (other) => Math.abs(Date.parse(other) - Date.parse(start));
  return added.sort((a, b) => gap(a) - gap(b))[0];
}

function poolsOf(offering, slots, scheduled) {
  if (isStay(offering)) return slots.length ? [slots] : [];
  const startsNow = scheduled.map(({ start }) => start);
  const unscheduled = slots.map(({ start }) => start).filter((start) => !startsNow.includes(start));
  // A slot that version 1 left off the schedule has no `dayStarts`, and is taken to have moved.
  const poolStart = ({ start, dayStarts }) =>
    startsNow.includes(start) ? start : (movedStart(start, dayStarts ?? unscheduled, startsNow) ?? start);
  return [...groupBy(slots, poolStart).values()];
}

const byStart = (a, b) => compareText(a.start, b.start);

/**
 * An offering's slots on a valley date, earliest first, given that date's `stored` ones. Each has its own
 * `booked`, and a `capacity` that leaves out what the rest of its pool holds. `pool` is { slotIds, capacity,
 * booked }. `closed` is false, 'date' or 'staff'. One that the templates no longer give is not `scheduled`.
 */
export function slotsOfDay(offering, date, stored) {
  const scheduled = scheduledSlots(offering, date);
  const scheduledById = byId(scheduled);
  const kept = stored.filter(({ booked, closed }) => booked || closed);
  const slots = [...byId([...scheduled, ...kept]).values()].sort(byStart);
  const isClosedDate = offering.closedDates.includes(date);

  const slotsOfPool = (members) => {
    const pool = {
      slotIds: members.map(({ id }) => id),
      capacity: Math.max(...members.map(({ id }) => scheduledById.get(id)?.capacity ?? 0)),
      booked: sum(members.map(({ booked }) => booked)),
    };
    const closed = isClosedDate ? 'date' : members.some((slot) => slot.closed) && 'staff';
    const left = offering.private && pool.booked ? 0 : Math.max(0, seatsLeft(pool));
    return members.map(({ id, start, booked }) => ({
      id,
      offeringId: offering.id,
      start,
      capacity: booked + (scheduledById.has(id) ? left : 0),
      booked,
      closed,
      scheduled: scheduledById.has(id),
      pool,
    }));
  };
  return poolsOf(offering, slots, scheduled).flatMap(slotsOfPool).sort(byStart);
}

export const hasSeats = (slot, seats = 1) => !slot.closed && seatsLeft(slot) >= seats;

/** The date of the first night of a stay on which none of `slots` has a room, if there is one. */
export function firstFullNight(slots, date, nights) {
  const free = new Set(slots.filter((slot) => hasSeats(slot)).map(dateOfSlot));
  return datesFrom(date, nights).find((night) => !free.has(night));
}
