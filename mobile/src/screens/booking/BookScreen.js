import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { isStay, MOST_NIGHTS } from '#core/booking/terms.js';
import { MOST_NOTES } from '#core/schemas/booking.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { SlotChips } from '../../components/booking/SlotChips';
import { Terms } from '../../components/booking/Terms';
import { Button, DatePicker, Failure, FormField, Loaded, Notice, Screen, Stepper } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { useSignedInAction } from '../account/flow';
import { CardChooser } from './CardChooser';
import { isUnsettled, useOrder } from './useOrder';
import { WithOffering } from './WithOffering';

function Footer({ offering, order: { values, slot, total, placing, submit } }) {
  const { t } = useTranslation('booking');
  const user = useUser();
  const offline = useOffline();
  const signedIn = useSignedInAction();
  const button = { busy: placing.isPending, disabled: offline };

  if (isUnsettled(placing.error)) {
    return (
      <>
        <Notice tone="amber" title={t('checking.title')} message={t('checking.message')} />
        <Button {...button} title={t('checking.again')} onPress={() => placing.mutate(placing.variables)} />
      </>
    );
  }
  const missing = (!slot && 'chooseTime') || (user && total > 0 && !values.paymentMethodId && 'needCard');
  const action =
    (!user && 'signInToBook') || (!offering.instantBook && 'sendRequest') || (total ? 'pay' : 'bookFree');
  return (
    <>
      <Failure error={placing.error} />
      <Button
        {...button}
        disabled={offline || Boolean(missing)}
        title={t(missing || action, { total: formatMoney(total) })}
        onPress={signedIn(submit)}
      />
    </>
  );
}

function OrderForm({ offering, provider, navigation, route }) {
  const { t } = useTranslation('booking');
  const user = useUser();
  const now = useNow();
  const order = useOrder(offering, route.params, ({ id }) => navigation.replace('Confirmation', { id }));
  const { form, values, slot, total } = order;
  const bound = (name) => ({ value: values[name], onChange: (value) => form.setValue(name, value) });
  const today = valleyDate(now);

  return (
    <Screen
      modal
      title={offering.title}
      subtitle={provider.name}
      footer={<Footer offering={offering} order={order} />}
    >
      <DatePicker
        label={t('date')}
        value={order.date}
        first={today}
        last={addDays(today, HORIZON_DAYS)}
        onChange={order.setDate}
      />
      <Loaded query={order.slots} shape="row">
        {(slots) => <SlotChips slots={slots} seats={order.seats} {...bound('slotId')} value={slot?.id} />}
      </Loaded>
      <Stepper
        label={t('party')}
        hint={t('upTo', { count: offering.maxParty })}
        most={offering.maxParty}
        {...bound('partySize')}
      />
      {isStay(offering) && <Stepper label={t('nights')} most={MOST_NIGHTS} {...bound('nights')} />}
      <Terms offering={offering} slot={slot} total={total} now={now} />
      {user && total > 0 && <CardChooser {...bound('paymentMethodId')} />}
      <FormField
        multiline
        control={form.control}
        name="notes"
        label={t('notes')}
        hint={t('notesHint')}
        maxLength={MOST_NOTES}
      />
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
