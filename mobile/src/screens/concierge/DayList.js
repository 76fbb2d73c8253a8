// Who is coming where on one day, and calling a slot off.
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { groupBy, sum } from '#core/collections.js';
import { isFlight } from '#core/trip/balloon.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { api } from '../../api';
import { Party } from '../../components/concierge/Party';
import { SlotHeading } from '../../components/concierge/SlotHeading';
import { passengerLines } from '../../components/trip/flight';
import { Button, Card, DatePicker, FoldingRow, Loaded, Section, Stack, Tag, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoment, formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { SPACE } from '../../theme';
import { ExplainDialog } from './ExplainDialog';
import { useLive } from './useLive';

function CheckInLine({ checkIn }) {
  const { t } = useTranslation('concierge');
  if (!checkIn) return <Tag tone="amber" title={t('notCheckedIn')} />;
  return (
    <>
      <Tag tone="success" icon="checkmark" title={t('trip:checkIn.done')} />
      <Text variant="caption" color="softInk">
        {passengerLines(checkIn)}
      </Text>
    </>
  );
}

function BookedSlot({ bookings }) {
  const { t } = useTranslation('concierge');
  const [asking, setAsking] = useState(false);
  const [first] = bookings;
  const { title, slotId } = first;
  const words = {
    title,
    moment: formatMoment(first.start),
    count: bookings.length,
    total: formatMoney(sum(bookings.map(({ amount }) => amount))),
  };
  return (
    <Card role="group" aria-label={title}>
      <FoldingRow style={styles.top}>
        <Stack grow>
          <SlotHeading booking={first} />
        </Stack>
        <Button
          compact
          variant="quiet"
          title={t('callOff.button')}
          disabled={useOffline()}
          onPress={() => setAsking(true)}
          style={styles.callOff}
        />
      </FoldingRow>
      {bookings.map((booking) => (
        <Party key={booking.id} booking={booking}>
          {isFlight(booking) && <CheckInLine checkIn={booking.checkIn} />}
        </Party>
      ))}
      {asking && (
        <ExplainDialog
          path={`/desk/slots/${encodeURIComponent(slotId)}/cancel`}
          title={t('callOff.question', words)}
          message={t('callOff.message', words)}
          confirmTitle={t('callOff.confirm')}
          done={t('callOff.done', words)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function DayList() {
  const { t } = useTranslation('concierge');
  const today = valleyDate(useNow());
  const [date, setDate] = useState(today);
  const query = useQuery({
    queryKey: ['desk', date],
    queryFn: () => api.get('/desk/bookings', { date }),
    ...useLive(),
  });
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
            [...groupBy(bookings, ({ slotId }) => slotId)].map(([slotId, ofSlot]) => (
              <BookedSlot key={slotId} bookings={ofSlot} />
            ))
          ) : (
            <Text color="softInk">{t('noBookings')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = {
  top: { alignItems: 'flex-start' },
  callOff: { marginVertical: -SPACE.md, marginHorizontal: -SPACE.md },
};
