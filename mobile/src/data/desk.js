// What a concierge reads and decides.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { refreshAvailability } from './availability';
import { usePollingOptions } from './focus';
import { api, path } from './http';
import { refresh } from './queryClient';

const DESK_KEY = ['desk'];

export const PAGE_LENGTH = 20;

const useDeskQuery = (url, params) =>
  useQuery({
    queryKey: [...DESK_KEY, url, params],
    queryFn: () => api.get(url, params),
    ...usePollingOptions(),
  });

const useDecision = (mutationFn, options) =>
  useMutation({
    mutationFn,
    ...options,
    onSettled: () => Promise.all([refresh(DESK_KEY), refreshAvailability()]),
  });

/**
 * The top of each list, and a mutation that takes a list's name and makes it a page longer. Each refresh reads the
 * lists from their top, so a row that moves is neither lost between pages nor shown twice.
 */
export function useDesk() {
  const limits = useRef({ threads: PAGE_LENGTH, requests: PAGE_LENGTH, refunds: PAGE_LENGTH });
  const query = useQuery({
    queryKey: DESK_KEY,
    queryFn: () => api.get('/desk', limits.current),
    ...usePollingOptions(),
  });
  const showMore = useMutation({
    mutationFn(list) {
      limits.current = { ...limits.current, [list]: query.data[list].length + PAGE_LENGTH };
      return query.refetch({ throwOnError: true });
    },
  });
  return { query, showMore };
}

export const useDeskThread = (id) => useDeskQuery(path`/desk/threads/${id}`);
export const useDayParties = (date) => useDeskQuery('/desk/parties', { date });
export const useProviderSlots = (providerId, date) => useDeskQuery('/desk/slots', { providerId, date });

/** Takes a traveler's id, and gives their thread, whether or not they have written. */
export const useOpenThread = (options) =>
  useMutation({
    mutationFn: async (travellerId) => (await api.post('/desk/threads', { travellerId })).thread,
    ...options,
  });

/** Takes { anyway }, and gives the booking, which is declined if its card was refused. */
export const useConfirmRequest = (id, options) =>
  useDecision(async (body) => (await api.post(path`/bookings/${id}/confirm`, body)).booking, options);

/** Takes the note that the traveler will read. */
export const useDeclineRequest = (id) =>
  useDecision((note) => api.post(path`/bookings/${id}/decline`, { note }));

/** Takes 'close' or 'reopen'. */
export const useToggleSlot = (id) => useDecision((action) => api.post(path`/desk/slots/${id}/${action}`));

/** What canceling a 'slot' or a 'booking' (`kind`) would do, and a mutation that does just that and takes a note. */
export function useStaffCancellation(kind, id) {
  const url = path`/desk/${kind}s/${id}`;
  // Not polled: the sum must not change while it is being read. The server refuses terms that are out of date.
  const preview = useQuery({
    queryKey: ['cancellation', url],
    queryFn: () => api.get(`${url}/cancellation`),
    staleTime: Infinity,
    gcTime: 0,
  });
  const cancel = useDecision(
    (note) => api.post(`${url}/cancel`, { note, expectedFingerprint: preview.data.fingerprint }),
    {
      onError: (error) => void (error.status && preview.refetch()),
    },
  );
  return { preview, cancel };
}
