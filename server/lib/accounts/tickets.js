// Short-lived secrets that work once: passkey challenges, and the code that hands a sign-in back to a phone.
import { hash } from 'node:crypto';
import { MINUTE, toIso } from '#core/valley/time.js';

export const TICKET_LIFE = 5 * MINUTE;

export const sha256 = (text) => hash('sha256', text, 'base64url');

export const issueTicket = ({ db, now }, secret, fields) =>
  db
    .insertInto('tickets')
    .values({ hash: sha256(secret), expiresAt: toIso(now() + TICKET_LIFE), ...fields })
    .execute();

/** Uses a ticket up, and gives it if it was live. */
export const redeemTicket = ({ db, now }, secret, purpose) =>
  db
    .deleteFrom('tickets')
    .where('hash', '=', sha256(secret))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>=', toIso(now()))
    .returningAll()
    .executeTakeFirst();

export const forgetOldTickets = ({ db, now }) =>
  db.deleteFrom('tickets').where('expiresAt', '<', toIso(now())).execute();
