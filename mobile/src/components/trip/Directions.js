import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { RowCard, toast } from '../ui';

const MAPS_LINKS = {
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
  other: 'https://www.google.com/maps/dir/?api=1&destination=',
};

// A browser on a phone can open the phone's own maps too.
function deviceKind() {
  if (Platform.OS !== 'web') return Platform.OS;
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) return 'ios';
  return /Android/.test(navigator.userAgent) ? 'android' : 'other';
}

function destinationOf({ balloon, addressLine, town, lat, lng }) {
  const address = balloon?.launchSite || addressLine;
  if (address) return [address, town, 'CA'].filter(Boolean).join(', ');
  return lat === null ? null : `${lat},${lng}`;
}

/** Hands a booking's address to the device's own maps app. */
export function Directions({ booking }) {
  const { t } = useTranslation('trip');
  const destination = destinationOf(booking);
  if (!destination) return null;
  const open = () =>
    Linking.openURL(MAPS_LINKS[deviceKind()] + encodeURIComponent(destination)).catch(() =>
      toast(t('booking.noMaps', { destination }), { tone: 'info' }),
    );
  return (
    <RowCard
      icon="navigate-outline"
      title={t('booking.directions')}
      caption={t('booking.opensMaps')}
      onPress={open}
    />
  );
}
