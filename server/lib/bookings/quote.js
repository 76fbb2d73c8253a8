// The terms of a booking that is not made yet, from the database and never from the catalog in memory.
import {
  isWithinHorizon,
  parseSlotId,
  scheduledSlotAt,
  scheduledSlots,
  seatsLeft,
} from '#core/booking/schedule.js';
import { cancelDeadlineOf, endOf, isStay, seatsNeeded, slotsOfStay, totalOf } from '#core/booking/terms.js';
import { byId } from '#core/collections.js';
import { valleyDate } from '#core/valley/time.js';
import { OFFERINGS, PROVIDERS, readRecord } from '../catalog/records.js';
import { ApiError, found, invalidInput } from '../errors.js';
import { slotFull } from './seats.js';

// What a card processor will charge, in cents.
const LEAST_CHARGE = 50;
const MOST_CHARGE = 99_999_999;

const readSlots = (db, ids) => db.selectFrom('slots').selectAll().where('id', 'in', ids).execute();

/** A slot, stored or only scheduled, with its offering. */
export async function findSlot(db, slotId) {
  const { offeringId, start } = found(parseSlotId(slotId), 'slot');
  const offering = found(await readRecord(db, OFFERINGS, offeringId), 'slot');
  const [stored] = await readSlots(db, [slotId]);
  return { offering, slot: found(stored ?? scheduledSlotAt(offering, start), 'slot') };
}

async function slotsToHold(db, now, offering, first, nights) {
  if (nights === 1) return [first];
  const slotsOn = (date) => (isWithinHorizon(date, now) ? scheduledSlots(offering, date) : []);
  const slots = slotsOfStay(first, nights, slotsOn);
  if (slots.includes(undefined)) throw slotFull();
  const stored = byId(await readSlots(db, [...byId(slots).keys()]));
  return slots.map((slot) => stored.get(slot.id) ?? slot);
}

/** Throws what booking would throw, 409 `slot_full` included, but holds nothing. */
export async function quoteBooking({ db, now }, { slotId, partySize, nights = 1 }) {
  const { offering, slot } = await findSlot(db, slotId);
  const provider = await readRecord(db, PROVIDERS, offering.providerId);
  if (!offering.active || !provider.active || provider.lat === null) {
    throw new ApiError(409, 'offering_withdrawn', 'This is no longer offered.');
  }
  if (partySize > offering.maxParty) throw invalidInput('partySize', `must be at most ${offering.maxParty}`);
  if (nights > 1 && !isStay(offering)) throw invalidInput('nights', 'is only for a stay');

  const start = Date.parse(slot.start);
  if (start <= now()) throw new ApiError(409, 'slot_started', 'That time has passed. Choose a later one.');
  found(isWithinHorizon(valleyDate(start), now()), 'slot');

  const seats = seatsNeeded(offering, partySize);
  const slots = await slotsToHold(db, now(), offering, slot, nights);
  if (slots.some((night) => night.closed || seatsLeft(night) < seats)) throw slotFull();

  const amount = totalOf(offering, { partySize, nights });
  if (amount > MOST_CHARGE || (amount > 0 && amount < LEAST_CHARGE)) {
    throw new ApiError(409, 'amount_unchargeable', 'A card can be charged from $0.50 to $999,999.99.');
  }
  return {
    offering,
    provider,
    slots,
    seats,
    terms: {
      offeringId: offering.id,
      slotId,
      title: offering.title,
      start: slot.start,
      end: endOf(offering, slots.at(-1).start),
      nights: isStay(offering) ? nights : null,
      partySize,
      amount,
      cancelDeadline: cancelDeadlineOf(offering, slot.start),
    },
  };
}
