// The search field, the way into the filter sheet, and the filters in use as chips.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { activeFilters, withoutFilter } from '#core/explore/filters.js';
import { MAX_SEARCH_LENGTH } from '#core/schemas/explore.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { Chip, Field, Icon, IconButton, Row, Tap, Text } from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { GUTTER, RADIUS, SPACE, themedStyles, useIsWideScreen } from '../../theme';
import { filterName } from './filterNames';
import { FilterSheet } from './FilterSheet';

const DOGS = 'dog friendly';

/** The filters that are one tap away and not yet in use, as { icon, title, change }. */
function shortcutsFor(t, { filters: { sameDay, date, band, saved, amenity = [] }, matches, savedIds }) {
  const today = valleyDate(serverNow());
  const nextDay = (sameDay || date) && addDays(date ?? today, 1);
  const offer = (icon, name, value, change = { [name]: value }) => ({
    icon,
    title: filterName(t, { name, value }),
    change,
  });
  return [
    nextDay > today &&
      nextDay <= addDays(today, HORIZON_DAYS) && {
        icon: 'arrow-forward',
        title: t('filters.nextDay'),
        change: { sameDay: false, date: nextDay },
      },
    !nextDay && offer('time-outline', 'sameDay', true),
    matches.personalized && !band && offer('star-outline', 'band', 'top'),
    savedIds.length > 0 && !saved && offer('heart-outline', 'saved', true),
    !amenity.includes(DOGS) && offer('paw-outline', 'amenity', DOGS, { amenity: [...amenity, DOGS] }),
  ].filter(Boolean);
}

// Route params update a moment after a keystroke, which would move the caret, so the field keeps its own text.
function SearchField({ linked, onSearch }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const [{ text, seen }, setState] = useState({ text: linked, seen: linked });
  if (linked !== seen) setState({ text: linked, seen: linked });

  function type(typed) {
    setState({ text: typed, seen });
    onSearch(typed);
  }

  return (
    <Field
      hideLabel
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      icon="search"
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={type}
      end={
        Boolean(text) && (
          <IconButton
            icon="close-circle"
            size={18}
            color="faintInk"
            label={t('search.clear')}
            onPress={() => type('')}
            style={styles.clear}
          />
        )
      }
      style={styles.field}
    />
  );
}

// A mouse cannot swipe, so on a wide screen the chips wrap.
function ChipLine({ inUse, children }) {
  const styles = useStyles();
  const line = useRef();
  const scrolledBy = useRef(0);
  // A shortcut that is tapped moves to the head of the line, among the filters in use. Any scroll costs a layout.
  useEffect(() => void (scrolledBy.current && line.current?.scrollTo({ x: 0 })), [inUse]);
  if (useIsWideScreen())
    return (
      <Row wrap style={styles.chips}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      ref={line}
      onScroll={({ nativeEvent }) => (scrolledBy.current = nativeEvent.contentOffset.x)}
      scrollEventThrottle={50}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export function FilterBar({ found, onChange }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { filters } = found;
  const active = activeFilters({ ...filters, q: undefined });

  return (
    <View>
      <Row style={styles.search}>
        <SearchField linked={filters.q ?? ''} onSearch={(q) => onChange({ q })} />
        <Tap
          label={t('filters.open', { count: active.length })}
          onPress={() => setOpen(true)}
          style={[styles.opener, active.length > 0 && styles.inUse]}
        >
          <Icon name="options-outline" size={22} color={active.length ? 'amberInk' : 'ink'} />
          {active.length > 0 && (
            <Text variant="label" color="amberInk" tabular>
              {active.length}
            </Text>
          )}
        </Tap>
      </Row>
      <ChipLine inUse={active.length}>
        {active.map((filter) => (
          <Chip
            key={`${filter.name}:${filter.value}`}
            role="button"
            selected
            title={filterName(t, filter)}
            label={t('filters.remove', { name: filterName(t, filter) })}
            icon="close"
            onPress={() => onChange(withoutFilter(filters, filter))}
          />
        ))}
        {!filters.sameDay && !filters.date && (
          <Chip
            role="button"
            icon="calendar-outline"
            title={t('filters.pickDay')}
            onPress={() => setOpen(true)}
          />
        )}
        {shortcutsFor(t, found).map(({ change, ...chip }) => (
          <Chip key={chip.title} role="button" {...chip} onPress={() => onChange(change)} />
        ))}
      </ChipLine>
      {open && <FilterSheet found={found} onChange={onChange} onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
  field: { flex: 1 },
  clear: { marginRight: -SPACE.md },
  opener: {
    minWidth: 52,
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  inUse: { borderColor: colors.amber, backgroundColor: colors.amberWash },
  chips: { columnGap: SPACE.sm, rowGap: 0, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
}));
