import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerFile, offerText } from '../../components/shell/share';
import { Button, ChipGroup, Dialog, Stack, Text, toast } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { useBookings } from '../../data/trip';
import { formatDay } from '../../lib/format';
import { calendarOf, sharedRows, textOf } from './sharing';

const WHOLE_TRIP = 'trip';

/** Shares itinerary items from the date `from` on: all of them, or one day's. */
export function ShareDialog({ items, from = '', onClose }) {
  const { t } = useTranslation('day');
  const known = { catalog: useCatalog(), bookings: useBookings().data ?? [] };
  const all = sharedRows(items).filter(({ date }) => date >= from);
  const dates = [...new Set(all.map(({ date }) => date))];
  const [chosen, setChosen] = useState(dates.length > 1 ? WHOLE_TRIP : dates[0]);
  const isTrip = chosen === WHOLE_TRIP;
  const rows = all.filter(({ date }) => isTrip || date === chosen);
  const title = t(isTrip ? 'share.tripTitle' : 'share.dayTitle');

  const asText = () => offerText({ title, text: `${title}\n\n${textOf(rows, known)}` }).then(onClose);
  const asCalendar = () =>
    calendarOf(rows, known)
      .then(
        (text) => offerFile({ name: `napa-${chosen}.ics`, type: 'text/calendar', text }),
        () => toast(t('ratings:share.failed'), { tone: 'danger' }),
      )
      .then(onClose);

  return (
    <Dialog visible title={t(dates.length > 1 ? 'share.trip' : 'share.day')} onClose={onClose}>
      {dates.length > 1 && (
        <ChipGroup
          label={t('share.what')}
          options={[
            { value: WHOLE_TRIP, title: t('share.whole') },
            ...dates.map((date) => ({ value: date, title: formatDay(date) })),
          ]}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <Text color="softInk">{t('share.about')}</Text>
      <Stack gap="sm">
        <Button icon="chatbubble-outline" title={t('share.asText')} onPress={asText} />
        <Button
          variant="secondary"
          icon="calendar-outline"
          title={t('share.asCalendar')}
          onPress={asCalendar}
        />
        <Button variant="quiet" title={t('close')} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
