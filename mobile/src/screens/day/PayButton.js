import { useTranslation } from 'react-i18next';
import { totalsOf } from '#core/dayPlan/order.js';
import { Button, toast } from '../../components/ui';
import { useChosenCardId } from '../../data/cards';
import { sendOrder, useIsSendingDay } from '../../data/dayOrder';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useJustOpened } from '../booking/useJustOpened';

/** A function that sends what is left of the order, with the chosen card. */
export function useSendOrder() {
  const cardId = useChosenCardId();
  return () => sendOrder(cardId).catch((error) => toast(error.message, { tone: 'danger' }));
}

/** Pays for `stops`, which `prepare` puts in the order if they are not there yet. */
export function PayButton({ stops, prepare, onNeedCard, disabled, ...props }) {
  const { t } = useTranslation('day');
  const offline = useOffline();
  const justOpened = useJustOpened();
  const send = useSendOrder();
  const { now, later, total } = totalsOf(stops);
  const needsCard = !useChosenCardId() && total > 0;
  const action =
    (needsCard && 'booking:needCard') ||
    (now && (later ? 'order.payAndRequest' : 'booking:pay')) ||
    (later ? 'booking:requestFor' : 'booking:bookFree');
  const pay = () => {
    prepare?.();
    send();
  };
  return (
    <Button
      title={t(action, { total: formatMoney(total), now: formatMoney(now), later: formatMoney(later) })}
      busy={useIsSendingDay()}
      disabled={offline || justOpened || disabled}
      onPress={needsCard ? onNeedCard : pay}
      {...props}
    />
  );
}
