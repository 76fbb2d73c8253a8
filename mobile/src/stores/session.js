// Who is signed in. The account is kept on the device too, so that a start with no signal is still signed in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { api, apiHooks } from '../api';
import { tokenVault } from '../lib/tokenVault';
import { forgetAccountData, forgetPersonalData } from './device';
import { queryClient } from './queries';

const ACCOUNT_KEY = 'personal:account';

export const useSession = create(() => ({ restored: false, token: null, user: null }));
export const useUser = () => useSession((session) => session.user);

const lastAccount = async () => JSON.parse(await AsyncStorage.getItem(ACCOUNT_KEY));

export async function setUser(user) {
  useSession.setState({ user });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user));
}

export async function refreshUser() {
  const { token } = useSession.getState();
  if (!token) return;
  const { user } = await api.get('/me');
  if (token === useSession.getState().token) await setUser(user);
}

export async function restoreSession() {
  const [token, user] = await Promise.all([tokenVault.read(), lastAccount()]).catch(() => []);
  useSession.setState({ restored: true, ...(token && user && { token, user }) });
}

export async function startSession({ token, user }) {
  const previous = await lastAccount();
  if (previous && previous.id !== user.id) await forgetPersonalData();
  await tokenVault.write(token);
  useSession.setState({ token, user });
  await setUser(user);
  queryClient.resetQueries();
}

/** Leaves what is on the device, such as unsent ratings, for when the same person signs in again. */
async function dropSession() {
  useSession.setState({ token: null, user: null });
  queryClient.clear();
  await tokenVault.erase();
}

/** Ends the session on this device and erases everything personal from it. */
export async function forgetSession() {
  const { user } = useSession.getState();
  await dropSession();
  await Promise.all([forgetPersonalData(), user && forgetAccountData(user.id)]);
}

export async function signOut() {
  const { token } = useSession.getState();
  await forgetSession();
  // With no signal the token is gone all the same, and its session lapses on the server.
  api.post('/auth/sign-out', undefined, { token }).catch(() => {});
}

apiHooks.token = () => useSession.getState().token;
apiHooks.onSessionEnded = dropSession;
