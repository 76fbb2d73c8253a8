// The search field, the way into the filter sheet, and the filters in use as chips.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { activeFilters, withoutFilter } from '#core/explore/filters.js';
import { LONGEST_SEARCH } from '#core/schemas/explore.js';
import { Chip, Field, Icon, IconButton, Row, Tap, Text } from '../../components/ui';
import { GUTTER, RADIUS, SPACE, themedStyles, useIsDesk } from '../../theme';
import { filterName } from './filterNames';
import { FilterSheet } from './FilterSheet';

function shortcutsFor({ filters, matches, shortlist }) {
  return [
    !filters.date && { name: 'sameDay', value: true, icon: 'time-outline' },
    matches.personalized && { name: 'band', value: 'top', icon: 'star-outline' },
    shortlist.ids.length > 0 && { name: 'saved', value: true, icon: 'heart-outline' },
  ].filter((shortcut) => shortcut && !filters[shortcut.name]);
}

// The link learns of a keystroke a moment late, which would throw the caret, so the field keeps its own text.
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
      maxLength={LONGEST_SEARCH}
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

// A mouse cannot swipe, so at a desk the chips wrap.
function ChipLine({ children }) {
  const styles = useStyles();
  if (useIsDesk())
    return (
      <Row wrap style={styles.chips}>
        {children}
      </Row>
    );
  return (
    <ScrollView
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
      <ChipLine>
        {active.map((filter) => (
          <Chip
            key={`${filter.name}:${filter.value}`}
            role="button"
            selected
            title={filterName(t, filter)}
            label={t('filters.remove', { name: filterName(t, filter) })}
            endIcon="close"
            onPress={() => onChange(withoutFilter(filters, filter))}
          />
        ))}
        {shortcutsFor(found).map(({ icon, name, value }) => (
          <Chip
            key={`${name}:${value}`}
            role="button"
            icon={icon}
            title={filterName(t, { name, value })}
            onPress={() => onChange({ [name]: value })}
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
