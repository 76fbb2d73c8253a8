// The booking form, its slots, and the call that books it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { seatsLeft } from '#core/booking/schedule.js';
import { seatsNeeded, totalOf } from '#core/booking/terms.js';
import { bookingOrder } from '#core/schemas/booking.js';
import { isoDate } from '#core/schemas/common.js';
import { valleyDate } from '#core/valley/time.js';
import { api } from '../../api';
import { serverNow } from '../../lib/clock';
import { refreshCatalog } from '../../stores/catalog';
import { refreshAfterBooking } from '../../stores/trip';
import { useSlots } from './useSlots';

const USUAL_PARTY = 2;

// Not a secret: it need only differ from this person's other orders.
const newKey = () => `${serverNow()}-${Math.random()}`;

/** Whether a failed call may have booked all the same. */
export const isUnsettled = (error) =>
  ['unreachable', 'payment_pending', 'database_unavailable', 'internal'].includes(error?.code);

export function useOrder(offering, params, onBooked) {
  const partySize = Math.min(Math.max(parseInt(params.partySize, 10) || USUAL_PARTY, 1), offering.maxParty);
  const form = useForm({
    resolver: zodResolver(bookingOrder),
    defaultValues: { slotId: params.slotId ?? '', partySize, nights: 1, notes: '', paymentMethodId: null },
  });
  const values = useWatch({ control: form.control });
  const seats = seatsNeeded(offering, values.partySize);

  const [chosenDate, setDate] = useState(isoDate.safeParse(params.date).data);
  const first = useSlots(offering.id).data?.[0];
  const date = chosenDate ?? valleyDate(first ? Date.parse(first.start) : serverNow());
  const slots = useSlots(offering.id, date);
  const slot = slots.data?.find((one) => one.id === values.slotId && seatsLeft(one) >= seats);
  const total = totalOf(offering, values);

  // One key for the life of the form: a refused try frees it, and a retry of an unsettled one cannot charge twice.
  const key = useRef(newKey());
  const placing = useMutation({
    mutationFn: (order) => api.post('/bookings', order, { headers: { 'Idempotency-Key': key.current } }),
    onSuccess: ({ booking }) => onBooked(booking),
    onError: ({ code }) => code === 'price_changed' && refreshCatalog(),
    onSettled: () => void refreshAfterBooking(),
  });
  const submit = form.handleSubmit((order) => placing.mutate({ ...order, expectedAmount: total }));

  return { form, values, date, setDate, slots, seats, slot, total, placing, submit };
}
