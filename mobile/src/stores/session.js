import { create } from 'zustand';

/** Who is signed in. `restored` says that the device's storage has been read. */
export const useSession = create(() => ({ restored: false, token: null, user: null }));
export const useUser = () => useSession((session) => session.user);
export const currentUser = () => useSession.getState().user;
