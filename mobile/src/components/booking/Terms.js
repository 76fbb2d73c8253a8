import { useTranslation } from 'react-i18next';
import { cancelDeadlineOf } from '#core/booking/terms.js';
import { formatMoment, formatMoney, formatPrice } from '../../lib/format';
import { Card, Fact, Text } from '../ui';

/** What the traveller agrees to: the total, when it is charged, and until when it is refunded. */
export function Terms({ offering, slot, total, now }) {
  const { t } = useTranslation('booking');
  const deadline = slot && cancelDeadlineOf(offering, slot.start);
  return (
    <Card>
      <Fact name={t('priceLine')} value={formatPrice(offering)} />
      <Fact strong name={t('total')} value={total ? formatMoney(total) : t('price.free')} />
      {deadline && total > 0 && (
        <Text color="softInk">
          {now <= Date.parse(deadline)
            ? t('refundableUntil', { deadline: formatMoment(deadline) })
            : t('nonRefundable')}
        </Text>
      )}
      {!offering.instantBook && <Text color="softInk">{t('byRequest')}</Text>}
    </Card>
  );
}
