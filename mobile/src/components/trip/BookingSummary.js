import { useTranslation } from 'react-i18next';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { formatMoment, formatMoney, formatTime } from '../../lib/format';
import { Card, Fact, Notice } from '../ui';
import { formatDeadline } from './wording';

/** What became of the money of a booking that was cancelled, as a key of `outcome`. */
export function refundKey({ refundAmount, refundedAmount, refundStatus, paymentId }) {
  if (refundedAmount) return 'refunded';
  if (refundAmount) return refundStatus === 'failed' ? 'refundOwed' : 'refundPending';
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
      : t('outcome.waiting', { moment: formatDeadline(booking.expiresAt) });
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

/** When an itinerary item begins and ends, as lines of a card. */
export function WhenFacts({ item: { kind, startsAt, endsAt, meetsAt } }) {
  const { t } = useTranslation('trip');
  if (kind === 'lodging') {
    return (
      <>
        <Fact name={t('booking.checkIn')} value={formatMoment(startsAt)} />
        <Fact name={t('booking.checkOut')} value={formatMoment(endsAt)} />
      </>
    );
  }
  return (
    <>
      {meetsAt && <Fact name={t('flight.meet')} value={formatMoment(meetsAt)} />}
      <Fact name={t(meetsAt ? 'flight.liftOff' : 'booking.when')} value={formatMoment(startsAt)} />
      <Fact name={t('booking.until')} value={formatTime(endsAt)} />
    </>
  );
}

export function BookingFacts({ booking, town }) {
  const { t } = useTranslation('trip');
  const { amount, addressLine, balloon, notes } = booking;
  const where = balloon?.launchSite || [addressLine, town].filter(Boolean).join(', ');
  return (
    <Card>
      <WhenFacts item={itemOfBooking(booking)} />
      {Boolean(where) && <Fact name={t('booking.where')} value={where} />}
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
