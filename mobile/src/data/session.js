// Starting and ending a session. The account is stored on the device, so that a start with no signal is signed in.
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { eraseSharedFiles } from '../lib/share';
import { tokenVault } from '../lib/tokenVault';
import { eraseAccountData, erasePersonalData, readStored, writeStored } from '../stores/device';
import { addDeviceToken, readDeviceTokens } from '../stores/deviceTokens';
import { currentUser, useSession } from '../stores/session';
import { api, onSessionEnded } from './http';
import { PERSONAL_QUERIES, queryClient } from './queryClient';

const ACCOUNT_KEY = 'personal:account';

const readAccount = () => readStored(ACCOUNT_KEY, z.looseObject({ id: z.string() }));

export async function setUser(user) {
  useSession.setState({ user });
  await writeStored(ACCOUNT_KEY, user);
}

// A full device goes on without these copies, which the next refresh stores again.
const keepAccount = ({ user, deviceToken }) =>
  Promise.allSettled([setUser(user), addDeviceToken(deviceToken)]);

/** Asks the server who the token belongs to. With no signal, what the device knows stays. */
export async function refreshUser() {
  const token = useSession.getState().token;
  const me = token && (await api.get('/me').catch(() => null));
  if (me && token === useSession.getState().token) await keepAccount(me);
}

export async function restoreSession() {
  const [token, user] = await Promise.all([tokenVault.read(), readAccount()]).catch(() => []);
  useSession.setState({ restored: true, ...(token && { token, user: user?.role ? user : null }) });
  await refreshUser();
}

export async function startSession({ token, user, deviceToken }) {
  const previous = await readAccount();
  if (previous && previous.id !== user.id) await erasePersonalData();
  await tokenVault.write(token);
  useSession.setState({ token, user });
  await keepAccount({ user, deviceToken });
  queryClient.resetQueries(PERSONAL_QUERIES);
  return user;
}

async function dropSession() {
  useSession.setState({ token: null, user: null });
  queryClient.removeQueries(PERSONAL_QUERIES);
  await tokenVault.erase();
}

/** Ends the session on this device and erases everything personal from it. */
export async function eraseSession() {
  const user = currentUser();
  await dropSession();
  await Promise.all([erasePersonalData(), eraseSharedFiles(), user && eraseAccountData(user.id)]);
}

/** Keeps only the account's id, and what the server has not been sent, for when the same person signs in again. */
async function expireSession() {
  const user = currentUser();
  await dropSession();
  if (user) await writeStored(ACCOUNT_KEY, { id: user.id });
}

onSessionEnded(({ accountDeleted }) => (accountDeleted ? eraseSession() : expireSession()));

export async function signOut() {
  const { token } = useSession.getState();
  await eraseSession();
  // With no signal the token is gone all the same, and its session lapses on the server.
  api.post('/auth/sign-out', undefined, { token }).catch(() => {});
}

const postFromDevice = async (url, body) =>
  api.post(url, { ...body, deviceTokens: await readDeviceTokens() });

/** Takes { email, birthDate }. */
export const useRequestCode = (options) =>
  useMutation({ mutationFn: (details) => postFromDevice('/auth/code/request', details), ...options });

/** Takes { email, code }, starts the session, and gives the user. */
export const useVerifyCode = (options) =>
  useMutation({
    mutationFn: async (entry) => startSession(await postFromDevice('/auth/code/verify', entry)),
    ...options,
  });
