import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBookedLine, isToDo, isUnknown } from '#core/dayPlan/order.js';
import { Button, Notice } from '../../components/ui';
import { formatDate } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import { useUser } from '../../stores/session';
import { useOrderLines } from './useOrderLines';

/** Leads back to a day whose booking stopped part-way. */
export function UnfinishedOrder() {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const user = useUser();
  const today = useToday();
  const { order, lines } = useOrderLines();
  const booked = lines.filter(isBookedLine).length;
  const isUnfinished =
    lines.some(isUnknown) || (booked > 0 && lines.some(isToDo) && order.wishes.date >= today);
  if (!user || !isUnfinished) return null;
  return (
    <Notice
      tone="amber"
      title={t('unfinished.title', { date: formatDate(order.wishes.date) })}
      message={t('order.count', { booked, count: lines.length })}
    >
      <Button compact title={t('unfinished.open')} onPress={() => navigation.navigate('BookDay')} />
    </Notice>
  );
}
