import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function PrivacyLink() {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  return <Button compact variant="quiet" title={t('title')} onPress={() => navigation.navigate('Privacy')} />;
}
