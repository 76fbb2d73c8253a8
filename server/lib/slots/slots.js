// Slots as travellers see them: what the templates give, overlaid with the stored ones.
import { isWithinHorizon, scheduledSlots } from '#core/booking/schedule.js';
import { byId } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { addDays, datesFrom, toIso, valleyInstant } from '#core/valley/time.js';
import { prepared } from '../../db/queries.js';

export const DAYS_AHEAD = 14;

const storedBetween = prepared((db, offeringId, from, until) =>
  db
    .selectFrom('slots')
    .selectAll()
    .where('offeringId', '=', offeringId)
    .where('start', '>=', from)
    .where('start', '<', until),
);

/** An offering's slots that have not started, over `days` valley dates from `date`, full ones included. */
export async function listSlots({ db, now }, offering, { date, days }) {
  const dates = datesFrom(date, days).filter((day) => isWithinHorizon(day, now()));
  if (!dates.length) return [];

  const [from, until] = [dates[0], addDays(dates.at(-1), 1)].map((day) => toIso(valleyInstant(day)));
  const stored = await storedBetween(db, offering.id, from, until);
  const slots = byId([...dates.flatMap((day) => scheduledSlots(offering, day)), ...stored]);
  const present = toIso(now());
  return [...slots.values()]
    .filter((slot) => !slot.closed && slot.capacity > 0 && slot.start > present)
    .map(({ id, offeringId, start, capacity, booked }) => ({ id, offeringId, start, capacity, booked }))
    .sort((a, b) => compareText(a.start, b.start));
}
