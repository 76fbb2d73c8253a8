// Creates and deletes that are safe to repeat. An edit is safe when it sends only its `changedFields`.
import { api } from './http';

const keys = new Map();

export const newKey = () => `${Date.now()}-${Math.random()}`;

/**
 * Posts a new record under an Idempotency-Key. Calls are repeats of one create if they come from the same `form`,
 * which is a `useId()`; or, without one, if they have the same body and none has succeeded yet.
 */
export async function create(url, body, form, options) {
  const name = `${url} ${form ?? JSON.stringify(body)}`;
  if (!keys.has(name)) keys.set(name, newKey());
  const headers = { ...options?.headers, 'Idempotency-Key': keys.get(name) };
  const response = await api.post(url, body, { ...options, headers });
  if (!form) keys.delete(name);
  return response;
}

/** Deletes a record. One that is already gone, after a lost reply or from another device, is no failure. */
export const remove = (url) =>
  api.delete(url).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });
