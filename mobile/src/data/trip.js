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

export const BOOKINGS_KEY = ['bookings'];
export const ITINERARY_KEY = ['itinerary'];
export const PAYMENTS_KEY = ['payments'];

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
  const unseen = { notifyOnChangeProps: [] };
  useBookings(unseen);
  useItinerary(unseen);
}

const stopsOf = memoize((bookings) => groupBy(bookings.filter(isActive), ({ providerId }) => providerId));

/** From a provider's id to my coming bookings there, earliest first. */
export const useStops = () => stopsOf(useBookings().data ?? NONE);

export const isUnsettled = ({ status }) => status === 'checking' || status === 'authenticating';

/** The id of the payment that a failed call has left unsettled, if it did. */
export const unsettledIdOf = (error) => error?.details?.paymentId;

/** My unsettled and recent payments. */
export function usePayments() {
  const { data: payments = NONE } = useQuery({
    queryKey: PAYMENTS_KEY,
    queryFn: async () => (await api.get('/payments')).payments,
    enabled: Boolean(useUser()),
    staleTime: 0,
  });

  // A payment that settles changes the trip.
  const unsettledIds = payments
    .filter(isUnsettled)
    .map(({ id }) => id)
    .join();
  useEffect(() => (unsettledIds ? () => void refreshAfterBooking() : undefined), [unsettledIds]);
  return payments;
}
