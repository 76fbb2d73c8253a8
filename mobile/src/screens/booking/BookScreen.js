import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_NOTES } from '#core/schemas/booking.js';
import { compareText } from '#core/text.js';
import { ChoiceFields } from '../../components/booking/ChoiceFields';
import { RefundTerms, Terms } from '../../components/booking/Terms';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { Button, Chip, Failure, FormField, Placeholder, Row, Screen, Stack } from '../../components/ui';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { useBookings } from '../../stores/trip';
import { useSignedInAction } from '../account/flow';
import { CardChooser } from './CardChooser';
import { isUnsettled, useOrder } from './useOrder';
import { WithOffering } from './WithOffering';

function Footer({ order: { choice, paymentMethodId, placing, submit }, showCards }) {
  const { t } = useTranslation('booking');
  const user = useUser();
  const offline = useOffline();
  const signedIn = useSignedInAction();
  const { offering, slot, total, now } = choice;
  const needsCard = user && total > 0 && !paymentMethodId;
  const action =
    (!slot && 'chooseTime') ||
    (needsCard && 'needCard') ||
    (!user && 'signInToBook') ||
    (!offering.instantBook && (total ? 'requestFor' : 'sendRequest')) ||
    (total ? 'pay' : 'bookFree');
  const isNightFull = placing.error?.code === 'slot_full' && placing.variables.nights > 1;

  const proceed = () => {
    choice.change({ slotId: slot.id });
    signedIn(submit)();
  };
  return (
    <>
      <Failure error={isNightFull ? { message: t('nightFull') } : placing.error} />
      {slot && total > 0 && <RefundTerms offering={offering} start={slot.start} now={now} />}
      <Button
        title={t(action, { total: formatMoney(total) })}
        busy={placing.isPending}
        disabled={offline || !slot}
        onPress={needsCard ? showCards : proceed}
      />
    </>
  );
}

/** A dog or an allergy comes along to every stop, so the last note sent is one tap away. */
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
        maxLength={MOST_NOTES}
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

function Checking({ placing }) {
  const { t } = useTranslation('booking');
  return (
    <Placeholder icon="time-outline" title={t('checking.title')} message={t('checking.message')}>
      <Button
        title={t('checking.again')}
        busy={placing.isPending}
        disabled={useOffline()}
        onPress={() => placing.mutate(placing.variables)}
      />
    </Placeholder>
  );
}

function OrderForm({ offering, provider, navigation, route }) {
  const user = useUser();
  const page = useRef(null);
  const order = useOrder(offering, route.params);
  const { choice, form, placing } = order;

  // The form is put away until the outcome is known: an edit could not change the order that was sent.
  const [checking, setChecking] = useState(false);
  if (placing.isError && checking !== isUnsettled(placing.error)) setChecking(!checking);

  // In an effect, so that the guard has stood down by the time the screen is replaced.
  const bookedId = placing.data?.booking.id;
  useEffect(() => {
    if (bookedId) navigation.replace('Confirmation', { id: bookedId });
  }, [bookedId, navigation]);

  return (
    <Screen
      modal
      title={offering.title}
      subtitle={provider.name}
      footer={!checking && <Footer order={order} showCards={() => page.current.scrollToEnd()} />}
      scrollProps={{ ref: page }}
    >
      {checking ? (
        <Checking placing={placing} />
      ) : (
        <>
          <ChoiceFields choice={choice} />
          <Notes form={form} />
          <Terms choice={choice} />
          {user && choice.total > 0 && <CardChooser />}
        </>
      )}
      <LeaveGuard when={form.formState.isDirty && !bookedId && !checking} />
    </Screen>
  );
}

export function BookScreen(props) {
  const { t } = useTranslation('booking');
  return (
    <WithOffering modal id={props.route.params.id} title={t('titles.book')}>
      {(offering, provider) => <OrderForm offering={offering} provider={provider} {...props} />}
    </WithOffering>
  );
}
