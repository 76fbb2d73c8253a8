import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkInForm } from '#core/schemas/trip.js';
import { checkInState, isFlight, kgToPounds } from '#core/trip/balloon.js';
import { isCalledOff } from '#core/trip/itinerary.js';
import { api } from '../../api';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { CheckedIn, FlightFacts, SafetySheet, WindowNotice } from '../../components/trip/flight';
import { Button, Failure, Notice, Screen, Text, toast } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { haptics } from '../../lib/haptics';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { useUser } from '../../stores/session';
import { useBookings } from '../../stores/trip';
import { Absent } from './Absent';
import { Acknowledgement, Passengers } from './CheckInFields';
import { useRefreshOnFocus } from './useRefreshOnFocus';

// A weight stays as text, in the form's unit, until the form's schema reads it.
const formFor = ({ partySize, checkIn }, ownName) => ({
  unit: 'lb',
  passengers: Array.from({ length: partySize }, (_, at) => {
    const known = checkIn?.passengers[at];
    return {
      name: known?.name ?? ((at === 0 && ownName) || ''),
      weightKg: known ? String(kgToPounds(known.weightKg)) : '',
    };
  }),
  safetyAcknowledged: Boolean(checkIn),
});

function Flight({ booking }) {
  const { t } = useTranslation('trip');
  const offline = useOffline();
  const user = useUser();
  const page = useRef(null);
  const [correcting, setCorrecting] = useState(false);
  const state = checkInState(booking, useNow());
  const isDue = !isCalledOff(booking) && (!booking.checkIn || correcting);
  const showsForm = isDue && state === 'open';

  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(checkInForm),
    defaultValues: formFor(booking, user.displayName),
  });
  const checkIn = useMutation({
    mutationFn: (details) => api.post(`/balloon/${booking.id}/checkin`, details),
    async onSuccess() {
      await refreshQueries('bookings', 'itinerary');
      setCorrecting(false);
      haptics.success();
      toast(t('checkIn.saved'));
      page.current?.scrollTo({ y: 0, animated: false });
    },
  });
  const correct = () => {
    reset(formFor(booking));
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
      <Button
        title={t('checkIn.submit')}
        busy={checkIn.isPending}
        disabled={!showsForm || offline}
        onPress={handleSubmit((details) => checkIn.mutate(details))}
      />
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
      <FlightFacts booking={booking} />
      {showsForm && <Passengers control={control} />}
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
    <Absent title={t('titles.flight')} query={bookings} />
  );
}
