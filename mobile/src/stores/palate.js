import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { KEPT } from './queries';
import { useUser } from './session';

/** A query whose data is my taste profile, or null if I have none. It never runs for a guest. */
export const useTasteProfile = () =>
  useQuery({
    queryKey: ['taste-profile'],
    queryFn: async () => (await api.get('/taste-profile')).profile,
    enabled: Boolean(useUser()),
    meta: KEPT,
  });
