// A proposal names a slot, a party and a price, and holds no seats. Accepting it is the traveler's consent to pay.
import { parseSlotId } from '#core/booking/schedule.js';
import { outcomeOfKey, placeBooking } from '../bookings/place.js';
import { quoteBooking } from '../bookings/quote.js';
import { lockUser } from '../bookings/rows.js';
import { ApiError, found } from '../errors.js';

const answered = () => new ApiError(409, 'already_handled', 'This proposal has already been answered.');
const withdrawn = () => new ApiError(409, 'proposal_withdrawn', 'The concierge has withdrawn this proposal.');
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

/** Why accepting a proposal would fail now, as an error's code or 'date_closed', or null. */
async function obstacleTo(context, proposal) {
  try {
    const { terms } = await quoteBooking(context, orderOf(proposal));
    return terms.amount === proposal.proposalAmount ? null : 'price_changed';
  } catch (error) {
    if (error instanceof ApiError) return error.details.closed ? 'date_closed' : error.code;
    throw error;
  }
}

/** Adds to a proposal the booking that it became or, while it is open, what stands in its way. */
export async function withProposalStatus(context, travellerId, message) {
  if (!['open', 'accepted'].includes(message.proposalState)) return message;
  // The booking decides, since a payment can settle long after Accept was answered.
  const outcome = await outcomeOfKey(context, travellerId, keyOf(message.id));
  if (outcome === 'pending') return { ...message, proposalObstacle: 'payment_pending' };
  if (outcome) return { ...message, proposalState: 'accepted', proposalBookingId: outcome.id };
  return { ...message, proposalObstacle: await obstacleTo(context, message) };
}

/** A proposal as the staff log names it. */
export const proposalChange = (action, { id, proposalTitle, proposalSlotId, proposalAmount }) => ({
  action,
  kind: 'proposals',
  id,
  name: proposalTitle,
  start: parseSlotId(proposalSlotId).start,
  amount: proposalAmount,
});

/** A proposal with its `travellerId`; if that is given, only one made to them. */
async function findProposal(db, id, travellerId) {
  const proposal = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .selectAll('messages')
    .select('travellerId')
    .where('messages.id', '=', id)
    .where('proposalState', 'is not', null)
    .$if(Boolean(travellerId), (query) => query.where('travellerId', '=', travellerId))
    .executeTakeFirst();
  return found(proposal, 'proposal');
}

const mark = (db, id, proposalState) =>
  db.updateTable('messages').set({ proposalState }).where('id', '=', id).returningAll().executeTakeFirst();

async function refuseIfEnded(db, id, unlessAs) {
  const { proposalState } = await findProposal(db, id);
  if (proposalState === 'open' || proposalState === unlessAs) return;
  throw proposalState === 'withdrawn' ? withdrawn() : answered();
}

export async function acceptProposal(context, user, id, { paymentMethodId, returnPath }) {
  const proposal = await findProposal(context.db, id, user.id);
  await refuseIfEnded(context.db, id, 'accepted');
  const booking = await placeBooking(context, {
    userId: user.id,
    ...orderOf(proposal),
    expectedAmount: proposal.proposalAmount,
    paymentMethodId,
    returnPath,
    createdBy: 'concierge',
    idempotencyKey: keyOf(id),
    verify: (tx) => refuseIfEnded(tx, id),
  });
  await mark(context.db, id, 'accepted');
  return booking;
}

// Accept takes the same lock, so a proposal is never both booked and ended.
const endProposal = (context, { id, travellerId }, state) =>
  context.db.transaction().execute(async (tx) => {
    await lockUser(tx, travellerId);
    if (await outcomeOfKey({ ...context, db: tx }, travellerId, keyOf(id))) throw answered();
    await refuseIfEnded(tx, id, state);
    return mark(tx, id, state);
  });

export const declineProposal = async (context, user, id) =>
  endProposal(context, await findProposal(context.db, id, user.id), 'declined');

export const withdrawProposal = async (context, id) =>
  endProposal(context, await findProposal(context.db, id), 'withdrawn');
