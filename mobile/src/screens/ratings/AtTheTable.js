import { useTranslation } from 'react-i18next';
import { currentTasting, lineUpOf, visitOfBooking } from '#core/trip/table.js';
import { Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatTime, joinFacts } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { useBookings } from '../../data/trip';
import { NextStop } from './NextStop';
import { RateWinesCard } from './RateWinesCard';

function stageOf({ start, end }, now) {
  if (now < Date.parse(start)) return 'soon';
  return now < Date.parse(end) ? 'now' : 'earlier';
}

/** From shortly before a tasting until its day ends: its wines to rate, and the next stop. At other times, nothing. */
export function AtTheTable() {
  const { t } = useTranslation('ratings');
  const now = useNow();
  const catalog = useCatalog();
  const booking = currentTasting(useBookings().data ?? [], now);
  if (!booking || !catalog) return null;

  const heading = (
    <Stack gap="none">
      <Text variant="eyebrow" color="amberInk">
        {t(`table.${stageOf(booking, now)}`)}
      </Text>
      <Text variant="heading" level={2}>
        {booking.providerName}
      </Text>
      <Text variant="caption" color="softInk">
        {joinFacts(booking.title, formatTime(booking.start))}
      </Text>
    </Stack>
  );
  return (
    <Stack role="group" aria-label={t('table.title')}>
      <RateWinesCard
        key={booking.id}
        {...lineUpOf(catalog, booking)}
        visit={visitOfBooking(booking)}
        heading={heading}
      />
      <NextStop booking={booking} />
    </Stack>
  );
}
