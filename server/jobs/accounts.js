import { HOUR } from '#core/valley/time.js';
import { forgetOldCodes } from '../lib/accounts/codes.js';
import { eraseDeletedFromLog } from '../lib/accounts/deletion.js';
import { forgetIdleSessions } from '../lib/accounts/sessions.js';
import { forgetOldTickets } from '../lib/accounts/tickets.js';

export default [
  { name: 'forget old passkey tickets', every: HOUR, run: forgetOldTickets },
  { name: 'forget old sign-in codes', every: HOUR, run: forgetOldCodes },
  { name: 'forget idle sessions', every: HOUR, run: forgetIdleSessions, irreversible: true },
  { name: 'erase deleted accounts from the log', every: 5000, run: eraseDeletedFromLog },
];
