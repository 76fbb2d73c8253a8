// Who may call a route: 'anyone', 'optional' (a token is read if sent), 'user', or one staff role.
import { resumeSession, wasAccountDeleted } from '../lib/accounts/sessions.js';
import { ApiError, signedOut } from '../lib/errors.js';

export const STAFF_ROLES = ['concierge', 'editor'];
export const ACCESS_LEVELS = ['anyone', 'optional', 'user', ...STAFF_ROLES];

const GUEST = { user: null, sessionId: null };

export async function admit(context, access, { headers: { authorization } }) {
  if (access === 'anyone' || (access === 'optional' && !authorization)) return GUEST;

  const token = authorization?.replace(/^Bearer /i, '');
  const session = await resumeSession(context, token);
  if (!session) throw signedOut({ accountDeleted: await wasAccountDeleted(context, token) });
  if (STAFF_ROLES.includes(access) && session.user.role !== access) {
    throw new ApiError(403, 'forbidden', `This needs the ${access} role.`);
  }
  return session;
}
