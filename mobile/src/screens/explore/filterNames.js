import { formatDay, formatMiles, formatMoney, formatTier } from '../../lib/format';

const NAMES = {
  q: (t, text) => t('explore:filters.q', { text }),
  sameDay: (t) => t('explore:filters.sameDay'),
  date: (t, date) => formatDay(date),
  partySize: (t, count) => t('common:guests', { count }),
  priceTier: (t, tier) => formatTier(tier),
  tastingType: (t, type) => t(`common:tastingType.${type}`),
  varietal: (t, name) => name,
  style: (t, style) => t(`common:style.${style}`),
  maxPrice: (t, cents) =>
    cents ? t('explore:filters.upTo', { price: formatMoney(cents) }) : t('common:price.free'),
  timeOfDay: (t, part) => t(`explore:filters.timesOfDay.${part}`),
  amenity: (t, amenity) => t(`common:amenity.${amenity}`),
  maxKm: (t, km) => t('explore:filters.within', { distance: formatMiles(km) }),
  appellation: (t, name) => name,
  band: (t, band) => t(`explore:filters.bands.${band}`),
  saved: (t) => t('explore:filters.savedOnly'),
};

/** What one of `activeFilters` is called, on its chip and in a sentence. */
export const filterName = (t, { name, value }) => NAMES[name](t, value);
