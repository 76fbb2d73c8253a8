import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { useNow } from '../../lib/clock';
import { formatDate } from '../../lib/format';
import { Chip, DatePicker, Row } from '../ui';
import { FormPart, Note } from './fields';

const WITH_YEAR = { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' };

/** Dates that have passed are not shown, and are dropped by the next change. */
export function ClosedDatesPart({ about }) {
  const { t } = useTranslation('console');
  const { field, fieldState } = useController({ name: 'closedDates' });
  const [picked, setPicked] = useState(null);
  const today = valleyDate(useNow());
  const dates = field.value.filter((date) => date >= today);
  const without = (date) => dates.filter((other) => other !== date);

  function close(date) {
    setPicked(date);
    field.onChange([...without(date), date].sort());
  }

  return (
    <FormPart title={t('field.closedDates.label')} subtitle={about}>
      <DatePicker
        label={t('closed.add')}
        value={dates.includes(picked) ? picked : null}
        first={today}
        last={addDays(today, HORIZON_DAYS)}
        onChange={close}
      />
      {dates.length > 0 && (
        <Row wrap style={styles.dates}>
          {dates.map((date) => (
            <Chip
              key={date}
              selected
              role="button"
              endIcon="close"
              title={formatDate(date, WITH_YEAR)}
              label={t('closed.remove', { date: formatDate(date, WITH_YEAR) })}
              onPress={() => field.onChange(without(date))}
            />
          ))}
        </Row>
      )}
      <Note error={fieldState.error} hint={!dates.length && t('closed.none')} />
    </FormPart>
  );
}

const styles = { dates: { rowGap: 0 } };
