import { joinFacts } from '../../lib/format';

/** The heading's second line: how many wineries are shown, and on a chosen day, for how many guests. */
export function countLine(t, { results, date, partySize, checking, failed, dayHasPassed }, shown) {
  if (checking) return t('availability.checking');
  if (failed) return t('availability.unknown');
  if (dayHasPassed) return t('passed.title');
  const count = results.length;
  return joinFacts(
    shown < count ? t('countInArea', { shown, count }) : t('count', { count }),
    date && t('common:guests', { count: partySize }),
  );
}
