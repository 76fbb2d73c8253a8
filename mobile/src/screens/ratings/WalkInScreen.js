import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineUpOf, visitToday } from '#core/trip/table.js';
import { Icon, Stack, Tap, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { SPACE } from '../../theme';
import { CatalogRecord } from '../wine/CatalogRecord';
import { RateVisitPage } from './RateVisitPage';

// Not chips, which would cut a long title short.
function TastingChoice({ label, options, value, onChange }) {
  return (
    <Stack gap="none" role="radiogroup" aria-label={label}>
      <Text variant="label" color="softInk">
        {label}
      </Text>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            haptic="select"
            pressedScale={0.985}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              color={chosen ? 'amberInk' : 'fieldLine'}
            />
            <Text style={styles.title}>{option.title}</Text>
          </Tap>
        );
      })}
    </Stack>
  );
}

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
        <TastingChoice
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

const styles = {
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flexShrink: 1 },
};
