import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseSlotId } from '#core/booking/schedule.js';
import { cancelDeadlineOf } from '#core/booking/terms.js';
import { api } from '../../api';
import { Button, Card, Fact, Failure, Row, Tag, Text } from '../../components/ui';
import { formatMoment, formatMoney } from '../../lib/format';
import { useCatalog } from '../../stores/catalog';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { refreshAfterBooking } from '../../stores/trip';
import { CardChooser } from '../booking/CardChooser';

const TONE = { open: 'amber', accepted: 'success', declined: 'neutral' };

export function Proposal({ message, answerable }) {
  const { t } = useTranslation('concierge');
  const { proposalState: state, proposalAmount: amount } = message;
  const { start, offeringId } = parseSlotId(message.proposalSlotId);
  const offering = useCatalog()?.offeringById.get(offeringId);
  const [paymentMethodId, setCard] = useState(null);
  const answer = useMutation({
    mutationFn: (verb) => api.post(`/messages/${message.id}/${verb}`, { paymentMethodId }),
    onSettled: () => Promise.all([refreshQueries('messages'), refreshAfterBooking()]),
  });
  const disabled = useOffline() || answer.isPending;

  return (
    <Card>
      <Tag tone={TONE[state]} title={t(`proposal.${state}`)} />
      <Text variant="subheading">{message.proposalTitle}</Text>
      <Fact name={t('trip:booking.when')} value={formatMoment(start)} />
      <Fact name={t('booking:party')} value={t('guests', { count: message.proposalPartySize })} />
      {message.proposalNights && <Fact name={t('booking:nights')} value={message.proposalNights} />}
      {offering && (
        <Fact name={t('proposal.refundable')} value={formatMoment(cancelDeadlineOf(offering, start))} />
      )}
      <Fact strong name={t('booking:total')} value={formatMoney(amount)} />
      {answerable && state === 'open' && (
        <>
          {amount > 0 && <CardChooser value={paymentMethodId} onChange={setCard} />}
          <Failure error={answer.error} />
          <Row>
            <Button
              grow
              variant="secondary"
              title={t('decline')}
              disabled={disabled}
              onPress={() => answer.mutate('decline')}
            />
            <Button
              grow
              title={t('accept')}
              disabled={disabled || (amount > 0 && !paymentMethodId)}
              onPress={() => answer.mutate('accept')}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
