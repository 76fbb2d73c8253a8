import { bookingOrder, cancellation, confirmation, staffExplanation } from '#core/schemas/booking.js';
import { idParams } from '#core/schemas/common.js';
import { ratedWine } from '../responses/ratings.js';
import { booking } from '../responses/trip.js';
import { cancelBooking } from '../lib/bookings/endings.js';
import { placeBooking } from '../lib/bookings/place.js';
import { listBookings, readOwnBooking } from '../lib/bookings/read.js';
import { confirmRequest, declineRequest } from '../lib/bookings/requests.js';
import { withWines } from '../lib/bookings/wines.js';
import { found } from '../lib/errors.js';
import { logStaffWrite } from '../lib/staffLog.js';

export default [
  {
    method: 'post',
    path: '/bookings',
    summary: 'Book and pay, or send a request. The same Idempotency-Key gives the same booking',
    access: 'user',
    creates: true,
    body: bookingOrder,
    response: { booking },
    async handle(context, { user, body, headers: { 'idempotency-key': key } }) {
      // The prefix keeps a caller's keys apart from those that the server makes.
      const order = { ...body, userId: user.id, idempotencyKey: key && `caller:${key}` };
      return { booking: await placeBooking(context, order) };
    },
  },
  {
    method: 'get',
    path: '/bookings',
    summary: 'My bookings, earliest first',
    access: 'user',
    response: { bookings: booking.extend({ wines: ratedWine.array() }).array() },
    handle: async (context, { user }) => ({
      bookings: await withWines(context.db, await listBookings(context, user.id)),
    }),
  },
  {
    method: 'get',
    path: '/bookings/:id',
    summary: 'One of my bookings',
    access: 'user',
    params: idParams,
    response: { booking },
    handle: async (context, { user, params }) => ({
      booking: found(await readOwnBooking(context, user.id, params.id), 'booking'),
    }),
  },
  {
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel my booking, with a full refund up to its deadline',
    access: 'user',
    params: idParams,
    body: cancellation,
    response: { booking },
    handle: async (context, { user, params, body }) => ({
      booking: await cancelBooking(context, user.id, params.id, body),
    }),
  },
  {
    method: 'post',
    path: '/bookings/:id/confirm',
    summary: 'Charge and confirm a request. If its card is refused, it comes back declined',
    access: 'concierge',
    params: idParams,
    body: confirmation,
    response: { booking },
    async handle(context, { user, params, body, req: { method, path } }) {
      try {
        return { booking: await confirmRequest(context, params.id, body) };
      } catch (error) {
        // Other failures change nothing, but this one leaves a charge that may yet go through.
        if (error.code === 'payment_pending')
          await logStaffWrite(context, { userId: user.id, method, path, change: { action: 'charge' } });
        throw error;
      }
    },
  },
  {
    method: 'post',
    path: '/bookings/:id/decline',
    summary: 'Decline a request and free its seats',
    access: 'concierge',
    params: idParams,
    body: staffExplanation,
    response: { booking },
    handle: async (context, { params, body }) => ({
      booking: await declineRequest(context, params.id, body),
    }),
  },
];
