import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { preloadSheet } from '../../components/explore/Sheet';
import { Loaded, Screen } from '../../components/ui';
import { GestureRoot } from '../../lib/GestureRoot';
import { useCatalogQuery } from '../../data/catalog';
import { Explorer } from './Explorer';
import { useDeferredFilterFacts } from './useFilterFacts';

const MAP_FIRST_MS = 400;

function preloadSheetSoon() {
  const timer = setTimeout(preloadSheet, MAP_FIRST_MS);
  return () => clearTimeout(timer);
}

export default function ExplorerTab() {
  const { t } = useTranslation('explore');
  const catalog = useCatalogQuery();
  const known = useDeferredFilterFacts(catalog.data);
  // Not `memo`, inside which React 19.2 never updates an effect event.
  const explorer = useMemo(() => <Explorer known={known} />, [known]);
  useFocusEffect(preloadSheetSoon);
  return catalog.data ? (
    <GestureRoot style={styles.fill}>{explorer}</GestureRoot>
  ) : (
    <Screen wide title={t('titles.explore')}>
      <Loaded query={catalog} />
    </Screen>
  );
}

const styles = { fill: { flex: 1 } };
