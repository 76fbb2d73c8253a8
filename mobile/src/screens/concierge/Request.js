import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Party } from '../../components/concierge/Party';
import { SlotHeading } from '../../components/concierge/SlotHeading';
import { formatDeadline } from '../../components/trip/wording';
import { Button, Card, Row, Tag, toast } from '../../components/ui';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { ExplainDialog } from './ExplainDialog';

/** A pending request, for a concierge to answer. Outcomes are toasts, since an answered card is gone. */
export function Request({ booking }) {
  const { t } = useTranslation('concierge');
  const { id, title, amount, paymentPending } = booking;
  const [declining, setDeclining] = useState(false);
  const confirm = useMutation({
    mutationFn: () => api.post(`/bookings/${id}/confirm`),
    onSuccess: ({ booking: { status } }) =>
      status === 'confirmed'
        ? toast(t('request.confirmed', { title }))
        : toast(t('request.refused', { title }), { tone: 'danger' }),
    onError: (error) => toast(error.message, { tone: 'danger' }),
    onSettled: () => refreshQueries('desk'),
  });
  const disabled = useOffline() || confirm.isPending || paymentPending;

  return (
    <Card role="group" aria-label={title}>
      <SlotHeading booking={booking} />
      <Party booking={booking} />
      <Tag
        tone="amber"
        icon="time-outline"
        title={
          paymentPending
            ? t('request.paying')
            : t('request.lapses', { moment: formatDeadline(booking.expiresAt) })
        }
      />
      <Row wrap>
        <Button
          compact
          title={t(amount ? 'request.charge' : 'request.confirm', { total: formatMoney(amount) })}
          busy={confirm.isPending}
          disabled={disabled}
          onPress={() => confirm.mutate()}
        />
        <Button
          compact
          variant="secondary"
          title={t('decline')}
          disabled={disabled}
          onPress={() => setDeclining(true)}
        />
      </Row>
      {declining && (
        <ExplainDialog
          path={`/bookings/${id}/decline`}
          title={t('request.declineQuestion', { title })}
          message={t('request.declineMessage')}
          confirmTitle={t('request.decline')}
          done={t('request.declined', { title })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}
