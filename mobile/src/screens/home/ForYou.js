import { useTranslation } from 'react-i18next';
import { wineRowMatches, wineryRowMatches } from '#core/recommend/cards.js';
import { suits } from '#core/taste/bands.js';
import { variedReasons } from '#core/taste/reasons.js';
import { OfferingCard, WineCard, WineryCard } from '../../components/catalog/cards';
import { CrowdLine } from '../../components/home/CrowdLine';
import { Deferred, Loaded, Notice, Section, Shelf, Stack } from '../../components/ui';

function wordingFor(ranking) {
  if (!ranking?.matches.personalized) return ranking ? 'anyone' : 'waiting';
  return ranking.matches.isGroup ? 'group' : 'me';
}

function AlsoLoved({ entries, matcher }) {
  const { t } = useTranslation('home');
  const reasons = variedReasons(
    entries.map(({ wine, becauseOf, liked }) => [
      {
        key: liked ? 'home:alsoLoved.becauseLiked' : 'home:alsoLoved.becauseTried',
        values: { producer: becauseOf.producer, wine: becauseOf.name },
      },
      ...(suits(matcher.bandedWine(wine)) ? matcher.reasonsFor(wine) : []),
    ]),
  );
  return (
    <Shelf minor title={t('alsoLoved.title')} subtitle={t('alsoLoved.subtitle')}>
      {entries.map(({ wine }, index) => (
        <WineCard
          key={wine.id}
          as="shelf"
          wine={wine}
          match={{ ...matcher.wineMatch(wine), reason: reasons[index] }}
        />
      ))}
    </Shelf>
  );
}

function MyWineries({ catalog, wineries, matches }) {
  const { t } = useTranslation('home');
  const wineryMatches = wineryRowMatches(catalog, wineries, matches);
  return (
    <Shelf minor title={t('forYou.wineries')}>
      {wineries.map((winery, index) => (
        <WineryCard key={winery.id} as="shelf" winery={winery} match={wineryMatches[index]} />
      ))}
    </Shelf>
  );
}

function MyRows({ ranking: { catalog, wines, wineries, alsoLoved, matches, tallies } }) {
  const { t } = useTranslation('home');
  const wineMatches = wineRowMatches(wines, matches.mine);
  return (
    <Stack gap="xl">
      {!wines.length && <Notice tone="neutral" icon="wine-outline" message={t('forYou.noWines')} />}
      <Shelf minor title={t('forYou.wines')}>
        {wines.map((wine, index) => (
          <WineCard key={wine.id} as="shelf" wine={wine} match={wineMatches[index]}>
            {!matches.personalized && <CrowdLine tally={tallies.get(wine.id)} />}
          </WineCard>
        ))}
      </Shelf>
      <Deferred>
        <AlsoLoved entries={alsoLoved} matcher={matches.mine} />
        <MyWineries {...{ catalog, wineries, matches }} />
      </Deferred>
    </Stack>
  );
}

function OurRows({ ranking: { wines, wineries, matches } }) {
  const { t } = useTranslation('home');
  return (
    <Stack gap="xl">
      {!wineries.length && <Notice tone="neutral" icon="people-outline" message={t('forYou.noTastings')} />}
      <Shelf minor title={t('forYou.tastings')} subtitle={t('forYou.tastingsNote')}>
        {wineries.map((winery) => {
          const match = matches.forWinery(winery);
          return match.offering ? (
            <OfferingCard
              key={winery.id}
              as="shelf"
              offering={match.offering}
              provider={winery}
              match={match}
            />
          ) : (
            <WineryCard key={winery.id} as="shelf" winery={winery} match={match} />
          );
        })}
      </Shelf>
      <Deferred>
        <Shelf minor title={t('forYou.sharedWines')}>
          {wines.map((wine) => (
            <WineCard key={wine.id} as="shelf" wine={wine} match={matches.forWine(wine)} />
          ))}
        </Shelf>
      </Deferred>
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
        {(ranking) =>
          ranking.matches.isGroup ? (
            <OurRows ranking={ranking} />
          ) : (
            <MyRows key={wordingFor(ranking)} ranking={ranking} />
          )
        }
      </Loaded>
    </Section>
  );
}
