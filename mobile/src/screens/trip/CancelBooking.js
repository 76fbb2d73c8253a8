import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canCancel, isRequest, refundOnCancel } from '#core/booking/states.js';
import { formatDeadline } from '../../components/trip/wording';
import { Button, ConfirmDialog, Notice, Stack, Text, toast } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useCancelBooking, useRecheckTrip } from '../../data/bookings';
import { useJustShown } from '../booking/useJustShown';

const TERMS_CHANGED = ['status_changed', 'refund_changed'];

function termsOf(booking, now) {
  if (isRequest(booking)) return booking.paymentPending ? 'charging' : 'request';
  if (!booking.amount) return 'free';
  return refundOnCancel(booking, now) ? 'refund' : 'forfeit';
}

const valuesOf = ({ amount, cancelDeadline }) => ({
  amount: formatMoney(amount),
  deadline: formatDeadline(cancelDeadline),
});

/** What canceling now would cost. */
export function CancelTerms({ booking }) {
  const { t } = useTranslation('booking');
  const now = useNow();
  if (!canCancel(booking, now)) return null;
  return (
    <Text variant="caption" color="softInk" centered>
      {t(`cancelling.${termsOf(booking, now)}.terms`, valuesOf(booking))}
    </Text>
  );
}

/**
 * The cancel button with its terms, for as long as the booking can be canceled. The question always shows the
 * terms as they are and sends those, and the server refuses to cancel on worse ones.
 */
export function CancelBooking({ booking }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const now = useNow();
  // The terms that were in view when the question was opened.
  const [openedOn, setOpenedOn] = useState(null);
  const recheck = useRecheckTrip();
  const cancel = useCancelBooking(booking.id, {
    onSuccess({ refundAmount }) {
      setOpenedOn(null);
      toast(
        t(refundAmount ? 'cancelling.refunded' : 'cancelling.done', { amount: formatMoney(refundAmount) }),
      );
    },
  });
  const terms = termsOf(booking, now);
  const justShown = useJustShown(terms);
  if (!canCancel(booking, now)) return null;

  const hasChanged = openedOn !== terms;
  const say = (key) => t(`cancelling.${terms}.${key}`, valuesOf(booking));
  const ask = () => {
    cancel.reset();
    recheck.mutate();
    setOpenedOn(terms);
  };
  return (
    <Stack gap="sm">
      <Button variant="danger" title={say('button')} disabled={offline} onPress={ask} />
      <CancelTerms booking={booking} />
      <ConfirmDialog
        danger
        visible={openedOn !== null}
        title={t('cancelling.question', { title: booking.title })}
        message={say('outcome')}
        confirmTitle={say('confirm')}
        cancelTitle={t('cancelling.keep')}
        busy={cancel.isPending || recheck.isPending}
        disabled={offline || (hasChanged && justShown)}
        error={hasChanged && TERMS_CHANGED.includes(cancel.error?.code) ? null : cancel.error}
        onConfirm={() =>
          cancel.mutate({ expectedStatus: booking.status, expectedRefund: refundOnCancel(booking, now) })
        }
        onClose={() => setOpenedOn(null)}
      >
        {hasChanged && <Notice tone="amber" icon="warning-outline" message={t('cancelling.changed')} />}
      </ConfirmDialog>
    </Stack>
  );
}
