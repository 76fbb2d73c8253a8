import { useTranslation } from 'react-i18next';
import { NO_FILTERS } from '#core/explore/link.js';
import { ANY_DAY } from '#core/explore/tastingFilters.js';
import { Banner } from '../../components/explore/Banner';
import { Button, Placeholder } from '../../components/ui';
import { formatDate } from '../../lib/format';
import { joinWords } from '../../lib/words';
import { filterName } from './filterNames';

/** { icon, title, message, actions }, the best action first. */
function wayOut(t, { catalog, date, dayHasPassed, failed, retry, retrying, toDrop }, onChange) {
  const changing = (title, filters) => ({ title, onPress: () => onChange(filters) });
  const anyDay = changing(t('availability.anyDay'), ANY_DAY);
  if (!catalog.wineries.length) return { title: t('none.emptyTitle'), message: t('none.empty'), actions: [] };
  if (dayHasPassed)
    return {
      icon: 'calendar-outline',
      title: t('passed.title'),
      message: t('passed.message', { day: formatDate(date) }),
      actions: [changing(t('passed.today'), { ...ANY_DAY, sameDay: true }), anyDay],
    };
  if (failed)
    return {
      icon: 'cloud-offline-outline',
      title: t('couldNotLoad'),
      message: t(retrying ? 'availability.retrying' : 'availability.failed'),
      actions: [{ title: t('retry'), onPress: retry }, anyDay],
    };
  const title = t('none.title');
  if (!toDrop)
    return { title, message: t('none.several'), actions: [changing(t('filters.clear'), NO_FILTERS)] };
  const filter = joinWords(toDrop.dropped.map((dropped) => filterName(t, dropped)));
  return {
    title,
    message: t('none.drop', { filter, count: toDrop.count }),
    actions: [changing(t('none.dropAction', { filter }), toDrop.filters)],
  };
}

/** With no results, says why and offers the change that finds the most; otherwise nothing. */
export function NoResults({ found, onChange, slim, floating }) {
  const { t } = useTranslation('explore');
  if (found.results.length || found.checking) return null;
  const { icon = 'wine-outline', title, message, actions } = wayOut(t, found, onChange);

  // A banner has room for one action. The day's own chip, beside it, searches any day.
  if (slim)
    return (
      <Banner {...{ icon, message, floating }} action={actions[0]?.title} onPress={actions[0]?.onPress} />
    );
  return (
    <Placeholder icon={icon} title={title} message={message}>
      {actions.map((action, index) => (
        <Button key={action.title} variant={index ? 'secondary' : 'primary'} {...action} />
      ))}
    </Placeholder>
  );
}
