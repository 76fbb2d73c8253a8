import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isStay } from '#core/booking/terms.js';
import { WineCard, WineryCard } from '../../components/catalog/cards';
import { ProviderArt } from '../../components/catalog/ProviderArt';
import { TastingMatch } from '../../components/match/TastingMatch';
import { FlightGuidance, SafetySheet } from '../../components/trip/flight';
import { Button, Card, Fact, Row, Screen, Section, Stack, Tag, Text } from '../../components/ui';
import { Amenities } from '../../components/wine/Amenities';
import { formatDuration, formatPrice, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useMatches } from '../../data/matches';
import { CatalogRecord } from '../wine/CatalogRecord';
import { OfferBar } from './OfferBar';
import { useOffers } from './useOffers';

function Facts({ offering }) {
  const { t } = useTranslation('booking');
  const { balloon } = offering;
  return (
    <Card>
      <Fact name={t('priceLine')} value={formatPrice(offering)} />
      {!isStay(offering) && <Fact name={t('lasts')} value={formatDuration(offering.durationMin)} />}
      <Fact name={t('party')} value={t('upTo', { count: offering.maxParty })} />
      <Fact name={t('freeCancellation')} value={t('hoursBefore', { count: offering.cancelHours })} />
      {balloon && (
        <>
          <Fact
            name={t('trip:flight.meet')}
            value={t('beforeLiftOff', { duration: formatDuration(balloon.meetMinutesBefore) })}
          />
          <Fact name={t('trip:flight.launchSite')} value={balloon.launchSite} />
        </>
      )}
    </Card>
  );
}

function Host({ provider, offering, matches }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { params } = useRoute();
  const openWinery = () => navigation.push('Winery', { ...params, id: provider.id, tasting: offering.id });
  return (
    <Section title={t('host')}>
      {provider.type === 'winery' ? (
        <WineryCard winery={provider} match={matches.forWinery(provider)} onPress={openWinery} />
      ) : (
        <Card>
          <Stack gap="none">
            <Text variant="strong">{provider.name}</Text>
            <Text variant="caption" color="softInk">
              {joinFacts(provider.addressLine, provider.town, provider.phone)}
            </Text>
          </Stack>
          {Boolean(provider.description) && <Text color="softInk">{provider.description}</Text>}
        </Card>
      )}
      {provider.amenities.length > 0 && <Amenities amenities={provider.amenities} />}
    </Section>
  );
}

function TastingFooter({ catalog, winery, offering }) {
  const offers = useOffers(catalog, winery, { ...useRoute().params, tasting: offering.id });
  return <OfferBar offer={offers.offerOf(offering)} offers={offers} />;
}

export function OfferingScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const matches = useMatches();
  const book = () => navigation.push('Book', { id: params.id });

  return (
    <CatalogRecord title={t('titles.offering')} find={(catalog) => catalog.offeringById.get(params.id)}>
      {(offering, catalog) => {
        const { providerById, wineById } = catalog;
        const provider = providerById.get(offering.providerId);
        const match = provider.type === 'winery' && matches.forTasting(offering);
        const footer =
          provider.type === 'winery' ? (
            <TastingFooter catalog={catalog} winery={provider} offering={offering} />
          ) : (
            <Button title={t('book')} disabled={offline} onPress={book} />
          );
        return (
          <Screen title={offering.title} cover={<ProviderArt provider={provider} />} footer={footer}>
            <Stack gap="sm">
              <Text variant="title" level={1}>
                {offering.title}
              </Text>
              <Text color="softInk">{joinFacts(provider.name, provider.town)}</Text>
              <Row wrap>
                {offering.exclusive && <Tag tone="amber" icon="sparkles" title={t('exclusive')} />}
                {offering.tastingType && <Tag title={t(`tastingType.${offering.tastingType}`)} />}
                {offering.private && <Tag title={t('private')} />}
                <Tag title={t(offering.instantBook ? 'instant' : 'onRequest')} />
              </Row>
              {Boolean(offering.description) && <Text>{offering.description}</Text>}
            </Stack>
            <Stack>
              {match && (
                <Card>
                  <TastingMatch match={match} />
                </Card>
              )}
              <Facts offering={offering} />
              <FlightGuidance balloon={offering.balloon} />
            </Stack>
            {offering.wineIds.length > 0 && (
              <Section title={t('poured')}>
                {offering.wineIds.map((id) => (
                  <WineCard key={id} wine={wineById.get(id)} match={matches.forWine(wineById.get(id))} />
                ))}
              </Section>
            )}
            <Host {...{ provider, offering, matches }} />
            {offering.balloon && <SafetySheet balloon={offering.balloon} operator={provider.name} />}
          </Screen>
        );
      }}
    </CatalogRecord>
  );
}
