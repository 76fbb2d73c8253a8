// The card processor: Stripe, or the demo's stand-in. Each `ref` is the processor's own id for a thing.
// A call that throws has an unknown outcome, so every one may be repeated.
//
//   leaseMs                                      ms after which work that was begun is taken over
//   addCustomer(user)                             -> ref, which is the one that it has for this user, if any
//   removeCustomer(ref)
//   startCardSetup({ customer, returnUrl })       -> { setupId, url }, or nothing if the customer is gone
//   collectCard({ customer, setupId, demoCard })  -> { ref, brand, last4, expMonth, expYear }
//   removeCard(ref)
//   openPayment({ customer, card, brand, amount, chargeId, bookingId, slotId })
//                                                 -> ref, or null if the card is gone; moves no money
//   listPayments({ customer } or { since })       -> [{ ref, customer, amount, paid, createdAt, bookingId, slotId }]:
//                                                    ours that are paid, or still may be without another call from us
//   confirmPayment(ref, key, returnUrl)           -> an outcome; pays at most once
//   readPayment(ref)                              -> the outcome of one that gave an authenticationUrl
//   cancelPayment(ref)                            -> true if it can never be paid, false if it has been
//   listRefunds(ref)                              -> [{ amount, status: pending | refunded | failed, reason }]
//   refundPayment(ref, amount, key)               -> one of those
//   listRefundsSince(instant)                     -> those, each with its ref, paymentRef and createdAt
//
// An outcome is { paid: true }, { refusal } or, only with a returnUrl, { authenticationUrl }: the page on which
// the traveler's bank asks them to approve the payment.
// A refusal is 'payment_refused', 'authentication_required', or 'payment_unavailable' when the card is
// not at fault.
import { demoProcessor } from './demoProcessor.js';

// Stripe's SDK is large, and the demo has no use for it.
export const createProcessor = async ({ config, db }) =>
  config.demo ? demoProcessor(db) : (await import('./stripeProcessor.js')).stripeProcessor(config);
