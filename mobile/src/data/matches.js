import i18next from 'i18next';
import { groupBy, memoize } from '#core/collections.js';
import { suits } from '#core/taste/bands.js';
import { createGroupMatcher } from '#core/taste/group.js';
import { createMatcher } from '#core/taste/matcher.js';
import { BLANK_PROFILE } from '#core/taste/palate.js';
import { joinWords } from '../lib/words';
import { useUser } from '../stores/session';
import { useCatalog } from './catalog';
import { useParty } from './companions';
import { useTasteProfile } from './palate';
import { useMyRatings } from './ratings';

const NO_MATCHES = {
  personalized: false,
  isGroup: false,
  mine: null,
  forWine: () => null,
  forWinery: () => null,
};

const reasonOf = (key, values) => ({ key: `taste:group.${key}`, values });
const namesOf = (pours) => joinWords(pours.map(({ name }) => name ?? i18next.t('taste:group.you')));

function wineReason({ pours }) {
  const suited = pours.filter(({ score }) => suits(score));
  if (suited.length === pours.length && pours.length > 1) return reasonOf('suitsAll');
  return suited.length ? reasonOf('suitsSome', { names: namesOf(suited) }) : reasonOf('suitsNone');
}

function wineryReason({ pours, worstPour }) {
  if (worstPour.band === 'stretch') return reasonOf('littleFor', { names: namesOf([worstPour]) });
  const glasses = [...groupBy(pours, ({ wine }) => wine.varietal)].map(([varietal, drinkers]) =>
    i18next.t('taste:group.glass', { varietal, names: namesOf(drinkers) }),
  );
  return reasonOf('pours', { glasses: glasses.join(i18next.t('taste:list.between')) });
}

const explained = (matchOf, explain) =>
  memoize((record) => {
    const match = matchOf(record);
    return match && { ...match, reason: explain(match) };
  });

function groupMatches(catalog, mine, party) {
  const group = createGroupMatcher(catalog, [
    ...(mine.personalized ? [{ id: 'me', name: null, matcher: mine }] : []),
    ...party.map(({ id, name, profile }) => ({ id, name, matcher: createMatcher(catalog, { profile }) })),
  ]);
  return {
    personalized: true,
    isGroup: true,
    mine,
    forWine: explained(group.wineMatch, wineReason),
    forWinery: explained(group.wineryMatch, wineryReason),
  };
}

// Every mounted screen asks, so each answer is built once and lives as long as what it was built from.
const matchesFor = memoize((catalog) =>
  memoize((profile) =>
    memoize((ratings) => {
      const mine = createMatcher(catalog, { profile, ratings });
      const alone = {
        personalized: mine.personalized,
        isGroup: false,
        mine,
        forWine: memoize(mine.wineMatch),
        forWinery: memoize(mine.wineryMatch),
      };
      const together = memoize((party) => groupMatches(catalog, mine, party));
      return (party) => (party?.length ? together(party) : alone);
    }),
  ),
);

/**
 * How wines and wineries suit whoever the app is choosing for. Each match is { score, band, reason }, or null;
 * a group's also has `pours`, in which my own name is null. `mine` is my own matcher, whatever the switch says.
 */
export function useMatches() {
  const catalog = useCatalog();
  const profile = useTasteProfile().data ?? BLANK_PROFILE;
  const ratings = useMyRatings();
  const party = useParty();
  const user = useUser();
  return catalog ? matchesFor(catalog)(profile)(ratings)(user ? party : null) : NO_MATCHES;
}
