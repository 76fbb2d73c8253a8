import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canCancel, refundOnCancel } from '#core/booking/states.js';
import { api } from '../../api';
import { formatDeadline } from '../../components/trip/wording';
import { Button, ConfirmDialog, Stack, Text, toast } from '../../components/ui';
import { serverNow, useNow } from '../../lib/clock';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { refreshAfterBooking } from '../../stores/trip';

function termsOf({ status, amount }, refund) {
  if (status === 'requested') return 'request';
  if (!amount) return 'free';
  return refund ? 'refund' : 'forfeit';
}

const valuesOf = ({ amount, cancelDeadline }) => ({
  amount: formatMoney(amount),
  deadline: formatDeadline(cancelDeadline),
});

/** What cancelling now would cost. */
export function CancelTerms({ booking }) {
  const { t } = useTranslation('trip');
  const now = useNow();
  if (!canCancel(booking, now)) return null;
  return (
    <Text variant="caption" color="softInk" centered>
      {t(`cancel.${termsOf(booking, refundOnCancel(booking, now))}.terms`, valuesOf(booking))}
    </Text>
  );
}

/** The cancel button with its terms, for as long as the booking can be cancelled. */
export function CancelBooking({ booking }) {
  const { t } = useTranslation('trip');
  const offline = useOffline();
  const now = useNow();
  // The refund that the open question promises. The server refuses to cancel for less.
  const [promised, setPromised] = useState(null);
  const cancel = useMutation({
    mutationFn: () => api.post(`/bookings/${booking.id}/cancel`, { expectedRefund: promised }),
    onSuccess() {
      setPromised(null);
      toast(t('cancel.done'));
    },
    onError: ({ code, details }) => code === 'refund_changed' && setPromised(details.refund),
    onSettled: refreshAfterBooking,
  });
  if (!canCancel(booking, now)) return null;

  const ask = () => {
    cancel.reset();
    setPromised(refundOnCancel(booking, serverNow()));
  };
  const values = valuesOf(booking);
  const terms = termsOf(booking, refundOnCancel(booking, now));
  const asked = termsOf(booking, promised);
  return (
    <Stack gap="sm">
      <Button variant="danger" title={t(`cancel.${terms}.button`)} disabled={offline} onPress={ask} />
      <CancelTerms booking={booking} />
      <ConfirmDialog
        danger
        visible={promised !== null}
        title={t('cancel.question', { title: booking.title })}
        message={t(`cancel.${asked}.outcome`, values)}
        confirmTitle={t(`cancel.${asked}.confirm`, values)}
        cancelTitle={t('cancel.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate()}
        onClose={() => setPromised(null)}
      />
    </Stack>
  );
}
