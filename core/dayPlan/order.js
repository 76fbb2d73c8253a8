// Booking a day: one line for each ordinary booking, sent in turn. A line is { key, stop, state }, where `state` is
//   waiting    not sent, or refused with nothing charged
//   sent       sent, with no answer yet
//   unsettled  its payment waits for the processor or the bank
//   booked     a booking or a request exists
//   lost       it can no longer be had on the terms that were confirmed
import { isCalledOff } from '../booking/states.js';
import { seatsLeft } from '../booking/schedule.js';
import { cancelDeadlineOf, endOf, totalOf } from '../booking/terms.js';
import { sum } from '../collections.js';

export const LINE_STATES = ['waiting', 'sent', 'unsettled', 'booked', 'lost'];

// A shorter ride is a transfer, not a driver for the day.
const MIN_DRIVER_MINUTES = 240;

const NO_ANSWER = ['unreachable', 'database_unavailable', 'storage_full', 'internal'];
// These are refused at the door, so they say nothing of an earlier try with the same key.
const NOT_HEARD = ['rate_limited', 'signed_out'];
const STOP_IS_GONE = ['slot_full', 'slot_started', 'offering_withdrawn', 'price_changed', 'not_found'];

export const isUnknown = ({ state }) => state === 'sent' || state === 'unsettled';
export const isToDo = (line) => line.state === 'waiting' || isUnknown(line);
export const isBookedLine = ({ state }) => state === 'booked';
export const isDriver = ({ kind }) => kind === 'driver';

/** Whether a failed call leaves it open if anything was booked. */
export const gaveNoAnswer = ({ code }) => NO_ANSWER.includes(code);

/** What a failed call changes in a line, given as it was before the call. */
export function afterFailure(line, { code, message, details }) {
  const failure = { code, message };
  if (details?.paymentId) return { state: 'unsettled', paymentId: details.paymentId };
  if (gaveNoAnswer(failure) || (isUnknown(line) && NOT_HEARD.includes(code))) return { state: 'sent' };
  if (STOP_IS_GONE.includes(code) || details?.field === 'partySize')
    return { state: 'lost', failure, newAmount: details?.amount };
  return { state: 'waiting', failure };
}

/** A line as the account's `bookings` and `payments` now tell it: the same object, unless they know more. */
export function settleLine(line, { bookings, payments }) {
  if (!isToDo(line)) return line;
  const { slotId } = line.stop;
  const payment = payments.find(({ id }) => id === line.paymentId);
  const bookingId =
    payment?.bookingId ?? bookings.find((booking) => booking.slotId === slotId && !isCalledOff(booking))?.id;
  if (bookingId) return { ...line, state: 'booked', bookingId, failure: undefined };
  if (line.state === 'unsettled' && payment?.failure)
    return { ...line, state: 'waiting', paymentId: undefined, failure: payment.failure };
  return line;
}

/** The first line that is neither booked nor lost, unless it is a driver with nowhere to go. */
export function nextLine(lines) {
  const line = lines.find(isToDo);
  const isPointless = line?.state === 'waiting' && isDriver(line.stop) && !lines.some(isBookedLine);
  return isPointless ? undefined : line;
}

/** In cents: what some stops are charged at once, and what only when a concierge confirms. */
export function totalsOf(stops) {
  const amountOf = (isRequest) => sum(stops.map((stop) => (stop.isRequest === isRequest ? stop.amount : 0)));
  return { now: amountOf(false), later: amountOf(true), total: amountOf(false) + amountOf(true) };
}

export const driverOfferings = (catalog, partySize) =>
  catalog.offerings.filter(
    ({ providerType, durationMin, maxParty }) =>
      providerType === 'transport' && durationMin >= MIN_DRIVER_MINUTES && maxParty >= partySize,
  );

/** The ride, as a stop, that sets out in time for a plan and lasts longest into it; the cheaper of equals; or null. */
export function driverFor(catalog, slots, plan, partySize) {
  const dayEnd = Date.parse(plan.timeline.at(-1).end);
  const shortBy = ({ end }) => Math.max(0, dayEnd - Date.parse(end));
  const rides = slots
    .filter((slot) => seatsLeft(slot) >= partySize)
    .map(({ id, offeringId, start }) => {
      const offering = catalog.offeringById.get(offeringId);
      return {
        kind: 'driver',
        slotId: id,
        offeringId,
        providerId: offering.providerId,
        title: offering.title,
        place: catalog.providerById.get(offering.providerId).name,
        start,
        end: endOf(offering, start),
        amount: totalOf(offering, { partySize }),
        isRequest: !offering.instantBook,
        cancelDeadline: cancelDeadlineOf(offering, start),
      };
    })
    .filter(({ start, end }) => start <= plan.leaveAt && end > plan.leaveAt);
  return rides.sort((a, b) => shortBy(a) - shortBy(b) || a.amount - b.amount)[0] ?? null;
}
