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

// Every mounted screen asks, so each answer is built once and lives as long as what it was built from.
const matcherFor = memoize((catalog) =>
  memoize((profile) => memoize((ratings) => createMatcher(catalog, { profile, ratings }))),
);
const NO_RATINGS = [];

const matchesFor = memoize((catalog) =>
  memoize((mine) =>
    memoize((party) => {
      const companions = party.map(({ id, name, profile }) => ({
        id,
        name,
        matcher: matcherFor(catalog)(profile)(NO_RATINGS),
      }));
      return { ...createMatches(catalog, [{ id: 'me', name: null, matcher: mine }, ...companions]), mine };
    }),
  ),
);

/**
 * `createMatches` for whoever the app is choosing for. Among a match's `tasters` my own name is null. `mine` is my
 * own matcher, whatever the switch says.
 */
export function useMatches() {
  const catalog = useCatalog();
  const profile = useTasteProfile().data ?? BLANK_PROFILE;
  const ratings = useMyRatings();
  const party = useParty();
  return catalog ? matchesFor(catalog)(matcherFor(catalog)(profile)(ratings))(party) : NO_MATCHES;
}
