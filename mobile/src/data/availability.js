// Availability, which is always asked of the server.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openingsByOffering } from '#core/explore/openings.js';
import { needsAvailability } from '#core/explore/tastingFilters.js';
import { MINUTE } from '#core/valley/time.js';
import { useIsInView } from './focus';
import { api, path } from './http';
import { queryClient, refresh } from './queryClient';

const AVAILABILITY_KEY = ['availability'];

/** Seats that others take move no version, so what shows them asks again this often. Booking checks them anew. */
export const SEATS_REFRESH_MS = 3 * MINUTE;

const byOffering = ({ openings }) => openingsByOffering(openings);

/** { openings, failed, retrying, retry }. `openings` are by offering, and undefined until they have arrived. */
function useOpeningsAt(url, params, enabled) {
  const inView = useIsInView();
  const { data, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: [...AVAILABILITY_KEY, url, params],
    queryFn: () => api.get(url, params),
    select: byOffering,
    enabled: enabled && inView,
    refetchInterval: SEATS_REFRESH_MS,
  });
  // A query forgets its error each time it tries again, but it has failed until it answers.
  const failed = enabled && !data && errorUpdateCount > 0;
  return {
    openings: enabled ? data : undefined,
    failed,
    retrying: failed && isFetching,
    retry: () => refetch(),
  };
}

/** Every tasting's openings on the day that the filters name. With no day it asks nothing. */
export const useDayOpenings = ({ sameDay, date }) =>
  useOpeningsAt('/availability', { sameDay, date }, needsAvailability({ sameDay, date }));

/** One winery's openings over two weeks from a date or, without one, from today. */
export const useComingOpenings = (wineryId, date, enabled) =>
  useOpeningsAt(path`/availability/${wineryId}`, { date }, enabled);

const slotsQuery = (offeringId, date, days) => ({
  queryKey: [...AVAILABILITY_KEY, 'slots', offeringId, date, days],
  queryFn: async () => (await api.get('/slots', { offeringId, date, days })).slots,
});

/** Fetches a day's slots ahead of the booking form, which shows them while it asks again. */
export function useSlotsPrefetch(offeringId, date) {
  useEffect(() => void (date && queryClient.prefetchQuery(slotsQuery(offeringId, date))), [offeringId, date]);
}

/** A query of an offering's slots for `days` from a date or, without one, over the coming days. */
export const useSlots = (offeringId, date, days) =>
  useQuery({ ...slotsQuery(offeringId, date, days), staleTime: 0 });

export const refreshAvailability = () => refresh(AVAILABILITY_KEY);
