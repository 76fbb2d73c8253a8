import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/ui';
import { useOwnThread } from '../../data/threads';

/** Opens the chat, and stands out while a reply is unread. */
export function ChatButton() {
  const { t } = useTranslation('concierge');
  const navigation = useNavigation();
  const count = useOwnThread().data?.thread.unread;
  const open = () => navigation.navigate('Chat');
  return count ? (
    <Button compact icon="chatbubbles" title={t('unread', { count })} onPress={open} />
  ) : (
    <IconButton icon="chatbubbles-outline" label={t('titles.chat')} onPress={open} />
  );
}
