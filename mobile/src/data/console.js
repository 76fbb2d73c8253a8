// Catalog records as an editor sees them. A `kind` is 'providers', 'wines' or 'offerings'.
import { keepPreviousData, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { refreshAvailability } from './availability';
import { refreshCatalog } from './catalog';
import { create } from './edits';
import { api, path } from './http';
import { refresh } from './queryClient';

const CONSOLE_KEY = ['console'];
const UPLOAD_KEY = ['photo-upload'];
const UPLOAD_TIMEOUT_MS = 120_000;

// Never from an old cache: a form that began on a stale revision could not be saved.
const useConsoleQuery = (url, params, options) =>
  useQuery({
    queryKey: [...CONSOLE_KEY, url, params],
    queryFn: () => api.get(url, params),
    gcTime: 0,
    ...options,
  });

export const useRecords = (kind, params, { enabled }) =>
  useConsoleQuery(`/console/${kind}`, params, { placeholderData: keepPreviousData, enabled });

export const useRecord = (kind, id) =>
  useConsoleQuery(path`/console/${kind}/${id}`, undefined, { enabled: Boolean(id) });
export const useStaffLog = (page) => useConsoleQuery('/console/log', { page });

/** Takes { fields } to save the `record`, or { active } to restore or archive it. Gives { record } as it then is. */
export function useWriteRecord(kind, { id, revision }, { onSuccess }) {
  const form = useId();
  function send({ fields, active }) {
    if (!id) return create(`/console/${kind}`, fields, form);
    const url = path`/console/${kind}/${id}`;
    return fields
      ? api.put(url, { ...fields, revision })
      : api.post(`${url}/${active ? 'restore' : 'archive'}`, { revision });
  }

  return useMutation({
    mutationFn: send,
    onSuccess,
    onSettled: () => void Promise.all([refresh(CONSOLE_KEY), refreshAvailability(), refreshCatalog()]),
  });
}

/** Gives how many upcoming bookings took the record's present details. */
export const useUpdateBookings = (kind, { id, revision }, { onSuccess }) =>
  useMutation({
    mutationFn: async () =>
      (await api.post(path`/console/${kind}/${id}/update-bookings`, { revision })).updatedBookings,
    onSuccess,
    onSettled: () => refresh(CONSOLE_KEY),
  });

/** Takes an address, and gives its candidates, best first. */
export const useGeocode = ({ onSuccess }) =>
  useMutation({
    mutationFn: async (address) => (await api.get('/geocode', { address })).candidates,
    onSuccess,
  });

async function uploadPhoto({ file, uri, fileName, mimeType }) {
  const body = new FormData();
  // A browser gives a File, and a phone the picture's address.
  body.append('photo', file ?? { uri, name: fileName ?? 'photo.jpg', type: mimeType ?? 'image/jpeg' });
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await api.post('/photos', body, { timeout: UPLOAD_TIMEOUT_MS, headers })).photo.url;
}

/** Takes a picked picture, and gives its address on the server. */
export const useUploadPhoto = ({ onSuccess }) =>
  useMutation({ mutationKey: UPLOAD_KEY, mutationFn: uploadPhoto, onSuccess });
export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
