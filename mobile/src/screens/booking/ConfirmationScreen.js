import { useTranslation } from 'react-i18next';
import { isConfirmed } from '#core/booking/states.js';
import { isFlight } from '#core/trip/balloon.js';
import { BookingFacts, BookingOutcome } from '../../components/trip/BookingSummary';
import { Placeholder, Screen, Stack } from '../../components/ui';
import { joinFacts } from '../../lib/format';
import { useBookings } from '../../data/trip';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { CancelTerms } from '../trip/CancelBooking';
import { FlightLink } from '../trip/FlightLink';
import { SeeTripButton } from './SeeTripButton';

export function ConfirmationScreen({ route }) {
  const { t } = useTranslation('booking');
  const bookings = useBookings();
  const booking = bookings.data?.find(({ id }) => id === route.params.id);
  if (!booking) return <MissingRecord modal title={t('titles.confirmation')} query={bookings} />;

  return (
    <Screen modal footer={<SeeTripButton />}>
      <Placeholder
        icon={isConfirmed(booking) ? 'checkmark-circle' : 'time-outline'}
        title={t('result', { context: booking.status })}
        message={joinFacts(booking.title, booking.providerName)}
      />
      <Stack>
        <BookingOutcome booking={booking} />
        <BookingFacts booking={booking} />
        {isFlight(booking) && <FlightLink booking={booking} />}
        <CancelTerms booking={booking} />
      </Stack>
    </Screen>
  );
}
