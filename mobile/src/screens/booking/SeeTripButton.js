import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';

export function SeeTripButton({ variant }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      title={t('seeTrip')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Trip' })}
    />
  );
}
