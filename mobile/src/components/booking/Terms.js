import { useTranslation } from 'react-i18next';
import { cancelDeadlineOf, isStay, unitsOf } from '#core/booking/terms.js';
import { itemIfBooked } from '#core/trip/planning.js';
import { formatMoney, formatPrice } from '../../lib/format';
import { WhenFacts } from '../trip/BookingSummary';
import { formatDeadline } from '../trip/wording';
import { Card, Fact, Text } from '../ui';

/** Until when a booking that begins at `start` would be refunded. */
export function RefundTerms({ offering, start, now }) {
  const { t } = useTranslation('booking');
  const deadline = cancelDeadlineOf(offering, start);
  const isRefundable = now <= Date.parse(deadline);
  const whyNot = isStay(offering) && now > Date.parse(start) ? 'checkInOpen' : 'nonRefundable';
  return (
    <Text variant="caption" color={isRefundable ? 'softInk' : 'dangerInk'} centered>
      {isRefundable
        ? t('refundableUntil', { deadline: formatDeadline(deadline) })
        : t(whyNot, { count: offering.cancelHours })}
    </Text>
  );
}

/** What the traveler agrees to: when it is, the total, and when that is charged. */
export function Terms({ choice }) {
  const { t } = useTranslation('booking');
  const { offering, slot, nights, total } = choice;
  const units = { count: unitsOf(offering, choice), amount: formatMoney(offering.price) };
  return (
    <Card>
      {slot && <WhenFacts item={itemIfBooked(offering, slot.start, nights)} />}
      {total > 0 && <Fact name={t('priceLine')} value={t(`priceTimes.${offering.priceUnit}`, units)} />}
      <Fact strong name={t('total')} value={total ? formatMoney(total) : formatPrice(offering)} />
      {offering.private && <Text color="softInk">{t('private')}</Text>}
      {!offering.instantBook && <Text color="softInk">{t('byRequest')}</Text>}
    </Card>
  );
}
