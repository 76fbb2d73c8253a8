// Availability, which is always asked of the server.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { needsAvailability } from '#core/explore/filters.js';
import { openingsByWinery } from '#core/explore/openings.js';
import { MINUTE } from '#core/valley/time.js';
import { api, path } from './http';
import { refresh } from './queryClient';

const AVAILABILITY_KEY = ['availability'];

function useOpeningsAt(catalog, url, params, enabled) {
  const focused = useIsFocused();
  return useQuery({
    queryKey: [...AVAILABILITY_KEY, url, params],
    queryFn: () => api.get(url, params),
    select: useCallback(({ openings }) => openingsByWinery(openings, catalog), [catalog]),
    enabled: enabled && focused && Boolean(catalog),
    refetchInterval: MINUTE,
  });
}

/** A query of every winery's openings on the day that the filters name. With no day it asks nothing. */
export const useDayOpenings = (catalog, { sameDay, date }) =>
  useOpeningsAt(catalog, '/availability', { sameDay, date }, needsAvailability({ sameDay, date }));

/** A query of one winery's openings over the coming days. */
export const useComingOpenings = (catalog, winery, enabled) =>
  useOpeningsAt(catalog, path`/availability/${winery.id}`, undefined, enabled);

/** A query of an offering's slots for `days` from a date or, without one, over the coming days. */
export const useSlots = (offeringId, date, days) =>
  useQuery({
    queryKey: [...AVAILABILITY_KEY, 'slots', offeringId, date, days],
    queryFn: async () => (await api.get('/slots', { offeringId, date, days })).slots,
    staleTime: 0,
  });

export const refreshAvailability = () => refresh(AVAILABILITY_KEY);
