import { useTranslation } from 'react-i18next';
import { isCalledOff } from '#core/booking/states.js';
import { compareText } from '#core/text.js';
import { refundFigures, refundKey } from '../../components/trip/BookingSummary';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { StatusTag } from '../../components/trip/StatusTag';
import { Button, Loaded, Placeholder, Row, RowCard, Screen, Section, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoment } from '../../lib/format';
import { useBookings } from '../../data/trip';
import { useRefreshOnFocus } from '../../data/focus';

function BookingList({ title, bookings, onOpen }) {
  const { t } = useTranslation('trip');
  if (!bookings.length) return null;
  return (
    <Section minor title={title}>
      {bookings.map((booking) => (
        <RowCard
          key={booking.id}
          icon={KIND_ICONS[booking.providerType]}
          title={booking.providerName}
          caption={booking.title}
          onPress={() => onOpen(booking)}
        >
          <Text variant="label">{formatMoment(booking.start)}</Text>
          <Row wrap>
            <StatusTag status={booking.status} />
            {booking.amount > 0 && (
              <Text variant="label" color="softInk" tabular>
                {t('history.amount', {
                  ...refundFigures(booking),
                  context: isCalledOff(booking) ? refundKey(booking) : undefined,
                })}
              </Text>
            )}
          </Row>
        </RowCard>
      ))}
    </Section>
  );
}

export function BookingsScreen({ navigation }) {
  const { t } = useTranslation('trip');
  const query = useRefreshOnFocus(useBookings());
  const now = useNow();
  const isUpcoming = (booking) => !isCalledOff(booking) && Date.parse(booking.end) > now;
  const open = ({ id }) => navigation.navigate('BookingDetail', { id });

  const lists = (bookings) => {
    const inOrder = [...bookings].sort((a, b) => compareText(a.start, b.start));
    return (
      <>
        <BookingList title={t('history.upcoming')} bookings={inOrder.filter(isUpcoming)} onOpen={open} />
        <BookingList
          title={t('history.past')}
          bookings={inOrder.filter((booking) => !isUpcoming(booking)).reverse()}
          onOpen={open}
        />
      </>
    );
  };
  const none = (
    <Placeholder icon="receipt-outline" title={t('history.empty.title')} message={t('history.empty.message')}>
      <Button title={t('findTasting')} onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })} />
    </Placeholder>
  );
  return (
    <Screen title={t('titles.bookings')}>
      <Loaded query={query}>{(bookings) => (bookings.length ? lists(bookings) : none)}</Loaded>
    </Screen>
  );
}
