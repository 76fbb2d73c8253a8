import { useTranslation } from 'react-i18next';
import { BookingFacts, BookingOutcome } from '../../components/trip/BookingSummary';
import { Button, Placeholder, Screen } from '../../components/ui';
import { joinFacts } from '../../lib/format';
import { useBookings } from '../../stores/trip';
import { Absent } from '../trip/Absent';

export function ConfirmationScreen({ navigation, route }) {
  const { t } = useTranslation('booking');
  const bookings = useBookings();
  const booking = bookings.data?.find(({ id }) => id === route.params.id);
  if (!booking) return <Absent modal title={t('titles.confirmation')} query={bookings} />;

  return (
    <Screen
      modal
      footer={<Button title={t('seeTrip')} onPress={() => navigation.popTo('Tabs', { screen: 'Trip' })} />}
    >
      <Placeholder
        icon={booking.status === 'confirmed' ? 'checkmark-circle' : 'time-outline'}
        title={t('result', { context: booking.status })}
        message={joinFacts(booking.title, booking.providerName)}
      />
      <BookingOutcome booking={booking} />
      <BookingFacts booking={booking} />
    </Screen>
  );
}
