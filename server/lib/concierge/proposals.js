// A proposal names a slot, a party and a price, and holds no seats. Accepting it is the traveller's consent to pay.
import { outcomeOfKey, placeBooking } from '../bookings/place.js';
import { quoteBooking } from '../bookings/quote.js';
import { ApiError, found } from '../errors.js';

const answered = () => new ApiError(409, 'already_handled', 'This proposal has already been answered.');
const keyOf = (id) => `proposal:${id}`;
const orderOf = (proposal) => ({
  slotId: proposal.proposalSlotId,
  partySize: proposal.proposalPartySize,
  nights: proposal.proposalNights ?? undefined,
});

export async function proposalFields(context, user, proposal) {
  if (user.role !== 'concierge')
    throw new ApiError(403, 'forbidden', 'Only a concierge can propose a booking.');
  const { terms, provider } = await quoteBooking(context, orderOf(proposal));
  return {
    ...proposal,
    proposalOfferingId: terms.offeringId,
    proposalAmount: terms.amount,
    proposalTitle: `${terms.title} · ${provider.name}`,
    proposalState: 'open',
  };
}

/** The code of the error that accepting a proposal would meet now, or null. */
async function obstacleTo(context, proposal) {
  try {
    const { terms } = await quoteBooking(context, orderOf(proposal));
    return terms.amount === proposal.proposalAmount ? null : 'price_changed';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** Adds to a proposal the booking that it became or, while it is open, what stands in its way. */
export async function withStanding(context, travellerId, message) {
  if (!['open', 'accepted'].includes(message.proposalState)) return message;
  // The booking decides, since a payment can settle long after Accept was answered.
  const outcome = await outcomeOfKey(context, travellerId, keyOf(message.id));
  if (outcome === 'pending') return { ...message, proposalObstacle: 'payment_pending' };
  if (outcome) return { ...message, proposalState: 'accepted', proposalBookingId: outcome.id };
  return { ...message, proposalObstacle: await obstacleTo(context, message) };
}

async function proposalTo({ db }, user, id) {
  const proposal = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .selectAll('messages')
    .where('messages.id', '=', id)
    .where('travellerId', '=', user.id)
    .where('proposalState', 'is not', null)
    .executeTakeFirst();
  return found(proposal, 'proposal');
}

const mark = ({ db }, id, proposalState) =>
  db.updateTable('messages').set({ proposalState }).where('id', '=', id).returningAll();

export async function acceptProposal(context, user, id, paymentMethodId) {
  const proposal = await proposalTo(context, user, id);
  if (proposal.proposalState === 'declined') throw answered();
  const booking = await placeBooking(context, {
    userId: user.id,
    ...orderOf(proposal),
    expectedAmount: proposal.proposalAmount,
    paymentMethodId,
    createdBy: 'concierge',
    idempotencyKey: keyOf(id),
  });
  await mark(context, id, 'accepted').execute();
  return booking;
}

export async function declineProposal(context, user, id) {
  await proposalTo(context, user, id);
  if (await outcomeOfKey(context, user.id, keyOf(id))) throw answered();
  const message = await mark(context, id, 'declined')
    .where('proposalState', '!=', 'accepted')
    .executeTakeFirst();
  if (!message) throw answered();
  return message;
}
