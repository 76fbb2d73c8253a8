import { useTranslation } from 'react-i18next';
import { seatsLeft } from '#core/booking/schedule.js';
import { formatTime } from '../../lib/format';
import { ChipGroup, Text } from '../ui';

/** One day's times. Those without room for `seats` are shown, and cannot be chosen. */
export function SlotChips({ slots, seats, value, onChange }) {
  const { t } = useTranslation('booking');
  if (!slots.length) return <Text color="softInk">{t('noSlots')}</Text>;
  const options = slots.map((slot) => {
    const disabled = seatsLeft(slot) < seats;
    const time = formatTime(slot.start);
    return {
      value: slot.id,
      disabled,
      title: disabled ? t('slotShort', { time, count: seatsLeft(slot) }) : time,
    };
  });
  return <ChipGroup label={t('time')} options={options} value={value} onChange={onChange} />;
}
