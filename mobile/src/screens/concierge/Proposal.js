import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { parseSlotId } from '#core/booking/schedule.js';
import { itemIfBooked } from '#core/trip/planning.js';
import { Clashes, clashesOf } from '../../components/trip/Clashes';
import { RefundTerms } from '../../components/booking/Terms';
import { WhenFacts } from '../../components/trip/BookingSummary';
import {
  Button,
  Card,
  Fact,
  Failure,
  FoldingRow,
  IconButton,
  Notice,
  Row,
  Stack,
  Tag,
  Text,
  toast,
} from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoment, formatMoney } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { useOffline } from '../../stores/connection';
import { CardChooser } from '../booking/CardChooser';
import { UnsettledPayments } from '../booking/UnsettledPayments';
import { useChosenCardId } from '../../data/cards';
import { unsettledIdOf } from '../../data/trip';
import { useAnswerProposal, useWithdrawProposal } from '../../data/threads';

const TONE = {
  open: 'amber',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
  lapsed: 'neutral',
};

function Answer({ message: { id, proposalAmount: amount } }) {
  const { t } = useTranslation('concierge');
  const paymentMethodId = useChosenCardId();
  const answer = useAnswerProposal(id, paymentMethodId);
  const disabled = useOffline() || answer.isPending;
  return (
    <>
      {amount > 0 && <CardChooser />}
      {!unsettledIdOf(answer.error) && <Failure error={answer.error} />}
      <FoldingRow>
        <Button
          variant="secondary"
          title={t('decline')}
          disabled={disabled}
          onPress={() => answer.mutate('decline')}
        />
        <Button
          grow
          title={t(amount ? 'acceptAndPay' : 'accept', { total: formatMoney(amount) })}
          busy={answer.isPending && answer.variables === 'accept'}
          disabled={disabled || (amount > 0 && !paymentMethodId)}
          onPress={() => answer.mutate('accept')}
        />
      </FoldingRow>
    </>
  );
}

function Withdrawal({ message: { id } }) {
  const { t } = useTranslation('concierge');
  // A toast, since a proposal that cannot be withdrawn has usually just been answered.
  const withdrawal = useWithdrawProposal(id, {
    onError: (error) => toast(error.message, { tone: 'danger' }),
  });
  return (
    <Button
      compact
      variant="secondary"
      title={t('proposal.withdraw')}
      busy={withdrawal.isPending}
      disabled={useOffline()}
      onPress={() => withdrawal.mutate()}
    />
  );
}

export function Proposal({ message, items, answerable }) {
  const { t } = useTranslation('concierge');
  const navigation = useNavigation();
  const now = useNow();
  const { proposalAmount: amount, proposalObstacle: obstacle, proposalBookingId: bookingId } = message;
  const { start, offeringId } = parseSlotId(message.proposalSlotId);
  const catalog = useCatalog();
  const offering = catalog?.offeringById.get(offeringId);
  const provider = catalog?.providerById.get(offering?.providerId);
  const item = offering && itemIfBooked(offering, start, message.proposalNights, provider);
  const isPaying = obstacle === 'payment_pending';
  const state = obstacle && !isPaying ? 'lapsed' : message.proposalState;
  const isOpen = state === 'open' && !obstacle;

  return (
    <Card role="group" aria-label={message.proposalTitle} style={[styles.card, !answerable && styles.mine]}>
      <Row>
        <Stack grow gap="sm">
          <Tag tone={TONE[state]} title={t(`proposal.${state}`)} />
          <Text variant="subheading">{message.proposalTitle}</Text>
        </Stack>
        {offering && (
          <IconButton
            icon="information-circle-outline"
            color="amberInk"
            label={t('trip:booking.about')}
            onPress={() => navigation.push('Offering', { id: offeringId })}
          />
        )}
      </Row>
      {item && isOpen ? (
        <WhenFacts item={item} />
      ) : (
        <Fact name={t('trip:booking.when')} value={formatMoment(start)} />
      )}
      <Fact name={t('trip:booking.party')} value={t('guests', { count: message.proposalPartySize })} />
      <Fact strong name={t('booking:total')} value={amount ? formatMoney(amount) : t('price.free')} />
      {answerable && state === 'open' && <UnsettledPayments slotId={message.proposalSlotId} />}
      {obstacle && !(isPaying && answerable) && (
        <Notice tone="neutral" message={t('proposal.obstacle', { context: obstacle })} />
      )}
      {isOpen && item && <Clashes clashes={clashesOf(item, items)} />}
      {isOpen && answerable && <Answer message={message} />}
      {isOpen && item && amount > 0 && <RefundTerms offering={offering} start={start} now={now} />}
      {(isOpen || state === 'lapsed') && !answerable && <Withdrawal message={message} />}
      {bookingId && answerable && (
        <Button
          compact
          variant="secondary"
          title={t('proposal.seeBooking')}
          onPress={() => navigation.navigate('BookingDetail', { id: bookingId })}
        />
      )}
    </Card>
  );
}

const styles = { card: { width: '100%', maxWidth: 440 }, mine: { alignSelf: 'flex-end' } };
