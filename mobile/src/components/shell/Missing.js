import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '../ui';

/** For a link that leads nowhere, or to a record that has left the catalog. */
export function Missing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Placeholder icon="compass-outline" title={t('notFound.title')} message={t('notFound.message')}>
      <Button title={t('notFound.home')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
    </Placeholder>
  );
}
