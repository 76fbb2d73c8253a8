import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isCalledOff } from '#core/booking/states.js';
import { checkInForm } from '#core/schemas/trip.js';
import { checkInState, isFlight } from '#core/trip/balloon.js';
import { rowOfPassenger } from '#core/trip/weights.js';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { CheckedIn, FlightFacts, SafetySheet, WindowNotice } from '../../components/trip/flight';
import { Button, Failure, FoldingRow, Notice, Screen, Text, toast } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { haptics } from '../../lib/haptics';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { useBookings } from '../../data/trip';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { Acknowledgement, Passengers } from './CheckInFields';
import { useClearOnEdit } from './useClearOnEdit';
import { useRefreshOnFocus } from '../../data/focus';
import { useCheckIn } from '../../data/bookings';

// A weight stays as text, in the form's unit, until the form's schema reads it.
function formFor({ partySize, checkIn }, ownName) {
  const unit = !checkIn || checkIn.passengers.every(({ weightLb }) => weightLb) ? 'lb' : 'kg';
  const blankRow = (_, at) => ({ name: (at === 0 && ownName) || '', weightKg: '' });
  return {
    unit,
    passengers:
      checkIn?.passengers.map((passenger) => rowOfPassenger(passenger, unit)) ??
      Array.from({ length: partySize }, blankRow),
    safetyAcknowledged: Boolean(checkIn),
  };
}

function Flight({ booking }) {
  const { t } = useTranslation('trip');
  const offline = useOffline();
  const user = useUser();
  const page = useRef(null);
  const [correcting, setCorrecting] = useState(false);
  const state = checkInState(booking, useNow());
  const isDue = !isCalledOff(booking) && (!booking.checkIn || (correcting && state === 'open'));
  const showsForm = isDue && state === 'open';

  const form = useForm({
    resolver: zodResolver(checkInForm),
    defaultValues: formFor(booking, user.displayName),
  });
  const { control, handleSubmit, formState, reset } = form;
  const closeForm = () => {
    setCorrecting(false);
    page.current?.scrollTo({ y: 0, animated: false });
  };
  const checkIn = useCheckIn(booking.id, {
    onSuccess() {
      closeForm();
      haptics.success();
      toast(t('checkIn.saved'));
    },
  });
  useClearOnEdit(form, checkIn);
  const correct = () => {
    reset(formFor(booking));
    checkIn.reset();
    setCorrecting(true);
  };

  const footer = (
    <>
      <Failure error={checkIn.error} />
      {formState.errors.safetyAcknowledged && (
        <Text variant="label" color="dangerInk" role="alert" centered>
          {t('checkIn.unread')}
        </Text>
      )}
      <FoldingRow>
        {correcting && (
          <Button
            variant="secondary"
            title={t('common:cancel')}
            disabled={checkIn.isPending}
            onPress={closeForm}
          />
        )}
        <Button
          title={t(correcting ? 'save' : 'checkIn.submit')}
          busy={checkIn.isPending}
          disabled={!showsForm || offline}
          onPress={handleSubmit((details) => checkIn.mutate(details))}
          grow
        />
      </FoldingRow>
    </>
  );
  return (
    <Screen
      title={booking.title}
      subtitle={booking.providerName}
      footer={isDue && footer}
      scrollProps={{ ref: page }}
    >
      {isCalledOff(booking) && <Notice tone="danger" title={t('flight.calledOff')} />}
      {isDue && <WindowNotice booking={booking} state={state} />}
      {!isDue && !isCalledOff(booking) && (
        <CheckedIn checkIn={booking.checkIn}>
          {state === 'open' && (
            <Button
              compact
              variant="secondary"
              title={t('checkIn.correct')}
              disabled={offline}
              onPress={correct}
            />
          )}
        </CheckedIn>
      )}
      {!(correcting && showsForm) && <FlightFacts booking={booking} />}
      {showsForm && <Passengers form={form} />}
      <SafetySheet balloon={booking.balloon} operator={booking.providerName}>
        {showsForm && <Acknowledgement control={control} />}
      </SafetySheet>
      <LeaveGuard when={formState.isDirty && showsForm} />
    </Screen>
  );
}

/** Takes the booking's id. */
export function FlightScreen({ route }) {
  const { t } = useTranslation('trip');
  const bookings = useRefreshOnFocus(useBookings());
  const booking = bookings.data?.filter(isFlight).find(({ id }) => id === route.params.id);
  return booking ? (
    <Flight key={booking.id} booking={booking} />
  ) : (
    <MissingRecord title={t('titles.flight')} query={bookings} />
  );
}
