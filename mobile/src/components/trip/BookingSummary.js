import { useTranslation } from 'react-i18next';
import { formatMoment, formatMoney } from '../../lib/format';
import { Card, Fact, Notice } from '../ui';

function refundKey({ refundAmount, refundedAmount, paymentId }) {
  if (refundedAmount) return 'refunded';
  if (refundAmount) return 'refundOwed';
  return paymentId ? 'notRefunded' : 'notCharged';
}

/** What became of a booking and its money, where the status alone does not say. */
export function BookingOutcome({ booking }) {
  const { t } = useTranslation('trip');
  const { status, staffNote } = booking;
  const withNote = (message) => (staffNote ? t('outcome.withNote', { message, note: staffNote }) : message);

  if (status === 'requested') {
    const message = booking.paymentPending
      ? t('outcome.paying')
      : t('outcome.waiting', { moment: formatMoment(booking.expiresAt) });
    return <Notice tone="amber" icon="time-outline" message={message} />;
  }
  if (status === 'declined') {
    const title = t('outcome.declined', { context: booking.declineReason });
    return <Notice tone="neutral" title={title} message={withNote(t('outcome.notCharged'))} />;
  }
  if (status !== 'cancelled') return null;
  return (
    <Notice
      tone="neutral"
      title={t('outcome.cancelled', { context: booking.cancelledBy })}
      message={withNote(t(`outcome.${refundKey(booking)}`, { amount: formatMoney(booking.amount) }))}
    />
  );
}

export function BookingFacts({ booking }) {
  const { t } = useTranslation('trip');
  const { nights, amount, addressLine, notes } = booking;
  return (
    <Card>
      <Fact name={t(nights ? 'booking.checkIn' : 'booking.when')} value={formatMoment(booking.start)} />
      {Boolean(nights) && <Fact name={t('booking.checkOut')} value={formatMoment(booking.end)} />}
      {Boolean(addressLine) && <Fact name={t('booking.where')} value={addressLine} />}
      <Fact name={t('booking.party')} value={t('guests', { count: booking.partySize })} />
      {Boolean(notes) && <Fact name={t('booking.noteToHost')} value={notes} />}
      <Fact
        strong
        name={t(booking.paymentId ? 'booking.paid' : 'booking.total')}
        value={amount ? formatMoney(amount) : t('price.free')}
      />
    </Card>
  );
}
