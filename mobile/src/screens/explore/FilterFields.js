import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { AMENITIES, PRICE_TIERS, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { memoize } from '#core/collections.js';
import { MAX_GUESTS } from '#core/schemas/explore.js';
import { BANDS } from '#core/taste/bands.js';
import { KM_PER_MILE } from '#core/valley/distance.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { ChipGroup, DatePicker, Stack, Stepper, Text } from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { filterName } from './filterNames';
import { originName } from './OriginDialog';

const DISTANCES_KM = [2, 5, 10, 20].map((miles) => Number((miles * KM_PER_MILE).toFixed(2)));
const MIN_BANDS = BANDS.slice(0, -1);

const appellationsOf = memoize(({ wineries }) =>
  [...new Set(wineries.map(({ appellation }) => appellation))].filter(Boolean).sort(),
);

function When({ filters: { sameDay, date, partySize = 1 }, onChange }) {
  const { t } = useTranslation('explore');
  const today = valleyDate(serverNow());
  const pick = (day) => onChange({ sameDay: day === today, date: day === today ? undefined : day });
  const day = sameDay ? today : date;
  return (
    <>
      <Stack gap="xs">
        <DatePicker
          label={t('filters.when')}
          value={day ?? null}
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
        onChange={(size) => onChange({ partySize: size > 1 && size })}
      />
    </>
  );
}

export function FilterFields({ found: { filters, catalog, matches, origin }, onChange }) {
  const { t } = useTranslation('explore');

  function group(name, values, { multiple = true } = {}) {
    if (!values.length) return null;
    const label = t(`filters.${name}`, { origin: originName(t, origin.source) });
    const options = values.map((value) => ({ value, title: filterName(t, { name, value }) }));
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
          value={filters[name] ?? (multiple ? [] : undefined)}
          onChange={(value) => onChange({ [name]: value })}
        />
      </Stack>
    );
  }

  return (
    <>
      <When filters={filters} onChange={onChange} />
      {matches.personalized && group('band', MIN_BANDS, { multiple: false })}
      {group('priceTier', PRICE_TIERS)}
      {group('tastingType', TASTING_TYPES)}
      {group('amenity', AMENITIES)}
      {group('maxKm', DISTANCES_KM, { multiple: false })}
      {group('appellation', appellationsOf(catalog))}
      {group('saved', [true], { multiple: false })}
    </>
  );
}
