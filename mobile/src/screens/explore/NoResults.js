import { useTranslation } from 'react-i18next';
import { NO_FILTERS } from '#core/explore/link.js';
import { Banner } from '../../components/explore/Banner';
import { Button, Placeholder } from '../../components/ui';
import { joinWords } from '../../lib/words';
import { filterName } from './filterNames';

function wayOut(t, { catalog, failed, toDrop }) {
  if (!catalog.wineries.length) return { title: t('none.emptyTitle'), message: t('none.empty') };
  if (failed) {
    const filters = { sameDay: undefined, date: undefined };
    return {
      title: t('couldNotLoad'),
      message: t('availability.failed'),
      action: t('availability.anyDay'),
      filters,
    };
  }
  const title = t('none.title');
  if (!toDrop) return { title, message: t('none.several'), action: t('filters.clear'), filters: NO_FILTERS };
  const filter = joinWords(toDrop.dropped.map((dropped) => filterName(t, dropped)));
  return {
    title,
    message: t('none.drop', { filter, count: toDrop.count }),
    action: t('none.dropAction', { filter }),
    filters: toDrop.filters,
  };
}

/** With no results, says why and offers the change that finds the most; otherwise nothing. */
export function NoResults({ found, onChange, slim, floating }) {
  const { t } = useTranslation('explore');
  if (found.results.length || found.checking) return null;
  const { title, message, action, filters } = wayOut(t, found);
  const icon = found.failed ? 'cloud-offline-outline' : 'wine-outline';
  const act = () => onChange(filters);

  if (slim) return <Banner {...{ icon, message, action, floating }} onPress={act} />;
  return (
    <Placeholder icon={icon} title={title} message={message}>
      {found.failed && <Button title={t('retry')} onPress={found.retry} />}
      {action && <Button variant={found.failed ? 'secondary' : 'primary'} title={action} onPress={act} />}
    </Placeholder>
  );
}
