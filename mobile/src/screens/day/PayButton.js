import { useTranslation } from 'react-i18next';
import { totalsOf } from '#core/dayPlan/order.js';
import { Button, toast } from '../../components/ui';
import { useChosenCardId } from '../../data/cards';
import { sendOrder, useIsSendingDay } from '../../data/dayOrder';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useJustShown } from '../booking/useJustShown';

/** Sends what is left of the order, and says so if it cannot. */
export const payWith = (cardId) =>
  sendOrder(cardId).catch((error) => toast(error.message, { tone: 'danger' }));

/** Pays for `stops`, which `prepare` puts in the order if they are not there yet. */
export function PayButton({ stops, prepare, onNeedCard, disabled, ...props }) {
  const { t } = useTranslation('day');
  const offline = useOffline();
  const cardId = useChosenCardId();
  const { now, later, total } = totalsOf(stops);
  const justShown = useJustShown(total);
  const needsCard = !cardId && total > 0;
  const action =
    (needsCard && 'booking:needCard') ||
    (now && (later ? 'order.payAndRequest' : 'booking:pay')) ||
    (later ? 'booking:requestFor' : 'booking:bookFree');
  const pay = () => {
    prepare?.();
    payWith(cardId);
  };
  return (
    <Button
      title={t(action, { total: formatMoney(total), now: formatMoney(now), later: formatMoney(later) })}
      busy={useIsSendingDay()}
      disabled={offline || justShown || disabled}
      onPress={needsCard ? onNeedCard : pay}
      {...props}
    />
  );
}
