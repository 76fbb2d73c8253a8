import { createContext, use, useDeferredValue, useMemo } from 'react';
import { buildCatalog } from '#core/catalog/catalog.js';
import { memoize } from '#core/collections.js';
import { createMatcher } from '#core/taste/matcher.js';
import { createMatches } from '#core/taste/matches.js';
import { BLANK_PROFILE } from '#core/taste/palate.js';
import { useCatalog } from './catalog';
import { useParty } from './companions';
import { useTasteProfile } from './palate';
import { useMyRatings } from './ratings';

const NO_MATCHES = {
  ...createMatches(buildCatalog({ providers: [], wines: [], offerings: [] }), []),
  mine: null,
};

// A function of the catalog, since a screen can see a new catalog a moment before the provider would.
const Matches = createContext();

// Kept while the switch goes between Me and Us.
const companionMatcher = memoize((catalog) => memoize((profile) => createMatcher(catalog, { profile })));

function matchesOf(catalog, mine, party) {
  const companions = party.map(({ id, name, profile }) => ({
    id,
    name,
    matcher: companionMatcher(catalog)(profile),
  }));
  return { ...createMatches(catalog, [{ id: 'me', name: null, matcher: mine }, ...companions]), mine };
}

export function MatchesProvider({ children }) {
  const profile = useTasteProfile().data ?? BLANK_PROFILE;
  // A tapped star shows first, and the matches that it moves a moment later.
  const ratings = useDeferredValue(useMyRatings());
  const party = useParty();
  const myMatcher = useMemo(
    () => memoize((catalog) => createMatcher(catalog, { profile, ratings })),
    [profile, ratings],
  );
  const matchesIn = useMemo(
    () => memoize((catalog) => matchesOf(catalog, myMatcher(catalog), party)),
    [myMatcher, party],
  );
  return <Matches value={matchesIn}>{children}</Matches>;
}

/**
 * `createMatches` for whoever the app is choosing for. Among a match's `tasters` my own name is null. `mine` is my
 * own matcher, whatever the switch says.
 */
export function useMatches() {
  const catalog = useCatalog();
  return catalog ? use(Matches)(catalog) : NO_MATCHES;
}
