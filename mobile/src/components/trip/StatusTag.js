import { useTranslation } from 'react-i18next';
import { STATUS } from '#core/booking/states.js';
import { Tag } from '../ui';

const LOOKS = {
  [STATUS.REQUESTED]: { tone: 'amber', icon: 'time-outline' },
  [STATUS.CONFIRMED]: { tone: 'success', icon: 'checkmark' },
  [STATUS.COMPLETED]: { tone: 'neutral', icon: 'checkmark-done' },
  [STATUS.CANCELLED]: { tone: 'danger', icon: 'close' },
  [STATUS.DECLINED]: { tone: 'danger', icon: 'close' },
};

export function StatusTag({ status }) {
  const { t } = useTranslation('trip');
  return <Tag title={t(`status.${status}`)} {...LOOKS[status]} />;
}
