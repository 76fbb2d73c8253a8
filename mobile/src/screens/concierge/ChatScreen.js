import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Loaded, Screen } from '../../components/ui';
import { Conversation } from './Conversation';

export function ChatScreen() {
  const { t } = useTranslation('concierge');
  const query = useQuery({ queryKey: ['thread'], queryFn: () => api.post('/threads') });
  return (
    <Screen title={t('titles.chat')} scroll={false}>
      <Loaded query={query}>{({ thread }) => <Conversation thread={thread} />}</Loaded>
    </Screen>
  );
}
