import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { isCancelled, isDeclined, isRequest } from '#core/booking/states.js';
import { wineTitle } from '#core/catalog/catalog.js';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { formatMoment, formatMoney, formatTime } from '../../lib/format';
import { Card, Fact, Notice } from '../ui';
import { formatDeadline } from './wording';

/** What became of the money of a booking that was canceled, as a key of `outcome`. */
export function refundKey({ refundAmount, refundedAmount, refundStatus, paymentId }) {
  if (refundedAmount) return 'refunded';
  if (refundAmount) return refundStatus === 'failed' ? 'refundOwed' : 'refundPending';
  return paymentId ? 'notRefunded' : 'notCharged';
}

/** The figures for a sentence about a refund, which may be of a part of what was paid. */
export function refundFigures({ amount, refundAmount }) {
  const whole = formatMoney(amount);
  const isPart = refundAmount > 0 && refundAmount < amount;
  return { amount: isPart ? i18next.t('trip:partOf', { part: formatMoney(refundAmount), whole }) : whole };
}

/** What became of a booking and its money, where the status alone does not say. */
export function BookingOutcome({ booking }) {
  const { t } = useTranslation('trip');
  const { staffNote } = booking;
  const withNote = (message) => (staffNote ? t('outcome.withNote', { message, note: staffNote }) : message);

  if (isRequest(booking)) {
    const message = booking.paymentPending
      ? t('outcome.paying')
      : t('outcome.waiting', { moment: formatDeadline(booking.expiresAt) });
    return <Notice tone="amber" icon="time-outline" message={message} />;
  }
  if (isDeclined(booking)) {
    const title = t('outcome.declined', { context: booking.declineReason });
    return (
      <Notice
        tone="neutral"
        title={title}
        message={withNote(t('outcome.notCharged', { context: booking.declineReason }))}
      />
    );
  }
  if (!isCancelled(booking)) return null;
  return (
    <Notice
      tone="neutral"
      title={t('outcome.cancelled', { context: booking.cancelledBy })}
      message={withNote(t(`outcome.${refundKey(booking)}`, refundFigures(booking)))}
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

export function BookingFacts({ booking, wines = [] }) {
  const { t } = useTranslation('trip');
  const { amount, addressLine, town, balloon, notes, reference } = booking;
  const where = balloon?.launchSite || [addressLine, town].filter(Boolean).join(', ');
  return (
    <Card>
      {Boolean(reference) && <Fact name={t('booking.reference')} value={reference} />}
      <WhenFacts item={itemOfBooking(booking)} />
      {Boolean(where) && <Fact name={t('booking.where')} value={where} />}
      <Fact name={t('booking.party')} value={t('guests', { count: booking.partySize })} />
      {wines.length > 0 && <Fact name={t('booking.wines')} value={wines.map(wineTitle).join('\n')} />}
      {Boolean(notes) && <Fact name={t('booking.noteToHost')} value={notes} />}
      <Fact
        strong
        name={t(booking.paymentId ? 'booking.paid' : 'booking.total')}
        value={amount ? formatMoney(amount) : t('price.free')}
      />
    </Card>
  );
}
