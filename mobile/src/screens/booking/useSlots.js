import { useQuery } from '@tanstack/react-query';
import { api } from '../../api';

/** An offering's slots on a date or, without one, over the coming days. */
export const useSlots = (offeringId, date) =>
  useQuery({
    queryKey: ['slots', offeringId, date],
    queryFn: async () => (await api.get('/slots', { offeringId, date })).slots,
    staleTime: 0,
  });
