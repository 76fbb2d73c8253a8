import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAhead } from '#core/trip/itinerary.js';
import { Timeline } from '../../components/trip/Timeline';
import { Button, Loaded, Placeholder, RowCard, Screen, Stack } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useOffline } from '../../stores/connection';
import { useItinerary } from '../../stores/trip';
import { ChatButton } from '../concierge/ChatButton';
import { RatePrompt } from './RatePrompt';
import { useRefreshOnFocus } from './useRefreshOnFocus';

function Days({ items, navigation }) {
  const { t } = useTranslation('trip');
  const now = useNow();
  const [withPast, setWithPast] = useState(false);
  const ahead = items.filter((item) => isAhead(item, now));
  const shown = withPast ? items : ahead;
  const open = ({ id, bookingId }) => navigation.navigate(bookingId ? 'BookingDetail' : 'Plan', { id });
  return (
    <Stack gap="sm">
      {ahead.length < items.length && (
        <Button
          compact
          variant="quiet"
          icon={withPast ? 'chevron-down' : 'chevron-up'}
          title={t(withPast ? 'trip.hidePast' : 'trip.showPast')}
          onPress={() => setWithPast(!withPast)}
        />
      )}
      {shown.length ? (
        <Timeline items={shown} onOpen={open} />
      ) : (
        <Placeholder icon="calendar-outline" title={t('trip.empty.title')} message={t('trip.empty.message')}>
          <Button title={t('findTasting')} onPress={() => navigation.navigate('Explore')} />
        </Placeholder>
      )}
    </Stack>
  );
}

export function TripScreen({ navigation }) {
  const { t } = useTranslation('trip');
  const itinerary = useRefreshOnFocus(useItinerary());
  const offline = useOffline();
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
      <RatePrompt />
      <Loaded query={itinerary}>{(items) => <Days items={items} navigation={navigation} />}</Loaded>
      <Stack>
        <RowCard
          icon="balloon-outline"
          title={t('titles.services')}
          caption={t('trip.servicesCaption')}
          onPress={() => navigation.navigate('Services')}
        />
        <RowCard
          icon="receipt-outline"
          title={t('trip.allBookings')}
          caption={t('trip.bookingsCaption')}
          onPress={() => navigation.navigate('Bookings')}
        />
      </Stack>
    </Screen>
  );
}
