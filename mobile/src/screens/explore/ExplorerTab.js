import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { preloadSheet } from '../../components/explore/Sheet';
import { Loaded, Screen } from '../../components/ui';
import { GestureRoot } from '../../lib/GestureRoot';
import { useCatalogQuery } from '../../data/catalog';
import { Explorer } from './Explorer';

const MAP_FIRST_MS = 400;

export default function ExplorerTab() {
  const { t } = useTranslation('explore');
  const catalog = useCatalogQuery();
  useEffect(() => {
    const timer = setTimeout(preloadSheet, MAP_FIRST_MS);
    return () => clearTimeout(timer);
  }, []);
  return catalog.data ? (
    <GestureRoot style={styles.fill}>
      <Explorer catalog={catalog.data} />
    </GestureRoot>
  ) : (
    <Screen wide title={t('titles.explore')}>
      <Loaded query={catalog} />
    </Screen>
  );
}

const styles = { fill: { flex: 1 } };
