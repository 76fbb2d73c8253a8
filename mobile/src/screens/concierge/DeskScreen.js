import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Loaded, Row, RowCard, Screen, Section, Tag, Text, toast } from '../../components/ui';
import { formatMoment, formatMoney, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { POLL_MS } from './Conversation';
import { DayList } from './DayList';

function Request({ booking }) {
  const { t } = useTranslation('concierge');
  const answer = useMutation({
    mutationFn: (verb) => api.post(`/bookings/${booking.id}/${verb}`),
    onSuccess: ({ booking: { status } }) => toast(t(`trip:status.${status}`), { tone: 'info' }),
    onError: (error) => toast(error.message, { tone: 'danger' }),
    onSettled: () => refreshQueries('desk'),
  });
  const disabled = useOffline() || answer.isPending || booking.paymentPending;
  const facts = [
    booking.travellerName,
    formatMoment(booking.start),
    t('guests', { count: booking.partySize }),
    formatMoney(booking.amount),
    booking.phone,
    booking.notes,
  ];
  return (
    <RowCard title={joinFacts(booking.title, booking.providerName)} caption={joinFacts(...facts)}>
      <Row wrap>
        <Button compact title={t('confirm')} disabled={disabled} onPress={() => answer.mutate('confirm')} />
        <Button
          compact
          variant="secondary"
          title={t('decline')}
          disabled={disabled}
          onPress={() => answer.mutate('decline')}
        />
      </Row>
    </RowCard>
  );
}

export function DeskScreen({ navigation }) {
  const { t } = useTranslation('concierge');
  const query = useQuery({
    queryKey: ['desk'],
    queryFn: () => api.get('/desk'),
    refetchInterval: useIsFocused() && POLL_MS,
  });
  const listOr = (rows, empty) => (rows.length ? rows : <Text color="softInk">{t(empty)}</Text>);

  const threadRow = ({ id, travellerName, lastMessageAt, unread }) => (
    <RowCard
      key={id}
      icon="chatbubbles-outline"
      title={travellerName ?? t('traveller')}
      caption={formatMoment(lastMessageAt)}
      onPress={() => navigation.navigate('DeskThread', { id })}
    >
      {unread > 0 && <Tag tone="amber" title={t('unread', { count: unread })} />}
    </RowCard>
  );
  const refundRow = ({ bookingId, booking, amount, lastFailure, paymentRef }) => (
    <RowCard
      key={bookingId}
      icon="alert-circle-outline"
      title={joinFacts(formatMoney(amount), booking.title)}
      caption={joinFacts(lastFailure, paymentRef)}
    />
  );

  return (
    <Screen title={t('titles.desk')}>
      <Loaded query={query}>
        {({ threads, requests, refunds }) => (
          <>
            {refunds.length > 0 && <Section title={t('refunds')}>{refunds.map(refundRow)}</Section>}
            <Section title={t('requests')}>
              {listOr(
                requests.map((booking) => <Request key={booking.id} booking={booking} />),
                'noRequests',
              )}
            </Section>
            <Section title={t('inbox')}>{listOr(threads.map(threadRow), 'noThreads')}</Section>
          </>
        )}
      </Loaded>
      <DayList />
    </Screen>
  );
}
