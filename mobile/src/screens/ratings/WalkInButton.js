import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { currentTasting } from '#core/trip/table.js';
import { RowCard } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useBookings } from '../../data/trip';

/** Leads to rating a winery's wines: those of today's booking there, or else any. */
export function WalkInButton({ winery }) {
  const { t } = useTranslation('ratings');
  const navigation = useNavigation();
  const here = (useBookings().data ?? []).filter(({ providerId }) => providerId === winery.id);
  const booking = currentTasting(here, useNow());
  const open = () =>
    booking
      ? navigation.push('RateTasting', { id: booking.offeringId, bookingId: booking.id })
      : navigation.push('WalkIn', { id: winery.id });
  return (
    <RowCard icon="star-outline" title={t('walkIn.title')} caption={t('walkIn.caption')} onPress={open} />
  );
}
