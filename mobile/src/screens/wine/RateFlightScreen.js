import { useTranslation } from 'react-i18next';
import { winesWithIds } from '#core/wine/flights.js';
import { Button, Placeholder, Screen, Text } from '../../components/ui';
import { joinFacts } from '../../lib/format';
import { useBookings } from '../../stores/trip';
import { SuggestionCard } from '../taste/SuggestionCard';
import { Absent } from '../trip/Absent';
import { CatalogRecord } from './CatalogRecord';
import { FlightCard } from './FlightCard';

function listedTasting(catalog, id) {
  const offering = catalog.offeringById.get(id);
  return offering && { ...offering, providerName: catalog.providerById.get(offering.providerId).name };
}

/** Takes an offering's id. With `?bookingId=`, the wines are those that were booked, whatever became of the offering. */
export function RateFlightScreen({ route, navigation }) {
  const { t } = useTranslation('wine');
  const title = t('titles.rateFlight');
  const { id, bookingId } = route.params;
  const bookings = useBookings();
  const booking = bookings.data?.find((candidate) => candidate.id === bookingId);
  if (bookingId && !booking) return <Absent title={title} query={bookings} />;
  return (
    <CatalogRecord title={title} find={(catalog) => booking ?? listedTasting(catalog, id)}>
      {({ title: tasting, providerName, wineIds }, catalog) => (
        <Screen
          title={title}
          subtitle={joinFacts(tasting, providerName)}
          footer={<Button title={t('done')} onPress={navigation.goBack} />}
        >
          {winesWithIds(catalog, wineIds).length ? (
            <Text color="softInk">{t('flight.hint')}</Text>
          ) : (
            <Placeholder icon="wine-outline" title={t('flight.noWines')} message={t('flight.noWinesHint')}>
              <Button
                variant="secondary"
                title={t('findWine')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
              />
            </Placeholder>
          )}
          <FlightCard wineIds={wineIds} />
          <SuggestionCard />
        </Screen>
      )}
    </CatalogRecord>
  );
}
