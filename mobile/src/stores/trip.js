// My bookings and itinerary. Both are kept on the device, and a flight's safety sheet travels in its booking.
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { KEPT, refreshQueries } from './queries';
import { useUser } from './session';

// A concierge may confirm a request, or call off a flight, at any moment.
const REFRESH_EVERY_MS = 60_000;

const useKeptList = (name, field, options) =>
  useQuery({
    queryKey: [name],
    queryFn: async () => (await api.get(`/${name}`))[field],
    enabled: Boolean(useUser()),
    meta: KEPT,
    ...options,
  });

export const useBookings = (options) => useKeptList('bookings', 'bookings', options);
export const useItinerary = (options) => useKeptList('itinerary', 'items', options);

/** Fetches the trip while there is a signal, whether or not its screens are ever opened. */
export function useTripPrefetch() {
  const inBackground = { refetchInterval: REFRESH_EVERY_MS, notifyOnChangeProps: [] };
  useBookings(inBackground);
  useItinerary(inBackground);
}

/** Refreshes all that making or cancelling a booking changes. */
export const refreshAfterBooking = () =>
  refreshQueries('bookings', 'payments', 'itinerary', 'slots', 'availability');
