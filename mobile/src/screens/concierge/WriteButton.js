import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useOpenThread } from '../../data/desk';

/** Opens the thread with a booking's traveler, whether or not they have written. */
export function WriteButton({ booking: { userId: travellerId } }) {
  const { t } = useTranslation('concierge');
  const navigation = useNavigation();
  const offline = useOffline();
  const openThread = useOpenThread({
    onSuccess: (thread) => navigation.navigate('DeskThread', { id: thread.id }),
    onError: (error) => toast(error.message, { tone: 'danger' }),
  });
  if (!travellerId) return null;
  return (
    <Button
      compact
      variant="quiet"
      title={t('write')}
      busy={openThread.isPending}
      disabled={offline}
      onPress={() => openThread.mutate(travellerId)}
    />
  );
}
