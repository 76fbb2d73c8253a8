// A charge as its traveler sees it.
import { isAttempt } from '#core/booking/states.js';
import { DAY, MINUTE, toIso } from '#core/valley/time.js';
import { ApiError } from '../errors.js';

const AUTHENTICATION_MINUTES = 10;

const PAYMENT_ERRORS = {
  payment_refused: [402, 'Your card was declined, and nothing was charged. Try another card.'],
  authentication_required: [
    402,
    `Your bank wants you to approve this payment. The seats are held for ${AUTHENTICATION_MINUTES} minutes.`,
  ],
  authentication_failed: [
    402,
    'The payment was not approved at your bank, and nothing was charged. Try again, or use another card.',
  ],
  too_many_holds: [409, 'Other payments are waiting for your approval. Finish or cancel those first.'],
  payment_unavailable: [502, 'The card processor is not answering, and nothing was charged. Try again.'],
  payment_pending: [409, 'We are checking whether the payment went through. The seats are held meanwhile.'],
};

export const paymentError = (code, details) =>
  new ApiError(PAYMENT_ERRORS[code][0], code, PAYMENT_ERRORS[code][1], details);

export const authenticationEndOf = ({ createdAt }) => Date.parse(createdAt) + AUTHENTICATION_MINUTES * MINUTE;

const awaitsBank = ({ status, authenticationUrl, refusal }) =>
  status === 'open' && Boolean(authenticationUrl) && !refusal;

/** Why a charge is not paid, as an ApiError, or null if it is. */
export function errorOfCharge(charge) {
  const { id: paymentId, status, refusal, authenticationUrl } = charge;
  if (status === 'paid') return null;
  if (awaitsBank(charge)) return paymentError('authentication_required', { paymentId, authenticationUrl });
  if (status === 'open') return paymentError('payment_pending', { paymentId });
  if (refusal === 'authentication_required') return paymentError('authentication_failed');
  return paymentError(refusal ?? 'payment_unavailable');
}

function asPayment({ id, amount, bookingId, bookingStatus, slotId, title, details, start, ...charge }) {
  const error = charge.status === 'void' && errorOfCharge(charge);
  const isWaiting = awaitsBank(charge);
  return {
    id,
    amount,
    status: isWaiting ? 'authenticating' : { open: 'checking', paid: 'paid', void: 'failed' }[charge.status],
    bookingId: isAttempt({ status: bookingStatus }) ? null : bookingId,
    slotId,
    title,
    providerName: JSON.parse(details)?.providerName ?? null,
    start,
    authenticationUrl: isWaiting ? charge.authenticationUrl : null,
    expiresAt: isWaiting ? toIso(authenticationEndOf(charge)) : null,
    failure: error ? { code: error.code, message: error.message } : null,
  };
}

/** A person's unsettled payments, and those of the last day, so that whoever waits for one learns its end. */
export async function listPayments({ db, now }, userId) {
  const charges = await db
    .selectFrom('charges')
    .leftJoin('bookings', 'bookings.id', 'charges.bookingId')
    .selectAll('charges')
    .select(['bookings.status as bookingStatus', 'slotId', 'title', 'details', 'start'])
    .where('charges.userId', '=', userId)
    .where((eb) => eb('charges.status', '=', 'open').or('charges.createdAt', '>', toIso(now() - DAY)))
    .orderBy('charges.createdAt')
    .orderBy('charges.id')
    .execute();
  return charges.map(asPayment);
}
