import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Screen, Text } from '../../components/ui';
import { joinFacts } from '../../lib/format';
import { SuggestionCard } from '../taste/SuggestionCard';
import { CatalogRecord } from './CatalogRecord';
import { FlightCard } from './FlightCard';

export function RateFlightScreen({ route, navigation }) {
  const { t } = useTranslation('wine');
  const title = t('titles.rateFlight');
  return (
    <CatalogRecord title={title} find={(catalog) => catalog.offeringById.get(route.params.id)}>
      {({ title: tasting, providerId, wineIds }, catalog) => (
        <Screen
          title={title}
          subtitle={joinFacts(tasting, catalog.providerById.get(providerId).name)}
          footer={<Button title={t('done')} onPress={navigation.goBack} />}
        >
          {wineIds.length ? (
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
