import { useTranslation } from 'react-i18next';
import { WineCard, WineryCard } from '../../components/catalog/cards';
import { CrowdLine } from '../../components/home/CrowdLine';
import { Loaded, Notice, Section, Shelf, Stack } from '../../components/ui';

function wordingFor(ranking) {
  if (!ranking?.matches.personalized) return ranking ? 'anyone' : 'waiting';
  return ranking.matches.isGroup ? 'group' : 'me';
}

function Rows({ ranking: { wines, wineries, alsoLoved, matches, tallies } }) {
  const { t } = useTranslation('home');
  const lovedMatch = ({ wine, becauseOf, liked }) => ({
    band: matches.forWine(wine)?.band,
    reason: {
      key: liked ? 'home:alsoLoved.becauseLiked' : 'home:alsoLoved.becauseTried',
      values: { producer: becauseOf.producer, wine: becauseOf.name },
    },
  });
  return (
    <Stack gap="xl">
      {!wines.length && <Notice tone="neutral" icon="wine-outline" message={t('forYou.noWines')} />}
      <Shelf minor title={t('forYou.wines')}>
        {wines.map((wine) => (
          <WineCard key={wine.id} as="shelf" wine={wine} match={matches.forWine(wine)}>
            {!matches.personalized && <CrowdLine tally={tallies.get(wine.id)} />}
          </WineCard>
        ))}
      </Shelf>
      <Shelf minor title={t('alsoLoved.title')} subtitle={t('alsoLoved.subtitle')}>
        {alsoLoved.map((entry) => (
          <WineCard key={entry.wine.id} as="shelf" wine={entry.wine} match={lovedMatch(entry)} />
        ))}
      </Shelf>
      <Shelf minor title={t('forYou.wineries')}>
        {wineries.map((winery) => (
          <WineryCard key={winery.id} as="shelf" winery={winery} match={matches.forWinery(winery)} />
        ))}
      </Shelf>
    </Stack>
  );
}

export function ForYou({ query }) {
  const { t } = useTranslation('home');
  return (
    <Section
      title={t(query.data?.matches.isGroup ? 'forYou.groupTitle' : 'forYou.title')}
      subtitle={t(`forYou.about.${wordingFor(query.data)}`)}
    >
      <Loaded query={query} shape="shelf">
        {(ranking) => <Rows ranking={ranking} />}
      </Loaded>
    </Section>
  );
}
