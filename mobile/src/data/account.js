import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './http';
import { refresh } from './queryClient';
import { eraseSession, setUser } from './session';

const DELETION_KEY = ['deletion'];

export const useEditAccount = (options) =>
  useMutation({ mutationFn: async (edit) => setUser((await api.patch('/me', edit)).user), ...options });

/** Fetches everything stored about me. */
export const useAccountExport = (options) =>
  useMutation({ mutationFn: () => api.get('/me/export'), ...options });

/** What deleting my account would cancel and refund. */
export const useDeletionPreview = () =>
  useQuery({ queryKey: DELETION_KEY, queryFn: () => api.get('/me/deletion'), staleTime: 0 });

async function deleteAccount(expectedForfeit) {
  // After a lost reply, the second try is told that the account is gone.
  await api.delete('/me', { expectedForfeit }).catch((error) => {
    if (!error.details.accountDeleted) throw error;
  });
  await eraseSession();
}

/** Takes the sum that the preview said would not be refunded. */
export const useDeleteAccount = ({ onSuccess }) =>
  useMutation({ mutationFn: deleteAccount, onSuccess, onError: () => refresh(DELETION_KEY) });
