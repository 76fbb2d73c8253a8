import { MINUTE } from '#core/valley/time.js';
import { settleCharges } from '../lib/bookings/charges.js';
import { completeBookings, reopenBookings } from '../lib/bookings/endings.js';
import { sendNotices } from '../lib/bookings/notices.js';
import { pursueRefunds } from '../lib/bookings/refunds.js';
import { expireRequests } from '../lib/bookings/requests.js';
import { forgetFormerCustomers } from '../lib/payments/cards.js';

export default [
  { name: 'settle open charges', every: 1000, run: settleCharges },
  { name: 'pursue refunds', every: 1000, run: pursueRefunds },
  { name: 'expire requests', every: 5000, run: expireRequests, irreversible: true },
  { name: 'send notices', every: 1000, run: sendNotices },
  { name: 'complete bookings', every: 5000, run: completeBookings },
  { name: 'reopen bookings completed too soon', every: 5000, run: reopenBookings },
  { name: 'forget former customers', every: MINUTE, run: forgetFormerCustomers },
];
