import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRequest } from '#core/booking/states.js';
import { nextStop } from '#core/trip/table.js';
import { RowCard } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatTime, joinFacts } from '../../lib/format';
import { useItinerary } from '../../data/trip';

/** Today's next stop, after `booking` if one is given. Nothing if the day has no more. */
export function NextStop({ booking }) {
  const { t } = useTranslation('ratings');
  const navigation = useNavigation();
  const item = nextStop(useItinerary().data ?? [], useNow(), booking);
  if (!item) return null;
  const { id, bookingId, title, place, meetsAt, startsAt } = item;
  return (
    <RowCard
      icon="navigate-outline"
      title={t('table.next', { name: bookingId ? place : title })}
      caption={joinFacts(
        formatTime(meetsAt ?? startsAt),
        bookingId ? title : place,
        isRequest(item) && t('table.requested'),
      )}
      onPress={() => navigation.navigate(bookingId ? 'BookingDetail' : 'Plan', { id })}
    />
  );
}
