import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';
import { useItinerary } from '../../data/trip';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { Conversation } from './Conversation';
import { useOwnThread } from '../../data/threads';

export function ChatScreen() {
  const { t } = useTranslation('concierge');
  const query = useOwnThread();
  const items = useItinerary().data ?? [];
  if (!query.data) return <MissingRecord title={t('titles.chat')} query={query} />;
  return (
    <Screen title={t('titles.chat')} scroll={false}>
      <Conversation thread={query.data.thread} items={items} />
    </Screen>
  );
}
