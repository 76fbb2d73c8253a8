import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTES } from '#core/schemas/booking.js';
import { compareText } from '#core/text.js';
import { ChoiceFields } from '../../components/booking/ChoiceFields';
import { RefundTerms, Terms } from '../../components/booking/Terms';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import {
  Button,
  Chip,
  Deferred,
  Failure,
  FormField,
  Placeholder,
  Row,
  Screen,
  Stack,
} from '../../components/ui';
import { formatDate, formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { useBookings } from '../../data/trip';
import { useVisit } from '../../stores/visit';
import { useSignIn } from '../account/flow';
import { CardChooser } from './CardChooser';
import { SeeTripButton } from './SeeTripButton';
import { UnsettledPayment, UnsettledPayments } from './UnsettledPayments';
import { useOrder } from './useOrder';
import { CatalogRecord } from '../wine/CatalogRecord';

function Footer({ order: { choice, paymentMethodId, failure, isSending, justShown, submit }, showCards }) {
  const { t } = useTranslation('booking');
  const user = useUser();
  const offline = useOffline();
  const signIn = useSignIn();
  const { offering, slot, fullNight, total, now } = choice;
  const needsCard = user && total > 0 && !paymentMethodId;
  const action =
    (fullNight && 'noRoomOn') ||
    (!slot && 'chooseTime') ||
    (needsCard && 'needCard') ||
    (!user && 'signInToBook') ||
    (!offering.instantBook && (total ? 'requestFor' : 'sendRequest')) ||
    (total ? 'pay' : 'bookFree');

  const proceed = () => {
    choice.change({ slotId: slot.id });
    (user ? submit : signIn)();
  };
  return (
    <>
      <Failure error={fullNight ? null : failure} />
      {slot && !fullNight && total > 0 && <RefundTerms offering={offering} start={slot.start} now={now} />}
      <Button
        title={t(action, { total: formatMoney(total), day: fullNight && formatDate(fullNight) })}
        busy={isSending}
        disabled={offline || justShown || !slot || Boolean(fullNight)}
        onPress={needsCard ? showCards : proceed}
      />
    </>
  );
}

/** A note about a dog or an allergy applies to every stop, so the last one sent can be reused. */
function Notes({ form }) {
  const { t } = useTranslation('booking');
  const last = (useBookings().data ?? [])
    .filter((booking) => booking.notes)
    .sort((a, b) => compareText(b.createdAt, a.createdAt))[0]?.notes;
  return (
    <Stack gap="xs">
      <FormField
        multiline
        control={form.control}
        name="notes"
        label={t('notes')}
        hint={t('notesHint')}
        maxLength={MAX_NOTES}
      />
      {last && !form.formState.isDirty && (
        <Row>
          <Chip
            role="button"
            icon="copy-outline"
            title={t('reuseNote')}
            onPress={() => form.setValue('notes', last, { shouldDirty: true })}
          />
        </Row>
      )}
    </Stack>
  );
}

function Checking({ order: { choice, unsettledPayment, sendAgain, isSending } }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  if (unsettledPayment) {
    return (
      <Stack>
        <UnsettledPayment payment={unsettledPayment} />
        <Terms choice={choice} />
      </Stack>
    );
  }
  if (!sendAgain) return <Placeholder icon="time-outline" title={t('checking.title')} />;
  return (
    <Placeholder icon="time-outline" title={t('checking.title')} message={t('checking.message')}>
      <Button title={t('checking.again')} busy={isSending} disabled={offline} onPress={sendAgain} />
    </Placeholder>
  );
}

function OrderForm({ offering, provider, navigation, route }) {
  const user = useUser();
  const page = useRef(null);
  const order = useOrder(offering, route.params);
  // The form is hidden until the outcome is known: an edit could not change the order that was sent.
  const { choice, form, isChecking, bookedId } = order;

  // In an effect, so that the leave guard is off by the time the screen is replaced.
  const { date } = choice;
  useEffect(() => {
    if (!bookedId) return;
    useVisit.setState({ date });
    navigation.replace('Confirmation', { id: bookedId });
  }, [bookedId, date, navigation]);

  return (
    <Screen
      modal
      title={offering.title}
      subtitle={provider.name}
      footer={
        isChecking ? (
          order.unsettledPayment && <SeeTripButton variant="secondary" />
        ) : (
          <Footer order={order} showCards={() => page.current.scrollToEnd()} />
        )
      }
      scrollProps={{ ref: page }}
    >
      {isChecking ? (
        <Checking order={order} />
      ) : (
        <>
          <UnsettledPayments isPaying={order.isSending} />
          <ChoiceFields choice={choice} />
          <Deferred>
            <Notes form={form} />
            <Terms choice={choice} />
            {user && choice.total > 0 && <CardChooser />}
          </Deferred>
        </>
      )}
      <LeaveGuard when={form.formState.isDirty && !bookedId && !isChecking} />
    </Screen>
  );
}

export function BookScreen(props) {
  const { t } = useTranslation('booking');
  return (
    <CatalogRecord
      modal
      title={t('titles.book')}
      find={(catalog) => catalog.offeringById.get(props.route.params.id)}
    >
      {(offering, catalog) => (
        <OrderForm offering={offering} provider={catalog.providerById.get(offering.providerId)} {...props} />
      )}
    </CatalogRecord>
  );
}
