// A device token shows that its holder has signed in to an address before. It grants only sign-in limits of its own,
// which a stranger's wrong tries do not use up.
import { createHmac, timingSafeEqual } from 'node:crypto';

/** Stands for every device that has no token for the address. They share one set of limits. */
const UNKNOWN_DEVICE = '';

export const digest = (secret, ...parts) =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('hex');

export const isSameDigest = (a = '', b) => {
  const [first, second] = [Buffer.from(a), Buffer.from(b)];
  return first.length === second.length && timingSafeEqual(first, second);
};

export function deviceTokenOf(secret, email, sessionId) {
  const device = digest(secret, 'device', sessionId).slice(0, 24);
  return `${device}.${digest(secret, 'device', email, device)}`;
}

/** The device that one of these tokens names for this address. */
export function deviceOf(secret, { email, deviceTokens = [] }) {
  const [device = UNKNOWN_DEVICE] =
    deviceTokens
      .map((token) => token.split('.'))
      .find(([name, signature]) => isSameDigest(signature, digest(secret, 'device', email, name))) ?? [];
  return device;
}
