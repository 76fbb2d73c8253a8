// A booking's states and the ways between them. Other code asks the questions below and never spells a state.
// docs/booking.md has the table.

export const STATUS = Object.freeze({
  ATTEMPT: 'attempt',
  REQUESTED: 'requested',
  CONFIRMING: 'confirming',
  CONFIRMED: 'confirmed',
  DECLINED: 'declined',
  CANCELLED: 'cancelled',
  COMPLETED: 'completed',
});

const { ATTEMPT, REQUESTED, CONFIRMING, CONFIRMED, DECLINED, CANCELLED, COMPLETED } = STATUS;

// null stands for no booking: before it is made, and after an attempt that was not paid.
const TRANSITIONS = new Map([
  [null, [ATTEMPT, REQUESTED, CONFIRMED]],
  [ATTEMPT, [CONFIRMED, CANCELLED, null]],
  [REQUESTED, [CONFIRMING, CONFIRMED, DECLINED, CANCELLED]],
  [CONFIRMING, [CONFIRMED, REQUESTED, DECLINED, CANCELLED]],
  [CONFIRMED, [COMPLETED, CANCELLED]],
  // Staff may learn of a flight that never left only after its time, and the clock may have been ahead.
  [COMPLETED, [CONFIRMED, CANCELLED]],
  [DECLINED, []],
  [CANCELLED, []],
]);

export const canBecome = (from, to) => TRANSITIONS.get(from).includes(to);

/** The API has no attempts, and gives a request whose card is being charged as still requested. */
export const PUBLIC_STATUSES = [REQUESTED, CONFIRMED, DECLINED, CANCELLED, COMPLETED];
export const publicStatusOf = ({ status }) => (status === CONFIRMING ? REQUESTED : status);

// Groups, for queries.
export const REQUEST_STATUSES = [REQUESTED, CONFIRMING];
export const UNPAID_STATUSES = [ATTEMPT, ...REQUEST_STATUSES];
export const BOOKED_STATUSES = [CONFIRMED, COMPLETED];
export const ACTIVE_STATUSES = [...REQUEST_STATUSES, CONFIRMED];

const isAmong = (statuses) => (booking) => statuses.includes(booking.status);

export const isAttempt = isAmong([ATTEMPT]);
export const isConfirming = isAmong([CONFIRMING]);
export const isConfirmed = isAmong([CONFIRMED]);
export const isDeclined = isAmong([DECLINED]);
export const isCancelled = isAmong([CANCELLED]);
export const isCompleted = isAmong([COMPLETED]);
/** Waiting for a concierge, or for the charge that one began. */
export const isRequest = isAmong(REQUEST_STATUSES);
export const isUnpaid = isAmong(UNPAID_STATUSES);
/** Confirmed, whether or not it is over. */
export const isBooked = isAmong(BOOKED_STATUSES);
/** Requested or confirmed, and not yet completed. */
export const isActive = isAmong(ACTIVE_STATUSES);
export const isCalledOff = isAmong([DECLINED, CANCELLED]);

/** One still confirmed past its end is a copy that a device kept from before its signal went. */
export const tookPlace = (booking, now) =>
  isCompleted(booking) || (isConfirmed(booking) && Date.parse(booking.end) <= now);

/** Whether the traveler may cancel. A request for tonight's room can still be waiting after its start. */
export const canCancel = (booking, now) =>
  isRequest(booking) || (isConfirmed(booking) && now <= Date.parse(booking.start));

/** What the traveler gets back by canceling now. A request has not been charged. */
export const refundOnCancel = (booking, now) =>
  isConfirmed(booking) && now <= Date.parse(booking.cancelDeadline) ? booking.amount : 0;

/** What the traveler has paid and would not get back by canceling now. */
export const forfeitOnCancel = (booking, now) =>
  isConfirmed(booking) ? booking.amount - refundOnCancel(booking, now) : 0;
