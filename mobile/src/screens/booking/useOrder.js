// The booking form, and the call that books it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { bookingOrder, partySize } from '#core/schemas/booking.js';
import { isoDate } from '#core/schemas/common.js';
import { api } from '../../api';
import { serverNow } from '../../lib/clock';
import { refreshCatalog } from '../../stores/catalog';
import { refreshAfterBooking, useItinerary } from '../../stores/trip';
import { useVisit } from '../../stores/visit';
import { useChosenCardId } from './useCards';
import { useChoice } from './useChoice';

const notesForm = bookingOrder.pick({ notes: true });

// Not a secret: it need only differ from this person's other orders.
const newKey = () => `${serverNow()}-${Math.random()}`;

/** Whether a failed call may have booked all the same. */
export const isUnsettled = (error) =>
  ['unreachable', 'payment_pending', 'database_unavailable', 'internal'].includes(error?.code);

/** What the link asks for, or else what was last searched for or booked. */
function wantedBy(params) {
  const visit = useVisit.getState();
  return {
    slotId: params.slotId,
    date: isoDate.safeParse(params.date).data ?? visit.date,
    partySize: partySize.safeParse(Number(params.partySize)).data ?? visit.partySize,
  };
}

export function useOrder(offering, params) {
  const [wanted] = useState(() => wantedBy(params));
  const choice = useChoice(offering, useItinerary().data ?? [], wanted);
  const paymentMethodId = useChosenCardId();
  const form = useForm({ resolver: zodResolver(notesForm), defaultValues: { notes: '' } });

  // One key for the life of the form: a refused try frees it, and a retry of an unsettled one cannot charge twice.
  const [key] = useState(newKey);
  const placing = useMutation({
    mutationFn: (order) => api.post('/bookings', order, { headers: { 'Idempotency-Key': key } }),
    onSuccess: () => useVisit.setState({ date: choice.date }),
    onError: ({ code }) => code === 'price_changed' && refreshCatalog(),
    onSettled: () => void refreshAfterBooking(),
  });
  const submit = form.handleSubmit(({ notes }) =>
    placing.mutate({
      slotId: choice.slot.id,
      partySize: choice.partySize,
      nights: choice.nights,
      notes,
      paymentMethodId,
      expectedAmount: choice.total,
    }),
  );

  return { choice, form, paymentMethodId, placing, submit };
}
