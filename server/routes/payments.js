import { idParams } from '#core/schemas/common.js';
import { payment } from '../responses/payment.js';
import { abandonCharge } from '../lib/bookings/charges.js';
import { listPayments } from '../lib/bookings/payments.js';

export default [
  {
    method: 'get',
    path: '/payments',
    summary: 'My unsettled payments, and the others of the last 24 hours, oldest first',
    access: 'user',
    response: { payments: payment.array() },
    handle: async (context, { user }) => ({ payments: await listPayments(context, user.id) }),
  },
  {
    method: 'post',
    path: '/payments/:id/cancel',
    summary: "Give up a payment that waits for my bank's approval, and free its seats",
    access: 'user',
    params: idParams,
    handle: (context, { user, params }) => abandonCharge(context, user.id, params.id),
  },
];
