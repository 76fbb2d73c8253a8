import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS, seatsLeft } from '#core/booking/schedule.js';
import { isStay, MAX_NIGHTS } from '#core/booking/terms.js';
import { itemIfBooked, plannedOn } from '#core/trip/planning.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { formatDate, formatDay, formatTime } from '../../lib/format';
import { Clashes, clashesOf } from '../trip/Clashes';
import { lineOfItem } from '../trip/wording';
import { Button, ChipGroup, DatePicker, Loaded, Notice, Stack, Stepper, Text } from '../ui';

const clashesAt = ({ offering, provider, nights, items }, slot) =>
  clashesOf(itemIfBooked(offering, slot.start, nights, provider), items);

/** One day's times. Those without room for the party are shown, and cannot be chosen. */
function Times({ slots, choice }) {
  const { t } = useTranslation('booking');
  const { offering, date, hasRoom, nextOpenDay, change } = choice;
  const whyNone = offering.closedDates.includes(date) ? 'dayClosed' : 'noSlots';
  const optionOf = (slot) => {
    const time = formatTime(slot.start);
    const option = { value: slot.id, title: time };
    if (!hasRoom(slot))
      return { ...option, disabled: true, title: t('slotShort', { time, count: seatsLeft(slot) }) };
    const clashes = clashesAt(choice, slot);
    if (!clashes) return option;
    const label = t(clashes.overlaps.length ? 'slotClashes' : 'trip:drive.slot', { time });
    return { ...option, icon: 'warning-outline', label };
  };
  return (
    <>
      {slots.length > 0 && (
        <ChipGroup
          label={t(isStay(offering) ? 'checkInFrom' : 'time')}
          options={slots.map(optionOf)}
          value={choice.slot?.id}
          onChange={(slotId) => change({ slotId })}
        />
      )}
      {!slots.some(hasRoom) && (
        <Notice tone="neutral" icon="calendar-outline" message={t(slots.length ? 'noRoom' : whyNone)}>
          {nextOpenDay && (
            <Button
              compact
              variant="secondary"
              title={t('nextOpenDay', { day: formatDay(nextOpenDay) })}
              onPress={() => change({ date: nextOpenDay, slotId: undefined })}
            />
          )}
        </Notice>
      )}
    </>
  );
}

function FullNight({ choice: { offering, fullNight } }) {
  const { t } = useTranslation('booking');
  if (!fullNight) return null;
  const key = offering.closedDates.includes(fullNight) ? 'nightClosed' : 'nightFull';
  return <Notice tone="amber" icon="calendar-outline" message={t(key, { day: formatDate(fullNight) })} />;
}

/** What the chosen time runs into, or else what the day already holds. */
function OtherPlans({ choice }) {
  const { t } = useTranslation('booking');
  const clashes = choice.slot && clashesAt(choice, choice.slot);
  if (clashes) return <Clashes clashes={clashes} />;
  const planned = plannedOn(choice.items, choice.date);
  if (!planned.length) return null;
  return (
    <Stack gap="xs">
      <Text variant="label" color="softInk">
        {t('alreadyPlanned')}
      </Text>
      {planned.map((item) => (
        <Text key={item.id} variant="caption" color="softInk">
          {lineOfItem(item)}
        </Text>
      ))}
    </Stack>
  );
}

/** The party, day and time of a `useChoice`. */
export function ChoiceFields({ choice }) {
  const { t } = useTranslation('booking');
  const { offering, group, nights, change } = choice;
  const { maxParty } = offering;
  const today = valleyDate(choice.now);
  return (
    <>
      <Stack>
        <Stepper
          label={t('party')}
          hint={t('upTo', { count: maxParty })}
          max={maxParty}
          value={choice.partySize}
          onChange={(partySize) => change({ partySize })}
        />
        {group > maxParty && (
          <Notice message={t(isStay(offering) ? 'roomTooSmall' : 'groupTooLarge', { group, maxParty })} />
        )}
        {nights && (
          <Stepper
            label={t('nights')}
            max={MAX_NIGHTS}
            value={nights}
            onChange={(count) => change({ nights: count })}
          />
        )}
      </Stack>
      <Stack>
        <DatePicker
          label={t('date')}
          value={choice.date}
          first={today}
          last={addDays(today, HORIZON_DAYS)}
          onChange={(date) => change({ date, slotId: undefined })}
        />
        <Loaded query={choice.slots} shape="row">
          {(slots) => <Times slots={slots} choice={choice} />}
        </Loaded>
        <FullNight choice={choice} />
        <OtherPlans choice={choice} />
      </Stack>
    </>
  );
}
