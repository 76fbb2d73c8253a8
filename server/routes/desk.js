import { z } from 'zod';
import { bookingOrder, staffExplanation } from '#core/schemas/booking.js';
import { id, idParams, isoDate } from '#core/schemas/common.js';
import { inboxThread, namedBooking, thread, troubledRefund } from '../answers/concierge.js';
import { profile } from '../answers/taste.js';
import { booking, item } from '../answers/trip.js';
import { cancelSlot } from '../lib/bookings/staffCancel.js';
import { bookingsOn, requestQueue, requestsOf, troubledRefunds } from '../lib/concierge/desk.js';
import { listInbox, threadFor, threadWith } from '../lib/concierge/threads.js';
import { listItinerary } from '../lib/itinerary/itinerary.js';
import { readProfile } from '../lib/taste/profiles.js';

export default [
  {
    method: 'get',
    path: '/desk',
    summary: 'The inbox, every pending request, and refunds that need attention',
    access: 'concierge',
    answer: { threads: inboxThread.array(), requests: namedBooking.array(), refunds: troubledRefund.array() },
    handle: async (context) => ({
      threads: await listInbox(context),
      requests: await requestQueue(context),
      refunds: await troubledRefunds(context),
    }),
  },
  {
    method: 'post',
    path: '/desk/threads',
    summary: "A traveller's thread, begun if they have not written",
    access: 'concierge',
    unlogged: true,
    body: z.object({ travellerId: id }),
    answer: { thread },
    handle: async (context, { body }) => ({ thread: await threadWith(context, body.travellerId) }),
  },
  {
    method: 'get',
    path: '/desk/threads/:id',
    summary: "A thread with its traveller's itinerary, pending requests and palate",
    access: 'concierge',
    params: idParams,
    answer: { thread, items: item.array(), requests: namedBooking.array(), profile: profile.or(z.null()) },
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
    summary: "A day's confirmed bookings",
    access: 'concierge',
    query: z.object({ date: isoDate.refine((date) => date >= '2000' && date < '3000', 'is out of range') }),
    answer: { bookings: namedBooking.array() },
    handle: async (context, { query }) => ({ bookings: await bookingsOn(context, query.date) }),
  },
  {
    method: 'post',
    path: '/desk/slots/:id/cancel',
    summary: 'Close a slot, as for weather, and refund all its bookings',
    access: 'concierge',
    params: z.object({ id: bookingOrder.shape.slotId }),
    body: staffExplanation,
    answer: { bookings: booking.array() },
    handle: async (context, { params, body }) => ({ bookings: await cancelSlot(context, params.id, body) }),
  },
];
