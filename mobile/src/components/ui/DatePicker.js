// Picks a valley date: the coming days in a strip, and any later one from a month's grid.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { chunks } from '#core/collections.js';
import { addDays, datesFrom, weekdayOf } from '#core/valley/time.js';
import { formatDate } from '../../lib/format';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, IconButton } from './Button';
import { useDeferredRest } from './Deferred';
import { Dialog } from './Dialog';
import { Row, Stack } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

const STRIP_DAYS = 14;
const IN_VIEW = 5;
const DAY_WIDTH = 56;
const SPOKEN = { weekday: 'long', month: 'long', day: 'numeric' };

const monthStart = (date) => `${date.slice(0, 7)}-01`;

function Day({ date, chosen, disabled, onPick, withWeekday }) {
  const styles = useStyles();
  const ink = chosen ? 'onAmber' : 'ink';
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={formatDate(date, SPOKEN)}
      haptic="select"
      disabled={disabled}
      onPress={() => onPick(date)}
      style={[styles.day, withWeekday ? styles.stripDay : styles.cell, chosen && styles.chosen]}
    >
      {withWeekday && (
        <Text variant="caption" color={chosen ? ink : 'softInk'}>
          {formatDate(date, { weekday: 'short' })}
        </Text>
      )}
      <Text variant="subheading" color={ink} tabular maxFontSizeMultiplier={1.5}>
        {Number(date.slice(8))}
      </Text>
    </Tap>
  );
}

function Month({ value, first, last, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(monthStart(value ?? first));
  const next = monthStart(addDays(month, 31));
  const weeks = chunks(datesFrom(addDays(month, -(weekdayOf(month) % 7)), 42), 7).filter(
    ([sunday]) => sunday < next,
  );
  const name = formatDate(month, { month: 'long', year: 'numeric' });
  return (
    <Stack gap="xs" style={styles.month}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous')}
          disabled={month <= first}
          onPress={() => setMonth(monthStart(addDays(month, -1)))}
        />
        <Text variant="subheading" aria-live="polite">
          {name}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next')}
          disabled={next > last}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0].map((date) => (
          <Text key={date} variant="caption" color="faintInk" centered style={styles.cell}>
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={name}>
        {weeks.map((week) => (
          <Row key={week[0]} gap="none">
            {week.map((date) =>
              monthStart(date) === month ? (
                <Day
                  key={date}
                  date={date}
                  chosen={date === value}
                  disabled={date < first || date > last}
                  onPick={onPick}
                />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

/** `value` (which may be null), `first` and `last` are YYYY-MM-DD. */
export function DatePicker({ label, value, first, last, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [browsing, setBrowsing] = useState(false);
  const startFor = (date) => (date >= addDays(first, IN_VIEW) ? addDays(date, -2) : first);
  const [start, setStart] = useState(() => startFor(value));
  if (value >= addDays(start, STRIP_DAYS) || (value >= first && value < start) || start < first)
    setStart(startFor(value));

  const days = useDeferredRest(datesFrom(start, STRIP_DAYS), useWindowDimensions().width / DAY_WIDTH);
  const month = formatDate(value ?? start, { month: 'long', year: 'numeric' });
  const pickFromMonth = (date) => {
    setBrowsing(false);
    setStart(startFor(date));
    onChange(date);
  };

  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        <Button
          compact
          variant="quiet"
          icon="calendar-outline"
          title={month}
          label={t('calendar.open', { month })}
          onPress={() => setBrowsing(true)}
          style={styles.opener}
        />
      </Row>
      <ScrollView key={start} horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={label}>
          {days
            .filter((date) => date <= last)
            .map((date) => (
              <Day key={date} withWeekday date={date} chosen={date === value} onPick={onChange} />
            ))}
        </Row>
      </ScrollView>
      <Dialog visible={browsing} title={label} onClose={() => setBrowsing(false)}>
        <Month value={value} first={first} last={last} onPick={pickFromMonth} />
        <Button variant="secondary" title={t('close')} onPress={() => setBrowsing(false)} />
      </Dialog>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  opener: { marginRight: -SPACE.md },
  month: { marginHorizontal: -SPACE.md },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  stripDay: {
    minWidth: DAY_WIDTH,
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
  },
  cell: { flex: 1, minWidth: 0 },
  chosen: { backgroundColor: colors.amber, borderColor: colors.amber },
}));
