import { useTranslation } from 'react-i18next';
import { Loaded, Notice, Row, RowCard, Screen, Section, Stack, Tag, Text, toast } from '../../components/ui';
import { formatMoment, formatMoney, joinFacts } from '../../lib/format';
import { useIsWideScreen } from '../../theme';
import { DayList } from './DayList';
import { Request } from './Request';
import { ShowMore } from './ShowMore';
import { WriteButton } from './WriteButton';
import { useDesk } from '../../data/desk';

function InboxRow({ thread: { travellerName, lastMessageAt, lastWords, unread, awaitsReply }, onPress }) {
  const { t } = useTranslation('concierge');
  return (
    <RowCard icon="chatbubbles-outline" title={travellerName ?? t('traveller')} onPress={onPress}>
      <Text color="softInk" numberOfLines={1}>
        {lastWords}
      </Text>
      <Row wrap>
        {awaitsReply && <Tag tone="amber" title={t(unread ? 'unread' : 'awaitsReply', { count: unread })} />}
        <Text variant="caption" color="faintInk">
          {formatMoment(lastMessageAt)}
        </Text>
      </Row>
    </RowCard>
  );
}

function TroubledRefund({ refund }) {
  const { t } = useTranslation('concierge');
  const { booking, traveller, status, paymentRef } = refund;
  const words = {
    context: status,
    amount: formatMoney(refund.amount),
    name: traveller?.displayName ?? t('refund.formerTraveller'),
    // The processor words its reasons like_this.
    reason: refund.lastFailure?.replaceAll('_', ' '),
    moment: formatMoment(refund.nextTryAt),
  };
  return (
    <Notice tone="amber" title={t('refund.title', words)} message={t('refund.message', words)}>
      <Text selectable variant="caption" color="softInk" style={styles.references}>
        {joinFacts(booking.title, booking.providerName, traveller?.email, paymentRef)}
      </Text>
    </Notice>
  );
}

export function DeskScreen({ navigation }) {
  const { t } = useTranslation('concierge');
  const sideBySide = useIsWideScreen();
  const { query, showMore } = useDesk();
  const listOr = (rows, empty) => (rows.length ? rows : <Text color="softInk">{t(empty)}</Text>);
  const openThread = ({ id }) => navigation.navigate('DeskThread', { id });

  const waiting = (count) => count > 0 && t('waiting', { count });
  const more = (list) => (
    <ShowMore
      list={list}
      hidden={query.data.totals[list] - query.data[list].length}
      busy={showMore.isPending && showMore.variables === list}
      onPress={() => showMore.mutate(list, { onError: (error) => toast(error.message, { tone: 'danger' }) })}
    />
  );

  const desk = ({ threads, requests, refunds, totals }) => (
    <Stack gap="xxl" style={sideBySide && styles.columns}>
      <Stack gap="xl" grow={sideBySide}>
        {refunds.length > 0 && (
          <Section title={t('refunds')} subtitle={waiting(totals.refunds)}>
            {refunds.map((refund) => (
              <TroubledRefund key={refund.bookingId} refund={refund} />
            ))}
            {more('refunds')}
          </Section>
        )}
        <Section title={t('requests')} subtitle={waiting(totals.requests)}>
          {listOr(
            requests.map((booking) => (
              <Request key={booking.id} booking={booking}>
                <WriteButton booking={booking} />
              </Request>
            )),
            'noRequests',
          )}
          {more('requests')}
        </Section>
        <Section
          title={t('inbox')}
          subtitle={totals.awaitingReply > 0 && t('awaitingReply', { count: totals.awaitingReply })}
        >
          {listOr(
            threads.map((thread) => (
              <InboxRow key={thread.id} thread={thread} onPress={() => openThread(thread)} />
            )),
            'noThreads',
          )}
          {more('threads')}
        </Section>
      </Stack>
      <Stack grow={sideBySide}>
        <DayList />
      </Stack>
    </Stack>
  );

  return (
    <Screen wide title={t('titles.desk')}>
      <Loaded query={query}>{desk}</Loaded>
    </Screen>
  );
}

const styles = { columns: { flexDirection: 'row' }, references: { flex: 1 } };
