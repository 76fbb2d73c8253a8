import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../lib/format';
import { Tag } from '../ui';

export function StopTag({ booking: { status, start } }) {
  const { t } = useTranslation('explore');
  return (
    <Tag tone="info" icon="checkmark-circle" title={t(`stop.${status}`, { moment: formatMoment(start) })} />
  );
}
