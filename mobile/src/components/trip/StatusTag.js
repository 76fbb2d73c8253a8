import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

const LOOKS = {
  requested: { tone: 'amber', icon: 'time-outline' },
  confirmed: { tone: 'success', icon: 'checkmark' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'danger', icon: 'close' },
  declined: { tone: 'danger', icon: 'close' },
};

export function StatusTag({ status }) {
  const { t } = useTranslation('trip');
  return <Tag title={t(`status.${status}`)} {...LOOKS[status]} />;
}
