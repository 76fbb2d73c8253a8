import { useTranslation } from 'react-i18next';
import { winesWithIds } from '#core/wine/tastings.js';
import { Button, Placeholder, Screen, Text } from '../../components/ui';
import { joinFacts } from '../../lib/format';
import { useBookings } from '../../data/trip';
import { SuggestionCard } from '../taste/SuggestionCard';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { CatalogRecord } from '../wine/CatalogRecord';
import { RateWinesCard } from './RateWinesCard';

function listedTasting(catalog, id) {
  const offering = catalog.offeringById.get(id);
  return offering && { ...offering, providerName: catalog.providerById.get(offering.providerId).name };
}

/** Takes an offering's id. With `?bookingId=`, the wines are those that were booked, whatever became of the offering. */
export function RateTastingScreen({ route, navigation }) {
  const { t } = useTranslation('ratings');
  const title = t('titles.rateTasting');
  const { id, bookingId } = route.params;
  const bookings = useBookings();
  const booking = bookings.data?.find((candidate) => candidate.id === bookingId);
  if (bookingId && !booking) return <MissingRecord title={title} query={bookings} />;
  return (
    <CatalogRecord title={title} find={(catalog) => booking ?? listedTasting(catalog, id)}>
      {({ title: tasting, providerName, wineIds }, catalog) => (
        <Screen
          title={title}
          subtitle={joinFacts(tasting, providerName)}
          footer={<Button title={t('done')} onPress={navigation.goBack} />}
        >
          {winesWithIds(catalog, wineIds).length ? (
            <Text color="softInk">{t('rateWines.hint')}</Text>
          ) : (
            <Placeholder
              icon="wine-outline"
              title={t('rateWines.noWines')}
              message={t('rateWines.noWinesHint')}
            >
              <Button
                variant="secondary"
                title={t('findWine')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
              />
            </Placeholder>
          )}
          <RateWinesCard wineIds={wineIds} />
          <SuggestionCard />
        </Screen>
      )}
    </CatalogRecord>
  );
}
