import { HOUR, MINUTE } from '#core/valley/time.js';

/** How far the clocks of two servers may differ before one of them counts as wrong. */
export const MAX_CLOCK_SKEW = MINUTE;

const MAX_TRUSTED_JUMP = 5 * MINUTE;
const DOUBTED_FOR = HOUR;

/** Gives a function that is true for an hour after `now` has jumped ahead of elapsed time, or until it comes back. */
export function watchForJumps(now, elapsed = () => performance.now()) {
  let trustedOffset = now() - elapsed();
  let jumpedAt;
  return function hasJumpedAhead() {
    const offset = now() - elapsed();
    if (offset - trustedOffset > MAX_TRUSTED_JUMP) {
      jumpedAt ??= elapsed();
      if (elapsed() - jumpedAt < DOUBTED_FOR) return true;
    }
    [trustedOffset, jumpedAt] = [offset, undefined];
    return false;
  };
}
