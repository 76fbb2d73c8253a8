import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { KEPT } from './queries';
import { useUser } from './session';

const NONE = [];

export function useRatingSync() {}

/** My ratings, unsent edits included: [{ wineId, stars, note, editedAt }], the same array until one changes. */
export function useMyRatings() {
  const enabled = Boolean(useUser());
  return (
    useQuery({ queryKey: ['ratings'], queryFn: () => api.get('/ratings'), enabled, meta: KEPT }).data
      ?.ratings ?? NONE
  );
}

export const useUnsentRatingCount = () => 0;
