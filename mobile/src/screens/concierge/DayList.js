// Who is coming where on one day, and calling a slot off.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { groupBy } from '#core/collections.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { api } from '../../api';
import { Button, ConfirmDialog, DatePicker, Loaded, RowCard, Section, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoment, formatTime, joinFacts } from '../../lib/format';
import { refreshQueries } from '../../stores/queries';

export function DayList() {
  const { t } = useTranslation('concierge');
  const today = valleyDate(useNow());
  const [date, setDate] = useState(today);
  const [doomed, setDoomed] = useState(null);
  const query = useQuery({ queryKey: ['desk', date], queryFn: () => api.get('/desk/bookings', { date }) });
  const callOff = useMutation({
    mutationFn: () => api.post(`/desk/slots/${encodeURIComponent(doomed.slotId)}/cancel`),
    onSuccess: () => setDoomed(null),
    onSettled: () => refreshQueries('desk'),
  });

  const host = (bookings) => (
    <Section minor key={bookings[0].providerId} title={bookings[0].providerName} subtitle={bookings[0].phone}>
      {bookings.map((booking) => (
        <RowCard
          key={booking.id}
          title={joinFacts(formatTime(booking.start), booking.title)}
          caption={joinFacts(booking.travellerName, t('guests', { count: booking.partySize }), booking.notes)}
          end={
            <Button compact variant="quiet" title={t('callOff.button')} onPress={() => setDoomed(booking)} />
          }
        />
      ))}
    </Section>
  );

  return (
    <Section title={t('day')}>
      <DatePicker
        label={t('booking:date')}
        value={date}
        first={today}
        last={addDays(today, HORIZON_DAYS)}
        onChange={setDate}
      />
      <Loaded query={query} shape="row">
        {({ bookings }) =>
          bookings.length ? (
            [...groupBy(bookings, (booking) => booking.providerId).values()].map(host)
          ) : (
            <Text color="softInk">{t('noBookings')}</Text>
          )
        }
      </Loaded>
      {doomed && (
        <ConfirmDialog
          danger
          visible
          title={joinFacts(doomed.title, formatMoment(doomed.start))}
          message={t('callOff.message')}
          confirmTitle={t('callOff.confirm')}
          busy={callOff.isPending}
          error={callOff.error}
          onConfirm={() => callOff.mutate()}
          onClose={() => setDoomed(null)}
        />
      )}
    </Section>
  );
}
