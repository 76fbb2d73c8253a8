// A device token shows that its holder has signed in to an address before. It grants only sign-in limits of its own,
// which a stranger's wrong tries do not use up.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { newId } from '../ids.js';
import { readFact, replaceFact } from '../installation.js';

/** Stands for every device that has no token for the address. They share one set of limits. */
const UNKNOWN_DEVICE = '';

export const digest = (secret, ...parts) =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('hex');

export const isSameDigest = (a = '', b) => {
  const [first, second] = [Buffer.from(a), Buffer.from(b)];
  return first.length === second.length && timingSafeEqual(first, second);
};

async function signingKeyOf({ db, secret }) {
  const salt = await readFact(db, 'deviceSalt');
  return salt ? digest(secret, 'deviceSalt', salt) : secret;
}

export const revokeDeviceTokens = (db) => replaceFact(db, 'deviceSalt', newId());

export async function deviceTokenOf(context, email, sessionId) {
  const secret = await signingKeyOf(context);
  const device = digest(secret, 'device', sessionId).slice(0, 24);
  return `${device}.${digest(secret, 'device', email, device)}`;
}

/** The device that one of these tokens names for this address. */
export async function deviceOf(context, { email, deviceTokens = [] }) {
  const secret = await signingKeyOf(context);
  const [device = UNKNOWN_DEVICE] =
    deviceTokens
      .map((token) => token.split('.'))
      .find(([name, signature]) => isSameDigest(signature, digest(secret, 'device', email, name))) ?? [];
  return device;
}
