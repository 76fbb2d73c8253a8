import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkInState } from '#core/trip/balloon.js';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { RowCard } from '../../components/ui';
import { useNow } from '../../lib/clock';

export const awaitsCheckIn = (booking, now) => checkInState(booking, now) === 'open' && !booking.checkIn;

/** Leads to a flight's page, and stands out while its check-in is due. */
export function FlightLink({ booking, title }) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const now = useNow();
  return (
    <RowCard
      icon={KIND_ICONS.balloon}
      title={title ?? t('booking.flight')}
      caption={t(booking.checkIn ? 'checkIn.done' : `checkIn.state.${checkInState(booking, now)}`)}
      highlighted={awaitsCheckIn(booking, now)}
      onPress={() => navigation.navigate('Flight', { id: booking.id })}
    />
  );
}
