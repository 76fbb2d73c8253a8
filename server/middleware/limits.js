// Limits per client address, sized for a hotel whose guests share one. Limits per email are in lib/accounts.
import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '#core/valley/time.js';
import { ApiError } from '../lib/errors.js';

const SIGN_IN_WINDOW = 10 * MINUTE;
const SIGN_IN_CALLS = 200;
const MAX_DAY_PLANS_A_MINUTE = 60;

function limiter(windowMs, limit, more) {
  const middleware = rateLimit({
    windowMs,
    limit,
    ...more,
    legacyHeaders: false,
    // Its check of the proxy set-up logs whenever a client sends a header that we rightly ignore.
    validate: false,
    handler(req, res, next) {
      const wait = req.rateLimit.resetTime - Date.now();
      // The clock has gone back, and this count would not end until it had caught up.
      if (wait > windowMs) {
        middleware.resetKey(req.rateLimit.key);
        return next();
      }
      res.set('Retry-After', String(Math.ceil(wait / 1000)));
      return next(new ApiError(429, 'rate_limited', 'Too many requests. Wait a moment and try again.'));
    },
  });
  return middleware;
}

export const limitRequests = (config) => limiter(MINUTE, config.requestsPerMinute);
// A plan costs as much as hundreds of other requests.
export const limitDayPlans = () => limiter(MINUTE, MAX_DAY_PLANS_A_MINUTE);
// Signing out is exempt, so that others on a shared address cannot prevent it.
export const limitSignIns = () =>
  limiter(SIGN_IN_WINDOW, SIGN_IN_CALLS, { skip: ({ path }) => path === '/sign-out' });
