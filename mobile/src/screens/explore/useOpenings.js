// Availability, which is always asked of the server.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { needsAvailability } from '#core/explore/filters.js';
import { openingsByWinery } from '#core/explore/openings.js';
import { MINUTE } from '#core/valley/time.js';
import { api } from '../../api';

function useOpeningsAt(catalog, path, params, enabled) {
  const focused = useIsFocused();
  return useQuery({
    queryKey: ['availability', path, params],
    queryFn: () => api.get(path, params),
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
  useOpeningsAt(catalog, `/availability/${encodeURIComponent(winery.id)}`, undefined, enabled);
