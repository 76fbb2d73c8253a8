// An offering's slots follow from its templates, so they always reach as far ahead as the horizon.
// A slot is stored only once someone books or closes it.
import { memoize } from '../collections.js';
import { addDays, MINUTE, toIso, valleyDate, valleyInstant, weekdayOf } from '../valley/time.js';
import { compareText } from '../text.js';

export const HORIZON_DAYS = 365;
export const SAME_DAY_NOTICE = 60 * MINUTE;

const SLOT_ID = /^(.+)~(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)$/s;

// The whole valley shares a few dozen starts a day.
const startOf = memoize(toIso);
const stampOf = memoize((start) => `~${start.slice(0, 16).replace(/[-:]/g, '')}`);

export const slotIdOf = (offeringId, start) => offeringId + stampOf(start);

/** The offering and start that a slot's id names, or null if it is no slot's id. */
export function parseSlotId(id) {
  const [, offeringId, year, month, day, hour, minute] = SLOT_ID.exec(id) ?? [];
  const start = `${year}-${month}-${day}T${hour}:${minute}:00.000Z`;
  return offeringId && new Date(start).toJSON() === start ? { offeringId, start } : null;
}

export const isWithinHorizon = (date, now) =>
  date >= valleyDate(now) && date <= addDays(valleyDate(now), HORIZON_DAYS);

/** The empty slots that an offering's templates give on one valley date, earliest first. */
export function scheduledSlots(offering, date) {
  const weekday = weekdayOf(date);
  const slots = new Map();
  for (const { days, times, capacity } of offering.slotTemplates) {
    if (!days.includes(weekday)) continue;
    for (const time of times) {
      const start = startOf(valleyInstant(date, time));
      const id = slotIdOf(offering.id, start);
      slots.set(start, { id, offeringId: offering.id, start, capacity, booked: 0 });
    }
  }
  return [...slots.values()].sort((a, b) => compareText(a.start, b.start));
}

export const dateOfSlot = ({ start }) => valleyDate(Date.parse(start));

export const seatsLeft = (slot) => slot.capacity - slot.booked;

/** Every HH:mm at which an offering starts on some weekday. The app's copy has only these, as `startTimes`. */
export const startTimesOf = memoize(
  ({ slotTemplates = [], startTimes }) =>
    startTimes ?? [...new Set(slotTemplates.flatMap(({ times }) => times))].sort(),
);
