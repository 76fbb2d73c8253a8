import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { AMENITIES, PRICE_TIERS, TASTING_TYPES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { groupBy, memoize } from '#core/collections.js';
import { isSet, onDay } from '#core/explore/tastingFilters.js';
import { TIMES_OF_DAY } from '#core/explore/timesOfDay.js';
import { MAX_GUESTS } from '#core/schemas/explore.js';
import { BANDS } from '#core/taste/bands.js';
import { KM_PER_MILE } from '#core/valley/distance.js';
import { addDays } from '#core/valley/time.js';
import { Button, ChipGroup, DatePicker, Deferred, Row, Stack, Stepper, Text } from '../../components/ui';
import { useToday } from '../../lib/useToday';
import { filterName } from './filterNames';
import { originName } from './OriginDialog';

const DISTANCES_KM = [2, 5, 10, 20].map((miles) => Number((miles * KM_PER_MILE).toFixed(2)));
const MAX_PRICES = [40, 60, 80, 100, 150].map((dollars) => dollars * 100);
const MAX_GRAPES_AT_FIRST = 8;
const MIN_BANDS = BANDS.slice(0, -1);

const appellationsOf = memoize(({ wineries }) =>
  [...new Set(wineries.map(({ appellation }) => appellation))].filter(Boolean).sort(),
);

/** The wineries' grapes, the most widely made first. */
const varietalsOf = memoize(({ wines }) =>
  [
    ...groupBy(
      wines.filter(({ wineryId }) => wineryId),
      ({ varietal }) => varietal,
    ),
  ]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([varietal]) => varietal),
);

const When = memo(function When({ day, partySize, onChange }) {
  const { t } = useTranslation('explore');
  const today = useToday();
  const pick = (date) => onChange(onDay(date, today));
  return (
    <>
      <Stack gap="xs">
        <DatePicker
          label={t('filters.when')}
          value={day >= today ? day : null}
          first={today}
          last={addDays(today, HORIZON_DAYS)}
          onChange={pick}
        />
        <ChipGroup
          hideLabel
          label={t('filters.day')}
          options={[
            { value: undefined, title: t('filters.anyDay') },
            { value: today, title: t('filters.sameDay'), icon: 'time-outline' },
          ]}
          value={day}
          onChange={pick}
        />
      </Stack>
      <Stepper
        label={t('filters.partySize')}
        hint={t('filters.partyHint')}
        value={partySize}
        max={MAX_GUESTS}
        onChange={(size) => onChange({ partySize: size })}
      />
    </>
  );
});

const FilterGroup = memo(
  function FilterGroup({ name, label, values, chosen, multiple = true, onChange }) {
    const { t } = useTranslation('explore');
    if (!values.length) return null;
    // A link may bring a value that is not on offer here.
    const shown = new Set([...values, ...[chosen].flat().filter(isSet)]);
    const options = [...shown].map((value) => ({ value, title: filterName(t, { name, value }) }));
    return (
      <Stack gap="xs">
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        <ChipGroup
          hideLabel
          label={label}
          multiple={multiple}
          options={multiple ? options : [{ value: undefined, title: t('filters.any') }, ...options]}
          value={chosen ?? (multiple ? [] : undefined)}
          onChange={(value) => onChange({ [name]: value })}
        />
      </Stack>
    );
  },
  // Every list is read anew from the link when one filter changes.
  (before, after) => before.onChange === after.onChange && JSON.stringify(before) === JSON.stringify(after),
);

export function FilterFields({ found, onChange }) {
  const { t } = useTranslation('explore');
  const { filters, catalog, matches, origin } = found;
  const [allGrapes, setAllGrapes] = useState(false);
  const varietals = varietalsOf(catalog);
  const grapes = allGrapes ? varietals : varietals.slice(0, MAX_GRAPES_AT_FIRST);
  const hasOfferings = catalog.offerings.length > 0;

  const group = (name, values, options) => (
    <FilterGroup
      {...{ name, values, onChange, ...options }}
      label={t(`filters.${name}`, { origin: originName(t, origin.source) })}
      chosen={filters[name]}
    />
  );

  return (
    <>
      <When day={found.date} partySize={found.partySize} onChange={onChange} />
      {hasOfferings && group('timeOfDay', TIMES_OF_DAY)}
      {hasOfferings && group('maxPrice', MAX_PRICES, { multiple: false })}
      {varietals.length > 0 && group('style', WINE_STYLES)}
      <Deferred>
        {varietals.length > 0 && (
          <Stack gap="xs">
            {group('varietal', grapes)}
            {grapes.length < varietals.length && (
              <Row>
                <Button
                  compact
                  variant="quiet"
                  title={t('filters.allGrapes', { count: varietals.length })}
                  onPress={() => setAllGrapes(true)}
                />
              </Row>
            )}
          </Stack>
        )}
        {matches.personalized && group('band', MIN_BANDS, { multiple: false })}
        {group('priceTier', PRICE_TIERS)}
        {group('tastingType', TASTING_TYPES)}
        {group('amenity', AMENITIES)}
        {group('maxKm', DISTANCES_KM, { multiple: false })}
        {group('appellation', appellationsOf(catalog))}
        {group('saved', [true], { multiple: false })}
      </Deferred>
    </>
  );
}
