// Proof that this device has signed in to an address before. A token names nobody, and outlasts signing out.
import { z } from 'zod';
import { MAX_DEVICE_TOKENS } from '#core/schemas/account.js';
import { readStored, storedList, writeStored } from './device';

const KEY = 'device-tokens';

export const readDeviceTokens = async () => (await readStored(KEY, storedList(z.string().max(200)))) ?? [];

export async function addDeviceToken(token) {
  const tokens = new Set([token, ...(await readDeviceTokens())]);
  await writeStored(KEY, [...tokens].slice(0, MAX_DEVICE_TOKENS));
}
