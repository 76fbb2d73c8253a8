import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Loaded, Screen } from '../../components/ui';
import { useCatalogQuery } from '../../stores/catalog';
import { Explorer } from './Explorer';

export default function ExplorerTab() {
  const { t } = useTranslation('explore');
  const catalog = useCatalogQuery();
  // The gesture root is here and not around the app, so that the first screen does not wait for its code.
  return catalog.data ? (
    <GestureHandlerRootView>
      <Explorer catalog={catalog.data} />
    </GestureHandlerRootView>
  ) : (
    <Screen wide title={t('titles.explore')}>
      <Loaded query={catalog} />
    </Screen>
  );
}
