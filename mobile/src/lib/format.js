// How money, distances and valley times are written.
import i18next from 'i18next';
import { DateTime } from 'luxon';
import { KM_PER_MILE } from '#core/valley/distance.js';
import { addDays, inValley, valleyDate } from '#core/valley/time.js';
import { serverNow } from './clock';

const t = (key, values) => i18next.t(`common:${key}`, values);

export const formatMoney = (cents) =>
  t('money', { dollars: cents / 100, minimumFractionDigits: cents % 100 ? 2 : 0 });

export const formatPrice = ({ price, priceUnit }) =>
  price ? t(`price.${priceUnit}`, { amount: formatMoney(price) }) : t('price.free');

export const formatTier = (tier) => (tier ? '$'.repeat(tier) : null);

export function formatMiles(km) {
  const miles = km / KM_PER_MILE;
  return t('miles', { miles, maximumFractionDigits: miles < 10 ? 1 : 0 });
}

export function formatDuration(minutes) {
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  if (minutes < 120 && minutes !== 60) return t('duration.minutes', { minutes });
  return t(parts.minutes ? 'duration.both' : 'duration.hours', parts);
}

/** An instant (ISO text or milliseconds) as a valley time, marked "PT" on a device that is elsewhere. */
export function formatTime(instant) {
  const date = new Date(instant);
  const local = inValley(date.getTime());
  const time = local.toLocaleString(DateTime.TIME_SIMPLE, { locale: i18next.language }).replace(/\s/g, ' ');
  return local.offset === -date.getTimezoneOffset() ? time : t('pacific', { time });
}

/** A YYYY-MM-DD date, by default as "Sat, Jun 12". Wherever its month is shown, so is a year that is not this one. */
export function formatDate(date, parts = { weekday: 'short', month: 'short', day: 'numeric' }) {
  const needsYear = parts.month && date.slice(0, 4) !== valleyDate(serverNow()).slice(0, 4);
  const shown = needsYear ? { year: 'numeric', ...parts } : parts;
  return DateTime.fromISO(date, { zone: 'utc' }).toLocaleString(shown, { locale: i18next.language });
}

/** Like `formatDate`, but "Today" and "Tomorrow" where they hold in the valley. */
export function formatDay(date) {
  const today = valleyDate(serverNow());
  if (date === today) return t('today');
  return date === addDays(today, 1) ? t('tomorrow') : formatDate(date);
}

export const formatMoment = (instant) =>
  t('moment', { day: formatDay(valleyDate(new Date(instant).getTime())), time: formatTime(instant) });

/** Joins the parts of a caption, leaving out those that are missing. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
