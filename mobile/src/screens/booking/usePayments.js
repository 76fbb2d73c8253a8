// My recent payments, asked for again and again while one of them is unsettled.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../api';
import { useUser } from '../../stores/session';
import { refreshAfterBooking } from '../../stores/trip';

const UNSETTLED_EVERY_MS = 2000;
// Another device may begin one.
const IDLE_EVERY_MS = 60_000;

export const isUnsettled = ({ status }) => status === 'checking' || status === 'authenticating';

/** The id of the payment that a failed call has left unsettled, if it did. */
export const unsettledIdOf = (error) => error?.details?.paymentId;

/** `awaitedId` names a payment that is known to be under way, though it may not be listed yet. */
export function usePayments(awaitedId) {
  const { data: payments = [] } = useQuery({
    queryKey: ['payments'],
    queryFn: async () => (await api.get('/payments')).payments,
    enabled: Boolean(useUser()),
    staleTime: 0,
    refetchInterval({ state: { data = [] } }) {
      const isMissing = awaitedId && !data.some(({ id }) => id === awaitedId);
      return isMissing || data.some(isUnsettled) ? UNSETTLED_EVERY_MS : IDLE_EVERY_MS;
    },
    // On the web, the bank's page is in another tab.
    refetchIntervalInBackground: Boolean(awaitedId),
  });

  // A payment that settles changes the trip.
  const unsettledIds = payments
    .filter(isUnsettled)
    .map(({ id }) => id)
    .join();
  useEffect(() => (unsettledIds ? () => void refreshAfterBooking() : undefined), [unsettledIds]);
  return payments;
}
