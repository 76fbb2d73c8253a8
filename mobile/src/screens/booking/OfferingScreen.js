import { useTranslation } from 'react-i18next';
import { isStay } from '#core/booking/terms.js';
import { WineCard, WineryCard } from '../../components/catalog/cards';
import { PlaceArt } from '../../components/catalog/PlaceArt';
import { Button, Card, Fact, Row, Screen, Section, Stack, Tag, Text } from '../../components/ui';
import { formatDuration, formatPrice, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useMatches } from '../../stores/matches';
import { WithOffering } from './WithOffering';

export function OfferingScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const matches = useMatches();
  const footer = (
    <Button title={t('book')} disabled={offline} onPress={() => navigation.push('Book', { id: params.id })} />
  );

  return (
    <WithOffering id={params.id} title={t('titles.offering')}>
      {(offering, provider, { wineById }) => (
        <Screen cover={<PlaceArt provider={provider} />} footer={footer}>
          <Stack gap="sm">
            <Text variant="title" level={1}>
              {offering.title}
            </Text>
            <Text color="softInk">{joinFacts(provider.name, provider.town)}</Text>
            <Row wrap>
              {offering.exclusive && <Tag tone="amber" icon="sparkles" title={t('exclusive')} />}
              {offering.tastingType && <Tag title={t(`tastingType.${offering.tastingType}`)} />}
              <Tag title={t(offering.instantBook ? 'instant' : 'onRequest')} />
            </Row>
            {Boolean(offering.description) && <Text>{offering.description}</Text>}
          </Stack>
          <Card>
            <Fact name={t('priceLine')} value={formatPrice(offering)} />
            {!isStay(offering) && <Fact name={t('lasts')} value={formatDuration(offering.durationMin)} />}
            <Fact name={t('party')} value={t('upTo', { count: offering.maxParty })} />
            <Fact name={t('freeCancellation')} value={t('hoursBefore', { count: offering.cancelHours })} />
            {offering.balloon && (
              <Fact name={t('trip:flight.launchSite')} value={offering.balloon.launchSite} />
            )}
          </Card>
          {offering.wineIds.length > 0 && (
            <Section title={t('poured')}>
              {offering.wineIds.map((id) => (
                <WineCard key={id} wine={wineById.get(id)} match={matches.forWine(wineById.get(id))} />
              ))}
            </Section>
          )}
          {provider.type === 'winery' && (
            <Section title={t('host')}>
              <WineryCard winery={provider} match={matches.forWinery(provider)} />
            </Section>
          )}
        </Screen>
      )}
    </WithOffering>
  );
}
