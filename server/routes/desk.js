import { z } from 'zod';
import { sum } from '#core/collections.js';
import { bookingOrder } from '#core/schemas/booking.js';
import { id, idParams, isoDate, queryNumber } from '#core/schemas/common.js';
import { staffCancellation } from '#core/schemas/concierge.js';
import {
  cancellationPreview,
  deskSlot,
  deskTotals as totals,
  inboxThread,
  namedBooking,
  party,
  thread,
  troubledRefund,
} from '../responses/concierge.js';
import { profile } from '../responses/taste.js';
import { booking, item } from '../responses/trip.js';
import {
  cancelForTraveller,
  cancelSlot,
  planBookingCancellation,
  planSlotCancellation,
} from '../lib/bookings/staffCancel.js';
import {
  bookingsOn,
  deskTotals,
  namePlan,
  partiesOn,
  requestQueue,
  requestsOf,
  troubledRefunds,
} from '../lib/concierge/desk.js';
import { listInbox } from '../lib/concierge/inbox.js';
import { closeOrReopen, providerDay } from '../lib/concierge/slots.js';
import { threadFor, threadWith } from '../lib/concierge/threads.js';
import { listItinerary } from '../lib/itinerary/itinerary.js';
import { readProfile } from '../lib/taste/profiles.js';

const date = isoDate.refine((day) => day >= '2000' && day < '3000', 'is out of range');
const limit = queryNumber(z.int().min(1).max(100_000)).optional().describe('How many to give');
const slotParams = z.object({ id: bookingOrder.shape.slotId });

const closing = (action, summary, closed) => ({
  method: 'post',
  path: `/desk/slots/:id/${action}`,
  summary,
  access: 'concierge',
  params: slotParams,
  handle: (context, { params }) => closeOrReopen(context, params.id, closed),
});

const previewing = (resource, params, plan) => ({
  method: 'get',
  path: `/desk/${resource}/:id/cancellation`,
  summary: 'Whom canceling would affect, and what it would refund',
  access: 'concierge',
  params,
  response: cancellationPreview,
  handle: async (context, { params: { id } }) => namePlan(context, await plan(context, id)),
});

export default [
  {
    method: 'get',
    path: '/desk',
    summary: 'The inbox, pending requests and refunds that need attention, with how many there are of each',
    access: 'concierge',
    query: z.object({ threads: limit, requests: limit, refunds: limit }),
    response: {
      threads: inboxThread.array(),
      requests: namedBooking.array(),
      refunds: troubledRefund.array(),
      totals,
    },
    handle: async (context, { query }) => ({
      threads: await listInbox(context, query.threads),
      requests: await requestQueue(context, query.requests),
      refunds: await troubledRefunds(context, query.refunds),
      totals: await deskTotals(context),
    }),
  },
  {
    method: 'post',
    path: '/desk/threads',
    summary: "A traveler's thread, begun if they have not written",
    access: 'concierge',
    unlogged: true,
    body: z.object({ travellerId: id }),
    response: { thread },
    handle: async (context, { body }) => ({ thread: await threadWith(context, body.travellerId) }),
  },
  {
    method: 'get',
    path: '/desk/threads/:id',
    summary: "A thread with its traveler's itinerary, pending requests and palate",
    access: 'concierge',
    params: idParams,
    response: { thread, items: item.array(), requests: namedBooking.array(), profile: profile.or(z.null()) },
    async handle(context, { user, params }) {
      const thread = await threadFor(context, user, params.id);
      return {
        thread,
        items: await listItinerary(context, thread.travellerId),
        requests: await requestsOf(context, thread.travellerId),
        profile: await readProfile(context.db, thread.travellerId),
      };
    },
  },
  {
    method: 'get',
    path: '/desk/bookings',
    summary: "A day's confirmed bookings, and the stays over its night",
    access: 'concierge',
    query: z.object({ date }),
    response: { bookings: namedBooking.array() },
    handle: async (context, { query }) => ({ bookings: await bookingsOn(context, query.date) }),
  },
  {
    method: 'get',
    path: '/desk/parties',
    summary: 'The same bookings in brief',
    access: 'concierge',
    query: z.object({ date }),
    response: { parties: party.array() },
    handle: async (context, { query }) => ({ parties: await partiesOn(context, query.date) }),
  },
  previewing('bookings', idParams, planBookingCancellation),
  {
    method: 'post',
    path: '/desk/bookings/:id/cancel',
    summary: 'Cancel one booking, and refund what has not been used',
    access: 'concierge',
    params: idParams,
    body: staffCancellation,
    response: { booking },
    async handle(context, { params, body, res }) {
      const booking = await cancelForTraveller(context, params.id, body);
      res.locals.change = { refund: booking.refundAmount };
      return { booking };
    },
  },
  {
    method: 'get',
    path: '/desk/slots',
    summary: "A provider's slots on a day, closed ones included, each with its parties",
    access: 'concierge',
    query: z.object({ providerId: id, date }),
    response: { slots: deskSlot.array() },
    handle: async (context, { query }) => ({ slots: await providerDay(context, query) }),
  },
  closing('close', 'Stop selling a slot; its bookings stand', true),
  closing('reopen', 'Sell a closed slot again, unless its date is closed', false),
  previewing('slots', slotParams, planSlotCancellation),
  {
    method: 'post',
    path: '/desk/slots/:id/cancel',
    summary: 'Close a slot, as for weather, cancel its bookings, and refund what has not been used',
    access: 'concierge',
    params: slotParams,
    body: staffCancellation,
    response: { bookings: booking.array() },
    async handle(context, { params, body, res }) {
      const bookings = await cancelSlot(context, params.id, body);
      res.locals.change = {
        references: bookings.map(({ reference }) => reference),
        refund: sum(bookings.map(({ refundAmount }) => refundAmount)),
      };
      return { bookings };
    },
  },
];
