// Finding and opening catalog records. A `kind` is 'providers', 'wines' or 'offerings'.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecords } from '../../data/console';

export const NEW = 'new';

const EDITORS = { providers: 'EditProvider', wines: 'EditWine', offerings: 'EditOffering' };
const TYPING_PAUSE_MS = 200;

export function useRecordSearch(kind, { q, ...filters }, { enabled } = {}) {
  const [settled, setSettled] = useState(q);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(q), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  return useRecords(kind, { ...filters, q: settled }, { enabled });
}

export function useOpenEditor() {
  const navigation = useNavigation();
  return (kind, id, params) => navigation.push(EDITORS[kind], { id, ...params });
}
