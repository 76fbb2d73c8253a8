import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Failure, Notice, Stack } from '../../components/ui';
import { cardPage } from '../../lib/cardPage';
import { formatMoment, formatMoney, formatTime, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { isUnsettled, refreshPayments, usePayments } from '../../data/trip';
import { useCancelPayment } from '../../data/bookings';

const describe = ({ title, providerName, start }) =>
  joinFacts(title, providerName, start && formatMoment(start));

function Approval({ payment }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const cancel = useCancelPayment(payment.id);
  return (
    <Stack gap="sm">
      <Notice
        tone="amber"
        icon="lock-closed"
        title={t('payment.approveTitle', { amount: formatMoney(payment.amount) })}
        message={t('payment.approveMessage', {
          what: describe(payment),
          time: formatTime(payment.expiresAt),
        })}
      >
        <Button
          compact
          title={t('payment.approve')}
          disabled={offline || cancel.isPending}
          onPress={() => cardPage.open(payment.authenticationUrl)}
        />
        <Button
          compact
          variant="quiet"
          title={t('payment.cancel')}
          busy={cancel.isPending}
          disabled={offline}
          onPress={() => cancel.mutate()}
        />
      </Notice>
      <Failure error={cancel.error} />
    </Stack>
  );
}

/** A payment that waits for the processor's word or for the traveler's approval. */
export function UnsettledPayment({ payment }) {
  const { t } = useTranslation('booking');
  if (payment.status === 'authenticating') return <Approval payment={payment} />;
  return (
    <Notice
      tone="amber"
      icon="time-outline"
      title={t('payment.checkingTitle', { amount: formatMoney(payment.amount) })}
      message={t('payment.checkingMessage', { what: describe(payment) })}
    />
  );
}

const isAmong = (payments, { id }) => payments.some((payment) => payment.id === id);

/**
 * My unsettled payments, or only those for `slotId`. One that fails while it is shown says so. One that begins while
 * the caller `isPaying` is the caller's to report.
 */
export function UnsettledPayments({ slotId, isPaying }) {
  const { t } = useTranslation('booking');
  const payments = usePayments();
  useFocusEffect(useCallback(() => void refreshPayments(), []));

  // Kept as first seen, because a failed payment no longer says what it was for.
  const [seen, setSeen] = useState([]);
  const open = payments.filter((payment) => isUnsettled(payment) && (!slotId || payment.slotId === slotId));
  const unseen = open.filter((payment) => !isAmong(seen, payment));
  if (unseen.length) setSeen([...seen, ...unseen.map((payment) => ({ ...payment, isShown: !isPaying }))]);

  const shown = seen.filter(({ isShown }) => isShown);
  const unsettled = open.filter((payment) => isAmong(shown, payment));
  const failed = shown.filter((payment) => {
    const at = payments.findIndex(({ id, failure }) => id === payment.id && failure);
    const triedAgain = payments.slice(at + 1).some((later) => later.slotId === payment.slotId);
    return at >= 0 && !triedAgain;
  });
  if (!unsettled.length && !failed.length) return null;
  return (
    <Stack gap="sm">
      {unsettled.map((payment) => (
        <UnsettledPayment key={payment.id} payment={payment} />
      ))}
      {failed.map((payment) => (
        <Notice
          key={payment.id}
          tone="danger"
          title={t('payment.failedTitle', { amount: formatMoney(payment.amount) })}
          message={t('payment.failedMessage', { what: describe(payment) })}
        >
          <Button
            compact
            variant="secondary"
            title={t('payment.dismiss')}
            onPress={() => setSeen(seen.filter((other) => other !== payment))}
          />
        </Notice>
      ))}
    </Stack>
  );
}
