import { useMemo } from 'react';
import { useCatalog } from '../../data/catalog';
import { useMatches } from '../../data/matches';

/** The catalog's wines, without those that my ratings or my grapes to avoid rule out. */
export function useWinesForMe() {
  const catalog = useCatalog();
  const { mine } = useMatches();
  return useMemo(() => catalog?.wines.filter((wine) => !mine.warningOf(wine)) ?? [], [catalog, mine]);
}
