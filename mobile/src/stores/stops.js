// Where my trip already takes me, for the map to show and to measure from.
import { isStanding } from '#core/booking/states.js';
import { groupBy, oncePer } from '#core/collections.js';
import { useBookings } from './trip';

const NONE = [];

const stopsOf = oncePer((bookings) => groupBy(bookings.filter(isStanding), ({ providerId }) => providerId));

/** From a provider's id to my coming bookings there, earliest first. */
export const useStops = () => stopsOf(useBookings().data ?? NONE);
