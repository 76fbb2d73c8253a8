import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, toast } from '../../components/ui';
import { useOffline } from '../../stores/connection';

/** Opens the thread with a booking's traveller, whether or not they have written. */
export function WriteButton({ booking: { userId: travellerId } }) {
  const { t } = useTranslation('concierge');
  const navigation = useNavigation();
  const offline = useOffline();
  const opening = useMutation({
    mutationFn: () => api.post('/desk/threads', { travellerId }),
    onSuccess: ({ thread }) => navigation.navigate('DeskThread', { id: thread.id }),
    onError: (error) => toast(error.message, { tone: 'danger' }),
  });
  if (!travellerId) return null;
  return (
    <Button
      compact
      variant="quiet"
      title={t('write')}
      busy={opening.isPending}
      disabled={offline}
      onPress={() => opening.mutate()}
    />
  );
}
