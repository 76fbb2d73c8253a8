// What became of a confirmed day, stop by stop, with the way on from wherever it stopped.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalledOff, isRequest } from '#core/booking/states.js';
import { sum } from '#core/collections.js';
import { isBookedLine, isToDo, isUnknown, nextLine } from '#core/dayPlan/order.js';
import { compareText } from '#core/text.js';
import { spentOn } from '#core/trip/costs.js';
import { plannedOn } from '#core/trip/planning.js';
import { addDays } from '#core/valley/time.js';
import { OrderLine } from '../../components/day/OrderLine';
import { longDate } from '../../components/day/wording';
import { StatusTag } from '../../components/trip/StatusTag';
import { Button, Card, Fact, Failure, Notice, Row, Screen, Tag } from '../../components/ui';
import { useChosenCardId } from '../../data/cards';
import { closeOrder } from '../../data/dayOrder';
import { isUnsettled, useItinerary } from '../../data/trip';
import { useNow } from '../../lib/clock';
import { formatMoney, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { showDate } from '../../stores/dayDrafts';
import { SPACE } from '../../theme';
import { CardChooser } from '../booking/CardChooser';
import { SeeTripButton } from '../booking/SeeTripButton';
import { UnsettledPayment } from '../booking/UnsettledPayments';
import { PayButton, payWith } from './PayButton';
import { Replacement } from './Replacement';
import { ShareDialog } from './ShareDialog';

const LINE_TONES = {
  waiting: 'neutral',
  sent: 'amber',
  unsettled: 'amber',
  booked: 'success',
  lost: 'danger',
};
const OUTCOME_TONES = { booked: 'success', requested: 'success', sending: 'info', none: 'danger' };

function outcomeOf(lines, held, isSending) {
  if (isSending) return 'sending';
  if (lines.some(isUnknown)) return 'checking';
  if (!lines.some(isBookedLine)) return 'none';
  if (!lines.every(isBookedLine) || held.some(isCalledOff)) return 'partly';
  return held.some(isRequest) ? 'requested' : 'booked';
}

// The card that was confirmed, which may no longer be the one that a new payment would use.
const continueFrom = ({ paymentMethodId }) => payWith(paymentMethodId);

/** Goes on by itself when a payment that was waited for here succeeds. The traveler has confirmed the rest already. */
function useResume(lines) {
  const awaited = useRef(null);
  useEffect(() => {
    const paid = lines.find((line) => line.key === awaited.current && isBookedLine(line));
    awaited.current = lines.find(({ state }) => state === 'unsettled')?.key;
    if (paid && nextLine(lines)) continueFrom(paid);
  }, [lines]);
}

function Refusal({ line: { stop, failure, paymentMethodId } }) {
  const { t } = useTranslation('day');
  const isOfOtherCard = useChosenCardId() !== paymentMethodId && failure.code === 'payment_refused';
  const message = t('order.refused', { place: stop.place, message: failure.message });
  return (
    <>
      {!isOfOtherCard && <Failure error={{ message }} />}
      <CardChooser />
    </>
  );
}

function Footer({ lines, isSending, payment, onNeedCard }) {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const offline = useOffline();
  const unknown = lines.find(isUnknown);
  const leave = () => {
    navigation.popTo('Day');
    closeOrder();
  };
  if (isSending) return <Button busy title={t('outcome.sending')} />;
  if (payment) return <SeeTripButton variant="secondary" />;
  if (unknown)
    return <Button title={t('order.checkAgain')} disabled={offline} onPress={() => continueFrom(unknown)} />;
  const back = <Button variant="secondary" title={t('order.backToDay')} onPress={leave} />;
  if (!nextLine(lines)) return lines.some(isBookedLine) ? <SeeTripButton /> : back;
  return (
    <>
      <PayButton stops={lines.filter(isToDo).map(({ stop }) => stop)} onNeedCard={onNeedCard} />
      {back}
    </>
  );
}

export function DayReceipt({ order, lines, isSending, bookings, payment, catalog }) {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const now = useNow();
  const page = useRef(null);
  const items = useItinerary().data ?? [];
  const [sharing, setSharing] = useState(false);
  useResume(lines);

  const { date, partySize } = order.wishes;
  const bookingOf = ({ bookingId }) => bookings?.find(({ id }) => id === bookingId);
  const held = lines.flatMap((line) => bookingOf(line) ?? []);
  const outcome = outcomeOf(lines, held, isSending);
  const isAtRest = !isSending && !lines.some(isUnknown);
  const booked = lines.filter(isBookedLine);
  // A booking that the list does not have yet counts as it was confirmed.
  const amounts = booked.map((line) => {
    const booking = bookingOf(line);
    const { amount } = booking ?? line.stop;
    if (booking ? isRequest(booking) : line.stop.isRequest) return { paid: 0, later: amount };
    return { paid: booking ? spentOn(booking) : amount, later: 0 };
  });
  const later = sum(amounts.map((amount) => amount.later));
  const refused = lines.find(({ state, failure }) => state === 'waiting' && failure);
  const lost = isAtRest && !nextLine(lines) ? lines.filter(({ state }) => state === 'lost') : [];
  const showCards = () => (refused ? page.current.scrollTo({ y: 0 }) : page.current.scrollToEnd());
  const planNext = () => {
    showDate(addDays(date, 1));
    navigation.popTo('Day');
  };

  return (
    <Screen
      modal
      title={t('titles.book')}
      subtitle={joinFacts(longDate(date), t('guests', { count: partySize }))}
      scrollProps={{ ref: page }}
      footer={<Footer {...{ lines, isSending, payment }} onNeedCard={showCards} />}
    >
      <Notice
        tone={OUTCOME_TONES[outcome] ?? 'amber'}
        title={t(`outcome.${outcome}`)}
        message={
          outcome === 'checking' && !payment
            ? t('booking:checking.message')
            : t('order.count', {
                booked: booked.length - held.filter(isCalledOff).length,
                count: lines.length,
              })
        }
      />
      {payment && isUnsettled(payment) && <UnsettledPayment payment={payment} />}
      {refused && <Refusal line={refused} />}
      {lost.map((line) => (
        <Replacement key={line.key} {...{ line, order, catalog }} onNeedCard={showCards} />
      ))}
      <Card contentStyle={styles.lines}>
        {[...lines]
          .sort((a, b) => compareText(a.stop.start, b.stop.start))
          .map((line) => (
            <OrderLine
              key={line.key}
              stop={line.stop}
              now={line.state === 'lost' || bookingOf(line) ? undefined : now}
            >
              {bookingOf(line) ? (
                <StatusTag status={bookingOf(line).status} />
              ) : (
                <Tag
                  tone={LINE_TONES[line.state]}
                  title={t(`line.${line.state}`, {
                    context: line.newAmount === undefined ? undefined : 'repriced',
                  })}
                />
              )}
            </OrderLine>
          ))}
      </Card>
      <Card>
        <Fact
          strong
          name={t(isAtRest ? 'order.charged' : 'order.chargedSoFar')}
          value={formatMoney(sum(amounts.map(({ paid }) => paid)))}
        />
        {later > 0 && <Fact name={t('order.later')} value={formatMoney(later)} />}
      </Card>
      {isAtRest && !refused && !lines.every(isBookedLine) && <CardChooser />}
      {isAtRest && booked.length > 0 && !nextLine(lines) && (
        <Row wrap>
          <Button
            compact
            variant="secondary"
            icon="share-outline"
            title={t('share.day')}
            style={styles.filling}
            onPress={() => setSharing(true)}
          />
          <Button
            compact
            variant="secondary"
            icon="arrow-forward"
            title={t('nextDay')}
            style={styles.filling}
            onPress={planNext}
          />
        </Row>
      )}
      {sharing && (
        <ShareDialog
          items={plannedOn(items, date).filter(({ kind }) => kind !== 'lodging')}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}

const styles = { lines: { gap: SPACE.lg }, filling: { flexGrow: 1 } };
