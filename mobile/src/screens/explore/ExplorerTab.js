import { useFocusEffect } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { preloadSheet } from '../../components/explore/Sheet';
import { Loaded, Screen } from '../../components/ui';
import { GestureRoot } from '../../lib/GestureRoot';
import { useCatalogQuery } from '../../data/catalog';
import { Explorer } from './Explorer';
import { useFilterFacts } from './useFilterFacts';

const MAP_FIRST_MS = 400;

function preloadSheetSoon() {
  const timer = setTimeout(preloadSheet, MAP_FIRST_MS);
  return () => clearTimeout(timer);
}

export default function ExplorerTab() {
  const { t } = useTranslation('explore');
  const catalog = useCatalogQuery();
  // These are changed on other screens, which should not wait for this one to follow.
  const known = useDeferredValue(useFilterFacts(catalog.data));
  useFocusEffect(preloadSheetSoon);
  return known.catalog ? (
    <GestureRoot style={styles.fill}>
      <Explorer known={known} />
    </GestureRoot>
  ) : (
    <Screen wide title={t('titles.explore')}>
      <Loaded query={catalog} />
    </Screen>
  );
}

const styles = { fill: { flex: 1 } };
