// One thread's messages and its composer, for the traveller and the concierge alike.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { groupBy } from '#core/collections.js';
import { MOST_MESSAGE } from '#core/schemas/concierge.js';
import { valleyDate } from '#core/valley/time.js';
import { api } from '../../api';
import { Bubble } from '../../components/concierge/Bubble';
import {
  Button,
  Failure,
  Field,
  IconButton,
  Loaded,
  Placeholder,
  Stack,
  Text,
  useBottomClearance,
} from '../../components/ui';
import { formatDay } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { useUser } from '../../stores/session';
import { GUTTER, SPACE } from '../../theme';
import { Proposal } from './Proposal';

export const POLL_MS = 4000;

export const useSending = (thread, onSuccess) =>
  useMutation({
    mutationFn: (message) => api.post(`/threads/${thread.id}/messages`, message),
    onSuccess,
    onSettled: () => refreshQueries('messages'),
  });

function Composer({ thread }) {
  const { t } = useTranslation('concierge');
  const [body, setBody] = useState('');
  const sending = useSending(thread, () => setBody(''));
  const disabled = useOffline() || sending.isPending || !body.trim();
  const send = () => disabled || sending.mutate({ body });
  return (
    <Stack gap="sm" style={{ paddingHorizontal: GUTTER, paddingBottom: useBottomClearance() }}>
      <Failure error={sending.error} />
      <Field
        hideLabel
        label={t('message')}
        placeholder={t('message')}
        value={body}
        maxLength={MOST_MESSAGE}
        onChangeText={setBody}
        onSubmitEditing={send}
        end={<IconButton icon="send" color="amberInk" label={t('send')} disabled={disabled} onPress={send} />}
      />
    </Stack>
  );
}

export function Conversation({ thread }) {
  const { t } = useTranslation('concierge');
  const asTraveller = useUser()?.id === thread.travellerId;
  const list = useRef(null);
  const shownUpTo = useRef(0);
  const query = useInfiniteQuery({
    queryKey: ['messages', thread.id],
    queryFn: async ({ pageParam }) =>
      (await api.get(`/threads/${thread.id}/messages`, { before: pageParam })).messages,
    initialPageParam: null,
    getNextPageParam: ([oldest]) => (oldest?.position > 1 ? oldest.position : undefined),
    refetchInterval: useIsFocused() && POLL_MS,
    staleTime: 0,
  });
  const messages = [...(query.data?.pages ?? [])].reverse().flat();

  function followNewest() {
    const newest = messages.at(-1)?.position ?? 0;
    if (newest > shownUpTo.current) list.current?.scrollToEnd({ animated: false });
    shownUpTo.current = newest;
  }

  const day = ([date, sent]) => (
    <Stack key={date} gap="sm">
      <Text variant="eyebrow" color="faintInk" centered>
        {formatDay(date)}
      </Text>
      {sent.map((message) => (
        <Stack key={message.id} gap="sm">
          {Boolean(message.body) && (
            <Bubble message={message} mine={asTraveller === (message.senderId === thread.travellerId)} />
          )}
          {message.proposalState && <Proposal message={message} answerable={asTraveller} />}
        </Stack>
      ))}
    </Stack>
  );

  return (
    <Stack grow>
      <ScrollView
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        onContentSizeChange={followNewest}
      >
        {query.hasNextPage && (
          <Button compact variant="quiet" title={t('earlier')} onPress={() => query.fetchNextPage()} />
        )}
        <Loaded query={query}>
          {() =>
            messages.length ? (
              [...groupBy(messages, ({ sentAt }) => valleyDate(Date.parse(sentAt)))].map(day)
            ) : (
              <Placeholder icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.message')} />
            )
          }
        </Loaded>
      </ScrollView>
      <Composer thread={thread} />
    </Stack>
  );
}

const styles = { messages: { padding: GUTTER, gap: SPACE.lg } };
