import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isConfirmed } from '#core/booking/states.js';
import { Party } from '../../components/concierge/Party';
import { SlotHeading } from '../../components/concierge/SlotHeading';
import { formatDeadline } from '../../components/trip/wording';
import { Button, Card, Notice, Row, Tag, toast } from '../../components/ui';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { SPACE } from '../../theme';
import { ExplainDialog } from './ExplainDialog';
import { useConfirmRequest, useDeclineRequest } from '../../data/desk';

// The server asks before it charges for a place that is archived or closed.
const isDoubt = (error) => ['offering_withdrawn', 'date_closed'].includes(error?.code);

/** A pending request, for a concierge to answer. Outcomes are toasts, since an answered card is gone. */
export function Request({ booking, children }) {
  const { t } = useTranslation('concierge');
  const { id, title, amount, paymentPending } = booking;
  const [declining, setDeclining] = useState(false);
  const [doubt, setDoubt] = useState(null);
  const confirm = useConfirmRequest(id, {
    onSuccess: (answered) =>
      isConfirmed(answered)
        ? toast(t('request.confirmed', { title }))
        : toast(t('request.refused', { title }), { tone: 'danger' }),
    onError: (error) => (isDoubt(error) ? setDoubt(error.message) : toast(error.message, { tone: 'danger' })),
  });
  const decline = useDeclineRequest(id);
  const disabled = useOffline() || confirm.isPending || paymentPending;

  return (
    <Card role="group" aria-label={title}>
      <SlotHeading booking={booking} />
      <Party booking={booking}>{children && <Row style={styles.underName}>{children}</Row>}</Party>
      <Tag
        tone="amber"
        icon="time-outline"
        title={
          paymentPending
            ? t('request.paying')
            : t('request.lapses', { moment: formatDeadline(booking.expiresAt) })
        }
      />
      {doubt && <Notice tone="danger" message={doubt} />}
      <Row wrap>
        <Button
          compact
          title={t(amount ? 'request.charge' : 'request.confirm', {
            total: formatMoney(amount),
            context: doubt && 'anyway',
          })}
          variant={doubt ? 'danger' : 'primary'}
          busy={confirm.isPending}
          disabled={disabled}
          onPress={() => confirm.mutate({ anyway: Boolean(doubt) })}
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
          decision={decline}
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

const styles = { underName: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm } };
