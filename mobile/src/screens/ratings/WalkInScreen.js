import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineUpOf, visitToday } from '#core/trip/table.js';
import { ChipGroup } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { CatalogRecord } from '../wine/CatalogRecord';
import { RateVisitPage } from './RateVisitPage';

function WalkIn({ winery, catalog }) {
  const { t } = useTranslation('ratings');
  const [chosenId, setChosenId] = useState(null);
  const tastings = catalog.offeringsOf(winery.id).filter(({ wineIds }) => wineIds.length);
  const chosen = tastings.find(({ id }) => id === chosenId);
  const lineUp = chosen ? lineUpOf(catalog, chosen) : { wines: catalog.winesOf(winery.id), listed: false };
  const visit = visitToday(winery, useNow());
  return (
    <RateVisitPage title={t('titles.walkIn')} subtitle={winery.name} lineUp={lineUp} visit={visit}>
      {tastings.length > 0 && (
        <ChipGroup
          label={t('walkIn.which')}
          options={[
            { value: null, title: t('walkIn.all') },
            ...tastings.map(({ id, title }) => ({ value: id, title })),
          ]}
          value={chosen?.id ?? null}
          onChange={setChosenId}
        />
      )}
    </RateVisitPage>
  );
}

/** Takes a winery's id. */
export function WalkInScreen({ route }) {
  const { t } = useTranslation('ratings');
  const find = (catalog) => catalog.wineries.find(({ id }) => id === route.params.id);
  return (
    <CatalogRecord title={t('titles.walkIn')} find={find}>
      {(winery, catalog) => <WalkIn winery={winery} catalog={catalog} />}
    </CatalogRecord>
  );
}
