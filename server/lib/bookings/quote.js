// The terms of a booking that is not made yet, from the database and never from the catalog in memory.
import { firstFullNight, hasSeats } from '#core/booking/capacity.js';
import { dateOfSlot, isWithinHorizon } from '#core/booking/schedule.js';
import {
  cancelDeadlineOf,
  endOf,
  isOnSale,
  isStay,
  saleEndOf,
  seatsNeeded,
  totalOf,
} from '#core/booking/terms.js';
import { datesFrom, valleyTime } from '#core/valley/time.js';
import { ApiError, found, invalidInput } from '../errors.js';
import { findSlot, readSlots } from '../slots/slots.js';
import { detailsOf } from './details.js';
import { slotFull } from './seats.js';

// What a card processor will charge, in cents.
const MIN_CHARGE = 50;
const MAX_CHARGE = 99_999_999;

const timeOf = ({ start }) => valleyTime(Date.parse(start));

const unavailable = (offering, date) =>
  offering.closedDates.includes(date)
    ? new ApiError(409, 'slot_full', `Closed on ${date}. Choose another date.`, { date, closed: true })
    : slotFull({ date });

/** The first slot, and for each further night of a stay the one at the same time, or else the earliest. */
async function slotsToHold(db, now, offering, first, { seats, nights }) {
  const date = dateOfSlot(first);
  if (!hasSeats(first, seats)) throw unavailable(offering, date);
  const dates = datesFrom(date, nights).slice(1);
  const later = await readSlots(
    db,
    offering,
    dates.filter((night) => isWithinHorizon(night, now)),
  );
  const fullNight = firstFullNight([first, ...later], date, nights);
  if (fullNight) throw unavailable(offering, fullNight);
  const slotOn = (night) => {
    const free = later.filter((slot) => dateOfSlot(slot) === night && hasSeats(slot));
    return free.find((slot) => timeOf(slot) === timeOf(first)) ?? free[0];
  };
  return [first, ...dates.map(slotOn)];
}

/** Throws what booking would throw, 409 `slot_full` included, but holds nothing. */
export async function quoteBooking({ db, now }, { slotId, partySize, nights = 1 }) {
  const { offering, provider, slot } = await findSlot(db, slotId);
  if (!offering.active || !provider.active || provider.lat === null) {
    throw new ApiError(409, 'offering_withdrawn', 'This is no longer offered.');
  }
  if (partySize > offering.maxParty) throw invalidInput('partySize', `must be at most ${offering.maxParty}`);
  if (nights > 1 && !isStay(offering)) throw invalidInput('nights', 'is only for a stay');

  if (!isOnSale(offering, slot.start, now()))
    throw new ApiError(409, 'slot_started', 'That time has passed. Choose a later one.');
  found(isWithinHorizon(dateOfSlot(slot), now()), 'slot');

  const seats = seatsNeeded(offering, partySize);
  const slots = await slotsToHold(db, now(), offering, slot, { seats, nights });

  const amount = totalOf(offering, { partySize, nights });
  if (amount > MAX_CHARGE || (amount > 0 && amount < MIN_CHARGE)) {
    throw new ApiError(409, 'amount_unchargeable', 'A card can be charged from $0.50 to $999,999.99.');
  }
  return {
    offering,
    provider,
    slots,
    seats,
    saleEnd: saleEndOf(offering, slot.start),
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
      ...(await detailsOf(db, offering, provider)),
    },
  };
}
