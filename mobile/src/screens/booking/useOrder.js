// The booking form, and the call that books it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { gaveNoAnswer } from '#core/dayPlan/order.js';
import { readBooking } from '#core/explore/carry.js';
import { bookingOrder } from '#core/schemas/booking.js';
import { valleyDate } from '#core/valley/time.js';
import { serverNow } from '../../lib/clock';
import { useVisit } from '../../stores/visit';
import { useChosenCardId } from '../../data/cards';
import { useChoice } from './useChoice';
import { useJustShown } from './useJustShown';
import { isUnsettled, unsettledIdOf, useItinerary, usePayments } from '../../data/trip';
import { usePlaceBooking } from '../../data/bookings';

const notesForm = bookingOrder.pick({ notes: true });

/** What the link asks for, or else what was last searched for or booked. */
function wantedBy(params) {
  const visit = useVisit.getState();
  const { slotId, date, partySize } = readBooking(params, valleyDate(serverNow()));
  return {
    slotId: params.slotId ?? slotId,
    date: date ?? visit.date,
    partySize: partySize ?? visit.partySize,
  };
}

export function useOrder(offering, params) {
  const [wanted] = useState(() => wantedBy(params));
  const choice = useChoice(offering, useItinerary().data ?? [], wanted);
  // A form that opens with its time chosen has Pay where Book just was, and a new price arrives unasked.
  const [firstPrice] = useState(offering.price);
  const justShown = useJustShown(offering.price) && (Boolean(wanted.slotId) || offering.price !== firstPrice);
  const paymentMethodId = useChosenCardId();
  const form = useForm({ resolver: zodResolver(notesForm), defaultValues: { notes: '' } });
  const placing = usePlaceBooking();

  // An error is about these choices, and goes when one of them changes.
  const { date, slotId, nights } = choice;
  const choices = JSON.stringify([date, slotId, choice.partySize, nights, paymentMethodId]);
  const submit = form.handleSubmit(({ notes }) =>
    placing.mutate({
      choices,
      order: {
        slotId: choice.slot.id,
        partySize: choice.partySize,
        nights,
        notes,
        paymentMethodId,
        expectedAmount: choice.total,
      },
    }),
  );

  const paymentId = unsettledIdOf(placing.error);
  const payment = usePayments().find(({ id }) => id === paymentId);
  // Stays true while the call is being repeated.
  const [isUnanswered, setUnanswered] = useState(false);
  if (placing.isError && isUnanswered !== gaveNoAnswer(placing.error)) setUnanswered(!isUnanswered);

  const failure = paymentId ? payment?.failure : placing.error;
  return {
    choice,
    form,
    paymentMethodId,
    submit,
    justShown,
    isSending: placing.isPending,
    /** The outcome is not known yet. Without a payment to follow, only `sendAgain` can learn it. */
    isChecking: isUnanswered || (Boolean(paymentId) && !payment?.failure),
    unsettledPayment: payment && isUnsettled(payment) ? payment : undefined,
    sendAgain: isUnanswered ? () => placing.mutate(placing.variables) : undefined,
    failure: placing.variables?.choices === choices ? failure : undefined,
    bookedId: placing.data?.booking.id ?? (payment?.status === 'paid' ? payment.bookingId : undefined),
  };
}
