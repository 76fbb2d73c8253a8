// The read-only parts of a flight's page.
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { checkInWindow } from '#core/trip/balloon.js';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { poundsOf } from '#core/trip/weights.js';
import { formatMoment } from '../../lib/format';
import { Card, Fact, Notice, RowCard, Section, Stack, Text } from '../ui';
import { WhenFacts } from './BookingSummary';

export function FlightFacts({ booking }) {
  const { t } = useTranslation('trip');
  return (
    <Stack>
      <Card>
        <WhenFacts item={itemOfBooking(booking)} />
        <Fact name={t('flight.launchSite')} value={booking.balloon?.launchSite || booking.addressLine} />
        <Fact name={t('flight.passengers')} value={booking.partySize} />
      </Card>
      <FlightGuidance balloon={booking.balloon} />
    </Stack>
  );
}

export function FlightGuidance({ balloon }) {
  const { t } = useTranslation('trip');
  const advice = (icon, title, words) =>
    Boolean(words) && (
      <RowCard icon={icon} title={title} contentStyle={styles.advice}>
        <Text color="softInk">{words}</Text>
      </RowCard>
    );
  return (
    <>
      {advice('shirt-outline', t('flight.clothing'), balloon?.clothingGuidance)}
      {advice('scale-outline', t('flight.weight'), balloon?.weightGuidance)}
    </>
  );
}

/** Children follow the sheet's last line, so that neither a finger nor a screen reader reaches them sooner. */
export function SafetySheet({ balloon, operator, children }) {
  const { t } = useTranslation('trip');
  const sheet = balloon?.safetySheet || t('flight.noSheet', { operator });
  return (
    <Section title={t('flight.safety')}>
      <Card>
        {sheet.split(/\n\s*\n/).map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </Card>
      {children}
    </Section>
  );
}

export function WindowNotice({ booking, state }) {
  const { t } = useTranslation('trip');
  const { opensAt, closesAt } = checkInWindow(booking);
  return (
    <Notice
      tone={state === 'open' ? 'amber' : 'neutral'}
      icon="time-outline"
      title={t(`checkIn.state.${state}`)}
      message={t('checkIn.window', {
        context: state,
        opens: formatMoment(opensAt),
        closes: formatMoment(closesAt),
      })}
    />
  );
}

export const passengerLines = ({ passengers }) =>
  passengers
    .map((passenger) =>
      i18next.t('trip:checkIn.passengerLine', {
        name: passenger.name,
        pounds: poundsOf(passenger),
        kg: passenger.weightKg,
      }),
    )
    .join('\n');

export function CheckedIn({ checkIn, children }) {
  const { t } = useTranslation('trip');
  return (
    <Notice tone="success" title={t('checkIn.done')} message={passengerLines(checkIn)}>
      {children}
    </Notice>
  );
}

const styles = { advice: { alignItems: 'flex-start' } };
