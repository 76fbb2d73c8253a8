// Limits per client address, sized for a hotel whose guests share one. Limits per email are in lib/accounts.
import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '#core/valley/time.js';
import { ApiError } from '../lib/errors.js';

const SIGN_IN_WINDOW = 10 * MINUTE;
const SIGN_IN_CALLS = 200;
const MAX_DAY_PLANS_A_MINUTE = 60;

const limiter = (windowMs, limit, more) =>
  rateLimit({
    windowMs,
    limit,
    ...more,
    legacyHeaders: false,
    // Its check of the proxy set-up logs whenever a client sends a header that we rightly ignore.
    validate: false,
    handler(req, res, next) {
      res.set('Retry-After', String(Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000)));
      next(new ApiError(429, 'rate_limited', 'Too many requests. Wait a moment and try again.'));
    },
  });

export const limitRequests = (config) => limiter(MINUTE, config.requestsPerMinute);
// A plan costs as much as hundreds of other requests.
export const limitDayPlans = () => limiter(MINUTE, MAX_DAY_PLANS_A_MINUTE);
// Signing out is exempt, so that others on a shared address cannot prevent it.
export const limitSignIns = () =>
  limiter(SIGN_IN_WINDOW, SIGN_IN_CALLS, { skip: ({ path }) => path === '/sign-out' });
