import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/ui';
import { useItinerary } from '../../stores/trip';
import { Conversation } from './Conversation';
import { useOwnThread } from './useOwnThread';

export function ChatScreen() {
  const { t } = useTranslation('concierge');
  const query = useOwnThread();
  const items = useItinerary().data ?? [];
  return (
    <Screen title={t('titles.chat')} scroll={false}>
      <Loaded query={query}>{({ thread }) => <Conversation thread={thread} items={items} />}</Loaded>
    </Screen>
  );
}
