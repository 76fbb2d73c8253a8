import { useQuery } from '@tanstack/react-query';
import { api } from './http';
import { PUBLIC } from './queryClient';

/** Who runs the server: { name, supportEmail, privacyUrl, termsUrl }, each of which may be null. */
export const useOperator = () =>
  useQuery({ queryKey: ['operator'], queryFn: () => api.get('/operator'), meta: PUBLIC });
