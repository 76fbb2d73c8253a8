// Reads slots: what the templates give, with what is stored of them, by the rule in core/booking/capacity.js.
import { slotsOfDay, withProviderClosures } from '#core/booking/capacity.js';
import { dateOfSlot, isWithinHorizon, parseSlotId } from '#core/booking/schedule.js';
import { isOnSale, isStay } from '#core/booking/terms.js';
import { groupBy } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { addDays, datesFrom, toIso, valleyInstant } from '#core/valley/time.js';
import { OFFERINGS, PROVIDERS, readOfferingsOf, readRecord } from '../catalog/records.js';
import { found } from '../errors.js';

export const DAYS_AHEAD = 14;

const storedBetween = (db, offeringId, from, until) =>
  db
    .selectFrom('slots')
    .selectAll()
    .where('offeringId', '=', offeringId)
    .where('start', '>=', from)
    .where('start', '<', until)
    .execute();

export const storedSlotOf = (row) => ({ ...row, dayStarts: JSON.parse(row.dayStarts) });

/** The instants between which the dates from `first` to `last` lie. */
export const boundsOf = (first, last = first) =>
  [first, addDays(last, 1)].map((date) => toIso(valleyInstant(date)));

/** Every slot on `dates`, which are in order, closed and past ones included. */
export async function readSlots(db, offering, dates) {
  if (!dates.length) return [];
  const rows = await storedBetween(db, offering.id, ...boundsOf(dates[0], dates.at(-1)));
  const stored = groupBy(rows.map(storedSlotOf), dateOfSlot);
  return dates.flatMap((date) => slotsOfDay(offering, date, stored.get(date) ?? []));
}

/** A slot with its offering and provider, all from the database. */
export async function findSlot(db, slotId) {
  const named = found(parseSlotId(slotId), 'slot');
  const record = found(await readRecord(db, OFFERINGS, named.offeringId), 'slot');
  const provider = await readRecord(db, PROVIDERS, record.providerId);
  const offering = withProviderClosures(record, provider);
  const slots = await readSlots(db, offering, [dateOfSlot(named)]);
  const slot = slots.find(({ id }) => id === slotId);
  return { offering, provider, slot: found(slot, 'slot') };
}

/** Every slot of a provider on one date, each with its `offering`. An archived offering gives only booked ones. */
export async function readProviderSlots(db, providerId, date) {
  const provider = found(await readRecord(db, PROVIDERS, providerId), 'provider');
  const slots = [];
  for (const offering of await readOfferingsOf(db, providerId)) {
    const own = await readSlots(db, withProviderClosures(offering, provider), [date]);
    slots.push(
      ...own.filter(({ booked }) => offering.active || booked).map((slot) => ({ ...slot, offering })),
    );
  }
  return slots.sort((a, b) => compareText(a.start, b.start));
}

export const publicSlot = ({ id, offeringId, start, capacity, booked }) => ({
  id,
  offeringId,
  start,
  capacity,
  booked,
});

/** The slots that travelers see over `days` valley dates from `date`, full ones included. */
export async function listSlots({ db, now }, offering, { date, days }) {
  const dates = datesFrom(date, days).filter((day) => isWithinHorizon(day, now()));
  // A hotel's former check-in time is no choice of its own, so it is not shown as a full one.
  const isShown = (slot) => slot.scheduled || !isStay(offering);
  return (await readSlots(db, offering, dates))
    .filter((slot) => !slot.closed && isShown(slot) && isOnSale(offering, slot.start, now()))
    .map(publicSlot);
}
