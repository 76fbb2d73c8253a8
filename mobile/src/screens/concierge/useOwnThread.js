import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../api';

const POLL_MS = 15_000;

export const useOwnThread = () =>
  useQuery({
    queryKey: ['thread'],
    queryFn: () => api.post('/threads'),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
