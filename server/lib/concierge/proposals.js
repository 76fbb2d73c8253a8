// A proposal names a slot, a party and a price, and holds no seats. Accepting it is the traveller's consent to pay.
import { outcomeOfKey, placeBooking } from '../bookings/place.js';
import { quoteBooking } from '../bookings/quote.js';
import { ApiError, found } from '../errors.js';

const answered = () => new ApiError(409, 'already_handled', 'This proposal has already been answered.');
const keyOf = (id) => `proposal:${id}`;

export async function proposalFields(context, user, proposal) {
  if (user.role !== 'concierge')
    throw new ApiError(403, 'forbidden', 'Only a concierge can propose a booking.');
  const { proposalSlotId: slotId, proposalPartySize: partySize, proposalNights: nights } = proposal;
  const { terms, provider } = await quoteBooking(context, { slotId, partySize, nights });
  return {
    ...proposal,
    proposalOfferingId: terms.offeringId,
    proposalAmount: terms.amount,
    proposalTitle: `${terms.title} · ${provider.name}`,
    proposalState: 'open',
  };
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
    slotId: proposal.proposalSlotId,
    partySize: proposal.proposalPartySize,
    nights: proposal.proposalNights ?? undefined,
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
