// My bookings, itinerary and recent payments, which change together. The first two are stored on the device, and
// a flight's safety sheet travels in its booking.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isActive } from '#core/booking/states.js';
import { groupBy, memoize } from '#core/collections.js';
import { useUser } from '../stores/session';
import { refreshAvailability } from './availability';
import { api } from './http';
import { refresh, useStoredQuery } from './queryClient';

const BOOKINGS_KEY = ['bookings'];
const ITINERARY_KEY = ['itinerary'];
const PAYMENTS_KEY = ['payments'];

// A concierge may confirm a request, and another device may begin a payment, at any moment.
const REFRESH_EVERY_MS = 60_000;
const UNSETTLED_EVERY_MS = 2000;
const NONE = [];

export const refreshTrip = () => refresh(BOOKINGS_KEY, ITINERARY_KEY);
export const refreshPayments = () => refresh(PAYMENTS_KEY);

/** Refreshes all that making or canceling a booking changes. */
export const refreshAfterBooking = () =>
  Promise.all([refreshTrip(), refreshPayments(), refreshAvailability()]);

export const useBookings = (options) =>
  useStoredQuery(BOOKINGS_KEY, async () => (await api.get('/bookings')).bookings, options);

export const useItinerary = (options) =>
  useStoredQuery(ITINERARY_KEY, async () => (await api.get('/itinerary')).items, options);

/** Fetches the trip while there is a signal, whether or not its screens are ever opened. */
export function useTripPrefetch() {
  const inBackground = { refetchInterval: REFRESH_EVERY_MS, notifyOnChangeProps: [] };
  useBookings(inBackground);
  useItinerary(inBackground);
}

const stopsOf = memoize((bookings) => groupBy(bookings.filter(isActive), ({ providerId }) => providerId));

/** From a provider's id to my coming bookings there, earliest first. */
export const useStops = () => stopsOf(useBookings().data ?? NONE);

export const isUnsettled = ({ status }) => status === 'checking' || status === 'authenticating';

/** The id of the payment that a failed call has left unsettled, if it did. */
export const unsettledIdOf = (error) => error?.details?.paymentId;

/** My recent payments, polled while one is unsettled. `awaitedId` names one that may not be listed yet. */
export function usePayments(awaitedId) {
  const { data: payments = NONE } = useQuery({
    queryKey: PAYMENTS_KEY,
    queryFn: async () => (await api.get('/payments')).payments,
    enabled: Boolean(useUser()),
    staleTime: 0,
    refetchInterval({ state: { data = NONE } }) {
      const isMissing = awaitedId && !data.some(({ id }) => id === awaitedId);
      return isMissing || data.some(isUnsettled) ? UNSETTLED_EVERY_MS : REFRESH_EVERY_MS;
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
