import { z } from 'zod';
import { returnPath } from '#core/schemas/booking.js';
import { id, idParams, queryNumber } from '#core/schemas/common.js';
import { newMessage } from '#core/schemas/concierge.js';
import { message, thread } from '../responses/concierge.js';
import { booking } from '../responses/trip.js';
import {
  acceptProposal,
  declineProposal,
  proposalChange,
  withdrawProposal,
} from '../lib/concierge/proposals.js';
import { ownThread, readMessages, sendMessage, threadFor } from '../lib/concierge/threads.js';

const position = queryNumber(z.int32().min(1)).optional();

export default [
  {
    method: 'post',
    path: '/threads',
    summary: 'My thread with the concierges, with its unread count',
    access: 'user',
    response: { thread },
    handle: async (context, { user }) => ({ thread: await ownThread(context, user) }),
  },
  {
    method: 'get',
    path: '/threads/:id/messages',
    summary: 'The latest 50 messages, or those before a position, oldest first',
    access: 'user',
    params: idParams,
    query: z.object({
      before: position,
      after: position.describe('Leaves out the messages up to this position'),
      proposalsFrom: position.describe('Adds every proposal from this position on, as it now stands'),
    }),
    response: { messages: message.array() },
    handle: async (context, { user, params, query }) => ({
      messages: await readMessages(context, user, await threadFor(context, user, params.id), query),
    }),
  },
  {
    method: 'post',
    path: '/threads/:id/messages',
    summary: 'Send a message; a concierge may add a proposal',
    access: 'user',
    params: idParams,
    creates: true,
    status: 200,
    body: newMessage,
    response: { message },
    async handle(context, { user, params, body, recordId, res }) {
      const thread = await threadFor(context, user, params.id);
      const message = await sendMessage(context, user, thread, { id: recordId, ...body });
      const isNew = message.position > thread.messageCount;
      if (isNew && message.proposalState) res.locals.change = proposalChange('propose', message);
      return { message };
    },
  },
  {
    method: 'post',
    path: '/messages/:id/accept',
    summary: 'Accept a proposal, which charges and confirms it',
    access: 'user',
    params: idParams,
    body: z.object({ paymentMethodId: id.nullish(), returnPath }),
    response: { booking },
    handle: async (context, { user, params, body }) => ({
      booking: await acceptProposal(context, user, params.id, body),
    }),
  },
  {
    method: 'post',
    path: '/messages/:id/decline',
    summary: 'Decline a proposal',
    access: 'user',
    params: idParams,
    response: { message },
    handle: async (context, { user, params }) => ({
      message: await declineProposal(context, user, params.id),
    }),
  },
  {
    method: 'post',
    path: '/messages/:id/withdraw',
    summary: 'Withdraw a proposal that has not been answered',
    access: 'concierge',
    params: idParams,
    response: { message },
    async handle(context, { params, res }) {
      const message = await withdrawProposal(context, params.id);
      res.locals.change = proposalChange('withdraw', message);
      return { message };
    },
  },
];
