import { useMutation, useQuery } from '@tanstack/react-query';
import { createPasskey, passkeyPage, signInWithPasskey } from '../lib/passkeys';
import { remove } from './edits';
import { api, path } from './http';
import { refresh } from './queryClient';
import { startSession } from './session';

const PASSKEYS_KEY = ['passkeys'];

// The server's part in a sign-in. Which calls are made depends on the platform.
const SIGN_IN = {
  begin: async () => (await api.post('/auth/passkey/options')).options,
  verify: (body) => api.post('/auth/passkey/verify', body),
  exchange: (body) => api.post('/auth/passkey/exchange', body),
};

export const usePasskeys = () =>
  useQuery({ queryKey: PASSKEYS_KEY, queryFn: async () => (await api.get('/passkeys')).passkeys });

async function addPasskey() {
  const response = await createPasskey((await api.post('/passkeys/options')).options);
  if (!response) return false;
  await api.post('/passkeys', { response }).finally(() => refresh(PASSKEYS_KEY));
  return true;
}

/** Gives false if the person backed out. */
export const useAddPasskey = (options) => useMutation({ mutationFn: addPasskey, ...options });

export const useRemovePasskey = (options) =>
  useMutation({
    mutationFn: (id) => remove(path`/passkeys/${id}`).then(() => refresh(PASSKEYS_KEY)),
    ...options,
  });

async function signIn() {
  const session = await signInWithPasskey(SIGN_IN);
  return session && startSession(session);
}

/** Starts the session and gives the user, or null if the person backed out. */
export const usePasskeySignIn = (options) => useMutation({ mutationFn: signIn, ...options });

/** The browser's half of a phone's request, which takes the page's params. */
export const usePasskeyPage = () => useMutation({ mutationFn: (params) => passkeyPage.run(SIGN_IN, params) });
