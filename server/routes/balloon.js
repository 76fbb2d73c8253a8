import { z } from 'zod';
import { id } from '#core/schemas/common.js';
import { checkIn as checkInRequest } from '#core/schemas/trip.js';
import { checkIn } from '../responses/trip.js';
import { checkInFlight } from '../lib/balloon/checkIn.js';

export default [
  {
    method: 'post',
    path: '/balloon/:bookingId/checkin',
    summary: 'Check in for my flight, from 24 hours before it until meeting time',
    access: 'user',
    params: z.object({ bookingId: id }),
    body: checkInRequest,
    response: { checkIn },
    handle: async (context, { user, params, body }) => ({
      checkIn: await checkInFlight(context, user.id, params.bookingId, body),
    }),
  },
];
