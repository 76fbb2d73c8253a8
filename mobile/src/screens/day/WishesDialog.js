import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { AMENITIES } from '#core/catalog/vocabulary.js';
import { startingPlaces } from '#core/dayPlan/draft.js';
import { MAX_TASTINGS } from '#core/schemas/dayPlan.js';
import { MAX_GUESTS } from '#core/schemas/explore.js';
import { addDays } from '#core/valley/time.js';
import { clockOf } from '../../components/day/wording';
import { Button, ChipGroup, DatePicker, Dialog, Stepper } from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { formatMoney } from '../../lib/format';

const FROM = ['09:00', '10:00', '11:00', '13:00'];
const UNTIL = ['15:00', '16:00', '17:30', '19:00'];
const BUDGETS = [null, 5000, 8000, 12000];
const LUNCHES = [true, 'table', 'freeHour', false];

/** Nothing is asked of the planner until the dialog's button is pressed. */
export function WishesDialog({ day, onClose }) {
  const { t } = useTranslation('day');
  const [changes, setChanges] = useState({});
  const wishes = { ...day.wishesOn(changes.date ?? day.wishes.date), ...changes };
  const field = (name) => ({
    label: t(`wishes.${name}`),
    value: wishes[name],
    onChange: (value) => setChanges({ ...changes, [name]: value }),
  });
  // A value that the planner proposed may be none of the usual ones.
  const chips = (name, values, titleOf) => (
    <ChipGroup
      {...field(name)}
      options={[...new Set([...values, day.wishes[name], wishes[name]])].map((value) => ({
        value,
        title: titleOf(value),
      }))}
    />
  );
  const places = [...startingPlaces(day.items, serverNow()), wishes.start];
  const apply = () => {
    day.change(changes);
    onClose();
  };

  return (
    <Dialog
      visible
      title={t('wishes.title')}
      onClose={onClose}
      footer={
        <>
          <Button title={t('wishes.apply')} onPress={apply} />
          <Button compact variant="quiet" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <DatePicker {...field('date')} first={day.today} last={addDays(day.today, HORIZON_DAYS)} />
      <Stepper {...field('partySize')} max={MAX_GUESTS} />
      <Stepper {...field('stops')} max={MAX_TASTINGS} />
      {chips('lunch', LUNCHES, (lunch) => t(`wishes.lunches.${lunch}`))}
      {chips('maxPrice', BUDGETS, (cents) =>
        cents === null ? t('wishes.anyPrice') : t('wishes.upTo', { amount: formatMoney(cents) }),
      )}
      <ChipGroup
        label={t('wishes.start')}
        options={[...new Set(places.map(({ name }) => name))].map((name) => ({ value: name, title: name }))}
        value={wishes.start.name}
        onChange={(name) => field('start').onChange(places.find((place) => place.name === name))}
      />
      {chips('from', FROM, (time) => clockOf(wishes.date, time))}
      {chips('until', UNTIL, (time) => clockOf(wishes.date, time))}
      <ChipGroup
        multiple
        {...field('amenities')}
        options={AMENITIES.map((value) => ({ value, title: t(`amenity.${value}`) }))}
      />
    </Dialog>
  );
}
