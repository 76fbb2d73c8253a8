import { useTranslation } from 'react-i18next';
import { isActive, isCalledOff } from '#core/booking/states.js';
import { isFlight } from '#core/trip/balloon.js';
import { bookedWines, hasBegun } from '#core/trip/table.js';
import { ProviderArt } from '../../components/catalog/ProviderArt';
import { dial } from '../../components/shell/dial';
import { BookingFacts, BookingOutcome } from '../../components/trip/BookingSummary';
import { Directions } from '../../components/trip/Directions';
import { StatusTag } from '../../components/trip/StatusTag';
import { RowCard, Screen, Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useCatalog } from '../../data/catalog';
import { useBookings } from '../../data/trip';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { CancelBooking } from './CancelBooking';
import { FlightLink } from './FlightLink';
import { useRefreshOnFocus } from '../../data/focus';

function BookingPage({ booking, navigation }) {
  const { t } = useTranslation('trip');
  const catalog = useCatalog();
  const now = useNow();
  const { id, offeringId, providerId, providerType, providerName, phone } = booking;
  // A booking outlives its place in the catalog.
  const isListed = catalog?.offeringById.has(offeringId);
  const wines = catalog ? bookedWines(catalog, booking) : [];
  const provider = catalog?.providerById.get(providerId) ?? {
    id: providerId,
    type: providerType,
    photos: [],
  };

  return (
    <Screen title={booking.title} cover={<ProviderArt provider={provider} />}>
      <Stack gap="sm">
        <StatusTag status={booking.status} />
        <Stack gap="none">
          <Text variant="title" level={1}>
            {booking.title}
          </Text>
          <Text color="softInk">{providerName}</Text>
        </Stack>
      </Stack>
      <Stack>
        <BookingOutcome booking={booking} />
        {isFlight(booking) && !isCalledOff(booking) && <FlightLink booking={booking} />}
        <BookingFacts booking={booking} wines={wines} />
        {isActive(booking) && providerType !== 'transport' && <Directions booking={booking} />}
        {hasBegun(booking, now) && (wines.length > 0 || providerType === 'winery') && (
          <RowCard
            icon="star-outline"
            title={t('prompt.rate')}
            onPress={() => navigation.navigate('RateTasting', { id: offeringId, bookingId: id })}
          />
        )}
        <RowCard
          icon="create-outline"
          title={t('booking.myNotes')}
          caption={booking.itineraryNotes || t('booking.noNotes')}
          onPress={() => navigation.navigate('Plan', { id })}
        />
        {Boolean(phone) && (
          <RowCard
            icon="call-outline"
            title={t('booking.call', { name: providerName })}
            caption={phone}
            onPress={() => dial(phone)}
          />
        )}
        {isListed && (
          <RowCard
            icon="information-circle-outline"
            title={t(isCalledOff(booking) ? 'booking.again' : 'booking.about')}
            onPress={() => navigation.push('Offering', { id: offeringId })}
          />
        )}
      </Stack>
      <CancelBooking booking={booking} />
    </Screen>
  );
}

export function BookingDetailScreen({ navigation, route }) {
  const { t } = useTranslation('trip');
  const bookings = useRefreshOnFocus(useBookings());
  const booking = bookings.data?.find(({ id }) => id === route.params.id);
  if (!booking) return <MissingRecord title={t('titles.bookingDetail')} query={bookings} />;
  return <BookingPage booking={booking} navigation={navigation} />;
}
