import { useEffect } from 'react';
import { settleOrder, useDayOrder, useIsSendingDay } from '../../data/dayOrder';
import { useBookings, usePayments } from '../../data/trip';

/** The confirmed day, kept true to the account's bookings and payments. */
export function useOrderLines() {
  const { order, hydrated } = useDayOrder();
  const isSending = useIsSendingDay();
  const lines = order?.lines ?? [];
  const bookings = useBookings().data;
  const awaitedId = lines.find(({ state }) => state === 'unsettled')?.paymentId;
  const payments = usePayments();
  useEffect(() => {
    if (order && !isSending) settleOrder({ bookings: bookings ?? [], payments });
  }, [order, isSending, bookings, payments]);
  return {
    hydrated,
    order,
    lines,
    isSending,
    bookings,
    payment: payments.find(({ id }) => id === awaitedId),
  };
}
