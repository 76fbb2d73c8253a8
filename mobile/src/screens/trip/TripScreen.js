import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isFlight } from '#core/trip/balloon.js';
import { tripCosts } from '#core/trip/costs.js';
import { dayRows, isRowAhead } from '#core/trip/days.js';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { nameOfItem } from '../../components/trip/wording';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { Timeline } from '../../components/trip/Timeline';
import { Button, Chip, Loaded, Placeholder, Row, RowCard, Screen, Stack } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoney, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useBookings, useItinerary } from '../../data/trip';
import { GUTTER, SPACE } from '../../theme';
import { UnsettledPayments } from '../booking/UnsettledPayments';
import { ChatButton } from '../concierge/ChatButton';
import { TripActions } from '../day/TripActions';
import { UnfinishedOrder } from '../day/UnfinishedOrder';
import { awaitsCheckIn, FlightLink } from './FlightLink';
import { AtTheTable } from '../ratings/AtTheTable';
import { RatePrompt } from '../ratings/RatePrompt';
import { useRefreshOnFocus } from '../../data/focus';

const KINDS_TO_ADD = ['winery', 'lodging', 'dining', 'balloon', 'transport', 'other'];

function BookMore({ navigation }) {
  const { t } = useTranslation('trip');
  const open = (kind) =>
    kind === 'winery' ? navigation.navigate('Explore') : navigation.navigate('Services', { kind });
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <Row role="group" aria-label={t('trip.bookMore')} style={styles.kinds}>
        {KINDS_TO_ADD.map((kind) => (
          <Chip
            key={kind}
            role="button"
            icon={KIND_ICONS[kind]}
            title={t(`trip.add.${kind}`)}
            onPress={() => open(kind)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function Days({ items, navigation }) {
  const { t } = useTranslation('trip');
  const now = useNow();
  const [withPast, setWithPast] = useState(false);
  const rows = dayRows(items);
  const ahead = rows.filter((row) => isRowAhead(row, now));
  const shown = withPast ? rows : ahead;
  const open = ({ id, bookingId }) => navigation.navigate(bookingId ? 'BookingDetail' : 'Plan', { id });
  return (
    <Stack gap="sm">
      {ahead.length < rows.length && (
        <Button
          compact
          variant="quiet"
          icon={withPast ? 'chevron-down' : 'chevron-up'}
          title={t(withPast ? 'trip.hidePast' : 'trip.showPast')}
          onPress={() => setWithPast(!withPast)}
        />
      )}
      {shown.length ? (
        <Timeline items={items} rows={shown} onOpen={open} />
      ) : (
        <Placeholder icon="calendar-outline" title={t('trip.empty.title')} message={t('trip.empty.message')}>
          <Button
            variant="secondary"
            title={t('findTasting')}
            onPress={() => navigation.navigate('Explore')}
          />
        </Placeholder>
      )}
    </Stack>
  );
}

/** Leads to every booking, and says what the trip adds up to. */
function Costs({ bookings, navigation }) {
  const { t } = useTranslation('trip');
  const now = useNow();
  const costs = joinFacts(
    ...Object.entries(tripCosts(bookings, now)).map(
      ([kind, cents]) => cents > 0 && t(`trip.${kind}`, { amount: formatMoney(cents) }),
    ),
  );
  return (
    <RowCard
      icon="receipt-outline"
      title={t('trip.allBookings')}
      caption={costs || t('trip.bookingsCaption')}
      onPress={() => navigation.navigate('Bookings')}
    />
  );
}

export function TripScreen({ navigation }) {
  const { t } = useTranslation('trip');
  const itinerary = useRefreshOnFocus(useItinerary());
  const bookings = useRefreshOnFocus(useBookings()).data ?? [];
  const offline = useOffline();
  const now = useNow();
  // What I canceled myself is no news, unlike what was declined or called off.
  const isWanted = (item) =>
    !bookings.some(({ id, cancelledBy }) => id === item.id && cancelledBy === 'user');
  return (
    <Screen
      title={t('titles.trip')}
      actions={
        <>
          <Button
            compact
            variant="secondary"
            icon="add"
            title={t('plan.add')}
            disabled={offline}
            onPress={() => navigation.navigate('Plan')}
          />
          <ChatButton />
        </>
      }
    >
      <AtTheTable />
      <TripActions items={itinerary.data ?? []} />
      <BookMore navigation={navigation} />
      <UnfinishedOrder />
      <UnsettledPayments />
      {bookings
        .filter((booking) => isFlight(booking) && awaitsCheckIn(booking, now))
        .map((booking) => (
          <FlightLink key={booking.id} booking={booking} title={nameOfItem(itemOfBooking(booking))} />
        ))}
      <RatePrompt />
      <Loaded query={itinerary}>
        {(items) => <Days items={items.filter(isWanted)} navigation={navigation} />}
      </Loaded>
      {bookings.length > 0 && <Costs bookings={bookings} navigation={navigation} />}
    </Screen>
  );
}

const styles = {
  bleed: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SPACE.sm },
  kinds: { paddingHorizontal: GUTTER },
};
