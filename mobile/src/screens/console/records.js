// Reading and opening catalog records. A `kind` is 'providers', 'wines' or 'offerings'.
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../api';

export const NEW = 'new';

const EDITORS = { providers: 'EditProvider', wines: 'EditWine', offerings: 'EditOffering' };
const TYPING_PAUSE_MS = 200;

export const recordPath = (kind, id) => `/console/${kind}/${encodeURIComponent(id)}`;

export function useRecordSearch(kind, { q, ...filters }, { enabled } = {}) {
  const [settled, setSettled] = useState(q);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(q), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  const params = { ...filters, q: settled };
  return useQuery({
    queryKey: ['console', kind, 'search', params],
    queryFn: () => api.get(`/console/${kind}`, params),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
}

// Never from an old cache: a form that began on a stale revision could not be saved.
export const useRecord = (kind, id) =>
  useQuery({
    queryKey: ['console', kind, 'record', id],
    queryFn: () => api.get(recordPath(kind, id)),
    enabled: Boolean(id) && id !== NEW,
    gcTime: 0,
  });

export function useOpenEditor() {
  const navigation = useNavigation();
  return (kind, id, params) => navigation.push(EDITORS[kind], { id, ...params });
}
