// The parts of a flight's page that only tell.
import { useTranslation } from 'react-i18next';
import { checkInWindow, kgToPounds, meetingTime } from '#core/trip/balloon.js';
import { formatMoment, formatTime } from '../../lib/format';
import { Card, Fact, Notice, RowCard, Section, Stack, Text } from '../ui';

export function FlightFacts({ booking }) {
  const { t } = useTranslation('trip');
  const { launchSite, weightGuidance, clothingGuidance } = booking.balloon ?? {};
  return (
    <Stack>
      <Card>
        <Fact strong name={t('flight.meet')} value={formatMoment(meetingTime(booking))} />
        <Fact name={t('flight.liftOff')} value={formatTime(booking.start)} />
        <Fact name={t('flight.launchSite')} value={launchSite || booking.addressLine} />
        <Fact name={t('flight.passengers')} value={booking.partySize} />
      </Card>
      {Boolean(clothingGuidance) && (
        <RowCard icon="shirt-outline" title={t('flight.clothing')}>
          <Text color="softInk">{clothingGuidance}</Text>
        </RowCard>
      )}
      {Boolean(weightGuidance) && (
        <RowCard icon="scale-outline" title={t('flight.weight')}>
          <Text color="softInk">{weightGuidance}</Text>
        </RowCard>
      )}
    </Stack>
  );
}

/** Children follow the sheet's last line, so that neither a finger nor a screen reader reaches them sooner. */
export function SafetySheet({ booking, children }) {
  const { t } = useTranslation('trip');
  const sheet = booking.balloon?.safetySheet || t('flight.noSheet', { operator: booking.providerName });
  return (
    <Section title={t('flight.safety')}>
      <Card>
        {sheet.split(/\n\s*\n/).map((paragraph, at) => (
          <Text key={at}>{paragraph}</Text>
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
      message={t('checkIn.window', { opens: formatMoment(opensAt), closes: formatMoment(closesAt) })}
    />
  );
}

export function CheckedIn({ checkIn, children }) {
  const { t } = useTranslation('trip');
  const passengers = checkIn.passengers.map(({ name, weightKg }) =>
    t('checkIn.passengerLine', { name, pounds: kgToPounds(weightKg), kg: weightKg }),
  );
  return (
    <Notice tone="success" title={t('checkIn.done')} message={passengers.join('\n')}>
      {children}
    </Notice>
  );
}
