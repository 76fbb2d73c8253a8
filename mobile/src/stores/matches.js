import { useMemo } from 'react';
import { bandOf } from '#core/taste/bands.js';
import { createMatcher } from '#core/taste/matcher.js';
import { useCatalog } from './catalog';
import { useTasteProfile } from './palate';
import { useMyRatings } from './ratings';

const NO_MATCHES = { personalized: false, isGroup: false, forWine: () => null, forWinery: () => null };

const matchOf = (score) => (score === null ? null : { score, band: bandOf(score) });

/** How wines and wineries suit whoever the app is choosing for. Each match is { score, band, reason }, or null. */
export function useMatches() {
  const catalog = useCatalog();
  const profile = useTasteProfile().data;
  const ratings = useMyRatings();
  return useMemo(() => {
    if (!catalog) return NO_MATCHES;
    const matcher = createMatcher(catalog, { profile, ratings });
    return {
      personalized: matcher.personalized,
      isGroup: false,
      forWine: (wine) => matchOf(matcher.wineScore(wine)),
      forWinery: (winery) => matchOf(matcher.wineryScore(winery)),
    };
  }, [catalog, profile, ratings]);
}
