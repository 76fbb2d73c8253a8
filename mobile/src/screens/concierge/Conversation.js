// One thread's messages and its composer, for the traveler and the concierge alike.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { groupBy } from '#core/collections.js';
import { valleyDate } from '#core/valley/time.js';
import { Bubble } from '../../components/concierge/Bubble';
import { Button, Failure, Loaded, Placeholder, Stack, Text } from '../../components/ui';
import { formatDay } from '../../lib/format';
import { useUser } from '../../stores/session';
import { GUTTER, SPACE, TARGET } from '../../theme';
import { Composer } from './Composer';
import { Proposal } from './Proposal';
import { useEarlierMessages, useMessages } from '../../data/threads';

/** Props for a scroller that stays at its end as it grows, unless its reader has gone back up and nothing is new. */
function useStayingAtEnd(newest) {
  const ref = useRef(null);
  const seen = useRef({ newest, offset: 0, atEnd: true }).current;
  const follow = () => {
    if (seen.atEnd || newest > seen.newest) ref.current?.scrollToEnd({ animated: false });
    seen.newest = newest;
  };
  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < TARGET;
    seen.atEnd = isNearEnd || (seen.atEnd && contentOffset.y >= seen.offset);
    seen.offset = contentOffset.y;
  };
  return { ref, onScroll, scrollEventThrottle: 100, onContentSizeChange: follow, onLayout: follow };
}

/** `items` is the traveler's itinerary, which proposals are held against. */
export function Conversation({ thread, items }) {
  const { t } = useTranslation('concierge');
  const myId = useUser()?.id;
  const asTraveller = myId === thread.travellerId;
  const empty = asTraveller ? 'empty' : 'emptyAtDesk';
  const query = useMessages(thread);
  const earlier = useEarlierMessages(thread.id);
  const messages = query.data ?? [];
  const scroller = useStayingAtEnd(messages.at(-1)?.position ?? 0);

  function senderOf({ senderId }) {
    if (senderId === myId) return t('you');
    return senderId === thread.travellerId ? (thread.travellerName ?? t('traveller')) : t('titles.chat');
  }
  const day = ([date, sent]) => (
    <Stack key={date} gap="sm">
      <Text variant="eyebrow" color="faintInk" centered>
        {formatDay(date)}
      </Text>
      {sent.map((message) => (
        <Stack key={message.id} gap="sm">
          {Boolean(message.body) && (
            <Bubble
              message={message}
              sender={senderOf(message)}
              mine={asTraveller === (message.senderId === thread.travellerId)}
            />
          )}
          {message.proposalState && <Proposal message={message} items={items} answerable={asTraveller} />}
        </Stack>
      ))}
    </Stack>
  );

  return (
    <Stack grow gap="none">
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        {...scroller}
      >
        {messages[0]?.position > 1 && (
          <Button
            compact
            variant="quiet"
            title={t('earlier')}
            busy={earlier.isPending}
            onPress={() => earlier.mutate()}
          />
        )}
        <Failure error={earlier.error} />
        <Loaded query={query}>
          {() =>
            messages.length ? (
              [...groupBy(messages, ({ sentAt }) => valleyDate(Date.parse(sentAt)))].map(day)
            ) : (
              <Placeholder
                icon="chatbubbles-outline"
                title={t(`${empty}.title`)}
                message={t(`${empty}.message`)}
              />
            )
          }
        </Loaded>
      </ScrollView>
      <Composer thread={thread} />
    </Stack>
  );
}

const styles = { messages: { padding: GUTTER, gap: SPACE.lg } };
