import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tastingTypesOf } from '#core/catalog/catalog.js';
import { tastingsAt, inOrderOfMatch } from '#core/wine/tastings.js';
import { WineCard } from '../../components/catalog/cards';
import { GroupPours } from '../../components/taste/GroupPours';
import { Button, Deferred, Notice, Row, Screen, Section, Stack, Tag, Text } from '../../components/ui';
import { Amenities } from '../../components/wine/Amenities';
import { PhotoCover } from '../../components/wine/PhotoCover';
import { TastingCard } from '../../components/wine/TastingCard';
import { WineryMatch } from '../../components/wine/WineryMatch';
import { joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useMatches } from '../../data/matches';
import { OfferBar, OfferWhen } from '../booking/OfferBar';
import { useOffers } from '../booking/useOffers';
import { WalkInButton } from '../ratings/WalkInButton';
import { CatalogRecord } from './CatalogRecord';
import { QuizInvitation } from './QuizInvitation';
import { WineryHeading } from './WineryHeading';

const WINES_AT_FIRST = 6;

function About({ winery: { description, isPartner }, tastingTypes }) {
  const { t } = useTranslation('wine');
  if (!description && !tastingTypes.length && !isPartner) return null;
  return (
    <Stack>
      {Boolean(description) && <Text>{description}</Text>}
      <Row wrap>
        {isPartner && <Tag tone="amber" icon="ribbon-outline" title={t('winery.partner')} />}
        {tastingTypes.map((type) => (
          <Tag key={type} title={t(`tastingType.${type}`)} />
        ))}
      </Row>
    </Stack>
  );
}

function WineList({ ranked, matches: { personalized, isGroup } }) {
  const { t } = useTranslation('wine');
  const [whole, setWhole] = useState(false);
  if (!ranked.length) return null;
  const shown = whole ? ranked : ranked.slice(0, WINES_AT_FIRST);
  return (
    <Section
      title={t('winery.wines')}
      subtitle={personalized && t(isGroup ? 'match:group.winesInOrder' : 'winery.winesInOrder')}
    >
      {shown.map(({ wine, match }) => (
        <WineCard
          key={wine.id}
          wine={wine}
          caption={joinFacts(t(`style.${wine.style}`), wine.varietal)}
          match={match}
        />
      ))}
      {shown.length < ranked.length && (
        <Button
          variant="secondary"
          title={t('winery.allWines', { total: ranked.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

function WineryPage({ winery, catalog, params }) {
  const { t } = useTranslation('wine');
  const offline = useOffline();
  const matches = useMatches();
  const wines = catalog.winesOf(winery.id);
  const ranked = inOrderOfMatch(wines, matches.forWine);
  const tastings = tastingsAt(catalog, winery, matches);
  const offers = useOffers(catalog, winery, params);
  const [first] = offers.offers;
  const match = matches.isGroup && first ? matches.forTasting(first.offering) : matches.forWinery(winery);
  return (
    <Screen
      title={winery.name}
      cover={<PhotoCover provider={winery} />}
      footer={first && <OfferBar offer={first} offers={offers} />}
    >
      <WineryHeading
        winery={winery}
        wines={wines}
        offerings={catalog.offeringsOf(winery.id)}
        onShowOnMap={offers.showOnMap}
      />
      {match &&
        (match.isGroup ? <GroupPours match={match} /> : <WineryMatch match={match} ranked={ranked} />)}
      <WalkInButton winery={winery} />
      <About winery={winery} tastingTypes={tastingTypesOf(catalog, winery)} />
      <Deferred>
        <Section title={t('winery.tastings')}>
          {tastings.map((tasting) => {
            const offer = offers.offerOf(tasting.offering);
            return (
              <TastingCard
                key={tasting.offering.id}
                {...tasting}
                offline={offline}
                onOpen={() => offers.openTasting(offer)}
                onBook={() => offers.book(offer)}
              >
                <OfferWhen offer={offer} offers={offers} />
              </TastingCard>
            );
          })}
          {!first && (
            <Notice
              tone="neutral"
              icon="calendar-outline"
              title={t('winery.noTastings')}
              message={t(winery.phone ? 'winery.noTastingsCall' : 'winery.noTastingsAsk', {
                phone: winery.phone,
              })}
            />
          )}
        </Section>
        {!matches.mine.personalized && wines.length > 0 && (
          <QuizInvitation title={t('winery.quiz')} caption={t('quizHint')} />
        )}
        <WineList ranked={ranked} matches={matches} />
        {winery.amenities.length > 0 && (
          <Section title={t('winery.amenities')}>
            <Amenities amenities={winery.amenities} />
          </Section>
        )}
        {catalog.fictional && (
          <Text variant="caption" color="faintInk" centered>
            {t('fictional')}
          </Text>
        )}
      </Deferred>
    </Screen>
  );
}

export function WineryScreen({ route }) {
  const { t } = useTranslation('wine');
  const find = (catalog) => catalog.wineries.find(({ id }) => id === route.params.id);
  return (
    <CatalogRecord title={t('titles.winery')} find={find}>
      {(winery, catalog) => (
        <WineryPage key={winery.id} winery={winery} catalog={catalog} params={route.params} />
      )}
    </CatalogRecord>
  );
}
