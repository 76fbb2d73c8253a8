import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { wineRowMatches } from '#core/recommend/cards.js';
import { tastingsPouring } from '#core/wine/tastings.js';
import { similarWines } from '#core/wine/similar.js';
import { vintagesOf } from '#core/wine/vintages.js';
import { compareLevels } from '#core/wine/breakdown.js';
import { OfferingCard, WineCard, WineryCard } from '../../components/catalog/cards';
import { WineArt } from '../../components/catalog/WineArt';
import { GroupVerdict } from '../../components/taste/GroupVerdict';
import { Card, ChipGroup, Deferred, Screen, Section, Shelf, Text } from '../../components/ui';
import { LevelTracks } from '../../components/wine/LevelTracks';
import { WhyThisMatch } from '../../components/wine/WhyThisMatch';
import { useMatches } from '../../data/matches';
import { CatalogRecord } from './CatalogRecord';
import { MyRating } from '../ratings/MyRating';
import { QuizInvitation } from './QuizInvitation';
import { RefusedRatings } from '../ratings/RefusedRatings';
import { WineHeading } from './WineHeading';

function Vintages({ wine, catalog }) {
  const { t } = useTranslation('wine');
  const navigation = useNavigation();
  const vintages = vintagesOf(catalog, wine);
  if (vintages.length < 2) return null;
  return (
    <ChipGroup
      hideLabel
      label={t('wine.vintages')}
      options={vintages.map(({ id, vintage }) => ({
        value: id,
        title: String(vintage ?? t('wine.noVintage')),
      }))}
      value={wine.id}
      onChange={(id) => navigation.setParams({ id })}
    />
  );
}

function Character({ wine, personalized }) {
  const { t } = useTranslation('wine');
  return (
    <Section title={t('wine.character')}>
      <Card>
        <LevelTracks levels={compareLevels(wine, null)} varietal={wine.varietal} />
      </Card>
      {!personalized && <QuizInvitation title={t('wine.quiz')} caption={t('quizHint')} />}
    </Section>
  );
}

function WhereToTaste({ wine, winery, catalog }) {
  const { t } = useTranslation('wine');
  const tastings = tastingsPouring(catalog, wine);
  return (
    <Section title={t('wine.where')}>
      {tastings.map((offering) => (
        <OfferingCard
          key={offering.id}
          offering={offering}
          provider={catalog.providerById.get(offering.providerId)}
        />
      ))}
      {!tastings.length && <Text color="softInk">{t(winery ? 'wine.askAtWinery' : 'wine.notPoured')}</Text>}
      {!tastings.length && winery && <WineryCard winery={winery} />}
    </Section>
  );
}

function WinePage({ wine, catalog }) {
  const { t } = useTranslation('wine');
  const { mine, isGroup, forWine } = useMatches();
  const match = mine.wineMatch(wine);
  const groupMatch = isGroup && forWine(wine);
  const winery = catalog.providerById.get(wine.wineryId);
  const similar = useMemo(() => similarWines(catalog, wine, mine.warningOf), [catalog, wine, mine]);
  const similarMatches = isGroup ? similar.map(forWine) : wineRowMatches(similar, mine);
  return (
    <Screen title={wineTitle(wine)} cover={<WineArt wine={wine} large />}>
      <WineHeading wine={wine} winery={winery} match={match}>
        <Vintages wine={wine} catalog={catalog} />
      </WineHeading>
      <RefusedRatings wineIds={[wine.id]} />
      <MyRating key={wine.id} wine={wine} />
      {Boolean(wine.tastingNotes) && (
        <Section title={t('wine.tastingNotes')}>
          <Text>{wine.tastingNotes}</Text>
        </Section>
      )}
      {match ? (
        <WhyThisMatch wine={wine} matcher={mine} />
      ) : (
        <Character wine={wine} personalized={mine.personalized} />
      )}
      <Deferred>
        {groupMatch && <GroupVerdict match={groupMatch} />}
        <WhereToTaste wine={wine} winery={winery} catalog={catalog} />
        <Shelf title={t('wine.similar')} subtitle={t('wine.similarNote')}>
          {similar.map((other, index) => (
            <WineCard key={other.id} as="shelf" wine={other} match={similarMatches[index]} />
          ))}
        </Shelf>
      </Deferred>
    </Screen>
  );
}

export function WineScreen({ route }) {
  const { t } = useTranslation('wine');
  return (
    <CatalogRecord title={t('titles.wine')} find={(catalog) => catalog.wineById.get(route.params.id)}>
      {(wine, catalog) => <WinePage wine={wine} catalog={catalog} />}
    </CatalogRecord>
  );
}
